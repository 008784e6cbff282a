import pytest

from tests.fake_phone import format_utc, set_local_time


@pytest.fixture
def make_contact(technician, clock):
    def send_session_checks(*times):
        for time in times:
            set_local_time(clock, time)
            technician.get("/auth/session")

    return send_session_checks


def test_capture_before_the_previous_contact_is_marked(phone, make_contact):
    make_contact("08:30")

    record = phone.check_in("07:55", sent_at="08:40").json()

    assert (record["clockTurnedBack"], record["needsReview"]) == (True, True)


def test_requests_on_reconnection_do_not_hide_a_clock_turned_back(phone, make_contact):
    make_contact("08:30", "08:40", "08:41:30")

    assert phone.check_in("07:55", sent_at="08:41:35").json()["clockTurnedBack"] is True


def test_requests_on_reconnection_do_not_mark_an_honest_replay(phone, make_contact):
    make_contact("07:30", "09:00", "09:00:02")

    assert phone.check_in("07:55", sent_at="09:00:05").json()["needsReview"] is False


def test_long_replay_does_not_mark_the_check_out_at_its_end(phone, make_contact):
    phone.check_in("08:00")
    make_contact(*(f"18:{minute:02d}" for minute in range(20)))

    assert phone.check_out("17:00", sent_at="18:20").json()["needsReview"] is False


def test_replay_after_signing_in_again_is_not_marked(phone, sign_in, clock):
    set_local_time(clock, "09:00")
    phone.api = sign_in(phone.api.user)

    assert phone.check_in("07:55", sent_at="09:00:05").json()["needsReview"] is False


def test_last_contact_at_clears_a_replay_that_an_earlier_reconnection_missed(phone, make_contact):
    make_contact("07:30", "09:00")

    response = phone.check_in("07:55", sent_at="10:00", lastContactAt=format_utc("07:30"))

    assert response.json()["needsReview"] is False


def test_last_contact_at_marks_a_clock_turned_back_during_a_short_pause(phone, make_contact):
    make_contact("08:30")

    response = phone.check_in("07:55", sent_at="08:31", lastContactAt=format_utc("08:30"))

    assert response.json()["clockTurnedBack"] is True


def test_mocked_check_in_position_is_marked(phone):
    record = phone.check_in("08:00", mocked=True).json()

    assert (record["positionMocked"], record["needsReview"]) == (True, True)


def test_mocked_ping_marks_the_record(phone, list_records):
    phone.check_in("08:00")

    phone.send_ping("08:01", mocked=True)

    assert list_records()[0]["needsReview"] is True


def test_review_clears_the_mark_and_names_the_reviewer(phone, admin):
    record = phone.check_in("08:00", mocked=True).json()

    admin.post(f"/attendance/{record['id']}/review")

    day = admin.get("/attendance/day", params={"userId": phone.api.id, "date": "2027-01-12"}).json()
    assert (day["record"]["needsReview"], day["record"]["positionMocked"]) == (False, True)
    assert day["reviewedByName"] == admin.user.display_name


def test_list_filters_records_that_need_review(phone, admin):
    phone.check_in("08:00", mocked=True)
    phone.check_in("2027-01-13 08:00")

    items = admin.get("/attendance", params={"needsReview": True}).json()["items"]

    assert [item["date"] for item in items] == ["2027-01-12"]
