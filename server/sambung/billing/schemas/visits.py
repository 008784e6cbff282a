from datetime import date, datetime

from pydantic import Field

from sambung.billing.schemas.common import Note
from sambung.capture_time import QueuedRequest
from sambung.models.billing import VisitOutcome
from sambung.pagination import Page, PageQuery
from sambung.schemas import Identifier, LocalDate, ResponseModel


class VisitCreate(QueuedRequest):
    subscriber_id: Identifier
    outcome: VisitOutcome
    promised_date: LocalDate | None = Field(None, description="Required if outcome is promised")
    note: Note = ""


class VisitQuery(PageQuery):
    subscriber_id: Identifier


class VisitResponse(ResponseModel):
    id: str
    subscriber_id: str
    outcome: VisitOutcome
    promised_date: date | None
    note: str
    visited_by_name: str
    visited_at: datetime


class VisitPage(Page[VisitResponse]):
    pass
