from dataclasses import fields
from datetime import date, datetime, timedelta
from math import ceil

from sqlalchemy import bindparam, exists, select, type_coerce
from sqlalchemy.orm import Session

from sambung.attendance.records import find_record, is_open_at
from sambung.models.attendance import AttendanceRecord
from sambung.models.base import UtcDateTime
from sambung.models.ticket import Ticket, TicketStatus
from sambung.models.tracking import LocationPing, StaffPosition
from sambung.models.user import User
from sambung.tracking.schemas import (
    LocationHistory,
    LocationHistoryPoint,
    StaffCurrentTicket,
    StaffLocation,
    StaffLocationList,
    StaffPositionResponse,
)

LIVE_THRESHOLD = timedelta(minutes=5)
MAX_HISTORY_POINT_COUNT = 3000

# Built once, because an open map runs them after every ping.
SELECT_CHECKED_IN_STAFF = (
    select(
        AttendanceRecord.user_id,
        User.display_name,
        User.phone,
        User.role,
        User.gps_interval_sec,
        AttendanceRecord.date,
        # Never null in an open record.
        type_coerce(AttendanceRecord.check_in_at, UtcDateTime()),
        StaffPosition.lat,
        StaffPosition.lng,
        StaffPosition.accuracy_m,
        StaffPosition.at,
        StaffPosition.mocked,
    )
    .join(User, User.id == AttendanceRecord.user_id)
    .outerjoin(
        StaffPosition,
        (StaffPosition.user_id == User.id) & (StaffPosition.at >= AttendanceRecord.check_in_at),
    )
    .where(is_open_at(bindparam("now")), User.active)
    .order_by(User.normalized_name, User.id)
)
# The last row of an assignee is the current ticket: in progress before on the way, then newest.
SELECT_STARTED_TICKETS = (
    select(Ticket)
    .where(Ticket.status.in_([TicketStatus.ON_THE_WAY, TicketStatus.IN_PROGRESS]))
    .order_by(Ticket.status == TicketStatus.IN_PROGRESS, Ticket.updated_at)
)


def list_staff_locations(session: Session, *, now: datetime) -> StaffLocationList:
    tickets_by_assignee_id = {
        ticket.assignee_id: ticket for ticket in session.scalars(SELECT_STARTED_TICKETS)
    }
    items = []
    for row in session.connection().execute(SELECT_CHECKED_IN_STAFF, {"now": now}).all():
        # Unpacking is several times faster than reading each column as an attribute of `row`.
        user_id, display_name, phone, role, gps_interval_sec, day, check_in_at = row[:7]
        lat, lng, accuracy_m, at, mocked = row[7:]
        ticket = tickets_by_assignee_id.get(user_id)
        items.append(
            StaffLocation(
                user_id=user_id,
                display_name=display_name,
                phone=phone,
                role=role,
                gps_interval_sec=gps_interval_sec,
                date=day,
                check_in_at=check_in_at,
                position=StaffPositionResponse(lat, lng, accuracy_m, at, mocked) if at else None,
                is_live=at is not None and now - at < LIVE_THRESHOLD,
                current_ticket=StaffCurrentTicket.model_validate(ticket) if ticket else None,
            )
        )
    return StaffLocationList(
        server_time=now, live_threshold_sec=LIVE_THRESHOLD.seconds, items=items
    )


def list_history_points(session: Session, record: AttendanceRecord) -> list[LocationHistoryPoint]:
    if record.check_in_at is None:
        return []
    statement = select(
        *(getattr(LocationPing, field.name) for field in fields(LocationHistoryPoint))
    ).where(LocationPing.user_id == record.user_id, LocationPing.at >= record.check_in_at)
    if end_at := record.check_out_at or record.automatic_check_out_at:
        statement = statement.where(LocationPing.at < end_at)
    rows = session.execute(statement.order_by(LocationPing.at.desc())).all()
    # Sampling from the newest row keeps the last position.
    step = max(1, ceil(len(rows) / MAX_HISTORY_POINT_COUNT))
    return [LocationHistoryPoint(*row) for row in reversed(rows[::step])]


def get_location_history(session: Session, *, user: User, day: date) -> LocationHistory:
    record = find_record(session, user_id=user.id, day=day)
    return LocationHistory(
        user_id=user.id,
        display_name=user.display_name,
        role=user.role,
        date=day,
        check_in_at=record.check_in_at if record else None,
        check_out_at=record.check_out_at if record else None,
        points=list_history_points(session, record) if record else [],
    )


def list_user_ids_with_pings_before(session: Session, cutoff: datetime) -> list[str]:
    has_old_pings = exists().where(LocationPing.user_id == User.id, LocationPing.at < cutoff)
    return list(session.scalars(select(User.id).where(has_old_pings)))
