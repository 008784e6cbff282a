import pytest

from sambung.models.isolation import IsolationPolicy
from tests.api_client import get_error
from tests.fake_router import Mode


def test_terminate_disables_the_secret_and_logs_the_reason(change_connection, fake, list_events):
    assert change_connection("terminate", reason="Moved away").json()["status"] == "terminated"

    assert fake.is_disabled("siti")
    assert fake.list_sessions("siti") == []
    assert [(event.kind, event.reason) for event in list_events()] == [("terminated", "Moved away")]


def test_terminate_needs_a_reason(change_connection):
    assert change_connection("terminate", reason=" ").json()["fieldErrors"] == {
        "reason": "too_short"
    }


@pytest.mark.parametrize("columns", [{"router_id": None}, {"ppp_username": "absent"}])
def test_terminate_needs_no_secret(change_connection, factory, subscriber, columns):
    factory.update(subscriber, **columns)

    assert change_connection("terminate", reason="Moved away").json()["status"] == "terminated"


def test_terminate_with_the_router_down_changes_nothing(
    change_connection, fake, factory, subscriber
):
    fake.mode = Mode.DOWN

    assert change_connection("terminate", reason="Moved away").status_code == 504
    assert factory.reload(subscriber).status == "active"


def test_reactivate_enables_the_secret(change_connection, fake):
    change_connection("terminate", reason="Moved away")

    assert change_connection("reactivate").json()["status"] == "active"
    assert not fake.is_disabled("siti")


@pytest.mark.parametrize(
    ("status", "action"), [("isolated", "reactivate"), ("terminated", "restore")]
)
def test_restore_and_reactivate_do_not_replace_each_other(
    change_connection, factory, subscriber, status, action
):
    factory.update(subscriber, status=status)

    assert get_error(change_connection(action)) == (409, "connection_change_not_allowed")


def test_restore_stores_the_promise_to_pay(change_connection, context, subscriber):
    change_connection("isolate")

    change_connection("restore", isolationDeferredUntil="2027-01-20")

    with context.database.read() as session:
        assert str(session.get(IsolationPolicy, subscriber.id).deferred_until) == "2027-01-20"


def test_past_promise_to_pay_is_refused_before_the_router_is_written(change_connection, fake):
    change_connection("isolate")

    response = change_connection("restore", isolationDeferredUntil="2027-01-11")

    assert response.json()["fieldErrors"] == {"isolationDeferredUntil": "too_small"}
    assert fake.is_disabled("siti")
