from collections.abc import Iterable

from sqlalchemy.orm import Session

from sambung.notifications.service import list_administrator_ids, publish_invalidation


def publish_attendance_change(session: Session, *, employee_ids: Iterable[str] = ()) -> None:
    """Refresh the administrators' board and map, and the phones of `employee_ids`."""
    publish_invalidation(
        session, user_ids=list_administrator_ids(session), tags=["attendance", "tracking"]
    )
    publish_invalidation(session, user_ids=employee_ids, tags=["attendance"])
