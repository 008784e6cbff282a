"""Decides, for a person and a date, when the shift is and whether the date is a day off."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple, Protocol
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from sambung.attendance.schedule_schemas import DayOff, DayOffReason, WorkDay
from sambung.models.attendance import Holiday, Leave, WorkSchedule
from sambung.models.user import InactiveInterval, Role, User
from sambung.periods import get_day_bounds
from sambung.settings.queries import get_time_zone

FIELD_ROLES = (Role.COLLECTOR, Role.TECHNICIAN)

# Built once, because every read and write of attendance loads a calendar.
SELECT_SCHEDULES = select(WorkSchedule).order_by(WorkSchedule.id)
SELECT_HOLIDAYS = select(Holiday).where(
    Holiday.date.between(bindparam("first_date"), bindparam("last_date"))
)
SELECT_LEAVES = select(Leave).where(
    Leave.start_date <= bindparam("last_date"), Leave.end_date >= bindparam("first_date")
)
SELECT_LEAVES_OF_USERS = SELECT_LEAVES.where(Leave.user_id.in_(bindparam("user_ids")))
SELECT_INTERVALS = select(InactiveInterval)
SELECT_INTERVALS_OF_USERS = SELECT_INTERVALS.where(
    InactiveInterval.user_id.in_(bindparam("user_ids"))
)


class Employee(Protocol):
    """What the calendar reads of a `User`, so that it also accepts a row of these columns."""

    @property
    def id(self) -> str: ...
    @property
    def active(self) -> bool: ...
    @property
    def created_at(self) -> datetime: ...


class Shift(NamedTuple):
    """A role's times on one date. `work_day.day_off` is None, since it depends on the person."""

    work_day: WorkDay
    schedule: WorkSchedule


def build_default_schedule(role: Role) -> WorkSchedule:
    return WorkSchedule(
        role=role,
        start_time="08:00",
        end_time="17:00",
        grace_minutes=15,
        work_days=[1, 2, 3, 4, 5, 6],
        created_at=datetime.min.replace(tzinfo=UTC),
    )


def get_current_schedule(session: Session, role: Role) -> WorkSchedule:
    statement = select(WorkSchedule).where(WorkSchedule.role == role)
    schedule = session.scalar(statement.order_by(WorkSchedule.id.desc()).limit(1))
    return schedule or build_default_schedule(role)


def combine_local_time(day: date, local_time: str, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.fromisoformat(local_time), time_zone).astimezone(UTC)


@dataclass(frozen=True)
class WorkCalendar:
    """Valid only for the dates and the users that `load_work_calendar` was given."""

    time_zone: ZoneInfo
    # Newest first, ending with the default.
    schedules_by_role: dict[Role, list[WorkSchedule]]
    holiday_names_by_date: dict[date, str]
    leaves_by_user_id: defaultdict[str, list[Leave]]
    inactive_intervals_by_user_id: defaultdict[str, list[InactiveInterval]]

    def get_schedule(self, role: Role, day: date, as_of: datetime | None = None) -> WorkSchedule:
        """Return the newest schedule saved before its own end on `day`, and not after `as_of`."""
        return next(
            schedule
            for schedule in self.schedules_by_role[role]
            if schedule.created_at < combine_local_time(day, schedule.end_time, self.time_zone)
            and (as_of is None or schedule.created_at <= as_of)
        )

    def get_shift(self, role: Role, day: date, as_of: datetime | None = None) -> Shift:
        schedule = self.get_schedule(role, day, as_of)
        day_start_at, day_end_at = get_day_bounds(day, self.time_zone)
        shift_start_at = combine_local_time(day, schedule.start_time, self.time_zone)
        work_day = WorkDay(
            date=day,
            day_start_at=day_start_at,
            day_end_at=day_end_at,
            shift_start_at=shift_start_at,
            grace_end_at=shift_start_at + timedelta(minutes=schedule.grace_minutes),
            shift_end_at=combine_local_time(day, schedule.end_time, self.time_zone),
            day_off=None,
        )
        return Shift(work_day, schedule)

    def get_work_day(self, user: User, day: date, as_of: datetime | None = None) -> WorkDay:
        shift = self.get_shift(user.role, day, as_of)
        shift.work_day.day_off = self.find_day_off(user, shift)
        return shift.work_day

    def find_day_off(self, user: Employee, shift: Shift) -> DayOff | None:
        work_day, schedule = shift
        day = work_day.date
        if work_day.day_end_at <= user.created_at:
            return DayOff(reason=DayOffReason.BEFORE_ACCOUNT)
        if self._is_inactive_during_shift(user, work_day):
            return DayOff(reason=DayOffReason.INACTIVE)
        if day in self.holiday_names_by_date:
            return DayOff(reason=DayOffReason.HOLIDAY, holiday_name=self.holiday_names_by_date[day])
        if day.isoweekday() not in schedule.work_days:
            return DayOff(reason=DayOffReason.REST_DAY)
        for leave in self.leaves_by_user_id[user.id]:
            if leave.start_date <= day <= leave.end_date:
                return DayOff(reason=DayOffReason.LEAVE, leave_id=leave.id, leave_type=leave.type)
        return None

    def _is_inactive_during_shift(self, user: Employee, work_day: WorkDay) -> bool:
        intervals = self.inactive_intervals_by_user_id[user.id]
        if not intervals:
            return not user.active
        return any(
            interval.started_at < work_day.shift_end_at
            and (interval.ended_at is None or interval.ended_at > work_day.shift_start_at)
            for interval in intervals
        )


def load_work_calendar(
    session: Session, *, first_date: date, last_date: date, user_ids: Sequence[str] | None = None
) -> WorkCalendar:
    """Load the calendar from `first_date` to `last_date`, of `user_ids` or else of everyone."""
    parameters = {"first_date": first_date, "last_date": last_date, "user_ids": user_ids}
    holidays = session.scalars(SELECT_HOLIDAYS, parameters).all()
    leaves = SELECT_LEAVES if user_ids is None else SELECT_LEAVES_OF_USERS
    intervals = SELECT_INTERVALS if user_ids is None else SELECT_INTERVALS_OF_USERS

    schedules_by_role = {role: [build_default_schedule(role)] for role in Role}
    for schedule in session.scalars(SELECT_SCHEDULES):
        schedules_by_role[schedule.role].insert(0, schedule)
    calendar = WorkCalendar(
        time_zone=get_time_zone(session),
        schedules_by_role=schedules_by_role,
        holiday_names_by_date={holiday.date: holiday.name for holiday in holidays},
        leaves_by_user_id=defaultdict(list),
        inactive_intervals_by_user_id=defaultdict(list),
    )
    for leave in session.scalars(leaves, parameters):
        calendar.leaves_by_user_id[leave.user_id].append(leave)
    for interval in session.scalars(intervals, parameters):
        calendar.inactive_intervals_by_user_id[interval.user_id].append(interval)
    return calendar


def load_work_day(
    session: Session, *, user: User, day: date, as_of: datetime | None = None
) -> WorkDay:
    calendar = load_work_calendar(session, first_date=day, last_date=day, user_ids=[user.id])
    return calendar.get_work_day(user, day, as_of)
