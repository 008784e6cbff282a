"""Puts a secret with an unfinished write back in line with its subscriber's status."""

import logging
from dataclasses import replace
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.context import AppContext
from sambung.models.router import SecretWriteIntent
from sambung.models.subscriber import Subscriber, SubscriberEventKind, SubscriberStatus
from sambung.routers.client import PppSecret
from sambung.routers.errors import (
    DefaultProfileRequiredError,
    IsolationProfileNotFoundError,
    RouterCommandRefusedError,
)
from sambung.routers.secret_writer import SecretWriter, load_secret_rules, open_secret
from sambung.subscribers.events import record_subscriber_event

# An overloaded router can apply a command after the call has timed out. An intent whose write has
# not been seen is therefore checked until it is this old.
LATE_WRITE_WINDOW = timedelta(minutes=1)

logger = logging.getLogger(__name__)


def get_required_status(session: Session, intent: SecretWriteIntent) -> SubscriberStatus:
    """A secret that no subscriber is linked to any more returns to its earlier state."""
    status = session.scalar(
        select(Subscriber.status).filter_by(
            router_id=intent.router_id, ppp_username=intent.ppp_username
        )
    )
    return status or SubscriberStatus(intent.previous_status)


def plan_rollback(
    writer: SecretWriter, secret: PppSecret, intent: SecretWriteIntent, status: SubscriberStatus
) -> PppSecret:
    # Starting from the earlier flag keeps the method by which a subscriber was isolated.
    return writer.plan_secret(replace(secret, is_disabled=intent.was_disabled), status)


def roll_back_write(
    context: AppContext, writer: SecretWriter, *, actor_id: str | None = None
) -> None:
    intent_key = (writer.router.id, writer.ppp_username)
    with context.database.read() as session:
        intent = session.get(SecretWriteIntent, intent_key)
        if intent is None:
            return
        status = get_required_status(session, intent)
        writer = replace(writer, rules=load_secret_rules(session, *intent_key))

    secret = writer.find_secret()
    target = plan_rollback(writer, secret, intent, status) if secret else None
    if secret is None or target is None or (target == secret and not intent.is_rollback_started):
        if context.clock.now() - intent.created_at >= LATE_WRITE_WINDOW:
            with context.database.write() as session:
                writer.record_completion(session, status)
        return

    with context.database.write() as session:
        session.get_one(SecretWriteIntent, intent_key).is_rollback_started = True
        writer.record_previous_profile(session, secret, target)
    writer.write_secret(secret, target)
    writer.complete_write(target)
    with context.database.write() as session:
        writer.record_completion(session, status)
        record_subscriber_event(
            session,
            subscriber_id=intent.subscriber_id,
            kind=SubscriberEventKind.ROUTER_CORRECTED,
            actor_id=actor_id,
            now=context.clock.now(),
        )


def roll_back_unfinished_writes(context: AppContext, router_id: str) -> None:
    """Roll back as many as one deadline allows; the next poll continues."""
    deadline = context.router_gateway.start_deadline()
    with context.database.read() as session:
        ppp_usernames = session.scalars(
            select(SecretWriteIntent.ppp_username).filter_by(router_id=router_id)
        ).all()
    for ppp_username in ppp_usernames:
        try:
            with open_secret(context, router_id, ppp_username, deadline) as writer:
                roll_back_write(context, writer)
        except (
            RouterCommandRefusedError,
            DefaultProfileRequiredError,
            IsolationProfileNotFoundError,
        ) as error:
            logger.warning("Secret %r was not rolled back: %s", ppp_username, error)
