"""`GET /invoices`: finds a page's keys in the indexes, and then reads only those rows."""

from datetime import date, datetime
from typing import Any

from sqlalchemy import ColumnElement, exists, select, union_all
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.billing.queries.access import build_owner_condition
from sambung.billing.queries.arrears import build_age_condition
from sambung.billing.queries.columns import Statement, exclude_from_index
from sambung.billing.queries.invoices import INVOICE_ROWS, get_invoice_fields
from sambung.billing.schemas.invoices import InvoicePage, InvoiceQuery
from sambung.models.billing import OUTSTANDING_STATUSES, Invoice, InvoiceStatus
from sambung.models.subscriber import Subscriber
from sambung.pagination import fetch_page
from sambung.settings.queries import get_company_date
from sambung.subscribers.search import parse_search

# A search that matches more subscribers finds a page sooner by reading invoices in list order.
MAX_SEARCH_ID_COUNT = 300
SORT_KEY = (Invoice.period, Invoice.id)


def list_queried_statuses(query: InvoiceQuery) -> list[InvoiceStatus]:
    if query.status is None:
        statuses = list(InvoiceStatus)
    elif query.status == "outstanding":
        statuses = list(OUTSTANDING_STATUSES)
    else:
        statuses = [InvoiceStatus(query.status)]
    return [status for status in statuses if not query.overdue or status in OUTSTANDING_STATUSES]


def find_subscriber_ids(session: Session, query: InvoiceQuery) -> list[str] | None:
    """Return the subscribers that `query` is limited to, or None if there are many."""
    if query.subscriber_id is not None:
        return [query.subscriber_id]
    if not query.search:
        return None
    return parse_search(query.search).find_ids(session, max_count=MAX_SEARCH_ID_COUNT)


def select_matching_keys(
    *, actor: Actor, query: InvoiceQuery, today: date, is_by_subscriber: bool
) -> Statement:
    """Apply every filter except the status and the subscriber."""
    collector_id = Invoice.collector_id.expression
    if is_by_subscriber:
        collector_id = exclude_from_index(Invoice.collector_id)
    conditions: list[ColumnElement[bool]] = [build_owner_condition(actor, collector_id)]
    if query.month is not None:
        conditions.append(Invoice.period == query.month)
    if query.collector_id is not None:
        conditions.append(collector_id == query.collector_id)
    if query.unassigned:
        conditions.append(collector_id.is_(None))
    if query.overdue:
        conditions.append(Invoice.due_date < today)
    if query.age is not None:
        conditions.append(build_age_condition(query.age, today))
    if query.reminded is not None:
        conditions.append(Invoice.reminded_at.is_not(None) == query.reminded)
    # Subscribers that the search itself selected need no second check.
    if query.search and (query.subscriber_id is not None or not is_by_subscriber):
        is_match = parse_search(query.search).build_condition()
        conditions.append(exists().where(Subscriber.id == Invoice.subscriber_id, is_match))
    return select(*SORT_KEY).where(*conditions)


def fetch_merged_page(
    session: Session, statements: list[Statement], query: InvoiceQuery
) -> tuple[list[Any], str | None]:
    """The database merges `statements` as it reads them, and stops when the page is full."""
    if not statements:
        return [], None
    keys = union_all(*statements).subquery()
    sort_key = [keys.c[column.key] for column in SORT_KEY]
    return fetch_page(session, select(keys), query, sort_key=sort_key, descending=True)


def list_invoices(
    session: Session, *, actor: Actor, query: InvoiceQuery, now: datetime
) -> InvoicePage:
    today = get_company_date(session, now)
    statuses = list_queried_statuses(query)
    subscriber_ids = find_subscriber_ids(session, query)
    matching_keys = select_matching_keys(
        actor=actor, query=query, today=today, is_by_subscriber=subscriber_ids is not None
    )
    if subscriber_ids is None:
        # The indexes are in list order only within one status.
        statements = [matching_keys.where(Invoice.status == status) for status in statuses]
    else:
        has_status = exclude_from_index(Invoice.status).in_(statuses)
        statements = [matching_keys.where(Invoice.subscriber_id.in_(subscriber_ids), has_status)]

    keys, next_cursor = fetch_merged_page(session, statements, query)
    rows = session.execute(
        INVOICE_ROWS.where(Invoice.id.in_([key.id for key in keys])).order_by(
            *(column.desc() for column in SORT_KEY)
        )
    )
    return InvoicePage(
        items=[get_invoice_fields(row, today) for row in rows], next_cursor=next_cursor
    )
