"""Changes to schedules, holidays and leave."""

from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from sambung.attendance.absences import apply_day_off_change
from sambung.attendance.errors import HolidayExistsError, LeaveOverlapError
from sambung.attendance.live_messages import publish_attendance_change
from sambung.attendance.records import get_field_user
from sambung.attendance.schedule_schemas import HolidayCreate, LeaveCreate, ScheduleUpdate
from sambung.attendance.work_calendar import get_current_schedule
from sambung.auth.actor import Actor
from sambung.errors import ValidationFailedError
from sambung.lookups import get_entity
from sambung.models.attendance import Holiday, Leave, WorkSchedule
from sambung.models.user import Role, User

MAX_LEAVE_DAYS = 366


def update_schedule(
    session: Session, *, role: Role, values: ScheduleUpdate, now: datetime
) -> WorkSchedule:
    if values.end_time <= values.start_time:
        raise ValidationFailedError({"endTime": "too_small"})
    work_days = values.work_days
    if work_days is None:
        work_days = get_current_schedule(session, role).work_days
    schedule = WorkSchedule(
        role=role,
        start_time=values.start_time,
        end_time=values.end_time,
        grace_minutes=values.grace_minutes,
        work_days=sorted(set(work_days)),
        created_at=now,
    )
    session.add(schedule)
    employee_ids = session.scalars(select(User.id).where(User.role == role)).all()
    publish_attendance_change(session, employee_ids=employee_ids)
    return schedule


def create_holiday(session: Session, *, values: HolidayCreate) -> Holiday:
    if session.scalar(select(exists().where(Holiday.date == values.date))):
        raise HolidayExistsError(f"{values.date} is already a holiday")
    holiday = Holiday(date=values.date, name=values.name)
    session.add(holiday)
    apply_day_off_change(session, first_date=holiday.date, last_date=holiday.date)
    return holiday


def delete_holiday(session: Session, *, holiday_id: str) -> None:
    holiday = get_entity(session, Holiday, holiday_id)
    session.delete(holiday)
    apply_day_off_change(session, first_date=holiday.date, last_date=holiday.date)


def apply_leave_change(session: Session, leave: Leave) -> None:
    apply_day_off_change(
        session, first_date=leave.start_date, last_date=leave.end_date, user_id=leave.user_id
    )


def create_leave(session: Session, *, actor: Actor, values: LeaveCreate, now: datetime) -> Leave:
    user = get_field_user(session, values.user_id)
    day_count = (values.end_date - values.start_date).days + 1
    if day_count < 1:
        raise ValidationFailedError({"endDate": "too_small"})
    if day_count > MAX_LEAVE_DAYS:
        raise ValidationFailedError({"endDate": "too_large"})
    has_overlap = exists().where(
        Leave.user_id == user.id,
        Leave.start_date <= values.end_date,
        Leave.end_date >= values.start_date,
    )
    if session.scalar(select(has_overlap)):
        raise LeaveOverlapError(
            f"User {user.id} has leave between {values.start_date} and {values.end_date}"
        )
    leave = Leave(**values.model_dump(), created_by=actor.id, created_at=now)
    session.add(leave)
    apply_leave_change(session, leave)
    return leave


def delete_leave(session: Session, *, leave_id: str) -> None:
    leave = get_entity(session, Leave, leave_id)
    session.delete(leave)
    apply_leave_change(session, leave)
