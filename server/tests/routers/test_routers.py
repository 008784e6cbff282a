import stat

import pytest

from sambung.models.router import Router
from sambung.workflows.router_polling import poll_routers
from tests.api_client import get_error
from tests.fake_router import API_PASSWORD, Mode


@pytest.fixture
def create_router(admin, fake):
    return lambda **fields: admin.post("/routers", {"name": "Core", **fake.get_access(), **fields})


def test_created_router_is_reachable(create_router, admin):
    router_id = create_router().json()["id"]

    assert admin.get(f"/routers/{router_id}/status").json()["activeSessions"] == 1


def test_password_is_neither_returned_nor_stored_in_clear(create_router, context):
    response = create_router()

    with context.database.read() as session:
        api_secret_ref = session.get(Router, response.json()["id"]).api_secret_ref
    assert API_PASSWORD not in response.text + api_secret_ref
    assert api_secret_ref not in response.text


def test_key_file_is_private(create_router, config):
    create_router()

    assert stat.S_IMODE(config.encryption_key_path.stat().st_mode) == 0o600


def test_lost_key_is_reported_as_an_unreadable_password(admin, config, router):
    config.encryption_key_path.unlink()

    assert admin.get(f"/routers/{router.id}/status").json()["reason"] == "password_unreadable"


def test_router_name_is_unique_regardless_of_case(create_router):
    create_router(name="CORE")

    assert get_error(create_router()) == (409, "router_name_taken")


@pytest.mark.parametrize("host", ["localhost", "core-1.sambung.localhost", "127.0.0.2", "::1"])
def test_host_is_an_address_or_a_dns_name(create_router, host):
    assert create_router(host=host).json()["host"] == host


@pytest.mark.parametrize(
    "host", ["http://localhost", "localhost:8728", "127.0.0.256", "127.1", "a..b", "a b", "a" * 64]
)
def test_malformed_host_is_refused(create_router, host):
    assert create_router(host=host).json()["fieldErrors"] == {"host": "invalid"}


def test_default_profile_cannot_be_the_isolation_profile(create_router):
    response = create_router(isolationProfile="isolir", defaultProfile="isolir")

    assert get_error(response) == (422, "router_profiles_equal")


@pytest.mark.usefixtures("isolation_profile")
def test_empty_profile_clears_the_setting(admin, router):
    response = admin.patch(f"/routers/{router.id}", {"isolationProfile": ""})

    assert response.json()["isolationProfile"] is None


@pytest.mark.parametrize(
    "changes", [{"host": "localhost"}, {"port": 1}, {"useTls": True}, {"resetCertificate": True}]
)
def test_changed_address_needs_the_password(admin, router, changes):
    response = admin.patch(f"/routers/{router.id}", changes)

    assert response.json()["fieldErrors"] == {"apiPassword": "router_password_required"}


def test_unchanged_address_needs_no_password(admin, router):
    changes = {"name": "Renamed", "host": router.host, "port": router.port}

    assert admin.patch(f"/routers/{router.id}", changes).json()["name"] == "Renamed"


def test_changed_password_is_used_at_once(admin, router):
    admin.get(f"/routers/{router.id}/status")

    admin.patch(f"/routers/{router.id}", {"apiPassword": "mistyped"})

    assert admin.get(f"/routers/{router.id}/status").json()["reason"] == "login_rejected"


def test_connection_test_returns_the_board_and_profiles(admin, fake):
    result = admin.post("/routers/test", fake.get_access()).json()

    assert (result["boardName"], result["version"]) == ("RB4011iGS+", "7.18")
    assert "isolir" in result["profiles"]


def test_connection_test_uses_the_stored_password(admin, fake, router):
    body = {**fake.get_access(), "apiPassword": None, "routerId": router.id}

    assert admin.post("/routers/test", body).status_code == 200


def test_connection_test_never_sends_the_stored_password_elsewhere(admin, fake, router):
    body = {**fake.get_access(), "apiPassword": None, "routerId": router.id, "host": "localhost"}

    assert get_error(admin.post("/routers/test", body)) == (422, "router_password_required")
    assert fake.login_attempt_count == 0


@pytest.mark.usefixtures("subscriber")
def test_router_with_subscribers_cannot_be_deleted(admin, router):
    assert get_error(admin.delete(f"/routers/{router.id}")) == (409, "router_in_use")


def test_router_of_a_deleted_subscriber_can_be_deleted(
    admin, change_connection, context, fake, router, subscriber
):
    poll_routers(context)
    fake.mode = Mode.LOST_REPLY
    change_connection("isolate")
    admin.delete(f"/subscribers/{subscriber.id}")

    assert admin.delete(f"/routers/{router.id}").status_code == 204
    assert admin.get(f"/routers/{router.id}").status_code == 404


def test_deleted_router_stays_on_its_tickets_only(admin, context, factory, fake, router):
    ticket = factory.create_ticket(subscriber_id=None, router_id=router.id, type="maintenance")

    admin.delete(f"/routers/{router.id}")
    poll_routers(context)

    assert router.name in admin.get(f"/tickets/{ticket.id}").text
    assert admin.get("/routers").json()["items"] == []
    assert fake.login_attempt_count == 0


def test_name_of_a_deleted_router_is_free(create_router, admin, factory, router):
    factory.create_ticket(subscriber_id=None, router_id=router.id, type="maintenance")
    admin.delete(f"/routers/{router.id}")

    assert create_router(name=router.name).status_code == 201


def test_status_filter_keeps_the_counts(admin, factory):
    for name, status in {"b": "online", "C": "offline", "A": "online"}.items():
        factory.create_router(name=name, last_status=status)

    page = admin.get("/routers", params={"status": "online"}).json()

    assert [item["name"] for item in page["items"]] == ["A", "b"]
    assert (page["onlineCount"], page["offlineCount"]) == (2, 1)
