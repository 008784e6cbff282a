from datetime import datetime
from typing import Literal

from sambung.models.notification import NotificationKind
from sambung.models.ticket import TicketStatus
from sambung.schemas import ResponseModel


class NotificationContent(ResponseModel):
    actor_name: str | None = None
    ticket_id: str | None = None
    ticket_number: int | None = None
    ticket_title: str | None = None
    ticket_status: TicketStatus | None = None
    router_id: str | None = None
    router_name: str | None = None
    subscriber_count: int | None = None


class NotificationResponse(ResponseModel):
    id: str
    kind: NotificationKind
    content: NotificationContent
    created_at: datetime
    read_at: datetime | None


class NotificationMessage(ResponseModel):
    type: Literal["notification"] = "notification"
    notification: NotificationResponse


class InvalidationMessage(ResponseModel):
    """Tells the app that data under these OpenAPI tags changed, without notifying the user."""

    type: Literal["invalidation"] = "invalidation"
    tags: list[str]
