import pytest

from tests.api_client import get_error
from tests.fake_phone import format_utc, set_local_time


def test_default_schedule_is_monday_to_saturday_from_0800_to_1700(collector):
    assert collector.get("/schedules/collector").json() == {
        "role": "collector",
        "startTime": "08:00",
        "endTime": "17:00",
        "graceMinutes": 15,
        "workDays": [1, 2, 3, 4, 5, 6],
    }


def test_schedule_change_affects_only_its_role(admin, set_schedule):
    set_schedule(startTime="09:00")

    items = admin.get("/schedules").json()["items"]

    assert {item["role"]: item["startTime"] for item in items} == {
        "collector": "08:00",
        "technician": "09:00",
    }


def test_check_in_uses_the_changed_schedule(phone, set_schedule):
    set_schedule(startTime="07:30", graceMinutes=0)

    assert phone.check_in("08:00").json()["lateMinutes"] == 30


def test_schedule_change_leaves_an_existing_record_alone(phone, set_schedule, list_records):
    record = phone.check_in("08:20").json()

    set_schedule(startTime="09:00", endTime="12:00")

    assert record.items() <= list_records()[0].items()


def test_offline_check_in_uses_the_schedule_at_its_capture_time(phone, clock, set_schedule):
    set_local_time(clock, "09:00")
    set_schedule(startTime="06:00")

    assert phone.check_in("08:00", sent_at="10:00").json()["status"] == "on_time"


def test_deadline_follows_the_schedule_past_midnight(phone, set_schedule):
    set_schedule(startTime="14:00", endTime="22:00")

    record = phone.check_in("14:00").json()

    assert record["reminderAt"] == format_utc("22:00")
    assert record["automaticCheckOutAt"] == format_utc("2027-01-13 02:00")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"endTime": "08:00"}, {"endTime": "too_small"}),
        ({"startTime": "24:00"}, {"startTime": "invalid"}),
        ({"graceMinutes": 241}, {"graceMinutes": "too_large"}),
        ({"workDays": [0]}, {"workDays.0": "too_small"}),
    ],
)
def test_invalid_schedule_names_its_field(set_schedule, fields, expected):
    assert set_schedule(**fields).json()["fieldErrors"] == expected


def test_holiday_entered_afterwards_removes_lateness(phone, add_holiday, list_records):
    phone.check_in("09:00")

    add_holiday()

    assert list_records()[0]["status"] == "on_time"


def test_deleting_a_holiday_restores_lateness(phone, admin, add_holiday, list_records):
    holiday = add_holiday().json()
    phone.check_in("09:00")

    admin.delete(f"/holidays/{holiday['id']}")

    assert list_records()[0]["lateMinutes"] == 45


def test_second_holiday_on_same_date_returns_409(add_holiday):
    add_holiday()

    assert get_error(add_holiday()) == (409, "holiday_exists")


def test_holidays_are_listed_by_year_newest_first(admin, add_holiday):
    for date in ("2026-12-25", "2027-01-01", "2027-08-17"):
        add_holiday(date)

    items = admin.get("/holidays", params={"year": 2027}).json()["items"]

    assert [item["date"] for item in items] == ["2027-08-17", "2027-01-01"]


def test_leave_is_listed_by_user_with_their_name(admin, technician, collector, add_leave):
    add_leave(type="sick")
    add_leave(userId=collector.id)

    (item,) = admin.get("/leaves", params={"userId": technician.id}).json()["items"]

    assert (item["displayName"], item["type"]) == (technician.user.display_name, "sick")


def test_overlapping_leave_returns_409(add_leave):
    add_leave("2027-01-12", "2027-01-14")

    assert get_error(add_leave("2027-01-14", "2027-01-15")) == (409, "leave_overlap")


@pytest.mark.parametrize(
    ("end_date", "expected"), [("2027-01-11", "too_small"), ("2028-01-13", "too_large")]
)
def test_leave_lasts_1_to_366_days(add_leave, end_date, expected):
    assert add_leave("2027-01-12", end_date).json()["fieldErrors"] == {"endDate": expected}
