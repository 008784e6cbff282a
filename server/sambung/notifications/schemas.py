from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from sambung.models.notification import NotificationKind
from sambung.models.ticket import TicketEventKind, TicketStatus
from sambung.pagination import Page, PageQuery
from sambung.schemas import Identifier, RequestModel, ResponseModel


class NotificationContent(ResponseModel):
    actor_name: str | None = None
    ticket_id: str | None = None
    ticket_number: int | None = None
    ticket_title: str | None = None
    ticket_status: TicketStatus | None = None
    # Distinguishes a reopening from a hand-back, which both set the status `assigned`.
    ticket_event_kind: TicketEventKind | None = None
    router_id: str | None = None
    router_name: str | None = None
    subscriber_count: int | None = None


class NotificationResponse(ResponseModel):
    id: str
    kind: NotificationKind
    content: NotificationContent
    created_at: datetime
    read_at: datetime | None


class NotificationQuery(PageQuery):
    after_id: Identifier | None = None
    unread_only: bool = False


class NotificationPage(Page[NotificationResponse]):
    unread_count: int


class NotificationReadRequest(RequestModel):
    notification_ids: Annotated[list[Identifier], Field(min_length=1, max_length=200)]


class NotificationReadAllQuery(RequestModel):
    ticket_id: Identifier | None = None


class UnreadCountResponse(ResponseModel):
    unread_count: int


class LiveUpdateCredentials(RequestModel):
    """The first message of a WebSocket client."""

    token: Annotated[str, StringConstraints(max_length=200)]


class ReadyMessage(ResponseModel):
    type: Literal["ready"] = "ready"


class PingMessage(ResponseModel):
    type: Literal["ping"] = "ping"


class NotificationMessage(ResponseModel):
    type: Literal["notification"] = "notification"
    notification: NotificationResponse


class InvalidationMessage(ResponseModel):
    """Tells the app that data under these OpenAPI tags changed, without notifying the user."""

    type: Literal["invalidation"] = "invalidation"
    tags: list[str]
