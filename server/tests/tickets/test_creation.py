import pytest

from tests.api_client import get_error
from tests.tickets.actions import create_ticket, get_ticket, list_ticket_ids, post_status

OUTAGE = {"type": "maintenance", "description": "Fibre cut"}


def test_ticket_without_an_assignee_is_open(admin, subscriber):
    assert create_ticket(admin, subscriber)["status"] == "open"


def test_ticket_with_an_assignee_is_assigned(admin, subscriber, technician):
    assert create_ticket(admin, subscriber, assigneeId=technician.id)["status"] == "assigned"


def test_refused_ticket_leaves_no_gap_in_the_numbers(admin, subscriber):
    create_ticket(admin, subscriber)
    admin.post("/tickets", {**OUTAGE, "subscriberId": subscriber.id, "assigneeId": "unknown"})

    assert create_ticket(admin, subscriber)["number"] == 2


def test_title_is_the_first_line_of_the_description(admin, subscriber):
    ticket = create_ticket(admin, subscriber, description="\n LOS merah \r\nSejak pagi")

    assert ticket["title"] == "LOS merah"


def test_maintenance_ticket_may_name_a_router(admin, factory):
    router = factory.create_router(name="Cibiru tower")

    ticket = admin.post("/tickets", {**OUTAGE, "routerId": router.id}).json()

    assert (ticket["routerName"], ticket["subscriber"]) == ("Cibiru tower", None)


def test_complaint_may_not_name_a_router(admin, factory):
    body = {**OUTAGE, "type": "complaint", "routerId": factory.create_router().id}

    assert get_error(admin.post("/tickets", body)) == (422, "router_ticket_not_maintenance")


def test_ticket_needs_a_subscriber_or_a_router(admin):
    assert admin.post("/tickets", OUTAGE).json()["fieldErrors"] == {"subscriberId": "required"}


def test_ticket_may_not_name_both_a_subscriber_and_a_router(admin, factory, subscriber):
    body = {**OUTAGE, "subscriberId": subscriber.id, "routerId": factory.create_router().id}

    assert admin.post("/tickets", body).json()["fieldErrors"] == {"routerId": "invalid"}


def test_collector_reads_the_ticket_that_they_opened(collector, factory, subscriber):
    factory.create_invoice(subscriber_id=subscriber.id, collector_id=collector.id)
    factory.create_ticket(subscriber_id=subscriber.id)

    ticket = create_ticket(collector, subscriber)

    assert get_ticket(collector, ticket["id"]) == ticket
    assert list_ticket_ids(collector) == [ticket["id"]]


def test_author_loses_the_ticket_together_with_its_subscriber(collector, factory, subscriber):
    invoice = factory.create_invoice(subscriber_id=subscriber.id, collector_id=collector.id)
    factory.create_invoice(collector_id=collector.id)
    ticket = create_ticket(collector, subscriber)

    factory.update(invoice, collector_id=None)

    assert collector.get(f"/tickets/{ticket['id']}").status_code == 404
    assert list_ticket_ids(collector) == []


def test_technician_lists_opened_tickets_apart_from_tasks(technician, subscriber, ticket_id):
    opened_ticket = create_ticket(technician, subscriber)

    assert list_ticket_ids(technician) == [ticket_id]
    assert list_ticket_ids(technician, openedByMe=True) == [opened_ticket["id"]]


@pytest.mark.usefixtures("ticket_id")
def test_author_cannot_change_the_status_of_an_unassigned_ticket(technician, subscriber):
    ticket = create_ticket(technician, subscriber)

    assert get_error(post_status(technician, ticket["id"], "on_the_way")) == (403, "forbidden")


def test_field_staff_cannot_open_a_ticket_for_an_unrelated_subscriber(technician, subscriber):
    assert technician.post("/tickets", {**OUTAGE, "subscriberId": subscriber.id}).status_code == 404


@pytest.mark.usefixtures("ticket_id")
def test_field_staff_cannot_set_an_assignee(technician, subscriber):
    body = {**OUTAGE, "subscriberId": subscriber.id, "assigneeId": technician.id}

    assert get_error(technician.post("/tickets", body)) == (403, "forbidden")


def test_warnings_name_the_status_and_the_unfinished_tickets(admin, factory):
    subscriber = factory.create_subscriber(status="isolated")
    unfinished_ticket = factory.create_ticket(subscriber_id=subscriber.id)
    factory.create_ticket(subscriber_id=subscriber.id, status="closed")

    response = admin.get("/tickets/warnings", params={"subscriberId": subscriber.id})

    assert response.json() == {
        "subscriberStatus": "isolated",
        "unfinishedTicketNumbers": [unfinished_ticket.number],
    }


def test_edit_records_only_the_fields_that_changed(admin, ticket_id):
    body = {"type": "complaint", "priority": "high", "scheduledAt": "2027-01-13T10:00:00+07:00"}

    ticket = admin.patch(f"/tickets/{ticket_id}", body).json()

    assert ticket["timeline"][-1]["changes"] == [
        {"field": "priority", "previousValue": "normal", "newValue": "high"},
        {"field": "scheduledAt", "previousValue": None, "newValue": "2027-01-13T03:00:00Z"},
    ]


def test_edit_without_a_change_adds_no_event(admin, ticket_id):
    ticket_before = get_ticket(admin, ticket_id)

    assert admin.patch(f"/tickets/{ticket_id}", {"priority": "normal"}).json() == ticket_before


def test_router_ticket_cannot_change_its_type(admin, factory):
    ticket = admin.post("/tickets", {**OUTAGE, "routerId": factory.create_router().id}).json()

    response = admin.patch(f"/tickets/{ticket['id']}", {"type": "complaint"})

    assert get_error(response) == (422, "router_ticket_not_maintenance")


def test_closed_ticket_cannot_be_edited(admin, factory):
    ticket = factory.create_ticket(status="closed")

    response = admin.patch(f"/tickets/{ticket.id}", {"priority": "high"})

    assert get_error(response) == (409, "ticket_closed")


def test_deleted_router_cannot_get_a_ticket(admin, factory, clock):
    router = factory.create_router(deleted_at=clock.now())

    assert admin.post("/tickets", {**OUTAGE, "routerId": router.id}).status_code == 404
