"""What the server remembers about PPP secrets: previous profiles and unfinished writes."""

from datetime import datetime

from sqlalchemy import bindparam, delete
from sqlalchemy.orm import Session

from sambung.models.router import ProfileSwitch, SecretWriteIntent
from sambung.models.subscriber import Subscriber
from sambung.routers.client import PppSecret

DELETE_STATEMENT_BY_MODEL = {
    model: delete(model)
    .where(
        model.router_id == bindparam("router_id"), model.ppp_username == bindparam("ppp_username")
    )
    .execution_options(synchronize_session=False)
    for model in (ProfileSwitch, SecretWriteIntent)
}


def record_intent(
    session: Session, *, router_id: str, secret: PppSecret, subscriber: Subscriber, now: datetime
) -> bool:
    """Return whether the intent is new. An earlier one keeps the state from before its write."""
    intent = session.get(SecretWriteIntent, (router_id, secret.name))
    if intent is not None:
        intent.created_at = now
        return False
    session.add(
        SecretWriteIntent(
            router_id=router_id,
            ppp_username=secret.name,
            subscriber_id=subscriber.id,
            previous_status=subscriber.status.value,
            was_disabled=secret.is_disabled,
            created_at=now,
        )
    )
    return True


def record_profile_switch(
    session: Session,
    *,
    router_id: str,
    ppp_username: str,
    previous_profile: str,
    isolation_profile: str,
) -> None:
    session.merge(
        ProfileSwitch(
            router_id=router_id,
            ppp_username=ppp_username,
            previous_profile=previous_profile,
            isolation_profile=isolation_profile,
        )
    )


def delete_record(
    session: Session,
    model: type[ProfileSwitch | SecretWriteIntent],
    *,
    router_id: str,
    ppp_username: str,
) -> None:
    parameters = {"router_id": router_id, "ppp_username": ppp_username}
    session.execute(DELETE_STATEMENT_BY_MODEL[model], parameters)
