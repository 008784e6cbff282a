"""Everything in the database that an import depends on. Equal snapshots give equal outcomes."""

from dataclasses import dataclass
from typing import Any, NamedTuple

from sqlalchemy import Row, or_, select
from sqlalchemy.orm import Session

from sambung.models.billing import Invoice
from sambung.models.plan import Plan
from sambung.models.router import Router
from sambung.models.subscriber import Subscriber
from sambung.models.user import Role, User
from sambung.subscribers.importing.rows import ImportRow
from sambung.subscribers.numbers import find_number_owners

# Three parameters a row must stay under the databases' limits for one statement.
ROW_BATCH_SIZE = 5000

SubscriberRow = Row[*tuple[Any, ...]]


class PlanRecord(NamedTuple):
    id: str
    name: str
    speed_mbps: int
    monthly_price: int
    active: bool


@dataclass(frozen=True)
class Snapshot:
    # Only those that share a name, number or PPP username with a row.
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


def load_related_subscribers(session: Session, rows: list[ImportRow]) -> dict[str, SubscriberRow]:
    subscribers: dict[str, SubscriberRow] = {}
    for start in range(0, len(rows), ROW_BATCH_SIZE):
        batch = rows[start : start + ROW_BATCH_SIZE]
        statement = select(*Subscriber.__table__.columns).where(
            Subscriber.deleted_at.is_(None),
            or_(
                Subscriber.normalized_name.in_({row.normalized_name for row in batch}),
                Subscriber.number.in_(list_values(batch, "number")),
                Subscriber.ppp_username.in_(list_values(batch, "ppp_username")),
            ),
        )
        subscribers |= {row.id: row for row in session.connection().execute(statement)}
    return subscribers


def load_snapshot(session: Session, rows: list[ImportRow]) -> Snapshot:
    plans = select(Plan.id, Plan.name, Plan.speed_mbps, Plan.monthly_price, Plan.active)
    arrears = select(Invoice.subscriber_id, Invoice.amount).where(Invoice.is_imported)
    collector_ids = select(User.id).where(User.role == Role.COLLECTOR, User.active)
    areas = select(Subscriber.area).where(Subscriber.deleted_at.is_(None)).distinct()
    return Snapshot(
        subscribers=load_related_subscribers(session, rows),
        owner_id_by_number=find_number_owners(session, list_values(rows, "number")),
        imported_arrears_by_subscriber_id=dict(session.execute(arrears).all()),
        plans={row.id: PlanRecord(*row) for row in session.execute(plans)},
        router_names=dict(session.execute(select(Router.id, Router.name)).all()),
        user_names=dict(session.execute(select(User.id, User.display_name)).all()),
        active_collector_ids=set(session.scalars(collector_ids)),
        areas=sorted(session.scalars(areas)),
    )
