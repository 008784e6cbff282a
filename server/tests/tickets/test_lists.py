from datetime import datetime, timedelta

import pytest

from sambung.tickets import filters, search
from tests.tickets.actions import create_ticket, list_ticket_ids

JANUARY = {"startAt": "2027-01-01T00:00:00+07:00", "endAt": "2027-02-01T00:00:00+07:00"}


def parse_jakarta_time(text):
    return datetime.fromisoformat(f"{text}+07:00")


@pytest.fixture
def create_closed_ticket(factory, technician):
    def create(resolved_at, **columns):
        resolved_at = parse_jakarta_time(resolved_at)
        values = {"created_at": resolved_at - timedelta(hours=2), "assignee_id": technician.id}
        return factory.create_ticket(status="closed", resolved_at=resolved_at, **values | columns)

    return create


def test_pages_list_every_ticket_once_newest_first(admin, factory, clock):
    tickets = [
        factory.create_ticket(created_at=clock.now() - timedelta(hours=hours_ago))
        for hours_ago in (1, 0, 1, 2)
    ]

    first_page = admin.get("/tickets", params={"limit": 2}).json()
    remaining_ids = list_ticket_ids(admin, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"]] + remaining_ids
    assert listed_ids == [tickets[index].id for index in (1, 2, 0, 3)]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("status", "in_progress"),
        ("status", "closed"),
        ("type", "installation"),
        ("priority", "low"),
    ],
)
def test_filter_lists_only_matching_tickets(admin, factory, name, value):
    factory.create_ticket()
    ticket = factory.create_ticket(**{name: value})

    assert list_ticket_ids(admin, **{name: value}) == [ticket.id]


@pytest.mark.parametrize("statuses", ["open,closed", ["open", "closed"]])
def test_status_filter_takes_several_values(admin, factory, statuses):
    tickets = [factory.create_ticket(status=status) for status in ("open", "closed", "resolved")]

    assert list_ticket_ids(admin, status=statuses) == [tickets[1].id, tickets[0].id]


def test_filters_combine(admin, factory, technician, subscriber):
    columns = {"subscriber_id": subscriber.id, "assignee_id": technician.id, "priority": "high"}
    ticket = factory.create_ticket(**columns)
    factory.create_ticket(**columns | {"priority": "low"})
    factory.create_ticket(**columns | {"status": "resolved"})
    factory.create_ticket(**columns | {"assignee_id": factory.create_user().id})
    factory.create_ticket(**columns | {"subscriber_id": factory.create_subscriber().id})

    listed_ids = list_ticket_ids(
        admin,
        subscriberId=subscriber.id,
        assigneeId=technician.id,
        priority="high",
        status="assigned",
    )

    assert listed_ids == [ticket.id]


def test_technician_cannot_list_the_tickets_of_another(other_technician, technician, factory):
    factory.create_ticket(assignee_id=technician.id)

    assert list_ticket_ids(other_technician, assigneeId=technician.id) == []


def test_scheduled_today_follows_the_company_time_zone(admin, factory):
    ticket = factory.create_ticket(scheduled_at=parse_jakarta_time("2027-01-12T00:30"))
    factory.create_ticket(scheduled_at=parse_jakarta_time("2027-01-13T00:00"))
    factory.create_ticket()

    assert list_ticket_ids(admin, scheduledToday=True) == [ticket.id]


def test_counts_apply_every_filter_but_the_status(admin, factory):
    for status in ("open", "open", "resolved", "closed"):
        factory.create_ticket(status=status, type="maintenance")
    factory.create_ticket(type="complaint")

    counts = admin.get("/tickets/counts", params={"type": "maintenance", "status": "open"}).json()

    assert counts == {"open": 2, "assigned": 0, "onTheWay": 0, "inProgress": 0, "resolved": 1}


def test_history_lists_the_month_by_creation_time(technician, create_closed_ticket):
    older = create_closed_ticket(
        "2027-01-09T10:00", created_at=parse_jakarta_time("2026-11-20T09:00")
    )
    newer = create_closed_ticket("2027-01-05T10:00")
    create_closed_ticket("2026-12-31T23:59")

    assert list_ticket_ids(technician, **JANUARY) == [newer.id, older.id]


def test_ticket_resolved_after_midnight_in_jakarta_belongs_to_february(admin, create_closed_ticket):
    ticket = create_closed_ticket("2027-02-01T00:30")

    assert list_ticket_ids(admin, month="2027-01") == []
    assert list_ticket_ids(admin, month="2027-02") == [ticket.id]


def test_cancelled_ticket_belongs_to_the_month_of_its_last_update(admin, factory):
    created_at = parse_jakarta_time("2026-12-20T09:00")
    ticket = factory.create_ticket(status="cancelled", created_at=created_at)

    assert list_ticket_ids(admin, month="2026-12") == []
    assert list_ticket_ids(admin, month="2027-01") == [ticket.id]


def test_history_omits_a_ticket_that_is_not_closed_yet(admin, factory, clock):
    factory.create_ticket(status="resolved", resolved_at=clock.now())

    assert list_ticket_ids(admin, month="2027-01") == []


def test_month_cannot_be_combined_with_bounds(admin):
    assert admin.get("/tickets", params={**JANUARY, "month": "2027-01"}).status_code == 422


def test_history_summary_counts_own_tickets_and_takes_the_median(
    technician, factory, create_closed_ticket
):
    for duration_sec in (600, 1200, 90_000):
        create_closed_ticket("2027-01-05T10:00", time_to_resolve_sec=duration_sec)
    create_closed_ticket("2027-01-05T10:00", assignee_id=factory.create_user().id)
    factory.create_ticket(status="cancelled", assignee_id=technician.id)

    assert technician.get("/tickets/history-summary", params=JANUARY).json() == {
        "closedCount": 3,
        "cancelledCount": 1,
        "medianTimeToResolveSec": 1200,
    }


def test_administrator_summarizes_the_history_of_one_assignee(
    admin, technician, factory, create_closed_ticket, clock
):
    create_closed_ticket("2027-01-05T10:00", time_to_resolve_sec=600)
    factory.create_ticket(status="resolved", resolved_at=clock.now(), assignee_id=technician.id)
    factory.create_ticket(status="cancelled", assignee_id=factory.create_user().id)

    response = admin.get(
        "/tickets/history-summary", params={**JANUARY, "assigneeId": technician.id}
    )

    assert response.json() == {"closedCount": 1, "cancelledCount": 0, "medianTimeToResolveSec": 600}


def test_technician_cannot_summarize_the_history_of_another(
    other_technician, technician, create_closed_ticket
):
    create_closed_ticket("2027-01-05T10:00")

    params = {**JANUARY, "assigneeId": technician.id}
    summary = other_technician.get("/tickets/history-summary", params=params).json()

    assert summary["closedCount"] == 0


def test_router_history_includes_a_ticket_from_an_earlier_month(
    admin, factory, create_closed_ticket
):
    columns = {"router_id": factory.create_router().id, "subscriber_id": None}
    created_at = parse_jakarta_time("2026-11-20T09:00")
    ticket = create_closed_ticket("2027-01-09T10:00", created_at=created_at, **columns)
    create_closed_ticket("2026-12-09T10:00", **columns)

    assert list_ticket_ids(admin, routerId=columns["router_id"], **JANUARY) == [ticket.id]


@pytest.fixture(params=["rare", "common_lookup", "common_scan"])
def search_strategy(request, monkeypatch):
    """Make a few tickets take each query form that a large database would."""
    if request.param != "rare":
        monkeypatch.setattr(search, "COMMON_NAME_SUBSCRIBER_COUNT", 1)
        monkeypatch.setattr(search, "COMMON_TERM_TICKET_COUNT", 1)
    if request.param == "common_lookup":
        monkeypatch.setattr(filters, "SAMPLE_SIZE", 0)


@pytest.mark.usefixtures("search_strategy")
@pytest.mark.parametrize(
    ("text", "expected_numbers"),
    [
        ("#2", [2]),
        ("2", [2]),
        ("RAHAY", [1]),
        ("000412", [1]),
        ("cibiru", [3]),
        ("u", [3, 2, 1]),
        ("mati", [2, 1]),
        ("mer int", [1]),
        ("modem merah", []),
        ("pagi", [1]),
        ("merah sejak", [1]),
        ("%", []),
        ("9" * 40, []),
    ],
)
def test_search_matches_numbers_names_and_description_words(admin, factory, text, expected_numbers):
    siti = factory.create_subscriber(name="Siti Rahayu", number="000412")
    create_ticket(admin, siti, description="Internet mati, LOS merah\nSejak pagi")
    create_ticket(admin, factory.create_subscriber(name="Budi"), description="Modem mati")
    router = factory.create_router(name="Cibiru tower")
    admin.post("/tickets", {"routerId": router.id, "type": "maintenance", "description": "UPS"})

    items = admin.get("/tickets", params={"search": text}).json()["items"]

    assert [item["number"] for item in items] == expected_numbers


@pytest.mark.usefixtures("search_strategy")
def test_search_omits_the_name_of_a_deleted_subscriber(admin, factory, clock):
    subscriber = factory.create_subscriber(name="Siti Rahayu", deleted_at=clock.now())
    factory.create_ticket(subscriber_id=subscriber.id)

    assert list_ticket_ids(admin, search="rahayu") == []


@pytest.mark.usefixtures("search_strategy")
def test_search_matches_the_name_of_a_subscriber_but_not_the_address(admin, factory):
    subscriber = factory.create_subscriber(name="Budi")
    admin.patch(f"/subscribers/{subscriber.id}", {"name": "Ani", "address": "Jl. Kartini"})
    ticket = factory.create_ticket(subscriber_id=subscriber.id)

    assert list_ticket_ids(admin, search="ani") == [ticket.id]
    assert list_ticket_ids(admin, search="kartini") == []


@pytest.mark.usefixtures("search_strategy")
def test_search_unites_name_and_description_matches(admin, factory):
    other = factory.create_subscriber(name="Budi")
    by_name = create_ticket(admin, factory.create_subscriber(name="Toko Jaya"))
    by_description = create_ticket(admin, other, description="Kabel ke toko Jaya putus")
    for description in ("Toko tutup", "Jaya pindah"):
        create_ticket(admin, other, description=description)

    assert list_ticket_ids(admin, search="toko jaya") == [by_description["id"], by_name["id"]]


def test_search_follows_an_edited_title(admin, ticket_id):
    admin.patch(f"/tickets/{ticket_id}", {"description": "No signal"})

    assert list_ticket_ids(admin, search="internet") == []
    assert list_ticket_ids(admin, search="no signal") == [ticket_id]


@pytest.mark.usefixtures("search_strategy")
def test_search_stays_within_the_own_tickets(admin, technician, subscriber, ticket_id):
    create_ticket(admin, subscriber)

    assert list_ticket_ids(technician, search="internet") == [ticket_id]
