"""Which tickets each role may read and change."""

from sqlalchemy import ColumnElement, and_, exists, or_, select, true
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.errors import NotFoundError
from sambung.models.subscriber import Subscriber
from sambung.models.ticket import Ticket, TicketEvent
from sambung.models.user import Role
from sambung.subscribers.access import build_visibility_condition
from sambung.tickets.errors import TicketReassignedError


def build_author_condition(actor: Actor) -> ColumnElement[bool]:
    """A ticket shows its subscriber, so its author reads it only while they can read both."""
    visible_subscriber_ids = (
        select(Subscriber.id).where(build_visibility_condition(actor)).correlate(None).subquery()
    )
    return and_(
        Ticket.created_by == actor.id,
        exists().where(visible_subscriber_ids.c.id == Ticket.subscriber_id),
    )


def build_ticket_visibility_condition(actor: Actor) -> ColumnElement[bool]:
    if actor.role is Role.ADMIN:
        return true()
    return or_(Ticket.assignee_id == actor.id, build_author_condition(actor))


def check_not_reassigned(session: Session, *, actor: Actor, ticket_id: str) -> None:
    """Call this for a ticket that is not assigned to `actor`. Raises if it once was."""
    was_assigned = exists().where(
        TicketEvent.ticket_id == ticket_id,
        TicketEvent.assignee_id == actor.id,
    )
    if session.scalar(select(was_assigned)):
        raise TicketReassignedError(f"Ticket {ticket_id} is no longer assigned to this user")


def get_ticket_for_write(session: Session, *, actor: Actor, ticket_id: str) -> Ticket:
    """Return a visible ticket. A former assignee is told why a queued action is refused."""
    ticket = session.scalar(
        select(Ticket).where(Ticket.id == ticket_id, build_ticket_visibility_condition(actor))
    )
    if ticket is None:
        check_not_reassigned(session, actor=actor, ticket_id=ticket_id)
        raise NotFoundError(f"Ticket {ticket_id} does not exist")
    return ticket
