"""Everything in the database that an import depends on. Equal snapshots give equal outcomes."""

from dataclasses import dataclass
from typing import Any, NamedTuple

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from sambung.models.billing import IS_IMPORTED, Invoice
from sambung.models.plan import Plan
from sambung.models.router import Router
from sambung.models.subscriber import Subscriber
from sambung.models.user import Role, User
from sambung.names import normalize_name
from sambung.phones import format_local_phone
from sambung.subscribers.importing.matching import unpad_number
from sambung.subscribers.importing.rows import ImportRow
from sambung.subscribers.numbers import find_number_owners
from sambung.subscribers.search import split_search_text

# Both databases limit the number of parameters in one statement.
ID_BATCH_SIZE = 5000

SubscriberRow = Row[*tuple[Any, ...]]


class PlanRecord(NamedTuple):
    id: str
    name: str
    speed_mbps: int
    monthly_price: int
    active: bool


@dataclass(frozen=True)
class Snapshot:
    # Only those that resemble a row.
    subscribers: dict[str, SubscriberRow]
    owner_id_by_number: dict[str, str]
    imported_arrears_by_subscriber_id: dict[str, int]
    plans: dict[str, PlanRecord]
    router_names: dict[str, str]
    user_names: dict[str, str]
    active_collector_ids: set[str]
    areas: list[str]


def list_values(rows: list[ImportRow], column_name: str) -> list[str]:
    return [row.values[column_name] for row in rows if column_name in row.values]


def list_related_ids(session: Session, rows: list[ImportRow]) -> list[str]:
    """Return every subscriber that `match_rows` could pair with, or find similar to, a row."""
    numbers = set(map(normalize_name, list_values(rows, "number")))
    unpadded_numbers = set(map(unpad_number, numbers))
    usernames = set(map(normalize_name, list_values(rows, "ppp_username")))
    phones = set(map(format_local_phone, list_values(rows, "phone")))
    addresses = set(map(normalize_name, list_values(rows, "address")))
    names = {row.normalized_name for row in rows}
    names_without_contact = {
        row.normalized_name for row in rows if row.values.keys().isdisjoint(("phone", "address"))
    }

    def is_related(search_text: str) -> bool:
        fields = split_search_text(search_text)
        if fields is None:
            return True
        name, number, phone, username, address = fields
        if number in numbers or username in usernames or name in names_without_contact:
            return True
        return name in names and (
            not (phone or address)
            or phone in phones
            or address in addresses
            or unpad_number(number) in unpadded_numbers
        )

    # `search_text` has the compared fields already normalized, and is faster to fetch than five.
    statement = select(Subscriber.id, Subscriber.search_text).where(Subscriber.deleted_at.is_(None))
    subscribers = session.connection().execute(statement).all()
    return [subscriber_id for subscriber_id, search_text in subscribers if is_related(search_text)]


def load_related_subscribers(session: Session, rows: list[ImportRow]) -> dict[str, SubscriberRow]:
    ids = list_related_ids(session, rows)
    subscribers: dict[str, SubscriberRow] = {}
    for start in range(0, len(ids), ID_BATCH_SIZE):
        statement = select(*Subscriber.__table__.columns).where(
            Subscriber.id.in_(ids[start : start + ID_BATCH_SIZE])
        )
        subscribers |= {row.id: row for row in session.connection().execute(statement)}
    return subscribers


def load_snapshot(session: Session, rows: list[ImportRow]) -> Snapshot:
    plans = select(Plan.id, Plan.name, Plan.speed_mbps, Plan.monthly_price, Plan.active)
    arrears = select(Invoice.subscriber_id, Invoice.amount).where(IS_IMPORTED)
    collector_ids = select(User.id).where(User.role == Role.COLLECTOR, User.active)
    routers = select(Router.id, Router.name).where(Router.deleted_at.is_(None))
    areas = select(Subscriber.area).where(Subscriber.deleted_at.is_(None)).distinct()
    return Snapshot(
        subscribers=load_related_subscribers(session, rows),
        owner_id_by_number=find_number_owners(session, list_values(rows, "number")),
        imported_arrears_by_subscriber_id=dict(session.execute(arrears).all()),
        plans={row.id: PlanRecord(*row) for row in session.execute(plans)},
        router_names=dict(session.execute(routers).all()),
        user_names=dict(session.execute(select(User.id, User.display_name)).all()),
        active_collector_ids=set(session.scalars(collector_ids)),
        areas=sorted(session.scalars(areas)),
    )
