from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

from sqlalchemy import Row, bindparam, delete, insert, select, update
from sqlalchemy.orm import Session

from sambung.attendance.records import DATE_SEARCH_MARGIN, WORK_END_AT
from sambung.capture_time import RequestTime
from sambung.models.attendance import AttendanceRecord
from sambung.models.ticket import Ticket
from sambung.models.tracking import LocationPing, StaffPosition
from sambung.notifications.service import list_administrator_ids, publish_invalidation
from sambung.tracking.schemas import LocationPingCreate

MAX_ACCURACY_M = 100
PING_RETENTION = timedelta(days=90)
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)

# Built once, because every batch runs them.
SELECT_WORK_INTERVALS = select(
    AttendanceRecord.id, AttendanceRecord.check_in_at, WORK_END_AT.label("end_at")
).where(
    AttendanceRecord.user_id == bindparam("user_id"),
    AttendanceRecord.date >= bindparam("first_date"),
    AttendanceRecord.check_in_at.is_not(None),
)
SELECT_STORED_DEVICE_TIMES = select(LocationPing.device_time_ms).where(
    LocationPing.user_id == bindparam("user_id"),
    LocationPing.device_time_ms.in_(bindparam("device_times_ms", expanding=True)),
)
SELECT_ASSIGNED_TICKET_IDS = select(Ticket.id).where(
    Ticket.id.in_(bindparam("ticket_ids", expanding=True)),
    Ticket.assignee_id == bindparam("user_id"),
)
INSERT_PING = insert(LocationPing)
UPDATE_OLDER_POSITION = update(StaffPosition).where(
    StaffPosition.user_id == bindparam("owner_id"), StaffPosition.at <= bindparam("ping_at")
)

WorkInterval = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class AcceptedPing:
    values: LocationPingCreate
    device_time_ms: int
    at: datetime
    record_id: str


@dataclass(frozen=True)
class BatchResult:
    accepted_pings: list[AcceptedPing]
    is_checked_in: bool


def find_record_id(intervals: Sequence[WorkInterval], at: datetime) -> str | None:
    """Return the attendance record whose half-open working interval contains `at`."""
    for interval in intervals:
        if interval.check_in_at <= at and (interval.end_at is None or at < interval.end_at):
            return str(interval.id)
    return None


def is_usable(ping: LocationPingCreate, timing: RequestTime) -> bool:
    is_accurate = ping.accuracy_m is not None and 0 <= ping.accuracy_m <= MAX_ACCURACY_M
    return is_accurate and timing.get_delay(ping.at) <= PING_RETENTION


def select_new_pings(
    session: Session,
    *,
    user_id: str,
    pings: list[LocationPingCreate],
    intervals: Sequence[WorkInterval],
    timing: RequestTime,
) -> list[AcceptedPing]:
    """Return the `pings` within `intervals` that are not stored yet, oldest first."""
    pings_by_device_time = {
        (ping.at - UNIX_EPOCH) // timedelta(milliseconds=1): ping for ping in pings
    }
    parameters = {"user_id": user_id, "device_times_ms": list(pings_by_device_time)}
    stored_times = set(session.connection().scalars(SELECT_STORED_DEVICE_TIMES, parameters))
    new_pings = []
    for device_time_ms in sorted(pings_by_device_time.keys() - stored_times):
        ping = pings_by_device_time[device_time_ms]
        at = timing.correct(ping.at)
        if record_id := find_record_id(intervals, at):
            new_pings.append(AcceptedPing(ping, device_time_ms, at, record_id))
    return new_pings


def insert_pings(
    session: Session, *, user_id: str, pings: list[AcceptedPing], received_at: datetime
) -> None:
    connection = session.connection()
    ticket_ids = {ping.values.ticket_id for ping in pings if ping.values.ticket_id}
    if ticket_ids:
        parameters = {"user_id": user_id, "ticket_ids": list(ticket_ids)}
        ticket_ids = set(connection.scalars(SELECT_ASSIGNED_TICKET_IDS, parameters))
    rows = [
        {
            **get_position_columns(ping),
            "user_id": user_id,
            "device_time_ms": ping.device_time_ms,
            "received_at": received_at,
            "ticket_id": ping.values.ticket_id if ping.values.ticket_id in ticket_ids else None,
        }
        for ping in pings
    ]
    connection.execute(INSERT_PING, rows)


def get_position_columns(ping: AcceptedPing) -> dict[str, Any]:
    return {"at": ping.at, **ping.values.model_dump(include={"lat", "lng", "accuracy_m", "mocked"})}


def update_position(session: Session, *, user_id: str, ping: AcceptedPing) -> None:
    columns = get_position_columns(ping)
    parameters = {"owner_id": user_id, "ping_at": ping.at, **columns}
    is_updated = session.connection().execute(UPDATE_OLDER_POSITION, parameters).rowcount > 0
    if not is_updated and session.get(StaffPosition, user_id) is None:
        session.add(StaffPosition(user_id=user_id, **columns))


def store_pings(
    session: Session, *, user_id: str, pings: list[LocationPingCreate], timing: RequestTime
) -> BatchResult:
    now = timing.received_at
    usable_pings = [ping for ping in pings if is_usable(ping, timing)]
    oldest_at = min((timing.correct(ping.at) for ping in usable_pings), default=now)
    parameters = {"user_id": user_id, "first_date": oldest_at.date() - DATE_SEARCH_MARGIN}
    intervals = session.connection().execute(SELECT_WORK_INTERVALS, parameters).all()

    new_pings = select_new_pings(
        session, user_id=user_id, pings=usable_pings, intervals=intervals, timing=timing
    )
    if new_pings:
        insert_pings(session, user_id=user_id, pings=new_pings, received_at=now)
        update_position(session, user_id=user_id, ping=new_pings[-1])
        publish_invalidation(session, user_ids=list_administrator_ids(session), tags=["tracking"])
    return BatchResult(new_pings, is_checked_in=find_record_id(intervals, now) is not None)


def delete_pings_before(session: Session, *, user_id: str, cutoff: datetime) -> None:
    for model in (LocationPing, StaffPosition):
        session.execute(delete(model).where(model.user_id == user_id, model.at < cutoff))
