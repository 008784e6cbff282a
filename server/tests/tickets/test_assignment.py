from datetime import timedelta

import pytest

from sambung.auth.actor import Actor
from sambung.models.attendance import AttendanceRecord
from sambung.models.tracking import StaffPosition
from sambung.tickets.assignment import release_unfinished_tickets
from tests.api_client import get_error
from tests.tickets.actions import get_ticket, list_notification_kinds, post_assignee, post_status


@pytest.fixture
def check_in(factory, clock):
    def insert_record(user, **columns):
        now = clock.now()
        values = {"date": now.date(), "status": "on_time", "check_in_at": now - timedelta(hours=1)}
        factory.insert(AttendanceRecord, user_id=user.id, **values | columns)

    return insert_record


def list_assignees(admin, **parameters):
    return admin.get("/tickets/assignees", params=parameters).json()["items"]


def test_assigning_an_open_ticket_makes_it_assigned(admin, technician, factory):
    ticket = post_assignee(admin, factory.create_ticket().id, technician).json()

    assert (ticket["status"], ticket["assigneeId"]) == ("assigned", technician.id)


def test_reassigning_returns_the_ticket_to_assigned_and_unseen(
    admin, technician, other_technician, ticket_id
):
    post_status(technician, ticket_id, "on_the_way")

    ticket = post_assignee(admin, ticket_id, other_technician).json()

    assert (ticket["status"], ticket["seenAt"]) == ("assigned", None)


def test_reassigning_tells_both_technicians(admin, technician, other_technician, ticket_id):
    post_assignee(admin, ticket_id, other_technician)

    assert list_notification_kinds(technician) == ["ticket_unassigned", "ticket_assigned"]
    assert list_notification_kinds(other_technician) == ["ticket_assigned"]


def test_former_assignee_cannot_read_the_ticket(admin, technician, other_technician, ticket_id):
    post_assignee(admin, ticket_id, other_technician)

    assert technician.get(f"/tickets/{ticket_id}").status_code == 404


def test_assigning_the_same_technician_again_changes_nothing(admin, technician, ticket_id):
    ticket_before = post_status(technician, ticket_id, "on_the_way").json()

    assert post_assignee(admin, ticket_id, technician).json() == ticket_before


@pytest.mark.parametrize("columns", [{"active": False}, {"role": "collector"}, {"role": "admin"}])
def test_assignee_must_be_an_active_technician(admin, factory, ticket_id, columns):
    response = post_assignee(admin, ticket_id, factory.create_user(**columns))

    assert get_error(response) == (422, "invalid_assignee")


@pytest.mark.parametrize("status", ["resolved", "closed", "cancelled"])
def test_finished_ticket_cannot_be_assigned(admin, technician, factory, status):
    ticket = factory.create_ticket(status=status)

    assert post_assignee(admin, ticket.id, technician).status_code == 409


def test_technician_cannot_reassign(technician, other_technician, ticket_id):
    assert post_assignee(technician, ticket_id, other_technician).status_code == 403


def test_release_opens_unfinished_tickets_and_keeps_resolved_ones(
    admin, technician, factory, context, clock
):
    tickets = [
        factory.create_ticket(assignee_id=technician.id, status=status)
        for status in ("in_progress", "resolved")
    ]
    actor = Actor(admin.id, admin.user.role, "Dewi", "session", clock.now())

    with context.database.write() as session:
        release_unfinished_tickets(session, assignee_id=technician.id, actor=actor, now=clock.now())

    assert [(row.status, row.assignee_id) for row in map(factory.reload, tickets)] == [
        ("open", None),
        ("resolved", technician.id),
    ]


def test_reading_a_ticket_does_not_mark_it_seen(technician, ticket_id):
    assert get_ticket(technician, ticket_id)["seenAt"] is None


def test_seen_marker_keeps_its_first_time(admin, technician, ticket_id, clock):
    technician.post(f"/tickets/{ticket_id}/seen")
    clock.advance(hours=1)

    technician.post(f"/tickets/{ticket_id}/seen")

    assert get_ticket(admin, ticket_id)["seenAt"] == "2027-01-12T02:00:00Z"


def test_action_of_the_assignee_marks_the_ticket_seen(technician, ticket_id):
    assert post_status(technician, ticket_id, "on_the_way").json()["seenAt"] is not None


def test_administrator_cannot_mark_a_ticket_seen(admin, ticket_id):
    assert admin.post(f"/tickets/{ticket_id}/seen").status_code == 403


def test_assignees_are_active_technicians_with_checked_in_ones_first(
    admin, factory, check_in, clock
):
    check_in(factory.create_user(display_name="Agus"), check_out_at=clock.now())
    check_in(factory.create_user(display_name="Yusuf"))
    factory.create_user(display_name="Joko", active=False)

    assert [(item["displayName"], item["checkedIn"]) for item in list_assignees(admin)] == [
        ("Yusuf", True),
        ("Agus", False),
    ]


def test_assignee_workload_counts_unfinished_tickets(admin, technician, factory):
    for status in ("assigned", "in_progress", "resolved", "closed"):
        factory.create_ticket(assignee_id=technician.id, status=status)

    assert list_assignees(admin)[0]["unfinishedTicketCount"] == 2


@pytest.mark.parametrize(("position_age_hours", "expected_distance_m"), [(0, 1112), (20, None)])
def test_distance_uses_only_a_position_from_the_current_shift(
    admin, technician, factory, check_in, clock, position_age_hours, expected_distance_m
):
    subscriber = factory.create_subscriber(lat=-6.93, lng=107.7)
    check_in(technician)
    at = clock.now() - timedelta(hours=position_age_hours)
    factory.insert(StaffPosition, user_id=technician.id, lat=-6.94, lng=107.7, accuracy_m=5, at=at)

    (assignee,) = list_assignees(admin, subscriberId=subscriber.id)

    assert assignee["distanceM"] == expected_distance_m
