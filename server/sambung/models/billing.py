from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sambung.models.base import Entity


class InvoiceKind(StrEnum):
    MONTHLY = "monthly"
    INSTALLATION = "installation"
    ARREARS = "arrears"
    OTHER = "other"


class InvoiceStatus(StrEnum):
    UNPAID = "unpaid"
    PARTIAL = "partial"
    PAID = "paid"
    VOID = "void"


OUTSTANDING_STATUSES = (InvoiceStatus.UNPAID, InvoiceStatus.PARTIAL)


class Invoice(Entity):
    __tablename__ = "invoices"

    subscriber_id: Mapped[str] = mapped_column(ForeignKey("subscribers.id"), index=True)
    kind: Mapped[InvoiceKind] = mapped_column(default=InvoiceKind.MONTHLY)
    period: Mapped[str]
    amount: Mapped[int]
    paid_total: Mapped[int] = mapped_column(default=0)
    due_date: Mapped[date]
    status: Mapped[InvoiceStatus] = mapped_column(default=InvoiceStatus.UNPAID)
    collector_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]


class PaymentMethod(StrEnum):
    CASH = "cash"
    TRANSFER = "transfer"


class Payment(Entity):
    __tablename__ = "payments"

    invoice_id: Mapped[str] = mapped_column(ForeignKey("invoices.id"), index=True)
    amount: Mapped[int]
    method: Mapped[PaymentMethod]
    proof_url: Mapped[str | None]
    collected_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    collected_at: Mapped[datetime]
    receipt_no: Mapped[str] = mapped_column(unique=True)
