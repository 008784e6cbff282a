import pytest

from sambung.workflows.router_polling import poll_routers
from tests.api_client import get_error
from tests.fake_router import Mode


@pytest.fixture
def lose_reply(change_connection, fake):
    """Return a function that runs an action whose write the router applies but does not answer."""

    def change_without_reply(action, **body):
        fake.mode = Mode.LOST_REPLY
        assert get_error(change_connection(action, **body)) == (504, "router_unreachable")
        fake.mode = Mode.OK

    return change_without_reply


def test_poll_unblocks_a_subscriber_whose_isolation_failed(lose_reply, context, fake, list_events):
    lose_reply("isolate")
    assert fake.is_disabled("siti")

    poll_routers(context)

    assert not fake.is_disabled("siti")
    assert [event.kind for event in list_events()] == ["router_corrected"]


@pytest.mark.usefixtures("isolation_profile")
def test_poll_returns_the_previous_profile(lose_reply, context, fake):
    lose_reply("isolate")

    poll_routers(context)

    assert fake.get_secret("siti")["profile"] == "20M"


@pytest.mark.usefixtures("isolation_profile")
def test_repeated_isolation_keeps_the_previous_profile(lose_reply, change_connection, fake):
    lose_reply("isolate")
    change_connection("isolate")

    change_connection("restore")

    assert fake.get_secret("siti")["profile"] == "20M"


def test_poll_blocks_a_subscriber_whose_restore_failed(
    lose_reply, change_connection, context, fake
):
    change_connection("isolate")
    lose_reply("restore")
    fake.add_session("siti")

    poll_routers(context)

    assert fake.is_disabled("siti")
    assert fake.list_sessions("siti") == []


@pytest.mark.usefixtures("isolation_profile")
def test_failed_termination_returns_to_isolation_by_profile(
    lose_reply, change_connection, context, fake
):
    change_connection("isolate")
    lose_reply("terminate", reason="Moved away")

    poll_routers(context)

    assert (fake.get_secret("siti")["profile"], fake.is_disabled("siti")) == ("isolir", False)


def test_rollback_waits_until_the_router_is_reachable(lose_reply, context, clock, fake):
    lose_reply("isolate")
    fake.mode = Mode.DOWN
    clock.advance(hours=1)
    poll_routers(context)
    fake.mode = Mode.OK

    poll_routers(context)

    assert not fake.is_disabled("siti")


@pytest.mark.usefixtures("isolation_profile")
def test_interrupted_rollback_still_ends_the_isolated_session(lose_reply, context, fake):
    lose_reply("isolate")
    fake.mode = Mode.LOST_REPLY
    poll_routers(context)
    fake.mode = Mode.OK
    assert fake.list_sessions("siti")

    poll_routers(context)

    assert fake.list_sessions("siti") == []


def test_write_that_the_router_applies_late_is_rolled_back(lose_reply, context, clock, fake):
    lose_reply("isolate")
    fake.get_secret("siti")["disabled"] = "false"
    poll_routers(context)
    fake.get_secret("siti")["disabled"] = "true"
    clock.advance(seconds=30)

    poll_routers(context)

    assert not fake.is_disabled("siti")


def test_write_that_was_never_applied_keeps_the_session(lose_reply, context, fake):
    lose_reply("isolate")
    fake.get_secret("siti")["disabled"] = "false"

    poll_routers(context)

    assert len(fake.list_sessions("siti")) == 1


def test_intent_of_a_write_that_was_never_applied_expires(lose_reply, context, clock, fake):
    lose_reply("isolate")
    fake.get_secret("siti")["disabled"] = "false"
    clock.advance(minutes=1)
    poll_routers(context)
    fake.get_secret("siti")["disabled"] = "true"

    poll_routers(context)

    assert fake.is_disabled("siti")


@pytest.mark.parametrize("mode", [Mode.DOWN, Mode.READ_ONLY, Mode.LOST_REPLY])
def test_poll_leaves_a_later_manual_edit_alone(change_connection, context, fake, mode):
    fake.mode = mode
    change_connection("isolate")
    fake.mode = Mode.OK
    poll_routers(context)
    fake.get_secret("siti")["disabled"] = "true"

    poll_routers(context)

    assert fake.is_disabled("siti")


def test_secret_is_unblocked_after_the_username_was_edited(
    lose_reply, context, admin, fake, subscriber
):
    lose_reply("isolate")
    assert admin.patch(f"/subscribers/{subscriber.id}", {"pppUsername": "other"}).is_success

    poll_routers(context)

    assert not fake.is_disabled("siti")


def test_secret_follows_the_subscriber_that_took_it_over(
    lose_reply, context, factory, fake, router, subscriber
):
    lose_reply("isolate")
    factory.update(subscriber, ppp_username=None)
    factory.create_subscriber(router_id=router.id, ppp_username="siti", status="terminated")

    poll_routers(context)

    assert fake.is_disabled("siti")


def test_username_edit_during_the_write_undoes_it(change_connection, factory, fake, subscriber):
    def edit_username(command):
        if command.path == "/ppp/secret/set":
            factory.update(subscriber, ppp_username="other")

    fake.on_command = edit_username

    assert get_error(change_connection("isolate")) == (409, "subscriber_link_changed")
    assert factory.reload(subscriber).status == "active"
    assert not fake.is_disabled("siti")
