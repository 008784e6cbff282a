"""Which subscribers each role may read."""

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.errors import NotFoundError
from sambung.models.billing import Invoice
from sambung.models.subscriber import Subscriber
from sambung.models.ticket import Ticket
from sambung.models.user import Role


def build_visibility_condition(actor: Actor) -> ColumnElement[bool]:
    is_present = Subscriber.deleted_at.is_(None)
    if actor.role is Role.ADMIN:
        return is_present
    if actor.role is Role.TECHNICIAN:
        own_ids = select(Ticket.subscriber_id).where(Ticket.assignee_id == actor.id)
        return and_(is_present, Subscriber.id.in_(own_ids))
    return and_(
        is_present,
        Subscriber.id.in_(select(Invoice.subscriber_id).where(Invoice.collector_id == actor.id)),
    )


def get_visible_subscriber(session: Session, *, actor: Actor, subscriber_id: str) -> Subscriber:
    subscriber = session.scalar(
        select(Subscriber).where(Subscriber.id == subscriber_id, build_visibility_condition(actor))
    )
    if subscriber is None:
        raise NotFoundError(f"Subscriber {subscriber_id} does not exist")
    return subscriber
