from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from pathlib import Path

import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

import sambung
from sambung.counters import allocate_numbers
from sambung.errors import ServerBusyError
from sambung.live_updates import SessionCheck, publish_after_commit
from sambung.models.plan import Plan
from sambung.models.user import InactiveInterval


def allocate_number(context):
    with context.database.write() as session:
        return allocate_numbers(session, "test")[0]


def test_concurrent_writes_see_each_other(context):
    with ThreadPoolExecutor(10) as executor:
        numbers = list(executor.map(allocate_number, [context] * 20))

    assert sorted(numbers) == list(range(1, 21))


def test_exception_rolls_the_write_back(context):
    with suppress(LookupError), context.database.write() as session:
        allocate_numbers(session, "test")
        session.flush()
        raise LookupError

    assert allocate_number(context) == 1


def test_write_is_refused_after_the_lock_timeout(context):
    with (
        context.database.write(),
        pytest.raises(ServerBusyError),
        context.database.write(lock_timeout_sec=0),
    ):
        pass


def test_request_reads_while_a_write_is_open(context, clock, technician):
    clock.advance(hours=1)

    with context.database.write():
        assert technician.get("/auth/session").status_code == 200


def test_foreign_keys_are_enforced(factory, clock):
    with pytest.raises(IntegrityError):
        factory.insert(InactiveInterval, user_id="missing", started_at=clock.now())


def test_live_message_is_delivered_only_after_the_commit(context):
    messages = []

    with context.live_updates.subscribe("user", messages.append):
        with context.database.write() as session:
            publish_after_commit(session, ["user", "other-user"], SessionCheck())
            assert messages == []

        assert len(messages) == 1


def test_rollback_delivers_no_live_message(context):
    messages = []

    with context.live_updates.subscribe("user", messages.append):
        with suppress(LookupError), context.database.write() as session:
            publish_after_commit(session, ["user"], SessionCheck())
            raise LookupError
        allocate_number(context)

    assert messages == []


def test_read_does_not_see_a_write_that_commits_during_it(context, factory):
    with context.database.read() as session:
        session.scalars(select(Plan)).all()
        factory.create_plan()

        assert session.scalars(select(Plan)).all() == []


def test_write_does_not_inherit_the_isolation_level_of_a_read(context):
    """A snapshot would be taken before PostgreSQL grants the write lock."""
    if context.config.uses_sqlite:
        pytest.skip("SQLite has one isolation level")
    with context.database.read() as session:
        session.scalars(select(Plan)).all()

    with context.database.write() as session:
        assert session.connection().get_isolation_level() == "READ COMMITTED"


def test_no_statement_uses_returning_which_sqlite_3_34_lacks():
    paths = Path(sambung.__file__).parent.rglob("*.py")

    assert [path.name for path in paths if ".returning(" in path.read_text()] == []
