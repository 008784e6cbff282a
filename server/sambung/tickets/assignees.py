"""The technicians that an administrator chooses from when assigning a ticket."""

import math
from collections import Counter
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.attendance.records import is_open_at
from sambung.lookups import get_entity
from sambung.models.attendance import AttendanceRecord
from sambung.models.subscriber import Subscriber
from sambung.models.ticket import UNFINISHED_STATUSES, Ticket
from sambung.models.tracking import StaffPosition
from sambung.models.user import Role, User
from sambung.tickets.conditions import match_by_id
from sambung.tickets.schemas import TicketAssignee, TicketAssigneeList

EARTH_RADIUS_M = 6_371_000


def compute_distance_m(position: StaffPosition | None, subscriber: Subscriber | None) -> int | None:
    """Return the great-circle distance, by the haversine formula."""
    if position is None or subscriber is None or subscriber.lat is None or subscriber.lng is None:
        return None
    start_lat, end_lat = math.radians(position.lat), math.radians(subscriber.lat)
    lng_difference = math.radians(subscriber.lng - position.lng)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin(lng_difference / 2) ** 2
    )
    return round(2 * EARTH_RADIUS_M * math.asin(min(1, math.sqrt(haversine))))


def get_check_in_times(session: Session, now: datetime) -> dict[str, datetime | None]:
    """Return the check-in time of each user who is at work."""
    rows = session.execute(
        select(AttendanceRecord.user_id, AttendanceRecord.check_in_at).where(is_open_at(now))
    )
    return {row.user_id: row.check_in_at for row in rows}


def count_unfinished_tickets(session: Session) -> Counter[str | None]:
    rows = session.execute(
        select(Ticket.assignee_id).where(match_by_id(Ticket.status.in_(UNFINISHED_STATUSES)))
    )
    return Counter(rows.scalars())


def list_assignees(
    session: Session, *, subscriber_id: str | None, now: datetime
) -> TicketAssigneeList:
    """List active technicians by name, those who are checked in first."""
    subscriber = get_entity(session, Subscriber, subscriber_id) if subscriber_id else None
    check_in_times = get_check_in_times(session, now)
    ticket_counts = count_unfinished_tickets(session)
    rows = session.execute(
        select(User.id, User.display_name, StaffPosition)
        .outerjoin(StaffPosition, StaffPosition.user_id == User.id)
        .where(User.role == Role.TECHNICIAN, User.active)
        .order_by(User.normalized_name, User.id)
    )
    items = []
    for user_id, display_name, last_position in rows:
        check_in_at = check_in_times.get(user_id)
        # A position remains after the check-out, but says nothing about a later shift.
        is_current = last_position and check_in_at and last_position.at >= check_in_at
        position = last_position if is_current else None
        items.append(
            TicketAssignee(
                id=user_id,
                display_name=display_name,
                unfinished_ticket_count=ticket_counts[user_id],
                checked_in=check_in_at is not None,
                distance_m=compute_distance_m(position, subscriber),
                position_at=position.at if position else None,
            )
        )
    return TicketAssigneeList(items=sorted(items, key=lambda item: not item.checked_in))
