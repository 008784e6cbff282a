import datetime as dt
from enum import StrEnum
from typing import Any, Literal

from pydantic import Field

from sambung.models.ticket import TicketStatus, TicketType
from sambung.schemas import Period, RequestModel, ResponseModel
from sambung.tickets.query_schemas import TicketDateField

# The default of a field that is left out of the response, rather than sent as null.
OMITTED: Any = Field(default_factory=lambda: None, exclude_if=lambda value: value is None)


class TicketReportQuery(RequestModel):
    month: Period


class TicketReportExportQuery(TicketReportQuery):
    language: Literal["en", "id"] = "en"


class TicketFigureFilter(RequestModel):
    """Query parameters for `GET /tickets`."""

    date_field: TicketDateField = OMITTED
    start_at: dt.datetime = OMITTED
    end_at: dt.datetime = OMITTED
    status: list[TicketStatus] = OMITTED
    type: TicketType = OMITTED
    assignee_id: str = OMITTED
    subscriber_id: str = OMITTED


class TicketFigure(ResponseModel):
    """A count, and the filter that lists exactly the counted tickets."""

    count: int
    filter: TicketFigureFilter


class TicketReportDay(ResponseModel):
    date: dt.date
    opened: TicketFigure
    resolved: TicketFigure
    reopened: TicketFigure


class TicketReportType(ResponseModel):
    type: TicketType
    opened: TicketFigure
    resolved: TicketFigure
    median_time_to_resolve_sec: int | None


class TicketReportTechnician(ResponseModel):
    id: str
    display_name: str
    resolved: TicketFigure
    unfinished: TicketFigure
    median_time_to_arrive_sec: int | None
    median_time_to_resolve_sec: int | None


class TicketAge(StrEnum):
    UNDER_1_DAY = "under_1_day"
    FROM_1_TO_3_DAYS = "from_1_to_3_days"
    FROM_3_TO_7_DAYS = "from_3_to_7_days"
    OVER_7_DAYS = "over_7_days"


class TicketReportAge(ResponseModel):
    age: TicketAge
    unfinished: TicketFigure
    maintenance: TicketFigure


class TicketReportSubscriber(ResponseModel):
    id: str
    number: str
    name: str
    complaints: TicketFigure


class TicketReport(ResponseModel):
    month: str
    opened: TicketFigure
    resolved: TicketFigure
    reopened: TicketFigure
    median_time_to_arrive_sec: int | None
    median_time_to_resolve_sec: int | None
    days: list[TicketReportDay]
    types: list[TicketReportType]
    technicians: list[TicketReportTechnician]
    unfinished: TicketFigure
    unfinished_maintenance: TicketFigure
    ages: list[TicketReportAge]
    repeat_complaints: list[TicketReportSubscriber]
    repeat_complaint_subscriber_count: int
