"""Comparison of a router's PPP secrets with its subscribers."""

from collections.abc import Iterator
from dataclasses import dataclass

from sqlalchemy import func, select

from sambung.context import AppContext
from sambung.models.router import ProfileSwitch, Router
from sambung.models.subscriber import Subscriber, SubscriberEvent, SubscriberStatus
from sambung.routers.client import PppSecret
from sambung.routers.comparisons import (
    Comparison,
    ComparisonVersion,
    Difference,
    SortKey,
    SubscriberRow,
)
from sambung.routers.connections import connect_router, load_router
from sambung.routers.mismatch_schemas import (
    RouterMismatchKind,
)
from sambung.routers.queries import get_router
from sambung.routers.secret_states import SecretRules
from sambung.routers.service import get_address

SORT_COLUMNS = (Subscriber.ppp_username, Subscriber.id)
SELECT_LAST_EVENT_ID = select(func.max(SubscriberEvent.id))


@dataclass(frozen=True)
class SecretInventory:
    """All secrets of a router at one moment."""

    router: Router
    secrets_by_name: dict[str, PppSecret]
    switches_by_name: dict[str, ProfileSwitch]

    def is_blocked(self, secret: PppSecret) -> bool:
        return SecretRules(self.router, self.switches_by_name.get(secret.name)).is_blocked(secret)


def read_inventory(context: AppContext, router_id: str) -> SecretInventory:
    router = load_router(context, router_id)
    with connect_router(context, router) as client:
        secrets_by_name = {secret.name: secret for secret in client.list_secrets()}
    with context.database.read() as session:
        switches = session.scalars(select(ProfileSwitch).filter_by(router_id=router_id))
        return SecretInventory(
            router, secrets_by_name, {switch.ppp_username: switch for switch in switches}
        )


def classify_subscriber(
    inventory: SecretInventory, status: SubscriberStatus, secret: PppSecret | None
) -> RouterMismatchKind | None:
    if status is SubscriberStatus.TERMINATED:
        is_open = secret is not None and not secret.is_disabled
        return RouterMismatchKind.ISOLATED_BUT_OPEN if is_open else None
    if secret is None:
        return RouterMismatchKind.SUBSCRIBER_WITHOUT_SECRET
    if status is SubscriberStatus.ACTIVE:
        return RouterMismatchKind.ACTIVE_BUT_BLOCKED if inventory.is_blocked(secret) else None
    return None if inventory.is_blocked(secret) else RouterMismatchKind.ISOLATED_BUT_OPEN


def find_differences(
    inventory: SecretInventory, subscribers: list[SubscriberRow]
) -> Iterator[Difference]:
    unlinked_secrets = inventory.secrets_by_name.copy()
    for subscriber in subscribers:
        secret = unlinked_secrets.pop(subscriber.ppp_username, None)
        if kind := classify_subscriber(inventory, subscriber.status, secret):
            sort_key = SortKey(subscriber.ppp_username or "", subscriber.id)
            is_blocked = secret is not None and inventory.is_blocked(secret)
            yield Difference(sort_key, kind, subscriber, secret, is_blocked)
    for name, secret in unlinked_secrets.items():
        kind = RouterMismatchKind.SECRET_WITHOUT_SUBSCRIBER
        yield Difference(SortKey(name, ""), kind, None, secret, inventory.is_blocked(secret))


def compare_router(context: AppContext, router_id: str, version: ComparisonVersion) -> Comparison:
    compared_at = context.clock.now()
    inventory = read_inventory(context, router_id)
    statement = select(*SORT_COLUMNS, Subscriber.name, Subscriber.number, Subscriber.status)
    with context.database.read() as session:
        subscribers: list[SubscriberRow] = list(
            session.execute(statement.where(Subscriber.router_id == router_id)).all()
        )
    differences = sorted(find_differences(inventory, subscribers), key=lambda item: item.sort_key)
    return Comparison(
        version=version,
        compared_at=compared_at,
        secret_count=len(inventory.secrets_by_name),
        differences=differences,
        differences_by_kind={
            kind: [item for item in differences if item.kind is kind] for kind in RouterMismatchKind
        },
    )


def get_comparison(context: AppContext, router_id: str) -> Comparison:
    """Return the stored comparison if it is current, or else make and store a new one."""
    store = context.router_comparisons
    # Read before the comparison, so that a change during it makes the result out of date.
    with context.database.read() as session:
        router = get_router(session, router_id)
        version = ComparisonVersion(
            last_subscriber_event_id=session.scalar(SELECT_LAST_EVENT_ID),
            invalidation_count=store.get_invalidation_count(router_id),
            router_settings=(get_address(router), router.isolation_profile),
        )
    comparison = store.find_current(router_id, version=version, now=context.clock.now())
    if comparison is None:
        comparison = compare_router(context, router_id, version)
        store.save(router_id, comparison)
    return comparison
