import pytest

from tests.tickets.actions import (
    create_ticket,
    get_ticket,
    list_ticket_ids,
    post_assignee,
    post_status,
    resolve_ticket,
)

APPOINTMENT = {"scheduledAt": "2027-01-13T03:00:00Z"}


@pytest.fixture
def hand_back(technician, ticket_id, clock):
    def send_hand_back():
        post_status(technician, ticket_id, "on_the_way")
        clock.set_time("2027-01-12T10:00+07:00")
        post_status(technician, ticket_id, "assigned", reason="Nobody at home").raise_for_status()

    return send_hand_back


def test_filter_lists_only_handed_back_tickets(admin, technician, subscriber, ticket_id, hand_back):
    create_ticket(admin, subscriber, assigneeId=technician.id)

    hand_back()

    assert list_ticket_ids(admin, handedBack=True) == [ticket_id]


def test_dashboard_alert_dates_from_the_hand_back(admin, hand_back):
    hand_back()

    alerts = {alert["kind"]: alert for alert in admin.get("/dashboard").json()["alerts"]}

    alert = alerts["handed_back_tickets"]
    assert (alert["count"], alert["since"]) == (1, "2027-01-12T03:00:00Z")


def test_hand_back_before_the_appointment_is_marked(admin, ticket_id, hand_back):
    admin.patch(f"/tickets/{ticket_id}", APPOINTMENT).raise_for_status()

    hand_back()

    assert get_ticket(admin, ticket_id)["handedBack"] is True


def test_new_appointment_clears_the_mark(admin, ticket_id, hand_back):
    hand_back()

    assert admin.patch(f"/tickets/{ticket_id}", APPOINTMENT).json()["handedBack"] is False


def test_reassignment_clears_the_mark(admin, other_technician, ticket_id, hand_back):
    hand_back()

    assert post_assignee(admin, ticket_id, other_technician).json()["handedBack"] is False


def test_next_status_clears_the_mark(technician, ticket_id, hand_back):
    hand_back()

    assert post_status(technician, ticket_id, "on_the_way").json()["handedBack"] is False


def test_reopened_ticket_is_not_marked(admin, technician, ticket_id, clock):
    resolve_ticket(technician, ticket_id)
    clock.set_time("2027-01-12T10:00+07:00")

    response = post_status(admin, ticket_id, "assigned", reason="Still offline")

    assert response.json()["handedBack"] is False
