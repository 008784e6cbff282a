"""This release must migrate and serve the data that each release has written."""

import sqlite3
from contextlib import closing

import pytest
from sqlalchemy import select

from sambung.backups.archive import extract_backup
from sambung.config import Config
from sambung.models.base import Base
from sambung.models.router import Router
from sambung.routers.connections import build_target
from sambung.startup import upgrade_database
from tests.fake_router import API_PASSWORD
from tests.releases.write_fixture import FIXTURE_DIRECTORY
from tests.sample_data import log_in_demo_user, post_sample_unapplied_payment

# List path -> (table, the column and the response field whose values are compared).
LISTS = {
    "/users": ("users", "username", "username"),
    "/plans": ("plans", "monthly_price", "monthlyPrice"),
    "/routers": ("routers", "name", "name"),
    "/subscribers": ("subscribers", "number", "number"),
    "/tickets": ("tickets", "status", "status"),
    "/invoices": ("invoices", "paid_total", "paidTotal"),
    "/payments": ("payments", "receipt_no", "receiptNo"),
    "/unapplied-payments": ("unapplied_payments", "remaining_amount", "remainingAmount"),
    "/cash-remittances": ("cash_remittances", "amount", "amount"),
    "/isolation-runs": ("isolation_runs", "status", "status"),
    "/holidays": ("holidays", "date", "date"),
    "/leaves": ("leaves", "start_date", "startDate"),
}
# Each path is read for every row of its table.
DETAIL_PATHS_BY_TABLE = {
    "users": [
        "/users/{}",
        "/attendance?userId={}",
        "/cash-balances/{}",
        "/staff-locations/{}/history",
    ],
    "routers": ["/routers/{}", "/routers/{}/history", "/routers/{}/outages"],
    "subscribers": [
        "/subscribers/{}",
        "/subscribers/{}/events",
        "/subscribers/{}/isolation-policy",
        "/visits?subscriberId={}",
    ],
    "tickets": ["/tickets/{}"],
    "invoices": ["/invoices/{}"],
    "payments": ["/payments/{}"],
    "unapplied_payments": ["/unapplied-payments/{}"],
}
SUMMARY_PATHS = [
    "/settings",
    "/schedules",
    "/notifications",
    "/staff-locations",
    "/pending-restores",
    "/attendance/board",
    "/reports/billing",
    "/reports/tickets?month=2027-01",
]


@pytest.fixture(params=sorted(FIXTURE_DIRECTORY.glob("*.zip")), ids=lambda path: path.stem)
def config(request, tmp_path):
    """Replaces the empty database, and is SQLite whatever the rest of the suite runs on."""
    extract_backup(request.param, output_directory=tmp_path)
    return Config(data_directory=tmp_path, database_url=None)


@pytest.fixture
def released_rows(config):
    """The rows of every table before any migration."""
    with closing(sqlite3.connect(config.sqlite_path)) as connection:
        connection.row_factory = sqlite3.Row
        tables = connection.execute(
            "SELECT name FROM sqlite_master WHERE type = 'table'"
        ).fetchall()
        return {name: connection.execute(f"SELECT * FROM {name}").fetchall() for (name,) in tables}


@pytest.fixture
def admin(released_rows, context, client):
    upgrade_database(context)
    return log_in_demo_user(context, client, "admin")


def list_all_items(admin, path):
    page = admin.get(path).raise_for_status().json()
    items = page["items"]
    while page["nextCursor"]:
        page = admin.get(path, params={"cursor": page["nextCursor"]}).json()
        items += page["items"]
    return items


def test_models_load_every_released_row(released_rows, context):
    upgrade_database(context)

    tables = [table for table in Base.metadata.sorted_tables if table.name in released_rows]
    with context.database.read() as session:
        row_counts = {table.name: len(session.execute(select(table)).all()) for table in tables}
    assert row_counts == {table.name: len(released_rows[table.name]) for table in tables}


@pytest.mark.parametrize("path", LISTS)
def test_list_returns_the_released_values(admin, released_rows, path):
    table_name, column_name, field_name = LISTS[path]

    values = {item["id"]: item[field_name] for item in list_all_items(admin, path)}

    assert values == {row["id"]: row[column_name] for row in released_rows[table_name]}


def test_search_finds_every_released_subscriber(admin, released_rows):
    def search_ids(text):
        items = admin.get("/subscribers", params={"search": text}).json()["items"]
        return [item["id"] for item in items]

    rows = released_rows["subscribers"]

    assert [row["number"] for row in rows if row["id"] not in search_ids(row["number"])] == []


def test_every_record_and_summary_can_be_read(admin, released_rows):
    detail_paths = [
        path.format(row["id"])
        for table_name, paths in DETAIL_PATHS_BY_TABLE.items()
        for row in released_rows[table_name]
        for path in paths
    ]

    assert [path for path in [*SUMMARY_PATHS, *detail_paths] if admin.get(path).is_error] == []


def test_every_upload_is_served(admin, released_rows, config):
    contents = [admin.get(row["url"]).content for row in released_rows["uploads"]]

    expected = [path.read_bytes() for path in config.uploads_directory.iterdir()]
    assert sorted(contents) == sorted(expected)


def test_released_key_decrypts_the_router_passwords(context):
    upgrade_database(context)

    with context.database.read() as session:
        routers = session.scalars(select(Router)).all()
    assert {build_target(context, router).api_password for router in routers} == {API_PASSWORD}


def test_retry_of_a_released_write_is_not_stored_again(admin, released_rows):
    post_sample_unapplied_payment(admin)

    assert len(list_all_items(admin, "/unapplied-payments")) == len(
        released_rows["unapplied_payments"]
    )
