from datetime import datetime
from typing import Annotated, Literal

from pydantic import (
    AwareDatetime,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from sambung.billing.schemas.common import PositiveRupiah
from sambung.billing.schemas.invoices import InvoiceResponse
from sambung.billing.schemas.payments import PaymentResponse, ProofUrl, Receipt
from sambung.capture_time import QueuedRequest
from sambung.models.billing import PaymentMethod, RefundSource
from sambung.pagination import Page, PageQuery
from sambung.schemas import (
    Identifier,
    LocalDate,
    Name,
    Reason,
    RequestModel,
    ResponseModel,
    constrain_text,
)


def discard_invalid_value(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


NullIfInvalid = WrapValidator(discard_invalid_value)


class UnappliedPaymentCreate(QueuedRequest):
    """The refused payment. An invalid value is dropped, except in the first three fields."""

    amount: PositiveRupiah
    method: PaymentMethod
    payment_key: Annotated[str, constrain_text(100, min_length=1)] | None = Field(
        None, description="The Idempotency-Key of the refused payment. Prevents double counting"
    )
    invoice_id: Annotated[Identifier | None, NullIfInvalid] = None
    subscriber_id: Annotated[Identifier | None, NullIfInvalid] = None
    payer_name: Annotated[Name | None, NullIfInvalid] = None
    proof_url: Annotated[ProofUrl | None, NullIfInvalid] = None
    refusal_code: Annotated[Identifier | None, NullIfInvalid] = None
    transfer_date: Annotated[LocalDate | None, NullIfInvalid] = Field(
        None, description="Administrator only: the earlier date of a transfer"
    )
    collector_id: Annotated[Identifier | None, NullIfInvalid] = Field(
        None, description="Administrator only: the collector who received the money"
    )
    captured_at: Annotated[AwareDatetime | None, NullIfInvalid] = None


class UnappliedPaymentApplication(RequestModel):
    invoice_id: Identifier
    amount: PositiveRupiah | None = Field(
        None, description="Default: the smaller of remainingAmount and the invoice's balance"
    )


class RefundCreate(RequestModel):
    reason: Reason
    amount: PositiveRupiah | None = Field(None, description="Default: remainingAmount")
    source: RefundSource | None = Field(
        None, description="Default: collector if their cash in hand covers it, otherwise office"
    )


class UnappliedPaymentQuery(PageQuery):
    status: Literal["open", "settled"] | None = None
    subscriber_id: Identifier | None = None
    collected_by: Identifier | None = None


class UnappliedPaymentResponse(ResponseModel):
    id: str
    amount: int
    remaining_amount: int = Field(description="Neither applied nor refunded; 0 when settled")
    method: PaymentMethod
    proof_url: str | None
    invoice_id: str | None
    period: str | None
    subscriber_id: str | None
    subscriber_number: str | None
    payer_name: str
    refusal_code: str
    is_collector_cash: bool
    collected_by: str
    collected_by_name: str
    collected_at: datetime


class UnappliedPaymentPage(Page[UnappliedPaymentResponse]):
    pass


class UnappliedPaymentResult(ResponseModel):
    """Exactly one member is not null."""

    unapplied_payment: UnappliedPaymentResponse | None = None
    receipt: Receipt | None = Field(None, description="The payment did arrive; nothing was stored")


class RefundResponse(ResponseModel):
    id: str
    amount: int
    source: RefundSource
    reason: str
    refunded_by_name: str
    refunded_at: datetime


class UnappliedPaymentDetail(UnappliedPaymentResponse):
    payments: list[PaymentResponse]
    refunds: list[RefundResponse]
    outstanding_invoices: list[InvoiceResponse] = Field(description="The payer's, oldest first")
