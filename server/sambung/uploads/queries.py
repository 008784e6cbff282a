from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.errors import NotFoundError
from sambung.models.billing import Invoice, Payment
from sambung.models.ticket import Ticket, TicketPhoto
from sambung.models.upload import Upload
from sambung.models.user import Role
from sambung.tickets.access import build_ticket_visibility_condition
from sambung.uploads.errors import UnknownUploadError


def find_uploader_id(session: Session, url: str) -> str | None:
    return session.scalar(select(Upload.uploaded_by).where(Upload.url == url))


def check_own_upload(session: Session, *, actor: Actor, url: str) -> None:
    """Raise unless `actor` uploaded `url`: attaching a file to a record grants access to it."""
    if find_uploader_id(session, url) != actor.id:
        raise UnknownUploadError(f"{url} is not a URL that POST /uploads returned to this user")


def is_attached_to_visible_record(session: Session, *, actor: Actor, url: str) -> bool:
    is_ticket_photo = exists().where(
        TicketPhoto.url == url,
        Ticket.id == TicketPhoto.ticket_id,
        build_ticket_visibility_condition(actor),
    )
    is_payment_proof = exists().where(
        Payment.proof_url == url,
        Invoice.id == Payment.invoice_id,
        or_(Payment.collected_by == actor.id, Invoice.collector_id == actor.id),
    )
    return session.execute(select(or_(is_ticket_photo, is_payment_proof))).scalar_one()


def check_readable_upload(session: Session, *, actor: Actor, url: str) -> None:
    uploader_id = find_uploader_id(session, url)
    is_readable = uploader_id is not None and (
        uploader_id == actor.id
        or actor.role is Role.ADMIN
        or is_attached_to_visible_record(session, actor=actor, url=url)
    )
    if not is_readable:
        raise NotFoundError(f"Upload {url} does not exist")
