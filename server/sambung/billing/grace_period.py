"""The days for which an invoice may stay outstanding before it isolates its subscriber."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.orm import Session

from sambung.models.billing import OUTSTANDING_STATUSES, Invoice
from sambung.periods import get_day_bounds, get_local_date
from sambung.settings.queries import get_time_zone

GRACE_PERIOD = timedelta(days=7)


def build_past_grace_condition(session: Session, now: datetime) -> ColumnElement[bool]:
    """Match outstanding invoices that were both due and created at least `GRACE_PERIOD` ago."""
    time_zone = get_time_zone(session)
    cutoff_date = get_local_date(now, time_zone) - GRACE_PERIOD
    _, cutoff_time = get_day_bounds(cutoff_date, time_zone)
    return and_(
        Invoice.status.in_(OUTSTANDING_STATUSES),
        Invoice.due_date <= cutoff_date,
        Invoice.created_at < cutoff_time,
    )


def has_invoice_past_grace(session: Session, *, subscriber_id: str, now: datetime) -> bool:
    is_past_grace = build_past_grace_condition(session, now)
    return bool(
        session.scalar(
            select(exists().where(Invoice.subscriber_id == subscriber_id, is_past_grace))
        )
    )
