from datetime import datetime
from typing import Annotated

from pydantic import Field

from sambung.billing.schemas.common import AmountTotal, PositiveRupiah
from sambung.capture_time import QueuedRequest
from sambung.models.billing import InvoiceKind, InvoiceStatus, PaymentMethod
from sambung.models.isolation import RestoreStatus
from sambung.models.subscriber import SubscriberStatus
from sambung.pagination import Page, PageQuery
from sambung.schemas import (
    Identifier,
    LocalDate,
    Period,
    RequestModel,
    ResponseModel,
    constrain_text,
)

ProofUrl = Annotated[str, constrain_text(300, min_length=1)]


class PaymentCreate(QueuedRequest):
    invoice_id: Identifier
    amount: PositiveRupiah
    method: PaymentMethod
    proof_url: ProofUrl | None = None
    transfer_date: LocalDate | None = Field(
        None, description="Administrator only: the earlier date of a transfer"
    )
    collector_id: Identifier | None = Field(
        None, description="Administrator only: the collector who received the money"
    )


class PaymentFilter(RequestModel):
    date: LocalDate | None = None
    month: Period | None = Field(None, description="The month in which the money was collected")
    method: PaymentMethod | None = None
    collected_by: Identifier | None = None
    subscriber_id: Identifier | None = None
    unverified: bool = Field(False, description="Only transfers that are not checked off")


class PaymentQuery(PaymentFilter, PageQuery):
    receipt_no: Identifier | None = None


class PaymentResponse(ResponseModel):
    id: str
    receipt_no: str
    invoice_id: str
    invoice_kind: InvoiceKind
    period: str
    subscriber_id: str
    subscriber_name: str
    subscriber_number: str
    amount: int
    method: PaymentMethod
    proof_url: str | None
    balance_after: int = Field(description="The invoice's balance directly after this payment")
    collected_by: str
    collected_by_name: str
    collected_at: datetime
    recorded_at: datetime | None
    unapplied_payment_id: str | None
    verified_at: datetime | None
    reversed_at: datetime | None
    reversed_by_name: str | None
    reversal_reason: str | None


class PaymentPage(Page[PaymentResponse]):
    pass


class Receipt(PaymentResponse):
    company_name: str
    company_phone: str
    subscriber_phone: str
    subscriber_status: SubscriberStatus
    invoice_amount: int
    invoice_note: str
    invoice_paid_total: int = Field(description="As of this response")
    invoice_status: InvoiceStatus = Field(description="As of this response")
    restore_status: RestoreStatus | None = Field(description="Null if it made no restore due")


class PaymentSummary(ResponseModel):
    """Totals of the payments that are not reversed."""

    cash: AmountTotal
    transfer: AmountTotal
    unverified: AmountTotal
