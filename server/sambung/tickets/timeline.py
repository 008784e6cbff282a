"""What follows every change of a ticket: a timeline event, notifications and invalidations."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any, Self

from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.models.notification import NotificationKind
from sambung.models.ticket import Ticket, TicketEvent, TicketEventKind, TicketStatus
from sambung.models.user import Role
from sambung.notifications.schemas import NotificationContent
from sambung.notifications.service import list_administrator_ids, notify_users, publish_invalidation

INVALIDATED_TAGS = ["tickets", "dashboard", "reports"]
NOTIFICATION_KIND_BY_EVENT_KIND = {
    TicketEventKind.CREATED: NotificationKind.TICKET_CREATED,
    TicketEventKind.UPDATED: NotificationKind.TICKET_UPDATED,
    TicketEventKind.ASSIGNED: NotificationKind.TICKET_ASSIGNED,
    TicketEventKind.UNASSIGNED: NotificationKind.TICKET_UNASSIGNED,
    TicketEventKind.STATUS_CHANGED: NotificationKind.TICKET_STATUS_CHANGED,
    TicketEventKind.HANDED_BACK: NotificationKind.TICKET_STATUS_CHANGED,
    TicketEventKind.REOPENED: NotificationKind.TICKET_STATUS_CHANGED,
    TicketEventKind.NOTE_ADDED: NotificationKind.TICKET_NOTE_ADDED,
    TicketEventKind.PHOTO_ADDED: NotificationKind.TICKET_PHOTO_ADDED,
    TicketEventKind.PHOTO_REMOVED: NotificationKind.TICKET_UPDATED,
}


@dataclass(frozen=True)
class Change:
    """Who changes a ticket, when they did the work, and when the server received it."""

    actor: Actor
    occurred_at: datetime
    received_at: datetime

    @classmethod
    def create_immediate(cls, actor: Actor, now: datetime) -> Self:
        return cls(actor, occurred_at=now, received_at=now)

    def clamp_to(self, earliest_time: datetime) -> "Change":
        """Return this change, moved to `earliest_time` if it claims to precede it."""
        return Change(self.actor, max(self.occurred_at, earliest_time), self.received_at)


def set_status(ticket: Ticket, status: TicketStatus, change: Change) -> None:
    ticket.status = status
    ticket.status_changed_at = change.occurred_at


def add_event(
    session: Session, ticket: Ticket, change: Change, kind: TicketEventKind, **columns: Any
) -> None:
    """Append to the timeline. `columns` are the `TicketEvent` columns that `kind` uses."""
    ticket.updated_at = max(ticket.updated_at, change.occurred_at)
    if ticket.seen_at is None and ticket.assignee_id == change.actor.id:
        ticket.seen_at = change.occurred_at
    session.add(
        TicketEvent(
            ticket_id=ticket.id,
            kind=kind,
            actor_id=change.actor.id,
            created_at=change.occurred_at,
            received_at=change.received_at,
            **columns,
        )
    )


def announce_change(
    session: Session,
    ticket: Ticket,
    change: Change,
    kind: TicketEventKind,
    *,
    recipient_ids: set[str] | None = None,
) -> None:
    """Notify `recipient_ids` but the author, and refresh the screens of the ticket's readers.

    By default the assignee is notified. So are the administrators, unless one of them made the
    change and there is an assignee to tell.
    """
    administrator_ids = set(list_administrator_ids(session))
    if recipient_ids is None:
        recipient_ids = {ticket.assignee_id} if ticket.assignee_id else set()
        if change.actor.role is not Role.ADMIN or not recipient_ids:
            recipient_ids |= administrator_ids
    notify_users(
        session,
        user_ids=recipient_ids - {change.actor.id},
        kind=NOTIFICATION_KIND_BY_EVENT_KIND[kind],
        content=NotificationContent(
            actor_name=change.actor.display_name,
            ticket_id=ticket.id,
            ticket_number=ticket.number,
            ticket_title=ticket.title,
            ticket_status=ticket.status,
            ticket_event_kind=kind,
        ),
        now=change.received_at,
    )
    viewer_ids = (recipient_ids | administrator_ids | {ticket.created_by}) - {change.actor.id}
    publish_invalidation(session, user_ids=viewer_ids, tags=INVALIDATED_TAGS)


def record_change(
    session: Session, ticket: Ticket, change: Change, kind: TicketEventKind, **columns: Any
) -> None:
    add_event(session, ticket, change, kind, **columns)
    announce_change(session, ticket, change, kind)
