import datetime as dt
from enum import StrEnum

from sqlalchemy import JSON, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sambung.models.base import Base, Entity
from sambung.models.user import Role


class AttendanceStatus(StrEnum):
    ON_TIME = "on_time"
    LATE = "late"
    ABSENT = "absent"


class AttendanceSource(StrEnum):
    """Where the time of a check-in or check-out came from."""

    ONLINE = "online"
    OFFLINE = "offline"
    AUTOMATIC = "automatic"
    CORRECTION = "correction"


class LeaveType(StrEnum):
    ANNUAL = "annual"
    SICK = "sick"
    OTHER = "other"


class AttendanceRecord(Entity):
    """One person's local date. It is open while it has a check-in and no check-out."""

    __tablename__ = "attendance_records"
    __table_args__ = (
        UniqueConstraint("user_id", "date"),
        Index(None, "date", "id"),
        Index(None, "check_out_at", "check_in_at"),
        Index(None, "needs_review", "date", "id"),
    )

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    date: Mapped[dt.date]
    status: Mapped[AttendanceStatus]
    late_minutes: Mapped[int] = mapped_column(default=0)
    lateness_excused: Mapped[bool] = mapped_column(default=False)

    check_in_at: Mapped[dt.datetime | None]
    check_in_source: Mapped[AttendanceSource | None]
    check_in_received_at: Mapped[dt.datetime | None]
    check_in_lat: Mapped[float | None]
    check_in_lng: Mapped[float | None]
    check_in_accuracy_m: Mapped[float | None]

    check_out_at: Mapped[dt.datetime | None]
    check_out_source: Mapped[AttendanceSource | None]
    check_out_received_at: Mapped[dt.datetime | None]
    check_out_lat: Mapped[float | None]
    check_out_lng: Mapped[float | None]
    check_out_accuracy_m: Mapped[float | None]

    # Both are fixed at check-in, so that a schedule change leaves the record alone.
    reminder_at: Mapped[dt.datetime | None]
    automatic_check_out_at: Mapped[dt.datetime | None]

    clock_turned_back: Mapped[bool] = mapped_column(default=False)
    position_mocked: Mapped[bool] = mapped_column(default=False)
    position_missing: Mapped[bool] = mapped_column(default=False)
    needs_review: Mapped[bool] = mapped_column(default=False)
    reviewed_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    reviewed_at: Mapped[dt.datetime | None]
    corrected_at: Mapped[dt.datetime | None]


class AttendanceCorrection(Entity):
    """An administrator's change to one person's date, with the values before and after it."""

    __tablename__ = "attendance_corrections"
    __table_args__ = (Index(None, "user_id", "date"), Index(None, "date"))

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    date: Mapped[dt.date]
    previous_status: Mapped[AttendanceStatus | None]
    previous_check_in_at: Mapped[dt.datetime | None]
    previous_check_out_at: Mapped[dt.datetime | None]
    check_in_at: Mapped[dt.datetime | None]
    check_out_at: Mapped[dt.datetime | None]
    lateness_excused: Mapped[bool] = mapped_column(default=False)
    reason: Mapped[str]
    created_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[dt.datetime]


class WorkSchedule(Entity):
    """One version of a role's schedule. A change adds a row, so past dates keep their version."""

    __tablename__ = "work_schedules"

    role: Mapped[Role]
    # Local `HH:mm`.
    start_time: Mapped[str]
    end_time: Mapped[str]
    grace_minutes: Mapped[int]
    # ISO weekday numbers, ascending.
    work_days: Mapped[list[int]] = mapped_column(JSON)
    created_at: Mapped[dt.datetime]


class Holiday(Entity):
    __tablename__ = "holidays"

    date: Mapped[dt.date] = mapped_column(unique=True)
    name: Mapped[str]


class Leave(Entity):
    __tablename__ = "leaves"
    __table_args__ = (
        Index(None, "user_id", "start_date"),
        Index(None, "start_date", "id"),
        Index(None, "end_date"),
    )

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    type: Mapped[LeaveType]
    start_date: Mapped[dt.date]
    # Inclusive.
    end_date: Mapped[dt.date]
    note: Mapped[str] = mapped_column(default="")
    created_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[dt.datetime]


class AbsenceCheckpoint(Base):
    """The half-open range of dates that the absence job has processed for a role."""

    __tablename__ = "absence_checkpoints"

    role: Mapped[Role] = mapped_column(primary_key=True)
    first_date: Mapped[dt.date]
    next_date: Mapped[dt.date]
