from datetime import datetime

from pydantic import Field

from sambung.billing.schemas.common import Note, PositiveRupiah
from sambung.pagination import Page, PageQuery
from sambung.schemas import Identifier, RequestModel, ResponseModel


class CashBalanceResponse(ResponseModel):
    collector_id: str
    collector_name: str
    active: bool
    cash_balance: int = Field(description="Negative if the office owes the collector")
    last_remitted_at: datetime | None


class CashBalanceQuery(PageQuery):
    holding_cash: bool = Field(False, description="Only collectors with a positive balance")


class CashBalancePage(Page[CashBalanceResponse]):
    total_to_remit: int = Field(description="The sum of all positive balances")


class CashReimbursementCreate(RequestModel):
    collector_id: Identifier
    amount: PositiveRupiah
    note: Note = ""


class CashRemittanceCreate(CashReimbursementCreate):
    accept_surplus: bool = Field(False, description="Accept more than the cash balance")


class CashRemittanceQuery(PageQuery):
    collector_id: Identifier | None = None


class CashRemittanceResponse(ResponseModel):
    id: str
    collector_id: str
    collector_name: str
    amount: int = Field(description="Negative if the office reimbursed the collector")
    expected_amount: int = Field(description="The cash balance before it")
    balance_after: int = Field(description="Positive is a shortfall, negative a surplus")
    note: str
    received_by_name: str
    received_at: datetime
    reversed_at: datetime | None
    reversal_reason: str | None


class CashRemittancePage(Page[CashRemittanceResponse]):
    pass
