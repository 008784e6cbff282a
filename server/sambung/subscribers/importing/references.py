"""Resolution of the plan, router, collector and area names in a file."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping

from sambung.errors import ValidationFailedError
from sambung.models.base import generate_id
from sambung.names import normalize_name
from sambung.subscribers.importing.rows import ImportRow
from sambung.subscribers.importing.schemas import ImportOptions
from sambung.subscribers.importing.snapshot import PlanRecord, Snapshot

SPEED_PATTERN = re.compile(r"(?<![0-9.,])([0-9]{1,4}) ?(?:mbps|mega|mb|m)\b", re.IGNORECASE)


def remove_spaces(name: str) -> str:
    return normalize_name(name).replace(" ", "")


class NameIndex:
    """Finds an ID by name, ignoring case, and also spaces if no name matches with them."""

    def __init__(self, names_by_id: Mapping[str, str]) -> None:
        self._ids_by_name: defaultdict[str, list[str]] = defaultdict(list)
        self._ids_by_compact_name: defaultdict[str, list[str]] = defaultdict(list)
        for entity_id, name in names_by_id.items():
            self._ids_by_name[normalize_name(name)].append(entity_id)
            self._ids_by_compact_name[remove_spaces(name)].append(entity_id)

    def find_id(self, name: str) -> str | None:
        """Return None unless exactly one entry has `name`."""
        ids = self._ids_by_name.get(normalize_name(name)) or self._ids_by_compact_name.get(
            remove_spaces(name), []
        )
        return ids[0] if len(ids) == 1 else None


def build_new_plan(name: str, prices: Counter[int]) -> PlanRecord:
    """Price the plan at the most frequent non-zero price; the other rows get a custom price."""
    monthly_price = max(prices, key=lambda price: (price > 0, prices[price], price))
    speed_match = SPEED_PATTERN.search(name)
    speed_mbps = int(speed_match[1]) if speed_match else 0
    return PlanRecord(generate_id(), name, speed_mbps, monthly_price, active=True)


def propose_plans(rows: Iterable[ImportRow], plan_index: NameIndex) -> dict[str, PlanRecord]:
    """Return a plan for each unknown name that some row gives a price, by `remove_spaces(name)`."""
    names: dict[str, str] = {}
    prices: defaultdict[str, Counter[int]] = defaultdict(Counter)
    for row in rows:
        if row.plan_name and row.price is not None and plan_index.find_id(row.plan_name) is None:
            key = remove_spaces(row.plan_name)
            names.setdefault(key, row.plan_name)
            prices[key][row.price] += 1
    return {key: build_new_plan(name, prices[key]) for key, name in names.items()}


class References:
    def __init__(self, snapshot: Snapshot, rows: list[ImportRow], options: ImportOptions) -> None:
        if options.default_plan_id and options.default_plan_id not in snapshot.plans:
            raise ValidationFailedError({"defaultPlanId": "invalid"})
        if options.default_router_id and options.default_router_id not in snapshot.router_names:
            raise ValidationFailedError({"defaultRouterId": "invalid"})
        self.default_plan_id = options.default_plan_id
        self._default_router_id = options.default_router_id
        self._snapshot = snapshot
        self._plan_index = NameIndex({plan.id: plan.name for plan in snapshot.plans.values()})
        self._proposed_plans = propose_plans(rows, self._plan_index)
        self.plans = snapshot.plans | {plan.id: plan for plan in self._proposed_plans.values()}
        self._router_index = NameIndex(snapshot.router_names)
        collector_names = {
            item: snapshot.user_names[item] for item in snapshot.active_collector_ids
        }
        self._collector_index = NameIndex(collector_names)
        self._first_name_index = NameIndex(
            {item: name.partition(" ")[0] for item, name in collector_names.items()}
        )
        self._area_by_key = {normalize_name(area): area for area in reversed(snapshot.areas)}

    def find_plan_id(self, name: str) -> str | None:
        proposed_plan = self._proposed_plans.get(remove_spaces(name))
        return self._plan_index.find_id(name) or (proposed_plan.id if proposed_plan else None)

    def find_router_id(self, row: ImportRow) -> str | None:
        if row.router_name:
            return self._router_index.find_id(row.router_name)
        return self._default_router_id

    def find_collector_id(self, name: str) -> str | None:
        return self._collector_index.find_id(name) or self._first_name_index.find_id(name)

    def get_area_spelling(self, area: str) -> str:
        """Return the first known spelling of `area`, so that CIBIRU and Cibiru are one area."""
        return self._area_by_key.setdefault(normalize_name(area), area)

    def get_name(self, column_name: str, entity_id: str) -> str:
        if column_name == "plan_id":
            return self.plans[entity_id].name
        if column_name == "router_id":
            return self._snapshot.router_names[entity_id]
        return self._snapshot.user_names[entity_id]
