from datetime import timedelta

import pytest

from tests.api_client import get_error
from tests.fake_phone import POSITION, format_utc


def test_check_in_at_0820_with_15_minutes_of_grace_is_5_minutes_late(phone):
    response = phone.check_in("08:20")

    assert response.status_code == 201
    assert (response.json()["status"], response.json()["lateMinutes"]) == ("late", 5)


def test_second_check_in_on_same_date_returns_409(phone):
    phone.check_in("08:00")

    assert get_error(phone.check_in("08:05")) == (409, "already_checked_in")


def test_check_in_after_check_out_on_same_date_returns_409(phone):
    phone.check_in("08:00")
    phone.check_out("12:00")

    assert get_error(phone.check_in("13:00")) == (409, "already_checked_in")


@pytest.mark.parametrize(
    ("at", "expected"),
    [("07:30", ("on_time", 0)), ("08:15:59", ("on_time", 0)), ("08:16", ("late", 1))],
)
def test_late_minutes_are_rounded_down(phone, at, expected):
    record = phone.check_in(at).json()

    assert (record["status"], record["lateMinutes"]) == expected


def test_check_in_needs_only_a_position(technician):
    record = technician.post("/attendance/check-in", POSITION).json()

    assert (record["checkInAt"], record["checkInLat"]) == (format_utc("07:00"), POSITION["lat"])


def test_record_has_the_local_date_before_utc_midnight(phone):
    assert phone.check_in("2027-01-13 06:30").json()["date"] == "2027-01-13"


def test_repeated_idempotency_key_returns_the_first_check_in(phone):
    headers = {"Idempotency-Key": "check-in-1"}
    first = phone.check_in("08:00", headers=headers)

    repeated = phone.check_in("08:00", sent_at="08:30", headers=headers)

    assert (repeated.status_code, repeated.json()) == (201, first.json())


@pytest.mark.parametrize(
    "offset", [timedelta(hours=-1), timedelta(days=-20_800), timedelta(36_500)]
)
def test_phone_clock_does_not_change_an_online_check_in(phone, offset):
    phone.clock_offset = offset

    record = phone.check_in("08:19:55", sent_at="08:20").json()

    assert (record["checkInAt"], record["checkInSource"]) == (format_utc("08:20"), "online")


def test_offline_check_in_counts_at_its_corrected_capture_time(phone):
    phone.clock_offset = timedelta(hours=-2)

    record = phone.check_in("08:05", sent_at="10:00").json()

    assert (record["status"], record["checkInSource"]) == ("on_time", "offline")
    assert record["checkInAt"] == format_utc("08:05")
    assert record["checkInReceivedAt"] == format_utc("10:00")


@pytest.mark.parametrize("captured_at", ["0001-01-01T00:00:00+07:00", "9999-12-31T23:59:59-07:00"])
def test_impossible_capture_time_counts_at_the_server_time(phone, captured_at):
    assert phone.check_in("08:20", capturedAt=captured_at).json()["lateMinutes"] == 5


def test_check_in_on_a_rest_day_is_not_late(phone):
    assert phone.check_in("2027-01-17 11:00").json()["status"] == "on_time"


def test_check_in_is_refused_while_the_previous_date_is_open(phone):
    phone.check_in("23:00")

    assert get_error(phone.check_in("2027-01-13 01:00")) == (409, "already_checked_in")


def test_check_in_refreshes_the_administrators_map(phone, admin, record_messages):
    tags = record_messages(admin.id)

    phone.check_in("08:00")

    assert tags == ["attendance", "tracking"]


def test_administrator_cannot_check_in(admin):
    assert get_error(admin.post("/attendance/check-in", POSITION)) == (403, "forbidden")
