"""Reads that cover a range of dates: the calendar and the month summary."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from sqlalchemy import ColumnElement, Row, and_, exists, or_, select
from sqlalchemy.orm import Session

from sambung.attendance import rules
from sambung.attendance.schedule_schemas import DayOffReason
from sambung.attendance.schemas import (
    AttendanceCounts,
    AttendanceMonth,
    AttendanceMonthDay,
    AttendanceRecordResponse,
    AttendanceSummary,
    AttendanceSummaryItem,
    AttendanceSummaryQuery,
)
from sambung.attendance.work_calendar import FIELD_ROLES, WorkCalendar, load_work_calendar
from sambung.models.attendance import AttendanceRecord, AttendanceStatus
from sambung.models.user import User
from sambung.pagination import PageQuery, fetch_page
from sambung.periods import get_local_date, get_period_end, get_period_start, list_dates

# The columns of an `AttendanceRecord`. Rows load several times faster than entities.
RecordRow = Row[*tuple[Any, ...]]

IS_ACTIVE_FIELD_STAFF = and_(User.active, User.role.in_(FIELD_ROLES))
STAFF_SORT_KEY = (User.normalized_name, User.id)


@dataclass(frozen=True)
class AttendanceRange:
    dates: list[date]
    calendar: WorkCalendar
    # By name.
    users: Sequence[User]
    records_by_user_id: defaultdict[str, dict[date, RecordRow]]

    def find_record(self, user: User, day: date) -> AttendanceRecordResponse | None:
        row = self.records_by_user_id[user.id].get(day)
        # Pydantic reads a dictionary several times faster than the attributes of a row.
        return AttendanceRecordResponse.model_validate(row._asdict()) if row else None

    def is_leave_day(self, user: User, day: date) -> bool:
        if day in self.records_by_user_id[user.id]:
            return False
        day_off = self.calendar.get_work_day(user, day).day_off
        return day_off is not None and day_off.reason is DayOffReason.LEAVE

    def count_attendance(self, user: User) -> AttendanceCounts:
        rows = self.records_by_user_id[user.id].values()
        counts_by_status = Counter(row.status for row in rows)
        has_leave = bool(self.calendar.leaves_by_user_id[user.id])
        return AttendanceCounts(
            on_time_count=counts_by_status[AttendanceStatus.ON_TIME],
            late_count=counts_by_status[AttendanceStatus.LATE],
            absent_count=counts_by_status[AttendanceStatus.ABSENT],
            leave_count=sum(self.is_leave_day(user, day) for day in self.dates if has_leave),
            needs_review_count=sum(row.needs_review for row in rows),
            late_minutes=sum(row.late_minutes for row in rows),
            worked_minutes=sum(
                rules.get_worked_minutes(row.check_in_at, row.check_out_at) for row in rows
            ),
        )


def match_staff(dates: list[date]) -> ColumnElement[bool]:
    """Match all active field staff, and everyone with a record in `dates`."""
    has_record = exists().where(
        AttendanceRecord.user_id == User.id, AttendanceRecord.date.between(dates[0], dates[-1])
    )
    return or_(IS_ACTIVE_FIELD_STAFF, has_record)


def fetch_staff_page(
    session: Session, query: PageQuery, *conditions: ColumnElement[bool], dates: list[date]
) -> tuple[list[User], str | None]:
    statement = select(User).where(match_staff(dates), *conditions)
    return fetch_page(session, statement, query, sort_key=STAFF_SORT_KEY)


def load_range(
    session: Session, *, dates: list[date], calendar: WorkCalendar, users: Sequence[User]
) -> AttendanceRange:
    statement = select(*AttendanceRecord.__table__.columns).where(
        AttendanceRecord.user_id.in_([user.id for user in users]),
        AttendanceRecord.date.between(dates[0], dates[-1]),
    )
    records_by_user_id: defaultdict[str, dict[date, RecordRow]] = defaultdict(dict)
    for row in session.connection().execute(statement).all():
        records_by_user_id[row.user_id][row.date] = row
    return AttendanceRange(dates, calendar, users, records_by_user_id)


def list_month_dates(month: str) -> list[date]:
    return list_dates(get_period_start(month), get_period_end(month))


def load_month_of_users(session: Session, *, month: str, users: Sequence[User]) -> AttendanceRange:
    dates = list_month_dates(month)
    calendar = load_work_calendar(
        session, first_date=dates[0], last_date=dates[-1], user_ids=[user.id for user in users]
    )
    return load_range(session, dates=dates, calendar=calendar, users=users)


def load_month(session: Session, *, month: str, user: User | None = None) -> AttendanceRange:
    """Load the month of `user`, or else of everyone in `match_staff`."""
    statement = select(User).where(match_staff(list_month_dates(month))).order_by(*STAFF_SORT_KEY)
    users = [user] if user else session.scalars(statement).all()
    return load_month_of_users(session, month=month, users=users)


def get_month(session: Session, *, user: User, month: str, now: datetime) -> AttendanceMonth:
    attendance = load_month(session, month=month, user=user)
    calendar = attendance.calendar
    return AttendanceMonth(
        month=month,
        today=get_local_date(now, calendar.time_zone),
        time_zone=calendar.time_zone.key,
        user=user,
        counts=attendance.count_attendance(user),
        days=[
            AttendanceMonthDay(
                date=day,
                day_off=calendar.get_work_day(user, day).day_off,
                record=attendance.find_record(user, day),
            )
            for day in attendance.dates
        ],
    )


def get_summary(session: Session, query: AttendanceSummaryQuery) -> AttendanceSummary:
    users, next_cursor = fetch_staff_page(session, query, dates=list_month_dates(query.month))
    attendance = load_month_of_users(session, month=query.month, users=users)
    items = [
        AttendanceSummaryItem(user=user, counts=attendance.count_attendance(user)) for user in users
    ]
    return AttendanceSummary(month=query.month, items=items, next_cursor=next_cursor)
