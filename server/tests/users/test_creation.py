import re

import pytest
from sqlalchemy import select

from sambung.models.idempotency import IdempotencyRecord
from sambung.models.user import User
from tests.api_client import get_error
from tests.auth.login_requests import log_in

AGUS = {"username": "agus", "displayName": "Agus Pratama", "role": "technician"}
HEADERS = {"Idempotency-Key": "key-1"}


def test_created_user_is_active_with_the_default_gps_interval(admin):
    response = admin.post("/users", AGUS)

    assert response.status_code == 201
    assert response.json().items() >= {**AGUS, "active": True, "gpsIntervalSec": 60}.items()


def test_generated_password_signs_in(admin, client):
    password = admin.post("/users", AGUS).json()["password"]

    assert log_in(client, "agus", password).status_code == 200


def test_generated_password_has_no_ambiguous_character(admin):
    password = admin.post("/users", AGUS).json()["password"]

    assert re.fullmatch(r"([b-df-hjkmnp-tv-z]{4}-){2}[2-9]{4}", password)


def test_typed_password_signs_in(admin, client):
    admin.post("/users", {**AGUS, "password": "typed-password"})

    assert log_in(client, "agus", "typed-password").status_code == 200


def test_password_is_stored_as_an_argon2id_hash(admin, context):
    user_id = admin.post("/users", AGUS).json()["id"]

    with context.database.read() as session:
        assert session.get_one(User, user_id).password_hash.startswith("$argon2id$")


def test_password_is_not_in_the_idempotency_record(admin, context):
    password = admin.post("/users", AGUS, headers=HEADERS).json()["password"]

    with context.database.read() as session:
        assert password not in session.scalars(select(IdempotencyRecord.response_json)).one()


def test_repeated_creation_returns_the_user_without_a_password(admin):
    created_user = admin.post("/users", AGUS, headers=HEADERS).json()

    response = admin.post("/users", AGUS, headers=HEADERS)

    assert response.json() == {**created_user, "password": None}


def test_typed_password_is_not_part_of_the_request_hash(admin):
    admin.post("/users", {**AGUS, "password": "first-password"}, headers=HEADERS)

    response = admin.post("/users", {**AGUS, "password": "second-password"}, headers=HEADERS)

    assert (response.status_code, response.json()["password"]) == (201, None)


def test_username_is_unique_regardless_of_case_and_spaces(admin, factory):
    factory.create_user(username="agus", active=False)

    response = admin.post("/users", {**AGUS, "username": " Agus "})

    assert get_error(response) == (409, "username_taken")


@pytest.mark.parametrize(
    ("field_name", "value", "code"),
    [
        ("username", "agus pratama", "invalid"),
        ("username", "a" * 51, "too_long"),
        ("displayName", " ", "too_short"),
        ("role", "owner", "invalid"),
        ("phone", "12", "invalid_phone"),
        ("gpsIntervalSec", 29, "too_small"),
        ("gpsIntervalSec", 601, "too_large"),
        ("password", "1234567", "too_short"),
        ("password", "nul\x00character", "invalid"),
    ],
)
def test_invalid_value_is_reported_at_its_field(admin, field_name, value, code):
    response = admin.post("/users", {**AGUS, field_name: value})

    assert response.json()["fieldErrors"] == {field_name: code}
