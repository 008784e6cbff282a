from collections.abc import Mapping
from datetime import datetime
from functools import cache, partial
from typing import Any

from sqlalchemy import Select, func, insert, select, update
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.errors import NotFoundError
from sambung.models.base import generate_id
from sambung.models.subscriber import (
    Subscriber,
    SubscriberEvent,
    SubscriberEventKind,
    SubscriberStatus,
)
from sambung.subscribers.access import build_visibility_condition, get_visible_subscriber
from sambung.subscribers.changes import (
    add_derived_columns,
    build_derived_columns,
    describe_changes,
    has_secret,
    load_reference_name,
    select_changed_values,
)
from sambung.subscribers.errors import SubscriberHasUnpaidInvoiceError, SubscriberStillIsolatedError
from sambung.subscribers.events import record_subscriber_event
from sambung.subscribers.numbers import generate_numbers, retire_numbers
from sambung.subscribers.queries import get_outstanding_balance
from sambung.subscribers.schemas import (
    SubscriberBulkUpdate,
    SubscriberChangeField,
    SubscriberCreate,
    SubscriberPinUpdate,
    SubscriberUpdate,
)
from sambung.subscribers.validation import check_references, validate_changes


def apply_changes(
    session: Session, subscriber: Subscriber, changes: Mapping[str, Any]
) -> dict[str, list[Any]]:
    """Set the validated `changes` on `subscriber`, and return their description for the log."""
    description = describe_changes(subscriber, changes, partial(load_reference_name, session))
    if "number" in changes:
        retire_numbers(session, {subscriber.number: subscriber.id})
    for column_name, value in add_derived_columns(subscriber, changes).items():
        setattr(subscriber, column_name, value)
    return description


def create_subscriber(
    session: Session, *, values: SubscriberCreate, actor: Actor, now: datetime
) -> Subscriber:
    subscriber = Subscriber(id=generate_id(), status=SubscriberStatus.ACTIVE, created_at=now)
    columns = values.model_dump()
    validate_changes(session, subscriber, select_changed_values(subscriber, columns))
    if values.number is None:
        columns |= {"number": generate_numbers(session, 1)[0], "is_number_generated": True}
    for column_name, value in (columns | build_derived_columns(columns)).items():
        setattr(subscriber, column_name, value)
    session.add(subscriber)
    session.flush()
    record_subscriber_event(
        session,
        subscriber_id=subscriber.id,
        kind=SubscriberEventKind.CREATED,
        actor_id=actor.id,
        now=now,
    )
    return subscriber


def update_subscriber(
    session: Session,
    *,
    subscriber_id: str,
    values: SubscriberUpdate,
    actor: Actor,
    is_secret_unblocked: bool,
    now: datetime,
) -> None:
    subscriber = get_visible_subscriber(session, actor=actor, subscriber_id=subscriber_id)
    changes = select_changed_values(subscriber, values.get_changes())
    if changes:
        validate_changes(session, subscriber, changes, is_secret_unblocked=is_secret_unblocked)
        record_subscriber_event(
            session,
            subscriber_id=subscriber.id,
            kind=SubscriberEventKind.UPDATED,
            actor_id=actor.id,
            changes=apply_changes(session, subscriber, changes),
            now=now,
        )


def update_subscribers(
    session: Session, *, values: SubscriberBulkUpdate, actor: Actor, now: datetime
) -> int:
    """Set the area or collector of all `values.subscriber_ids`, and return how many changed."""
    columns = values.get_changes()
    subscriber_ids = set(columns.pop("subscriber_ids"))
    check_references(session, columns)
    statement = select(Subscriber).where(
        Subscriber.id.in_(subscriber_ids), build_visibility_condition(actor)
    )
    subscribers = session.scalars(statement).all()
    if missing_ids := subscriber_ids - {subscriber.id for subscriber in subscribers}:
        raise NotFoundError(f"Subscriber {min(missing_ids)} does not exist")

    get_reference_name = cache(partial(load_reference_name, session))
    updated_count = 0
    for subscriber in subscribers:
        if changes := select_changed_values(subscriber, columns):
            record_subscriber_event(
                session,
                subscriber_id=subscriber.id,
                kind=SubscriberEventKind.UPDATED,
                actor_id=actor.id,
                changes=describe_changes(subscriber, changes, get_reference_name),
                now=now,
            )
            for column_name, value in changes.items():
                setattr(subscriber, column_name, value)
            updated_count += 1
    return updated_count


def set_missing_collectors(
    session: Session, *, subscriber_ids: Select[str], collector_id: str, actor: Actor, now: datetime
) -> int:
    """Give `collector_id` to those of `subscriber_ids` who have none, and return their count."""
    conditions = [
        Subscriber.id.in_(subscriber_ids),
        Subscriber.collector_id.is_(None),
        Subscriber.deleted_at.is_(None),
    ]
    changed_ids = session.scalars(select(Subscriber.id).where(*conditions)).all()
    if not changed_ids:
        return 0
    collector_name = load_reference_name(session, "collector_id", collector_id)
    insert_event = insert(SubscriberEvent).values(
        kind=SubscriberEventKind.UPDATED,
        actor_id=actor.id,
        changes={SubscriberChangeField.COLLECTOR: [None, collector_name]},
        created_at=now,
    )
    connection = session.connection()
    connection.execute(insert_event, [{"subscriber_id": changed_id} for changed_id in changed_ids])
    connection.execute(update(Subscriber).where(*conditions).values(collector_id=collector_id))
    return len(changed_ids)


def has_pin_change_after(session: Session, *, subscriber_id: str, instant: datetime) -> bool:
    statement = select(SubscriberEvent.changes).where(
        SubscriberEvent.subscriber_id == subscriber_id,
        func.coalesce(SubscriberEvent.captured_at, SubscriberEvent.created_at) > instant,
    )
    return any(SubscriberChangeField.PIN in changes for changes in session.scalars(statement))


def correct_pin(
    session: Session,
    *,
    subscriber_id: str,
    values: SubscriberPinUpdate,
    actor: Actor,
    captured_at: datetime,
    now: datetime,
) -> None:
    """Move the pin, unless someone moved it after `captured_at` while this write was queued."""
    subscriber = get_visible_subscriber(session, actor=actor, subscriber_id=subscriber_id)
    changes = select_changed_values(subscriber, {"lat": values.lat, "lng": values.lng})
    if not changes or has_pin_change_after(
        session, subscriber_id=subscriber_id, instant=captured_at
    ):
        return
    record_subscriber_event(
        session,
        subscriber_id=subscriber_id,
        kind=SubscriberEventKind.PIN_CORRECTED,
        actor_id=actor.id,
        changes=apply_changes(session, subscriber, changes),
        captured_at=captured_at,
        now=now,
    )


def delete_subscriber(session: Session, *, subscriber_id: str, actor: Actor, now: datetime) -> None:
    """Hide the subscriber and free its PPP username. Its number, invoices and tickets stay."""
    subscriber = get_visible_subscriber(session, actor=actor, subscriber_id=subscriber_id)
    if balance := get_outstanding_balance(session, subscriber_id):
        raise SubscriberHasUnpaidInvoiceError(
            f"Subscriber {subscriber_id} has an outstanding balance of {balance}"
        )
    # Isolation is temporary and must be undone. A terminated secret is meant to stay disabled.
    if subscriber.status is SubscriberStatus.ISOLATED and has_secret(subscriber):
        raise SubscriberStillIsolatedError(
            f"Subscriber {subscriber_id} is isolated; restore or terminate it before deleting it"
        )
    changes = select_changed_values(subscriber, {"router_id": None, "ppp_username": None})
    record_subscriber_event(
        session,
        subscriber_id=subscriber_id,
        kind=SubscriberEventKind.DELETED,
        actor_id=actor.id,
        changes=apply_changes(session, subscriber, changes),
        now=now,
    )
    subscriber.deleted_at = now
