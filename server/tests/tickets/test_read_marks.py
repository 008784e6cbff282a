"""Acting on a ticket from a list marks the notifications that asked for the action as read."""

from tests.tickets.actions import create_ticket, post_status, resolve_ticket


def list_unread_kinds(client):
    items = client.get("/notifications").json()["items"]
    return [item["kind"] for item in items if item["readAt"] is None]


def test_setting_out_marks_the_assignment_as_read(technician, ticket_id):
    post_status(technician, ticket_id, "on_the_way")

    assert list_unread_kinds(technician) == []


def test_setting_out_leaves_a_note_unread(admin, technician, ticket_id):
    admin.post(f"/tickets/{ticket_id}/notes", {"text": "Bring a ladder"})

    post_status(technician, ticket_id, "on_the_way")

    assert list_unread_kinds(technician) == ["ticket_note_added"]


def test_setting_out_leaves_another_assignment_unread(admin, technician, subscriber, ticket_id):
    create_ticket(admin, subscriber, assigneeId=technician.id)

    post_status(technician, ticket_id, "on_the_way")

    assert list_unread_kinds(technician) == ["ticket_assigned"]


def test_bulk_close_marks_the_status_changes_as_read(admin, technician, ticket_id):
    resolve_ticket(technician, ticket_id)

    admin.post("/tickets/close", {"ticketIds": [ticket_id]})

    assert list_unread_kinds(admin) == []


def test_bulk_close_leaves_other_administrators_notified(
    admin, other_admin, technician, subscriber
):
    ticket_id = create_ticket(admin, subscriber, assigneeId=technician.id)["id"]
    resolve_ticket(technician, ticket_id)

    admin.post("/tickets/close", {"ticketIds": [ticket_id]})

    assert list_unread_kinds(other_admin) == ["ticket_status_changed"] * 3
