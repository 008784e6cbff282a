"""Endpoints under `/dev`, by which the end-to-end tests control time and jobs."""

from fastapi import APIRouter

from dev.server.clock import FakeRunningClock
from sambung.context import AppContext
from sambung.jobs import JOBS
from sambung.schemas import Instant, RequestModel


class ClockUpdate(RequestModel):
    time: Instant


def create_control_router(context: AppContext, clock: FakeRunningClock) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.put("/clock", status_code=204)
    def set_clock(body: ClockUpdate) -> None:
        clock.set_time(body.time)

    @router.post("/jobs", status_code=204)
    def run_jobs() -> None:
        for job in JOBS:
            job.run(context)

    return router
