import pytest

from sambung.models.billing import InvoiceStatus
from sambung.models.ticket import TicketStatus
from tests.api_client import get_error


def list_display_names(response):
    return [user["displayName"] for user in response.json()["items"]]


def test_users_are_listed_by_name_across_pages(admin, factory):
    for display_name in ("rina", "Budi", "Budi", "Agus"):
        factory.create_user(display_name=display_name)
    query = {"role": "technician", "limit": 2}

    first_page = admin.get("/users", params=query)
    second_page = admin.get("/users", params={**query, "cursor": first_page.json()["nextCursor"]})

    assert list_display_names(first_page) == ["Agus", "Budi"]
    assert list_display_names(second_page) == ["Budi", "rina"]


@pytest.mark.parametrize("search", ["WULAN", "rw01", "081234", "+6281234"])
def test_search_matches_name_username_and_phone(admin, factory, search):
    factory.create_user(display_name="Rina Wulandari", username="rw01", phone="+6281234567890")

    assert list_display_names(admin.get("/users", params={"search": search})) == ["Rina Wulandari"]


def test_search_treats_a_wildcard_as_text(admin):
    assert list_display_names(admin.get("/users", params={"search": "%"})) == []


def test_active_filter_selects_deactivated_users(admin, factory):
    factory.create_user(display_name="Joko", active=False)

    assert list_display_names(admin.get("/users", params={"active": False})) == ["Joko"]


def test_unknown_user_returns_404(admin):
    assert get_error(admin.get("/users/unknown")) == (404, "not_found")


def test_detail_counts_only_live_sessions(admin, factory, sign_in, clock):
    user = factory.create_user()
    sign_in(user)
    clock.advance(days=30)
    sign_in(user).post("/auth/logout")
    sign_in(user)

    assert sign_in(admin.user).get(f"/users/{user.id}").json()["activeSessionCount"] == 1


def test_detail_counts_unfinished_tickets(admin, technician, factory):
    factory.create_ticket(assignee_id=technician.id)
    factory.create_ticket(assignee_id=technician.id, status=TicketStatus.CANCELLED)

    assert admin.get(f"/users/{technician.id}").json()["unfinishedTicketCount"] == 1


def test_detail_counts_the_subscribers_and_outstanding_invoices(admin, collector, factory):
    factory.create_subscriber(collector_id=collector.id)
    factory.create_invoice(collector_id=collector.id)
    factory.create_invoice(collector_id=collector.id, status=InvoiceStatus.VOID)

    detail = admin.get(f"/users/{collector.id}").json()

    assert (detail["assignedSubscriberCount"], detail["outstandingInvoiceCount"]) == (1, 1)
