"""Three months of attendance with holidays and leave, and the shift that is running now."""

from datetime import date, datetime, timedelta

from dev.server.demo.attendance_records import build_check_in, set_check_out
from dev.server.demo.current_shift import get_shift_date, seed_current_shift
from dev.server.demo.dataset import Dataset
from sambung.attendance import rules
from sambung.attendance.schedule_schemas import WorkDay
from sambung.attendance.service import mark_for_review
from sambung.attendance.work_calendar import FIELD_ROLES, load_work_calendar
from sambung.models.attendance import (
    AbsenceCheckpoint,
    AttendanceCorrection,
    AttendanceRecord,
    AttendanceSource,
    AttendanceStatus,
    Holiday,
    Leave,
    LeaveType,
)
from sambung.models.user import Role, User
from sambung.periods import list_dates

HISTORY_DURATION = timedelta(days=92)
HOLIDAY_NAMES_BY_MONTH_AND_DAY = {
    (1, 1): "Tahun Baru",
    (5, 1): "Hari Buruh",
    (6, 1): "Hari Lahir Pancasila",
    (8, 17): "Hari Kemerdekaan",
    (12, 25): "Hari Natal",
}
LEAVE_NOTES = [
    (LeaveType.ANNUAL, "Menjenguk keluarga di Garut"),
    (LeaveType.SICK, "Demam, ada surat dokter"),
    (LeaveType.OTHER, "Pernikahan adik"),
]


def seed_holidays(dataset: Dataset) -> None:
    names_by_date = {dataset.today - timedelta(days=40): "HUT Sukamaju Net"} | {
        date(year, month, day): name
        for year in range(dataset.today.year - 1, dataset.today.year + 2)
        for (month, day), name in HOLIDAY_NAMES_BY_MONTH_AND_DAY.items()
    }
    dataset.session.add_all(Holiday(date=day, name=name) for day, name in names_by_date.items())


def seed_past_leave(dataset: Dataset, staff: list[User]) -> None:
    for user in staff:
        leave_type, note = dataset.random.choice(LEAVE_NOTES)
        days_ago = dataset.random.randint(8, 80)
        start_date = dataset.today - timedelta(days=days_ago)
        dataset.session.add(
            Leave(
                user_id=user.id,
                type=leave_type,
                start_date=start_date,
                end_date=start_date + timedelta(days=dataset.random.randint(1, 3)),
                note=note,
                created_by=dataset.list_active_users(Role.ADMIN)[0].id,
                created_at=dataset.now - timedelta(days=days_ago + 1),
            )
        )


def build_past_record(dataset: Dataset, user: User, work_day: WorkDay) -> AttendanceRecord:
    random = dataset.random
    if random.random() < 0.025:
        return AttendanceRecord(user_id=user.id, date=work_day.date, status=AttendanceStatus.ABSENT)
    offset_minutes = random.uniform(17, 55) if random.random() < 0.1 else random.uniform(-25, 10)
    check_in_at = work_day.shift_start_at + timedelta(minutes=offset_minutes)
    record = build_check_in(random, user, work_day, check_in_at)
    if random.random() < 0.05:
        set_offline_check_in(record, check_in_at + timedelta(minutes=random.uniform(10, 90)))
    if random.random() < 0.03:
        rules.close_if_overdue(record, work_day.day_end_at)
    else:
        check_out_at = work_day.shift_end_at + timedelta(minutes=random.uniform(0, 50))
        set_check_out(random, record, check_out_at)
    return record


def set_offline_check_in(record: AttendanceRecord, received_at: datetime) -> None:
    record.check_in_source = AttendanceSource.OFFLINE
    record.check_in_received_at = received_at


def seed_review_marks(dataset: Dataset, records: list[AttendanceRecord]) -> None:
    recent_records = [item for item in records[-40:] if item.status is AttendanceStatus.ON_TIME]
    backdated_record, *mocked_records = dataset.random.sample(recent_records, 3)
    if backdated_record.check_in_at is not None:
        set_offline_check_in(backdated_record, backdated_record.check_in_at + timedelta(minutes=52))
    mark_for_review(backdated_record, clock_turned_back=True)
    for record in mocked_records:
        mark_for_review(record, position_mocked=True)


def seed_corrections(dataset: Dataset, records: list[AttendanceRecord]) -> None:
    """Correct the newest automatic check-outs that are old enough for someone to have noticed."""
    forgotten_records = [
        (record, record.reminder_at)
        for record in records
        if record.check_out_source is AttendanceSource.AUTOMATIC
        and record.reminder_at is not None
        and record.date < dataset.today - timedelta(days=2)
        and not record.needs_review
    ]
    for record, shift_end_at in forgotten_records[-4:]:
        correction = AttendanceCorrection(
            user_id=record.user_id,
            date=record.date,
            previous_status=record.status,
            previous_check_in_at=record.check_in_at,
            previous_check_out_at=record.check_out_at,
            check_in_at=record.check_in_at,
            check_out_at=shift_end_at + timedelta(minutes=15),
            reason="Baterai HP habis. Pulang dari kantor pukul 17:15.",
            created_by=dataset.list_active_users(Role.ADMIN)[0].id,
            created_at=shift_end_at + timedelta(hours=16),
        )
        dataset.session.add(correction)
        record.check_out_at = correction.check_out_at
        record.check_out_source = AttendanceSource.CORRECTION
        record.corrected_at = correction.created_at


def seed_attendance(dataset: Dataset) -> None:
    staff = [user for role in FIELD_ROLES for user in dataset.list_active_users(role)]
    shift_date = get_shift_date(dataset.now)
    first_date, last_date = shift_date - HISTORY_DURATION, shift_date - timedelta(days=1)
    seed_holidays(dataset)
    seed_past_leave(dataset, staff)
    seed_current_shift(dataset, staff)

    calendar = load_work_calendar(dataset.session, first_date=first_date, last_date=last_date)
    records = [
        build_past_record(dataset, user, work_day)
        for day in list_dates(first_date, last_date)
        for user in staff
        if rules.is_check_in_required(user, work_day := calendar.get_work_day(user, day))
    ]
    seed_review_marks(dataset, records)
    seed_corrections(dataset, records)
    dataset.session.add_all(records)
    dataset.session.add_all(
        AbsenceCheckpoint(role=role, first_date=first_date, next_date=shift_date)
        for role in FIELD_ROLES
    )
    dataset.session.flush()
