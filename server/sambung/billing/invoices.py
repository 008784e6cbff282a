"""One-off invoices, and changes to existing invoices."""

from collections.abc import Mapping, Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, insert, or_, select, update
from sqlalchemy.orm import Session

from sambung.billing.errors import (
    CollectorUnavailableError,
    InvoiceHasPaymentsError,
    InvoiceNotOutstandingError,
    InvoiceVoidError,
)
from sambung.billing.monthly_invoices import check_period_limit
from sambung.billing.restore_requests import request_restore_if_due
from sambung.billing.schemas.invoices import InvoiceCreate, InvoiceReassignment
from sambung.lookups import is_active_collector
from sambung.models.billing import (
    IS_IMPORTED,
    OUTSTANDING_STATUSES,
    Invoice,
    InvoiceKind,
    InvoiceStatus,
)
from sambung.models.subscriber import Subscriber
from sambung.periods import format_period
from sambung.settings.queries import get_company_date

# Both databases limit the number of parameters in one statement.
ID_BATCH_SIZE = 5000


def check_collector(session: Session, collector_id: str | None) -> None:
    if collector_id is not None and not is_active_collector(session, collector_id):
        raise CollectorUnavailableError(f"User {collector_id} is not an active collector")


def create_one_off_invoice(
    session: Session, *, subscriber: Subscriber, values: InvoiceCreate, now: datetime
) -> Invoice:
    today = get_company_date(session, now)
    period = values.period or format_period(today)
    check_period_limit(period, current_period=format_period(today))
    check_collector(session, values.collector_id)
    has_collector_override = "collector_id" in values.model_fields_set
    invoice = Invoice(
        subscriber_id=subscriber.id,
        kind=InvoiceKind(values.kind),
        period=period,
        amount=values.amount,
        due_date=values.due_date or today,
        collector_id=values.collector_id if has_collector_override else subscriber.collector_id,
        note=values.note,
        created_at=now,
    )
    session.add(invoice)
    session.flush()
    return invoice


def create_arrears_invoices(
    session: Session, *, amount_by_subscriber_id: Mapping[str, int], now: datetime
) -> int:
    """Create an imported arrears invoice, due today, for each positive amount; return the count.

    A subscriber who already has one, void or not, is skipped.
    """
    today = get_company_date(session, now)
    imported_ids = set(session.scalars(select(Invoice.subscriber_id).where(IS_IMPORTED)))
    subscriber_ids = [
        subscriber_id
        for subscriber_id, amount in amount_by_subscriber_id.items()
        if amount > 0 and subscriber_id not in imported_ids
    ]
    statement = insert(Invoice).values(
        kind=InvoiceKind.ARREARS,
        is_imported=True,
        period=format_period(today),
        due_date=today,
        created_at=now,
    )
    for start in range(0, len(subscriber_ids), ID_BATCH_SIZE):
        subscribers = select(Subscriber.id, Subscriber.collector_id).where(
            Subscriber.id.in_(subscriber_ids[start : start + ID_BATCH_SIZE])
        )
        rows = [
            {
                "subscriber_id": subscriber_id,
                "amount": amount_by_subscriber_id[subscriber_id],
                "collector_id": collector_id,
            }
            for subscriber_id, collector_id in session.execute(subscribers)
        ]
        session.connection().execute(statement, rows)
    return len(subscriber_ids)


def void_invoice(
    session: Session, *, invoice: Invoice, reason: str, actor_id: str, now: datetime
) -> None:
    if invoice.status is InvoiceStatus.VOID:
        raise InvoiceVoidError(f"Invoice {invoice.id} is already void")
    if invoice.paid_total > 0:
        raise InvoiceHasPaymentsError(f"Invoice {invoice.id} has payments; reverse them first")
    invoice.status = InvoiceStatus.VOID
    invoice.voided_at = now
    invoice.voided_by = actor_id
    invoice.void_reason = reason
    request_restore_if_due(session, invoice=invoice, payment_id=None, now=now)


def reassign_invoice(session: Session, *, invoice: Invoice, collector_id: str | None) -> None:
    if invoice.status not in OUTSTANDING_STATUSES:
        raise InvoiceNotOutstandingError(f"Invoice {invoice.id} is {invoice.status}")
    check_collector(session, collector_id)
    invoice.collector_id = collector_id


def build_reassignment_conditions(values: InvoiceReassignment) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [Invoice.status.in_(OUTSTANDING_STATUSES)]
    if values.invoice_ids is not None:
        conditions.append(Invoice.id.in_(values.invoice_ids))
    if values.from_collector_id is not None:
        conditions.append(Invoice.collector_id == values.from_collector_id)
    if values.unassigned_only:
        conditions.append(Invoice.collector_id.is_(None))
    if values.area is not None:
        area_ids = select(Subscriber.id).where(Subscriber.area == values.area)
        conditions.append(Invoice.subscriber_id.in_(area_ids))
    return conditions


def reassign_invoices(session: Session, values: InvoiceReassignment) -> int:
    """Reassign the outstanding invoices that match every given filter, and return their count."""
    check_collector(session, values.collector_id)
    conditions = build_reassignment_conditions(values)
    statement = update(Invoice).where(*conditions).values(collector_id=values.collector_id)
    return session.connection().execute(statement).rowcount


def record_reminder(session: Session, *, invoice_ids: Sequence[str], reminded_at: datetime) -> None:
    """Set `reminded_at`, unless a later reminder arrived first."""
    session.execute(
        update(Invoice)
        .where(
            Invoice.id.in_(invoice_ids),
            or_(Invoice.reminded_at.is_(None), Invoice.reminded_at < reminded_at),
        )
        .values(reminded_at=reminded_at)
    )
