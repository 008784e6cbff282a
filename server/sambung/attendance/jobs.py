from datetime import timedelta

from sambung.attendance import absences, service
from sambung.attendance.work_calendar import FIELD_ROLES
from sambung.context import AppContext
from sambung.scheduling import Job


def close_forgotten_records(context: AppContext) -> None:
    with context.database.write() as session:
        service.close_overdue_records(session, now=context.clock.now())


def mark_absences(context: AppContext) -> None:
    """Commit one date at a time, so that catching up does not hold the write lock for long."""
    for role in FIELD_ROLES:
        was_due = True
        while was_due:
            with context.database.write() as session:
                was_due = absences.mark_next_date(session, role=role, now=context.clock.now())


ATTENDANCE_JOBS = [
    Job(close_forgotten_records, timedelta(minutes=1)),
    Job(mark_absences, timedelta(minutes=5)),
]
