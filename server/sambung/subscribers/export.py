"""The subscriber list as a spreadsheet whose headers and values the import reads back unchanged."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.models.subscriber import SubscriberStatus
from sambung.phones import format_local_phone
from sambung.spreadsheets import CellValue, Sheet
from sambung.subscribers.queries import DETAIL_STATEMENT, SORT_KEY, apply_filter
from sambung.subscribers.schemas import SubscriberExportQuery

SHEET_NAMES = {"en": "Subscribers", "id": "Pelanggan"}
HEADERS_BY_COLUMN = {
    "number": {"en": "Subscriber number", "id": "Nomor pelanggan"},
    "name": {"en": "Name", "id": "Nama"},
    "phone": {"en": "Phone", "id": "No HP"},
    "address": {"en": "Address", "id": "Alamat"},
    "area": {"en": "Area", "id": "Area"},
    "odp": {"en": "ODP", "id": "ODP"},
    "plan_name": {"en": "Plan", "id": "Paket"},
    "effective_price": {"en": "Monthly price (Rp)", "id": "Tarif bulanan (Rp)"},
    "due_day": {"en": "Due day", "id": "Jatuh tempo"},
    "billing_start_period": {"en": "Billing start", "id": "Mulai tagihan"},
    "router_name": {"en": "Router", "id": "Router"},
    "ppp_username": {"en": "PPP username", "id": "Username PPPoE"},
    "collector_name": {"en": "Collector", "id": "Kolektor"},
    "lat": {"en": "Latitude", "id": "Latitude"},
    "lng": {"en": "Longitude", "id": "Longitude"},
    "status": {"en": "Status", "id": "Status"},
    # Not a header of the arrears column: importing it would bill the same debt again.
    "outstanding_balance": {"en": "Invoice balance (Rp)", "id": "Saldo faktur (Rp)"},
    "notes": {"en": "Notes", "id": "Catatan"},
}
EXPORT_STATEMENT = DETAIL_STATEMENT.with_only_columns(
    *(DETAIL_STATEMENT.selected_columns[column_name] for column_name in HEADERS_BY_COLUMN)
)
STATUS_LABELS = {
    SubscriberStatus.ACTIVE: {"en": "Active", "id": "Aktif"},
    SubscriberStatus.ISOLATED: {"en": "Isolated", "id": "Isolir"},
    SubscriberStatus.TERMINATED: {"en": "Terminated", "id": "Berhenti"},
}


def list_cells(row: Sequence[Any], language: str) -> list[CellValue]:
    values = dict(zip(HEADERS_BY_COLUMN, row, strict=True))
    values["phone"] = format_local_phone(values["phone"])
    values["status"] = STATUS_LABELS[values["status"]][language]
    return list(values.values())


def build_subscriber_sheet(
    session: Session, *, actor: Actor, query: SubscriberExportQuery
) -> Sheet:
    """Return a sheet whose rows are read from `session` as they are written."""
    statement = apply_filter(
        session, EXPORT_STATEMENT, actor=actor, filters=query, status=query.status
    )
    rows = session.execute(statement.order_by(*SORT_KEY).execution_options(yield_per=1000))
    return Sheet(
        name=SHEET_NAMES[query.language],
        headers=[headers[query.language] for headers in HEADERS_BY_COLUMN.values()],
        rows=(list_cells(row, query.language) for row in rows),
    )
