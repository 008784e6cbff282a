"""Notes and photos."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sambung.errors import ForbiddenError, NotFoundError
from sambung.models.ticket import Ticket, TicketEventKind, TicketPhoto
from sambung.models.user import Role
from sambung.tickets.errors import TooManyPhotosError
from sambung.tickets.timeline import Change, record_change
from sambung.tickets.transitions import check_not_final
from sambung.uploads.queries import check_own_upload

MAX_PHOTO_COUNT = 5


def admit_attachment(ticket: Ticket, change: Change) -> Change:
    """A closed or cancelled ticket still accepts what was captured offline before it ended."""
    if change.occurred_at >= ticket.updated_at:
        check_not_final(ticket)
    return change.clamp_to(ticket.created_at)


def add_note(session: Session, *, ticket: Ticket, text: str, change: Change) -> None:
    change = admit_attachment(ticket, change)
    record_change(session, ticket, change, TicketEventKind.NOTE_ADDED, text=text)


def add_photo(session: Session, *, ticket: Ticket, url: str, change: Change) -> None:
    change = admit_attachment(ticket, change)
    check_own_upload(session, actor=change.actor, url=url)
    photo_count = session.execute(
        select(func.count()).where(
            TicketPhoto.ticket_id == ticket.id, TicketPhoto.removed_at.is_(None)
        )
    ).scalar_one()
    if photo_count >= MAX_PHOTO_COUNT:
        raise TooManyPhotosError(f"Ticket {ticket.id} already has {MAX_PHOTO_COUNT} photos")
    session.add(
        TicketPhoto(
            ticket_id=ticket.id, url=url, added_by=change.actor.id, created_at=change.occurred_at
        )
    )
    record_change(session, ticket, change, TicketEventKind.PHOTO_ADDED, photo_url=url)


def remove_photo(session: Session, *, ticket: Ticket, photo_id: str, change: Change) -> None:
    photo = session.get(TicketPhoto, photo_id)
    if photo is None or photo.ticket_id != ticket.id:
        raise NotFoundError(f"Ticket {ticket.id} has no photo {photo_id}")
    if change.actor.role is not Role.ADMIN and photo.added_by != change.actor.id:
        raise ForbiddenError(f"Photo {photo_id} was added by another user")
    if photo.removed_at is None:
        check_not_final(ticket)
        photo.removed_at = change.occurred_at
        record_change(session, ticket, change, TicketEventKind.PHOTO_REMOVED, photo_url=photo.url)
