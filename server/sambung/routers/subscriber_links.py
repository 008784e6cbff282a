"""The link from a subscriber to a PPP secret: its router and its username."""

from typing import NamedTuple

from sqlalchemy.orm import Session

from sambung.context import AppContext
from sambung.errors import NotFoundError
from sambung.models.subscriber import Subscriber
from sambung.routers.errors import (
    PppUsernameMissingError,
    RouterNotAssignedError,
    SubscriberLinkChangedError,
)


class SecretLink(NamedTuple):
    router_id: str
    ppp_username: str


def get_present_subscriber(session: Session, subscriber_id: str) -> Subscriber:
    subscriber = session.get(Subscriber, subscriber_id)
    if subscriber is None or subscriber.deleted_at is not None:
        raise NotFoundError(f"Subscriber {subscriber_id} does not exist")
    return subscriber


def load_subscriber(context: AppContext, subscriber_id: str) -> Subscriber:
    with context.database.read() as session:
        return get_present_subscriber(session, subscriber_id)


def find_link(subscriber: Subscriber) -> SecretLink | None:
    if subscriber.router_id is None or subscriber.ppp_username is None:
        return None
    return SecretLink(subscriber.router_id, subscriber.ppp_username)


def get_link(subscriber: Subscriber) -> SecretLink:
    if subscriber.router_id is None:
        raise RouterNotAssignedError(f"Subscriber {subscriber.id} has no router")
    if subscriber.ppp_username is None:
        raise PppUsernameMissingError(f"Subscriber {subscriber.id} has no pppUsername")
    return SecretLink(subscriber.router_id, subscriber.ppp_username)


def get_linked_subscriber(
    session: Session, subscriber_id: str, link: SecretLink | None
) -> Subscriber:
    """Return the subscriber, provided that it still has the `link` that was read earlier."""
    subscriber = get_present_subscriber(session, subscriber_id)
    if find_link(subscriber) != link:
        raise SubscriberLinkChangedError(
            f"The router or pppUsername of subscriber {subscriber_id} changed during the call"
        )
    return subscriber
