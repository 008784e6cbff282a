import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from sambung.attendance.schedule_schemas import DayOff, ScheduleResponse, WorkDay
from sambung.capture_time import QueuedRequest
from sambung.models.attendance import AttendanceSource, AttendanceStatus
from sambung.models.user import Role
from sambung.pagination import Page, PageQuery
from sambung.schemas import (
    Identifier,
    Instant,
    Latitude,
    LocalDate,
    Longitude,
    Period,
    Reason,
    RequestModel,
    ResponseModel,
    SearchText,
)


class AttendanceCapture(QueuedRequest):
    """The fields that a check-in and a check-out share."""

    accuracy_m: Annotated[float, Field(ge=0)] | None = None
    mocked: bool = False
    last_contact_at: Annotated[
        Instant | None,
        Field(
            description="The `serverTime` of the last `GET /attendance/today` response that the "
            "phone had received at the capture. Store it with the queued action."
        ),
    ] = None


class AttendanceCheckIn(AttendanceCapture):
    lat: Latitude
    lng: Longitude


class AttendanceCheckOut(AttendanceCapture):
    """`lat` and `lng` may both be null, so that an employee can always end their tracking."""

    lat: Latitude | None = None
    lng: Longitude | None = None


class AttendanceQuery(PageQuery):
    month: Period | None = None
    user_id: Identifier | None = None
    needs_review: bool | None = None


class AttendanceMonthQuery(RequestModel):
    month: Period
    user_id: Identifier | None = None


class AttendanceSummaryQuery(PageQuery):
    month: Period


class AttendanceDayQuery(RequestModel):
    date: LocalDate
    user_id: Identifier | None = None


class AttendanceExportQuery(AttendanceMonthQuery):
    language: Literal["en", "id"] = "en"


class AttendanceCorrectionCreate(RequestModel):
    """The complete new state of one person's date. A null `checkInAt` means not at work."""

    user_id: Identifier
    date: LocalDate
    check_in_at: Instant | None
    check_out_at: Instant | None
    lateness_excused: bool = False
    reason: Reason


class AttendanceRecordResponse(ResponseModel):
    id: str
    user_id: str
    date: dt.date
    status: AttendanceStatus
    late_minutes: int
    lateness_excused: bool
    check_in_at: dt.datetime | None
    check_in_source: AttendanceSource | None
    check_in_received_at: dt.datetime | None
    check_in_lat: float | None
    check_in_lng: float | None
    check_in_accuracy_m: float | None
    check_out_at: dt.datetime | None
    check_out_source: AttendanceSource | None
    check_out_received_at: dt.datetime | None
    check_out_lat: float | None
    check_out_lng: float | None
    check_out_accuracy_m: float | None
    reminder_at: dt.datetime | None
    automatic_check_out_at: dt.datetime | None
    clock_turned_back: bool
    position_mocked: bool
    position_missing: bool
    needs_review: bool
    reviewed_at: dt.datetime | None
    corrected_at: dt.datetime | None


class AttendanceListItem(AttendanceRecordResponse):
    display_name: str
    role: Role


class AttendancePage(Page[AttendanceListItem]):
    pass


class AttendanceToday(ResponseModel):
    server_time: dt.datetime
    date: dt.date
    time_zone: str
    schedule: ScheduleResponse
    day_off: DayOff | None
    record: Annotated[
        AttendanceRecordResponse | None,
        Field(description="The open record, which may be yesterday's, or else today's record."),
    ]
    days: Annotated[list[WorkDay], Field(description="Today and the next 13 dates.")]
    automatic_check_out_delay_minutes: int
    gps_interval_sec: int


class AttendanceStaffMember(ResponseModel):
    id: str
    display_name: str
    phone: str
    role: Role
    active: bool


class AttendanceCounts(ResponseModel):
    on_time_count: int
    late_count: int
    absent_count: int
    leave_count: int
    needs_review_count: int
    late_minutes: int
    worked_minutes: int


class AttendanceMonthDay(ResponseModel):
    date: dt.date
    day_off: DayOff | None
    record: AttendanceRecordResponse | None


class AttendanceMonth(ResponseModel):
    month: str
    today: dt.date
    time_zone: str
    user: AttendanceStaffMember
    counts: AttendanceCounts
    days: list[AttendanceMonthDay]


class AttendanceSummaryItem(ResponseModel):
    user: AttendanceStaffMember
    counts: AttendanceCounts


class AttendanceSummary(Page[AttendanceSummaryItem]):
    month: str


class AttendanceCorrectionResponse(ResponseModel):
    id: str
    previous_status: AttendanceStatus | None
    previous_check_in_at: dt.datetime | None
    previous_check_out_at: dt.datetime | None
    check_in_at: dt.datetime | None
    check_out_at: dt.datetime | None
    lateness_excused: bool
    reason: str
    created_by_name: str
    created_at: dt.datetime


class AttendanceDay(WorkDay):
    time_zone: str
    user: AttendanceStaffMember
    record: AttendanceRecordResponse | None
    reviewed_by_name: str | None
    corrections: list[AttendanceCorrectionResponse]


class AttendanceBoardState(StrEnum):
    ON_TIME = "on_time"
    LATE = "late"
    NOT_YET = "not_yet"
    ABSENT = "absent"
    ON_LEAVE = "on_leave"
    DAY_OFF = "day_off"


class AttendanceBoardFilter(StrEnum):
    CHECKED_IN = "checked_in"
    LATE = "late"
    NOT_YET = "not_yet"
    ABSENT = "absent"
    ON_LEAVE = "on_leave"
    DAY_OFF = "day_off"

    def includes(self, state: AttendanceBoardState) -> bool:
        if self is AttendanceBoardFilter.CHECKED_IN:
            return state in (AttendanceBoardState.ON_TIME, AttendanceBoardState.LATE)
        return state.value == self.value


class AttendanceBoardQuery(PageQuery):
    state: AttendanceBoardFilter | None = None
    search: SearchText = ""


class AttendanceBoardItem(ResponseModel):
    user: AttendanceStaffMember
    state: AttendanceBoardState
    day_off: DayOff | None
    record: AttendanceRecordResponse | None


class AttendanceBoardCounts(ResponseModel):
    on_time: int = 0
    late: int = 0
    not_yet: int = 0
    absent: int = 0
    on_leave: int = 0
    day_off: int = 0


class AttendanceBoard(Page[AttendanceBoardItem]):
    """`counts` cover all staff, regardless of the filters."""

    date: dt.date
    time_zone: str
    counts: AttendanceBoardCounts
    needs_review_count: Annotated[int, Field(description="Records of any date.")]
