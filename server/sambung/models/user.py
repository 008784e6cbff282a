from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sambung.models.base import Entity

DEFAULT_GPS_INTERVAL_SEC = 60


class Role(StrEnum):
    ADMIN = "admin"
    COLLECTOR = "collector"
    TECHNICIAN = "technician"


class User(Entity):
    __tablename__ = "users"

    # Trimmed and lowercase.
    username: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    # `normalize_name(display_name)`.
    normalized_name: Mapped[str]
    phone: Mapped[str] = mapped_column(default="")
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    gps_interval_sec: Mapped[int] = mapped_column(default=DEFAULT_GPS_INTERVAL_SEC)
    password_hash: Mapped[str]
    created_at: Mapped[datetime]
    last_seen_at: Mapped[datetime | None]


class InactiveInterval(Entity):
    """A time during which an account was deactivated. Attendance counts no absence in it."""

    __tablename__ = "inactive_intervals"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]


class AuthSession(Entity):
    __tablename__ = "auth_sessions"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]
    # The last use before the session's most recent pause. See `sessions.RECONNECTION_GAP`.
    previous_contact_at: Mapped[datetime | None]
    # A revoked row is kept, so that its token still gets `account_disabled` after a deactivation.
    revoked_at: Mapped[datetime | None]
