"""The rules on a subscriber's values that need the database."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from sambung.errors import ValidationFailedError
from sambung.lookups import is_active_collector
from sambung.models.plan import Plan
from sambung.models.router import Router
from sambung.models.subscriber import Subscriber
from sambung.subscribers.changes import SECRET_COLUMNS, unlinks_blocked_secret
from sambung.subscribers.errors import (
    PlanRetiredError,
    PppUsernameTakenError,
    SubscriberSecretBlockedError,
)
from sambung.subscribers.numbers import check_number_available


def check_references(session: Session, changes: Mapping[str, Any]) -> None:
    if plan_id := changes.get("plan_id"):
        plan = session.get(Plan, plan_id)
        if plan is None:
            raise ValidationFailedError({"planId": "invalid"})
        if not plan.active:
            raise PlanRetiredError(f"Plan {plan_id} is retired and takes no new subscribers")
    if router_id := changes.get("router_id"):
        router = session.get(Router, router_id)
        if router is None or router.deleted_at is not None:
            raise ValidationFailedError({"routerId": "invalid"})
    collector_id = changes.get("collector_id")
    if collector_id and not is_active_collector(session, collector_id):
        raise ValidationFailedError({"collectorId": "invalid"})


def check_pin(subscriber: Subscriber, changes: Mapping[str, Any]) -> None:
    lat, lng = changes.get("lat", subscriber.lat), changes.get("lng", subscriber.lng)
    if (lat is None) != (lng is None):
        raise ValidationFailedError({"lat" if lat is None else "lng": "required"})


def check_ppp_username_available(
    session: Session, subscriber: Subscriber, changes: Mapping[str, Any]
) -> None:
    router_id = changes.get("router_id", subscriber.router_id)
    ppp_username = changes.get("ppp_username", subscriber.ppp_username)
    if router_id is None or ppp_username is None:
        return
    is_taken = exists().where(
        Subscriber.router_id == router_id, Subscriber.ppp_username == ppp_username
    )
    if session.scalar(select(is_taken)):
        raise PppUsernameTakenError(f"Router {router_id} already has PPP user {ppp_username!r}")


def validate_changes(
    session: Session,
    subscriber: Subscriber,
    changes: Mapping[str, Any],
    *,
    is_secret_unblocked: bool = False,
) -> None:
    """Raise unless `changes`, which holds only values that differ, may be set on `subscriber`."""
    check_references(session, changes)
    check_pin(subscriber, changes)
    if "number" in changes:
        check_number_available(session, number=changes["number"], subscriber_id=subscriber.id)
    if unlinks_blocked_secret(subscriber, changes) and not is_secret_unblocked:
        raise SubscriberSecretBlockedError(
            f"Subscriber {subscriber.id} is {subscriber.status}; restore or reactivate it "
            "before changing routerId or pppUsername"
        )
    if not SECRET_COLUMNS.isdisjoint(changes):
        check_ppp_username_available(session, subscriber, changes)
