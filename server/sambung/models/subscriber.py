from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sambung.models.base import Entity
from sambung.models.plan import Plan
from sambung.models.router import Router
from sambung.models.user import User

DEFAULT_DUE_DAY = 10


class SubscriberStatus(StrEnum):
    ACTIVE = "active"
    ISOLATED = "isolated"
    TERMINATED = "terminated"


class IsolationReason(StrEnum):
    UNPAID = "unpaid"
    OTHER = "other"


class Subscriber(Entity):
    __tablename__ = "subscribers"
    __table_args__ = (
        UniqueConstraint("router_id", "ppp_username"),
        Index(None, "normalized_name", "id"),
    )

    number: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    # `normalize_name(name)`.
    normalized_name: Mapped[str]
    # Every searchable field, normalized and concatenated.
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


class SubscriberEventKind(StrEnum):
    CREATED = "created"
    IMPORTED = "imported"
    UPDATED = "updated"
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
