"""Fixes for a secret without a subscriber: link it to one, or import it as a new one."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.context import AppContext
from sambung.errors import ValidationFailedError
from sambung.models.subscriber import (
    IsolationReason,
    Subscriber,
    SubscriberEventKind,
    SubscriberStatus,
)
from sambung.routers.client import PppSecret
from sambung.routers.mismatch_schemas import (
    SecretImportRequest,
    SecretImportResponse,
    SecretLinkRequest,
)
from sambung.routers.mismatches import SecretInventory
from sambung.routers.secret_writer import open_secret
from sambung.subscribers.schemas import MAX_TEXT_LENGTHS, SubscriberCreate, SubscriberUpdate
from sambung.subscribers.service import create_subscriber
from sambung.subscribers.status import set_subscriber_status
from sambung.workflows.subscriber_update import edit_subscriber

REPLACEMENT_CHARACTER = "\ufffd"


def is_valid_username(name: str) -> bool:
    """Return whether a subscriber can store `name` exactly as the router has it."""
    return (
        len(name) <= MAX_TEXT_LENGTHS["ppp_username"]
        and name == name.strip()
        and name.isprintable()
        and REPLACEMENT_CHARACTER not in name
    )


def link_secret(
    context: AppContext, *, router_id: str, values: SecretLinkRequest, actor: Actor
) -> None:
    """Leave the secret as it is; if its state differs from the status, the check lists that."""
    if not is_valid_username(values.ppp_username):
        raise ValidationFailedError({"pppUsername": "invalid"})
    with open_secret(context, router_id, values.ppp_username) as writer:
        secret = writer.get_secret()
    update = SubscriberUpdate(router_id=router_id, ppp_username=secret.name)
    edit_subscriber(context, subscriber_id=values.subscriber_id, values=update, actor=actor)


def build_subscriber_values(
    router_id: str, secret: PppSecret, values: SecretImportRequest
) -> SubscriberCreate:
    comment_name = " ".join(secret.comment.split()) if values.name_source == "comment" else ""
    return SubscriberCreate(
        name=comment_name[: MAX_TEXT_LENGTHS["name"]] or secret.name,
        notes=secret.comment[: MAX_TEXT_LENGTHS["notes"]],
        plan_id=values.plan_id,
        router_id=router_id,
        ppp_username=secret.name,
    )


def import_secrets(
    session: Session,
    *,
    inventory: SecretInventory,
    values: SecretImportRequest,
    actor: Actor,
    now: datetime,
) -> SecretImportResponse:
    """Create a subscriber for each secret. A blocked secret's subscriber is isolated as unpaid."""
    router_id = inventory.router.id
    linked_names = set(
        session.scalars(select(Subscriber.ppp_username).filter_by(router_id=router_id))
    )
    response = SecretImportResponse(imported_count=0, isolated_count=0, skipped_usernames=[])
    for name in dict.fromkeys(values.ppp_usernames):
        secret = inventory.secrets_by_name.get(name)
        if secret is None or name in linked_names or not is_valid_username(name):
            response.skipped_usernames.append(name)
            continue
        subscriber = create_subscriber(
            session, values=build_subscriber_values(router_id, secret, values), actor=actor, now=now
        )
        response.imported_count += 1
        if inventory.is_blocked(secret):
            set_subscriber_status(
                session,
                subscriber=subscriber,
                status=SubscriberStatus.ISOLATED,
                isolation_reason=IsolationReason.UNPAID,
                event_kind=SubscriberEventKind.IMPORTED,
                actor_id=actor.id,
                now=now,
            )
            response.isolated_count += 1
    return response
