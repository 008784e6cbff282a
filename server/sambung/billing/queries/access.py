"""Which billing records a collector may use. An administrator may use all of them."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, or_, select, true
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.billing.queries.columns import exclude_from_index
from sambung.errors import NotFoundError
from sambung.lookups import get_entity
from sambung.models.billing import OUTSTANDING_STATUSES, Invoice
from sambung.models.subscriber import Subscriber
from sambung.models.user import Role


def build_owner_condition(
    actor: Actor, *owner_columns: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """Match every row for an administrator, or else rows with `actor` in an owner column."""
    if actor.role is Role.ADMIN:
        return true()
    return or_(*(column == actor.id for column in owner_columns))


def get_visible_invoice(session: Session, *, actor: Actor, invoice_id: str) -> Invoice:
    invoice = get_entity(session, Invoice, invoice_id)
    if actor.role is not Role.ADMIN and invoice.collector_id != actor.id:
        raise NotFoundError(f"Invoice {invoice_id} does not exist")
    return invoice


def list_visible_invoice_ids(
    session: Session, *, actor: Actor, invoice_ids: list[str]
) -> list[str]:
    statement = select(Invoice.id, Invoice.collector_id).where(Invoice.id.in_(invoice_ids))
    return [
        invoice_id
        for invoice_id, collector_id in session.execute(statement)
        if actor.role is Role.ADMIN or collector_id == actor.id
    ]


def get_invoiceable_subscriber(
    session: Session, *, actor: Actor, subscriber_id: str, current_period: str
) -> Subscriber:
    """Return a subscriber from whom `actor` collects now, not only did in the past."""
    subscriber = get_entity(session, Subscriber, subscriber_id)
    has_current_invoice = exists().where(
        Invoice.subscriber_id == subscriber_id,
        exclude_from_index(Invoice.collector_id) == actor.id,
        or_(Invoice.period >= current_period, Invoice.status.in_(OUTSTANDING_STATUSES)),
    )
    is_allowed = (
        actor.role is Role.ADMIN
        or subscriber.collector_id == actor.id
        or session.scalar(select(has_current_invoice))
    )
    if subscriber.deleted_at is not None or not is_allowed:
        raise NotFoundError(f"Subscriber {subscriber_id} does not exist")
    return subscriber
