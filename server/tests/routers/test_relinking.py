"""Changing the PPP username of a subscriber who is isolated."""

import pytest

from tests.api_client import get_error
from tests.fake_router import Mode


@pytest.fixture
def mistyped_subscriber(factory, router):
    return factory.create_subscriber(status="isolated", router_id=router.id, ppp_username="sitti")


def patch_username(admin, subscriber, ppp_username):
    return admin.patch(f"/subscribers/{subscriber.id}", {"pppUsername": ppp_username})


def test_username_without_a_secret_can_be_corrected(admin, mistyped_subscriber):
    subscriber = patch_username(admin, mistyped_subscriber, "siti").json()

    assert (subscriber["pppUsername"], subscriber["status"]) == ("siti", "isolated")


def test_username_of_an_enabled_secret_can_be_corrected(admin, fake, mistyped_subscriber):
    fake.add_secret("sitti")

    assert patch_username(admin, mistyped_subscriber, "siti").status_code == 200


def test_subscriber_without_a_secret_can_be_linked_from_the_router(
    admin, router, mistyped_subscriber
):
    body = {"pppUsername": "siti", "subscriberId": mistyped_subscriber.id}

    assert admin.post(f"/routers/{router.id}/secrets/link", body).status_code == 204


@pytest.mark.usefixtures("isolation_profile")
def test_username_of_a_blocked_secret_is_kept(admin, subscriber, change_connection):
    change_connection("isolate")

    assert get_error(patch_username(admin, subscriber, "ani")) == (409, "subscriber_secret_blocked")


def test_username_is_kept_while_the_router_is_unreachable(admin, fake, mistyped_subscriber):
    fake.mode = Mode.DOWN

    response = patch_username(admin, mistyped_subscriber, "siti")

    assert get_error(response) == (409, "subscriber_secret_blocked")
