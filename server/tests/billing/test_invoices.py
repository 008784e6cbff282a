from datetime import date

import pytest

from sambung.billing.invoices import create_arrears_invoices
from sambung.billing.queries import invoice_list
from tests.api_client import get_error
from tests.billing.requests import (
    REASON,
    get_invoice,
    list_items,
    list_values,
    post_payment,
    post_reversal,
    select_fields,
)


def import_arrears(context, amount_by_subscriber_id):
    with context.database.write() as session:
        return create_arrears_invoices(
            session, amount_by_subscriber_id=amount_by_subscriber_id, now=context.clock.now()
        )


def test_one_off_invoice_defaults_to_today_and_the_subscribers_collector(admin, factory, collector):
    subscriber = factory.create_subscriber(collector_id=collector.id)
    body = {"subscriberId": subscriber.id, "kind": "installation", "amount": 300_000}

    created_invoice = admin.post("/invoices", body).json()

    assert select_fields(created_invoice, "period", "dueDate", "collectorId", "balance") == (
        "2027-01",
        "2027-01-12",
        collector.id,
        300_000,
    )


def test_arrears_are_imported_once(admin, factory, context):
    subscriber = factory.create_subscriber()

    created_counts = [import_arrears(context, {subscriber.id: amount}) for amount in (400, 500)]

    assert created_counts == [1, 0]
    assert list_values(admin, "/invoices", "amount") == [400]


def test_zero_arrears_create_no_invoice(factory, context):
    assert import_arrears(context, {factory.create_subscriber().id: 0}) == 0


def test_void_invoice_has_no_balance_and_records_its_reason(admin, invoice):
    voided_invoice = admin.post(f"/invoices/{invoice.id}/void", REASON).json()

    assert select_fields(voided_invoice, "status", "balance", "voidReason", "voidedByName") == (
        "void",
        0,
        REASON["reason"],
        admin.user.display_name,
    )


def test_invoice_with_a_payment_cannot_be_voided(admin, invoice):
    post_payment(admin, invoice, 1)

    response = admin.post(f"/invoices/{invoice.id}/void", REASON)

    assert get_error(response) == (409, "invoice_has_payments")


def test_invoice_can_be_voided_after_its_payment_is_reversed(admin, invoice):
    post_reversal(admin, post_payment(admin, invoice).json())

    assert admin.post(f"/invoices/{invoice.id}/void", REASON).status_code == 200


def test_reassignment_moves_access_to_the_new_collector(admin, collector, other_collector, invoice):
    admin.patch(f"/invoices/{invoice.id}", {"collectorId": other_collector.id})

    assert collector.get(f"/invoices/{invoice.id}").status_code == 404
    assert list_values(other_collector, "/invoices", "id") == [invoice.id]


def test_invoice_cannot_be_assigned_to_a_technician(admin, technician, invoice):
    response = admin.patch(f"/invoices/{invoice.id}", {"collectorId": technician.id})

    assert get_error(response) == (422, "collector_unavailable")


def test_bulk_reassignment_moves_only_outstanding_invoices(
    admin, factory, collector, other_collector, invoice
):
    post_payment(admin, factory.create_invoice(collector_id=collector.id))
    body = {"fromCollectorId": collector.id, "collectorId": other_collector.id}

    assert admin.post("/invoices/reassign", body).json()["reassignedCount"] == 1
    assert list_values(other_collector, "/invoices", "id") == [invoice.id]


def test_bulk_reassignment_selects_by_area(admin, factory, other_collector, invoice):
    moved = factory.create_invoice(subscriber_id=factory.create_subscriber(area="Cibiru").id)

    admin.post("/invoices/reassign", {"area": "Cibiru", "collectorId": other_collector.id})

    assert list_values(other_collector, "/invoices", "id") == [moved.id]


def test_bulk_reassignment_needs_a_filter(admin, collector):
    response = admin.post("/invoices/reassign", {"collectorId": collector.id})

    assert get_error(response) == (422, "validation_failed")


def test_pages_list_the_newest_period_first(admin, factory):
    for period in ("2026-12", "2027-01", "2026-11"):
        factory.create_invoice(period=period)

    first_page = admin.get("/invoices", params={"limit": 2}).json()

    assert [item["period"] for item in first_page["items"]] == ["2027-01", "2026-12"]
    assert list_values(admin, "/invoices", "period", cursor=first_page["nextCursor"]) == ["2026-11"]


def test_pages_interleave_the_statuses(admin, factory):
    invoices = [factory.create_invoice(status=status) for status in ("unpaid", "void") * 2]

    first_page = admin.get("/invoices", params={"limit": 3}).json()
    last_page = admin.get("/invoices", params={"cursor": first_page["nextCursor"]}).json()

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert (listed_ids, last_page["nextCursor"]) == ([item.id for item in invoices[::-1]], None)


def test_subscriber_filter_combines_with_status_and_role(factory, collector, invoice):
    columns = {"subscriber_id": invoice.subscriber_id}
    factory.create_invoice(period="2026-12", **columns)
    factory.create_invoice(period="2026-11", status="void", collector_id=collector.id, **columns)
    factory.create_invoice(collector_id=collector.id)

    params = {"subscriberId": invoice.subscriber_id, "status": "unpaid"}
    assert list_values(collector, "/invoices", "id", **params) == [invoice.id]


@pytest.mark.parametrize(
    ("params", "expected_amounts"),
    [
        ({"status": "outstanding"}, [30, 20]),
        ({"status": "partial"}, [20]),
        ({"status": "paid"}, [10]),
        ({"month": "2026-12"}, [10]),
        ({"overdue": True}, [20]),
        ({"overdue": True, "status": "paid"}, []),
        ({"unassigned": True}, [20, 10]),
        ({"reminded": False}, [30, 10]),
        ({"reminded": True}, [20]),
    ],
)
def test_list_filter(admin, factory, collector, clock, params, expected_amounts):
    post_payment(admin, factory.create_invoice(amount=10, period="2026-12"), 10)
    post_payment(admin, factory.create_invoice(amount=20, reminded_at=clock.now()), 5)
    factory.create_invoice(amount=30, due_date=date(2027, 1, 12), collector_id=collector.id)

    assert list_values(admin, "/invoices", "amount", **params) == expected_amounts


@pytest.fixture(params=["rare", "common_lookup", "common_scan"])
def search_strategy(request, monkeypatch):
    """Make a few invoices take each query form that a large database would."""
    if request.param != "rare":
        monkeypatch.setattr(invoice_list, "MAX_SEARCH_ID_COUNT", 0)
    if request.param == "common_lookup":
        monkeypatch.setattr(invoice_list, "SAMPLE_SIZE", 0)


@pytest.mark.usefixtures("search_strategy")
def test_search_stays_within_the_own_invoices(factory, collector):
    for amount, collector_id in ((10, collector.id), (20, None)):
        subscriber = factory.create_subscriber(name="Siti Rahayu")
        factory.create_invoice(
            subscriber_id=subscriber.id, amount=amount, collector_id=collector_id
        )

    assert list_values(collector, "/invoices", "amount", search="siti") == [10]


@pytest.mark.usefixtures("search_strategy")
def test_search_combines_with_the_status(admin, factory):
    subscriber = factory.create_subscriber(name="Siti Rahayu")
    factory.create_invoice(subscriber_id=subscriber.id, amount=20)
    paid_invoice = factory.create_invoice(subscriber_id=subscriber.id, amount=10, period="2026-12")
    post_payment(admin, paid_invoice, 10)

    assert list_values(admin, "/invoices", "amount", search="siti", status="paid") == [10]


@pytest.mark.usefixtures("search_strategy")
def test_search_matches_the_subscriber_name(admin, factory):
    for name in ("Siti Rahayu", "Bambang Wijaya"):
        factory.create_invoice(subscriber_id=factory.create_subscriber(name=name).id)

    assert list_values(admin, "/invoices", "subscriberName", search="SITI") == ["Siti Rahayu"]


def test_overdue_filter_with_a_settled_status_lists_nothing(admin, factory):
    post_payment(admin, factory.create_invoice(amount=10), 10)

    assert list_items(admin, "/invoices", status="paid", overdue=True) == []


def test_search_also_applies_within_one_subscriber(admin, factory):
    subscriber = factory.create_subscriber(name="Bambang Wijaya")
    factory.create_invoice(subscriber_id=subscriber.id)

    assert list_items(admin, "/invoices", subscriberId=subscriber.id, search="siti") == []


def test_overdue_days_follow_the_company_time_zone(admin, invoice, clock):
    clock.set_time("2027-01-12T17:00:00Z")

    assert list_items(admin, "/invoices")[0]["overdueDays"] == 3


def test_detail_lists_only_the_collectors_other_invoices(factory, collector, invoice):
    own_invoice = factory.create_invoice(
        subscriber_id=invoice.subscriber_id, period="2026-12", collector_id=collector.id
    )
    factory.create_invoice(subscriber_id=invoice.subscriber_id, period="2026-11")

    other_invoices = get_invoice(collector, invoice)["otherOutstandingInvoices"]

    assert [item["id"] for item in other_invoices] == [own_invoice.id]


def test_summary_totals_the_collectors_own_balances(factory, collector, invoice):
    factory.create_invoice()
    factory.create_invoice(collector_id=collector.id, due_date=date(2027, 1, 20))
    post_payment(collector, invoice, 150_000)

    summary = collector.get("/invoices/summary").json()

    assert summary["outstanding"] == {"count": 2, "total": 250_000}
    assert summary["overdue"] == {"count": 1, "total": 50_000}
