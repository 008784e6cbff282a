import pytest

from sambung.models.billing import InvoiceStatus
from sambung.models.ticket import TicketStatus
from sambung.workflows import staff_update


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "admin"}])
class TestDeactivationOrRoleChange:
    def test_returns_unfinished_tickets_to_open(self, admin, technician, factory, changes):
        ticket = factory.create_ticket(assignee_id=technician.id, status=TicketStatus.IN_PROGRESS)

        admin.patch(f"/users/{technician.id}", changes)

        ticket = factory.reload(ticket)
        assert (ticket.status, ticket.assignee_id) == (TicketStatus.OPEN, None)

    def test_unassigns_every_subscriber(self, admin, collector, factory, changes, monkeypatch):
        monkeypatch.setattr(staff_update, "MAX_BULK_SIZE", 2)
        subscribers = [factory.create_subscriber(collector_id=collector.id) for _ in range(3)]

        admin.patch(f"/users/{collector.id}", changes)

        assert {factory.reload(subscriber).collector_id for subscriber in subscribers} == {None}

    def test_unassigns_only_outstanding_invoices(self, admin, collector, factory, changes):
        unpaid_invoice = factory.create_invoice(collector_id=collector.id)
        void_invoice = factory.create_invoice(collector_id=collector.id, status=InvoiceStatus.VOID)

        admin.patch(f"/users/{collector.id}", changes)

        assert factory.reload(unpaid_invoice).collector_id is None
        assert factory.reload(void_invoice).collector_id == collector.id


def test_deactivation_leaves_the_subscribers_of_another_collector(admin, collector, factory):
    subscriber = factory.create_subscriber(collector_id=factory.create_user("collector").id)

    admin.delete(f"/users/{collector.id}")

    assert factory.reload(subscriber).collector_id == subscriber.collector_id


def test_saving_the_same_role_releases_nothing(admin, technician, factory):
    ticket = factory.create_ticket(assignee_id=technician.id)

    admin.patch(f"/users/{technician.id}", {"role": "technician", "active": True})

    assert factory.reload(ticket).assignee_id == technician.id
