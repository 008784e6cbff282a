"""Ticket lists and counts."""

import statistics
from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.models.ticket import ACTIVE_STATUSES, UNFINISHED_STATUSES, Ticket, TicketStatus
from sambung.models.user import Role
from sambung.pagination import fetch_page
from sambung.periods import format_period, get_day_bounds, get_local_date, get_period_bounds
from sambung.settings.queries import get_time_zone
from sambung.subscribers.access import get_visible_subscriber
from sambung.tickets.conditions import Interval, match_cancellation, match_interval
from sambung.tickets.detail import list_ticket_details, list_ticket_fields_by_id
from sambung.tickets.filters import Conditions, build_filter_condition
from sambung.tickets.query_schemas import TicketFilter, TicketHistoryQuery, TicketQuery
from sambung.tickets.schemas import (
    ActiveTicketsResponse,
    TicketHistorySummary,
    TicketPage,
    TicketStatusCounts,
    TicketWarnings,
)


def compute_median(durations_sec: Iterable[int | None]) -> int | None:
    values = [duration for duration in durations_sec if duration is not None]
    return round(statistics.median(values)) if values else None


def list_tickets(
    session: Session, *, actor: Actor, query: TicketQuery, now: datetime
) -> TicketPage:
    condition = build_filter_condition(session, actor=actor, filters=query, now=now)
    sort_key = [Ticket.created_at, Ticket.id]
    # Selecting the keys first limits the joins to the rows of one page.
    keys, next_cursor = fetch_page(
        session, select(*sort_key).where(condition), query, sort_key=sort_key, descending=True
    )
    items = list_ticket_fields_by_id(session, [key.id for key in keys])
    return TicketPage(items=items, next_cursor=next_cursor)


def count_tickets_by_status(
    session: Session, *, actor: Actor, filters: TicketFilter, now: datetime
) -> TicketStatusCounts:
    """Count the tickets of each active status that match `filters`, whose `status` is ignored."""
    filters = filters.model_copy(update={"status": list(ACTIVE_STATUSES)})
    condition = build_filter_condition(session, actor=actor, filters=filters, now=now)
    rows = session.execute(
        select(Ticket.status, func.count()).where(condition).group_by(Ticket.status)
    )
    return TicketStatusCounts.model_validate({status.value: count for status, count in rows})


def count_tickets(session: Session, conditions: Conditions) -> int:
    return session.execute(select(func.count()).where(conditions.combine())).scalar_one()


def count_resolved_tickets(session: Session, assignee_id: str, interval: Interval) -> int:
    conditions = Conditions(
        selective=[match_interval(Ticket.resolved_at, interval)],
        residual=[Ticket.assignee_id == assignee_id],
    )
    return count_tickets(session, conditions)


def list_active_tickets(session: Session, *, actor: Actor, now: datetime) -> ActiveTicketsResponse:
    filters = TicketFilter(status=list(ACTIVE_STATUSES), assignee_id=actor.id)
    condition = build_filter_condition(session, actor=actor, filters=filters, now=now)
    items = list_ticket_details(session, condition)
    time_zone = get_time_zone(session)
    today = get_local_date(now, time_zone)
    day_bounds = get_day_bounds(today, time_zone)
    month_bounds = get_period_bounds(format_period(today), time_zone)
    return ActiveTicketsResponse(
        items=items,
        to_do_count=sum(item.status in UNFINISHED_STATUSES for item in items),
        resolved_today_count=count_resolved_tickets(session, actor.id, day_bounds),
        resolved_this_month_count=count_resolved_tickets(session, actor.id, month_bounds),
    )


def summarize_history(
    session: Session, *, actor: Actor, query: TicketHistoryQuery
) -> TicketHistorySummary:
    interval = (query.start_at, query.end_at)
    assignee_ids = [query.assignee_id, None if actor.role is Role.ADMIN else actor.id]
    is_assigned = [Ticket.assignee_id == user_id for user_id in assignee_ids if user_id]
    closed = Conditions(
        selective=[match_interval(Ticket.resolved_at, interval)],
        residual=[*is_assigned, Ticket.status == TicketStatus.CLOSED],
    )
    cancelled = Conditions(selective=[match_cancellation(interval)], residual=is_assigned)
    closed_durations_sec = session.scalars(
        select(Ticket.time_to_resolve_sec).where(closed.combine())
    ).all()
    return TicketHistorySummary(
        closed_count=len(closed_durations_sec),
        cancelled_count=count_tickets(session, cancelled),
        median_time_to_resolve_sec=compute_median(closed_durations_sec),
    )


def get_ticket_warnings(session: Session, *, actor: Actor, subscriber_id: str) -> TicketWarnings:
    subscriber = get_visible_subscriber(session, actor=actor, subscriber_id=subscriber_id)
    conditions = Conditions(
        selective=[Ticket.subscriber_id == subscriber_id],
        residual=[Ticket.status.in_(UNFINISHED_STATUSES)],
    )
    numbers = session.scalars(select(Ticket.number).where(conditions.combine()))
    return TicketWarnings(
        subscriber_status=subscriber.status, unfinished_ticket_numbers=sorted(numbers, reverse=True)
    )
