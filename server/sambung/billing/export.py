"""The billing report as spreadsheet sheets. Each amount column adds up to a summary figure."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Row
from sqlalchemy.orm import Session

from sambung.billing.export_labels import get_label
from sambung.billing.queries.cash import REMITTANCE_ROWS
from sambung.billing.queries.columns import Statement, build_month_condition
from sambung.billing.queries.invoices import INVOICE_ROWS, get_invoice_fields
from sambung.billing.queries.payments import PAYMENT_ROWS
from sambung.billing.queries.unapplied_payments import UNAPPLIED_PAYMENT_ROWS
from sambung.billing.schemas.reports import BillingReport
from sambung.models.billing import (
    OUTSTANDING_STATUSES,
    CashRemittance,
    Invoice,
    InvoiceStatus,
    Payment,
    UnappliedPayment,
)
from sambung.models.subscriber import Subscriber
from sambung.periods import get_local_date
from sambung.settings.queries import get_time_zone
from sambung.spreadsheets import CellValue, Sheet

Record = Mapping[str, Any]

SUMMARY_FIELDS = (
    *("billed_total", "paid_total", "outstanding_total"),
    *("collected_total", "cash_total", "transfer_total", "unapplied_total", "refunded_total"),
)
INVOICE_COLUMNS = (
    *("subscriber_number", "subscriber_name", "period", "kind", "due_date", "status"),
    *("amount", "paid_total", "balance", "overdue_days", "collector_name", "note"),
)
COLUMNS_BY_SHEET = {
    "summary": ("description", "amount"),
    "collectors": (
        *("collector_name", "payment_count"),
        *("cash_total", "transfer_total", "total", "remitted_total"),
    ),
    "invoices": (*INVOICE_COLUMNS, "void_amount", "void_reason"),
    "payments": (
        *("receipt_no", "collected_at", "subscriber_number", "subscriber_name", "period", "method"),
        *("amount", "collected_by_name", "verified_at", "reversed_amount", "reversal_reason"),
    ),
    "outstanding": INVOICE_COLUMNS,
    "unapplied_payments": (
        *("collected_at", "subscriber_number", "payer_name", "method"),
        *("amount", "remaining_amount", "collected_by_name"),
    ),
    "remittances": (
        *("received_at", "collector_name", "expected_amount", "amount", "balance_after"),
        *("received_by_name", "note", "reversed_amount", "reversal_reason"),
    ),
}
# Columns that no sheet shows are not fetched, except the one that marks a reversal.
FETCHED_COLUMNS = {"reversed_at"}.union(*COLUMNS_BY_SHEET.values())


@dataclass(frozen=True)
class SheetFormat:
    language: str
    time_zone: ZoneInfo

    def convert_value(self, value: CellValue) -> CellValue:
        if isinstance(value, StrEnum):
            return get_label(value, self.language)
        if isinstance(value, datetime):
            return get_local_date(value, self.time_zone)
        return value

    def build_sheet(self, name: str, columns: Sequence[str], records: Iterable[Record]) -> Sheet:
        return Sheet(
            name=get_label(name, self.language),
            headers=[get_label(column, self.language) for column in columns],
            rows=(
                [self.convert_value(record.get(column)) for column in columns] for record in records
            ),
        )


def stream_rows(session: Session, statement: Statement) -> Iterable[Row[*tuple[Any, ...]]]:
    columns = [column for column in statement.selected_columns if column.key in FETCHED_COLUMNS]
    return session.execute(statement.with_only_columns(*columns).execution_options(yield_per=1000))


def read_invoices(session: Session, statement: Statement, today: date) -> Iterator[Record]:
    statement = statement.order_by(Subscriber.number, Invoice.period, Invoice.id)
    for row in stream_rows(session, statement):
        record = get_invoice_fields(row, today)
        is_void = row.status is InvoiceStatus.VOID
        yield record | {"amount": 0, "void_amount": row.amount} if is_void else record


def read_money_records(session: Session, statement: Statement) -> Iterator[Record]:
    for row in stream_rows(session, statement):
        record = row._asdict()
        is_reversed = record.get("reversed_at") is not None
        yield record | {"amount": 0, "reversed_amount": row.amount} if is_reversed else record


def list_summary_records(report: BillingReport, language: str) -> list[Record]:
    amounts = {field_name: getattr(report, field_name) for field_name in SUMMARY_FIELDS}
    amounts |= {bucket.age: bucket.total for bucket in report.arrears}
    return [
        {"description": get_label(key, language), "amount": amount}
        for key, amount in amounts.items()
    ]


def build_report_sheets(
    session: Session, *, report: BillingReport, language: str, now: datetime
) -> list[Sheet]:
    """Return sheets whose rows are read from `session` as they are written."""
    time_zone = get_time_zone(session)
    today = get_local_date(now, time_zone)
    records_by_sheet: dict[str, Iterable[Record]] = {
        "summary": list_summary_records(report, language),
        "collectors": map(dict, report.collectors),
        "invoices": read_invoices(
            session, INVOICE_ROWS.where(Invoice.period == report.month), today
        ),
        "outstanding": read_invoices(
            session, INVOICE_ROWS.where(Invoice.status.in_(OUTSTANDING_STATUSES)), today
        ),
    }
    for name, statement, time_column in (
        ("payments", PAYMENT_ROWS, Payment.collected_at),
        ("unapplied_payments", UNAPPLIED_PAYMENT_ROWS, UnappliedPayment.collected_at),
        ("remittances", REMITTANCE_ROWS, CashRemittance.received_at),
    ):
        is_in_month = build_month_condition(time_column, report.month, time_zone)
        records_by_sheet[name] = read_money_records(
            session, statement.where(is_in_month).order_by(time_column)
        )
    sheet_format = SheetFormat(language, time_zone)
    return [
        sheet_format.build_sheet(name, columns, records_by_sheet[name])
        for name, columns in COLUMNS_BY_SHEET.items()
    ]
