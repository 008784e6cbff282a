from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from sambung.models.subscriber import SubscriberStatus
from sambung.pagination import Page, PageQuery
from sambung.schemas import Identifier, RequestModel, ResponseModel, SearchText

MAX_IMPORT_COUNT = 200

# Not trimmed: it must equal the name on the router.
SecretName = Annotated[str, StringConstraints(min_length=1, max_length=256)]


class RouterMismatchKind(StrEnum):
    ACTIVE_BUT_BLOCKED = "active_but_blocked"
    # Also a terminated subscriber whose secret is enabled.
    ISOLATED_BUT_OPEN = "isolated_but_open"
    SUBSCRIBER_WITHOUT_SECRET = "subscriber_without_secret"
    SECRET_WITHOUT_SUBSCRIBER = "secret_without_subscriber"


class RouterMismatchQuery(PageQuery):
    kind: RouterMismatchKind | None = None
    search: SearchText = ""


class MismatchSubscriber(ResponseModel):
    id: str
    name: str
    number: str
    status: SubscriberStatus


class MismatchSecret(ResponseModel):
    profile: str
    comment: str
    is_disabled: bool
    is_blocked: bool


class RouterMismatch(ResponseModel):
    kind: RouterMismatchKind
    ppp_username: str | None
    subscriber: MismatchSubscriber | None
    secret: MismatchSecret | None


class RouterMismatchCounts(ResponseModel):
    active_but_blocked: int = 0
    isolated_but_open: int = 0
    subscriber_without_secret: int = 0
    secret_without_subscriber: int = 0


class RouterMismatchPage(Page[RouterMismatch]):
    """`counts` and `secretCount` cover the whole router, regardless of the filters."""

    counts: RouterMismatchCounts
    secret_count: int
    compared_at: datetime


class SecretLinkRequest(RequestModel):
    ppp_username: SecretName
    subscriber_id: Identifier


class SecretImportRequest(RequestModel):
    ppp_usernames: Annotated[list[SecretName], Field(min_length=1, max_length=MAX_IMPORT_COUNT)]
    plan_id: Identifier
    # "comment" falls back to the username for a secret without a comment.
    name_source: Literal["username", "comment"] = "username"


class SecretImportResponse(ResponseModel):
    """Skipped secrets are already linked, gone, or have a name that a subscriber cannot have."""

    imported_count: int
    isolated_count: int
    skipped_usernames: list[str]
