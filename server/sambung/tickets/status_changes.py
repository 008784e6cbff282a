from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.errors import ForbiddenError, ValidationFailedError
from sambung.models.notification import NotificationKind
from sambung.models.ticket import Ticket, TicketStatus
from sambung.models.user import Role
from sambung.notifications.service import mark_ticket_notifications_read
from sambung.tickets.access import check_not_reassigned
from sambung.tickets.assignment import is_active_technician, release_ticket, start_assignment
from sambung.tickets.errors import ResolutionNoteTooShortError
from sambung.tickets.schemas import TicketBulkCloseResponse, TicketStatusRequest
from sambung.tickets.timeline import Change, add_event, record_change, set_status
from sambung.tickets.transitions import REOPEN, Performer, get_transition

MIN_RESOLUTION_NOTE_LENGTH = 10


def measure_duration_sec(ticket: Ticket, end_time: datetime) -> int:
    """Return the time since the assignment, or since a later appointment that has begun."""
    start_time = ticket.assigned_at or ticket.created_at
    if ticket.scheduled_at and start_time < ticket.scheduled_at <= end_time:
        start_time = ticket.scheduled_at
    return round((end_time - start_time).total_seconds())


def check_assignee(session: Session, *, ticket: Ticket, actor: Actor) -> None:
    if ticket.assignee_id != actor.id:
        check_not_reassigned(session, actor=actor, ticket_id=ticket.id)
        raise ForbiddenError(f"Only the assignee of ticket {ticket.id} may do this")


def resolve_ticket(ticket: Ticket, resolution_note: str, change: Change) -> None:
    if len(resolution_note) < MIN_RESOLUTION_NOTE_LENGTH:
        raise ResolutionNoteTooShortError(
            f"resolutionNote must have at least {MIN_RESOLUTION_NOTE_LENGTH} characters"
        )
    ticket.resolution_note = resolution_note
    ticket.resolved_at = change.occurred_at
    ticket.time_to_resolve_sec = measure_duration_sec(ticket, change.occurred_at)


def reopen_ticket(session: Session, ticket: Ticket, reason: str, change: Change) -> None:
    ticket.resolution_note = ""
    ticket.resolved_at = None
    ticket.time_to_resolve_sec = None
    if ticket.assignee_id and is_active_technician(session, ticket.assignee_id):
        start_assignment(ticket, ticket.assignee_id, change)
        record_change(session, ticket, change, REOPEN.event_kind, status=ticket.status, text=reason)
    else:
        add_event(session, ticket, change, REOPEN.event_kind, text=reason)
        release_ticket(session, ticket=ticket, change=change)


def change_status(
    session: Session, *, ticket: Ticket, values: TicketStatusRequest, change: Change
) -> None:
    is_administrator = change.actor.role is Role.ADMIN
    if not is_administrator:
        check_assignee(session, ticket=ticket, actor=change.actor)
    transition = get_transition(ticket, values.status)
    if is_administrator != (transition.performer is Performer.ADMINISTRATOR):
        raise ForbiddenError(
            f"Only the {transition.performer} may change {ticket.status} to {values.status}"
        )
    text = values.reason or ""
    if transition.requires_reason and not text:
        raise ValidationFailedError({"reason": "required"})

    change = change.clamp_to(ticket.status_changed_at or ticket.created_at)
    if transition is REOPEN:
        reopen_ticket(session, ticket, text, change)
        return
    if values.status is TicketStatus.RESOLVED:
        text = values.resolution_note or ""
        resolve_ticket(ticket, text, change)
    if values.status is TicketStatus.IN_PROGRESS and ticket.time_to_arrive_sec is None:
        ticket.time_to_arrive_sec = measure_duration_sec(ticket, change.occurred_at)
    if values.status is TicketStatus.ON_THE_WAY:
        mark_ticket_notifications_read(
            session,
            user_id=change.actor.id,
            ticket_ids=[ticket.id],
            kind=NotificationKind.TICKET_ASSIGNED,
            now=change.received_at,
        )
    set_status(ticket, values.status, change)
    record_change(session, ticket, change, transition.event_kind, status=ticket.status, text=text)


def close_tickets(
    session: Session, *, ticket_ids: list[str], change: Change
) -> TicketBulkCloseResponse:
    """Close those of `ticket_ids` that are resolved, and skip the others."""
    tickets = session.scalars(select(Ticket).where(Ticket.id.in_(ticket_ids))).all()
    resolved_tickets = [ticket for ticket in tickets if ticket.status is TicketStatus.RESOLVED]
    values = TicketStatusRequest(status=TicketStatus.CLOSED)
    # One flush at the commit batches the inserts of all tickets.
    with session.no_autoflush:
        for ticket in resolved_tickets:
            change_status(session, ticket=ticket, values=values, change=change)
    closed_ids = {ticket.id for ticket in resolved_tickets}
    mark_ticket_notifications_read(
        session,
        user_id=change.actor.id,
        ticket_ids=sorted(closed_ids),
        kind=NotificationKind.TICKET_STATUS_CHANGED,
        now=change.received_at,
    )
    return TicketBulkCloseResponse(
        closed_ids=sorted(closed_ids), skipped_ids=sorted(set(ticket_ids) - closed_ids)
    )
