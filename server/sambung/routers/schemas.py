import re
from datetime import datetime
from enum import StrEnum
from ipaddress import ip_address
from typing import Annotated, Any, Self

from pydantic import AfterValidator, BeforeValidator, Field, SecretStr, model_validator

from sambung.error_handlers import ErrorResponse
from sambung.models.router import RouterFailureReason, RouterStatus
from sambung.pagination import Page, PageQuery
from sambung.routers.uptime import parse_uptime_sec
from sambung.schemas import (
    UNSET,
    Identifier,
    Name,
    PatchModel,
    RequestModel,
    ResponseModel,
    SearchText,
    constrain_text,
)

DNS_LABEL = r"[a-z0-9]([a-z0-9_-]{0,61}[a-z0-9])?"
# The last label starts with a letter, so that a mistyped address is not taken for a name.
DNS_NAME_PATTERN = re.compile(rf"({DNS_LABEL}\.)*(?=[a-z]){DNS_LABEL}")


def validate_host(host: str) -> str:
    if DNS_NAME_PATTERN.fullmatch(host.lower()):
        return host.lower()
    return str(ip_address(host))


def validate_password(password: SecretStr) -> SecretStr:
    if not password.get_secret_value().isprintable():
        raise ValueError("The password must consist of printable characters")
    return password


Host = Annotated[str, constrain_text(253, min_length=1), AfterValidator(validate_host)]
Port = Annotated[int, Field(ge=1, le=65535)]
Password = Annotated[
    SecretStr, Field(min_length=1, max_length=256), AfterValidator(validate_password)
]
# The empty string means no profile.
OptionalProfile = Annotated[Name | None, BeforeValidator(lambda name: None if name == "" else name)]


class RouterUnreachableResponse(ErrorResponse):
    reason: RouterFailureReason


ROUTER_CALL_RESPONSES: dict[int | str, dict[str, Any]] = {504: {"model": RouterUnreachableResponse}}


class RouterAccess(RequestModel):
    host: Host
    port: Port = 8728
    api_user: Name
    use_tls: bool = False


class RouterCreate(RouterAccess):
    name: Name
    api_password: Password
    isolation_profile: OptionalProfile = None
    default_profile: OptionalProfile = None


class RouterUpdate(PatchModel):
    """Changing `host`, `port` or `useTls`, and `resetCertificate`, require `apiPassword`."""

    name: Name = UNSET
    host: Host = UNSET
    port: Port = UNSET
    api_user: Name = UNSET
    api_password: Password = UNSET
    use_tls: bool = UNSET
    reset_certificate: bool = UNSET
    isolation_profile: OptionalProfile = UNSET
    default_profile: OptionalProfile = UNSET


class RouterTestRequest(RouterAccess):
    """Without `apiPassword`, the password of `routerId` is used, if its address is unchanged."""

    api_password: Password | None = None
    router_id: Identifier | None = None
    reset_certificate: bool = False


class RouterQuery(PageQuery):
    search: SearchText = ""
    status: RouterStatus | None = None


class UptimeResponse(ResponseModel):
    # As RouterOS prints it.
    uptime: str | None
    # Not a computed field, which the app's generator would leave out of the main type.
    uptime_sec: int | None = None

    @model_validator(mode="after")
    def derive_uptime_sec(self) -> Self:
        self.uptime_sec = parse_uptime_sec(self.uptime)
        return self


class RouterResponse(UptimeResponse):
    """The settings and the last poll. The measurements are null unless that poll succeeded."""

    id: str
    name: str
    host: str
    port: int
    api_user: str
    use_tls: bool
    certificate_fingerprint: str | None
    isolation_profile: str | None
    default_profile: str | None
    last_status: RouterStatus
    last_checked_at: datetime | None
    failure_reason: RouterFailureReason | None
    offline_since: datetime | None
    board_name: str | None
    version: str | None
    cpu_load: int | None
    active_sessions: int | None
    recent_cpu_loads: list[int]
    subscriber_count: int


class RouterPage(Page[RouterResponse]):
    """The counts and `lastCheckedAt` cover all routers, regardless of the filters."""

    online_count: int
    offline_count: int
    unknown_count: int
    last_checked_at: datetime | None


class RouterStatusResponse(UptimeResponse):
    uptime: str
    board_name: str
    version: str
    cpu_load: int
    active_sessions: int


class RouterTestResponse(RouterStatusResponse):
    profiles: list[str]
    certificate_fingerprint: str | None


class RouterProfilesResponse(ResponseModel):
    profiles: list[str]
    isolation_profile: str | None
    default_profile: str | None


class RouterHistoryRange(StrEnum):
    DAY = "day"
    WEEK = "week"


class RouterHistoryPoint(ResponseModel):
    """The polls of one interval: averages and the peak, or nulls if none succeeded."""

    started_at: datetime
    cpu_load: int | None = None
    max_cpu_load: int | None = None
    active_sessions: int | None = None
    max_active_sessions: int | None = None


class RouterHistoryResponse(ResponseModel):
    interval_sec: int
    points: list[RouterHistoryPoint]


class RouterOutageResponse(ResponseModel):
    id: str
    reason: RouterFailureReason
    started_at: datetime
    ended_at: datetime | None


class RouterOutagePage(Page[RouterOutageResponse]):
    pass
