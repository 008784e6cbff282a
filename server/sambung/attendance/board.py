"""Today's state of each member of the field staff."""

from collections import Counter
from collections.abc import Iterable
from datetime import date, datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, bindparam, func, or_, select
from sqlalchemy.orm import Session

from sambung.attendance import rules
from sambung.attendance.overviews import IS_ACTIVE_FIELD_STAFF, fetch_staff_page, load_range
from sambung.attendance.schedule_schemas import DayOffReason
from sambung.attendance.schemas import (
    AttendanceBoard,
    AttendanceBoardCounts,
    AttendanceBoardItem,
    AttendanceBoardQuery,
    AttendanceBoardState,
)
from sambung.attendance.work_calendar import Shift, WorkCalendar, load_work_calendar
from sambung.models.attendance import AttendanceRecord, AttendanceStatus
from sambung.models.user import Role, User
from sambung.names import normalize_name
from sambung.settings.queries import get_company_date

SELECT_STAFF_STATUSES = (
    select(User.id, User.role, User.active, User.created_at, AttendanceRecord.status)
    .outerjoin(
        AttendanceRecord,
        (AttendanceRecord.user_id == User.id) & (AttendanceRecord.date == bindparam("day")),
    )
    .where(or_(IS_ACTIVE_FIELD_STAFF, AttendanceRecord.status.is_not(None)))
)
COUNT_RECORDS_TO_REVIEW = select(func.count()).where(AttendanceRecord.needs_review)
STATE_BY_STATUS = {status: AttendanceBoardState(status) for status in AttendanceStatus}


class StaffStatus(NamedTuple):
    """A row of `SELECT_STAFF_STATUSES`. Attribute access is several times faster than `Row`'s."""

    id: str
    role: Role
    active: bool
    created_at: datetime
    status: AttendanceStatus | None


def get_state(
    calendar: WorkCalendar, employee: StaffStatus, shift: Shift, now: datetime
) -> AttendanceBoardState:
    if employee.status is not None:
        return STATE_BY_STATUS[employee.status]
    if day_off := calendar.find_day_off(employee, shift):
        is_leave = day_off.reason is DayOffReason.LEAVE
        return AttendanceBoardState.ON_LEAVE if is_leave else AttendanceBoardState.DAY_OFF
    if now >= shift.work_day.shift_end_at and rules.is_check_in_required(employee, shift.work_day):
        return AttendanceBoardState.ABSENT
    return AttendanceBoardState.NOT_YET


def load_states(
    session: Session, *, calendar: WorkCalendar, today: date, now: datetime
) -> dict[str, AttendanceBoardState]:
    """Return the states of all active field staff and everyone with a record, by user ID."""
    shifts_by_role = {role: calendar.get_shift(role, today) for role in Role}
    rows = session.connection().execute(SELECT_STAFF_STATUSES, {"day": today}).all()
    return {
        employee.id: get_state(calendar, employee, shifts_by_role[employee.role], now)
        for employee in map(StaffStatus._make, rows)
    }


def count_states(states: Iterable[AttendanceBoardState]) -> AttendanceBoardCounts:
    return AttendanceBoardCounts(**{state.value: count for state, count in Counter(states).items()})


def count_board_states(session: Session, *, now: datetime) -> AttendanceBoardCounts:
    """Return the `counts` of `get_board`, without building its items."""
    today = get_company_date(session, now)
    calendar = load_work_calendar(session, first_date=today, last_date=today)
    return count_states(load_states(session, calendar=calendar, today=today, now=now).values())


def get_board(session: Session, *, query: AttendanceBoardQuery, now: datetime) -> AttendanceBoard:
    today = get_company_date(session, now)
    calendar = load_work_calendar(session, first_date=today, last_date=today)
    states = load_states(session, calendar=calendar, today=today, now=now)

    conditions: list[ColumnElement[bool]] = []
    if query.state is not None:
        user_ids = [user_id for user_id, state in states.items() if query.state.includes(state)]
        conditions.append(User.id.in_(user_ids))
    if query.search:
        name = normalize_name(query.search)
        conditions.append(User.normalized_name.contains(name, autoescape=True))
    users, next_cursor = fetch_staff_page(session, query, *conditions, dates=[today])
    attendance = load_range(session, dates=[today], calendar=calendar, users=users)
    return AttendanceBoard(
        date=today,
        time_zone=calendar.time_zone.key,
        counts=count_states(states.values()),
        needs_review_count=session.scalar(COUNT_RECORDS_TO_REVIEW),
        items=[
            AttendanceBoardItem(
                user=user,
                state=states[user.id],
                day_off=calendar.get_work_day(user, today).day_off,
                record=attendance.find_record(user, today),
            )
            for user in users
        ],
        next_cursor=next_cursor,
    )
