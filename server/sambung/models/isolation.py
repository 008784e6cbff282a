from datetime import date, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sambung.models.base import Base, Entity


class IsolationPolicy(Base):
    """A subscriber's exceptions to automatic isolation. Most subscribers have no row."""

    __tablename__ = "isolation_policies"

    subscriber_id: Mapped[str] = mapped_column(ForeignKey("subscribers.id"), primary_key=True)
    is_exempt: Mapped[bool] = mapped_column(default=False)
    # The last local date on which the subscriber is not isolated automatically.
    deferred_until: Mapped[date | None]
    updated_at: Mapped[datetime]


class RestoreStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    CANCELLED = "cancelled"


class RestoreRequest(Entity):
    """A restore that paying or voiding one invoice made due."""

    __tablename__ = "restore_requests"
    __table_args__ = (Index(None, "status", "subscriber_id"),)

    subscriber_id: Mapped[str] = mapped_column(ForeignKey("subscribers.id"))
    invoice_id: Mapped[str] = mapped_column(ForeignKey("invoices.id"))
    # Null if the invoice was voided.
    payment_id: Mapped[str | None] = mapped_column(ForeignKey("payments.id"), unique=True)
    status: Mapped[RestoreStatus] = mapped_column(default=RestoreStatus.PENDING)
    requested_at: Mapped[datetime]
    last_attempted_at: Mapped[datetime | None]
    last_error_code: Mapped[str | None]


class IsolationRunStatus(StrEnum):
    RUNNING = "running"
    COMPLETED = "completed"
    # Too many subscribers were due; the run waits for an administrator's confirmation.
    HELD = "held"
    # It was held, and a later run or a change of the setting made the confirmation unnecessary.
    SUPERSEDED = "superseded"
    # The server stopped during the run, so its counts are unknown.
    INTERRUPTED = "interrupted"


class IsolationRun(Entity):
    __tablename__ = "isolation_runs"
    __table_args__ = (Index(None, "started_at", "id"),)

    status: Mapped[IsolationRunStatus] = mapped_column(index=True)
    # Null for a scheduled run.
    started_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    started_at: Mapped[datetime]
    due_count: Mapped[int]
    isolated_count: Mapped[int] = mapped_column(default=0)
    # Error code -> the number of subscribers who were not isolated because of it.
    failure_counts: Mapped[dict[str, Any]] = mapped_column(default=dict)
