"""Comparison of a router's PPP secrets with its subscribers."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any, NamedTuple

from sqlalchemy import Row, select

from sambung.context import AppContext
from sambung.models.router import ProfileSwitch, Router
from sambung.models.subscriber import Subscriber, SubscriberStatus
from sambung.names import normalize_name
from sambung.pagination import decode_cursor, encode_cursor
from sambung.routers.client import PppSecret
from sambung.routers.connections import connect_router, load_router
from sambung.routers.mismatch_schemas import (
    MismatchSecret,
    RouterMismatch,
    RouterMismatchCounts,
    RouterMismatchKind,
    RouterMismatchPage,
    RouterMismatchQuery,
)
from sambung.routers.secret_states import SecretRules

SubscriberRow = Row[*tuple[Any, ...]]
CURSOR_COLUMNS = (Subscriber.ppp_username, Subscriber.id)


@dataclass(frozen=True)
class SecretInventory:
    """All secrets of a router at one moment."""

    router: Router
    secrets_by_name: dict[str, PppSecret]
    switches_by_name: dict[str, ProfileSwitch]

    def is_blocked(self, secret: PppSecret) -> bool:
        return SecretRules(self.router, self.switches_by_name.get(secret.name)).is_blocked(secret)


class SortKey(NamedTuple):
    """The values of `CURSOR_COLUMNS`, with "" for an absent one."""

    ppp_username: str
    id: str


class Difference(NamedTuple):
    sort_key: SortKey
    kind: RouterMismatchKind
    subscriber: SubscriberRow | None
    secret: PppSecret | None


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
            yield Difference(sort_key, kind, subscriber, secret)
    for name, secret in unlinked_secrets.items():
        yield Difference(
            SortKey(name, ""), RouterMismatchKind.SECRET_WITHOUT_SUBSCRIBER, None, secret
        )


def build_search_text(difference: Difference) -> str:
    subscriber_name = difference.subscriber.name if difference.subscriber else ""
    comment = difference.secret.comment if difference.secret else ""
    return normalize_name(f"{difference.sort_key.ppp_username} {subscriber_name} {comment}")


def filter_differences(
    differences: list[Difference], query: RouterMismatchQuery
) -> list[Difference]:
    if query.kind is not None:
        differences = [item for item in differences if item.kind is query.kind]
    if search_text := normalize_name(query.search):
        differences = [item for item in differences if search_text in build_search_text(item)]
    if query.cursor:
        cursor_key = tuple(item.value for item in decode_cursor(query.cursor, CURSOR_COLUMNS))
        differences = [item for item in differences if item.sort_key > cursor_key]
    return differences


def describe_difference(inventory: SecretInventory, difference: Difference) -> RouterMismatch:
    secret = difference.secret
    return RouterMismatch(
        kind=difference.kind,
        ppp_username=difference.sort_key.ppp_username or None,
        subscriber=difference.subscriber,
        secret=secret
        and MismatchSecret(
            profile=secret.profile,
            comment=secret.comment,
            is_disabled=secret.is_disabled,
            is_blocked=inventory.is_blocked(secret),
        ),
    )


def list_mismatches(
    context: AppContext, router_id: str, query: RouterMismatchQuery
) -> RouterMismatchPage:
    inventory = read_inventory(context, router_id)
    statement = select(*CURSOR_COLUMNS, Subscriber.name, Subscriber.number, Subscriber.status)
    with context.database.read() as session:
        subscribers: list[SubscriberRow] = list(
            session.execute(statement.where(Subscriber.router_id == router_id))
        )
    differences = sorted(find_differences(inventory, subscribers), key=lambda item: item.sort_key)
    matches = filter_differences(differences, query)
    page = matches[: query.limit]
    has_next_page = len(matches) > query.limit
    return RouterMismatchPage(
        items=[describe_difference(inventory, difference) for difference in page],
        next_cursor=encode_cursor(page[-1].sort_key, CURSOR_COLUMNS) if has_next_page else None,
        counts=RouterMismatchCounts(**Counter(item.kind.value for item in differences)),
        secret_count=len(inventory.secrets_by_name),
    )
