from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from sambung.auth.passwords import NewPassword
from sambung.models.user import DEFAULT_GPS_INTERVAL_SEC, Role
from sambung.pagination import Page, PageQuery
from sambung.schemas import UNSET, Name, PatchModel, Phone, RequestModel, ResponseModel, SearchText

Username = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        min_length=2,
        max_length=50,
        pattern=r"^[A-Za-z0-9._@-]+$",
    ),
]
GpsIntervalSec = Annotated[int, Field(ge=30, le=600)]


class UserCreate(RequestModel):
    username: Username
    display_name: Name
    role: Role
    phone: Phone = ""
    gps_interval_sec: GpsIntervalSec = DEFAULT_GPS_INTERVAL_SEC
    # None generates one. Excluded from dumps, and so from the idempotency record's request hash.
    password: Annotated[NewPassword | None, Field(exclude=True)] = None


class UserUpdate(PatchModel):
    display_name: Name = UNSET
    phone: Phone = UNSET
    role: Role = UNSET
    gps_interval_sec: GpsIntervalSec = UNSET
    active: bool = UNSET


class PasswordReset(RequestModel):
    # None generates one.
    password: NewPassword | None = None


class UserQuery(PageQuery):
    search: SearchText = ""
    role: Role | None = None
    active: bool | None = None


class UserResponse(ResponseModel):
    id: str
    username: str
    display_name: str
    phone: str
    role: Role
    active: bool
    gps_interval_sec: int
    created_at: datetime
    last_seen_at: datetime | None


class UserDetail(UserResponse):
    active_session_count: int
    # The work that a deactivation or a role change unassigns.
    unfinished_ticket_count: int
    assigned_subscriber_count: int
    outstanding_invoice_count: int


class CreatedUser(UserResponse):
    # None when the request repeats an `Idempotency-Key`: only the password's hash is stored.
    password: str | None = None


class IssuedCredentials(ResponseModel):
    username: str
    password: str


class UserPage(Page[UserResponse]):
    pass
