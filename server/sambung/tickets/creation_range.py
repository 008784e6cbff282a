"""Lets a list in `created_at` order start and stop near the tickets that ended in an interval."""

from sqlalchemy import bindparam, func, select, union_all
from sqlalchemy.orm import Session

from sambung.models.ticket import Ticket
from sambung.tickets.conditions import (
    Condition,
    Interval,
    IntervalParameters,
    exclude_from_index,
    match_cancellation,
    match_interval,
)

INTERVAL: IntervalParameters = (bindparam("start_at"), bindparam("end_at"))
# Most tickets end in the interval in which they were created, so few rows reach the aggregates.
SELECT_OUTSIDE_TIMES = select(Ticket.created_at).where(
    exclude_from_index(~match_interval(Ticket.created_at, INTERVAL))
)
OUTSIDE_TIMES = union_all(
    SELECT_OUTSIDE_TIMES.where(match_interval(Ticket.resolved_at, INTERVAL)),
    SELECT_OUTSIDE_TIMES.where(match_cancellation(INTERVAL)),
).subquery()
SELECT_EXTREME_TIMES = select(
    func.min(OUTSIDE_TIMES.c.created_at), func.max(OUTSIDE_TIMES.c.created_at)
)


def find_creation_range(session: Session, interval: Interval) -> Condition:
    """Widen `interval` to the `created_at` of every ticket resolved or cancelled within it."""
    start_at, end_at = interval
    parameters = {"start_at": start_at, "end_at": end_at}
    extreme_times = session.connection().execute(SELECT_EXTREME_TIMES, parameters).one()
    times = [start_at, end_at, *filter(None, extreme_times)]
    return Ticket.created_at.between(min(times), max(times))
