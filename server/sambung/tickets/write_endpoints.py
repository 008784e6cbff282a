from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Annotated

from fastapi import APIRouter, Depends
from pydantic import BaseModel
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.auth.dependencies import Admin, AdminOrTechnician, AnyStaff
from sambung.capture_time import QueuedRequest, RequestTime, Timing
from sambung.idempotency import Idempotent, IdempotentWriter
from sambung.routing import ThreadPoolRoute
from sambung.schemas import Identifier
from sambung.tickets import assignment, attachments, service, status_changes
from sambung.tickets.access import get_ticket_for_write
from sambung.tickets.detail import get_ticket_detail
from sambung.tickets.schemas import (
    TicketAssignRequest,
    TicketBulkCloseRequest,
    TicketBulkCloseResponse,
    TicketCreate,
    TicketDetail,
    TicketNoteRequest,
    TicketPhotoRequest,
    TicketStatusRequest,
    TicketUpdate,
)
from sambung.tickets.timeline import Change

router = APIRouter(prefix="/tickets", tags=["tickets"], route_class=ThreadPoolRoute)


def build_change(actor: Actor, timing: RequestTime, body: BaseModel | bytes) -> Change:
    captured_at = body.captured_at if isinstance(body, QueuedRequest) else None
    return Change(actor, occurred_at=timing.correct(captured_at), received_at=timing.received_at)


@dataclass(frozen=True)
class TicketWriter:
    ticket_id: str
    timing: RequestTime
    idempotent: IdempotentWriter

    def write(
        self, actor: Actor, body: BaseModel | bytes, operation: Callable[..., None]
    ) -> TicketDetail:
        """Call `operation(session, ticket=, change=)` and return the ticket's detail.

        Access is checked inside the idempotent write, so that a replay returns its first result
        even after the ticket was reassigned.
        """

        def write_change(session: Session) -> TicketDetail:
            ticket = get_ticket_for_write(session, actor=actor, ticket_id=self.ticket_id)
            operation(session, ticket=ticket, change=build_change(actor, self.timing, body))
            session.flush()
            return get_ticket_detail(session, actor=actor, ticket_id=ticket.id)

        return self.idempotent.write(TicketDetail, body, write_change)


async def get_ticket_writer(
    ticket_id: Identifier, timing: Timing, idempotent: Idempotent
) -> TicketWriter:
    return TicketWriter(ticket_id, timing, idempotent)


Writer = Annotated[TicketWriter, Depends(get_ticket_writer)]


@router.post("", status_code=201)
def create_ticket(
    body: TicketCreate, actor: AnyStaff, timing: Timing, idempotent: Idempotent
) -> TicketDetail:
    def write_ticket(session: Session) -> TicketDetail:
        change = build_change(actor, timing, body)
        ticket = service.create_ticket(session, values=body, change=change)
        session.flush()
        return get_ticket_detail(session, actor=actor, ticket_id=ticket.id)

    return idempotent.write(TicketDetail, body, write_ticket)


@router.post("/close")
def close_tickets(
    body: TicketBulkCloseRequest, actor: Admin, timing: Timing, idempotent: Idempotent
) -> TicketBulkCloseResponse:
    change = build_change(actor, timing, body)
    operation = partial(status_changes.close_tickets, ticket_ids=body.ticket_ids, change=change)
    return idempotent.write(TicketBulkCloseResponse, body, operation)


@router.patch("/{ticket_id}")
def update_ticket(body: TicketUpdate, actor: Admin, writer: Writer) -> TicketDetail:
    return writer.write(actor, body, partial(service.update_ticket, values=body))


@router.post("/{ticket_id}/assign")
def assign_ticket(body: TicketAssignRequest, actor: Admin, writer: Writer) -> TicketDetail:
    operation = partial(assignment.assign_ticket, assignee_id=body.assignee_id)
    return writer.write(actor, body, operation)


@router.post("/{ticket_id}/status")
def change_ticket_status(
    body: TicketStatusRequest, actor: AdminOrTechnician, writer: Writer
) -> TicketDetail:
    return writer.write(actor, body, partial(status_changes.change_status, values=body))


@router.post("/{ticket_id}/seen")
def mark_ticket_seen(actor: AdminOrTechnician, writer: Writer) -> TicketDetail:
    return writer.write(actor, b"", service.mark_ticket_seen)


@router.post("/{ticket_id}/notes", status_code=201)
def add_ticket_note(body: TicketNoteRequest, actor: AnyStaff, writer: Writer) -> TicketDetail:
    return writer.write(actor, body, partial(attachments.add_note, text=body.text))


@router.post("/{ticket_id}/photos", status_code=201)
def add_ticket_photo(body: TicketPhotoRequest, actor: AnyStaff, writer: Writer) -> TicketDetail:
    return writer.write(actor, body, partial(attachments.add_photo, url=body.url))


@router.delete("/{ticket_id}/photos/{photo_id}")
def remove_ticket_photo(photo_id: Identifier, actor: AnyStaff, writer: Writer) -> TicketDetail:
    return writer.write(actor, b"", partial(attachments.remove_photo, photo_id=photo_id))
