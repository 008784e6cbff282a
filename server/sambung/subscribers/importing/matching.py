"""Matching of rows to stored subscribers, from the strongest evidence to the weakest."""

from collections import Counter, defaultdict
from collections.abc import Callable, Hashable, Mapping
from dataclasses import dataclass, field
from typing import Any, NamedTuple

from sambung.names import normalize_name

# Bounds the work for a key that very many subscribers share. Two are already ambiguous.
MAX_CANDIDATE_COUNT = 20


def unpad_number(number: str) -> str:
    """Return `number` in a form that survives a spreadsheet dropping its leading zeros."""
    return number.casefold().lstrip("0")


class Identity(NamedTuple):
    """What tells one customer from another, in a row or in the database. Unknown parts are ""."""

    number: str
    is_number_generated: bool
    router_id: str
    ppp_username: str
    name: str
    phone: str
    address: str
    # Area, ODP and plan, which separate namesakes who have neither phone nor address.
    installation: tuple[str, str, str]

    @property
    def has_contact(self) -> bool:
        return bool(self.phone or self.address)

    @property
    def unpadded_number(self) -> str:
        return unpad_number(self.number)


def build_identity(values: Mapping[str, Any]) -> Identity:
    return Identity(
        number=values.get("number", ""),
        is_number_generated=values.get("is_number_generated", False),
        router_id=values.get("router_id") or "",
        ppp_username=values.get("ppp_username") or "",
        name=normalize_name(values.get("name", "")),
        phone=values.get("phone", ""),
        address=normalize_name(values.get("address", "")),
        installation=(
            normalize_name(values.get("area", "")),
            normalize_name(values.get("odp", "")),
            values.get("plan_id") or "",
        ),
    )


def list_complete_keys(*keys: tuple[str, ...]) -> list[Hashable]:
    return [key for key in keys if all(key)]


def list_contact_keys(identity: Identity) -> list[Hashable]:
    return list_complete_keys(
        ("phone", identity.name, identity.phone), ("address", identity.name, identity.address)
    )


def list_exact_keys(identity: Identity) -> list[Hashable]:
    details = (identity.phone, identity.address) if identity.has_contact else identity.installation
    return [(identity.name, details)] if identity.name else []


KeyLister = Callable[[Identity], list[Hashable]]
MATCHING_STAGES: tuple[KeyLister, ...] = (
    lambda identity: list_complete_keys((identity.number,)),
    lambda identity: list_complete_keys((identity.router_id, identity.ppp_username)),
    lambda identity: list_complete_keys((identity.name, identity.unpadded_number)),
    lambda identity: list_complete_keys((identity.name, identity.ppp_username)),
    list_exact_keys,
    list_contact_keys,
)


def are_numbers_compatible(row: Identity, stored: Identity) -> bool:
    """Two different given numbers are two subscriptions, even of one person."""
    return (
        not row.number
        or stored.is_number_generated
        or row.unpadded_number == stored.unpadded_number
    )


def is_repetition(row: Identity, earlier: Identity) -> bool:
    """Return whether `row`, which shares a key with `earlier`, has nothing to set it apart."""
    if row.number and row.number != earlier.number:
        return False
    parts = ("router_id", "ppp_username", "phone", "address")
    pairs = [(getattr(row, part), getattr(earlier, part)) for part in parts]
    return all(not first or not second or first == second for first, second in pairs)


def find_repeated_rows(rows: Mapping[int, Identity]) -> set[int]:
    """Return the numbers of the rows that describe the same customer as an earlier row."""
    repeated = set()
    seen_numbers = set()
    first_by_key: dict[Hashable, Identity] = {}
    for row_number, row in rows.items():
        keys = [row, *list_exact_keys(row), *list_contact_keys(row)]
        earlier_rows = [first_by_key[key] for key in keys if key in first_by_key]
        if row.number in seen_numbers or any(is_repetition(row, item) for item in earlier_rows):
            repeated.add(row_number)
            continue
        if row.number:
            seen_numbers.add(row.number)
        for key in keys:
            first_by_key.setdefault(key, row)
    return repeated


@dataclass
class Matches:
    subscriber_id_by_row: dict[int, str] = field(default_factory=dict)
    ambiguous_rows: set[int] = field(default_factory=set)
    # New rows that resemble a stored subscriber whom no row matched.
    possible_duplicate_rows: set[int] = field(default_factory=set)


def find_candidates(
    rows: Mapping[int, Identity], subscribers: Mapping[str, Identity], list_keys: KeyLister
) -> dict[int, set[str]]:
    ids_by_key = defaultdict(list)
    for subscriber_id, stored in subscribers.items():
        for key in list_keys(stored):
            ids_by_key[key].append(subscriber_id)
    if not ids_by_key:
        return {}
    return {
        row_number: {
            subscriber_id
            for key in list_keys(row)
            for subscriber_id in ids_by_key.get(key, [])[:MAX_CANDIDATE_COUNT]
            if are_numbers_compatible(row, subscribers[subscriber_id])
        }
        for row_number, row in rows.items()
    }


def match_rows(rows: Mapping[int, Identity], subscribers: Mapping[str, Identity]) -> Matches:
    """Pair a row and a subscriber only when each is the other's sole candidate at some stage."""
    matches = Matches()
    open_rows, open_subscribers = dict(rows), dict(subscribers)
    contested_ids: defaultdict[int, set[str]] = defaultdict(set)
    for list_keys in MATCHING_STAGES:
        candidates = find_candidates(open_rows, open_subscribers, list_keys)
        claim_counts = Counter(item for ids in candidates.values() for item in ids)
        for row_number, ids in candidates.items():
            if len(ids) == 1 and claim_counts[subscriber_id := min(ids)] == 1:
                matches.subscriber_id_by_row[row_number] = subscriber_id
                del open_rows[row_number], open_subscribers[subscriber_id]
            else:
                contested_ids[row_number] |= ids

    names = {stored.name for stored in open_subscribers.values()}
    bare_names = {stored.name for stored in open_subscribers.values() if not stored.has_contact}
    contact_keys = {
        key for stored in open_subscribers.values() for key in list_contact_keys(stored)
    }
    for row_number, row in open_rows.items():
        has_only_name = not (row.has_contact or row.number or row.ppp_username)
        is_contested = any(item in open_subscribers for item in contested_ids[row_number])
        if is_contested or (has_only_name and row.name in names):
            matches.ambiguous_rows.add(row_number)
        elif row.name in bare_names or not contact_keys.isdisjoint(list_contact_keys(row)):
            matches.possible_duplicate_rows.add(row_number)
    return matches
