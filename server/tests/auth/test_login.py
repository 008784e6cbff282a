from unittest.mock import patch

from sqlalchemy import select

from sambung.auth.passwords import PASSWORD_CONTEXT
from sambung.models.user import AuthSession
from tests.api_client import get_error
from tests.auth.login_requests import log_in


def test_token_from_login_opens_the_session(client, factory):
    user = factory.create_user()
    token = log_in(client, user.username).json()["token"]

    response = client.get("/auth/session", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["user"]["id"] == user.id


def test_username_ignores_case_and_surrounding_spaces(client, factory):
    factory.create_user(username="agus")

    assert log_in(client, " Agus ").status_code == 200


def test_wrong_password_returns_invalid_credentials(client, factory):
    user = factory.create_user()

    assert get_error(log_in(client, user.username, "wrong")) == (401, "invalid_credentials")


def test_unknown_user_gets_the_response_of_a_wrong_password(client, factory):
    user = factory.create_user()

    assert log_in(client, "nobody").content == log_in(client, user.username, "wrong").content


def test_unknown_user_costs_one_hash_verification(client):
    with patch.object(PASSWORD_CONTEXT, "verify", wraps=PASSWORD_CONTEXT.verify) as verify:
        log_in(client, "nobody")

    assert verify.call_count == 1


def test_deactivated_account_returns_account_disabled(client, factory):
    user = factory.create_user(active=False)

    assert get_error(log_in(client, user.username)) == (403, "account_disabled")


def test_wrong_password_does_not_reveal_a_deactivation(client, factory):
    user = factory.create_user(active=False)

    assert get_error(log_in(client, user.username, "wrong")) == (401, "invalid_credentials")


def test_token_is_stored_only_as_a_hash(client, context, factory):
    token = log_in(client, factory.create_user().username).json()["token"]

    with context.database.read() as session:
        assert token not in str(session.execute(select(AuthSession.__table__)).one())


def test_login_records_when_the_user_was_last_seen(client, clock, factory):
    user = factory.create_user()

    log_in(client, user.username)

    assert factory.reload(user).last_seen_at == clock.now()


def test_validation_error_does_not_echo_the_password(client):
    response = log_in(client, "agus", "secret" * 30)

    assert response.json()["fieldErrors"] == {"password": "too_long"}
    assert "secret" not in response.text
