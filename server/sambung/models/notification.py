from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sambung.models.base import Entity


class NotificationKind(StrEnum):
    TICKET_CREATED = "ticket_created"
    TICKET_UPDATED = "ticket_updated"
    TICKET_ASSIGNED = "ticket_assigned"
    TICKET_UNASSIGNED = "ticket_unassigned"
    TICKET_STATUS_CHANGED = "ticket_status_changed"
    TICKET_NOTE_ADDED = "ticket_note_added"
    TICKET_PHOTO_ADDED = "ticket_photo_added"
    ROUTER_OFFLINE = "router_offline"
    ROUTER_ONLINE = "router_online"
    ISOLATION_RUN_HELD = "isolation_run_held"
    BACKUP_FAILED = "backup_failed"


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "id"), Index(None, "user_id", "read_at", "id"))

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    # A serialized `NotificationContent`. The app composes the text in the reader's language.
    content: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
