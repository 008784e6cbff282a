from sambung.models.subscriber import IsolationReason, SubscriberStatus
from sambung.routers.schemas import Password, UptimeResponse
from sambung.schemas import LocalDate, Name, Reason, RequestModel, ResponseModel


class IsolateRequest(RequestModel):
    reason: IsolationReason = IsolationReason.UNPAID


class RestoreRequest(RequestModel):
    isolation_deferred_until: LocalDate | None = None


class TerminateRequest(RequestModel):
    reason: Reason


class PppSecretCreate(RequestModel):
    password: Password
    profile: Name


class PppSecretUpdate(RequestModel):
    profile: Name


class ConnectionChangeResponse(ResponseModel):
    id: str
    status: SubscriberStatus
    isolation_reason: IsolationReason | None


class PppSecretResponse(ResponseModel):
    """`profileAfterRestore` is set while isolation holds the secret in the isolation profile."""

    profile: str
    profile_after_restore: str | None
    is_disabled: bool
    is_blocked: bool


class ConnectionResponse(UptimeResponse):
    """`secret` is null if the router has none, as for a RADIUS user or a new installation."""

    online: bool
    ip: str | None
    caller_id: str | None
    secret: PppSecretResponse | None
