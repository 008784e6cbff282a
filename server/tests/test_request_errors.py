from base64 import urlsafe_b64encode

import pytest

from sambung.body_limit import MAX_FORM_OVERHEAD, MEGABYTE
from tests.api_client import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("path", "size", "code"),
    [
        ("/auth/login", MEGABYTE, "request_too_large"),
        ("/uploads", 10 * MEGABYTE + MAX_FORM_OVERHEAD, "photo_too_large"),
        ("/subscribers/import", 20 * MEGABYTE + MAX_FORM_OVERHEAD, "import_too_large"),
    ],
)
def test_body_past_its_limit_is_refused_before_authentication(client, path, size, code):
    assert get_error(client.post(path, content=bytes(size + 1))) == (413, code)


def test_body_at_its_limit_is_read(client):
    content = b'{"username": "nobody", "password": "wrong"}'.ljust(MEGABYTE)

    assert client.post("/auth/login", content=content, headers=JSON_HEADERS).status_code == 401


def test_chunked_body_past_its_limit_is_refused(client):
    response = client.post("/auth/login", content=iter([bytes(MEGABYTE)] * 2))

    assert get_error(response) == (413, "request_too_large")


def test_unknown_path_returns_not_found(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_returns_method_not_allowed(client):
    assert get_error(client.delete("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (b"{", (422, "validation_failed")),
        (b'{"username": "a", "password": "\\ud800"}', (422, "validation_failed")),
        (b'{"username": "\xff"}', (400, "malformed_request")),
        (b"[" * 100_000, (400, "malformed_request")),
    ],
    ids=["truncated", "lone-surrogate", "not-utf-8", "deeply-nested"],
)
def test_invalid_json_is_refused(client, content, expected_error):
    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert get_error(response) == expected_error


def test_every_missing_field_is_reported(client):
    response = client.post("/auth/login", json={})

    assert response.json()["fieldErrors"] == {"username": "required", "password": "required"}


@pytest.mark.parametrize("values", [b"text", b"7", b"[]", b"[1, 2]", b'["a", "\\u0000"]'])
def test_invalid_cursor_is_reported_at_its_field(admin, values):
    response = admin.get("/users", params={"cursor": urlsafe_b64encode(values).decode()})

    assert response.json()["fieldErrors"] == {"cursor": "invalid"}


@pytest.mark.parametrize(("limit", "code"), [(0, "too_small"), (201, "too_large")])
def test_page_size_is_bounded(admin, limit, code):
    assert admin.get("/users", params={"limit": limit}).json()["fieldErrors"] == {"limit": code}
