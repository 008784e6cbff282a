import pytest

from sambung.models.user import Role
from tests.api_client import get_error
from tests.billing.requests import (
    REASON,
    get_cash_balance,
    get_invoice,
    list_items,
    list_values,
    post_payment,
    post_remittance,
    post_reversal,
    post_unapplied_payment,
    select_fields,
)


@pytest.fixture
def path(collector, invoice):
    """The path of an unapplied payment of 150,000 in cash."""
    result = post_unapplied_payment(collector, 150_000, invoiceId=invoice.id).json()
    return f"/unapplied-payments/{result['unappliedPayment']['id']}"


def test_unapplied_cash_counts_in_the_collectors_summary(collector, path):
    summary = collector.get("/collection/summary").json()

    assert select_fields(summary, "cashBalance", "collectedToday") == (150_000, 150_000)


def test_administrators_unapplied_cash_counts_for_the_collector_who_received_it(admin, collector):
    post_unapplied_payment(admin, 150_000, collectorId=collector.id)

    assert get_cash_balance(collector) == 150_000


def test_unknown_collector_leaves_the_cash_with_the_office(admin):
    result = post_unapplied_payment(admin, collectorId="unknown").json()["unappliedPayment"]

    assert select_fields(result, "collectedBy", "isCollectorCash") == (admin.id, False)


def test_collector_cannot_charge_unapplied_cash_to_another(collector, other_collector):
    post_unapplied_payment(collector, 150_000, collectorId=other_collector.id)

    assert (get_cash_balance(collector), get_cash_balance(other_collector)) == (150_000, 0)


@pytest.mark.parametrize(
    ("transfer_date", "expected_date"), [("2026-12-30", "2026-12-30"), ("2030-01-01", "2027-01-12")]
)
def test_unapplied_transfer_keeps_a_valid_transfer_date(admin, transfer_date, expected_date):
    result = post_unapplied_payment(admin, method="transfer", transferDate=transfer_date).json()

    assert result["unappliedPayment"]["collectedAt"].startswith(expected_date)


@pytest.mark.parametrize(
    "fields",
    [
        {"invoiceId": "unknown"},
        {"invoiceId": ""},
        {"subscriberId": "unknown"},
        {"proofUrl": "/uploads/missing.jpg"},
        {"proofUrl": "x" * 5000},
        {"capturedAt": "not a time"},
    ],
)
def test_unusable_reference_is_dropped(collector, fields):
    result = post_unapplied_payment(collector, payerName="Siti", **fields).json()

    assert select_fields(
        result["unappliedPayment"], "invoiceId", "subscriberId", "proofUrl", "payerName"
    ) == (None, None, None, "Siti")


def test_reassigned_invoice_of_a_deleted_subscriber_stays_linked(collector, factory, clock):
    subscriber = factory.create_subscriber(deleted_at=clock.now())
    invoice = factory.create_invoice(subscriber_id=subscriber.id, status="void")

    result = post_unapplied_payment(collector, invoiceId=invoice.id).json()

    assert result["unappliedPayment"]["subscriberId"] == subscriber.id


def test_former_collector_can_report_their_first_queued_cash(admin, collector):
    admin.patch(f"/users/{collector.id}", {"role": Role.TECHNICIAN}).raise_for_status()

    post_unapplied_payment(collector).raise_for_status()

    assert admin.get(f"/cash-balances/{collector.id}").json()["cashBalance"] == 200_000


def test_technician_cannot_report_cash(technician):
    assert get_error(post_unapplied_payment(technician)) == (403, "forbidden")


def test_payment_that_did_arrive_is_not_counted_again(collector, invoice):
    receipt = post_payment(collector, invoice, key="a").json()

    result = post_unapplied_payment(collector, invoiceId=invoice.id, paymentKey="a").json()

    assert result == {"unappliedPayment": None, "receipt": receipt}
    assert get_cash_balance(collector) == 200_000


def test_payment_that_arrives_after_its_unapplied_payment_is_refused(collector, invoice):
    post_unapplied_payment(collector, invoiceId=invoice.id, paymentKey="a")

    response = post_payment(collector, invoice, key="a")

    assert get_error(response) == (409, "payment_already_unapplied")


def test_same_payment_key_under_two_request_keys_is_stored_once(collector):
    for key in ("b", "c"):
        post_unapplied_payment(collector, invoiceId="unknown", paymentKey="a", key=key)

    assert get_cash_balance(collector) == 200_000


def test_other_amount_under_a_used_payment_key_is_kept(collector, invoice):
    post_payment(collector, invoice, 50_000, key="a")

    post_unapplied_payment(collector, 70_000, invoiceId=invoice.id, paymentKey="a")

    assert get_cash_balance(collector) == 120_000


def test_application_to_a_larger_invoice_pays_part_of_it(admin, collector, invoice, path):
    detail = admin.post(f"{path}/apply", {"invoiceId": invoice.id}).json()

    assert detail["remainingAmount"] == 0
    assert detail["payments"][0]["collectedBy"] == collector.id
    assert get_invoice(admin, invoice)["balance"] == 50_000


def test_application_to_a_smaller_invoice_leaves_a_remainder(admin, factory, path):
    admin.post(f"{path}/apply", {"invoiceId": factory.create_invoice(amount=100_000).id})

    assert list_values(admin, "/unapplied-payments", "remainingAmount", status="open") == [50_000]


def test_application_leaves_the_collectors_totals_unchanged(admin, collector, invoice, path):
    admin.post(f"{path}/apply", {"invoiceId": invoice.id, "amount": 100_000})

    summary = collector.get("/collection/summary").json()

    assert select_fields(summary, "cashBalance", "collectedToday") == (150_000, 150_000)


def test_application_above_the_remainder_is_refused(admin, invoice, path):
    response = admin.post(f"{path}/apply", {"invoiceId": invoice.id, "amount": 150_001})

    assert get_error(response) == (422, "amount_exceeds_remainder")


def test_application_to_a_paid_invoice_is_refused(admin, invoice, path):
    post_payment(admin, invoice)

    response = admin.post(f"{path}/apply", {"invoiceId": invoice.id})

    assert get_error(response) == (422, "amount_exceeds_balance")


def test_reversed_application_returns_to_the_unapplied_payment(admin, collector, invoice, path):
    detail = admin.post(f"{path}/apply", {"invoiceId": invoice.id}).json()

    post_reversal(admin, detail["payments"][0])

    assert admin.get(path).json()["remainingAmount"] == 150_000
    assert get_cash_balance(collector) == 150_000


def test_refund_comes_out_of_the_collectors_cash(admin, collector, path):
    admin.post(f"{path}/refund", REASON | {"amount": 100_000})

    assert get_cash_balance(collector) == 50_000


def test_refund_after_a_remittance_comes_from_the_office(admin, collector, path):
    post_remittance(admin, collector, 150_000)

    detail = admin.post(f"{path}/refund", REASON).json()

    assert [refund["source"] for refund in detail["refunds"]] == ["office"]
    assert get_cash_balance(collector) == 0


def test_transfer_cannot_be_refunded_from_a_collectors_cash(admin, collector):
    record = post_unapplied_payment(collector, method="transfer").json()["unappliedPayment"]

    response = admin.post(
        f"/unapplied-payments/{record['id']}/refund", REASON | {"source": "collector"}
    )

    assert response.json()["fieldErrors"] == {"source": "invalid"}


def test_settled_payment_cannot_be_refunded_again(admin, path):
    admin.post(f"{path}/refund", REASON)

    assert get_error(admin.post(f"{path}/refund", REASON)) == (409, "unapplied_payment_settled")


def test_other_collector_sees_no_unapplied_payment(other_collector, path):
    assert other_collector.get(path).status_code == 404
    assert list_items(other_collector, "/unapplied-payments") == []
