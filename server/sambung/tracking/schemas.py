import datetime as dt
from dataclasses import dataclass
from typing import Annotated

from pydantic import AwareDatetime, Field

from sambung.models.ticket import TicketStatus, TicketType
from sambung.models.user import Role
from sambung.schemas import (
    Latitude,
    LocalDate,
    Longitude,
    RequestModel,
    ResponseModel,
    constrain_text,
)

MAX_BATCH_SIZE = 500


class LocationPingCreate(RequestModel):
    lat: Latitude
    lng: Longitude
    # Null or negative when the phone does not know it. Such a ping is dropped.
    accuracy_m: float | None
    # On the phone's clock, which may show any year.
    at: AwareDatetime
    ticket_id: Annotated[str, constrain_text(64)] | None = None
    mocked: bool = False


class LocationPingBatch(RequestModel):
    pings: Annotated[list[LocationPingCreate], Field(max_length=MAX_BATCH_SIZE)]


class LocationPingReceipt(ResponseModel):
    accepted_count: int
    is_checked_in: Annotated[bool, Field(description="False tells the phone to stop tracking.")]
    gps_interval_sec: int


# The items of long lists are dataclasses, which are faster to create than models. They take the
# configuration of the `ResponseModel` that contains them.
@dataclass
class StaffPositionResponse:
    lat: float
    lng: float
    accuracy_m: float
    at: dt.datetime
    mocked: bool


class StaffCurrentTicket(ResponseModel):
    id: str
    number: int
    title: str
    type: TicketType
    status: TicketStatus


@dataclass
class StaffLocation:
    user_id: str
    display_name: str
    phone: str
    role: Role
    gps_interval_sec: int
    date: Annotated[dt.date, Field(description="The date of the open attendance record.")]
    check_in_at: dt.datetime
    position: Annotated[
        StaffPositionResponse | None, Field(description="Null until the first ping after check-in.")
    ]
    is_live: Annotated[bool, Field(description="As of `serverTime`.")]
    current_ticket: StaffCurrentTicket | None


class StaffLocationList(ResponseModel):
    server_time: dt.datetime
    live_threshold_sec: int
    items: list[StaffLocation]


class LocationHistoryQuery(RequestModel):
    date: LocalDate | None = None


@dataclass
class LocationHistoryPoint(StaffPositionResponse):
    ticket_id: str | None


class LocationHistory(ResponseModel):
    user_id: str
    display_name: str
    role: Role
    date: dt.date
    check_in_at: dt.datetime | None
    check_out_at: dt.datetime | None
    points: Annotated[list[LocationHistoryPoint], Field(description="Oldest first.")]
