from datetime import UTC, date, datetime

import pytest

from sambung.models.subscriber import Subscriber
from sambung.workflows.payment_restores import run_pending_restores
from tests.billing.requests import (
    REASON,
    get_subscriber_status,
    list_items,
    list_values,
    post_generation,
    post_payment,
    post_reversal,
    post_unapplied_payment,
)
from tests.fake_router import Mode


@pytest.fixture
def debt(create_debtor):
    """The old invoice of `user1`, who is isolated as unpaid."""
    return create_debtor(status="isolated", isolation_reason="unpaid")


@pytest.fixture
def pending_receipt(admin, fake, debt):
    """A full payment that was made while the router was down. It is up again."""
    fake.mode = Mode.DOWN
    receipt = post_payment(admin, debt).json()
    fake.mode = Mode.OK
    return receipt


def get_restore_status(admin, receipt):
    return admin.get(f"/payments/{receipt['id']}").json()["restoreStatus"]


def test_full_payment_restores_after_its_response(admin, fake, debt):
    receipt = post_payment(admin, debt).json()

    assert (receipt["restoreStatus"], get_restore_status(admin, receipt)) == ("pending", "done")
    assert (get_subscriber_status(admin, debt), fake.is_disabled("user1")) == ("active", False)


def test_partial_payment_does_not_restore(admin, debt):
    receipt = post_payment(admin, debt, 199_999).json()

    assert (receipt["restoreStatus"], get_subscriber_status(admin, debt)) == (None, "isolated")


def test_voiding_restores(admin, debt):
    admin.post(f"/invoices/{debt.id}/void", REASON)

    assert get_subscriber_status(admin, debt) == "active"


def test_applying_an_unapplied_payment_restores(admin, collector, debt):
    record = post_unapplied_payment(collector).json()["unappliedPayment"]

    admin.post(f"/unapplied-payments/{record['id']}/apply", {"invoiceId": debt.id})

    assert get_subscriber_status(admin, debt) == "active"


def test_paying_the_newest_invoice_does_not_clear_old_debt(admin, factory, debt):
    post_payment(admin, factory.create_invoice(subscriber_id=debt.subscriber_id))

    assert get_subscriber_status(admin, debt) == "isolated"


def test_invoice_within_its_seven_days_does_not_prevent_a_restore(admin, factory, debt):
    factory.create_invoice(subscriber_id=debt.subscriber_id)

    post_payment(admin, debt)

    assert get_subscriber_status(admin, debt) == "active"


def test_isolation_for_another_reason_stays(admin, create_debtor):
    invoice = create_debtor(status="isolated", isolation_reason="other")

    post_payment(admin, invoice)

    assert get_subscriber_status(admin, invoice) == "isolated"


def test_restored_subscriber_gets_the_current_invoice(admin, debt):
    post_generation(admin)

    post_payment(admin, debt)

    assert list_values(admin, "/invoices", "period", status="unpaid") == ["2027-01"]


def test_failed_restore_is_listed_with_its_error(admin, pending_receipt):
    assert list_values(admin, "/pending-restores", "lastErrorCode") == ["router_unreachable"]


def test_retry_completes_a_pending_restore(admin, context, pending_receipt):
    run_pending_restores(context)

    assert get_restore_status(admin, pending_receipt) == "done"
    assert list_items(admin, "/pending-restores") == []


def test_manual_restore_completes_a_pending_restore(admin, debt, pending_receipt):
    admin.post(f"/subscribers/{debt.subscriber_id}/restore")

    assert get_restore_status(admin, pending_receipt) == "done"


def test_reversal_cancels_a_pending_restore(admin, context, debt, pending_receipt):
    post_reversal(admin, pending_receipt)

    run_pending_restores(context)

    assert get_restore_status(admin, pending_receipt) == "cancelled"
    assert get_subscriber_status(admin, debt) == "isolated"


def test_reversal_of_a_recent_invoice_keeps_the_restore(admin, factory, context, fake, debt):
    recent_invoice = factory.create_invoice(subscriber_id=debt.subscriber_id)
    fake.mode = Mode.DOWN
    post_payment(admin, debt)
    post_reversal(admin, post_payment(admin, recent_invoice).json())
    fake.mode = Mode.OK

    run_pending_restores(context)

    assert get_subscriber_status(admin, debt) == "active"


@pytest.mark.parametrize(
    "columns", [{"status": "terminated", "isolation_reason": None}, {"isolation_reason": "other"}]
)
def test_status_change_cancels_a_pending_restore(
    admin, factory, context, fake, debt, pending_receipt, columns
):
    factory.update(Subscriber(id=debt.subscriber_id), **columns)

    run_pending_restores(context)

    assert get_restore_status(admin, pending_receipt) == "cancelled"
    assert fake.is_disabled("user1")


def test_retry_is_cancelled_once_another_invoice_is_past_its_seven_days(
    admin, factory, context, debt, pending_receipt
):
    factory.create_invoice(
        subscriber_id=debt.subscriber_id,
        due_date=date(2027, 1, 5),
        created_at=datetime(2027, 1, 1, tzinfo=UTC),
    )

    run_pending_restores(context)

    assert get_restore_status(admin, pending_receipt) == "cancelled"
