from enum import StrEnum
from typing import Annotated

from pydantic import BeforeValidator, Field

from sambung.models.ticket import TicketPriority, TicketStatus, TicketType
from sambung.pagination import PageQuery
from sambung.schemas import Identifier, Instant, Period, RequestModel, SearchText


class TicketDateField(StrEnum):
    """The time that `month`, `startAt` and `endAt` apply to."""

    FINISHED = "finished"
    CREATED = "created"
    RESOLVED = "resolved"
    REOPENED = "reopened"


def split_commas(values: list[str]) -> list[str]:
    """Accept `status=a,b` as well as `status=a&status=b`."""
    return [part for value in values for part in value.split(",") if part]


StatusList = Annotated[
    list[TicketStatus], Field(max_length=len(TicketStatus)), BeforeValidator(split_commas)
]


class TicketFilter(RequestModel):
    search: SearchText = ""
    status: StatusList = Field(default_factory=list)
    type: TicketType | None = None
    priority: TicketPriority | None = None
    assignee_id: Identifier | None = None
    subscriber_id: Identifier | None = None
    router_id: Identifier | None = None
    opened_by_me: bool = False
    scheduled_today: bool = False
    handed_back: bool = False
    month: Period | None = None
    start_at: Instant | None = None
    end_at: Instant | None = None
    date_field: TicketDateField = TicketDateField.FINISHED


class TicketQuery(TicketFilter, PageQuery):
    pass


class TicketHistoryQuery(RequestModel):
    start_at: Instant
    end_at: Instant
    assignee_id: Identifier | None = None


class TicketAssigneeQuery(RequestModel):
    subscriber_id: Identifier | None = None


class TicketWarningsQuery(RequestModel):
    subscriber_id: Identifier
