import errno
import socket
from io import BytesIO

import pytest
from PIL import Image
from psycopg.errors import DiskFull
from sqlalchemy import event, text
from sqlalchemy.exc import DBAPIError, OperationalError

from sambung.config import Config
from sambung.context import create_context
from sambung.errors import StorageFullError
from sambung.storage_errors import convert_storage_error
from tests.api_client import get_error

LONG_SETTINGS = {"reminderTemplate": "\N{MONEY BAG}" * 1000, "bankDetails": "\N{MONEY BAG}" * 500}


def raise_disk_full(*_arguments, **_options):
    raise OSError(errno.ENOSPC, "No space left on device")


def upload_photo(api_client):
    buffer = BytesIO()
    Image.new("RGB", (8, 8)).save(buffer, "JPEG")
    return api_client.request("POST", "/uploads", files={"file": ("photo.jpg", buffer.getvalue())})


@pytest.fixture
def full_database(context, admin):
    """Stop the SQLite file from growing, which gives the error of a full disk."""
    if not context.config.uses_sqlite:
        pytest.skip("Limits the size of the SQLite file")

    def limit_page_count(connection, _record):
        connection.execute("VACUUM")
        connection.execute("PRAGMA max_page_count = 1")

    context.database.engine.dispose()
    event.listen(context.database.engine, "connect", limit_page_count)


@pytest.mark.usefixtures("full_database")
def test_write_to_a_full_database_returns_507(admin):
    assert get_error(admin.patch("/settings", LONG_SETTINGS)) == (507, "storage_full")


@pytest.mark.usefixtures("full_database")
def test_full_database_keeps_serving_its_unchanged_data(admin):
    admin.patch("/settings", LONG_SETTINGS)

    assert admin.get("/settings").json()["bankDetails"] == ""


@pytest.mark.usefixtures("full_database")
def test_import_into_a_full_database_stores_no_row(admin):
    rows = [f"Subscriber {index},Home,200000" for index in range(500)]
    content = "\n".join(["Name,Plan,Price", *rows]).encode()

    response = admin.post("/subscribers/import", data={"dryRun": "false"}, files={"file": content})

    assert get_error(response) == (507, "storage_full")
    assert admin.get("/plans").json()["items"] == admin.get("/subscribers").json()["items"] == []


def test_full_postgresql_disk_is_storage_full():
    error = OperationalError("INSERT", None, DiskFull())

    assert isinstance(convert_storage_error(error), StorageFullError)


@pytest.mark.parametrize("failing_call", ["os.fsync", "tempfile.SpooledTemporaryFile.write"])
def test_upload_to_a_full_disk_returns_507(technician, monkeypatch, failing_call):
    monkeypatch.setattr(failing_call, raise_disk_full)

    assert get_error(upload_photo(technician)) == (507, "storage_full")


def test_export_on_a_full_disk_returns_507(admin, monkeypatch):
    monkeypatch.setattr("tempfile.mkstemp", raise_disk_full)

    assert get_error(admin.get("/subscribers/export")) == (507, "storage_full")


def test_health_reports_a_reachable_database(client):
    assert client.get("/health").json() == {"service": "sambung", "status": "ok"}


def test_health_returns_503_without_postgresql(client, clock, tmp_path):
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        url = f"postgresql://isp@127.0.0.1:{unlistening_socket.getsockname()[1]}/isp"
        client.app.state.context = create_context(
            Config(data_directory=tmp_path, database_url=url), clock
        )

        assert get_error(client.get("/health")) == (503, "database_unavailable")


def test_health_returns_503_with_a_corrupt_sqlite_file(client, clock, tmp_path):
    config = Config(data_directory=tmp_path, database_url=None)
    config.sqlite_path.write_bytes(b"not a database" * 100)
    client.app.state.context = create_context(config, clock)

    assert get_error(client.get("/health")) == (503, "database_unavailable")


def test_invalid_sql_is_not_a_storage_fault(context):
    with pytest.raises(DBAPIError) as raised, context.database.read() as session:
        session.execute(text("SELECT missing_column FROM users"))

    assert convert_storage_error(raised.value) is None
