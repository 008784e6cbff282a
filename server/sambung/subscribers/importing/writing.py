"""The bulk statements that store an import's subscribers and their events."""

from datetime import datetime
from typing import Any

from sqlalchemy import bindparam, insert, update
from sqlalchemy.orm import Session

from sambung.models.subscriber import Subscriber, SubscriberEvent, SubscriberEventKind
from sambung.models.subscriber_trigrams import index_subscribers
from sambung.subscribers.changes import SEARCHED_COLUMNS, build_derived_columns
from sambung.subscribers.importing.planning import ImportOutcome, RowOutcome
from sambung.subscribers.importing.schemas import ImportAction
from sambung.subscribers.numbers import generate_numbers, retire_numbers


def update_subscribers(session: Session, outcomes: list[RowOutcome]) -> None:
    """Run one statement in row order, since a row may take a username that an earlier one left."""
    column_names = {*SEARCHED_COLUMNS, *(name for item in outcomes for name in item.values)}
    parameters: list[dict[str, Any]] = []
    owner_id_by_former_number = {}
    for outcome in outcomes:
        values = {name: outcome.get_value(name) for name in column_names}
        is_renumbered = "number" in outcome.values
        if outcome.stored and is_renumbered:
            owner_id_by_former_number[outcome.stored.number] = outcome.subscriber_id
        values["is_number_generated"] = (
            outcome.get_value("is_number_generated") and not is_renumbered
        )
        parameters.append(
            {**values, **build_derived_columns(values), "subscriber_id": outcome.subscriber_id}
        )
    statement = update(Subscriber).where(Subscriber.id == bindparam("subscriber_id"))
    session.connection().execute(statement, parameters)
    retire_numbers(session, owner_id_by_former_number)


def insert_subscribers(
    session: Session, outcomes: list[RowOutcome], *, reserved_numbers: set[str], now: datetime
) -> None:
    missing_count = sum(outcome.values["number"] is None for outcome in outcomes)
    numbers = iter(generate_numbers(session, missing_count, reserved_numbers=reserved_numbers))
    parameters = []
    for outcome in outcomes:
        values = outcome.values | {
            "id": outcome.subscriber_id,
            "number": outcome.values["number"] or next(numbers),
            "is_number_generated": outcome.values["number"] is None,
            "created_at": now,
        }
        parameters.append(values | build_derived_columns(values))
    session.connection().execute(insert(Subscriber), parameters)


def write_subscribers(
    session: Session, *, outcome: ImportOutcome, actor_id: str, now: datetime
) -> None:
    updated = outcome.list_rows(ImportAction.UPDATE)
    created = outcome.list_rows(ImportAction.CREATE)
    if updated:
        update_subscribers(session, updated)
    if created:
        # Rejected rows reserve their numbers too, so that they can be corrected and imported.
        reserved_numbers = {item.row.values.get("number", "") for item in outcome.rows}
        insert_subscribers(session, created, reserved_numbers=reserved_numbers, now=now)
    written_ids = [item.subscriber_id for item in (*updated, *created)]
    index_subscribers(session.connection(), Subscriber.id.in_(written_ids))
    events = [
        {
            "subscriber_id": item.subscriber_id,
            "kind": SubscriberEventKind.IMPORTED,
            "actor_id": actor_id,
            "changes": item.description,
            "created_at": now,
        }
        for item in (*updated, *created)
    ]
    if events:
        session.connection().execute(insert(SubscriberEvent), events)
