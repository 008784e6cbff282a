from concurrent.futures import ThreadPoolExecutor

import pytest

from sambung.models.subscriber import IsolationReason
from sambung.workflows.connection_changes import isolate_subscriber
from tests.api_client import get_error
from tests.fake_router import Mode
from tests.fake_router_state import TrapError


def test_isolate_disables_the_secret(change_connection, fake):
    response = change_connection("isolate")

    assert response.json().items() >= {"status": "isolated", "isolationReason": "unpaid"}.items()
    assert fake.is_disabled("siti")


def test_isolate_removes_every_session_of_that_name_only(change_connection, fake):
    for name in ("siti", "siti2", "Siti"):
        fake.add_session(name)

    change_connection("isolate")

    assert [session["name"] for session in fake.sessions.find_rows()] == ["siti2", "Siti"]


def test_isolate_is_logged_with_its_administrator(change_connection, list_events, admin):
    change_connection("isolate", reason="other")

    assert [(event.kind, event.actor_id) for event in list_events()] == [("isolated", admin.id)]


def test_concurrent_isolations_are_logged_once(change_connection, list_events):
    with ThreadPoolExecutor(5) as executor:
        responses = list(executor.map(change_connection, ["isolate"] * 5))

    assert {response.status_code for response in responses} == {200}
    assert len(list_events()) == 1


def test_concurrent_isolations_and_restores_leave_the_router_in_line(
    change_connection, fake, factory, subscriber
):
    with ThreadPoolExecutor(6) as executor:
        list(executor.map(change_connection, ["isolate", "restore"] * 6))

    assert fake.is_disabled("siti") == (factory.reload(subscriber).status == "isolated")


@pytest.mark.parametrize("reasons", [("unpaid", "other"), ("other", "unpaid")])
def test_reason_other_prevails_over_unpaid(change_connection, reasons):
    change_connection("isolate", reason=reasons[0])

    assert change_connection("isolate", reason=reasons[1]).json()["isolationReason"] == "other"


@pytest.mark.parametrize(
    ("mode", "reason"), [(Mode.DOWN, "connection_failed"), (Mode.READ_ONLY, "permission_denied")]
)
def test_failed_isolation_leaves_the_subscriber_active(
    change_connection, fake, factory, subscriber, mode, reason
):
    fake.mode = mode

    response = change_connection("isolate")

    assert (*get_error(response), response.json()["reason"]) == (504, "router_unreachable", reason)
    assert factory.reload(subscriber).status == "active"
    assert not fake.is_disabled("siti")


def test_write_that_the_read_back_does_not_show_is_a_failure(
    change_connection, fake, factory, subscriber
):
    fake.on_command = lambda command: command.attributes.pop("disabled", None)

    assert change_connection("isolate").json()["reason"] == "command_rejected"
    assert factory.reload(subscriber).status == "active"


def test_session_that_cannot_be_removed_is_a_failure(change_connection, fake):
    def refuse_removal(command):
        if command.path == "/ppp/active/remove":
            raise TrapError("action failed")

    fake.on_command = refuse_removal

    assert change_connection("isolate").json()["reason"] == "command_rejected"


def test_session_that_ends_by_itself_is_no_failure(change_connection, fake):
    def end_session(command):
        if command.path == "/ppp/active/remove":
            fake.sessions.remove_row(command.attributes[".id"])

    fake.on_command = end_session

    assert change_connection("isolate").json()["status"] == "isolated"


@pytest.mark.parametrize(
    ("columns", "code"),
    [
        ({"ppp_username": "radius-user"}, "ppp_secret_not_found"),
        ({"ppp_username": None}, "ppp_username_missing"),
        ({"router_id": None}, "router_not_assigned"),
        ({"status": "terminated"}, "connection_change_not_allowed"),
    ],
)
def test_isolate_is_refused(change_connection, factory, subscriber, columns, code):
    factory.update(subscriber, **columns)

    assert get_error(change_connection("isolate")) == (409, code)


@pytest.mark.parametrize("action", ["isolate", "restore", "terminate", "reactivate"])
def test_technician_cannot_change_a_connection(technician, subscriber, action):
    response = technician.post(f"/subscribers/{subscriber.id}/{action}", {"reason": "other"})

    assert get_error(response) == (403, "forbidden")


def test_restore_enables_the_secret(change_connection, fake):
    change_connection("isolate")

    response = change_connection("restore")

    assert response.json().items() >= {"status": "active", "isolationReason": None}.items()
    assert not fake.is_disabled("siti")


def test_restore_of_an_active_subscriber_keeps_the_session(change_connection, fake, list_events):
    assert change_connection("restore").json()["status"] == "active"
    assert len(fake.list_sessions("siti")) == 1
    assert list_events() == []


def test_restore_without_a_router_changes_the_status(change_connection, factory, subscriber):
    factory.update(subscriber, status="isolated", router_id=None)

    assert change_connection("restore").json()["status"] == "active"


@pytest.mark.parametrize("due_results", [[False], [True, False]])
def test_isolation_that_is_no_longer_due_changes_nothing(
    context, fake, factory, subscriber, due_results
):
    results = iter(due_results)

    is_changed = isolate_subscriber(
        context,
        subscriber_id=subscriber.id,
        reason=IsolationReason.UNPAID,
        actor_id=None,
        is_still_due=lambda _session: next(results),
    )

    assert not is_changed
    assert factory.reload(subscriber).status == "active"
    assert not fake.is_disabled("siti")
