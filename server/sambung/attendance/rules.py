"""The rules that derive a record's status and deadlines from its working day."""

from datetime import datetime, timedelta

from sambung.attendance.schedule_schemas import WorkDay
from sambung.attendance.work_calendar import Employee
from sambung.models.attendance import AttendanceRecord, AttendanceSource, AttendanceStatus

AUTOMATIC_CHECK_OUT_DELAY = timedelta(hours=4)
MINUTE = timedelta(minutes=1)


def is_check_in_required(user: Employee, work_day: WorkDay) -> bool:
    return work_day.day_off is None and user.created_at <= work_day.shift_start_at


def update_status(record: AttendanceRecord, work_day: WorkDay) -> None:
    record.late_minutes = 0
    if record.check_in_at is None:
        record.status = AttendanceStatus.ABSENT
        return
    if work_day.day_off is None and not record.lateness_excused:
        record.late_minutes = max(0, (record.check_in_at - work_day.grace_end_at) // MINUTE)
    record.status = AttendanceStatus.LATE if record.late_minutes else AttendanceStatus.ON_TIME


def set_check_in_time(record: AttendanceRecord, check_in_at: datetime, work_day: WorkDay) -> None:
    shift_end_at = work_day.shift_end_at
    record.check_in_at = check_in_at
    record.reminder_at = shift_end_at if check_in_at < shift_end_at else None
    record.automatic_check_out_at = max(check_in_at, shift_end_at) + AUTOMATIC_CHECK_OUT_DELAY


def is_past_deadline(record: AttendanceRecord, instant: datetime) -> bool:
    return record.automatic_check_out_at is not None and instant >= record.automatic_check_out_at


def close_if_overdue(record: AttendanceRecord, now: datetime) -> None:
    if record.check_out_at is None and is_past_deadline(record, now):
        record.check_out_at = record.automatic_check_out_at
        record.check_out_source = AttendanceSource.AUTOMATIC


def get_worked_minutes(check_in_at: datetime | None, check_out_at: datetime | None) -> int:
    if check_in_at is None or check_out_at is None:
        return 0
    # Seconds are dropped first, so that the result is the difference of the displayed times.
    return (check_out_at - check_in_at.replace(second=0, microsecond=0)) // MINUTE
