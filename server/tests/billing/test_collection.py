from datetime import date

import pytest

from tests.api_client import get_error
from tests.billing.requests import (
    get_invoice,
    list_items,
    list_values,
    post_payment,
    select_fields,
)

ACCOUNTS_PATH = "/collection/accounts"


def post_visit(client, invoice, outcome="not_home", **fields):
    body = {"subscriberId": invoice.subscriber_id, "outcome": outcome, **fields}
    return client.post("/visits", body)


def test_account_groups_the_outstanding_invoices_oldest_first(factory, collector, invoice):
    columns = {"subscriber_id": invoice.subscriber_id, "collector_id": collector.id}
    factory.create_invoice(period="2026-12", due_date=date(2026, 12, 10), **columns)
    post_payment(collector, factory.create_invoice(period="2026-11", **columns))

    (account,) = list_items(collector, ACCOUNTS_PATH)

    assert [item["period"] for item in account["invoices"]] == ["2026-12", "2027-01"]


def test_accounts_exclude_other_collectors_and_paid_subscribers(factory, collector, invoice):
    factory.create_invoice()
    post_payment(collector, invoice)

    assert list_items(collector, ACCOUNTS_PATH) == []


def test_pages_cover_every_account_once(factory, collector):
    invoices = [factory.create_invoice(collector_id=collector.id) for _ in range(3)]
    first_page = collector.get(ACCOUNTS_PATH, params={"limit": 2}).json()

    accounts = first_page["items"] + list_items(
        collector, ACCOUNTS_PATH, cursor=first_page["nextCursor"]
    )

    assert [item["id"] for item in accounts] == [item.subscriber_id for item in invoices]


def test_account_with_two_invoices_counts_once_towards_the_limit(factory, collector, invoice):
    columns = {"subscriber_id": invoice.subscriber_id, "collector_id": collector.id}
    factory.create_invoice(period="2026-12", **columns)

    assert collector.get(ACCOUNTS_PATH, params={"limit": 1}).json()["nextCursor"] is None


def test_account_has_the_last_visit(collector, invoice, clock):
    post_visit(collector, invoice)
    clock.advance(hours=1)
    post_visit(collector, invoice, "promised", promisedDate="2027-01-15")

    (visit,) = list_values(collector, ACCOUNTS_PATH, "lastVisit")

    assert select_fields(visit, "outcome", "promisedDate") == ("promised", "2027-01-15")


def test_visit_about_a_paid_invoice_is_not_shown_on_the_next(factory, collector, invoice, clock):
    post_visit(collector, invoice)
    post_payment(collector, invoice)
    clock.advance(hours=1)

    factory.create_invoice(
        subscriber_id=invoice.subscriber_id, period="2027-02", collector_id=collector.id
    )

    assert list_values(collector, ACCOUNTS_PATH, "lastVisit") == [None]


def test_administrator_sees_the_visits(admin, collector, invoice):
    visit = post_visit(collector, invoice).json()

    assert get_invoice(admin, invoice)["visits"] == [visit]
    assert list_items(admin, "/visits", subscriberId=invoice.subscriber_id) == [visit]


@pytest.mark.parametrize(
    ("promised_date", "expected_code"), [(None, "required"), ("2027-01-11", "too_small")]
)
def test_promise_needs_a_date_from_the_visit_on(collector, invoice, promised_date, expected_code):
    response = post_visit(collector, invoice, "promised", promisedDate=promised_date)

    assert response.json()["fieldErrors"] == {"promisedDate": expected_code}


def test_other_collector_cannot_record_a_visit(other_collector, invoice):
    assert get_error(post_visit(other_collector, invoice)) == (404, "not_found")


def test_reminder_marks_only_the_collectors_invoices(admin, factory, collector, invoice):
    collector.post("/reminders", {"invoiceIds": [invoice.id, factory.create_invoice().id]})

    assert list_values(admin, "/invoices", "id", reminded=True) == [invoice.id]


def test_late_reminder_does_not_replace_a_newer_one(admin, collector, invoice, clock):
    admin.post("/reminders", {"invoiceIds": [invoice.id]})

    collector.post(
        "/reminders",
        {"invoiceIds": [invoice.id], "capturedAt": "2027-01-12T01:00:00Z"},
        headers={"X-Device-Time": clock.now().isoformat()},
    )

    assert get_invoice(admin, invoice)["remindedAt"] == "2027-01-12T02:00:00Z"


def test_collected_today_starts_at_local_midnight(collector, invoice, clock):
    post_payment(collector, invoice, 10)
    clock.set_time("2027-01-12T17:00:00Z")
    post_payment(collector, invoice, 20, method="transfer")

    summary = collector.get("/collection/summary").json()

    assert select_fields(summary, "date", "collectedToday", "cashBalance") == ("2027-01-13", 20, 10)
