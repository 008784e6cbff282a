"""Changes to a restored database, which lacks everything that happened after its backup."""

from datetime import datetime, timedelta

from sqlalchemy import func, or_, select, update
from sqlalchemy.orm import Session

from sambung.billing.payments import RECEIPT_FLOOR_COUNTER, get_receipt_counter_name
from sambung.models.counter import Counter
from sambung.models.user import AuthSession
from sambung.settings.queries import get_company_settings

RECEIPT_COUNTER_PREFIX = get_receipt_counter_name("")
# More receipts than the lost data can have issued for one period.
RECEIPT_RANGE_SIZE = 100_000


def start_receipt_range(
    session: Session, *, previous_range_start: int, backup_age: timedelta
) -> int:
    """Move receipt numbers past any that the lost data used, and return the new floor.

    `previous_range_start` is the floor that the last known restore set. A restore on another
    machine after the backup is unknown here, so each day of `backup_age` skips one more range.
    """
    highest_stored_number = session.scalar(
        select(func.max(Counter.last_value)).where(
            or_(
                Counter.name.startswith(RECEIPT_COUNTER_PREFIX),
                Counter.name == RECEIPT_FLOOR_COUNTER,
            )
        )
    )
    current_index = max(highest_stored_number or 0, previous_range_start) // RECEIPT_RANGE_SIZE
    # The lost data may have continued into the range after the current one.
    range_start = (current_index + 2 + max(backup_age.days, 0)) * RECEIPT_RANGE_SIZE
    session.merge(Counter(name=RECEIPT_FLOOR_COUNTER, last_value=range_start))
    return range_start


def disable_automatic_isolation(session: Session) -> None:
    """Subscribers whose payments were lost look overdue."""
    get_company_settings(session).automatic_isolation_enabled = False


def revoke_all_sessions(session: Session, *, now: datetime) -> None:
    """A session that was revoked after the backup, such as a lost phone's, must stay revoked."""
    session.execute(
        update(AuthSession).where(AuthSession.revoked_at.is_(None)).values(revoked_at=now)
    )
