"""Column expressions that several billing queries share."""

from datetime import date, datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Label, Select, Text, and_, cast, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from sambung.billing.schemas.common import AmountTotal
from sambung.models.user import User
from sambung.periods import get_day_bounds, get_period_bounds

Statement = Select[*tuple[Any, ...]]


def select_user_name(user_id: InstrumentedAttribute[Any], label: str) -> Label[str]:
    return select(User.display_name).where(User.id == user_id).scalar_subquery().label(label)


def exclude_from_index(column: InstrumentedAttribute[Any]) -> ColumnElement[Any]:
    """Stop SQLite from searching an index by `column`, so that it uses a more selective one.

    Without statistics, it cannot know that a subscriber has far fewer rows than a collector.
    """
    return cast(column, Text)


def build_day_condition(
    column: InstrumentedAttribute[datetime], day: date, time_zone: ZoneInfo
) -> ColumnElement[bool]:
    start, end = get_day_bounds(day, time_zone)
    return and_(column >= start, column < end)


def build_month_condition(
    column: InstrumentedAttribute[datetime], month: str, time_zone: ZoneInfo
) -> ColumnElement[bool]:
    start, end = get_period_bounds(month, time_zone)
    return and_(column >= start, column < end)


def fetch_amount_total(session: Session, amounts: Select[int]) -> AmountTotal:
    """Return the row count of `amounts` and the sum of its only column."""
    (amount,) = amounts.selected_columns
    count, total = session.execute(
        amounts.with_only_columns(func.count(), func.coalesce(func.sum(amount), 0))
    ).one()
    return AmountTotal(count=count, total=total)
