from datetime import timedelta

from sambung.scheduling import Job
from sambung.workflows.automatic_isolation_schedule import IsolationSchedule
from sambung.workflows.payment_restores import run_pending_restores

BILLING_JOBS = [
    Job(run_pending_restores, timedelta(minutes=1)),
    Job(IsolationSchedule().run_if_due, timedelta(minutes=1)),
]
