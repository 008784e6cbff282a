"""Differences between a subscriber and new column values, for edits and imports alike."""

from collections.abc import Callable, Mapping
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Row
from sqlalchemy.orm import Session

from sambung.models.plan import Plan
from sambung.models.router import Router
from sambung.models.subscriber import Subscriber, SubscriberStatus
from sambung.models.user import User
from sambung.names import normalize_name
from sambung.phones import format_local_phone
from sambung.subscribers.search import build_search_text

# An entity, or a result row with the same attributes.
StoredSubscriber = Subscriber | Row[*tuple[Any, ...]]
# Takes a foreign key's column name and value.
ReferenceNameGetter = Callable[[str, str], str]

SEARCHED_COLUMNS = ("name", "number", "phone", "address", "ppp_username")
SECRET_COLUMNS = {"router_id", "ppp_username"}


def select_changed_values(
    subscriber: StoredSubscriber, values: Mapping[str, Any]
) -> dict[str, Any]:
    return {name: value for name, value in values.items() if getattr(subscriber, name) != value}


def build_derived_columns(values: Mapping[str, Any]) -> dict[str, str]:
    """Return the columns that are computed from the `SEARCHED_COLUMNS` in `values`."""
    return {
        "normalized_name": normalize_name(values["name"]),
        "search_text": build_search_text(**{name: values[name] for name in SEARCHED_COLUMNS}),
    }


def add_derived_columns(subscriber: StoredSubscriber, changes: Mapping[str, Any]) -> dict[str, Any]:
    current_values = {name: getattr(subscriber, name) for name in SEARCHED_COLUMNS}
    columns = {**changes, **build_derived_columns({**current_values, **changes})}
    if "number" in changes:
        columns["is_number_generated"] = False
    return columns


def has_secret(subscriber: StoredSubscriber) -> bool:
    return subscriber.router_id is not None and subscriber.ppp_username is not None


def unlinks_blocked_secret(subscriber: StoredSubscriber, changes: Mapping[str, Any]) -> bool:
    """Return whether `changes` would leave a blocked PPP secret that no restore can reach."""
    is_blocked = subscriber.status is not SubscriberStatus.ACTIVE and has_secret(subscriber)
    return is_blocked and not SECRET_COLUMNS.isdisjoint(changes)


def load_reference_name(session: Session, column_name: str, entity_id: str) -> str:
    if column_name == "plan_id":
        return session.get_one(Plan, entity_id).name
    if column_name == "router_id":
        return session.get_one(Router, entity_id).name
    return session.get_one(User, entity_id).display_name


def format_pin(lat: float | None, lng: float | None) -> str | None:
    return None if lat is None or lng is None else f"{lat:.6f}, {lng:.6f}"


def describe_changes(
    subscriber: StoredSubscriber,
    changes: Mapping[str, Any],
    get_reference_name: ReferenceNameGetter,
) -> dict[str, list[Any]]:
    """Return `changes`, which are not applied yet, in the form of `SubscriberEvent.changes`."""

    def describe_value(column_name: str, value: Any) -> Any:
        if value is None or value == "":
            return None
        if column_name.endswith("_id"):
            return get_reference_name(column_name, value)
        return format_local_phone(value) if column_name == "phone" else value

    description = {
        to_camel(name.removesuffix("_id")): [
            describe_value(name, getattr(subscriber, name)),
            describe_value(name, value),
        ]
        for name, value in changes.items()
        if name not in ("lat", "lng")
    }
    if "lat" in changes or "lng" in changes:
        description["pin"] = [
            format_pin(subscriber.lat, subscriber.lng),
            format_pin(changes.get("lat", subscriber.lat), changes.get("lng", subscriber.lng)),
        ]
    return description
