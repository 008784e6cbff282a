from contextlib import ExitStack
from datetime import UTC

import pytest

from sambung.attendance.jobs import ATTENDANCE_JOBS
from tests.fake_clock import FakeClock
from tests.fake_phone import DEFAULT_DATE, FakePhone, format_utc, parse_local, set_local_time


@pytest.fixture
def clock():
    """Starts on Tuesday 12 January 2027, an hour before the default shift."""
    return FakeClock(parse_local("07:00").astimezone(UTC))


@pytest.fixture
def phone(technician, clock):
    return FakePhone(technician, clock)


@pytest.fixture
def run_jobs(context, clock):
    def run_attendance_jobs(at):
        set_local_time(clock, at)
        for job in ATTENDANCE_JOBS:
            job.run(context)

    return run_attendance_jobs


@pytest.fixture
def list_records(admin, technician):
    def list_user_records(user_id=technician.id):
        return admin.get("/attendance", params={"userId": user_id}).json()["items"]

    return list_user_records


@pytest.fixture
def correct_day(admin, technician, clock):
    def send_correction(check_in, check_out, *, at="18:00", **fields):
        set_local_time(clock, at)
        body = {
            "userId": technician.id,
            "date": DEFAULT_DATE,
            "checkInAt": check_in and format_utc(check_in),
            "checkOutAt": check_out and format_utc(check_out),
            "reason": "Phone was broken",
        }
        return admin.post("/attendance/corrections", body | fields)

    return send_correction


@pytest.fixture
def add_leave(admin, technician):
    def send_leave(start_date=DEFAULT_DATE, end_date=DEFAULT_DATE, **fields):
        body = {"userId": technician.id, "startDate": start_date, "endDate": end_date}
        return admin.post("/leaves", body | fields)

    return send_leave


@pytest.fixture
def add_holiday(admin):
    def send_holiday(date=DEFAULT_DATE):
        return admin.post("/holidays", {"date": date, "name": "Company day"})

    return send_holiday


@pytest.fixture
def set_schedule(admin):
    def send_schedule(**fields):
        body = {"startTime": "08:00", "endTime": "17:00", "graceMinutes": 15}
        return admin.put("/schedules/technician", body | fields)

    return send_schedule


@pytest.fixture
def record_messages(context):
    """Return a function that starts collecting the tags of a user's live messages in a list."""
    with ExitStack() as subscriptions:

        def subscribe(user_id):
            tags = []
            subscriptions.enter_context(
                context.live_updates.subscribe(user_id, lambda message: tags.extend(message.tags))
            )
            return tags

        yield subscribe
