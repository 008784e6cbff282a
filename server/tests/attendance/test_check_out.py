import pytest

from tests.api_client import get_error
from tests.fake_phone import format_utc


def test_check_out_stores_time_and_position(phone):
    phone.check_in("08:00")

    record = phone.check_out("17:02", lat=-6.95).json()

    assert (record["checkOutAt"], record["checkOutLat"]) == (format_utc("17:02"), -6.95)


def test_check_out_without_a_position_closes_the_record(phone):
    phone.check_in("08:00")

    record = phone.check_out("17:02", lat=None, lng=None, accuracyM=None).json()

    assert (record["checkOutAt"], record["checkOutLat"]) == (format_utc("17:02"), None)


def test_check_out_without_a_position_is_marked_for_review(phone):
    phone.check_in("08:00")

    record = phone.check_out("17:02", lat=None, lng=None, accuracyM=None).json()

    assert (record["positionMissing"], record["needsReview"]) == (True, True)


@pytest.mark.parametrize("field_name", ["lat", "lng"])
def test_check_out_with_one_coordinate_returns_422(phone, field_name):
    phone.check_in("08:00")

    response = phone.check_out("17:02", **{field_name: None})

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {field_name: "required"})


def test_check_out_without_check_in_returns_409(phone):
    assert get_error(phone.check_out("17:00")) == (409, "not_checked_in")


def test_check_out_does_not_close_a_forgotten_previous_date(phone):
    phone.check_in("08:00")

    assert get_error(phone.check_out("2027-01-13 17:00")) == (409, "not_checked_in")


def test_check_out_must_come_after_check_in(phone):
    phone.check_in("08:00")

    response = phone.check_out("07:50", sent_at="09:00")

    assert get_error(response) == (422, "check_out_before_check_in")


def test_second_check_out_returns_409(phone):
    phone.check_in("08:00")
    phone.check_out("17:00")

    assert get_error(phone.check_out("17:05")) == (409, "already_checked_out")


def test_check_out_after_midnight_closes_the_previous_date(phone):
    phone.check_in("22:30")

    record = phone.check_out("2027-01-13 01:15").json()

    assert (record["date"], record["checkOutAt"]) == ("2027-01-12", format_utc("2027-01-13 01:15"))


@pytest.mark.parametrize(("check_in", "expected"), [("08:00", "21:00"), ("19:00", "23:00")])
def test_forgotten_record_closes_four_hours_after_end_time_or_later_check_in(
    phone, run_jobs, list_records, check_in, expected
):
    phone.check_in(check_in)

    run_jobs("2027-01-13 06:00")

    (record,) = list_records()
    assert (record["checkOutAt"], record["checkOutSource"]) == (format_utc(expected), "automatic")


def test_record_stays_open_until_its_deadline(phone, run_jobs, list_records):
    phone.check_in("08:00")

    run_jobs("20:59")

    assert list_records()[0]["checkOutAt"] is None


def test_automatic_check_out_refreshes_the_employees_phone(phone, run_jobs, record_messages):
    phone.check_in("08:00")
    tags = record_messages(phone.api.id)

    run_jobs("21:00")

    assert tags == ["attendance"]


def test_next_date_offers_check_in_after_a_forgotten_check_out(phone):
    phone.check_in("08:00")

    assert phone.check_in("2027-01-13 08:00").status_code == 201


def test_late_sync_replaces_an_automatic_check_out(phone, run_jobs):
    phone.check_in("08:00")
    run_jobs("21:00")

    record = phone.check_out("17:10", sent_at="2027-01-13 07:00").json()

    assert (record["checkOutAt"], record["checkOutSource"]) == (format_utc("17:10"), "offline")


def test_check_out_after_the_deadline_does_not_extend_the_day(phone):
    phone.check_in("08:00")

    assert get_error(phone.check_out("22:00")) == (409, "already_checked_out")


def test_two_offline_days_replay_in_order(phone, list_records):
    sent_at = "2027-01-14 07:00"
    for date in ("2027-01-12", "2027-01-13"):
        phone.check_in(f"{date} 08:00", sent_at=sent_at)
        phone.check_out(f"{date} 17:00", sent_at=sent_at)

    assert [record["checkOutAt"] for record in list_records()] == [
        format_utc("2027-01-13 17:00"),
        format_utc("2027-01-12 17:00"),
    ]
