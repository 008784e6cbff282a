"""The shift that is running when the demo starts, whatever the hour, with each person's pings."""

from datetime import date, datetime, timedelta

from sqlalchemy import select

from dev.server.demo.attendance_records import build_check_in
from dev.server.demo.dataset import TIME_ZONE, Dataset, Row
from dev.server.demo.travel import Point, choose_destination, choose_point_near, generate_route
from dev.server.logins import LOGINS
from sambung.attendance.schedule_schemas import WorkDay
from sambung.attendance.work_calendar import (
    FIELD_ROLES,
    build_default_schedule,
    combine_local_time,
    load_work_day,
)
from sambung.models.attendance import AttendanceRecord, Leave, LeaveType
from sambung.models.subscriber import Subscriber
from sambung.models.ticket import Ticket, TicketStatus
from sambung.models.tracking import LocationPing, StaffPosition
from sambung.models.user import Role, User
from sambung.periods import get_day_start, get_local_date

LOGIN_USERNAMES = (LOGINS["technician"], LOGINS["collector"])
# Until this long after midnight, a new date has no room for a stale position.
MIN_SHIFT_AGE = timedelta(minutes=30)
STALE_POSITION_AGES = [timedelta(minutes=8), timedelta(minutes=17)]


def get_shift_date(now: datetime) -> date:
    return get_local_date(now - MIN_SHIFT_AGE, TIME_ZONE)


def seed_evening_schedule(dataset: Dataset, day: date) -> None:
    """Move the shift of `day` alone to the evening, so that its records are not closed yet."""
    for role in FIELD_ROLES:
        evening_schedule = build_default_schedule(role)
        evening_schedule.start_time, evening_schedule.end_time = "14:00", "22:00"
        evening_schedule.created_at = get_day_start(day, TIME_ZONE)
        usual_schedule = build_default_schedule(role)
        usual_schedule.created_at = combine_local_time(day, "17:30", TIME_ZONE)
        dataset.session.add_all([evening_schedule, usual_schedule])


def seed_current_leave(dataset: Dataset, user: User, day: date) -> None:
    dataset.session.add(
        Leave(
            user_id=user.id,
            type=LeaveType.ANNUAL,
            start_date=day,
            end_date=day + timedelta(days=2),
            note="Pindah rumah",
            created_by=dataset.list_active_users(Role.ADMIN)[0].id,
            created_at=dataset.now - timedelta(days=6),
        )
    )


def choose_check_in_time(dataset: Dataset, work_day: WorkDay, *, is_late: bool) -> datetime:
    random = dataset.random
    offset_minutes = random.uniform(20, 40) if is_late else random.uniform(-25, 5)
    usual_at = work_day.shift_start_at + timedelta(minutes=offset_minutes)
    latest_at = dataset.now - timedelta(minutes=random.uniform(45, 100))
    earliest_at = work_day.day_start_at + timedelta(minutes=random.uniform(0, 5))
    return max(min(usual_at, latest_at), earliest_at)


def find_work_sites(dataset: Dataset) -> dict[str | None, Point]:
    """Return the position of each technician's started ticket, by assignee ID."""
    rows = dataset.session.execute(
        select(Ticket.assignee_id, Ticket.status, Subscriber.lat, Subscriber.lng)
        .join(Subscriber, Subscriber.id == Ticket.subscriber_id)
        .where(
            Ticket.status.in_([TicketStatus.ON_THE_WAY, TicketStatus.IN_PROGRESS]),
            Subscriber.lat.is_not(None),
        )
    )
    return {
        row.assignee_id: choose_point_near(
            dataset.random,
            (row.lat, row.lng),
            0.0001 if row.status is TicketStatus.IN_PROGRESS else 0.008,
        )
        for row in rows
    }


def seed_pings(
    dataset: Dataset, record: AttendanceRecord, *, last_point: Point, last_at: datetime
) -> None:
    """Insert one ping a minute, generated backwards from `last_at` to the check-in."""
    route = generate_route(dataset.random, last_point, max_visit_steps=70)
    positions: list[Row] = []
    at = last_at
    while record.check_in_at is not None and at >= record.check_in_at:
        lat, lng = next(route)
        accuracy_m = dataset.random.randint(4, 30)
        positions.append(
            {"user_id": record.user_id, "lat": lat, "lng": lng, "accuracy_m": accuracy_m, "at": at}
        )
        record.check_in_lat, record.check_in_lng = lat, lng
        at -= timedelta(minutes=1)
    dataset.insert_rows(StaffPosition, positions[:1])
    dataset.insert_rows(
        LocationPing,
        [
            row | {"device_time_ms": int(row["at"].timestamp() * 1000), "received_at": row["at"]}
            for row in positions
        ],
    )


def seed_current_shift(dataset: Dataset, staff: list[User]) -> None:
    day = get_shift_date(dataset.now)
    if dataset.now >= combine_local_time(day, "18:00", TIME_ZONE):
        seed_evening_schedule(dataset, day)

    # Those without a started ticket sort first, and the test logins last.
    work_sites = find_work_sites(dataset)
    user_on_leave, _user_without_record, user_without_position, *tracked_users = sorted(
        staff, key=lambda user: (user.username in LOGIN_USERNAMES, user.id in work_sites)
    )
    seed_current_leave(dataset, user_on_leave, day)
    stale_ages_by_user = dict(zip(tracked_users, STALE_POSITION_AGES, strict=False))

    for user in [user_without_position, *tracked_users]:
        work_day = load_work_day(dataset.session, user=user, day=day)
        check_in_at = choose_check_in_time(dataset, work_day, is_late=user is tracked_users[0])
        record = build_check_in(dataset.random, user, work_day, check_in_at)
        if user is not user_without_position:
            age = stale_ages_by_user.get(user, timedelta(seconds=dataset.random.randint(5, 55)))
            last_point = work_sites.get(user.id) or choose_destination(dataset.random)
            seed_pings(dataset, record, last_point=last_point, last_at=dataset.now - age)
        dataset.session.add(record)
