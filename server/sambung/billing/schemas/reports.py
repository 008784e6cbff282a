from enum import StrEnum
from typing import Literal

from pydantic import Field

from sambung.schemas import Period, RequestModel, ResponseModel


class BillingReportQuery(RequestModel):
    month: Period | None = Field(None, description="Default: the current month")


class BillingExportQuery(BillingReportQuery):
    language: Literal["en", "id"] = "en"


class ArrearsAge(StrEnum):
    NOT_DUE = "not_due"
    DAYS_1_TO_30 = "days_1_to_30"
    DAYS_31_TO_60 = "days_31_to_60"
    DAYS_61_TO_90 = "days_61_to_90"
    OVER_90_DAYS = "over_90_days"


class ArrearsBucket(ResponseModel):
    age: ArrearsAge
    invoice_count: int
    total: int


class CollectorTotals(ResponseModel):
    """What one collector or administrator collected in the month."""

    collector_id: str
    collector_name: str
    payment_count: int
    cash_total: int
    transfer_total: int
    total: int
    remitted_total: int = Field(description="Handed over in the month, less reimbursements")


class BillingMonthTotals(ResponseModel):
    month: str
    billed_total: int
    paid_total: int = Field(description="Paid against the month's invoices, at any time")
    collected_total: int = Field(description="Payments dated in the month, for any invoice")


class BillingReport(BillingMonthTotals):
    invoice_count: int
    outstanding_total: int = Field(description="billedTotal less paidTotal")
    cash_total: int
    transfer_total: int
    unapplied_total: int = Field(description="Received in the month; not applied or refunded")
    refunded_total: int = Field(description="Refunds made in the month")
    collectors: list[CollectorTotals] = Field(description="Largest total first")
    arrears: list[ArrearsBucket] = Field(description="Every outstanding invoice, as of today")
    months: list[BillingMonthTotals] = Field(description="Twelve, ending with month")
