"""The stored state of isolation runs. At most one is running, and at most one is held."""

from collections.abc import Mapping
from datetime import datetime, timedelta

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from sambung.billing.errors import IsolationRunInProgressError
from sambung.models.isolation import IsolationRun, IsolationRunStatus
from sambung.models.notification import NotificationKind
from sambung.notifications.schemas import NotificationContent
from sambung.notifications.service import list_administrator_ids, notify_users

# A run that could not store its result stops blocking the next one after this time.
MAX_RUN_DURATION = timedelta(hours=1)


def replace_run_status(
    session: Session, previous_status: IsolationRunStatus, new_status: IsolationRunStatus
) -> int:
    statement = update(IsolationRun).where(IsolationRun.status == previous_status)
    return session.connection().execute(statement.values(status=new_status)).rowcount


def mark_interrupted_runs(session: Session) -> None:
    replace_run_status(session, IsolationRunStatus.RUNNING, IsolationRunStatus.INTERRUPTED)


def supersede_held_run(session: Session) -> bool:
    """Return whether a run was held."""
    return replace_run_status(session, IsolationRunStatus.HELD, IsolationRunStatus.SUPERSEDED) > 0


def has_scheduled_run_since(session: Session, start: datetime) -> bool:
    has_run = exists().where(IsolationRun.started_at >= start, IsolationRun.started_by.is_(None))
    return bool(session.scalar(select(has_run)))


def start_run(
    session: Session, *, due_count: int, is_held: bool, actor_id: str | None, now: datetime
) -> IsolationRun:
    is_in_progress = exists().where(
        IsolationRun.status == IsolationRunStatus.RUNNING,
        IsolationRun.started_at > now - MAX_RUN_DURATION,
    )
    if session.scalar(select(is_in_progress)):
        raise IsolationRunInProgressError("Another isolation run has not finished")
    mark_interrupted_runs(session)
    was_held = supersede_held_run(session)
    if is_held and not was_held:
        notify_users(
            session,
            user_ids=set(list_administrator_ids(session)) - {actor_id},
            kind=NotificationKind.ISOLATION_RUN_HELD,
            content=NotificationContent(subscriber_count=due_count),
            now=now,
        )
    run = IsolationRun(
        status=IsolationRunStatus.HELD if is_held else IsolationRunStatus.RUNNING,
        started_by=actor_id,
        started_at=now,
        due_count=due_count,
    )
    session.add(run)
    return run


def complete_run(
    session: Session, *, run_id: str, isolated_count: int, failure_counts: Mapping[str, int]
) -> None:
    run = session.get_one(IsolationRun, run_id)
    run.status = IsolationRunStatus.COMPLETED
    run.isolated_count = isolated_count
    run.failure_counts = dict(failure_counts)
