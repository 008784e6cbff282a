from datetime import date, datetime

from sqlalchemy.orm import Session

from sambung.periods import get_local_date
from sambung.settings.queries import get_time_zone


def get_company_date(session: Session, instant: datetime) -> date:
    """Return the date of `instant` in the company's time zone."""
    return get_local_date(instant, get_time_zone(session))
