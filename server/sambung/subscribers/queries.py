from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, Select, func, select, text
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.errors import NotFoundError
from sambung.models.billing import OUTSTANDING_STATUSES, Invoice
from sambung.models.plan import Plan
from sambung.models.router import Router
from sambung.models.subscriber import (
    INCOMPLETE_SQL,
    Subscriber,
    SubscriberEvent,
    SubscriberStatus,
)
from sambung.models.user import User
from sambung.names import normalize_name
from sambung.pagination import PageQuery, fetch_page
from sambung.subscribers.access import build_visibility_condition, get_visible_subscriber
from sambung.subscribers.schemas import (
    SubscriberAreaPage,
    SubscriberAreaQuery,
    SubscriberChange,
    SubscriberChangeField,
    SubscriberCounts,
    SubscriberEventPage,
    SubscriberEventResponse,
    SubscriberFilter,
    SubscriberListItem,
    SubscriberPage,
    SubscriberQuery,
    SubscriberResponse,
)
from sambung.subscribers.search import parse_search

# A search with more matches finds a page sooner by reading subscribers in list order.
MAX_SEARCH_ID_COUNT = 500
SORT_KEY = (Subscriber.normalized_name, Subscriber.id)

OUTSTANDING_BALANCE = (
    select(func.coalesce(func.sum(Invoice.amount - Invoice.paid_total), 0))
    .where(Invoice.subscriber_id == Subscriber.id, Invoice.status.in_(OUTSTANDING_STATUSES))
    .scalar_subquery()
    .label("outstanding_balance")
)
# Subqueries instead of joins leave the planner no choice but to read subscribers in list order.
PLAN_NAME = select(Plan.name).where(Plan.id == Subscriber.plan_id).label("plan_name")
PLAN_PRICE = select(Plan.monthly_price).where(Plan.id == Subscriber.plan_id).scalar_subquery()

LIST_STATEMENT = select(
    *(
        column
        for column in Subscriber.__table__.columns
        if column.key in SubscriberListItem.model_fields
    ),
    Subscriber.normalized_name,
    PLAN_NAME,
    OUTSTANDING_BALANCE,
)
DETAIL_STATEMENT = select(
    *Subscriber.__table__.columns,
    PLAN_NAME,
    OUTSTANDING_BALANCE,
    PLAN_PRICE.label("plan_monthly_price"),
    func.coalesce(Subscriber.custom_price, PLAN_PRICE).label("effective_price"),
    select(Plan.speed_mbps).where(Plan.id == Subscriber.plan_id).label("plan_speed_mbps"),
    select(Router.name).where(Router.id == Subscriber.router_id).label("router_name"),
    select(User.display_name).where(User.id == Subscriber.collector_id).label("collector_name"),
)


def build_search_condition(session: Session, search_text: str) -> ColumnElement[bool]:
    search = parse_search(search_text)
    subscriber_ids = search.find_ids(session, max_count=MAX_SEARCH_ID_COUNT)
    return search.build_condition() if subscriber_ids is None else Subscriber.id.in_(subscriber_ids)


def apply_filter(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    *,
    actor: Actor,
    filters: SubscriberFilter,
    status: SubscriberStatus | None = None,
) -> Select[*tuple[Any, ...]]:
    equalities = (
        (Subscriber.status, status),
        (Subscriber.plan_id, filters.plan_id),
        (Subscriber.router_id, filters.router_id),
        (Subscriber.area, filters.area),
        (Subscriber.collector_id, filters.collector_id),
    )
    conditions: list[ColumnElement[bool]] = [
        column == value for column, value in equalities if value is not None
    ]
    if filters.search:
        conditions.append(build_search_condition(session, filters.search))
    if filters.incomplete:
        statement = statement.where(text(INCOMPLETE_SQL))
    return statement.where(*conditions, build_visibility_condition(actor))


def list_subscribers(session: Session, *, actor: Actor, query: SubscriberQuery) -> SubscriberPage:
    statement = apply_filter(
        session, LIST_STATEMENT, actor=actor, filters=query, status=query.status
    )
    rows, next_cursor = fetch_page(session, statement, query, sort_key=SORT_KEY)
    return SubscriberPage(items=[row._asdict() for row in rows], next_cursor=next_cursor)


def count_subscribers(
    session: Session, *, actor: Actor, filters: SubscriberFilter
) -> SubscriberCounts:
    # GROUP BY would make the planner take the status index instead of the filter's.
    statement = select(
        *(func.count().filter(Subscriber.status == item).label(item) for item in SubscriberStatus)
    ).select_from(Subscriber)
    counts = session.execute(apply_filter(session, statement, actor=actor, filters=filters)).one()
    return SubscriberCounts(total=sum(counts), **counts._asdict())


def list_areas(session: Session, query: SubscriberAreaQuery) -> SubscriberAreaPage:
    statement = (
        select(Subscriber.area, func.count().label("subscriber_count"))
        .where(Subscriber.deleted_at.is_(None), Subscriber.area != "")
        .group_by(Subscriber.area)
    )
    if query.search:
        # SQL cannot apply `normalize_name`: SQLite's `lower` changes only ASCII letters.
        term = normalize_name(query.search)
        areas = [area for area in session.scalars(statement) if term in normalize_name(area)]
        statement = statement.where(Subscriber.area.in_(areas))
    rows, next_cursor = fetch_page(session, statement, query, sort_key=[Subscriber.area])
    return SubscriberAreaPage(items=rows, next_cursor=next_cursor)


def get_subscriber_response(
    session: Session, *, actor: Actor, subscriber_id: str
) -> SubscriberResponse:
    row = session.execute(
        DETAIL_STATEMENT.where(Subscriber.id == subscriber_id, build_visibility_condition(actor))
    ).first()
    if row is None:
        raise NotFoundError(f"Subscriber {subscriber_id} does not exist")
    return SubscriberResponse.model_validate(row._asdict())


def get_outstanding_balance(session: Session, subscriber_id: str) -> int:
    statement = select(Subscriber.id, OUTSTANDING_BALANCE).where(Subscriber.id == subscriber_id)
    return int(session.execute(statement).one().outstanding_balance)


def convert_changes(changes: Mapping[str, list[Any]]) -> list[SubscriberChange]:
    """Convert the stored form of `SubscriberEvent.changes` to the response's.

    A stored key that is not a `SubscriberChangeField` of this release is omitted.
    """
    return [
        SubscriberChange(field=field, previous_value=previous_value, new_value=new_value)
        for field, (previous_value, new_value) in changes.items()
        if field in list(SubscriberChangeField)
    ]


def list_events(
    session: Session, *, actor: Actor, subscriber_id: str, query: PageQuery
) -> SubscriberEventPage:
    get_visible_subscriber(session, actor=actor, subscriber_id=subscriber_id)
    statement = (
        select(*SubscriberEvent.__table__.columns, User.display_name.label("actor_name"))
        .outerjoin(User, User.id == SubscriberEvent.actor_id)
        .where(SubscriberEvent.subscriber_id == subscriber_id)
    )
    sort_key = [SubscriberEvent.created_at, SubscriberEvent.id]
    rows, next_cursor = fetch_page(session, statement, query, sort_key=sort_key, descending=True)
    items = [
        SubscriberEventResponse(**row._asdict() | {"changes": convert_changes(row.changes)})
        for row in rows
    ]
    return SubscriberEventPage(items=items, next_cursor=next_cursor)
