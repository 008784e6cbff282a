"""An administrator's corrections and reviews."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from sambung.attendance import records, rules
from sambung.attendance.errors import AttendanceOverlapError, CheckOutBeforeCheckInError
from sambung.attendance.live_messages import publish_attendance_change
from sambung.attendance.schedule_schemas import WorkDay
from sambung.attendance.schemas import AttendanceCorrectionCreate
from sambung.attendance.work_calendar import load_work_day
from sambung.auth.actor import Actor
from sambung.errors import ValidationFailedError
from sambung.lookups import get_entity
from sambung.models.attendance import AttendanceCorrection, AttendanceRecord, AttendanceSource

MAX_WORK_DURATION = timedelta(hours=28)


def keep_precision(instant: datetime | None, stored_instant: datetime | None) -> datetime | None:
    """Return `stored_instant` if `instant` is the same value, shown in a form without seconds."""
    if stored_instant is not None and instant == stored_instant.replace(second=0, microsecond=0):
        return stored_instant
    return instant


def validate_times(correction: AttendanceCorrection, work_day: WorkDay) -> None:
    now = correction.created_at
    check_in_at, check_out_at = correction.check_in_at, correction.check_out_at
    if work_day.day_start_at > now:
        raise ValidationFailedError({"date": "too_large"})
    if check_in_at is None:
        if check_out_at is not None:
            raise ValidationFailedError({"checkInAt": "required"})
        return
    if not work_day.day_start_at <= check_in_at < work_day.day_end_at:
        raise ValidationFailedError({"checkInAt": "invalid"})
    if check_in_at > now:
        raise ValidationFailedError({"checkInAt": "too_large"})
    if check_out_at is None:
        return
    if check_out_at <= check_in_at:
        raise CheckOutBeforeCheckInError("checkOutAt must be after checkInAt")
    if check_out_at > min(now, check_in_at + MAX_WORK_DURATION):
        raise ValidationFailedError({"checkOutAt": "too_large"})


def validate_no_overlap(session: Session, record: AttendanceRecord) -> None:
    end_at = record.check_out_at or record.automatic_check_out_at
    if record.check_in_at is None or end_at is None:
        return
    other_record = records.find_overlapping_record(
        session, user_id=record.user_id, day=record.date, start_at=record.check_in_at, end_at=end_at
    )
    if other_record is not None:
        raise AttendanceOverlapError(f"The times overlap the record of {other_record.date}")


def correct_check_in(record: AttendanceRecord, at: datetime | None, work_day: WorkDay) -> None:
    if at is None:
        record.check_in_at = record.check_in_source = record.check_in_received_at = None
        record.check_in_lat = record.check_in_lng = record.check_in_accuracy_m = None
        record.reminder_at = record.automatic_check_out_at = None
    elif at != record.check_in_at:
        rules.set_check_in_time(record, at, work_day)
        record.check_in_source = AttendanceSource.CORRECTION


def correct_check_out(record: AttendanceRecord, at: datetime | None) -> None:
    if at is None:
        record.check_out_at = record.check_out_source = record.check_out_received_at = None
        record.check_out_lat = record.check_out_lng = record.check_out_accuracy_m = None
    elif at != record.check_out_at:
        record.check_out_at = at
        record.check_out_source = AttendanceSource.CORRECTION


def clear_review_mark(record: AttendanceRecord, *, actor: Actor, now: datetime) -> None:
    if record.needs_review:
        record.needs_review = False
        record.reviewed_by = actor.id
        record.reviewed_at = now


def correct_day(
    session: Session, *, actor: Actor, values: AttendanceCorrectionCreate, now: datetime
) -> None:
    user = records.get_field_user(session, values.user_id)
    stored_record = records.find_record(session, user_id=user.id, day=values.date)
    record = stored_record or AttendanceRecord(user_id=user.id, date=values.date)
    correction = AttendanceCorrection(
        user_id=user.id,
        date=values.date,
        previous_status=record.status,
        previous_check_in_at=record.check_in_at,
        previous_check_out_at=record.check_out_at,
        check_in_at=keep_precision(values.check_in_at, record.check_in_at),
        check_out_at=keep_precision(values.check_out_at, record.check_out_at),
        lateness_excused=values.lateness_excused and values.check_in_at is not None,
        reason=values.reason,
        created_by=actor.id,
        created_at=now,
    )
    work_day = load_work_day(session, user=user, day=values.date, as_of=correction.check_in_at)
    validate_times(correction, work_day)

    correct_check_in(record, correction.check_in_at, work_day)
    correct_check_out(record, correction.check_out_at)
    record.lateness_excused = correction.lateness_excused
    record.corrected_at = now
    rules.update_status(record, work_day)
    rules.close_if_overdue(record, now)
    clear_review_mark(record, actor=actor, now=now)
    validate_no_overlap(session, record)

    session.add(correction)
    if record.check_in_at is not None or work_day.day_off is None:
        session.add(record)
    elif stored_record is not None:
        session.delete(stored_record)
    publish_attendance_change(session, employee_ids=[user.id])


def review_record(
    session: Session, *, actor: Actor, record_id: str, now: datetime
) -> AttendanceRecord:
    record = get_entity(session, AttendanceRecord, record_id)
    clear_review_mark(record, actor=actor, now=now)
    publish_attendance_change(session, employee_ids=[record.user_id])
    return record
