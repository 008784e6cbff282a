import pytest

from tests.api_client import get_error
from tests.fake_phone import format_utc


def test_correction_recomputes_lateness(phone, correct_day):
    phone.check_in("09:00")

    record = correct_day("08:25", None).json()["record"]

    assert (record["lateMinutes"], record["checkInSource"]) == (10, "correction")


def test_correction_stores_who_when_why_and_the_previous_time(phone, admin, correct_day):
    phone.check_in("09:00")

    (correction,) = correct_day("08:00", None, at="10:00").json()["corrections"]

    assert correction["createdByName"] == admin.user.display_name
    assert correction["createdAt"] == format_utc("10:00")
    assert correction["reason"] == "Phone was broken"
    assert correction["previousCheckInAt"] == format_utc("09:00")


def test_each_correction_adds_a_row_newest_first(correct_day):
    correct_day("08:00", "16:00", reason="First")

    day = correct_day("08:00", "17:00", reason="Second").json()

    assert [correction["reason"] for correction in day["corrections"]] == ["Second", "First"]


def test_correction_creates_the_record_of_a_date_without_one(correct_day, list_records):
    correct_day("08:00", "17:00")

    (record,) = list_records()
    assert (record["status"], record["checkOutAt"]) == ("on_time", format_utc("17:00"))


def test_time_without_its_seconds_counts_as_unchanged(phone, correct_day):
    phone.check_in("08:00:42")

    record = correct_day("08:00", "17:00").json()["record"]

    assert (record["checkInAt"], record["checkInSource"]) == (format_utc("08:00:42"), "online")


def test_excused_lateness_is_on_time(phone, correct_day):
    phone.check_in("09:00")

    record = correct_day("09:00", None, latenessExcused=True).json()["record"]

    assert (record["status"], record["lateMinutes"]) == ("on_time", 0)


def test_correction_without_check_in_is_an_absence(phone, correct_day):
    phone.check_in("08:00", mocked=True)

    record = correct_day(None, None).json()["record"]

    assert (record["status"], record["needsReview"]) == ("absent", False)


def test_correction_without_check_in_on_a_day_off_leaves_no_record(phone, add_holiday, correct_day):
    add_holiday()
    phone.check_in("08:00")

    day = correct_day(None, None).json()

    assert (day["record"], len(day["corrections"])) == (None, 1)


def test_late_check_in_never_replaces_a_correction(phone, correct_day):
    correct_day(None, None)

    assert get_error(phone.check_in("08:00", sent_at="19:00")) == (409, "attendance_corrected")


def test_late_check_out_never_replaces_a_correction(phone, correct_day):
    phone.check_in("08:00")
    correct_day("08:00", "15:00")

    assert get_error(phone.check_out("17:00", sent_at="19:00")) == (409, "attendance_corrected")


def test_employee_checks_out_after_a_corrected_check_in(phone, correct_day):
    correct_day("08:00", None, at="09:00")

    assert phone.check_out("17:00").status_code == 200


def test_employee_checks_in_after_being_corrected_to_absent(phone, correct_day):
    correct_day(None, None, at="09:00")

    assert phone.check_in("10:00").json()["status"] == "late"


def test_correction_without_check_out_reopens_the_day(phone, correct_day):
    phone.check_in("08:00")
    phone.check_out("08:01")

    correct_day("08:00", None, at="08:10")

    assert phone.send_ping("08:11").json()["acceptedCount"] == 1


def test_correction_refreshes_the_employees_phone(technician, correct_day, record_messages):
    tags = record_messages(technician.id)

    correct_day("08:00", "17:00")

    assert tags == ["attendance"]


@pytest.mark.parametrize(
    ("check_in", "check_out", "fields", "expected"),
    [
        ("08:00", "08:00", {}, {"checkOutAt": "check_out_before_check_in"}),
        ("08:00", "19:00", {}, {"checkOutAt": "too_large"}),
        ("19:00", None, {}, {"checkInAt": "too_large"}),
        ("2027-01-11 08:00", None, {}, {"checkInAt": "invalid"}),
        ("2020-01-11 08:00", None, {}, {"checkInAt": "invalid"}),
        (None, "17:00", {}, {"checkInAt": "required"}),
        (None, None, {"date": "2027-01-13"}, {"date": "too_large"}),
        ("08:00", None, {"reason": " "}, {"reason": "too_short"}),
    ],
)
def test_invalid_correction_names_its_field(correct_day, check_in, check_out, fields, expected):
    assert correct_day(check_in, check_out, **fields).json()["fieldErrors"] == expected


def test_correction_may_not_overlap_the_next_date(phone, correct_day):
    phone.check_in("2027-01-13 08:00")

    response = correct_day("20:00", "2027-01-13 09:00", at="2027-01-13 10:00")

    assert get_error(response) == (409, "attendance_overlap")


def test_administrator_has_no_attendance_to_correct(admin, correct_day):
    assert get_error(correct_day("08:00", None, userId=admin.id)) == (422, "not_field_staff")
