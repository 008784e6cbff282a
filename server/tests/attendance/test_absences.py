import pytest

from sambung.models.user import InactiveInterval
from tests.fake_phone import parse_local, set_local_time


@pytest.fixture(autouse=True)
def start_server(run_jobs):
    run_jobs("07:00")


@pytest.fixture
def list_absent_days(list_records):
    def list_days_of_month(*user_id):
        records = list_records(*user_id)
        return sorted(int(item["date"][-2:]) for item in records if item["status"] == "absent")

    return list_days_of_month


def test_nobody_is_absent_before_end_time(run_jobs, list_absent_days):
    run_jobs("16:59")

    assert list_absent_days() == []


def test_first_run_marks_no_date_before_the_server_started(run_jobs, list_absent_days):
    run_jobs("17:00")

    assert list_absent_days() == [12]


def test_job_catches_up_missed_nights_except_rest_days(run_jobs, list_absent_days):
    run_jobs("2027-01-19 06:00")

    assert list_absent_days() == [12, 13, 14, 15, 16, 18]


def test_second_run_adds_nothing(run_jobs, list_absent_days):
    run_jobs("23:00")
    run_jobs("23:05")

    assert list_absent_days() == [12]


def test_checked_in_user_is_not_absent(phone, run_jobs, list_absent_days):
    phone.check_in("08:00")

    run_jobs("23:00")

    assert list_absent_days() == []


def test_administrator_is_never_absent(admin, run_jobs, list_absent_days):
    run_jobs("23:00")

    assert list_absent_days(admin.id) == []


def test_holiday_and_leave_are_not_absences(add_holiday, add_leave, run_jobs, list_absent_days):
    add_holiday("2027-01-13")
    add_leave("2027-01-14", "2027-01-15")

    run_jobs("2027-01-16 23:00")

    assert list_absent_days() == [12, 16]


def test_shifts_that_began_before_the_account_are_not_absences(factory, run_jobs, list_absent_days):
    user = factory.create_user(created_at=parse_local("2027-01-13 15:00"))

    run_jobs("2027-01-14 23:00")

    assert list_absent_days(user.id) == [14]


def test_inactive_dates_are_not_absences(factory, technician, run_jobs, list_absent_days):
    factory.insert(
        InactiveInterval,
        user_id=technician.id,
        started_at=parse_local("2027-01-12 18:00"),
        ended_at=parse_local("2027-01-14 10:00"),
    )

    run_jobs("2027-01-15 23:00")

    assert list_absent_days() == [12, 15]


def test_catch_up_uses_the_schedule_of_each_date(clock, set_schedule, run_jobs, list_absent_days):
    set_local_time(clock, "2027-01-17 20:00")
    set_schedule(workDays=[7])

    run_jobs("2027-01-24 23:00")

    assert list_absent_days() == [12, 13, 14, 15, 16, 24]


def test_schedule_change_leaves_past_absences_alone(set_schedule, run_jobs, list_absent_days):
    run_jobs("2027-01-13 06:00")

    set_schedule(workDays=[1])
    run_jobs("2027-01-13 23:00")

    assert list_absent_days() == [12]


def test_late_sync_replaces_an_automatic_absence(phone, run_jobs, list_records):
    run_jobs("23:00")

    phone.check_in("08:00", sent_at="2027-01-13 06:00")

    assert [record["status"] for record in list_records()] == ["on_time"]


def test_leave_entered_afterwards_removes_the_absence(add_leave, run_jobs, list_absent_days):
    run_jobs("2027-01-13 23:00")

    add_leave("2027-01-12", "2027-01-12")

    assert list_absent_days() == [13]


def test_deleting_leave_restores_only_the_absences_since_the_server_started(
    admin, add_leave, run_jobs, list_absent_days
):
    leave = add_leave("2027-01-04", "2027-01-20").json()
    run_jobs("2027-01-13 23:00")

    admin.delete(f"/leaves/{leave['id']}")

    assert list_absent_days() == [12, 13]
