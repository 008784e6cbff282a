"""Request bodies and responses. `query_schemas.py` has the query parameters of lists."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from sambung.capture_time import QueuedRequest
from sambung.models.subscriber import SubscriberStatus
from sambung.models.ticket import TicketEventKind, TicketPriority, TicketStatus, TicketType
from sambung.pagination import Page
from sambung.schemas import (
    UNSET,
    Identifier,
    Instant,
    PatchModel,
    RequestModel,
    ResponseModel,
    constrain_text,
)
from sambung.subscribers.schemas import SubscriberContact
from sambung.uploads.schemas import UploadUrl

MAX_TEXT_LENGTH = 2000

RequiredText = Annotated[str, constrain_text(MAX_TEXT_LENGTH, min_length=1)]
EditableField = Literal["type", "priority", "description", "scheduledAt"]


class TicketCreate(QueuedRequest):
    subscriber_id: Identifier | None = None
    router_id: Identifier | None = None
    type: TicketType
    priority: TicketPriority = TicketPriority.NORMAL
    description: RequiredText
    assignee_id: Identifier | None = None
    scheduled_at: Instant | None = None


class TicketUpdate(PatchModel):
    type: TicketType = UNSET
    priority: TicketPriority = UNSET
    description: RequiredText = UNSET
    scheduled_at: Instant | None = UNSET


class TicketAssignRequest(RequestModel):
    assignee_id: Identifier


class TicketStatusRequest(QueuedRequest):
    status: TicketStatus
    resolution_note: Annotated[str, constrain_text(MAX_TEXT_LENGTH)] | None = None
    reason: Annotated[str, constrain_text(500)] | None = None


class TicketNoteRequest(QueuedRequest):
    text: RequiredText


class TicketPhotoRequest(QueuedRequest):
    url: UploadUrl


class TicketBulkCloseRequest(RequestModel):
    ticket_ids: Annotated[list[Identifier], Field(min_length=1, max_length=200)]


class TicketBulkCloseResponse(ResponseModel):
    closed_ids: list[str]
    skipped_ids: list[str]


class TicketSummary(ResponseModel):
    id: str
    number: int
    title: str
    description: str
    type: TicketType
    priority: TicketPriority
    status: TicketStatus
    subscriber_id: str | None
    subscriber_name: str | None
    router_id: str | None
    router_name: str | None
    assignee_id: str | None
    assignee_name: str | None
    created_by: str
    created_at: datetime
    updated_at: datetime
    scheduled_at: datetime | None
    assigned_at: datetime | None
    seen_at: datetime | None
    # Until the next status change, assignment or new appointment.
    handed_back: bool
    resolved_at: datetime | None
    resolution_note: str
    time_to_resolve_sec: int | None


class TicketPage(Page[TicketSummary]):
    pass


class TicketResolution(ResponseModel):
    number: int
    title: str
    resolution_note: str
    resolved_at: datetime
    assignee_name: str | None


class TicketSubscriber(SubscriberContact):
    deleted: bool
    plan_name: str
    speed_mbps: int
    router_name: str | None
    ppp_username: str | None
    odp: str
    notes: str
    recent_resolutions: list[TicketResolution]


class TicketFieldChange(ResponseModel):
    field: EditableField
    previous_value: str | None
    new_value: str | None


class TicketEventResponse(ResponseModel):
    id: str
    kind: TicketEventKind
    actor_id: str
    actor_name: str
    status: TicketStatus | None
    assignee_name: str | None
    text: str
    photo_url: str | None
    changes: list[TicketFieldChange]
    created_at: datetime
    received_at: datetime


class TicketPhotoResponse(ResponseModel):
    id: str
    url: str
    added_by: str
    created_at: datetime


class TicketDetail(TicketSummary):
    created_by_name: str
    assignee_phone: str | None
    subscriber: TicketSubscriber | None
    photo_urls: list[str]
    photos: list[TicketPhotoResponse]
    timeline: list[TicketEventResponse]


class ActiveTicketsResponse(ResponseModel):
    items: list[TicketDetail]
    to_do_count: int
    resolved_today_count: int
    resolved_this_month_count: int


class TicketStatusCounts(ResponseModel):
    open: int = 0
    assigned: int = 0
    on_the_way: int = 0
    in_progress: int = 0
    resolved: int = 0


class TicketHistorySummary(ResponseModel):
    closed_count: int
    cancelled_count: int
    median_time_to_resolve_sec: int | None


class TicketWarnings(ResponseModel):
    subscriber_status: SubscriberStatus
    unfinished_ticket_numbers: list[int]


class TicketAssignee(ResponseModel):
    id: str
    display_name: str
    unfinished_ticket_count: int
    checked_in: bool
    distance_m: int | None
    position_at: datetime | None


class TicketAssigneeList(ResponseModel):
    items: list[TicketAssignee]
