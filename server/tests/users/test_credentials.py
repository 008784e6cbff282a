import pytest

from tests.api_client import get_error
from tests.auth.login_requests import fail_logins, log_in


def test_reset_without_a_body_issues_a_generated_password(admin, technician, client):
    credentials = admin.post(f"/users/{technician.id}/reset-password").json()

    assert log_in(client, credentials["username"], credentials["password"]).status_code == 200


def test_reset_replaces_the_password_with_a_typed_one(admin, technician, client):
    admin.post(f"/users/{technician.id}/reset-password", {"password": "typed-password"})

    assert log_in(client, technician.user.username, "typed-password").status_code == 200
    assert log_in(client, technician.user.username).status_code == 401


def test_reset_lifts_the_login_throttle(admin, technician, client):
    fail_logins(client, technician.user.username, 10)

    password = admin.post(f"/users/{technician.id}/reset-password").json()["password"]

    assert log_in(client, technician.user.username, password).status_code == 200


def test_revoking_sessions_keeps_the_password(admin, technician, client):
    admin.post(f"/users/{technician.id}/revoke-sessions")

    assert log_in(client, technician.user.username).status_code == 200


@pytest.mark.parametrize("action", ["reset-password", "revoke-sessions"])
class TestSessionRevocation:
    def test_ends_the_sessions_of_the_user(self, admin, technician, action):
        admin.post(f"/users/{technician.id}/{action}")

        assert get_error(technician.get("/auth/session")) == (401, "session_expired")

    def test_on_own_account_keeps_only_the_requesting_session(self, admin, sign_in, action):
        lost_phone = sign_in(admin.user)

        admin.post(f"/users/{admin.id}/{action}")

        assert admin.get("/auth/session").status_code == 200
        assert lost_phone.get("/auth/session").status_code == 401

    def test_for_an_unknown_user_returns_404(self, admin, action):
        assert get_error(admin.post(f"/users/unknown/{action}")) == (404, "not_found")
