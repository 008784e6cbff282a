from datetime import date, datetime
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from sambung.billing.schemas.common import AmountTotal, BilledSubscriber, Note, PositiveRupiah
from sambung.billing.schemas.payments import PaymentResponse
from sambung.billing.schemas.reports import ArrearsAge
from sambung.billing.schemas.visits import VisitResponse
from sambung.capture_time import QueuedRequest
from sambung.models.billing import InvoiceKind, InvoiceStatus
from sambung.models.subscriber import SubscriberStatus
from sambung.pagination import Page, PageQuery
from sambung.schemas import Identifier, LocalDate, Period, RequestModel, ResponseModel, SearchText

MAX_INVOICE_ID_COUNT = 1000
InvoiceIds = Annotated[list[Identifier], Field(min_length=1, max_length=MAX_INVOICE_ID_COUNT)]


class InvoiceGeneration(RequestModel):
    period: Period


class InvoiceGenerationResult(ResponseModel):
    created_count: int
    skipped_count: int = Field(description="Active subscribers who already had the invoice")


class InvoiceGenerationPreview(ResponseModel):
    period: str
    invoice_count: int
    total_amount: int
    skipped_count: int = Field(description="Active subscribers who already have the invoice")
    unbillable_count: int = Field(description="A price of 0, or a billingStartPeriod still ahead")


class InvoiceCreate(RequestModel):
    subscriber_id: Identifier
    kind: Literal["installation", "arrears", "other"] = "other"
    amount: PositiveRupiah
    period: Period | None = Field(None, description="Default: the current month")
    due_date: LocalDate | None = Field(None, description="Default: today")
    collector_id: Identifier | None = Field(None, description="If omitted, the subscriber's")
    note: Note = ""


class AdvanceInvoiceCreate(RequestModel):
    subscriber_id: Identifier
    period: Period | None = Field(None, description="Default: next month. Not a past month")


class InvoiceUpdate(RequestModel):
    collector_id: Identifier | None


class InvoiceReassignment(RequestModel):
    """Moves the outstanding invoices that match every given filter. One filter is required."""

    collector_id: Identifier | None
    invoice_ids: InvoiceIds | None = None
    from_collector_id: Identifier | None = None
    unassigned_only: bool = False
    area: SearchText | None = None
    assign_subscribers: bool = Field(
        False, description="Also set the collector of the invoices' subscribers who have none"
    )

    @model_validator(mode="after")
    def require_filter(self) -> Self:
        if not (self.invoice_ids or self.from_collector_id or self.unassigned_only or self.area):
            raise ValueError("Give invoiceIds, fromCollectorId, unassignedOnly or area")
        return self


class InvoiceReassignmentResult(ResponseModel):
    reassigned_count: int
    assigned_subscriber_count: int = 0


class ReminderCreate(QueuedRequest):
    invoice_ids: InvoiceIds


class ReminderResponse(ResponseModel):
    invoice_ids: list[str]
    reminded_at: datetime


class InvoiceQuery(PageQuery):
    status: Literal["outstanding", "unpaid", "partial", "paid", "void"] | None = Field(
        None, description="outstanding is unpaid or partial"
    )
    month: Period | None = None
    subscriber_id: Identifier | None = None
    collector_id: Identifier | None = None
    unassigned: bool = False
    overdue: bool = False
    age: ArrearsAge | None = Field(None, description="By due date, as in the report's arrears")
    reminded: bool | None = None
    search: SearchText = ""


class CompactInvoice(ResponseModel):
    id: str
    kind: InvoiceKind
    period: str
    amount: int
    paid_total: int
    due_date: date
    status: InvoiceStatus
    note: str
    reminded_at: datetime | None


class InvoiceResponse(CompactInvoice):
    balance: int
    overdue_days: int = Field(description="0 unless outstanding after its due date")
    subscriber_id: str
    subscriber_name: str
    subscriber_number: str
    subscriber_phone: str
    subscriber_status: SubscriberStatus
    collector_id: str | None
    collector_name: str | None
    created_at: datetime
    paid_at: datetime | None


class InvoicePage(Page[InvoiceResponse]):
    pass


class InvoiceDetail(InvoiceResponse):
    subscriber: BilledSubscriber
    payments: list[PaymentResponse] = Field(description="Newest first, with reversed ones")
    other_outstanding_invoices: list[InvoiceResponse] = Field(description="Oldest first")
    visits: list[VisitResponse] = Field(description="The latest since the invoice was created")
    is_restore_pending: bool
    voided_at: datetime | None
    voided_by_name: str | None
    void_reason: str | None


class InvoiceSummary(ResponseModel):
    current_period: str
    is_current_period_billed: bool
    outstanding: AmountTotal
    overdue: AmountTotal
