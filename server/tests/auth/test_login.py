from tests.api_client import get_error
from tests.factory import PASSWORD


def log_in(client, username, password=PASSWORD):
    return client.post("/auth/login", json={"username": username, "password": password})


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
