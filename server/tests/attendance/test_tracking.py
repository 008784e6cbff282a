from datetime import timedelta

import pytest
from sqlalchemy import func, select

from sambung.models.ticket import TicketStatus
from sambung.models.tracking import LocationPing, StaffPosition
from sambung.tracking.jobs import delete_expired_pings
from tests.api_client import get_error
from tests.fake_phone import format_utc, set_local_time


@pytest.fixture(autouse=True)
def check_in(phone):
    phone.check_in("08:00")


@pytest.fixture
def list_markers(admin):
    return lambda: admin.get("/staff-locations").json()["items"]


@pytest.fixture
def list_points(admin, technician):
    path = f"/staff-locations/{technician.id}/history"
    return lambda: admin.get(path, params={"date": "2027-01-12"}).json()["points"]


def test_three_minutes_of_tracking_give_three_pings_and_a_live_marker(
    phone, list_markers, list_points
):
    for at in ("08:01", "08:02", "08:03"):
        phone.send_ping(at)

    assert len(list_points()) == 3
    assert [marker["isLive"] for marker in list_markers()] == [True]


def test_no_ping_is_accepted_after_check_out(phone):
    phone.check_out("17:00")

    receipt = phone.send_ping("17:01").json()

    assert (receipt["acceptedCount"], receipt["isCheckedIn"]) == (0, False)


def test_no_ping_is_accepted_after_the_automatic_check_out_is_due(phone):
    assert phone.send_ping("21:00").json()["acceptedCount"] == 0


def test_buffered_pings_count_only_within_the_working_interval(phone, list_points):
    phone.check_out("17:00")
    pings = [phone.build_ping(at) for at in ("07:59", "12:00", "17:01")]

    phone.send_pings(pings, sent_at="2027-01-20 09:00")

    assert [point["at"] for point in list_points()] == [format_utc("12:00")]


@pytest.mark.parametrize("accuracy_m", [100.1, -1, None])
def test_inaccurate_ping_is_dropped_without_failing_the_batch(phone, accuracy_m):
    pings = [
        phone.build_ping("08:01", accuracyM=accuracy_m),
        phone.build_ping("08:02", accuracyM=100),
    ]

    assert phone.send_pings(pings, sent_at="08:02").json()["acceptedCount"] == 1


def test_repeated_batch_adds_nothing_when_the_clock_correction_differs(phone):
    pings = [phone.build_ping("08:01"), phone.build_ping("08:02")]
    phone.send_pings(pings, sent_at="08:03")
    phone.clock_offset = timedelta(milliseconds=-37)

    assert phone.send_pings(pings, sent_at="08:04").json()["acceptedCount"] == 0


def test_duplicate_within_a_batch_counts_once(phone):
    pings = [phone.build_ping("08:01")] * 2

    assert phone.send_pings(pings, sent_at="08:01").json()["acceptedCount"] == 1


def test_batch_of_more_than_500_pings_is_refused(phone):
    response = phone.send_pings([phone.build_ping("08:01")] * 501, sent_at="08:01")

    assert response.json()["fieldErrors"] == {"pings": "too_long"}


def test_ping_time_is_corrected_for_the_phone_clock(phone, list_points):
    phone.clock_offset = timedelta(hours=-5)

    phone.send_pings([phone.build_ping("08:01")], sent_at="08:30")

    assert list_points()[0]["at"] == format_utc("08:01")


def test_ping_keeps_only_a_ticket_of_its_sender(phone, factory, list_points):
    own_ticket = factory.create_ticket(assignee_id=phone.api.id)
    ticket_ids = [own_ticket.id, factory.create_ticket().id, "unknown"]

    for minute, ticket_id in enumerate(ticket_ids, start=1):
        phone.send_ping(f"08:0{minute}", ticketId=ticket_id)

    assert [point["ticketId"] for point in list_points()] == [own_ticket.id, None, None]


def test_receipt_has_the_current_gps_interval(phone, factory):
    factory.update(phone.api.user, gps_interval_sec=120)

    assert phone.send_ping("08:01").json()["gpsIntervalSec"] == 120


def test_ping_refreshes_the_administrators_map(phone, admin, record_messages):
    tags = record_messages(admin.id)

    phone.send_ping("08:01")

    assert tags == ["tracking"]


def test_map_shows_the_newest_position_by_capture_time(phone, list_markers):
    phone.send_ping("08:10", lat=-6.91)

    phone.send_pings([phone.build_ping("08:05", lat=-6.95)], sent_at="08:11")

    assert list_markers()[0]["position"]["lat"] == -6.91


@pytest.mark.parametrize(("now", "expected"), [("08:05:59", True), ("08:06", False)])
def test_marker_is_live_for_under_five_minutes(phone, clock, list_markers, now, expected):
    phone.send_ping("08:01")

    set_local_time(clock, now)

    assert list_markers()[0]["isLive"] is expected


def test_map_lists_a_checked_in_user_without_yesterdays_position(phone, list_markers):
    phone.send_ping("08:01")

    phone.check_in("2027-01-13 08:00")

    assert [marker["position"] for marker in list_markers()] == [None]


def test_map_omits_a_checked_out_user(phone, list_markers):
    phone.check_out("17:00")

    assert list_markers() == []


def test_map_omits_a_deactivated_user(phone, factory, list_markers):
    factory.update(phone.api.user, active=False)

    assert list_markers() == []


def test_current_ticket_is_in_progress_before_on_the_way(technician, factory, list_markers):
    ticket = factory.create_ticket(assignee_id=technician.id, status=TicketStatus.IN_PROGRESS)
    factory.create_ticket(assignee_id=technician.id, status=TicketStatus.ON_THE_WAY)

    assert list_markers()[0]["currentTicket"]["id"] == ticket.id


def test_assigned_ticket_is_not_the_current_ticket(technician, factory, list_markers):
    factory.create_ticket(assignee_id=technician.id)

    assert list_markers()[0]["currentTicket"] is None


def test_history_ends_at_a_corrected_check_out(phone, correct_day, list_points):
    phone.send_ping("12:00")
    phone.send_ping("17:30")

    correct_day("08:00", "17:00")

    assert [point["at"] for point in list_points()] == [format_utc("12:00")]


def test_staff_cannot_read_another_persons_history(technician, collector):
    response = collector.get(f"/staff-locations/{technician.id}/history")

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(("now", "expected"), [("10:00", [1, 1]), ("13:00", [0, 0])])
def test_positions_older_than_90_days_are_deleted(phone, context, clock, now, expected):
    phone.send_ping("08:01")
    phone.send_ping("12:00")
    set_local_time(clock, f"2027-04-12 {now}")

    delete_expired_pings(context)

    with context.database.read() as session:
        row_counts = [
            session.scalar(select(func.count()).select_from(model))
            for model in (LocationPing, StaffPosition)
        ]
    assert row_counts == expected
