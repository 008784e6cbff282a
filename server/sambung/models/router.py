from datetime import datetime
from enum import StrEnum

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sambung.models.base import Base, Entity


class RouterStatus(StrEnum):
    ONLINE = "online"
    OFFLINE = "offline"
    UNKNOWN = "unknown"


class RouterFailureReason(StrEnum):
    TIMEOUT = "timeout"
    CONNECTION_FAILED = "connection_failed"
    LOGIN_REJECTED = "login_rejected"
    PERMISSION_DENIED = "permission_denied"
    COMMAND_REJECTED = "command_rejected"
    CERTIFICATE_CHANGED = "certificate_changed"
    PASSWORD_UNREADABLE = "password_unreadable"


class Router(Entity):
    __tablename__ = "routers"

    name: Mapped[str]
    # `normalize_name(name)`. Deletion replaces it, which frees the name.
    normalized_name: Mapped[str] = mapped_column(unique=True)
    host: Mapped[str]
    port: Mapped[int]
    api_user: Mapped[str]
    # The API password, encrypted under the key file in the data directory.
    api_secret_ref: Mapped[str]
    use_tls: Mapped[bool] = mapped_column(default=False)
    # Hexadecimal SHA-256 of the certificate that the first TLS connection presented.
    certificate_fingerprint: Mapped[str | None]
    isolation_profile: Mapped[str | None]
    default_profile: Mapped[str | None]
    created_at: Mapped[datetime]
    # Set on a deleted router that tickets still refer to.
    deleted_at: Mapped[datetime | None]

    last_status: Mapped[RouterStatus] = mapped_column(default=RouterStatus.UNKNOWN)
    last_checked_at: Mapped[datetime | None]
    failure_reason: Mapped[RouterFailureReason | None]
    consecutive_failure_count: Mapped[int] = mapped_column(default=0)
    offline_since: Mapped[datetime | None]
    board_name: Mapped[str | None]
    version: Mapped[str | None]
    # The values of the last poll; None unless it succeeded.
    cpu_load: Mapped[int | None]
    uptime: Mapped[str | None]
    active_sessions: Mapped[int | None]
    # Oldest first.
    recent_cpu_loads: Mapped[list[int]] = mapped_column(JSON, default=list)


class RouterSnapshot(Entity):
    __tablename__ = "router_snapshots"
    __table_args__ = (Index(None, "router_id", "epoch_minute", "cpu_load", "active_sessions"),)

    router_id: Mapped[str] = mapped_column(ForeignKey("routers.id"))
    cpu_load: Mapped[int]
    uptime: Mapped[str]
    active_sessions: Mapped[int]
    taken_at: Mapped[datetime]
    # `taken_at` in minutes since 1970, which both databases can group by integer division.
    epoch_minute: Mapped[int]


class RouterOutage(Entity):
    __tablename__ = "router_outages"
    __table_args__ = (Index(None, "router_id", "started_at", "id"),)

    router_id: Mapped[str] = mapped_column(ForeignKey("routers.id"))
    reason: Mapped[RouterFailureReason]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]


class SecretRecord(Base):
    """Keyed by the PPP secret, so that it stays valid when a subscriber's link is edited."""

    __abstract__ = True

    router_id: Mapped[str] = mapped_column(ForeignKey("routers.id"), primary_key=True)
    ppp_username: Mapped[str] = mapped_column(primary_key=True)


class ProfileSwitch(SecretRecord):
    """A secret that isolation moved to `isolation_profile`."""

    __tablename__ = "profile_switches"

    previous_profile: Mapped[str]
    isolation_profile: Mapped[str]


class SecretWriteIntent(SecretRecord):
    """A write to a secret whose result has not been committed."""

    __tablename__ = "secret_write_intents"

    subscriber_id: Mapped[str] = mapped_column(ForeignKey("subscribers.id"))
    # The subscriber's `SubscriberStatus` and the secret's state before the write.
    previous_status: Mapped[str]
    was_disabled: Mapped[bool]
    # Set before the rollback writes the secret: from then on, open sessions are out of date.
    is_rollback_started: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
