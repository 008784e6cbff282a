import datetime as dt
from enum import StrEnum

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sambung.models.base import Entity


class AttendanceStatus(StrEnum):
    ON_TIME = "on_time"
    LATE = "late"
    ABSENT = "absent"


class AttendanceRecord(Entity):
    __tablename__ = "attendance_records"
    __table_args__ = (UniqueConstraint("user_id", "date"),)

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    date: Mapped[dt.date]
    status: Mapped[AttendanceStatus]
    check_in_at: Mapped[dt.datetime | None]
    check_out_at: Mapped[dt.datetime | None]
