from tests.api_client import get_error


def test_unknown_token_returns_session_expired(client):
    response = client.get("/auth/session", headers={"Authorization": "Bearer unknown"})

    assert get_error(response) == (401, "session_expired")


def test_session_ends_after_30_days_unused(technician, clock):
    clock.advance(days=30)

    assert get_error(technician.get("/auth/session")) == (401, "session_expired")


def test_use_extends_the_session(technician, clock):
    clock.advance(days=29)
    technician.get("/auth/session")
    clock.advance(days=29)

    assert technician.get("/auth/session").status_code == 200


def test_use_updates_when_the_user_was_last_seen(technician, clock, factory):
    clock.advance(hours=1)

    technician.get("/auth/session")

    assert factory.reload(technician.user).last_seen_at == clock.now()


def test_logout_ends_the_session(technician):
    technician.post("/auth/logout")

    assert get_error(technician.get("/auth/session")) == (401, "session_expired")


def test_logout_keeps_the_other_sessions(technician, sign_in):
    second_phone = sign_in(technician.user)

    technician.post("/auth/logout")

    assert second_phone.get("/auth/session").status_code == 200
