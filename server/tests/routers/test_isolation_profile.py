import pytest

from tests.api_client import get_error

pytestmark = pytest.mark.usefixtures("isolation_profile")


def get_state(fake):
    return fake.get_secret("siti")["profile"], fake.is_disabled("siti")


def test_isolate_switches_the_profile_and_ends_the_session(change_connection, fake):
    change_connection("isolate")

    assert get_state(fake) == ("isolir", False)
    assert fake.list_sessions("siti") == []


def test_client_that_redials_at_once_is_no_failure(change_connection, fake):
    def redial(command):
        if command.path == "/ppp/active/remove":
            fake.add_session("siti")

    fake.on_command = redial

    assert change_connection("isolate").json()["status"] == "isolated"


def test_secret_with_its_own_address_is_disabled_instead(change_connection, fake):
    fake.get_secret("siti")["remote-address"] = "10.0.0.9"

    change_connection("isolate")

    assert get_state(fake) == ("20M", True)


def test_restore_returns_the_previous_profile_and_ends_the_session(change_connection, fake):
    change_connection("isolate")
    fake.add_session("siti")

    change_connection("restore")

    assert get_state(fake) == ("20M", False)
    assert fake.list_sessions("siti") == []


def test_second_isolation_keeps_the_previous_profile(change_connection, fake):
    change_connection("isolate", reason="unpaid")
    change_connection("isolate", reason="other")

    change_connection("restore")

    assert get_state(fake) == ("20M", False)


def test_isolation_profile_is_never_recorded_as_the_previous_one(change_connection, fake):
    fake.get_secret("siti")["profile"] = "isolir"
    change_connection("isolate")

    change_connection("restore")

    assert get_state(fake) == ("10M", False)


def test_restore_works_after_the_router_setting_was_cleared(
    change_connection, fake, factory, router
):
    change_connection("isolate")
    factory.update(router, isolation_profile=None)

    change_connection("restore")

    assert get_state(fake) == ("20M", False)


def test_subscriber_imported_as_isolated_gets_the_default_profile(
    change_connection, fake, factory, subscriber
):
    factory.update(subscriber, status="isolated")
    fake.get_secret("siti")["profile"] = "isolir"

    change_connection("restore")

    assert get_state(fake) == ("10M", False)


def test_deleted_previous_profile_is_replaced_by_the_default(change_connection, fake):
    change_connection("isolate")
    fake.profiles.remove_row(fake.profiles.find_rows(name="20M")[0][".id"])

    change_connection("restore")

    assert get_state(fake) == ("10M", False)


def test_restore_without_any_known_profile_is_refused(
    change_connection, fake, factory, router, subscriber
):
    factory.update(router, default_profile=None)
    factory.update(subscriber, status="isolated")
    fake.get_secret("siti")["profile"] = "isolir"

    assert get_error(change_connection("restore")) == (409, "default_profile_required")


def test_isolation_profile_that_the_router_lacks_is_reported(change_connection, factory, router):
    factory.update(router, isolation_profile="mistyped")

    assert get_error(change_connection("isolate")) == (409, "isolation_profile_not_found")


def test_terminate_disables_an_isolated_secret(change_connection, fake):
    change_connection("isolate")

    change_connection("terminate", reason="Moved away")

    assert fake.is_disabled("siti")


def test_reactivate_undoes_an_earlier_isolation_too(change_connection, fake):
    change_connection("isolate")
    change_connection("terminate", reason="Moved away")

    change_connection("reactivate")

    assert get_state(fake) == ("20M", False)


def test_profile_change_during_isolation_waits_for_the_restore(
    change_connection, admin, fake, subscriber
):
    change_connection("isolate")

    secret = admin.patch(f"/subscribers/{subscriber.id}/secret", {"profile": "50M"}).json()
    change_connection("restore")

    assert (secret["profile"], secret["profileAfterRestore"]) == ("isolir", "50M")
    assert get_state(fake) == ("50M", False)
