"""Walks the OpenAPI file. An endpoint is the administrator's unless a table here lists it."""

import re

import pytest

from tests.api_client import get_error

PUBLIC_ENDPOINTS = {"GET /health", "POST /auth/login"}
FIELD_STAFF_ENDPOINTS = {
    "GET /auth/session",
    "POST /auth/logout",
    "POST /auth/password",
    "GET /settings",
    "GET /subscribers",
    "GET /subscribers/counts",
    "GET /subscribers/{subscriber_id}",
    "GET /subscribers/{subscriber_id}/connection",
    "GET /tickets",
    "POST /tickets",
    "GET /tickets/warnings",
    "GET /tickets/{ticket_id}",
    "POST /tickets/{ticket_id}/notes",
    "POST /tickets/{ticket_id}/photos",
    "DELETE /tickets/{ticket_id}/photos/{photo_id}",
    "POST /uploads",
    "GET /uploads/{file_name}",
    "GET /notifications",
    "GET /notifications/unread-count",
    "POST /notifications/read",
    "POST /notifications/read-all",
    "GET /attendance",
    "GET /attendance/today",
    "GET /attendance/month",
    "GET /attendance/day",
    "POST /attendance/check-in",
    "POST /attendance/check-out",
    "GET /schedules/{role}",
    "POST /location-pings",
}
TECHNICIAN_ENDPOINTS = {
    "PUT /subscribers/{subscriber_id}/pin",
    "GET /tickets/counts",
    "GET /tickets/active",
    "GET /tickets/history-summary",
    "POST /tickets/{ticket_id}/status",
    "POST /tickets/{ticket_id}/seen",
}
COLLECTOR_ENDPOINTS = {
    "GET /invoices",
    "GET /invoices/summary",
    "GET /invoices/{invoice_id}",
    "POST /invoices/advance",
    "GET /collection/accounts",
    "GET /collection/summary",
    "GET /visits",
    "POST /visits",
    "POST /reminders",
    "GET /payments",
    "POST /payments",
    "GET /payments/summary",
    "GET /payments/{payment_id}",
    "GET /unapplied-payments",
    "POST /unapplied-payments",
    "GET /unapplied-payments/{unapplied_payment_id}",
    "GET /cash-balances/{collector_id}",
    "GET /cash-remittances",
}


@pytest.fixture
def endpoints(client):
    paths = client.app.openapi()["paths"]
    return {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}


def get_response_error(client, endpoint):
    """Call `endpoint` without a body. The role is checked before any input."""
    method, path = endpoint.split()
    response = client.request(method, re.sub(r"\{\w+\}", "unknown", path))
    return get_error(response) if response.is_error else None


def test_only_public_endpoints_answer_without_a_session(client, endpoints):
    open_endpoints = {
        endpoint
        for endpoint in endpoints
        if get_response_error(client, endpoint) != (401, "session_expired")
    }

    assert open_endpoints == PUBLIC_ENDPOINTS


def test_only_public_endpoints_answer_a_deactivated_administrator(admin, factory, endpoints):
    factory.update(admin.user, active=False)

    open_endpoints = {
        endpoint
        for endpoint in endpoints
        if get_response_error(admin, endpoint) != (403, "account_disabled")
    }

    assert open_endpoints == PUBLIC_ENDPOINTS


@pytest.mark.parametrize(
    ("role", "role_endpoints"),
    [("technician", TECHNICIAN_ENDPOINTS), ("collector", COLLECTOR_ENDPOINTS)],
    ids=["technician", "collector"],
)
def test_field_staff_reach_only_their_listed_endpoints(
    factory, sign_in, endpoints, role, role_endpoints
):
    user = factory.create_user(role)

    # Each request has its own session, because one of them logs out.
    allowed_endpoints = {
        endpoint
        for endpoint in endpoints
        if get_response_error(sign_in(user), endpoint) != (403, "forbidden")
    }

    assert allowed_endpoints == PUBLIC_ENDPOINTS | FIELD_STAFF_ENDPOINTS | role_endpoints
