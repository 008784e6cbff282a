from datetime import date, datetime
from typing import Any

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.billing.queries.access import build_owner_condition
from sambung.billing.queries.columns import exclude_from_index, select_user_name
from sambung.billing.queries.payments import list_matching_payments
from sambung.billing.queries.visits import list_recent_visits
from sambung.billing.restore_requests import has_pending_restore
from sambung.billing.schemas.invoices import (
    InvoiceDetail,
    InvoiceResponse,
)
from sambung.errors import NotFoundError
from sambung.models.billing import OUTSTANDING_STATUSES, Invoice, Payment
from sambung.models.subscriber import Subscriber
from sambung.settings.queries import get_company_date

OLDEST_INVOICE_FIRST = (Invoice.due_date, Invoice.id)
INVOICE_ROWS = select(
    *Invoice.__table__.columns,
    Subscriber.name.label("subscriber_name"),
    Subscriber.number.label("subscriber_number"),
    Subscriber.phone.label("subscriber_phone"),
    Subscriber.status.label("subscriber_status"),
    select_user_name(Invoice.collector_id, "collector_name"),
).join_from(Invoice, Subscriber, Subscriber.id == Invoice.subscriber_id)


def get_invoice_fields(row: Row[*tuple[Any, ...]], today: date) -> dict[str, Any]:
    is_outstanding = row.status in OUTSTANDING_STATUSES
    return row._asdict() | {
        "balance": row.amount - row.paid_total if is_outstanding else 0,
        "overdue_days": max((today - row.due_date).days, 0) if is_outstanding else 0,
    }


def list_outstanding_invoices(
    session: Session, *, actor: Actor, subscriber_id: str, today: date
) -> list[InvoiceResponse]:
    statement = INVOICE_ROWS.where(
        Invoice.subscriber_id == subscriber_id,
        Invoice.status.in_(OUTSTANDING_STATUSES),
        build_owner_condition(actor, exclude_from_index(Invoice.collector_id)),
    )
    rows = session.execute(statement.order_by(*OLDEST_INVOICE_FIRST))
    return [InvoiceResponse(**get_invoice_fields(row, today)) for row in rows]


def get_invoice_detail(
    session: Session, *, actor: Actor, invoice_id: str, now: datetime
) -> InvoiceDetail:
    row = session.execute(
        INVOICE_ROWS.add_columns(select_user_name(Invoice.voided_by, "voided_by_name")).where(
            Invoice.id == invoice_id, build_owner_condition(actor, Invoice.collector_id)
        )
    ).first()
    if row is None:
        raise NotFoundError(f"Invoice {invoice_id} does not exist")
    today = get_company_date(session, now)
    outstanding_invoices = list_outstanding_invoices(
        session, actor=actor, subscriber_id=row.subscriber_id, today=today
    )
    return InvoiceDetail(
        **get_invoice_fields(row, today),
        subscriber=session.get_one(Subscriber, row.subscriber_id),
        payments=list_matching_payments(session, Payment.invoice_id == invoice_id),
        other_outstanding_invoices=[item for item in outstanding_invoices if item.id != invoice_id],
        visits=list_recent_visits(session, subscriber_id=row.subscriber_id, since=row.created_at),
        is_restore_pending=has_pending_restore(session, row.subscriber_id),
    )
