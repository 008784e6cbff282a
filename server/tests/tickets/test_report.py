from datetime import timedelta
from io import BytesIO

from openpyxl import load_workbook

from tests.tickets.actions import RESOLUTION_NOTE, create_ticket, post_status, resolve_ticket


def get_report(admin, month="2027-01"):
    return admin.get("/reports/tickets", params={"month": month}).raise_for_status().json()


def export_report(admin, language):
    response = admin.get(
        "/reports/tickets/export", params={"month": "2027-01", "language": language}
    )
    return load_workbook(BytesIO(response.content))


def test_empty_month_has_every_day_and_no_median(admin):
    report = get_report(admin, "2028-02")

    assert [day["opened"]["count"] for day in report["days"]] == [0] * 29
    assert report["medianTimeToResolveSec"] is None


def test_days_follow_the_company_time_zone(admin, subscriber, clock):
    clock.set_time("2027-01-13T00:30:00+07:00")
    create_ticket(admin, subscriber)

    days = get_report(admin)["days"]

    assert [day["date"] for day in days if day["opened"]["count"]] == ["2027-01-13"]


def test_ticket_reopened_twice_counts_once_and_not_as_resolved(admin, technician, ticket_id):
    for _ in range(2):
        resolve_ticket(technician, ticket_id)
        post_status(admin, ticket_id, "assigned", reason="Still down")

    report = get_report(admin)

    assert (report["reopened"]["count"], report["resolved"]["count"]) == (1, 0)


def test_technician_medians_start_at_the_assignment(admin, technician, subscriber, clock):
    for travel_minutes in (10, 20, 300):
        ticket_id = create_ticket(admin, subscriber, assigneeId=technician.id)["id"]
        post_status(technician, ticket_id, "on_the_way")
        clock.advance(minutes=travel_minutes)
        post_status(technician, ticket_id, "in_progress")
        clock.advance(minutes=30)
        post_status(technician, ticket_id, "resolved", resolutionNote=RESOLUTION_NOTE)

    (row,) = get_report(admin)["technicians"]

    assert (row["medianTimeToArriveSec"], row["medianTimeToResolveSec"]) == (20 * 60, 50 * 60)


def test_deactivated_technician_keeps_their_row(admin, technician, ticket_id, factory):
    resolve_ticket(technician, ticket_id)
    factory.update(technician.user, active=False)

    assert [row["id"] for row in get_report(admin)["technicians"]] == [technician.id]


def test_unfinished_tickets_are_grouped_by_age_with_maintenance_apart(admin, factory, clock):
    for days_ago, ticket_type in (
        (0, "complaint"),
        (2, "maintenance"),
        (2, "complaint"),
        (90, "maintenance"),
    ):
        factory.create_ticket(type=ticket_type, created_at=clock.now() - timedelta(days=days_ago))
    factory.create_ticket(status="resolved")

    ages = get_report(admin)["ages"]

    assert [row["unfinished"]["count"] for row in ages] == [1, 2, 0, 1]
    assert [row["maintenance"]["count"] for row in ages] == [0, 1, 0, 1]


def test_repeat_complaints_ignore_cancelled_tickets_and_other_types(admin, factory, subscriber):
    other_subscriber = factory.create_subscriber()
    for columns in ({}, {"status": "cancelled"}, {"type": "maintenance"}):
        factory.create_ticket(subscriber_id=other_subscriber.id, **columns)
        factory.create_ticket(subscriber_id=subscriber.id)

    rows = get_report(admin)["repeatComplaints"]

    assert [(row["id"], row["complaints"]["count"]) for row in rows] == [(subscriber.id, 3)]


def test_export_uses_the_requested_language(admin):
    assert export_report(admin, "id").sheetnames[:2] == ["Per hari", "Per jenis"]


def test_export_keeps_a_title_that_looks_like_a_formula_as_text(admin, subscriber):
    create_ticket(admin, subscriber, description="=1+1")

    cell = export_report(admin, "en")["Tickets"]["B2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_export_counts_whole_minutes_as_the_screen_does(admin, factory, clock):
    factory.create_ticket(status="resolved", resolved_at=clock.now(), time_to_resolve_sec=179)

    assert export_report(admin, "en")["Tickets"]["J2"].value == 2


def test_technician_cannot_read_the_report(technician):
    assert technician.get("/reports/tickets", params={"month": "2027-01"}).status_code == 403
