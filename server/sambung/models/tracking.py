from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sambung.models.base import Base


class LocationPing(Base):
    __tablename__ = "location_pings"
    __table_args__ = (Index(None, "user_id", "at"),)

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # The capture time on the phone's clock, in Unix milliseconds. Unlike the corrected `at`, it is
    # the same in every attempt to send the ping.
    device_time_ms: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    at: Mapped[datetime]
    received_at: Mapped[datetime]
    mocked: Mapped[bool] = mapped_column(default=False)
    ticket_id: Mapped[str | None] = mapped_column(ForeignKey("tickets.id"))


class StaffPosition(Base):
    """Each person's newest position by capture time. It remains after the check-out."""

    __tablename__ = "staff_positions"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    at: Mapped[datetime]
    mocked: Mapped[bool] = mapped_column(default=False)
