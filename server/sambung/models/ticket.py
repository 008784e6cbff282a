from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sambung.models.base import Base, Entity


class TicketType(StrEnum):
    MAINTENANCE = "maintenance"
    INSTALLATION = "installation"
    COMPLAINT = "complaint"


class TicketPriority(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"


class TicketStatus(StrEnum):
    OPEN = "open"
    ASSIGNED = "assigned"
    ON_THE_WAY = "on_the_way"
    IN_PROGRESS = "in_progress"
    RESOLVED = "resolved"
    CLOSED = "closed"
    CANCELLED = "cancelled"


UNFINISHED_STATUSES = (
    TicketStatus.OPEN,
    TicketStatus.ASSIGNED,
    TicketStatus.ON_THE_WAY,
    TicketStatus.IN_PROGRESS,
)
# Unfinished, or waiting for an administrator to close it.
ACTIVE_STATUSES = (*UNFINISHED_STATUSES, TicketStatus.RESOLVED)
FINAL_STATUSES = (TicketStatus.CLOSED, TicketStatus.CANCELLED)


def extract_title(description: str) -> str:
    return description.splitlines()[0].strip()


class Ticket(Entity):
    __tablename__ = "tickets"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "assignee_id", "created_at", "id"),
        Index(None, "assignee_id", "status", "created_at", "id"),
        Index(None, "assignee_id", "subscriber_id"),
        Index(None, "subscriber_id", "created_at", "id"),
        Index(None, "router_id", "created_at", "id"),
        Index(None, "created_by", "created_at", "id"),
        Index(None, "scheduled_at", "id"),
        # The trailing columns let the history's range and summary read the indexes alone.
        Index(
            "ix_tickets_resolution",
            *("resolved_at", "created_at", "assignee_id", "status", "time_to_resolve_sec"),
        ),
        Index("ix_tickets_status_update", "status", "updated_at", "created_at", "assignee_id"),
    )

    number: Mapped[int] = mapped_column(unique=True)
    subscriber_id: Mapped[str | None] = mapped_column(ForeignKey("subscribers.id"))
    router_id: Mapped[str | None] = mapped_column(ForeignKey("routers.id"))
    type: Mapped[TicketType]
    priority: Mapped[TicketPriority]
    description: Mapped[str]
    status: Mapped[TicketStatus]
    assignee_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    created_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    scheduled_at: Mapped[datetime | None]
    # None until the first status change or assignment.
    status_changed_at: Mapped[datetime | None]
    # The next three columns describe the current assignment; reassigning or reopening resets them.
    assigned_at: Mapped[datetime | None]
    seen_at: Mapped[datetime | None]
    time_to_arrive_sec: Mapped[int | None]
    resolved_at: Mapped[datetime | None]
    time_to_resolve_sec: Mapped[int | None]
    resolution_note: Mapped[str] = mapped_column(default="")

    @property
    def title(self) -> str:
        return extract_title(self.description)


class TicketEventKind(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    ASSIGNED = "assigned"
    UNASSIGNED = "unassigned"
    STATUS_CHANGED = "status_changed"
    HANDED_BACK = "handed_back"
    REOPENED = "reopened"
    NOTE_ADDED = "note_added"
    PHOTO_ADDED = "photo_added"
    PHOTO_REMOVED = "photo_removed"


class TicketEvent(Entity):
    __tablename__ = "ticket_events"
    __table_args__ = (
        Index(None, "ticket_id", "created_at", "id"),
        Index(None, "kind", "created_at", "ticket_id"),
    )

    ticket_id: Mapped[str] = mapped_column(ForeignKey("tickets.id"))
    kind: Mapped[TicketEventKind]
    actor_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    # The status that the event set, if it set one.
    status: Mapped[TicketStatus | None]
    # The technician who received the ticket (`assigned`) or lost it (`unassigned`).
    assignee_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    # A note, a resolution note or a reason.
    text: Mapped[str] = mapped_column(default="")
    photo_url: Mapped[str | None]
    # camelCase field name -> [previous value, new value].
    changes: Mapped[dict[str, Any]] = mapped_column(default=dict)
    # The time of the work. For a queued action it precedes `received_at`.
    created_at: Mapped[datetime]
    received_at: Mapped[datetime]


class TicketPhoto(Entity):
    __tablename__ = "ticket_photos"

    ticket_id: Mapped[str] = mapped_column(ForeignKey("tickets.id"), index=True)
    url: Mapped[str] = mapped_column(ForeignKey("uploads.url"), index=True)
    added_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    # A removed photo frees its slot, and stays readable from the timeline.
    removed_at: Mapped[datetime | None]


class TicketTerm(Base):
    """An inverted index of the words in ticket descriptions."""

    __tablename__ = "ticket_terms"
    __table_args__ = (Index(None, "term", "ticket_id"),)

    ticket_id: Mapped[str] = mapped_column(ForeignKey("tickets.id"), primary_key=True)
    term: Mapped[str] = mapped_column(primary_key=True)
