"""Reads of the record list, of today and of one date."""

from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from sambung.attendance import records, rules
from sambung.attendance.schemas import (
    AttendanceDay,
    AttendancePage,
    AttendanceQuery,
    AttendanceToday,
)
from sambung.attendance.work_calendar import load_work_calendar
from sambung.auth.actor import Actor
from sambung.models.attendance import AttendanceCorrection, AttendanceRecord
from sambung.models.user import Role, User
from sambung.pagination import fetch_page
from sambung.periods import get_local_date, get_period_end, get_period_start, list_dates
from sambung.settings.queries import get_time_zone

OFFLINE_DAY_COUNT = 14


def list_records(session: Session, *, actor: Actor, query: AttendanceQuery) -> AttendancePage:
    statement = select(*AttendanceRecord.__table__.columns, User.display_name, User.role).join(
        User, User.id == AttendanceRecord.user_id
    )
    if query.user_id is not None or actor.role is not Role.ADMIN:
        user = records.get_visible_user(session, actor=actor, user_id=query.user_id)
        statement = statement.where(AttendanceRecord.user_id == user.id)
    if query.month is not None:
        first_date, last_date = get_period_start(query.month), get_period_end(query.month)
        statement = statement.where(AttendanceRecord.date.between(first_date, last_date))
    if query.needs_review is not None:
        statement = statement.where(AttendanceRecord.needs_review == query.needs_review)
    sort_key = [AttendanceRecord.date, AttendanceRecord.id]
    rows, next_cursor = fetch_page(session, statement, query, sort_key=sort_key, descending=True)
    return AttendancePage(items=[row._asdict() for row in rows], next_cursor=next_cursor)


def get_today(session: Session, *, user_id: str, now: datetime) -> AttendanceToday:
    user = session.get_one(User, user_id)
    time_zone = get_time_zone(session)
    today = get_local_date(now, time_zone)
    last_date = today + timedelta(days=OFFLINE_DAY_COUNT - 1)
    calendar = load_work_calendar(
        session, first_date=today, last_date=last_date, user_ids=[user_id]
    )
    days = [calendar.get_work_day(user, day) for day in list_dates(today, last_date)]
    open_record = session.scalar(
        select(AttendanceRecord).where(
            AttendanceRecord.user_id == user_id,
            AttendanceRecord.date >= today - records.DATE_SEARCH_MARGIN,
            records.is_open_at(now),
        )
    )
    return AttendanceToday(
        server_time=now,
        date=today,
        time_zone=time_zone.key,
        schedule=calendar.get_schedule(user.role, today),
        day_off=days[0].day_off,
        record=open_record or records.find_record(session, user_id=user_id, day=today),
        days=days,
        automatic_check_out_delay_minutes=rules.AUTOMATIC_CHECK_OUT_DELAY // rules.MINUTE,
        gps_interval_sec=user.gps_interval_sec,
    )


def select_correction_rows() -> Select[*tuple[Any, ...]]:
    return select(
        *AttendanceCorrection.__table__.columns, User.display_name.label("created_by_name")
    ).join(User, User.id == AttendanceCorrection.created_by)


def get_day(session: Session, *, user: User, day: date) -> AttendanceDay:
    calendar = load_work_calendar(session, first_date=day, last_date=day, user_ids=[user.id])
    record = records.find_record(session, user_id=user.id, day=day)
    reviewer = session.get(User, record.reviewed_by) if record and record.reviewed_by else None
    corrections = session.execute(
        select_correction_rows()
        .where(AttendanceCorrection.user_id == user.id, AttendanceCorrection.date == day)
        .order_by(AttendanceCorrection.id.desc())
    ).all()
    return AttendanceDay(
        **dict(calendar.get_work_day(user, day, as_of=record.check_in_at if record else None)),
        time_zone=calendar.time_zone.key,
        user=user,
        record=record,
        reviewed_by_name=reviewer.display_name if reviewer else None,
        corrections=corrections,
    )
