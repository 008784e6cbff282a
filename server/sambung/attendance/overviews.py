"""Reads that cover a month or all staff: the calendar, the month summary and the board."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from sqlalchemy import Row, func, select
from sqlalchemy.orm import Session

from sambung.attendance import rules
from sambung.attendance.schedule_schemas import DayOffReason, WorkDay
from sambung.attendance.schemas import (
    AttendanceBoard,
    AttendanceBoardCounts,
    AttendanceBoardItem,
    AttendanceBoardState,
    AttendanceCounts,
    AttendanceMonth,
    AttendanceMonthDay,
    AttendanceRecordResponse,
    AttendanceSummary,
    AttendanceSummaryItem,
)
from sambung.attendance.work_calendar import FIELD_ROLES, WorkCalendar, load_work_calendar
from sambung.models.attendance import AttendanceRecord, AttendanceStatus
from sambung.models.user import User
from sambung.periods import get_local_date, get_period_end, get_period_start, list_dates
from sambung.settings.queries import get_company_date, get_time_zone

# The columns of an `AttendanceRecord`. Rows load several times faster than entities.
RecordRow = Row[*tuple[Any, ...]]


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

    def get_board_state(self, user: User, work_day: WorkDay, now: datetime) -> AttendanceBoardState:
        if row := self.records_by_user_id[user.id].get(work_day.date):
            return AttendanceBoardState(row.status)
        if work_day.day_off is not None:
            is_leave = work_day.day_off.reason is DayOffReason.LEAVE
            return AttendanceBoardState.ON_LEAVE if is_leave else AttendanceBoardState.DAY_OFF
        if now >= work_day.shift_end_at and rules.is_check_in_required(user, work_day):
            return AttendanceBoardState.ABSENT
        return AttendanceBoardState.NOT_YET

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


def load_range(
    session: Session, *, first_date: date, last_date: date, user: User | None = None
) -> AttendanceRange:
    """Load the dates of `user`, or else of all active field staff and everyone with a record."""
    statement = select(*AttendanceRecord.__table__.columns).where(
        AttendanceRecord.date.between(first_date, last_date)
    )
    if user is not None:
        statement = statement.where(AttendanceRecord.user_id == user.id)
    records_by_user_id: defaultdict[str, dict[date, RecordRow]] = defaultdict(dict)
    for row in session.execute(statement):
        records_by_user_id[row.user_id][row.date] = row

    users = [user] if user else list_staff(session, recorded_user_ids=set(records_by_user_id))
    calendar = load_work_calendar(
        session, first_date=first_date, last_date=last_date, user_id=user.id if user else None
    )
    return AttendanceRange(list_dates(first_date, last_date), calendar, users, records_by_user_id)


def list_staff(session: Session, *, recorded_user_ids: set[str]) -> list[User]:
    return [
        user
        for user in session.scalars(select(User).order_by(User.normalized_name, User.id))
        if user.id in recorded_user_ids or (user.active and user.role in FIELD_ROLES)
    ]


def load_month(session: Session, *, month: str, user: User | None = None) -> AttendanceRange:
    return load_range(
        session, first_date=get_period_start(month), last_date=get_period_end(month), user=user
    )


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


def get_summary(session: Session, *, month: str) -> AttendanceSummary:
    attendance = load_month(session, month=month)
    items = [
        AttendanceSummaryItem(user=user, counts=attendance.count_attendance(user))
        for user in attendance.users
    ]
    return AttendanceSummary(month=month, items=items)


def count_states(states: Iterable[AttendanceBoardState]) -> AttendanceBoardCounts:
    return AttendanceBoardCounts.model_validate(Counter(state.value for state in states))


def count_board_states(session: Session, *, now: datetime) -> AttendanceBoardCounts:
    """Return the `counts` of `get_board`, without building its items."""
    today = get_company_date(session, now)
    attendance = load_range(session, first_date=today, last_date=today)
    return count_states(
        attendance.get_board_state(user, attendance.calendar.get_work_day(user, today), now)
        for user in attendance.users
    )


def get_board(session: Session, *, now: datetime) -> AttendanceBoard:
    time_zone = get_time_zone(session)
    today = get_local_date(now, time_zone)
    attendance = load_range(session, first_date=today, last_date=today)
    items = []
    for user in attendance.users:
        work_day = attendance.calendar.get_work_day(user, today)
        record = attendance.find_record(user, today)
        state = attendance.get_board_state(user, work_day, now)
        items.append(
            AttendanceBoardItem(user=user, state=state, day_off=work_day.day_off, record=record)
        )
    needs_review_count = session.scalar(select(func.count()).where(AttendanceRecord.needs_review))
    return AttendanceBoard(
        date=today,
        time_zone=time_zone.key,
        counts=count_states(item.state for item in items),
        needs_review_count=needs_review_count,
        items=items,
    )
