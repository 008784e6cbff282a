from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, computed_field

from sambung.capture_time import QueuedRequest
from sambung.models.subscriber import (
    DEFAULT_DUE_DAY,
    IsolationReason,
    SubscriberEventKind,
    SubscriberStatus,
)
from sambung.pagination import Page, PageQuery
from sambung.phones import format_local_phone
from sambung.schemas import (
    UNSET,
    Identifier,
    Latitude,
    Longitude,
    Name,
    PatchModel,
    Period,
    Phone,
    RequestModel,
    ResponseModel,
    Rupiah,
    SearchText,
    constrain_text,
)

MAX_BULK_SIZE = 1000
MAX_TEXT_LENGTHS = {
    "number": 30,
    "name": 100,
    "address": 300,
    "area": 60,
    "odp": 60,
    "ppp_username": 64,
    "notes": 2000,
}


def convert_empty_to_none(text: str | None) -> str | None:
    return text or None


SubscriberNumber = Annotated[str, constrain_text(MAX_TEXT_LENGTHS["number"], min_length=1)]
Address = Annotated[str, constrain_text(MAX_TEXT_LENGTHS["address"])]
Area = Annotated[str, constrain_text(MAX_TEXT_LENGTHS["area"])]
Odp = Annotated[str, constrain_text(MAX_TEXT_LENGTHS["odp"])]
Notes = Annotated[str, constrain_text(MAX_TEXT_LENGTHS["notes"])]
DueDay = Annotated[int, Field(ge=1, le=31)]
OptionalNumber = Annotated[
    Annotated[str, constrain_text(MAX_TEXT_LENGTHS["number"])] | None,
    AfterValidator(convert_empty_to_none),
]
OptionalPppUsername = Annotated[
    Annotated[str, constrain_text(MAX_TEXT_LENGTHS["ppp_username"])] | None,
    AfterValidator(convert_empty_to_none),
]


class SubscriberCreate(RequestModel):
    name: Name
    plan_id: Identifier
    number: OptionalNumber = None
    phone: Phone = ""
    address: Address = ""
    lat: Latitude | None = None
    lng: Longitude | None = None
    area: Area = ""
    odp: Odp = ""
    notes: Notes = ""
    router_id: Identifier | None = None
    ppp_username: OptionalPppUsername = None
    collector_id: Identifier | None = None
    due_day: DueDay = DEFAULT_DUE_DAY
    custom_price: Rupiah | None = None
    billing_start_period: Period | None = None


class SubscriberUpdate(PatchModel):
    """An absent field keeps its value. Null clears a nullable field, and "" a text field."""

    name: Name = UNSET
    plan_id: Identifier = UNSET
    number: SubscriberNumber = UNSET
    phone: Phone = UNSET
    address: Address = UNSET
    lat: Latitude | None = UNSET
    lng: Longitude | None = UNSET
    area: Area = UNSET
    odp: Odp = UNSET
    notes: Notes = UNSET
    router_id: Identifier | None = UNSET
    ppp_username: OptionalPppUsername = UNSET
    collector_id: Identifier | None = UNSET
    due_day: DueDay = UNSET
    custom_price: Rupiah | None = UNSET
    billing_start_period: Period | None = UNSET


class SubscriberBulkUpdate(PatchModel):
    subscriber_ids: Annotated[list[Identifier], Field(min_length=1, max_length=MAX_BULK_SIZE)]
    area: Area = UNSET
    collector_id: Identifier | None = UNSET


class SubscriberBulkResult(ResponseModel):
    updated_count: int


class SubscriberPinUpdate(QueuedRequest):
    lat: Latitude
    lng: Longitude


class SubscriberFilter(RequestModel):
    search: SearchText = ""
    plan_id: Identifier | None = None
    router_id: Identifier | None = None
    area: Area | None = None
    collector_id: Identifier | None = None
    # True selects subscribers without a phone, an address or a pin.
    incomplete: bool = False


class SubscriberQuery(SubscriberFilter, PageQuery):
    status: SubscriberStatus | None = None


class SubscriberExportQuery(SubscriberFilter):
    status: SubscriberStatus | None = None
    language: Literal["en", "id"] = "en"


class SubscriberContact(ResponseModel):
    """The fields that every response which embeds a subscriber starts with."""

    id: str
    number: str
    name: str
    phone: str
    address: str
    area: str
    lat: float | None
    lng: float | None
    status: SubscriberStatus


class SubscriberListItem(SubscriberContact):
    plan_id: str
    plan_name: str
    router_id: str | None
    ppp_username: str | None
    collector_id: str | None
    outstanding_balance: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def local_phone(self) -> str:
        return format_local_phone(self.phone)


class SubscriberPage(Page[SubscriberListItem]):
    pass


class SubscriberResponse(SubscriberListItem):
    odp: str
    notes: str
    plan_speed_mbps: int
    plan_monthly_price: int
    custom_price: int | None
    effective_price: int
    due_day: int
    billing_start_period: str | None
    router_name: str | None
    collector_name: str | None
    isolation_reason: IsolationReason | None
    created_at: datetime


class SubscriberCounts(ResponseModel):
    total: int
    active: int
    isolated: int
    terminated: int


class SubscriberAreaQuery(PageQuery):
    search: SearchText = ""


class SubscriberArea(ResponseModel):
    area: str
    subscriber_count: int


class SubscriberAreaPage(Page[SubscriberArea]):
    pass


class SubscriberChangeField(StrEnum):
    """The keys of `SubscriberEvent.changes`."""

    NUMBER = "number"
    NAME = "name"
    PHONE = "phone"
    ADDRESS = "address"
    PIN = "pin"
    AREA = "area"
    ODP = "odp"
    NOTES = "notes"
    PLAN = "plan"
    ROUTER = "router"
    PPP_USERNAME = "pppUsername"
    COLLECTOR = "collector"
    DUE_DAY = "dueDay"
    CUSTOM_PRICE = "customPrice"
    BILLING_START_PERIOD = "billingStartPeriod"
    STATUS = "status"
    ISOLATION_REASON = "isolationReason"
    ARREARS = "arrears"
    PROFILE = "profile"
    # The values are "yes" and "no".
    ISOLATION_EXEMPT = "isolationExempt"
    ISOLATION_DEFERRED_UNTIL = "isolationDeferredUntil"


class SubscriberChange(ResponseModel):
    field: SubscriberChangeField
    previous_value: str | int | None
    new_value: str | int | None


class SubscriberEventResponse(ResponseModel):
    id: str
    kind: SubscriberEventKind
    # None when a job made the change.
    actor_id: str | None
    actor_name: str | None
    reason: str
    changes: list[SubscriberChange]
    created_at: datetime
    captured_at: datetime | None


class SubscriberEventPage(Page[SubscriberEventResponse]):
    pass
