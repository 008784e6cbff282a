import pytest

from tests.api_client import get_error

NEW_SECRET = {"password": "ppp-password", "profile": "50M"}


def test_connection_shows_the_session(admin, subscriber):
    connection = admin.get(f"/subscribers/{subscriber.id}/connection").json()

    expected = {"online": True, "uptime": "3h2m1s", "uptimeSec": 10921, "ip": "10.10.0.2"}
    assert connection.items() >= expected.items()


@pytest.mark.parametrize("version", ["6.49", "7.18"])
def test_subscriber_without_a_session_is_offline(admin, factory, fake, subscriber, version):
    fake.version = version
    factory.update(subscriber, ppp_username="budi")

    connection = admin.get(f"/subscribers/{subscriber.id}/connection").json()

    assert connection.items() >= {"online": False, "uptime": None, "ip": None}.items()


def test_radius_user_is_online_without_a_secret(admin, factory, fake, subscriber):
    factory.update(subscriber, ppp_username="budi")
    fake.add_session("budi")

    connection = admin.get(f"/subscribers/{subscriber.id}/connection").json()

    assert (connection["online"], connection["secret"]) == (True, None)


def test_assignee_sees_the_connection(technician, factory, subscriber):
    factory.create_ticket(subscriber_id=subscriber.id, assignee_id=technician.id)

    assert technician.get(f"/subscribers/{subscriber.id}/connection").json()["online"]


def test_other_technician_does_not_see_the_connection(technician, subscriber):
    assert technician.get(f"/subscribers/{subscriber.id}/connection").status_code == 404


@pytest.mark.parametrize(("status", "disabled"), [("active", "false"), ("isolated", "true")])
def test_created_secret_matches_the_status(
    change_connection, factory, fake, subscriber, status, disabled
):
    factory.update(subscriber, ppp_username="budi", status=status)

    assert change_connection("secret", **NEW_SECRET).status_code == 201
    assert fake.get_secret("budi").items() >= {**NEW_SECRET, "disabled": disabled}.items()


def test_existing_secret_is_never_overwritten(change_connection, fake):
    assert get_error(change_connection("secret", **NEW_SECRET)) == (409, "ppp_secret_exists")
    assert fake.get_secret("siti")["profile"] == "20M"


def test_profile_change_ends_the_session_and_is_logged(admin, fake, subscriber, list_events):
    admin.patch(f"/subscribers/{subscriber.id}/secret", {"profile": "50M"})

    assert fake.get_secret("siti")["profile"] == "50M"
    assert fake.list_sessions("siti") == []
    assert [event.changes for event in list_events()] == [{"profile": ["20M", "50M"]}]


@pytest.mark.usefixtures("isolation_profile")
@pytest.mark.parametrize(
    ("profile", "code"), [("absent", "ppp_profile_not_found"), ("isolir", "ppp_profile_reserved")]
)
def test_unusable_profile_is_refused(admin, subscriber, profile, code):
    response = admin.patch(f"/subscribers/{subscriber.id}/secret", {"profile": profile})

    assert response.json()["fieldErrors"] == {"profile": code}


def test_comment_is_never_written_back(change_connection, fake):
    fake.get_secret("siti")["comment"] = "Caf\udce9"

    assert change_connection("isolate").is_success
    assert fake.get_secret("siti")["comment"] == "Caf\udce9"


def test_profiles_are_listed_from_the_router(admin, router):
    profiles = admin.get(f"/routers/{router.id}/profiles").json()["profiles"]

    assert profiles == ["default", "10M", "20M", "50M", "isolir"]
