import datetime as dt

from pydantic import Field

from sambung.billing.schemas.common import BilledSubscriber
from sambung.billing.schemas.invoices import CompactInvoice
from sambung.billing.schemas.visits import VisitResponse
from sambung.pagination import Page
from sambung.schemas import ResponseModel


class CollectionAccount(BilledSubscriber):
    """A subscriber, with their outstanding invoices that are assigned to the collector."""

    invoices: list[CompactInvoice] = Field(description="Oldest first")
    last_visit: VisitResponse | None = Field(description="Since the oldest invoice was created")


class CollectionAccountPage(Page[CollectionAccount]):
    pass


class CollectionSummary(ResponseModel):
    date: dt.date = Field(description="Today in the company's time zone")
    time_zone: str
    collected_today: int = Field(description="Cash and transfers, including unapplied payments")
    payment_count_today: int
    cash_balance: int
    open_unapplied_count: int
    company_name: str
    company_phone: str
    bank_details: str
    reminder_template: str
