import pytest

from sambung.models.ticket import TicketStatus
from tests.api_client import get_error
from tests.tickets.actions import (
    RESOLUTION_NOTE,
    create_ticket,
    get_ticket,
    post_status,
    resolve_ticket,
)

ALLOWED_CHANGES = {
    ("technician", "assigned", "on_the_way"),
    ("technician", "on_the_way", "in_progress"),
    ("technician", "in_progress", "resolved"),
    ("technician", "on_the_way", "assigned"),
    ("technician", "in_progress", "assigned"),
    ("admin", "resolved", "closed"),
    ("admin", "resolved", "assigned"),
    ("admin", "open", "cancelled"),
    ("admin", "assigned", "cancelled"),
    ("admin", "on_the_way", "cancelled"),
    ("admin", "in_progress", "cancelled"),
}


@pytest.mark.parametrize("status", TicketStatus)
@pytest.mark.parametrize(("role", "other_role"), [("admin", "technician"), ("technician", "admin")])
def test_only_allowed_changes_succeed(request, factory, technician, role, other_role, status):
    client = request.getfixturevalue(role)
    for new_status in TicketStatus:
        ticket = factory.create_ticket(status=status, assignee_id=technician.id)
        expected = (409, status)
        if (role, status, new_status) in ALLOWED_CHANGES:
            expected = (200, new_status)
        elif (other_role, status, new_status) in ALLOWED_CHANGES:
            expected = (403, status)

        response = post_status(
            client, ticket.id, new_status, resolutionNote=RESOLUTION_NOTE, reason="Nobody home"
        )

        assert (response.status_code, factory.reload(ticket).status) == expected, new_status


def test_resolving_stores_the_note_and_the_time(technician, ticket_id, clock):
    clock.set_time("2027-01-12T05:00:00Z")

    ticket = resolve_ticket(technician, ticket_id)

    assert ticket["resolutionNote"] == RESOLUTION_NOTE
    assert ticket["resolvedAt"] == ticket["updatedAt"] == "2027-01-12T05:00:00Z"


@pytest.mark.parametrize("note", [None, "", "123456789", "   short     "])
def test_short_resolution_note_changes_nothing(technician, factory, note):
    ticket = factory.create_ticket(status="in_progress", assignee_id=technician.id)
    ticket_before = get_ticket(technician, ticket.id)

    response = post_status(technician, ticket.id, "resolved", resolutionNote=note)

    assert get_error(response) == (422, "resolution_note_too_short")
    assert get_ticket(technician, ticket.id) == ticket_before


def test_resolution_note_of_ten_characters_is_accepted(technician, factory):
    ticket = factory.create_ticket(status="in_progress", assignee_id=technician.id)

    assert post_status(technician, ticket.id, "resolved", resolutionNote="1234567890").is_success


def test_timeline_lists_every_change_in_order(admin, technician, ticket_id):
    resolve_ticket(technician, ticket_id)

    timeline = post_status(admin, ticket_id, "closed").json()["timeline"]

    assert [(event["kind"], event["status"], event["actorId"]) for event in timeline] == [
        ("created", "open", admin.id),
        ("assigned", "assigned", admin.id),
        ("status_changed", "on_the_way", technician.id),
        ("status_changed", "in_progress", technician.id),
        ("status_changed", "resolved", technician.id),
        ("status_changed", "closed", admin.id),
    ]


def test_hand_back_requires_a_reason(technician, ticket_id):
    post_status(technician, ticket_id, "on_the_way")

    response = post_status(technician, ticket_id, "assigned", reason="  ")

    assert response.json()["fieldErrors"] == {"reason": "required"}


def test_hand_back_keeps_the_assignee_and_records_the_reason(technician, ticket_id):
    post_status(technician, ticket_id, "on_the_way")

    ticket = post_status(technician, ticket_id, "assigned", reason="Nobody home").json()

    assert ticket["assigneeId"] == technician.id
    assert ticket["timeline"][-1].items() >= {"kind": "handed_back", "text": "Nobody home"}.items()


def test_reopening_requires_a_reason(admin, technician, ticket_id):
    resolve_ticket(technician, ticket_id)

    assert post_status(admin, ticket_id, "assigned").json()["fieldErrors"] == {"reason": "required"}


def test_reopening_moves_the_resolution_to_the_timeline(admin, technician, ticket_id):
    resolve_ticket(technician, ticket_id)

    ticket = post_status(admin, ticket_id, "assigned", reason="Still down").json()

    assert (ticket["resolvedAt"], ticket["resolutionNote"], ticket["seenAt"]) == (None, "", None)
    assert [event["text"] for event in ticket["timeline"][-2:]] == [RESOLUTION_NOTE, "Still down"]


def test_reopening_for_a_deactivated_assignee_returns_the_ticket_to_open(
    admin, technician, ticket_id, factory
):
    resolve_ticket(technician, ticket_id)
    factory.update(technician.user, active=False)

    ticket = post_status(admin, ticket_id, "assigned", reason="Still down").json()

    assert (ticket["status"], ticket["assigneeId"]) == ("open", None)


def test_time_to_resolve_starts_at_a_later_appointment(admin, technician, subscriber, clock):
    ticket = create_ticket(
        admin, subscriber, assigneeId=technician.id, scheduledAt="2027-01-14T03:00:00Z"
    )
    clock.set_time("2027-01-14T04:30:00Z")

    assert resolve_ticket(technician, ticket["id"])["timeToResolveSec"] == 90 * 60


def test_bulk_close_skips_tickets_that_are_not_resolved(admin, factory):
    resolved_ticket = factory.create_ticket(status="resolved")
    open_ticket = factory.create_ticket()

    response = admin.post(
        "/tickets/close", {"ticketIds": [resolved_ticket.id, open_ticket.id, "unknown"]}
    )

    assert response.json() == {
        "closedIds": [resolved_ticket.id],
        "skippedIds": [open_ticket.id, "unknown"],
    }
    assert factory.reload(resolved_ticket).status == "closed"
    assert factory.reload(open_ticket).status == "open"
