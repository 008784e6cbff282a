import pytest

from sambung.models.billing import InvoiceStatus
from sambung.models.subscriber import SubscriberStatus
from tests.api_client import get_error


@pytest.fixture
def linked_subscriber(factory):
    return factory.create_subscriber(router_id=factory.create_router().id, ppp_username="siti")


def test_deleted_subscriber_is_hidden(admin, factory, list_names):
    path = f"/subscribers/{factory.create_subscriber().id}"

    admin.delete(path)

    assert (admin.get(path).status_code, list_names()) == (404, [])


@pytest.mark.parametrize(
    ("status", "paid_total"), [(InvoiceStatus.UNPAID, 0), (InvoiceStatus.PARTIAL, 199_000)]
)
def test_any_balance_prevents_deletion(admin, factory, status, paid_total):
    invoice = factory.create_invoice(status=status, paid_total=paid_total)

    response = admin.delete(f"/subscribers/{invoice.subscriber_id}")

    assert get_error(response) == (409, "subscriber_has_unpaid_invoice")


@pytest.mark.parametrize(
    ("status", "paid_total"), [(InvoiceStatus.PAID, 200_000), (InvoiceStatus.VOID, 0)]
)
def test_deletion_keeps_settled_invoices(admin, factory, status, paid_total):
    invoice = factory.create_invoice(status=status, paid_total=paid_total)

    response = admin.delete(f"/subscribers/{invoice.subscriber_id}")

    assert (response.status_code, factory.reload(invoice).status) == (204, status)


def test_deletion_frees_the_ppp_username(admin, linked_subscriber, post_subscriber):
    admin.delete(f"/subscribers/{linked_subscriber.id}")

    response = post_subscriber(routerId=linked_subscriber.router_id, pppUsername="siti")

    assert response.status_code == 201


def test_subscriber_with_an_isolated_secret_cannot_be_deleted(admin, factory, linked_subscriber):
    factory.update(linked_subscriber, status=SubscriberStatus.ISOLATED)

    response = admin.delete(f"/subscribers/{linked_subscriber.id}")

    assert get_error(response) == (409, "subscriber_still_isolated")


def test_terminated_subscriber_can_be_deleted(admin, factory, linked_subscriber):
    factory.update(linked_subscriber, status=SubscriberStatus.TERMINATED)

    assert admin.delete(f"/subscribers/{linked_subscriber.id}").status_code == 204
