"""Marks absences, and keeps past records consistent with holidays and leave entered later."""

from datetime import date, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.attendance import rules
from sambung.attendance.live_messages import publish_attendance_change
from sambung.attendance.work_calendar import (
    FIELD_ROLES,
    WorkCalendar,
    combine_local_time,
    load_work_calendar,
)
from sambung.models.attendance import AbsenceCheckpoint, AttendanceRecord, AttendanceStatus
from sambung.models.user import Role, User
from sambung.periods import list_dates
from sambung.settings.queries import get_company_date


def add_absences(
    session: Session, *, calendar: WorkCalendar, users: list[User], day: date
) -> list[str]:
    """Mark those of `users` who had to check in on `day` and did not. Return their IDs."""
    recorded_user_ids = set(
        session.scalars(select(AttendanceRecord.user_id).where(AttendanceRecord.date == day))
    )
    absent_user_ids = [
        user.id
        for user in users
        if user.id not in recorded_user_ids
        and rules.is_check_in_required(user, calendar.get_work_day(user, day))
    ]
    session.add_all(
        AttendanceRecord(user_id=user_id, date=day, status=AttendanceStatus.ABSENT)
        for user_id in absent_user_ids
    )
    return absent_user_ids


def mark_next_date(session: Session, *, role: Role, now: datetime) -> bool:
    """Mark the absences of `role` on its oldest unprocessed date. Return whether one was due."""
    checkpoint = session.get(AbsenceCheckpoint, role)
    if checkpoint is None:
        today = get_company_date(session, now)
        checkpoint = AbsenceCheckpoint(role=role, first_date=today, next_date=today)
        session.add(checkpoint)

    day = checkpoint.next_date
    calendar = load_work_calendar(session, first_date=day, last_date=day)
    if now < combine_local_time(day, calendar.get_schedule(role, day).end_time, calendar.time_zone):
        return False
    users = list(session.scalars(select(User).where(User.role == role)))
    if absent_user_ids := add_absences(session, calendar=calendar, users=users, day=day):
        publish_attendance_change(session, employee_ids=absent_user_ids)
    checkpoint.next_date = day + timedelta(days=1)
    return True


def apply_day_off_change(
    session: Session, *, first_date: date, last_date: date, user_id: str | None = None
) -> None:
    """Recompute lateness and absences after a holiday or leave was added or deleted."""
    calendar = load_work_calendar(
        session, first_date=first_date, last_date=last_date, user_ids=[user_id] if user_id else None
    )
    is_affected = User.id == user_id if user_id else User.role.in_(FIELD_ROLES)
    users = list(session.scalars(select(User).where(is_affected)))

    for record, user in session.execute(
        select(AttendanceRecord, User)
        .join(User, User.id == AttendanceRecord.user_id)
        .where(is_affected, AttendanceRecord.date.between(first_date, last_date))
    ).all():
        work_day = calendar.get_work_day(user, record.date, as_of=record.check_in_at)
        if record.check_in_at is None and work_day.day_off is not None:
            session.delete(record)
        else:
            rules.update_status(record, work_day)

    for checkpoint in session.scalars(select(AbsenceCheckpoint)).all():
        role_users = [user for user in users if user.role is checkpoint.role]
        for day in list_dates(first_date, last_date):
            if checkpoint.first_date <= day < checkpoint.next_date:
                add_absences(session, calendar=calendar, users=role_users, day=day)
    publish_attendance_change(session, employee_ids=[user.id for user in users])
