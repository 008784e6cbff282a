"""Recording of a poll on its router: status, snapshot, and the start or end of an outage."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.models.router import Router, RouterFailureReason, RouterOutage, RouterStatus
from sambung.routers.client import RouterReading
from sambung.routers.history import record_snapshot

OUTAGE_FAILURE_COUNT = 2
RECENT_CPU_LOAD_COUNT = 20


def record_success(
    session: Session, *, router: Router, reading: RouterReading, now: datetime
) -> RouterOutage | None:
    """Return the outage that this poll ended, if any."""
    outage = None
    if router.consecutive_failure_count >= OUTAGE_FAILURE_COUNT:
        outage = session.scalars(
            select(RouterOutage).filter_by(router_id=router.id, ended_at=None)
        ).one()
        outage.ended_at = now

    router.last_status = RouterStatus.ONLINE
    router.last_checked_at = now
    router.failure_reason = router.offline_since = None
    router.consecutive_failure_count = 0
    router.board_name = reading.board_name
    router.version = reading.version
    router.cpu_load = reading.cpu_load
    router.uptime = reading.uptime
    router.active_sessions = reading.active_sessions
    router.recent_cpu_loads = [*router.recent_cpu_loads, reading.cpu_load][-RECENT_CPU_LOAD_COUNT:]
    record_snapshot(session, router_id=router.id, reading=reading, now=now)
    return outage


def record_failure(
    session: Session, *, router: Router, reason: RouterFailureReason, now: datetime
) -> RouterOutage | None:
    """Return the outage that this poll started, if any."""
    router.last_status = RouterStatus.OFFLINE
    router.last_checked_at = now
    router.failure_reason = reason
    router.offline_since = router.offline_since or now
    router.consecutive_failure_count += 1
    router.cpu_load = router.uptime = router.active_sessions = None
    if router.consecutive_failure_count != OUTAGE_FAILURE_COUNT:
        return None
    outage = RouterOutage(router_id=router.id, reason=reason, started_at=router.offline_since)
    session.add(outage)
    return outage
