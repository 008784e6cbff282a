from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.api_client import get_error
from tests.fake_phone import FakePhone, format_utc, set_local_time


def test_today_has_the_schedule_and_the_deadlines(phone, technician):
    phone.check_in("07:52")

    today = technician.get("/attendance/today").json()

    assert (today["date"], today["timeZone"]) == ("2027-01-12", "Asia/Jakarta")
    assert today["schedule"]["startTime"] == "08:00"
    assert today["record"]["reminderAt"] == format_utc("17:00")
    assert today["record"]["automaticCheckOutAt"] == format_utc("21:00")


def test_today_describes_the_following_dates_for_offline_use(technician, add_holiday):
    add_holiday("2027-01-13")

    tomorrow = technician.get("/attendance/today").json()["days"][1]

    assert tomorrow["dayStartAt"] == format_utc("2027-01-13 00:00")
    assert tomorrow["graceEndAt"] == format_utc("2027-01-13 08:15")
    assert tomorrow["dayOff"]["holidayName"] == "Company day"


def test_today_has_the_open_record_after_midnight(phone, technician, clock):
    phone.check_in("23:00")
    set_local_time(clock, "2027-01-13 01:00")

    assert technician.get("/attendance/today").json()["record"]["date"] == "2027-01-12"


def test_today_omits_a_forgotten_record_on_the_next_morning(phone, technician, clock):
    phone.check_in("08:00")
    set_local_time(clock, "2027-01-13 07:00")

    assert technician.get("/attendance/today").json()["record"] is None


def test_month_gives_each_day_off_its_reason(technician, add_holiday, add_leave):
    add_holiday("2027-01-01")
    add_leave("2027-01-02", "2027-01-04")

    days = technician.get("/attendance/month", params={"month": "2027-01"}).json()["days"]

    reasons = [day["dayOff"] and day["dayOff"]["reason"] for day in days[:5]]
    assert (len(days), reasons) == (31, ["holiday", "leave", "rest_day", "leave", None])


@pytest.fixture
def recorded_month(phone, run_jobs, add_leave):
    run_jobs("07:00")
    add_leave("2027-01-16", "2027-01-18")
    phone.check_in("08:00")
    phone.check_out("17:00")
    phone.check_in("2027-01-13 08:30")
    phone.check_out("2027-01-13 17:00")
    run_jobs("2027-01-14 23:00")


EXPECTED_COUNTS = {
    "onTimeCount": 1,
    "lateCount": 1,
    "absentCount": 1,
    "leaveCount": 2,
    "needsReviewCount": 0,
    "lateMinutes": 15,
    "workedMinutes": 1050,
}


@pytest.mark.usefixtures("recorded_month")
def test_month_counts_records_and_working_days_on_leave(technician):
    month = technician.get("/attendance/month", params={"month": "2027-01"}).json()

    assert month["counts"] == EXPECTED_COUNTS


@pytest.mark.usefixtures("recorded_month")
def test_summary_has_the_counts_of_each_person(admin, technician):
    (item,) = admin.get("/attendance/summary", params={"month": "2027-01"}).json()["items"]

    assert (item["user"]["id"], item["counts"]) == (technician.id, EXPECTED_COUNTS)


@pytest.mark.usefixtures("recorded_month")
def test_export_lists_records_and_leave_in_local_time_and_the_chosen_language(admin):
    response = admin.get("/attendance/export", params={"month": "2027-01", "language": "id"})

    rows = list(load_workbook(BytesIO(response.content))["Catatan"].values)
    assert [row[2:4] for row in rows[1:]] == [
        ("Tepat waktu", "2027-01-12 08:00"),
        ("Terlambat", "2027-01-13 08:30"),
        ("Tidak hadir", None),
        ("Cuti atau izin", None),
        ("Cuti atau izin", None),
    ]


def test_export_keeps_a_correction_reason_as_text(admin, correct_day):
    correct_day("08:00", "17:00", reason="=1+1")

    response = admin.get("/attendance/export", params={"month": "2027-01"})

    cell = load_workbook(BytesIO(response.content))["Corrections"]["G2"]
    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_list_filters_by_month(phone, technician):
    phone.check_in("2027-01-31 08:00")
    phone.check_in("2027-02-01 06:00")

    items = technician.get("/attendance", params={"month": "2027-02"}).json()["items"]

    assert [item["date"] for item in items] == ["2027-02-01"]


def test_staff_list_only_their_own_records(phone, collector):
    phone.check_in("08:00")

    assert collector.get("/attendance").json()["items"] == []


@pytest.mark.parametrize("path", ["/attendance", "/attendance/month", "/attendance/day"])
def test_staff_cannot_read_another_persons_attendance(technician, collector, path):
    parameters = {"userId": technician.id, "month": "2027-01", "date": "2027-01-12"}

    assert get_error(collector.get(path, params=parameters)) == (403, "forbidden")


def test_board_gives_each_active_field_user_a_state(admin, factory, sign_in, clock, add_leave):
    on_time_user, late_user, _ = (factory.create_user(display_name=name) for name in "ABC")
    factory.create_user(active=False)
    add_leave()
    FakePhone(sign_in(on_time_user), clock).check_in("08:00")
    FakePhone(sign_in(late_user), clock).check_in("09:00")

    board = admin.get("/attendance/board").json()

    assert [item["state"] for item in board["items"]] == ["on_time", "late", "not_yet", "on_leave"]
    assert board["counts"]["notYet"] == 1


@pytest.mark.usefixtures("technician")
def test_board_shows_absent_from_end_time(admin, clock):
    set_local_time(clock, "17:00")

    assert admin.get("/attendance/board").json()["counts"]["absent"] == 1


@pytest.fixture
def board_staff(factory, sign_in, clock):
    """Ani is on time, Budi is late, and Citra has not checked in."""
    ani, budi, _ = (factory.create_user(display_name=name) for name in ("Ani", "Budi", "Citra"))
    FakePhone(sign_in(ani), clock).check_in("08:00")
    FakePhone(sign_in(budi), clock).check_in("09:00")
    return ani, budi


def list_names(page):
    return [item["user"]["displayName"] for item in page["items"]]


@pytest.mark.usefixtures("board_staff")
@pytest.mark.parametrize("path", ["/attendance/board", "/attendance/summary"])
def test_staff_overview_is_paged_by_name(admin, path):
    parameters = {"month": "2027-01", "limit": 2}

    first_page = admin.get(path, params=parameters).json()
    last_page = admin.get(path, params=parameters | {"cursor": first_page["nextCursor"]}).json()

    assert (list_names(first_page), list_names(last_page)) == (["Ani", "Budi"], ["Citra"])
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("path", ["/attendance/board", "/attendance/summary"])
def test_staff_overview_keeps_a_deactivated_user_with_a_record(admin, factory, board_staff, path):
    factory.update(board_staff[0], active=False)
    factory.create_user(display_name="Dewi", active=False)

    page = admin.get(path, params={"month": "2027-01"}).json()

    assert list_names(page) == ["Ani", "Budi", "Citra"]


@pytest.mark.usefixtures("board_staff")
@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        ({"state": "checked_in"}, ["Ani", "Budi"]),
        ({"state": "late"}, ["Budi"]),
        ({"state": "not_yet"}, ["Citra"]),
        ({"state": "absent"}, []),
        ({"search": "CIT"}, ["Citra"]),
    ],
)
def test_board_filters_its_items(admin, parameters, expected_names):
    assert list_names(admin.get("/attendance/board", params=parameters).json()) == expected_names


@pytest.mark.usefixtures("board_staff")
def test_board_counts_cover_all_staff_regardless_of_page_and_filter(admin):
    counts = admin.get("/attendance/board", params={"state": "late", "limit": 1}).json()["counts"]

    assert (counts["onTime"], counts["late"], counts["notYet"]) == (1, 1, 1)
