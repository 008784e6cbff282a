from datetime import datetime
from random import Random

from dev.server.demo.areas import AREAS
from dev.server.demo.travel import choose_point_near
from sambung.attendance import rules
from sambung.attendance.schedule_schemas import WorkDay
from sambung.models.attendance import AttendanceRecord, AttendanceSource
from sambung.models.user import User

OFFICE = (AREAS[0].lat, AREAS[0].lng)
OFFICE_RADIUS_DEG = 0.0002


def build_check_in(random: Random, user: User, work_day: WorkDay, at: datetime) -> AttendanceRecord:
    """Return an open record with an online check-in at the office."""
    lat, lng = choose_point_near(random, OFFICE, OFFICE_RADIUS_DEG)
    record = AttendanceRecord(
        user_id=user.id,
        date=work_day.date,
        check_in_source=AttendanceSource.ONLINE,
        check_in_received_at=at,
        check_in_lat=lat,
        check_in_lng=lng,
        check_in_accuracy_m=random.randint(4, 25),
    )
    rules.set_check_in_time(record, at, work_day)
    rules.update_status(record, work_day)
    return record


def set_check_out(random: Random, record: AttendanceRecord, at: datetime) -> None:
    record.check_out_at = record.check_out_received_at = at
    record.check_out_source = AttendanceSource.ONLINE
    record.check_out_lat, record.check_out_lng = choose_point_near(
        random, OFFICE, OFFICE_RADIUS_DEG
    )
    record.check_out_accuracy_m = random.randint(4, 25)
