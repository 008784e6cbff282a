import pytest

from tests.api_client import get_error
from tests.images import upload_image
from tests.tickets.actions import get_ticket, list_ticket_ids, post_assignee, post_status

# The ticket is created and assigned at 02:00 UTC.
WORK_TIME = "2027-01-12T03:00:00Z"
SYNC_TIME = "2027-01-12T08:00:00Z"


@pytest.fixture
def send_queued(technician, ticket_id, clock):
    """Return a function that sends an action captured at `WORK_TIME`, at `SYNC_TIME`."""

    def send(action, body, *, captured_at=WORK_TIME, device_time=SYNC_TIME):
        clock.set_time(SYNC_TIME)
        return technician.post(
            f"/tickets/{ticket_id}/{action}",
            {**body, "capturedAt": captured_at},
            headers={"Idempotency-Key": "action-1", "X-Device-Time": device_time},
        )

    return send


@pytest.fixture(params=["status", "notes", "photos"])
def queued_action(request, technician):
    bodies = {
        "status": {"status": "on_the_way"},
        "notes": {"text": "Gate is locked"},
        "photos": {"url": upload_image(technician)},
    }
    return request.param, bodies[request.param]


def test_event_has_the_time_of_the_work_and_of_its_receipt(send_queued, queued_action):
    event = send_queued(*queued_action).json()["timeline"][-1]

    assert (event["createdAt"], event["receivedAt"]) == (WORK_TIME, SYNC_TIME)


def test_replay_records_the_action_once(send_queued, queued_action, admin, ticket_id):
    first_response = send_queued(*queued_action)

    send_queued(*queued_action)

    assert get_ticket(admin, ticket_id) == first_response.json()
    assert admin.get("/notifications").json()["unreadCount"] == 1


def test_replay_after_a_reassignment_returns_the_first_result(
    send_queued, queued_action, admin, other_technician, ticket_id
):
    first_response = send_queued(*queued_action)
    post_assignee(admin, ticket_id, other_technician)

    assert send_queued(*queued_action).json() == first_response.json()


def test_first_attempt_after_a_reassignment_is_told_the_reason(
    send_queued, queued_action, admin, other_technician, ticket_id
):
    post_assignee(admin, ticket_id, other_technician)

    assert get_error(send_queued(*queued_action)) == (409, "ticket_reassigned")


def test_action_on_an_unrelated_ticket_returns_404(other_technician, ticket_id, queued_action):
    action, body = queued_action

    assert other_technician.post(f"/tickets/{ticket_id}/{action}", body).status_code == 404


def test_status_change_on_a_cancelled_ticket_is_told_the_reason(send_queued, admin, ticket_id):
    post_status(admin, ticket_id, "cancelled")

    assert get_error(send_queued("status", {"status": "on_the_way"})) == (409, "ticket_cancelled")


def test_note_written_before_the_cancellation_is_kept_without_moving_the_history_date(
    send_queued, admin, ticket_id, clock
):
    clock.set_time("2027-01-12T05:00:00Z")
    post_status(admin, ticket_id, "cancelled")

    ticket = send_queued("notes", {"text": "Cable replaced"}).json()

    assert ticket["timeline"][-2]["text"] == "Cable replaced"
    assert ticket["updatedAt"] == "2027-01-12T05:00:00Z"


def test_note_written_after_the_cancellation_is_refused(send_queued, admin, ticket_id):
    post_status(admin, ticket_id, "cancelled")

    assert get_error(send_queued("notes", {"text": "Too late"})) == (409, "ticket_cancelled")


def test_wrong_phone_clock_is_corrected(send_queued):
    response = send_queued(
        "status",
        {"status": "on_the_way"},
        captured_at="2020-05-01T00:00:00Z",
        device_time="2020-05-01T05:00:00Z",
    )

    assert response.json()["updatedAt"] == WORK_TIME


def test_action_never_precedes_the_ticket(send_queued, queued_action):
    ticket = send_queued(*queued_action, captured_at="2027-01-11T00:00:00Z").json()

    assert ticket["timeline"][-1]["createdAt"] == ticket["createdAt"]


def test_queued_ticket_is_created_once_at_its_capture_time(collector, factory, subscriber, clock):
    factory.create_invoice(subscriber_id=subscriber.id, collector_id=collector.id)
    clock.set_time(SYNC_TIME)
    body = {"subscriberId": subscriber.id, "type": "complaint", "description": "Slow"}
    headers = {"Idempotency-Key": "ticket-1", "X-Device-Time": SYNC_TIME}
    collector.post("/tickets", {**body, "capturedAt": WORK_TIME}, headers=headers)

    ticket = collector.post("/tickets", {**body, "capturedAt": WORK_TIME}, headers=headers).json()

    assert ticket["createdAt"] == WORK_TIME
    assert list_ticket_ids(collector) == [ticket["id"]]
