"""Which subscribers each role may read."""

from sqlalchemy import ColumnElement, and_, exists, literal, select
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.errors import NotFoundError
from sambung.models.billing import Invoice
from sambung.models.subscriber import Subscriber
from sambung.models.ticket import Ticket
from sambung.models.user import Role


def build_visibility_condition(actor: Actor) -> ColumnElement[bool]:
    """The subqueries are correlated, so a page's cost does not grow with the actor's history."""
    is_present = Subscriber.deleted_at.is_(None)
    if actor.role is Role.ADMIN:
        return is_present
    if actor.role is Role.TECHNICIAN:
        has_own_ticket = exists().where(
            Ticket.assignee_id == actor.id, Ticket.subscriber_id == Subscriber.id
        )
        return and_(is_present, has_own_ticket.correlate_except(Ticket))
    # Unlike EXISTS, this form cannot be planned as a scan of all the collector's invoices.
    collector_ids = select(Invoice.collector_id).where(Invoice.subscriber_id == Subscriber.id)
    return and_(is_present, literal(actor.id).in_(collector_ids.correlate_except(Invoice)))


def get_visible_subscriber(session: Session, *, actor: Actor, subscriber_id: str) -> Subscriber:
    subscriber = session.scalar(
        select(Subscriber).where(Subscriber.id == subscriber_id, build_visibility_condition(actor))
    )
    if subscriber is None:
        raise NotFoundError(f"Subscriber {subscriber_id} does not exist")
    return subscriber
