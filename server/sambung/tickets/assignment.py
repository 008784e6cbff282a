from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.models.ticket import UNFINISHED_STATUSES, Ticket, TicketEventKind, TicketStatus
from sambung.models.user import Role, User
from sambung.tickets.errors import InvalidAssigneeError, InvalidTransitionError
from sambung.tickets.timeline import Change, add_event, announce_change, record_change, set_status
from sambung.tickets.transitions import check_not_final


def is_active_technician(session: Session, user_id: str) -> bool:
    user = session.get(User, user_id)
    return user is not None and user.active and user.role is Role.TECHNICIAN


def start_assignment(ticket: Ticket, assignee_id: str | None, change: Change) -> None:
    """Give `ticket` to `assignee_id`, or return it to open if that is None."""
    set_status(ticket, TicketStatus.ASSIGNED if assignee_id else TicketStatus.OPEN, change)
    ticket.assignee_id = assignee_id
    ticket.assigned_at = change.occurred_at if assignee_id else None
    ticket.seen_at = None
    ticket.time_to_arrive_sec = None


def assign_ticket(session: Session, *, ticket: Ticket, assignee_id: str, change: Change) -> None:
    check_not_final(ticket)
    if ticket.status not in UNFINISHED_STATUSES:
        raise InvalidTransitionError(f"Ticket {ticket.id} is {ticket.status}; reopen it first")
    if not is_active_technician(session, assignee_id):
        raise InvalidAssigneeError(f"User {assignee_id} is not an active technician")
    previous_assignee_id = ticket.assignee_id
    if previous_assignee_id == assignee_id:
        return

    start_assignment(ticket, assignee_id, change)
    record_change(
        session,
        ticket,
        change,
        TicketEventKind.ASSIGNED,
        status=ticket.status,
        assignee_id=assignee_id,
    )
    if previous_assignee_id:
        announce_change(
            session,
            ticket,
            change,
            TicketEventKind.UNASSIGNED,
            recipient_ids={previous_assignee_id},
        )


def release_ticket(session: Session, *, ticket: Ticket, change: Change) -> None:
    previous_assignee_id = ticket.assignee_id
    start_assignment(ticket, None, change)
    add_event(
        session,
        ticket,
        change,
        TicketEventKind.UNASSIGNED,
        status=ticket.status,
        assignee_id=previous_assignee_id,
    )
    announce_change(session, ticket, change, TicketEventKind.STATUS_CHANGED)


def release_unfinished_tickets(
    session: Session, *, assignee_id: str, actor: Actor, now: datetime
) -> int:
    """Return the unfinished tickets of `assignee_id` to open, and return their count."""
    tickets = session.scalars(
        select(Ticket).where(
            Ticket.assignee_id == assignee_id, Ticket.status.in_(UNFINISHED_STATUSES)
        )
    ).all()
    for ticket in tickets:
        release_ticket(session, ticket=ticket, change=Change.create_immediate(actor, now))
    return len(tickets)
