from contextlib import suppress
from datetime import datetime, time, timedelta

from sqlalchemy.orm import Session

from sambung.billing import isolation_runs
from sambung.billing.errors import IsolationRunInProgressError
from sambung.billing.queries.totals import find_held_run
from sambung.context import AppContext
from sambung.settings.queries import get_company_settings, get_time_zone
from sambung.workflows.automatic_isolation import run_automatic_isolation

# After downtime, phones are still sending the payments that they queued.
STARTUP_DELAY = timedelta(minutes=30)
WINDOW_START = time(9, 0)
# The schedule is checked once a minute, so the 17:00 run may start slightly after the hour.
WINDOW_END = time(17, 5)


def is_hourly_run_due(session: Session, now: datetime) -> bool:
    local_time = now.astimezone(get_time_zone(session))
    if not WINDOW_START <= local_time.time() < WINDOW_END:
        return False
    hour_start = local_time.replace(minute=0, second=0, microsecond=0)
    return not isolation_runs.has_scheduled_run_since(session, hour_start)


class IsolationSchedule:
    """Starts one run in each hour of the window. Its first check marks the server's start-up."""

    def __init__(self) -> None:
        self._started_at: datetime | None = None

    def run_if_due(self, context: AppContext) -> None:
        now = context.clock.now()
        if self._started_at is None:
            self._started_at = now
            with context.database.write() as session:
                isolation_runs.mark_interrupted_runs(session)

        with context.database.read() as session:
            is_enabled = get_company_settings(session).automatic_isolation_enabled
            has_obsolete_hold = not is_enabled and find_held_run(session) is not None
            is_due = is_enabled and is_hourly_run_due(session, now)
        if has_obsolete_hold:
            with context.database.write() as session:
                isolation_runs.supersede_held_run(session)
        if is_due and now - self._started_at >= STARTUP_DELAY:
            # The next check tries again after an administrator's run has finished.
            with suppress(IsolationRunInProgressError):
                run_automatic_isolation(context, actor_id=None)
