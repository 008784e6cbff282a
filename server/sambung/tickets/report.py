"""The monthly ticket report."""

from collections import Counter
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.models.subscriber import Subscriber
from sambung.models.ticket import TicketStatus, TicketType
from sambung.models.user import Role, User
from sambung.periods import add_months, get_day_bounds, get_period_bounds, get_period_start
from sambung.settings.queries import get_time_zone
from sambung.tickets.report_schemas import (
    TicketAge,
    TicketReport,
    TicketReportAge,
    TicketReportDay,
    TicketReportSubscriber,
    TicketReportTechnician,
    TicketReportType,
)
from sambung.tickets.report_selections import (
    Selection,
    fetch_opened,
    fetch_reopened,
    fetch_resolved,
    fetch_unfinished,
)

MIN_REPEAT_COMPLAINT_COUNT = 2
# A cancelled complaint is usually a duplicate, so it is not a repeat.
COUNTED_COMPLAINT_STATUSES = [item for item in TicketStatus if item is not TicketStatus.CANCELLED]
DAY_RANGE_BY_AGE = {
    TicketAge.UNDER_1_DAY: (None, 1),
    TicketAge.FROM_1_TO_3_DAYS: (1, 3),
    TicketAge.FROM_3_TO_7_DAYS: (3, 7),
    TicketAge.OVER_7_DAYS: (7, None),
}


def list_days(
    month: str, time_zone: ZoneInfo, opened: Selection, resolved: Selection, reopened: Selection
) -> list[TicketReportDay]:
    first_day = get_period_start(month)
    days = []
    for day_index in range((get_period_start(add_months(month, 1)) - first_day).days):
        day = first_day + timedelta(days=day_index)
        bounds = get_day_bounds(day, time_zone)
        days.append(
            TicketReportDay(
                date=day,
                opened=opened.narrow_time(*bounds).build_figure(),
                resolved=resolved.narrow_time(*bounds).build_figure(),
                reopened=reopened.narrow_time(*bounds).build_figure(),
            )
        )
    return days


def list_types(opened: Selection, resolved: Selection) -> list[TicketReportType]:
    types = list(TicketType)
    return [
        TicketReportType(
            type=ticket_type,
            opened=type_opened.build_figure(),
            resolved=type_resolved.build_figure(),
            median_time_to_resolve_sec=type_resolved.compute_median("time_to_resolve_sec"),
        )
        for ticket_type, type_opened, type_resolved in zip(
            types, opened.split("type", types), resolved.split("type", types), strict=True
        )
    ]


def list_technicians(
    session: Session, resolved: Selection, unfinished: Selection
) -> list[TicketReportTechnician]:
    """List the active technicians and anyone else who resolved a ticket, most resolved first."""
    resolver_ids = {row.assignee_id for row in resolved.rows}
    users = session.execute(
        select(User.id, User.display_name)
        .where(((User.role == Role.TECHNICIAN) & User.active) | User.id.in_(resolver_ids))
        .order_by(User.normalized_name)
    ).all()
    user_ids = [user.id for user in users]
    technicians = [
        TicketReportTechnician(
            id=user.id,
            display_name=user.display_name,
            resolved=own_resolved.build_figure(),
            unfinished=own_unfinished.build_figure(),
            median_time_to_arrive_sec=own_resolved.compute_median("time_to_arrive_sec"),
            median_time_to_resolve_sec=own_resolved.compute_median("time_to_resolve_sec"),
        )
        for user, own_resolved, own_unfinished in zip(
            users,
            resolved.split("assignee_id", user_ids),
            unfinished.split("assignee_id", user_ids),
            strict=True,
        )
    ]
    return sorted(technicians, key=lambda technician: -technician.resolved.count)


def list_ages(
    unfinished: Selection, maintenance: Selection, now: datetime
) -> list[TicketReportAge]:
    ages = []
    for age, (min_days, max_days) in DAY_RANGE_BY_AGE.items():
        start_at = now - timedelta(days=max_days) if max_days else None
        end_at = now - timedelta(days=min_days) if min_days else None
        ages.append(
            TicketReportAge(
                age=age,
                unfinished=unfinished.narrow_time(start_at, end_at).build_figure(),
                maintenance=maintenance.narrow_time(start_at, end_at).build_figure(),
            )
        )
    return ages


def select_complaints(opened: Selection) -> Selection:
    (complaints,) = opened.split("type", [TicketType.COMPLAINT])
    return Selection(
        [row for row in complaints.rows if row.status in COUNTED_COMPLAINT_STATUSES],
        {**complaints.filter_values, "status": COUNTED_COMPLAINT_STATUSES},
    )


def list_repeat_subscriber_ids(complaints: Selection) -> list[str]:
    counts = Counter(row.subscriber_id for row in complaints.rows)
    return [key for key, count in counts.most_common() if count >= MIN_REPEAT_COMPLAINT_COUNT]


def list_repeat_complaints(
    session: Session, complaints: Selection, subscriber_ids: list[str]
) -> list[TicketReportSubscriber]:
    rows = session.execute(
        select(Subscriber.id, Subscriber.number, Subscriber.name).where(
            Subscriber.id.in_(subscriber_ids)
        )
    )
    fields_by_id = {row.id: row._asdict() for row in rows}
    return [
        TicketReportSubscriber(**fields_by_id[subscriber_id], complaints=selection.build_figure())
        for subscriber_id, selection in zip(
            subscriber_ids, complaints.split("subscriber_id", subscriber_ids), strict=True
        )
    ]


def build_report(
    session: Session, *, month: str, now: datetime, max_subscriber_count: int
) -> TicketReport:
    time_zone = get_time_zone(session)
    bounds = get_period_bounds(month, time_zone)
    opened = fetch_opened(session, bounds)
    resolved = fetch_resolved(session, bounds)
    reopened = fetch_reopened(session, bounds)
    unfinished = fetch_unfinished(session)
    (maintenance,) = unfinished.split("type", [TicketType.MAINTENANCE])
    complaints = select_complaints(opened)
    subscriber_ids = list_repeat_subscriber_ids(complaints)
    return TicketReport(
        month=month,
        opened=opened.build_figure(),
        resolved=resolved.build_figure(),
        reopened=reopened.build_figure(),
        median_time_to_arrive_sec=resolved.compute_median("time_to_arrive_sec"),
        median_time_to_resolve_sec=resolved.compute_median("time_to_resolve_sec"),
        days=list_days(month, time_zone, opened, resolved, reopened),
        types=list_types(opened, resolved),
        technicians=list_technicians(session, resolved, unfinished),
        unfinished=unfinished.build_figure(),
        unfinished_maintenance=maintenance.build_figure(),
        ages=list_ages(unfinished, maintenance, now),
        repeat_complaints=list_repeat_complaints(
            session, complaints, subscriber_ids[:max_subscriber_count]
        ),
        repeat_complaint_subscriber_count=len(subscriber_ids),
    )
