from datetime import UTC, datetime

from apscheduler.schedulers.background import BackgroundScheduler

from sambung.attendance.jobs import ATTENDANCE_JOBS
from sambung.backups.jobs import BACKUP_JOBS
from sambung.billing.jobs import BILLING_JOBS
from sambung.context import AppContext
from sambung.routers.jobs import ROUTER_JOBS
from sambung.tracking.jobs import TRACKING_JOBS

JOBS = [*ATTENDANCE_JOBS, *BACKUP_JOBS, *BILLING_JOBS, *ROUTER_JOBS, *TRACKING_JOBS]


def create_scheduler(context: AppContext) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=UTC)
    for job in JOBS:
        scheduler.add_job(
            job.run,
            "interval",
            args=[context],
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC) + job.startup_delay,
            misfire_grace_time=None,
            coalesce=True,
        )
    return scheduler
