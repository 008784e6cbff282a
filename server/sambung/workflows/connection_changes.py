"""Isolate, restore, terminate and reactivate.

Under the secret's lock, each commits an intent, writes to the router, reads back, and then commits
the status. An intent that is left over is rolled back by `connection_rollback`.

Each function returns whether it changed the subscriber, and must be called outside a transaction.
`is_still_due` is called in both transactions; if it returns False, nothing changes.
"""

from contextlib import suppress
from datetime import date

from sambung.billing.isolation_policies import check_deferral_date
from sambung.context import AppContext
from sambung.errors import NotFoundError
from sambung.models.subscriber import IsolationReason, SubscriberEventKind, SubscriberStatus
from sambung.routers.client import PppSecret
from sambung.routers.errors import (
    IsolationProfileNotFoundError,
    RouterCommandRefusedError,
    RouterUnreachableError,
    SubscriberLinkChangedError,
)
from sambung.routers.secret_records import record_intent
from sambung.routers.secret_writer import SecretWriter, open_secret
from sambung.routers.subscriber_links import (
    SecretLink,
    find_link,
    get_link,
    get_linked_subscriber,
    load_subscriber,
)
from sambung.workflows.connection_rollback import roll_back_write
from sambung.workflows.connection_transitions import DueCheck, Transition


def isolate_subscriber(
    context: AppContext,
    *,
    subscriber_id: str,
    reason: IsolationReason,
    actor_id: str | None,
    is_still_due: DueCheck | None = None,
) -> bool:
    transition = Transition(
        subscriber_id=subscriber_id,
        actor_id=actor_id,
        event_kind=SubscriberEventKind.ISOLATED,
        status=SubscriberStatus.ISOLATED,
        forbidden_status=SubscriberStatus.TERMINATED,
        requires_link=True,
        requires_secret=True,
        isolation_reason=reason,
        is_still_due=is_still_due,
    )
    return run_transition(context, transition)


def restore_subscriber(
    context: AppContext,
    *,
    subscriber_id: str,
    actor_id: str | None,
    deferred_until: date | None = None,
    is_still_due: DueCheck | None = None,
) -> bool:
    if deferred_until is not None:
        with context.database.read() as session:
            check_deferral_date(session, deferred_until, context.clock.now())
    transition = Transition(
        subscriber_id=subscriber_id,
        actor_id=actor_id,
        event_kind=SubscriberEventKind.RESTORED,
        status=SubscriberStatus.ACTIVE,
        forbidden_status=SubscriberStatus.TERMINATED,
        requires_secret=True,
        deferred_until=deferred_until,
        is_still_due=is_still_due,
    )
    return run_transition(context, transition)


def terminate_subscriber(
    context: AppContext, *, subscriber_id: str, reason: str, actor_id: str
) -> bool:
    transition = Transition(
        subscriber_id=subscriber_id,
        actor_id=actor_id,
        event_kind=SubscriberEventKind.TERMINATED,
        status=SubscriberStatus.TERMINATED,
        note=reason,
    )
    return run_transition(context, transition)


def reactivate_subscriber(context: AppContext, *, subscriber_id: str, actor_id: str) -> bool:
    transition = Transition(
        subscriber_id=subscriber_id,
        actor_id=actor_id,
        event_kind=SubscriberEventKind.REACTIVATED,
        status=SubscriberStatus.ACTIVE,
        forbidden_status=SubscriberStatus.ISOLATED,
    )
    return run_transition(context, transition)


def run_transition(context: AppContext, transition: Transition) -> bool:
    subscriber = load_subscriber(context, transition.subscriber_id)
    if not transition.is_needed(subscriber):
        return False
    link = get_link(subscriber) if transition.requires_link else find_link(subscriber)
    if link is None:
        return commit_status(context, transition, link)

    with open_secret(context, *link) as writer:
        secret = writer.get_secret() if transition.requires_secret else writer.find_secret()
        if secret is None:
            return commit_status(context, transition, link)
        if not change_secret(context, transition, writer, secret):
            return False
        try:
            is_changed = commit_status(context, transition, link, writer)
        except (NotFoundError, SubscriberLinkChangedError):
            attempt_rollback(context, writer)
            raise
        if not is_changed:
            attempt_rollback(context, writer)
        return is_changed


def change_secret(
    context: AppContext, transition: Transition, writer: SecretWriter, secret: PppSecret
) -> bool:
    """Commit the intent, then write and read back. Return False if the transition is not due."""
    link = SecretLink(writer.router.id, writer.ppp_username)
    target = writer.plan_secret(secret, transition.status)
    with context.database.write() as session:
        subscriber = get_linked_subscriber(session, transition.subscriber_id, link)
        if not transition.is_due(session, subscriber):
            return False
        is_first_intent = record_intent(
            session,
            router_id=link.router_id,
            secret=secret,
            subscriber=subscriber,
            now=context.clock.now(),
        )
        writer.record_previous_profile(session, secret, target)

    try:
        writer.write_secret(secret, target)
    except (RouterCommandRefusedError, IsolationProfileNotFoundError):
        # The router changed nothing, so this call leaves nothing to roll back.
        if is_first_intent:
            with context.database.write() as session:
                writer.clear_intent(session)
        raise
    writer.complete_write(target)
    return True


def commit_status(
    context: AppContext,
    transition: Transition,
    link: SecretLink | None,
    writer: SecretWriter | None = None,
) -> bool:
    with context.database.write() as session:
        subscriber = get_linked_subscriber(session, transition.subscriber_id, link)
        if not transition.is_due(session, subscriber):
            return False
        if writer is not None:
            writer.record_completion(session, transition.status)
        transition.apply(session, subscriber, context.clock.now())
        return True


def attempt_rollback(context: AppContext, writer: SecretWriter) -> None:
    # On failure the intent stays, and the next poll repeats the rollback.
    with suppress(RouterUnreachableError):
        roll_back_write(context, writer)
