"""Creating and editing a ticket, and marking it as seen."""

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import delete
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.counters import allocate_numbers
from sambung.errors import ForbiddenError, ValidationFailedError
from sambung.models.ticket import Ticket, TicketEventKind, TicketStatus, TicketTerm, TicketType
from sambung.models.user import Role
from sambung.notifications.service import list_administrator_ids, publish_invalidation
from sambung.routers.queries import get_router
from sambung.subscribers.access import get_visible_subscriber
from sambung.tickets.assignment import assign_ticket
from sambung.tickets.errors import RouterTicketTypeError
from sambung.tickets.schemas import TicketCreate, TicketUpdate
from sambung.tickets.search import extract_terms
from sambung.tickets.status_changes import check_assignee
from sambung.tickets.timeline import Change, add_event, announce_change, record_change
from sambung.tickets.transitions import check_not_final


def check_router_ticket_type(router_id: str | None, ticket_type: TicketType) -> None:
    if router_id and ticket_type is not TicketType.MAINTENANCE:
        raise RouterTicketTypeError(f"A ticket with routerId cannot have type {ticket_type}")


def check_new_ticket(session: Session, *, actor: Actor, values: TicketCreate) -> None:
    if actor.role is not Role.ADMIN and (values.assignee_id or values.router_id):
        raise ForbiddenError(f"Role {actor.role} may not set assigneeId or routerId")
    if values.subscriber_id and values.router_id:
        raise ValidationFailedError({"routerId": "invalid"})
    if values.subscriber_id:
        get_visible_subscriber(session, actor=actor, subscriber_id=values.subscriber_id)
    elif values.router_id:
        get_router(session, values.router_id)
    else:
        raise ValidationFailedError({"subscriberId": "required"})
    check_router_ticket_type(values.router_id, values.type)


def index_description(session: Session, ticket: Ticket) -> None:
    session.execute(delete(TicketTerm).where(TicketTerm.ticket_id == ticket.id))
    session.add_all(
        TicketTerm(ticket_id=ticket.id, term=term) for term in extract_terms(ticket.description)
    )


def create_ticket(session: Session, *, values: TicketCreate, change: Change) -> Ticket:
    check_new_ticket(session, actor=change.actor, values=values)
    (number,) = allocate_numbers(session, "ticket")
    ticket = Ticket(
        **values.model_dump(exclude={"assignee_id", "captured_at"}),
        number=number,
        status=TicketStatus.OPEN,
        created_by=change.actor.id,
        created_at=change.occurred_at,
        updated_at=change.occurred_at,
    )
    session.add(ticket)
    session.flush()
    index_description(session, ticket)
    add_event(session, ticket, change, TicketEventKind.CREATED, status=ticket.status)
    if values.assignee_id:
        assign_ticket(session, ticket=ticket, assignee_id=values.assignee_id, change=change)
    else:
        announce_change(session, ticket, change, TicketEventKind.CREATED)
    return ticket


def update_ticket(
    session: Session, *, ticket: Ticket, values: TicketUpdate, change: Change
) -> None:
    check_not_final(ticket)
    changes = {}
    for attribute_name, value in values.get_changes().items():
        previous_value = getattr(ticket, attribute_name)
        if value != previous_value:
            changes[to_camel(attribute_name)] = to_jsonable_python([previous_value, value])
            setattr(ticket, attribute_name, value)
    check_router_ticket_type(ticket.router_id, ticket.type)
    if "description" in changes:
        index_description(session, ticket)
    if changes:
        record_change(session, ticket, change, TicketEventKind.UPDATED, changes=changes)


def mark_ticket_seen(session: Session, *, ticket: Ticket, change: Change) -> None:
    check_assignee(session, ticket=ticket, actor=change.actor)
    if ticket.seen_at is None:
        ticket.seen_at = change.occurred_at
        publish_invalidation(session, user_ids=list_administrator_ids(session), tags=["tickets"])
