"""The SQL conditions that ticket lists, searches and reports are built from."""

from datetime import datetime

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    exists,
    literal_column,
    select,
)

from sambung.models.ticket import Ticket, TicketEvent, TicketEventKind, TicketStatus

Condition = ColumnElement[bool]
# Half-open.
Interval = tuple[datetime, datetime]
IntervalParameters = tuple[BindParameter[datetime], BindParameter[datetime]]

# SQLAlchemy renders `true()` as 1, and SQLite does not short-circuit the operand of IS 1.
TRUE: Condition = literal_column("TRUE")


# An edit after the last status change left the ticket with a later appointment.
IS_RESCHEDULED = and_(
    Ticket.scheduled_at.is_not(None),
    Ticket.scheduled_at > Ticket.status_changed_at,
    exists().where(
        TicketEvent.ticket_id == Ticket.id,
        TicketEvent.created_at >= Ticket.status_changed_at,
        # Keeps the planner on the index of `ticket_id`.
        (TicketEvent.kind == TicketEventKind.UPDATED).is_(TRUE),
    ),
)
# An assignment or a reopening sets both times, so only a hand-back makes them differ.
IS_HANDED_BACK = and_(
    Ticket.status == TicketStatus.ASSIGNED,
    Ticket.status_changed_at > Ticket.assigned_at,
    ~IS_RESCHEDULED,
)


def exclude_from_index(condition: Condition) -> Condition:
    """A planner uses no index for the operand of IS TRUE."""
    return condition.is_(TRUE)


def select_ticket_ids(condition: Condition) -> Select[str]:
    return select(Ticket.id).where(condition).correlate(None)


def match_by_id(condition: Condition) -> Condition:
    return Ticket.id.in_(select_ticket_ids(condition))


def match_interval(
    time: SQLColumnExpression[datetime | None], interval: Interval | IntervalParameters
) -> Condition:
    return and_(time >= interval[0], time < interval[1])


def match_reopening(interval: Interval) -> Condition:
    return and_(
        TicketEvent.kind == TicketEventKind.REOPENED,
        match_interval(TicketEvent.created_at, interval),
    )


def match_cancellation(interval: Interval | IntervalParameters) -> Condition:
    return and_(
        Ticket.status == TicketStatus.CANCELLED, match_interval(Ticket.updated_at, interval)
    )
