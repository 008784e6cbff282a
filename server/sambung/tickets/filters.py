"""Conversion of list filters to SQL that reads few rows, whichever filters are combined.

Nearly all tickets are closed, which a query planner cannot tell from an index's average
selectivity. So the most selective filter is chosen here, and the others only check its rows.
"""

from dataclasses import dataclass, field
from datetime import UTC, datetime

from sqlalchemy import and_, or_, select, true
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.errors import ValidationFailedError
from sambung.models.ticket import (
    ACTIVE_STATUSES,
    FINAL_STATUSES,
    Ticket,
    TicketEvent,
    TicketStatus,
)
from sambung.models.user import Role
from sambung.periods import get_day_bounds, get_local_date, get_period_bounds
from sambung.settings.queries import get_time_zone
from sambung.tickets.access import build_author_condition
from sambung.tickets.conditions import (
    IS_HANDED_BACK,
    Condition,
    Interval,
    exclude_from_index,
    match_by_id,
    match_cancellation,
    match_interval,
    match_reopening,
)
from sambung.tickets.creation_range import find_creation_range
from sambung.tickets.query_schemas import TicketDateField, TicketFilter
from sambung.tickets.search import build_lookup_condition, build_scan_condition, plan_search

EARLIEST_TIME = datetime(1970, 1, 1, tzinfo=UTC)
LATEST_TIME = datetime(2200, 1, 1, tzinfo=UTC)
# A search scans in list order if `MIN_SAMPLE_MATCH_COUNT` of `SAMPLE_SIZE` tickets match.
SAMPLE_SIZE = 800
MIN_SAMPLE_MATCH_COUNT = 4


@dataclass
class Conditions:
    # Each names few tickets. The first one drives the query.
    selective: list[Condition] = field(default_factory=list)
    # Served by an index that is in `created_at` order.
    ordered: list[Condition] = field(default_factory=list)
    # Checked row by row.
    residual: list[Condition] = field(default_factory=list)
    # Every index of `ordered` continues with `created_at`, so it serves this range too.
    creation_range: Condition = field(default_factory=true)

    def combine(self) -> Condition:
        indexed, unindexed = [*self.ordered, self.creation_range], self.residual
        if self.selective:
            indexed, unindexed = self.selective[:1], [*self.selective[1:], *indexed, *unindexed]
        return and_(*indexed, *map(exclude_from_index, unindexed))


def get_interval(session: Session, filters: TicketFilter) -> Interval | None:
    has_bound = filters.start_at or filters.end_at
    if filters.month and has_bound:
        raise ValidationFailedError({"month": "invalid"})
    if filters.month:
        return get_period_bounds(filters.month, get_time_zone(session))
    if has_bound:
        return filters.start_at or EARLIEST_TIME, filters.end_at or LATEST_TIME
    return None


def add_interval_conditions(
    session: Session, conditions: Conditions, filters: TicketFilter, interval: Interval
) -> None:
    match filters.date_field:
        case TicketDateField.CREATED:
            conditions.creation_range = match_interval(Ticket.created_at, interval)
        case TicketDateField.REOPENED:
            reopened_ids = select(TicketEvent.ticket_id).where(match_reopening(interval))
            conditions.selective.append(Ticket.id.in_(reopened_ids))
        case TicketDateField.RESOLVED | TicketDateField.FINISHED:
            endings = [match_interval(Ticket.resolved_at, interval)]
            if filters.date_field is TicketDateField.FINISHED:
                endings.append(match_cancellation(interval))
                if not filters.status:
                    conditions.residual.append(Ticket.status.in_(FINAL_STATUSES))
            conditions.residual.append(or_(*endings))
            if not conditions.selective:
                conditions.creation_range = find_creation_range(session, interval)


def add_status_condition(conditions: Conditions, statuses: list[TicketStatus]) -> None:
    has_status = Ticket.status.in_(statuses)
    if set(statuses) <= set(ACTIVE_STATUSES):
        conditions.selective.append(match_by_id(has_status))
    elif len(statuses) > 1 and TicketStatus.CLOSED in statuses:
        conditions.residual.append(has_status)
    else:
        conditions.ordered.append(has_status)


def add_actor_condition(conditions: Conditions, actor: Actor, filters: TicketFilter) -> None:
    if actor.role is Role.ADMIN:
        if filters.opened_by_me:
            conditions.ordered.append(Ticket.created_by == actor.id)
    elif actor.role is Role.TECHNICIAN and not filters.opened_by_me:
        conditions.ordered.append(Ticket.assignee_id == actor.id)
    else:
        conditions.ordered.append(build_author_condition(actor))


def is_scan_short(session: Session, conditions: Conditions, condition: Condition) -> bool:
    """Estimate from the newest tickets whether a scan for `condition` ends or fills a page soon."""
    sample_start_at = session.scalar(
        select(Ticket.created_at)
        .where(*conditions.ordered, conditions.creation_range)
        .order_by(Ticket.created_at.desc())
        .offset(SAMPLE_SIZE)
        .limit(1)
    )
    if sample_start_at is None:
        return True
    # Comes first, because SQLite bounds an index range with the first condition that can.
    is_sampled = Ticket.created_at >= sample_start_at
    matches = (
        select(Ticket.id)
        .where(is_sampled, conditions.combine(), exclude_from_index(condition))
        .order_by(Ticket.created_at.desc())
        .limit(MIN_SAMPLE_MATCH_COUNT)
    )
    return len(session.scalars(matches).all()) == MIN_SAMPLE_MATCH_COUNT


def add_search_condition(session: Session, conditions: Conditions, search: str) -> None:
    """Call this last: the cheaper form of a search depends on the other conditions."""
    alternatives = plan_search(session, search)
    if all(item.is_rare for item in alternatives):
        conditions.selective.append(build_lookup_condition(alternatives))
        return
    scan_condition = build_scan_condition(alternatives)
    if conditions.selective or is_scan_short(session, conditions, scan_condition):
        conditions.residual.append(scan_condition)
    else:
        conditions.selective.append(build_lookup_condition(alternatives))


def build_filter_condition(
    session: Session, *, actor: Actor, filters: TicketFilter, now: datetime
) -> Condition:
    conditions = Conditions()
    add_actor_condition(conditions, actor, filters)
    if filters.subscriber_id:
        conditions.selective.append(Ticket.subscriber_id == filters.subscriber_id)
    if filters.status:
        add_status_condition(conditions, filters.status)
    if filters.handed_back:
        conditions.selective.append(match_by_id(IS_HANDED_BACK))
    if filters.scheduled_today:
        time_zone = get_time_zone(session)
        today = get_day_bounds(get_local_date(now, time_zone), time_zone)
        conditions.selective.append(match_by_id(match_interval(Ticket.scheduled_at, today)))
    if interval := get_interval(session, filters):
        add_interval_conditions(session, conditions, filters, interval)
    if filters.router_id:
        has_router = Ticket.router_id == filters.router_id
        conditions.selective.append(and_(has_router, conditions.creation_range))
    if filters.assignee_id:
        conditions.ordered.append(Ticket.assignee_id == filters.assignee_id)
    if filters.type:
        conditions.residual.append(Ticket.type == filters.type)
    if filters.priority:
        conditions.residual.append(Ticket.priority == filters.priority)
    if filters.search:
        add_search_condition(session, conditions, filters.search)
    return conditions.combine()
