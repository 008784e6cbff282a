from datetime import timedelta

from sambung.scheduling import Job
from sambung.workflows.router_polling import poll_routers

ROUTER_JOBS = [Job(poll_routers, timedelta(seconds=30))]
