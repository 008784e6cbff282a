"""The sets of tickets that the report counts."""

from bisect import bisect_left
from collections import defaultdict, namedtuple
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.models.ticket import UNFINISHED_STATUSES, Ticket, TicketEvent
from sambung.tickets.conditions import Interval, match_by_id, match_interval, match_reopening
from sambung.tickets.queries import compute_median
from sambung.tickets.query_schemas import TicketDateField
from sambung.tickets.report_schemas import TicketFigure, TicketFigureFilter


@dataclass(frozen=True)
class Selection:
    """Tickets together with the list filter that selects them; narrowing changes both alike.

    Each row has `id` and `time`, the value of the filter's `date_field`, and rows are in its order.
    """

    rows: Sequence[Any]
    filter_values: dict[str, Any]

    def narrow_time(self, start_at: datetime | None, end_at: datetime | None) -> "Selection":
        filter_values = dict(self.filter_values)
        start_index, end_index = 0, len(self.rows)
        if start_at:
            filter_values["start_at"] = start_at
            start_index = bisect_left(self.rows, start_at, key=lambda row: row.time)
        if end_at:
            filter_values["end_at"] = end_at
            end_index = bisect_left(self.rows, end_at, key=lambda row: row.time)
        return Selection(self.rows[start_index:end_index], filter_values)

    def split(self, field_name: str, values: Sequence[Any]) -> list["Selection"]:
        """Return one selection for each of `values` of the column and filter `field_name`."""
        rows_by_value = defaultdict(list)
        for row in self.rows:
            rows_by_value[getattr(row, field_name)].append(row)
        return [
            Selection(rows_by_value[value], {**self.filter_values, field_name: value})
            for value in values
        ]

    def build_figure(self) -> TicketFigure:
        return TicketFigure(
            count=len({row.id for row in self.rows}),
            filter=TicketFigureFilter(**self.filter_values),
        )

    def compute_median(self, column_name: str) -> int | None:
        return compute_median(getattr(row, column_name) for row in self.rows)


def fetch_selection(
    session: Session, statement: Any, date_field: TicketDateField, **filter_values: Any
) -> Selection:
    result = session.connection().execute(statement.order_by("time"))
    # The report reads each row many times, and an attribute of `Row` costs ten times as much.
    row_type = namedtuple("SelectionRow", result.keys())  # type: ignore[misc]
    rows = [row_type._make(row) for row in result.all()]
    return Selection(rows, {"date_field": date_field, **filter_values})


def fetch_opened(session: Session, month: Interval) -> Selection:
    statement = select(
        Ticket.id, Ticket.created_at.label("time"), Ticket.type, Ticket.status, Ticket.subscriber_id
    ).where(match_interval(Ticket.created_at, month))
    return fetch_selection(session, statement, TicketDateField.CREATED).narrow_time(*month)


def fetch_resolved(session: Session, month: Interval) -> Selection:
    statement = select(
        Ticket.id,
        Ticket.resolved_at.label("time"),
        Ticket.type,
        Ticket.assignee_id,
        Ticket.time_to_arrive_sec,
        Ticket.time_to_resolve_sec,
    ).where(match_interval(Ticket.resolved_at, month))
    return fetch_selection(session, statement, TicketDateField.RESOLVED).narrow_time(*month)


def fetch_reopened(session: Session, month: Interval) -> Selection:
    statement = select(
        TicketEvent.ticket_id.label("id"), TicketEvent.created_at.label("time")
    ).where(match_reopening(month))
    return fetch_selection(session, statement, TicketDateField.REOPENED).narrow_time(*month)


def fetch_unfinished(session: Session) -> Selection:
    statement = select(
        Ticket.id, Ticket.created_at.label("time"), Ticket.type, Ticket.assignee_id
    ).where(match_by_id(Ticket.status.in_(UNFINISHED_STATUSES)))
    return fetch_selection(session, statement, TicketDateField.CREATED, status=UNFINISHED_STATUSES)
