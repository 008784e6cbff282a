from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sambung.models.base import Entity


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


class Ticket(Entity):
    __tablename__ = "tickets"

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
    resolved_at: Mapped[datetime | None]
    resolution_note: Mapped[str] = mapped_column(default="")

    @property
    def title(self) -> str:
        return self.description.splitlines()[0]
