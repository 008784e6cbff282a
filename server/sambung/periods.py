"""Local dates and `YYYY-MM` periods, converted to and from UTC intervals."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def format_period(day: date) -> str:
    return f"{day.year:04d}-{day.month:02d}"


def get_period_start(period: str) -> date:
    return date.fromisoformat(f"{period}-01")


def add_months(period: str, month_count: int) -> str:
    start = get_period_start(period)
    year, month_index = divmod(start.year * 12 + start.month - 1 + month_count, 12)
    return format_period(date(year, month_index + 1, 1))


def get_local_date(instant: datetime, time_zone: ZoneInfo) -> date:
    return instant.astimezone(time_zone).date()


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, time_zone).astimezone(UTC)


def get_day_bounds(day: date, time_zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the half-open UTC interval of the local date `day`."""
    return get_day_start(day, time_zone), get_day_start(day + timedelta(days=1), time_zone)


def get_period_bounds(period: str, time_zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the half-open UTC interval of the local month `period`."""
    return (
        get_day_start(get_period_start(period), time_zone),
        get_day_start(get_period_start(add_months(period, 1)), time_zone),
    )


def list_dates(first_date: date, last_date: date) -> list[date]:
    """Return every date from `first_date` to `last_date`, inclusive."""
    return [first_date + timedelta(days=days) for days in range((last_date - first_date).days + 1)]


def get_period_end(period: str) -> date:
    """Return the last date of `period`."""
    return get_period_start(add_months(period, 1)) - timedelta(days=1)
