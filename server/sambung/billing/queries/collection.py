"""What a collector's phone downloads in order to work offline."""

from collections import defaultdict
from datetime import datetime
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.billing.cash import get_cash_balance
from sambung.billing.queries.columns import (
    build_day_condition,
    exclude_from_index,
    fetch_amount_total,
)
from sambung.billing.queries.invoices import OLDEST_INVOICE_FIRST
from sambung.billing.queries.payments import IS_EFFECTIVE
from sambung.billing.queries.totals import get_open_unapplied_total
from sambung.billing.queries.visits import NEWEST_VISIT_FIRST, VISIT_ROWS
from sambung.billing.schemas.collection import CollectionAccountPage, CollectionSummary
from sambung.billing.schemas.common import BilledSubscriber
from sambung.billing.schemas.invoices import CompactInvoice
from sambung.models.billing import (
    IS_IN_OUTSTANDING_INDEXES,
    OUTSTANDING_STATUSES,
    CollectionVisit,
    Invoice,
    Payment,
    UnappliedPayment,
)
from sambung.models.subscriber import Subscriber
from sambung.pagination import PageQuery, fetch_page
from sambung.periods import get_local_date
from sambung.settings.queries import get_company_settings, get_time_zone

SUBSCRIBER_COLUMNS = [getattr(Subscriber, name) for name in BilledSubscriber.model_fields]
INVOICE_COLUMNS = [getattr(Invoice, name) for name in CompactInvoice.model_fields]


def get_last_visits(session: Session, subscriber_ids: list[str]) -> dict[str, Any]:
    last_visit_id = (
        select(CollectionVisit.id)
        .where(CollectionVisit.subscriber_id == Subscriber.id)
        .order_by(*NEWEST_VISIT_FIRST)
        .limit(1)
        .correlate(Subscriber)
        .scalar_subquery()
    )
    last_visit_ids = select(last_visit_id).where(Subscriber.id.in_(subscriber_ids))
    rows = session.execute(VISIT_ROWS.where(CollectionVisit.id.in_(last_visit_ids)))
    return {row.subscriber_id: row for row in rows}


def list_collection_accounts(
    session: Session, *, collector_id: str, query: PageQuery
) -> CollectionAccountPage:
    """Page by subscriber id, which no edit changes, so that a download skips no subscriber."""
    debtors = (
        select(*SUBSCRIBER_COLUMNS, Invoice.subscriber_id)
        .join_from(Invoice, Subscriber)
        .where(Invoice.collector_id == collector_id, IS_IN_OUTSTANDING_INDEXES)
        .distinct()
    )
    subscribers, next_cursor = fetch_page(session, debtors, query, sort_key=[Invoice.subscriber_id])
    subscriber_ids = [subscriber.id for subscriber in subscribers]

    invoices_by_subscriber_id = defaultdict(list)
    for invoice in session.execute(
        select(*INVOICE_COLUMNS, Invoice.subscriber_id, Invoice.created_at)
        .where(Invoice.subscriber_id.in_(subscriber_ids), Invoice.status.in_(OUTSTANDING_STATUSES))
        .where(exclude_from_index(Invoice.collector_id) == collector_id)
        .order_by(*OLDEST_INVOICE_FIRST)
    ):
        invoices_by_subscriber_id[invoice.subscriber_id].append(invoice)
    last_visit_by_subscriber_id = get_last_visits(session, subscriber_ids)

    accounts = []
    for subscriber in subscribers:
        invoices = invoices_by_subscriber_id[subscriber.id]
        visit = last_visit_by_subscriber_id.get(subscriber.id)
        if visit and all(visit.visited_at < invoice.created_at for invoice in invoices):
            visit = None
        accounts.append(subscriber._asdict() | {"invoices": invoices, "last_visit": visit})
    return CollectionAccountPage(items=accounts, next_cursor=next_cursor)


def get_collection_summary(
    session: Session, *, collector_id: str, now: datetime
) -> CollectionSummary:
    settings = get_company_settings(session)
    time_zone = get_time_zone(session)
    today = get_local_date(now, time_zone)
    payments = fetch_amount_total(
        session,
        select(Payment.amount).where(
            Payment.collected_by == collector_id,
            build_day_condition(Payment.collected_at, today, time_zone),
            IS_EFFECTIVE,
        ),
    )
    is_own_unapplied = UnappliedPayment.collected_by == collector_id
    unapplied_payments = get_open_unapplied_total(
        session,
        is_own_unapplied,
        build_day_condition(UnappliedPayment.collected_at, today, time_zone),
    )
    return CollectionSummary(
        date=today,
        time_zone=settings.time_zone,
        collected_today=payments.total + unapplied_payments.total,
        payment_count_today=payments.count + unapplied_payments.count,
        cash_balance=get_cash_balance(session, collector_id),
        open_unapplied_count=get_open_unapplied_total(session, is_own_unapplied).count,
        company_name=settings.company_name,
        company_phone=settings.phone,
        bank_details=settings.bank_details,
        reminder_template=settings.reminder_template,
    )
