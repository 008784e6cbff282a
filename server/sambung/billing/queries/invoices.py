from datetime import date, datetime
from typing import Any

from sqlalchemy import ColumnElement, Row, select
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.billing.local_dates import get_company_date
from sambung.billing.queries.access import build_owner_condition
from sambung.billing.queries.columns import select_user_name
from sambung.billing.queries.payments import list_matching_payments
from sambung.billing.queries.visits import list_recent_visits
from sambung.billing.restore_requests import has_pending_restore
from sambung.billing.schemas.invoices import (
    InvoiceDetail,
    InvoicePage,
    InvoiceQuery,
    InvoiceResponse,
)
from sambung.errors import NotFoundError
from sambung.models.billing import OUTSTANDING_STATUSES, Invoice, InvoiceStatus, Payment
from sambung.models.subscriber import Subscriber
from sambung.pagination import fetch_page
from sambung.subscribers.search import build_search_condition

MAX_SEARCH_ID_COUNT = 100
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


def list_queried_statuses(query: InvoiceQuery) -> list[InvoiceStatus]:
    if query.status is None:
        statuses = list(InvoiceStatus)
    elif query.status == "outstanding":
        statuses = list(OUTSTANDING_STATUSES)
    else:
        statuses = [InvoiceStatus(query.status)]
    return [status for status in statuses if not query.overdue or status in OUTSTANDING_STATUSES]


def build_invoice_search_condition(session: Session, search: str) -> ColumnElement[bool]:
    """Look up a rare term's invoices by subscriber; for a common term, filter the sorted scan."""
    is_match = build_search_condition(search)
    subscriber_ids = session.scalars(
        select(Subscriber.id).where(is_match).limit(MAX_SEARCH_ID_COUNT + 1)
    ).all()
    if len(subscriber_ids) > MAX_SEARCH_ID_COUNT:
        return is_match
    return Invoice.subscriber_id.in_(subscriber_ids)


def list_invoices(
    session: Session, *, actor: Actor, query: InvoiceQuery, now: datetime
) -> InvoicePage:
    today = get_company_date(session, now)
    # Naming the statuses, even all four, lets the status indexes supply the sort order.
    conditions = [
        build_owner_condition(actor, Invoice.collector_id),
        Invoice.status.in_(list_queried_statuses(query)),
    ]
    if query.month is not None:
        conditions.append(Invoice.period == query.month)
    if query.subscriber_id is not None:
        conditions.append(Invoice.subscriber_id == query.subscriber_id)
    if query.collector_id is not None:
        conditions.append(Invoice.collector_id == query.collector_id)
    if query.unassigned:
        conditions.append(Invoice.collector_id.is_(None))
    if query.overdue:
        conditions.append(Invoice.due_date < today)
    if query.reminded is not None:
        conditions.append(Invoice.reminded_at.is_not(None) == query.reminded)
    if query.search:
        conditions.append(build_invoice_search_condition(session, query.search))
    rows, next_cursor = fetch_page(
        session,
        INVOICE_ROWS.where(*conditions),
        query,
        sort_key=[Invoice.period, Invoice.id],
        descending=True,
    )
    return InvoicePage(
        items=[get_invoice_fields(row, today) for row in rows], next_cursor=next_cursor
    )


def list_outstanding_invoices(
    session: Session, *, actor: Actor, subscriber_id: str, today: date
) -> list[InvoiceResponse]:
    statement = INVOICE_ROWS.where(
        Invoice.subscriber_id == subscriber_id,
        Invoice.status.in_(OUTSTANDING_STATUSES),
        build_owner_condition(actor, Invoice.collector_id),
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
