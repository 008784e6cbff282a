"""The last comparison of each router with its subscribers, which the mismatch list pages."""

import threading
from collections import Counter
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, NamedTuple

from sqlalchemy import Row

from sambung.routers.client import PppSecret
from sambung.routers.mismatch_schemas import RouterMismatchKind

# An edit on the router itself is noticed only by a new comparison.
MAX_COMPARISON_AGE = timedelta(minutes=5)

SubscriberRow = Row[*tuple[Any, ...]]


class SortKey(NamedTuple):
    """The PPP username and the subscriber's ID, with "" for an absent one."""

    ppp_username: str
    id: str


class Difference(NamedTuple):
    sort_key: SortKey
    kind: RouterMismatchKind
    subscriber: SubscriberRow | None
    secret: PppSecret | None
    is_blocked: bool


class ComparisonVersion(NamedTuple):
    """Changes with everything that this server does to either side of a comparison."""

    # Every change to a subscriber records an event.
    last_subscriber_event_id: str | None
    invalidation_count: int
    router_settings: tuple[object, ...]


@dataclass(frozen=True)
class Comparison:
    version: ComparisonVersion
    compared_at: datetime
    secret_count: int
    # Each list is ordered by `sort_key`.
    differences: list[Difference]
    differences_by_kind: dict[RouterMismatchKind, list[Difference]]

    def is_expired(self, now: datetime) -> bool:
        return now - self.compared_at >= MAX_COMPARISON_AGE


class ComparisonStore:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._comparisons_by_router_id: dict[str, Comparison] = {}
        self._invalidation_counts: Counter[str] = Counter()

    def get_invalidation_count(self, router_id: str) -> int:
        with self._lock:
            return self._invalidation_counts[router_id]

    def invalidate(self, router_id: str) -> None:
        """Discard the stored comparison. The count also outdates one that is still running."""
        with self._lock:
            self._invalidation_counts[router_id] += 1
            self._comparisons_by_router_id.pop(router_id, None)

    def save(self, router_id: str, comparison: Comparison) -> None:
        """Also release the expired comparisons, each of which can hold thousands of rows."""
        with self._lock:
            self._comparisons_by_router_id = {
                stored_id: stored
                for stored_id, stored in self._comparisons_by_router_id.items()
                if not stored.is_expired(comparison.compared_at)
            }
            self._comparisons_by_router_id[router_id] = comparison

    def find_current(
        self, router_id: str, *, version: ComparisonVersion, now: datetime
    ) -> Comparison | None:
        with self._lock:
            comparison = self._comparisons_by_router_id.get(router_id)
        if comparison is None or comparison.version != version or comparison.is_expired(now):
            return None
        return comparison
