"""The age of an outstanding invoice, for the report's buckets and the lists behind them."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_

from sambung.billing.schemas.reports import ArrearsAge
from sambung.models.billing import Invoice

MAX_OVERDUE_DAYS_BY_AGE = {
    ArrearsAge.NOT_DUE: 0,
    ArrearsAge.DAYS_1_TO_30: 30,
    ArrearsAge.DAYS_31_TO_60: 60,
    ArrearsAge.DAYS_61_TO_90: 90,
}


def get_arrears_age(due_date: date, today: date) -> ArrearsAge:
    for age, max_day_count in MAX_OVERDUE_DAYS_BY_AGE.items():
        if today - due_date <= timedelta(days=max_day_count):
            return age
    return ArrearsAge.OVER_90_DAYS


def build_age_condition(age: ArrearsAge, today: date) -> ColumnElement[bool]:
    """Match the invoices for whose due date `get_arrears_age` returns `age`."""
    conditions: list[ColumnElement[bool]] = []
    for bucket_age, max_day_count in MAX_OVERDUE_DAYS_BY_AGE.items():
        earliest_due_date = today - timedelta(days=max_day_count)
        if bucket_age is age:
            return and_(*conditions, Invoice.due_date >= earliest_due_date)
        conditions = [Invoice.due_date < earliest_due_date]
    return and_(*conditions)
