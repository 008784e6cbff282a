from tests.tickets.actions import (
    create_ticket,
    list_notification_kinds,
    post_status,
    resolve_ticket,
)


def test_resolving_notifies_every_administrator(admin, other_admin, technician, ticket_id):
    resolve_ticket(technician, ticket_id)

    for client in (admin, other_admin):
        content = client.get("/notifications").json()["items"][0]["content"]
        assert (content["ticketId"], content["ticketStatus"]) == (ticket_id, "resolved")


def test_author_and_other_staff_are_not_notified(
    technician, other_technician, collector, ticket_id
):
    post_status(technician, ticket_id, "on_the_way")

    assert list_notification_kinds(technician) == ["ticket_assigned"]
    assert list_notification_kinds(other_technician) == list_notification_kinds(collector) == []


def test_change_by_an_administrator_notifies_only_the_assignee(
    admin, other_admin, technician, ticket_id
):
    post_status(admin, ticket_id, "cancelled")

    assert list_notification_kinds(technician)[0] == "ticket_status_changed"
    assert list_notification_kinds(admin) == list_notification_kinds(other_admin) == []


def test_unassigned_ticket_notifies_the_other_administrators(admin, other_admin, subscriber):
    create_ticket(admin, subscriber)

    assert list_notification_kinds(other_admin) == ["ticket_created"]


def test_refused_change_notifies_nobody(admin, technician, ticket_id):
    post_status(technician, ticket_id, "resolved")

    assert list_notification_kinds(admin) == []
