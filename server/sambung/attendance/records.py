"""Lookups of attendance records and staff that reads and writes share."""

from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import Session

from sambung.attendance.errors import NotFieldStaffError
from sambung.attendance.work_calendar import FIELD_ROLES
from sambung.auth.actor import Actor
from sambung.errors import ForbiddenError
from sambung.lookups import get_entity
from sambung.models.attendance import AttendanceCorrection, AttendanceRecord
from sambung.models.user import Role, User

# A record's working interval lies within this distance of its date, in any time zone.
DATE_SEARCH_MARGIN = timedelta(days=3)
IS_OPEN = and_(AttendanceRecord.check_out_at.is_(None), AttendanceRecord.check_in_at.is_not(None))
# The exclusive end of a record's working interval, whether or not the record is closed yet.
WORK_END_AT = func.coalesce(AttendanceRecord.check_out_at, AttendanceRecord.automatic_check_out_at)


def is_open_at(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """Match open records, except overdue ones that the closing job has not reached yet."""
    deadline = AttendanceRecord.automatic_check_out_at
    return and_(IS_OPEN, or_(deadline.is_(None), deadline > now))


def find_record(session: Session, *, user_id: str, day: date) -> AttendanceRecord | None:
    return session.scalar(
        select(AttendanceRecord).where(
            AttendanceRecord.user_id == user_id, AttendanceRecord.date == day
        )
    )


def find_overlapping_record(
    session: Session, *, user_id: str, day: date, start_at: datetime, end_at: datetime
) -> AttendanceRecord | None:
    """Return a record of another date than `day` that overlaps `start_at` to `end_at`."""
    return session.scalar(
        select(AttendanceRecord).where(
            AttendanceRecord.user_id == user_id,
            AttendanceRecord.date.between(day - DATE_SEARCH_MARGIN, day + DATE_SEARCH_MARGIN),
            AttendanceRecord.date != day,
            AttendanceRecord.check_in_at <= end_at,
            start_at < WORK_END_AT,
        )
    )


def find_last_correction(
    session: Session, *, user_id: str, day: date
) -> AttendanceCorrection | None:
    return session.scalar(
        select(AttendanceCorrection)
        .where(AttendanceCorrection.user_id == user_id, AttendanceCorrection.date == day)
        .order_by(AttendanceCorrection.id.desc())
        .limit(1)
    )


def get_visible_user(session: Session, *, actor: Actor, user_id: str | None) -> User:
    """Return the user `user_id`, by default the actor. Only an administrator may name another."""
    if actor.role is not Role.ADMIN and user_id not in (None, actor.id):
        raise ForbiddenError(f"Role {actor.role} may not read another user's attendance")
    return get_entity(session, User, user_id or actor.id)


def get_field_user(session: Session, user_id: str) -> User:
    user = get_entity(session, User, user_id)
    if user.role not in FIELD_ROLES:
        raise NotFieldStaffError(f"User {user_id} has the role {user.role}, without attendance")
    return user
