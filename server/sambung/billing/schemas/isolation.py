from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from sambung.models.isolation import IsolationRunStatus
from sambung.pagination import Page, PageQuery
from sambung.schemas import UNSET, LocalDate, PatchModel, RequestModel, ResponseModel


class IsolationSkipReason(StrEnum):
    EXEMPT = "exempt"
    DEFERRED = "deferred"
    UNAPPLIED_PAYMENT = "unapplied_payment"
    # The subscriber has no router or no PPP username.
    NOT_LINKED = "not_linked"


class IsolationPolicyUpdate(PatchModel):
    isolation_exempt: bool = UNSET
    isolation_deferred_until: LocalDate | None = UNSET


class IsolationPolicyResponse(ResponseModel):
    isolation_exempt: bool
    isolation_deferred_until: date | None = Field(description="Null once the date has passed")
    is_past_grace_period: bool
    is_restore_pending: bool
    automatic_isolation_enabled: bool


class IsolationCandidateQuery(PageQuery):
    skipped: bool = Field(False, description="List those whom a run skips instead")


class IsolationCandidate(ResponseModel):
    """An active subscriber with an invoice that is past its grace period."""

    id: str
    name: str
    number: str
    area: str
    balance: int = Field(description="Of all outstanding invoices")
    oldest_due_date: date
    skip_reason: IsolationSkipReason | None
    isolation_deferred_until: date | None


class IsolationCandidatePage(Page[IsolationCandidate]):
    pass


class IsolationRunCreate(RequestModel):
    confirmed_count: Annotated[int, Field(ge=0, le=10_000_000)] = Field(
        0, description="The dueCount that the administrator confirmed. A larger run is held again"
    )


class IsolationFailure(ResponseModel):
    code: str = Field(description="An error code, such as router_unreachable")
    count: int


class IsolationRunResult(ResponseModel):
    status: Literal["completed", "held", "disabled"]
    due_count: int = 0
    isolated_count: int = 0
    failures: list[IsolationFailure] = Field(default_factory=list)


class IsolationRunQuery(PageQuery):
    status: IsolationRunStatus | None = None


class IsolationRunResponse(ResponseModel):
    id: str
    status: IsolationRunStatus
    started_by_name: str | None = Field(description="Null for a scheduled run")
    started_at: datetime
    due_count: int
    isolated_count: int
    failures: list[IsolationFailure]


class IsolationRunPage(Page[IsolationRunResponse]):
    pass


class IsolationSummary(ResponseModel):
    automatic_isolation_enabled: bool
    due_count: int = Field(description="Whom a run would isolate now, also while it is disabled")
    skipped_count: int
    active_count: int
    requires_confirmation: bool
    pending_restore_count: int
    last_run: IsolationRunResponse | None


class PendingRestore(ResponseModel):
    subscriber_id: str
    subscriber_name: str
    subscriber_number: str
    router_name: str | None
    requested_at: datetime
    last_attempted_at: datetime | None
    last_error_code: str | None


class PendingRestorePage(Page[PendingRestore]):
    pass
