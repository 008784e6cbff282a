"""Checks that run on the demo ISP, which has tickets in every state across three months."""

from collections import Counter

import pytest
from sqlalchemy import func, select

from dev.server.demo.dataset import DemoScale
from dev.server.demo.seed import seed_demo_isp
from sambung.models.ticket import TicketEvent
from sambung.models.user import User
from tests.tickets.actions import list_ticket_ids

SCALE = DemoScale(subscriber_count=100, ticket_count=190, invoice_month_count=1)


@pytest.fixture
def sign_in_to_demo(context, sign_in):
    def seed_and_sign_in(username):
        seed_demo_isp(context, SCALE)
        with context.database.read() as session:
            user = session.scalar(select(User).where(User.username == username))
        return sign_in(user)

    return seed_and_sign_in


def test_demo_technician_has_one_job_on_the_way_and_three_assigned(sign_in_to_demo):
    tickets = sign_in_to_demo("agus").get("/tickets/active").json()["items"]

    statuses = Counter(ticket["status"] for ticket in tickets)

    assert statuses == {"on_the_way": 1, "assigned": 3, "resolved": 2}


def test_demo_photos_are_readable(sign_in_to_demo):
    technician = sign_in_to_demo("agus")

    tickets = technician.get("/tickets/active").json()["items"]

    urls = [url for ticket in tickets for url in ticket["photoUrls"]]
    assert {technician.get(url).status_code for url in urls} == {200}


def test_demo_titles_are_searchable(sign_in_to_demo):
    assert len(list_ticket_ids(sign_in_to_demo("agus"), search="los", status="on_the_way")) == 1


def test_demo_has_no_event_in_the_future_just_after_midnight(context, clock):
    clock.set_time("2027-02-01T00:01:00+07:00")

    seed_demo_isp(context, SCALE)

    with context.database.read() as session:
        assert session.scalar(select(func.max(TicketEvent.created_at))) <= clock.now()


def find_figures(value):
    if isinstance(value, dict) and "filter" in value:
        return [value]
    if isinstance(value, dict):
        return find_figures(list(value.values()))
    if isinstance(value, list):
        return [figure for item in value for figure in find_figures(item)]
    return []


def test_every_report_figure_equals_the_row_count_of_its_filter(sign_in_to_demo):
    admin = sign_in_to_demo("dewi")

    figures = find_figures(admin.get("/reports/tickets", params={"month": "2026-12"}).json())

    row_counts = [len(list_ticket_ids(admin, limit=200, **item["filter"])) for item in figures]
    assert row_counts == [figure["count"] for figure in figures]
    assert any(row_counts)
