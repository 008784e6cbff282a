from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import pytest
from sqlalchemy.exc import IntegrityError

from sambung.counters import allocate_numbers
from sambung.errors import ServerBusyError
from sambung.live_updates import SessionCheck, publish_after_commit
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
