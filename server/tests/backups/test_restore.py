import pytest
from sqlalchemy import select, text

from sambung.backups.restore import restore_backup
from sambung.config import Config
from sambung.errors import OperatorError
from sambung.migrations.runner import migrate_database
from sambung.models.base import Base
from sambung.models.counter import Counter
from sambung.models.plan import Plan
from sambung.process_lock import lock_data_directory
from sambung.subscribers.search import parse_search
from tests.api_client import get_error


def restore(context, backup_path, *, overwrite=True):
    context.database.engine.dispose()
    return restore_backup(
        context.config, context.clock, backup_path=backup_path, overwrite=overwrite
    )


def read_tables(context):
    with context.database.read() as session:
        return {
            table.name: session.execute(select(table)).all()
            for table in Base.metadata.tables.values()
        }


def list_plan_names(context):
    with context.database.read() as session:
        return list(session.scalars(select(Plan.name)))


def get_receipt_range_start(context):
    with context.database.read() as session:
        return session.get_one(Counter, "receipt_range_start").last_value


def test_restore_brings_back_the_photos_and_the_key(context, take_backup, stored_files):
    backup_path = take_backup()
    paths = {name: context.config.data_directory / name for name in stored_files}
    for path in paths.values():
        path.unlink()

    restore(context, backup_path)

    assert {name: path.read_bytes() for name, path in paths.items()} == stored_files


def test_restore_turns_automatic_isolation_off(context, admin, sign_in, take_backup):
    admin.patch("/settings", {"automaticIsolationEnabled": True})

    restore(context, take_backup())

    assert sign_in(admin.user).get("/settings").json()["automaticIsolationEnabled"] is False


def test_restore_does_not_revive_a_revoked_session(context, technician, take_backup):
    backup_path = take_backup()
    technician.post("/auth/logout")

    restore(context, backup_path)

    assert get_error(technician.get("/auth/session")) == (401, "session_expired")


@pytest.mark.parametrize(("last_number", "expected_start"), [(627, 200_000), (199_999, 300_000)])
def test_receipt_numbers_skip_a_whole_range(
    context, factory, take_backup, last_number, expected_start
):
    factory.insert(Counter, name="receipt:2027-01", last_value=last_number)

    restore(context, take_backup())

    assert get_receipt_range_start(context) == expected_start


def test_next_receipt_is_in_the_new_range(context, admin, factory, sign_in, take_backup):
    payment = {"invoiceId": factory.create_invoice().id, "amount": 50_000, "method": "cash"}
    restore(context, take_backup())

    response = sign_in(admin.user).post("/payments", payment)

    assert response.json()["receiptNo"] == "2027-01-200001"


def test_second_restore_of_one_backup_starts_another_range(context, take_backup):
    backup_path = take_backup()
    restore(context, backup_path)

    restore(context, backup_path)

    assert get_receipt_range_start(context) == 400_000


@pytest.mark.usefixtures("stored_files")
def test_existing_data_is_not_replaced_without_overwrite(context, factory, take_backup):
    backup_path = take_backup()
    factory.create_plan(name="Newer")

    with pytest.raises(OperatorError, match="--overwrite"):
        restore(context, backup_path, overwrite=False)

    assert list_plan_names(context) == ["Newer"]


def test_restore_is_refused_while_the_server_runs(context, take_backup):
    with lock_data_directory(context.config), pytest.raises(OperatorError, match="stop it"):
        restore(context, take_backup())


def test_damaged_backup_leaves_the_current_data(context, factory, tmp_path):
    factory.create_plan(name="Current")
    (tmp_path / "damaged.zip").write_bytes(b"not a zip file")

    with pytest.raises(OperatorError, match="damaged"):
        restore(context, tmp_path / "damaged.zip")

    assert list_plan_names(context) == ["Current"]


def test_backup_from_a_newer_release_is_refused(context, take_backup):
    with context.database.write() as session:
        session.execute(text("UPDATE alembic_version SET version_num = '9999'"))

    with pytest.raises(OperatorError, match="newer Sambung release"):
        restore(context, take_backup())


@pytest.mark.usefixtures("sqlite_only")
class TestSqlite:
    def test_restored_tables_equal_the_originals(self, context, factory, take_backup, new_server):
        factory.create_ticket(assignee_id=factory.create_user().id)
        factory.create_invoice()
        expected_tables = read_tables(context)
        expected_tables["counters"].append(("receipt_range_start", 200_000))

        restore(new_server, take_backup(), overwrite=False)

        assert read_tables(new_server) == expected_tables

    def test_search_index_is_restored(self, factory, take_backup, new_server):
        subscriber = factory.create_subscriber(name="Siti Rahayu")

        restore(new_server, take_backup(), overwrite=False)

        with new_server.database.read() as session:
            assert parse_search("rahayu").find_ids(session, max_count=1) == [subscriber.id]

    def test_overwrite_moves_the_newer_rows_aside(self, context, factory, take_backup):
        backup_path = take_backup()
        factory.create_plan(name="Newer plan")

        result = restore(context, backup_path)

        assert list_plan_names(context) == []
        assert b"Newer plan" in (result.replaced_directory / "sambung.sqlite3").read_bytes()

    def test_corrupt_database_is_replaced(self, context, factory, take_backup):
        factory.create_plan(name="Home 20")
        backup_path = take_backup()
        context.database.engine.dispose()
        context.config.sqlite_path.write_bytes(b"corrupt")

        restore(context, backup_path)

        assert list_plan_names(context) == ["Home 20"]

    def test_later_restore_on_another_machine_starts_another_range(
        self, context, clock, take_backup, new_server
    ):
        backup_path = take_backup()
        restore(context, backup_path)
        clock.advance(days=1)

        restore(new_server, backup_path)

        assert get_receipt_range_start(new_server) == get_receipt_range_start(context) + 100_000


@pytest.mark.usefixtures("postgresql_only")
class TestPostgresql:
    def test_restore_before_pg_restore_is_refused(self, take_backup, new_server):
        with pytest.raises(OperatorError, match="pg_restore"):
            restore(new_server, take_backup())

    def test_dump_older_than_the_last_restore_starts_another_range(
        self, context, take_backup, new_server
    ):
        first_backup_path = take_backup()
        restore(context, first_backup_path)
        first_backup_path.unlink()
        # Stands for a dump from before that restore, loaded on another machine.
        migrate_database(new_server.database.engine)

        restore(new_server, take_backup())

        assert get_receipt_range_start(new_server) == 400_000

    def test_restore_to_sqlite_is_refused(self, take_backup, tmp_path, clock):
        config = Config(data_directory=tmp_path / "sqlite-data", database_url=None)

        with pytest.raises(OperatorError, match="set SAMBUNG_DATABASE_URL"):
            restore_backup(config, clock, backup_path=take_backup(), overwrite=False)
