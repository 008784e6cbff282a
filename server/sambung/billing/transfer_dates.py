from datetime import date, datetime, timedelta

from sqlalchemy.orm import Session

from sambung.errors import ValidationFailedError
from sambung.periods import get_day_start, get_local_date
from sambung.settings.queries import get_time_zone

MAX_TRANSFER_AGE = timedelta(days=366)


def get_transfer_time(session: Session, *, transfer_date: date, now: datetime) -> datetime:
    """Return `now` for today, and local noon for an earlier date."""
    time_zone = get_time_zone(session)
    today = get_local_date(now, time_zone)
    if transfer_date > today:
        raise ValidationFailedError({"transferDate": "too_large"})
    if transfer_date < today - MAX_TRANSFER_AGE:
        raise ValidationFailedError({"transferDate": "too_small"})
    if transfer_date == today:
        return now
    return get_day_start(transfer_date, time_zone) + timedelta(hours=12)
