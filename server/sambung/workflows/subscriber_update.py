"""An edit of a subscriber, which asks the router before it unlinks a secret that may be blocked."""

from sambung.auth.actor import Actor
from sambung.context import AppContext
from sambung.routers.errors import RouterUnreachableError
from sambung.routers.secret_writer import open_secret
from sambung.routers.subscriber_links import get_link, load_subscriber
from sambung.subscribers.changes import select_changed_values, unlinks_blocked_secret
from sambung.subscribers.schemas import SubscriberUpdate
from sambung.subscribers.service import update_subscriber


def confirm_secret_unblocked(
    context: AppContext, *, subscriber_id: str, values: SubscriberUpdate
) -> bool:
    """Return True if `values` unlinks a secret that the router reports as missing or unblocked."""
    subscriber = load_subscriber(context, subscriber_id)
    changes = select_changed_values(subscriber, values.get_changes())
    if not unlinks_blocked_secret(subscriber, changes):
        return False
    try:
        with open_secret(context, *get_link(subscriber)) as writer:
            secret = writer.find_secret()
            return secret is None or not writer.rules.is_blocked(secret)
    except RouterUnreachableError:
        return False


def edit_subscriber(
    context: AppContext, *, subscriber_id: str, values: SubscriberUpdate, actor: Actor
) -> None:
    is_unblocked = confirm_secret_unblocked(context, subscriber_id=subscriber_id, values=values)
    with context.database.write() as session:
        update_subscriber(
            session,
            subscriber_id=subscriber_id,
            values=values,
            actor=actor,
            is_secret_unblocked=is_unblocked,
            now=context.clock.now(),
        )
