import pytest

from tests.api_client import get_error
from tests.auth.login_requests import log_in
from tests.factory import PASSWORD

NEW_PASSWORD = " kata sandi baru é "


def change_password(api_client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return api_client.post("/auth/password", body)


def test_new_password_replaces_the_old_one(client, technician):
    change_password(technician)

    assert log_in(client, technician.user.username, NEW_PASSWORD).status_code == 200
    assert log_in(client, technician.user.username, PASSWORD).status_code == 401


def test_change_ends_only_the_other_sessions(technician, sign_in):
    second_phone = sign_in(technician.user)

    change_password(technician)

    assert technician.get("/auth/session").status_code == 200
    assert second_phone.get("/auth/session").status_code == 401


def test_wrong_current_password_is_reported_at_its_field(technician):
    response = change_password(technician, current_password="wrong")

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"currentPassword": "wrong_current_password"}


@pytest.mark.parametrize(("length", "code"), [(7, "too_short"), (129, "too_long")])
def test_new_password_length_is_bounded(technician, length, code):
    response = change_password(technician, new_password="x" * length)

    assert response.json()["fieldErrors"] == {"newPassword": code}


def test_wrong_current_passwords_are_throttled(technician):
    for _ in range(10):
        change_password(technician, current_password="wrong")

    assert get_error(change_password(technician)) == (429, "too_many_attempts")
