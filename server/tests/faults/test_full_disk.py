"""A real server whose files cannot grow. `RLIMIT_FSIZE` needs neither root nor a mount."""

import resource

import httpx2 as httpx
import pytest

from benchmarks.crash_workloads import PaymentWorkload
from benchmarks.harness import run_server, sign_in
from dev.server.demo.seed import seed_administrator
from sambung.backups.archive import check_database_integrity
from tests.api_client import get_error

pytestmark = pytest.mark.skipif(not hasattr(resource, "prlimit"), reason="Needs Linux")

# The write-ahead log reaches this size in the middle of a commit, after a few payments.
FILE_SIZE_LIMIT = 500_000
MAX_PAYMENT_COUNT = 30


def set_file_size_limit(process, size):
    resource.prlimit(process.pid, resource.RLIMIT_FSIZE, (size, resource.RLIM_INFINITY))


def pay_until_refused(admin, payments):
    for _ in range(MAX_PAYMENT_COUNT):
        try:
            payments.send_write(admin)
        except httpx.HTTPStatusError as error:
            return error.response
    pytest.fail(f"{MAX_PAYMENT_COUNT} payments did not reach FILE_SIZE_LIMIT")


@pytest.fixture
def payments(factory):
    return PaymentWorkload([factory.create_invoice().id], factory.create_user("collector").id)


@pytest.fixture
def server(context, payments):
    if not context.config.uses_sqlite:
        pytest.skip("Limits the size of the SQLite file")
    seed_administrator(context)
    context.database.engine.dispose()
    with run_server(context.config.data_directory) as (process, base_url):
        admin = sign_in(base_url, "admin")
        set_file_size_limit(process, FILE_SIZE_LIMIT)
        yield process, admin


def test_failed_commit_is_refused_and_reads_continue(server, payments):
    _process, admin = server

    response = pay_until_refused(admin, payments)

    assert get_error(response) == (503, "database_unavailable")
    assert len(admin.get("/payments").json()["items"]) == payments.acknowledged_count > 0


def test_retry_after_space_is_freed_is_stored_once(server, payments, context):
    process, admin = server
    pay_until_refused(admin, payments)

    set_file_size_limit(process, resource.RLIM_INFINITY)
    payments.send_write(admin)

    with context.database.read() as session:
        assert payments.count_complete_writes(session) == payments.acknowledged_count
    check_database_integrity(context.config.sqlite_path)
