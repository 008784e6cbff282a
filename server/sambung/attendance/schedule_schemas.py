"""Schemas of what makes a date a working day: schedules, holidays and leave."""

import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from sambung.models.attendance import LeaveType
from sambung.pagination import Page, PageQuery
from sambung.schemas import (
    MAX_YEAR,
    MIN_YEAR,
    Identifier,
    LocalDate,
    Name,
    RequestModel,
    ResponseModel,
    constrain_text,
)

FieldRole = Literal["collector", "technician"]
LocalTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
IsoWeekday = Annotated[int, Field(ge=1, le=7)]


class ScheduleUpdate(RequestModel):
    start_time: LocalTime
    end_time: LocalTime
    grace_minutes: Annotated[int, Field(ge=0, le=240)]
    # Omitted means unchanged.
    work_days: Annotated[list[IsoWeekday], Field(max_length=7)] | None = None


class ScheduleResponse(ResponseModel):
    role: FieldRole
    start_time: str
    end_time: str
    grace_minutes: int
    work_days: list[int]


class ScheduleList(ResponseModel):
    items: list[ScheduleResponse]


class HolidayCreate(RequestModel):
    date: LocalDate
    name: Name


class HolidayQuery(PageQuery):
    year: Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR)] | None = None


class HolidayResponse(ResponseModel):
    id: str
    date: dt.date
    name: str


class HolidayPage(Page[HolidayResponse]):
    pass


class LeaveCreate(RequestModel):
    user_id: Identifier
    type: LeaveType = LeaveType.ANNUAL
    start_date: LocalDate
    end_date: LocalDate
    note: Annotated[str, constrain_text(500)] = ""


class LeaveQuery(PageQuery):
    user_id: Identifier | None = None


class LeaveResponse(ResponseModel):
    id: str
    user_id: str
    display_name: str
    type: LeaveType
    start_date: dt.date
    end_date: dt.date
    note: str
    created_at: dt.datetime


class LeavePage(Page[LeaveResponse]):
    pass


class DayOffReason(StrEnum):
    BEFORE_ACCOUNT = "before_account"
    INACTIVE = "inactive"
    HOLIDAY = "holiday"
    REST_DAY = "rest_day"
    LEAVE = "leave"


class DayOff(ResponseModel):
    reason: DayOffReason
    holiday_name: str | None = None
    leave_id: str | None = None
    leave_type: LeaveType | None = None


class WorkDay(ResponseModel):
    """One person's local date as UTC instants, so that the phone needs no time zone rules."""

    date: dt.date
    day_start_at: dt.datetime
    day_end_at: dt.datetime
    shift_start_at: dt.datetime
    grace_end_at: dt.datetime
    shift_end_at: dt.datetime
    day_off: DayOff | None
