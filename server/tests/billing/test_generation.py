from concurrent.futures import ThreadPoolExecutor

import pytest

from sambung.models.billing import InvoiceKind, InvoiceStatus
from sambung.workflows.billing_resumption import resume_billing
from tests.api_client import get_error
from tests.billing.requests import list_items, list_values, post_generation, select_fields


def test_invoice_has_the_plan_price_and_is_due_on_the_10th(admin, factory):
    factory.create_subscriber()

    response = post_generation(admin)

    assert response.json() == {"createdCount": 1, "skippedCount": 0}
    (invoice,) = list_items(admin, "/invoices")
    assert select_fields(invoice, "amount", "dueDate", "status") == (
        200_000,
        "2027-01-10",
        "unpaid",
    )


def test_invoice_has_the_subscribers_price_and_collector(admin, factory, collector):
    factory.create_subscriber(custom_price=125_000, collector_id=collector.id)

    post_generation(admin)

    (invoice,) = list_items(admin, "/invoices")
    assert select_fields(invoice, "amount", "collectorId") == (125_000, collector.id)


def test_due_day_is_clamped_to_the_length_of_the_month(admin, factory):
    factory.create_subscriber(due_day=31)

    post_generation(admin, "2027-02")

    assert list_values(admin, "/invoices", "dueDate") == ["2027-02-28"]


@pytest.mark.parametrize(
    "columns",
    [
        {"custom_price": 0},
        {"billing_start_period": "2027-02"},
        {"status": "isolated"},
        {"status": "terminated"},
    ],
)
def test_unbillable_subscriber_gets_no_invoice(admin, factory, columns):
    factory.create_subscriber(**columns)

    assert post_generation(admin).json() == {"createdCount": 0, "skippedCount": 0}


def test_deleted_subscriber_gets_no_invoice(admin, factory, clock):
    factory.create_subscriber(deleted_at=clock.now())

    assert post_generation(admin).json()["createdCount"] == 0


@pytest.mark.parametrize("status", [InvoiceStatus.UNPAID, InvoiceStatus.VOID])
def test_existing_monthly_invoice_is_skipped(admin, factory, status):
    factory.create_invoice(status=status)

    assert post_generation(admin).json() == {"createdCount": 0, "skippedCount": 1}


def test_one_off_invoice_does_not_replace_the_monthly_invoice(admin, factory):
    factory.create_invoice(kind=InvoiceKind.INSTALLATION)

    assert post_generation(admin).json() == {"createdCount": 1, "skippedCount": 0}


def test_concurrent_runs_create_no_duplicates(admin, factory):
    factory.create_subscriber()

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: post_generation(admin), range(4)))

    assert sorted(response.json()["createdCount"] for response in responses) == [0, 0, 0, 1]


def test_price_change_leaves_invoices_unchanged(admin, factory):
    subscriber = factory.create_subscriber()
    post_generation(admin)

    admin.patch(f"/plans/{subscriber.plan_id}", {"monthlyPrice": 300_000})

    assert list_values(admin, "/invoices", "amount") == [200_000]


def test_preview_counts_what_generation_would_create(admin, factory):
    factory.create_subscriber()
    factory.create_subscriber(custom_price=125_000)
    factory.create_subscriber(custom_price=0)
    factory.create_invoice()

    preview = admin.get("/invoices/generation-preview", params={"period": "2027-01"}).json()

    assert preview == {
        "period": "2027-01",
        "invoiceCount": 2,
        "totalAmount": 325_000,
        "skippedCount": 1,
        "unbillableCount": 1,
    }


def test_period_over_twelve_months_ahead_is_refused(admin):
    assert get_error(post_generation(admin, "2028-02")) == (422, "period_out_of_range")


def test_generation_marks_the_month_as_billed(admin):
    assert not admin.get("/invoices/summary").json()["isCurrentPeriodBilled"]

    post_generation(admin)

    assert admin.get("/invoices/summary").json()["isCurrentPeriodBilled"]


def test_resumption_creates_generated_periods_from_the_current_one(admin, factory, context):
    subscriber = factory.create_subscriber(status="isolated")
    for period in ("2026-12", "2027-01", "2027-02"):
        post_generation(admin, period)

    for _ in range(2):
        with context.database.write() as session:
            now = context.clock.now()
            resume_billing(
                session, subscriber=subscriber, deferred_until=None, actor_id=None, now=now
            )

    assert list_values(admin, "/invoices", "period") == ["2027-02", "2027-01"]


def test_collector_adds_next_months_invoice(collector, invoice):
    response = collector.post("/invoices/advance", {"subscriberId": invoice.subscriber_id})

    assert select_fields(response.json(), "period", "kind", "collectorId") == (
        "2027-02",
        "monthly",
        collector.id,
    )


def test_advance_invoice_is_skipped_by_generation(admin, invoice):
    admin.post("/invoices/advance", {"subscriberId": invoice.subscriber_id})

    assert post_generation(admin, "2027-02").json() == {"createdCount": 0, "skippedCount": 1}


def test_advance_invoice_is_created_once(collector, invoice):
    body = {"subscriberId": invoice.subscriber_id}
    collector.post("/invoices/advance", body)

    assert get_error(collector.post("/invoices/advance", body)) == (409, "invoice_already_exists")


def test_collector_cannot_invoice_another_collectors_subscriber(other_collector, invoice):
    response = other_collector.post("/invoices/advance", {"subscriberId": invoice.subscriber_id})

    assert get_error(response) == (404, "not_found")


def test_advance_invoice_for_a_past_month_is_refused(collector, invoice):
    body = {"subscriberId": invoice.subscriber_id, "period": "2026-12"}

    assert get_error(collector.post("/invoices/advance", body)) == (422, "period_out_of_range")


@pytest.mark.parametrize("columns", [{"status": "terminated"}, {"custom_price": 0}])
def test_advance_invoice_needs_a_billable_subscriber(admin, factory, columns):
    body = {"subscriberId": factory.create_subscriber(**columns).id}

    assert get_error(admin.post("/invoices/advance", body)) == (409, "subscriber_not_billable")
