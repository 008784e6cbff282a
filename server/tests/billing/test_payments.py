from concurrent.futures import ThreadPoolExecutor

import pytest

from sambung.models.billing import InvoiceStatus
from sambung.models.counter import Counter
from tests.api_client import get_error
from tests.billing.requests import (
    get_cash_balance,
    get_invoice,
    list_items,
    list_values,
    post_payment,
    post_reversal,
    select_fields,
)


def test_amount_above_the_balance_is_refused_and_stores_nothing(collector, invoice):
    response = post_payment(collector, invoice, 250_000)

    assert get_error(response) == (422, "amount_exceeds_balance")
    assert response.json()["balance"] == 200_000
    assert (list_items(collector, "/payments"), get_cash_balance(collector)) == ([], 0)


@pytest.mark.parametrize("amount", [0, -1, 1.5, True, 10**12])
def test_invalid_amount_is_refused(collector, invoice, amount):
    assert get_error(post_payment(collector, invoice, amount)) == (422, "validation_failed")


def test_invoice_becomes_partial_and_then_paid(collector, invoice):
    receipts = [post_payment(collector, invoice, amount).json() for amount in (150_000, 50_000)]

    assert [select_fields(item, "invoiceStatus", "balanceAfter") for item in receipts] == [
        ("partial", 50_000),
        ("paid", 0),
    ]


def test_concurrent_payments_never_exceed_the_invoice(collector, invoice):
    with ThreadPoolExecutor(10) as executor:
        responses = list(
            executor.map(lambda _: post_payment(collector, invoice, 150_000), range(10))
        )

    assert sorted(response.status_code for response in responses) == [201] + [422] * 9
    assert get_invoice(collector, invoice)["paidTotal"] == 150_000


def test_replayed_payment_is_counted_once(collector, invoice):
    receipts = [post_payment(collector, invoice, 50_000, key="a").json() for _ in range(2)]

    assert receipts[0] == receipts[1]
    assert get_cash_balance(collector) == 50_000


def test_receipt_numbers_have_no_gap_and_are_not_reused(admin, invoice):
    post_reversal(admin, post_payment(admin, invoice).json())
    post_payment(admin, invoice, 250_000)

    assert post_payment(admin, invoice).json()["receiptNo"] == "2027-01-00002"


def test_receipt_sequence_belongs_to_the_invoice_period(admin, factory, invoice):
    post_payment(admin, invoice)

    receipt = post_payment(admin, factory.create_invoice(period="2026-12")).json()

    assert receipt["receiptNo"] == "2026-12-00001"


def test_receipt_numbers_continue_above_the_restore_floor(admin, factory, invoice):
    post_payment(admin, invoice, 1)
    factory.insert(Counter, name="receipt_range_start", last_value=100_000)

    receipt_numbers = [post_payment(admin, invoice, 1).json()["receiptNo"] for _ in range(2)]

    assert receipt_numbers == ["2027-01-100001", "2027-01-100002"]


def test_receipt_can_be_fetched_again(collector, invoice):
    receipt = post_payment(collector, invoice).json()

    assert collector.get(f"/payments/{receipt['id']}").json() == receipt


def test_collector_keeps_a_receipt_after_reassignment(admin, collector, invoice):
    receipt = post_payment(collector, invoice, 1).json()

    admin.patch(f"/invoices/{invoice.id}", {"collectorId": None})

    assert collector.get(f"/payments/{receipt['id']}").status_code == 200


def test_other_collector_sees_no_payment(collector, other_collector, invoice):
    receipt = post_payment(collector, invoice).json()

    assert other_collector.get(f"/payments/{receipt['id']}").status_code == 404
    assert list_items(other_collector, "/payments", collectedBy=collector.id) == []


def test_other_collector_cannot_pay_the_invoice(other_collector, invoice):
    assert get_error(post_payment(other_collector, invoice)) == (404, "not_found")


def test_void_invoice_takes_no_payment(admin, factory):
    invoice = factory.create_invoice(status=InvoiceStatus.VOID)

    assert get_error(post_payment(admin, invoice)) == (409, "invoice_void")


def test_one_proof_can_cover_several_payments(collector, invoice, proof_url):
    for _ in range(2):
        post_payment(collector, invoice, 1, method="transfer", proofUrl=proof_url)

    assert list_values(collector, "/payments", "proofUrl") == [proof_url, proof_url]


def test_proof_must_be_an_own_upload(admin, invoice, proof_url):
    assert post_payment(admin, invoice, method="transfer", proofUrl=proof_url).status_code == 422


@pytest.mark.parametrize(
    ("captured_at", "expected_time"),
    [
        ("2027-01-12T09:00:00Z", "2027-01-12T04:00:00Z"),
        ("2026-11-01T00:00:00Z", "2027-01-12T02:00:00Z"),
    ],
)
def test_queued_payment_has_its_corrected_time_but_never_predates_the_invoice(
    collector, invoice, clock, captured_at, expected_time
):
    clock.set_time("2027-01-12T05:00:00Z")
    headers = {"X-Device-Time": "2027-01-12T10:00:00Z"}

    receipt = post_payment(collector, invoice, capturedAt=captured_at, headers=headers).json()

    assert receipt["collectedAt"] == expected_time


def test_administrator_dates_a_transfer_earlier(admin, invoice):
    post_payment(admin, invoice, method="transfer", transferDate="2027-01-09")

    assert list_values(admin, "/payments", "amount", date="2027-01-09") == [200_000]
    assert list_items(admin, "/payments", date="2027-01-12") == []


@pytest.mark.parametrize(
    ("method", "transfer_date", "expected_code"),
    [
        ("transfer", "2027-01-13", "too_large"),
        ("transfer", "2025-01-01", "too_small"),
        ("cash", "2027-01-09", "invalid"),
    ],
)
def test_invalid_transfer_date_is_refused(admin, invoice, method, transfer_date, expected_code):
    response = post_payment(admin, invoice, method=method, transferDate=transfer_date)

    assert response.json()["fieldErrors"] == {"transferDate": expected_code}


def test_collector_cannot_date_a_transfer(collector, invoice):
    response = post_payment(collector, invoice, method="transfer", transferDate="2027-01-09")

    assert get_error(response) == (403, "forbidden")


def test_reversal_keeps_the_payment_and_reopens_the_invoice(admin, collector, invoice):
    post_reversal(admin, post_payment(collector, invoice).json())

    detail = get_invoice(admin, invoice)

    assert select_fields(detail, "status", "paidTotal", "paidAt") == ("unpaid", 0, None)
    assert [item["reversalReason"] for item in detail["payments"]] == ["Entered by mistake"]


def test_payment_is_reversed_once(admin, invoice):
    receipt = post_payment(admin, invoice).json()
    post_reversal(admin, receipt)

    assert get_error(post_reversal(admin, receipt)) == (409, "already_reversed")


def test_verification_removes_a_transfer_from_the_unverified_list(admin, invoice):
    receipt = post_payment(admin, invoice, 10, method="transfer").json()
    post_payment(admin, invoice, 20, method="transfer")
    post_payment(admin, invoice, 30)

    admin.put(f"/payments/{receipt['id']}/verification")

    assert list_values(admin, "/payments", "amount", unverified=True) == [20]


def test_verification_can_be_cleared(admin, invoice):
    path = f"/payments/{post_payment(admin, invoice, method='transfer').json()['id']}/verification"
    admin.put(path)

    assert admin.delete(path).json()["verifiedAt"] is None


def test_cash_payment_cannot_be_verified(admin, invoice):
    receipt = post_payment(admin, invoice).json()

    response = admin.put(f"/payments/{receipt['id']}/verification")

    assert get_error(response) == (409, "payment_not_transfer")


def test_day_summary_excludes_reversed_payments(admin, invoice):
    post_payment(admin, invoice, 10)
    post_payment(admin, invoice, 20, method="transfer")
    post_reversal(admin, post_payment(admin, invoice, 40, method="transfer").json())

    assert admin.get("/payments/summary", params={"date": "2027-01-12"}).json() == {
        "cash": {"count": 1, "total": 10},
        "transfer": {"count": 1, "total": 20},
        "unverified": {"count": 1, "total": 20},
    }


def test_payments_are_filtered_by_subscriber(admin, factory, invoice):
    post_payment(admin, invoice, 10)
    post_payment(admin, factory.create_invoice(), 20)

    assert list_values(admin, "/payments", "amount", subscriberId=invoice.subscriber_id) == [10]


def test_reversal_unassigns_the_invoice_of_a_deactivated_collector(admin, collector, invoice):
    receipt = post_payment(collector, invoice).json()
    admin.delete(f"/users/{collector.id}")

    post_reversal(admin, receipt)

    assert get_invoice(admin, invoice)["collectorId"] is None
