from datetime import date, timedelta
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.billing.requests import (
    REASON,
    post_payment,
    post_remittance,
    post_reversal,
    post_unapplied_payment,
    select_fields,
)


@pytest.fixture
def activity(admin, factory, collector, invoice):
    post_payment(collector, invoice, 50_000)
    post_payment(admin, invoice, 20_000, method="transfer")
    post_reversal(admin, post_payment(collector, invoice, 1_000).json())
    post_payment(collector, factory.create_invoice(period="2026-12", collector_id=collector.id))
    admin.post(f"/invoices/{factory.create_invoice().id}/void", REASON)
    post_unapplied_payment(collector, 7_000)
    post_remittance(admin, collector, 100_000)


def get_report(admin, **params):
    return admin.get("/reports/billing", params=params).json()


def read_export(admin, **params):
    return load_workbook(BytesIO(admin.get("/reports/billing/export", params=params).content))


def sum_column(sheet, header):
    headers, *rows = sheet.values
    return sum(row[headers.index(header)] for row in rows)


def test_billed_figures_follow_the_invoice_period(admin, activity):
    figures = select_fields(get_report(admin), "billedTotal", "paidTotal", "outstandingTotal")

    assert figures == (200_000, 70_000, 130_000)


def test_collected_figures_follow_the_payment_date(admin, activity):
    figures = select_fields(
        get_report(admin), "collectedTotal", "cashTotal", "transferTotal", "unappliedTotal"
    )

    assert figures == (270_000, 250_000, 20_000, 7_000)


def test_collections_are_totalled_by_collector(admin, collector, activity):
    rows = [
        select_fields(row, "collectorId", "total", "remittedTotal")
        for row in get_report(admin)["collectors"]
    ]

    assert rows == [(collector.id, 250_000, 100_000), (admin.id, 20_000, 0)]


def test_month_ends_at_local_midnight(admin, invoice, clock):
    clock.set_time("2027-01-31T17:00:00Z")

    post_payment(admin, invoice)

    assert [item["collectedTotal"] for item in get_report(admin)["months"][-2:]] == [0, 200_000]


def test_chart_has_twelve_months_ending_with_the_requested_one(admin):
    months = [item["month"] for item in get_report(admin, month="2026-06")["months"]]

    assert (len(months), months[0], months[-1]) == (12, "2025-07", "2026-06")


def test_arrears_are_grouped_by_days_overdue(admin, factory):
    for day_count in (0, 1, 30, 31, 60, 61, 90, 91):
        factory.create_invoice(due_date=date(2027, 1, 12) - timedelta(days=day_count))

    assert [item["invoiceCount"] for item in get_report(admin)["arrears"]] == [1, 2, 2, 2, 1]


def test_each_arrears_bucket_lists_its_invoices(admin, factory):
    for day_count in (-1, 0, 1, 30, 31, 60, 61, 90, 91):
        factory.create_invoice(
            due_date=date(2027, 1, 12) - timedelta(days=day_count), amount=100_000 + day_count
        )

    for bucket in get_report(admin)["arrears"]:
        page = admin.get("/invoices", params={"status": "outstanding", "age": bucket["age"]}).json()
        assert sum(invoice["balance"] for invoice in page["items"]) == bucket["total"]


@pytest.mark.parametrize(
    ("sheet_name", "header", "expected_total"),
    [
        ("Invoices", "Amount (Rp)", 200_000),
        ("Payments", "Amount (Rp)", 270_000),
        ("Outstanding", "Balance (Rp)", 130_000),
        ("Unapplied payments", "Not yet applied (Rp)", 7_000),
        ("Hand-overs", "Amount (Rp)", 100_000),
    ],
)
def test_export_column_adds_up_to_the_report(admin, activity, sheet_name, header, expected_total):
    assert sum_column(read_export(admin)[sheet_name], header) == expected_total


def test_export_is_translated(admin, activity):
    assert read_export(admin, language="id")["Pembayaran"]["F2"].value == "Tunai"


def test_export_keeps_a_formula_like_name_as_text(admin, factory):
    factory.create_invoice(subscriber_id=factory.create_subscriber(name="=1+1").id)

    cell = read_export(admin)["Invoices"]["B2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")
