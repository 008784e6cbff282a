from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sambung.models.base import Base, Entity


def create_partial_index(name: str, *columns: str, where: str, unique: bool = False) -> Index:
    return Index(
        name, *columns, unique=unique, sqlite_where=text(where), postgresql_where=text(where)
    )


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
# Literal SQL, because a partial index serves only a query that repeats its condition. It is
# negated so that SQLite cannot search `ix_invoices_status` by it instead.
OUTSTANDING_SQL = "status NOT IN ('paid', 'void')"
IS_IN_OUTSTANDING_INDEXES = text(f"invoices.{OUTSTANDING_SQL}")
# SQLAlchemy would render `is_imported = 1`, which `uq_invoices_imported` does not serve.
IS_IMPORTED = text("invoices.is_imported")


class Invoice(Entity):
    __tablename__ = "invoices"
    __table_args__ = (
        CheckConstraint("paid_total BETWEEN 0 AND amount", name="paid_total_within_amount"),
        create_partial_index(
            "uq_invoices_monthly", "period", "subscriber_id", where="kind = 'monthly'", unique=True
        ),
        create_partial_index(
            "uq_invoices_imported", "subscriber_id", where="is_imported", unique=True
        ),
        # The trailing columns let balances, totals and access checks read the index alone.
        Index(
            "ix_invoices_subscriber",
            *("subscriber_id", "status", "amount", "paid_total", "collector_id"),
        ),
        Index("ix_invoices_status", "status", "period", "id", "due_date", "amount", "paid_total"),
        Index("ix_invoices_collector", "collector_id", "status", "period", "id", "subscriber_id"),
        create_partial_index(
            "ix_invoices_outstanding_due_date",
            *("due_date", "created_at", "subscriber_id", "status"),
            where=OUTSTANDING_SQL,
        ),
        create_partial_index(
            "ix_invoices_outstanding_collector",
            *("collector_id", "subscriber_id", "status"),
            where=OUTSTANDING_SQL,
        ),
    )

    subscriber_id: Mapped[str] = mapped_column(ForeignKey("subscribers.id"))
    kind: Mapped[InvoiceKind] = mapped_column(default=InvoiceKind.MONTHLY)
    period: Mapped[str]
    amount: Mapped[int]
    # The sum of the invoice's payments that are not reversed.
    paid_total: Mapped[int] = mapped_column(default=0)
    due_date: Mapped[date]
    status: Mapped[InvoiceStatus] = mapped_column(default=InvoiceStatus.UNPAID)
    collector_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    note: Mapped[str] = mapped_column(server_default="")
    # True for the arrears invoice that a subscriber import created.
    is_imported: Mapped[bool] = mapped_column(server_default="0")
    created_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]
    reminded_at: Mapped[datetime | None]
    voided_at: Mapped[datetime | None]
    voided_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    void_reason: Mapped[str | None]

    @property
    def balance(self) -> int:
        return 0 if self.status is InvoiceStatus.VOID else self.amount - self.paid_total


class BilledPeriod(Base):
    """A period whose monthly invoices were generated."""

    __tablename__ = "billed_periods"

    period: Mapped[str] = mapped_column(primary_key=True)
    generated_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    generated_at: Mapped[datetime]


class PaymentMethod(StrEnum):
    CASH = "cash"
    TRANSFER = "transfer"


class ReceivedMoney(Entity):
    """The columns that payments and unapplied payments share."""

    __abstract__ = True

    amount: Mapped[int]
    method: Mapped[PaymentMethod]
    proof_url: Mapped[str | None]
    collected_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    collected_at: Mapped[datetime]
    # True if the amount counts in the `CashAccount` of `collected_by`. Office cash does not.
    is_collector_cash: Mapped[bool] = mapped_column(default=False)
    # The user whose request stored the row, and the server's time of that request.
    recorded_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    recorded_at: Mapped[datetime | None]
    # The `Idempotency-Key` of the `POST /payments` request. A key is in one of the two tables.
    payment_key: Mapped[str | None]


class Reversible:
    reversed_at: Mapped[datetime | None]
    reversed_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    reversal_reason: Mapped[str | None]


class Payment(Reversible, ReceivedMoney):
    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount_positive"),
        Index(
            "ix_payments_collected_at",
            *("collected_at", "id", "reversed_at", "collected_by", "method", "amount"),
        ),
        Index("ix_payments_collected_by", "collected_by", "collected_at", "id"),
        create_partial_index(
            "ix_payments_unverified",
            *("collected_at", "id"),
            where="method = 'transfer' AND verified_at IS NULL AND reversed_at IS NULL",
        ),
        create_partial_index("ix_payments_proof_url", "proof_url", where="proof_url IS NOT NULL"),
        create_partial_index(
            "ix_payments_unapplied_payment_id",
            "unapplied_payment_id",
            where="unapplied_payment_id IS NOT NULL",
        ),
        create_partial_index(
            "uq_payments_payment_key",
            *("payment_key", "recorded_by"),
            where="payment_key IS NOT NULL",
            unique=True,
        ),
    )

    invoice_id: Mapped[str] = mapped_column(ForeignKey("invoices.id"), index=True)
    receipt_no: Mapped[str] = mapped_column(unique=True)
    # The invoice's balance directly after this payment, as printed on the receipt.
    balance_after: Mapped[int] = mapped_column(default=0)
    # Set if the money came from an unapplied payment, to which a reversal returns it.
    unapplied_payment_id: Mapped[str | None] = mapped_column(ForeignKey("unapplied_payments.id"))
    verified_at: Mapped[datetime | None]
    verified_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"))


class UnappliedPayment(ReceivedMoney):
    """Money that was collected offline for a payment that the server then refused."""

    __tablename__ = "unapplied_payments"
    __table_args__ = (
        CheckConstraint("remaining_amount BETWEEN 0 AND amount", name="remaining_within_amount"),
        Index(None, "payment_key", "recorded_by", unique=True),
        Index(None, "collected_by", "collected_at"),
        Index(None, "collected_at", "id"),
    )

    # Null if the request named no invoice or subscriber that exists.
    invoice_id: Mapped[str | None] = mapped_column(ForeignKey("invoices.id"))
    subscriber_id: Mapped[str | None] = mapped_column(ForeignKey("subscribers.id"), index=True)
    payer_name: Mapped[str] = mapped_column(default="")
    refusal_code: Mapped[str] = mapped_column(default="")
    # `amount` less its refunds and its payments that are not reversed.
    remaining_amount: Mapped[int] = mapped_column(index=True)


class RefundSource(StrEnum):
    COLLECTOR = "collector"
    OFFICE = "office"


class Refund(Entity):
    __tablename__ = "refunds"

    unapplied_payment_id: Mapped[str] = mapped_column(
        ForeignKey("unapplied_payments.id"), index=True
    )
    amount: Mapped[int]
    source: Mapped[RefundSource]
    reason: Mapped[str]
    refunded_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    refunded_at: Mapped[datetime]


class CashAccount(Base):
    """A collector's running cash balance, updated in the transaction of each cash movement."""

    __tablename__ = "cash_accounts"

    collector_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # Negative if the office owes the collector.
    balance: Mapped[int]


class CashRemittance(Reversible, Entity):
    __tablename__ = "cash_remittances"
    __table_args__ = (
        Index(None, "collector_id", "received_at", "id"),
        Index(None, "received_at", "id"),
    )

    collector_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    # Negative if the office reimbursed the collector.
    amount: Mapped[int]
    # The cash balance directly before this remittance.
    expected_amount: Mapped[int]
    note: Mapped[str] = mapped_column(default="")
    received_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    received_at: Mapped[datetime]


class VisitOutcome(StrEnum):
    NOT_HOME = "not_home"
    PROMISED = "promised"


class CollectionVisit(Entity):
    """A visit that collected no payment."""

    __tablename__ = "collection_visits"
    __table_args__ = (Index(None, "subscriber_id", "visited_at", "id"),)

    subscriber_id: Mapped[str] = mapped_column(ForeignKey("subscribers.id"))
    outcome: Mapped[VisitOutcome]
    promised_date: Mapped[date | None]
    note: Mapped[str] = mapped_column(default="")
    visited_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    visited_at: Mapped[datetime]
    recorded_at: Mapped[datetime]
