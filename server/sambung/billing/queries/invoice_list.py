"""`GET /invoices`: finds a page's keys in the indexes, and then reads only those rows."""

from datetime import date, datetime
from functools import partial
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    exists,
    func,
    select,
    true,
    union_all,
)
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
from sambung.subscribers.substring_search import SubstringSearch

# A search that matches more subscribers finds a page sooner by reading invoices in list order.
MAX_SEARCH_ID_COUNT = 300
# That scan is long if fewer than `MIN_SAMPLE_MATCH_COUNT` of `SAMPLE_SIZE` paid invoices match.
SAMPLE_SIZE = 600
MIN_SAMPLE_MATCH_COUNT = 3
SORT_KEY = (Invoice.period, Invoice.id)
LIST_ORDER = [column.desc() for column in SORT_KEY]


def list_queried_statuses(query: InvoiceQuery) -> list[InvoiceStatus]:
    if query.status is None:
        statuses = list(InvoiceStatus)
    elif query.status == "outstanding":
        statuses = list(OUTSTANDING_STATUSES)
    else:
        statuses = [InvoiceStatus(query.status)]
    return [status for status in statuses if not query.overdue or status in OUTSTANDING_STATUSES]


def select_matching_keys(
    *, actor: Actor, query: InvoiceQuery, today: date, is_by_subscriber: bool
) -> Statement:
    """Apply every filter except the status, the subscriber and the search."""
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
    return select(*SORT_KEY).where(*conditions)


def match_subscriber(
    subscriber_id: SQLColumnExpression[str], search: SubstringSearch
) -> ColumnElement[bool]:
    return exists().where(Subscriber.id == subscriber_id, search.build_condition())


def is_paid_scan_short(session: Session, keys: Statement, search: SubstringSearch) -> bool:
    """Estimate whether a scan of the paid `keys` for `search` ends or fills a page soon.

    It does not if the filters exclude the matches, as when a collector searches another's area.
    """
    sample = (
        keys.with_only_columns(Invoice.subscriber_id)
        .where(Invoice.status == InvoiceStatus.PAID)
        .order_by(*LIST_ORDER)
        .limit(SAMPLE_SIZE)
        .subquery()
    )
    matches = select(sample).where(match_subscriber(sample.c.subscriber_id, search))
    if len(session.execute(matches.limit(MIN_SAMPLE_MATCH_COUNT)).all()) == MIN_SAMPLE_MATCH_COUNT:
        return True
    return session.execute(select(func.count()).select_from(sample)).scalar_one() < SAMPLE_SIZE


def plan_key_statements(
    session: Session, *, actor: Actor, query: InvoiceQuery, today: date
) -> list[Statement]:
    """Return statements whose union is the keys of all invoices that match `query`."""
    statuses = list_queried_statuses(query)
    search = parse_search(query.search)
    is_match = match_subscriber(Invoice.subscriber_id, search) if query.search else true()
    select_keys = partial(select_matching_keys, actor=actor, query=query, today=today)

    def plan_lookup(subscriber_ids: list[str] | Select[str]) -> Statement:
        has_status = exclude_from_index(Invoice.status).in_(statuses)
        has_subscriber = Invoice.subscriber_id.in_(subscriber_ids)
        return select_keys(is_by_subscriber=True).where(has_subscriber, has_status)

    if query.subscriber_id is not None:
        return [plan_lookup([query.subscriber_id]).where(is_match)]
    keys = select_keys(is_by_subscriber=False)
    if query.search:
        subscriber_ids = search.find_ids(session, max_count=MAX_SEARCH_ID_COUNT)
        if subscriber_ids is not None:
            return [plan_lookup(subscriber_ids)]
        # Only paid invoices accumulate, so a scan of other statuses or of one month is bounded.
        reads_history = InvoiceStatus.PAID in statuses and query.month is None
        if reads_history and not is_paid_scan_short(session, keys, search):
            return [plan_lookup(search.select_ids(session))]
    # The indexes are in list order only within one status.
    return [keys.where(Invoice.status == status, is_match) for status in statuses]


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
    statements = plan_key_statements(session, actor=actor, query=query, today=today)
    keys, next_cursor = fetch_merged_page(session, statements, query)
    is_on_page = Invoice.id.in_([key.id for key in keys])
    rows = session.execute(INVOICE_ROWS.where(is_on_page).order_by(*LIST_ORDER))
    return InvoicePage(
        items=[get_invoice_fields(row, today) for row in rows], next_cursor=next_cursor
    )
