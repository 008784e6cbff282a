"""Check-in, check-out and the automatic check-out."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from sambung.attendance import records, rules
from sambung.attendance.errors import (
    AlreadyCheckedInError,
    AlreadyCheckedOutError,
    AttendanceCorrectedError,
    CheckOutBeforeCheckInError,
    NotCheckedInError,
)
from sambung.attendance.live_messages import publish_attendance_change
from sambung.attendance.schemas import AttendanceCapture, AttendanceCheckIn, AttendanceCheckOut
from sambung.attendance.work_calendar import load_work_day
from sambung.auth.actor import Actor
from sambung.capture_time import RequestTime
from sambung.errors import ValidationFailedError
from sambung.models.attendance import AttendanceRecord, AttendanceSource
from sambung.models.user import User
from sambung.settings.queries import get_company_date

# Covers one request that runs into the app's timeout of 20 s.
MAX_ONLINE_DELAY = timedelta(seconds=30)
# Covers requests that were in flight at the capture, and the drift of the phone's clock.
CONTACT_TOLERANCE = timedelta(minutes=1)


@dataclass(frozen=True)
class CaptureTime:
    at: datetime
    source: AttendanceSource
    clock_turned_back: bool


def resolve_capture_time(
    actor: Actor, capture: AttendanceCapture, timing: RequestTime
) -> CaptureTime:
    if timing.get_delay(capture.captured_at) <= MAX_ONLINE_DELAY:
        return CaptureTime(timing.received_at, AttendanceSource.ONLINE, clock_turned_back=False)
    captured_at = timing.correct(capture.captured_at)
    # Only the phone knows which contacts preceded the capture; the session's value is an estimate.
    contact_at = capture.last_contact_at or actor.previous_contact_at
    clock_turned_back = contact_at is not None and captured_at < contact_at - CONTACT_TOLERANCE
    return CaptureTime(captured_at, AttendanceSource.OFFLINE, clock_turned_back)


def mark_for_review(
    record: AttendanceRecord,
    *,
    clock_turned_back: bool = False,
    position_mocked: bool = False,
    position_missing: bool = False,
) -> None:
    if clock_turned_back:
        record.clock_turned_back = record.needs_review = True
    if position_mocked:
        record.position_mocked = record.needs_review = True
    if position_missing:
        record.position_missing = record.needs_review = True


def prepare_check_in_record(session: Session, *, user: User, at: datetime) -> AttendanceRecord:
    """Return the absence that a check-in at `at` replaces, or else a new record."""
    day = get_company_date(session, at)
    correction = records.find_last_correction(session, user_id=user.id, day=day)
    if correction is not None and at <= correction.created_at:
        raise AttendanceCorrectedError(f"An administrator has corrected {day}")
    record = records.find_record(session, user_id=user.id, day=day)
    if record is not None and record.check_in_at is not None:
        raise AlreadyCheckedInError(f"{day} already has a check-in")
    previous_record = records.find_overlapping_record(
        session, user_id=user.id, day=day, start_at=at, end_at=at
    )
    if previous_record is not None:
        raise AlreadyCheckedInError(f"The record of {previous_record.date} has no check-out")
    return record or AttendanceRecord(user_id=user.id, date=day)


def check_in(
    session: Session, *, actor: Actor, capture: AttendanceCheckIn, timing: RequestTime
) -> AttendanceRecord:
    time = resolve_capture_time(actor, capture, timing)
    user = session.get_one(User, actor.id)
    record = prepare_check_in_record(session, user=user, at=time.at)
    work_day = load_work_day(session, user=user, day=record.date, as_of=time.at)

    rules.set_check_in_time(record, time.at, work_day)
    record.check_in_source = time.source
    record.check_in_received_at = timing.received_at
    record.check_in_lat = capture.lat
    record.check_in_lng = capture.lng
    record.check_in_accuracy_m = capture.accuracy_m
    rules.update_status(record, work_day)
    rules.close_if_overdue(record, timing.received_at)
    mark_for_review(
        record, clock_turned_back=time.clock_turned_back, position_mocked=capture.mocked
    )
    session.add(record)
    session.flush()
    publish_attendance_change(session)
    return record


def get_check_out_record(session: Session, *, user_id: str, at: datetime) -> AttendanceRecord:
    """Return the record that a check-out at `at` closes, which may be of the previous date."""
    has_user = AttendanceRecord.user_id == user_id
    day = get_company_date(session, at)
    record = session.scalar(
        select(AttendanceRecord)
        .where(has_user, AttendanceRecord.check_in_at < at)
        .order_by(AttendanceRecord.date.desc())
        .limit(1)
    )
    if record is None or (record.date != day and rules.is_past_deadline(record, at)):
        if session.scalar(select(exists().where(has_user, AttendanceRecord.check_in_at >= at))):
            raise CheckOutBeforeCheckInError(f"The check-out at {at} is not after the check-in")
        raise NotCheckedInError(f"No record was open at {at}")

    correction = records.find_last_correction(session, user_id=user_id, day=record.date)
    if correction is not None and correction.check_out_at is not None:
        raise AttendanceCorrectedError(f"An administrator has corrected {record.date}")
    is_replaceable = (
        record.check_out_at is None or record.check_out_source is AttendanceSource.AUTOMATIC
    )
    if not is_replaceable or rules.is_past_deadline(record, at):
        raise AlreadyCheckedOutError(f"The record of {record.date} is closed")
    return record


def check_out(
    session: Session, *, actor: Actor, capture: AttendanceCheckOut, timing: RequestTime
) -> AttendanceRecord:
    if (capture.lat is None) != (capture.lng is None):
        raise ValidationFailedError({"lat" if capture.lat is None else "lng": "required"})
    time = resolve_capture_time(actor, capture, timing)
    record = get_check_out_record(session, user_id=actor.id, at=time.at)
    record.check_out_at = time.at
    record.check_out_source = time.source
    record.check_out_received_at = timing.received_at
    record.check_out_lat = capture.lat
    record.check_out_lng = capture.lng
    record.check_out_accuracy_m = capture.accuracy_m
    mark_for_review(
        record,
        clock_turned_back=time.clock_turned_back,
        position_mocked=capture.mocked,
        position_missing=capture.lat is None,
    )
    publish_attendance_change(session)
    return record


def mark_mocked_positions(session: Session, *, record_ids: set[str]) -> None:
    """Mark each record once, so that further mocked pings do not undo a review."""
    for record_id in record_ids:
        record = session.get_one(AttendanceRecord, record_id)
        if not record.position_mocked:
            mark_for_review(record, position_mocked=True)
            publish_attendance_change(session)


def close_overdue_records(session: Session, *, now: datetime) -> None:
    overdue_records = session.scalars(
        select(AttendanceRecord).where(
            records.IS_OPEN, AttendanceRecord.automatic_check_out_at <= now
        )
    ).all()
    for record in overdue_records:
        rules.close_if_overdue(record, now)
    if overdue_records:
        employee_ids = {record.user_id for record in overdue_records}
        publish_attendance_change(session, employee_ids=employee_ids)
