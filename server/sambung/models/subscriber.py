from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sambung.models.base import Base, Entity
from sambung.models.plan import Plan
from sambung.models.router import Router
from sambung.models.user import User

DEFAULT_DUE_DAY = 10
FILTER_COLUMN_NAMES = ("status", "plan_id", "router_id", "area", "collector_id")
# The list indexes in which one search can pass nearly every subscriber.
SEARCHED_INDEX_NAMES = ("all", "status")
# Literal SQL, because a partial index serves only a query that repeats its condition.
PRESENT_SQL = "deleted_at IS NULL"
INCOMPLETE_SQL = "(phone = '' OR address = '' OR lat IS NULL)"


class SubscriberStatus(StrEnum):
    ACTIVE = "active"
    ISOLATED = "isolated"
    TERMINATED = "terminated"


class IsolationReason(StrEnum):
    UNPAID = "unpaid"
    OTHER = "other"


def build_list_index(name: str, *leading_columns: str, condition: str = PRESENT_SQL) -> Index:
    """Return an index in list order that evaluates any mix of filters without reading the table."""
    other_columns = [column for column in FILTER_COLUMN_NAMES if column not in leading_columns]
    if name in SEARCHED_INDEX_NAMES:
        other_columns.append("search_text")
    return Index(
        f"ix_subscribers_list_{name}",
        *leading_columns,
        "normalized_name",
        "id",
        *other_columns,
        sqlite_where=text(condition),
        postgresql_where=text(condition),
    )


class Subscriber(Entity):
    __tablename__ = "subscribers"
    __table_args__ = (
        UniqueConstraint("router_id", "ppp_username"),
        build_list_index("all"),
        build_list_index("incomplete", condition=f"{PRESENT_SQL} AND {INCOMPLETE_SQL}"),
        *(build_list_index(column, column) for column in FILTER_COLUMN_NAMES),
        # Ticket and invoice searches scan it for subscriber IDs, without reading the table.
        Index("ix_subscribers_search", "id", "deleted_at", "normalized_name", "search_text"),
    )

    number: Mapped[str] = mapped_column(unique=True)
    # An import may replace a generated number with the ISP's own, but never a given one.
    is_number_generated: Mapped[bool] = mapped_column(default=False)
    name: Mapped[str]
    # `normalize_name(name)`.
    normalized_name: Mapped[str]
    # `build_search_text(...)`: every searchable field, normalized and concatenated.
    search_text: Mapped[str]
    phone: Mapped[str] = mapped_column(default="")
    address: Mapped[str] = mapped_column(default="")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    area: Mapped[str] = mapped_column(default="")
    odp: Mapped[str] = mapped_column(default="")
    notes: Mapped[str] = mapped_column(default="")
    plan_id: Mapped[str] = mapped_column(ForeignKey("plans.id"))
    router_id: Mapped[str | None] = mapped_column(ForeignKey("routers.id"))
    ppp_username: Mapped[str | None]
    collector_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    due_day: Mapped[int] = mapped_column(default=DEFAULT_DUE_DAY)
    custom_price: Mapped[int | None]
    billing_start_period: Mapped[str | None]
    status: Mapped[SubscriberStatus] = mapped_column(default=SubscriberStatus.ACTIVE)
    isolation_reason: Mapped[IsolationReason | None]
    created_at: Mapped[datetime]
    # A deleted subscriber is hidden; its invoices and tickets stay in reports.
    deleted_at: Mapped[datetime | None]

    plan: Mapped[Plan] = relationship(lazy="raise")
    router: Mapped[Router | None] = relationship(lazy="raise")
    collector: Mapped[User | None] = relationship(lazy="raise")


class FormerSubscriberNumber(Base):
    """A number that a renumbered subscriber gave up. No other subscriber may take it."""

    __tablename__ = "former_subscriber_numbers"

    number: Mapped[str] = mapped_column(primary_key=True)
    subscriber_id: Mapped[str] = mapped_column(ForeignKey("subscribers.id"))


class SubscriberEventKind(StrEnum):
    CREATED = "created"
    IMPORTED = "imported"
    UPDATED = "updated"
    PIN_CORRECTED = "pin_corrected"
    DELETED = "deleted"
    TERMINATED = "terminated"
    REACTIVATED = "reactivated"
    ISOLATED = "isolated"
    RESTORED = "restored"
    SECRET_CREATED = "secret_created"
    PROFILE_CHANGED = "profile_changed"
    ROUTER_CORRECTED = "router_corrected"


class SubscriberEvent(Entity):
    __tablename__ = "subscriber_events"
    __table_args__ = (Index(None, "subscriber_id", "created_at", "id"),)

    subscriber_id: Mapped[str] = mapped_column(ForeignKey("subscribers.id"))
    kind: Mapped[SubscriberEventKind]
    # None when a job made the change.
    actor_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str] = mapped_column(default="")
    # camelCase field name -> [previous value, new value], with names in place of identifiers.
    changes: Mapped[dict[str, Any]] = mapped_column(default=dict)
    created_at: Mapped[datetime]
    # When a queued change was made on the phone. `created_at` is when the server received it.
    captured_at: Mapped[datetime | None]
