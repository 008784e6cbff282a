"""Everything in the database that an import depends on. Equal snapshots give equal outcomes."""

from dataclasses import dataclass
from typing import Any, NamedTuple

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from sambung.models.billing import Invoice
from sambung.models.plan import Plan
from sambung.models.router import Router
from sambung.models.subscriber import Subscriber
from sambung.models.user import Role, User
from sambung.names import normalize_name
from sambung.subscribers.importing.matching import unpad_number
from sambung.subscribers.importing.rows import ImportRow
from sambung.subscribers.numbers import find_number_owners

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
    numbers = set(list_values(rows, "number"))
    unpadded_numbers = set(map(unpad_number, numbers))
    usernames = set(list_values(rows, "ppp_username"))
    phones = set(list_values(rows, "phone"))
    addresses = set(map(normalize_name, list_values(rows, "address")))
    names = {row.normalized_name for row in rows}
    names_without_contact = {
        row.normalized_name for row in rows if row.values.keys().isdisjoint(("phone", "address"))
    }
    statement = select(
        *(Subscriber.id, Subscriber.number, Subscriber.ppp_username),
        *(Subscriber.normalized_name, Subscriber.phone, Subscriber.address),
    ).where(Subscriber.deleted_at.is_(None))

    def has_similar_details(number: str, phone: str, address: str) -> bool:
        return (
            not (phone or address)
            or phone in phones
            or normalize_name(address) in addresses
            or unpad_number(number) in unpadded_numbers
        )

    subscribers = session.connection().execute(statement).all()
    return [
        subscriber_id
        for subscriber_id, number, username, name, phone, address in subscribers
        if number in numbers
        or username in usernames
        or name in names_without_contact
        or (name in names and has_similar_details(number, phone, address))
    ]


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
    arrears = select(Invoice.subscriber_id, Invoice.amount).where(Invoice.is_imported)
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
