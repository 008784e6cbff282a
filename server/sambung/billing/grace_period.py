"""The days for which an invoice may stay outstanding before it isolates its subscriber."""

from datetime import date, datetime, timedelta
from typing import TypedDict

from sqlalchemy import BindParameter, ColumnElement, and_, bindparam, exists, select
from sqlalchemy.orm import Session

from sambung.models.billing import IS_IN_OUTSTANDING_INDEXES, Invoice
from sambung.periods import get_day_bounds, get_local_date
from sambung.settings.queries import get_time_zone

GRACE_PERIOD = timedelta(days=7)


class GraceCutoff(TypedDict):
    """The local date `GRACE_PERIOD` ago, and the end of that date."""

    cutoff_date: date
    cutoff_time: datetime


def get_grace_cutoff(session: Session, now: datetime) -> GraceCutoff:
    time_zone = get_time_zone(session)
    cutoff_date = get_local_date(now, time_zone) - GRACE_PERIOD
    _, cutoff_time = get_day_bounds(cutoff_date, time_zone)
    return GraceCutoff(cutoff_date=cutoff_date, cutoff_time=cutoff_time)


def build_cutoff_condition(
    cutoff_date: date | BindParameter[date], cutoff_time: datetime | BindParameter[datetime]
) -> ColumnElement[bool]:
    return and_(
        IS_IN_OUTSTANDING_INDEXES,
        Invoice.due_date <= cutoff_date,
        Invoice.created_at < cutoff_time,
    )


def build_past_grace_condition(session: Session, now: datetime) -> ColumnElement[bool]:
    """Match outstanding invoices that were both due and created at least `GRACE_PERIOD` ago."""
    return build_cutoff_condition(**get_grace_cutoff(session, now))


# Its parameters are `subscriber_id` and a `GraceCutoff`. A batch of connection changes checks each
# subscriber twice, and building a statement takes longer than running it.
HAS_INVOICE_PAST_GRACE = exists().where(
    Invoice.subscriber_id == bindparam("subscriber_id"),
    build_cutoff_condition(bindparam("cutoff_date"), bindparam("cutoff_time")),
)
SELECT_HAS_INVOICE_PAST_GRACE = select(HAS_INVOICE_PAST_GRACE)


def has_invoice_past_grace(session: Session, *, subscriber_id: str, now: datetime) -> bool:
    parameters = {"subscriber_id": subscriber_id, **get_grace_cutoff(session, now)}
    return bool(session.scalar(SELECT_HAS_INVOICE_PAST_GRACE, parameters))
