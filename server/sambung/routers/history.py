"""Storage of poll snapshots, and their downsampling for charts."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func, literal, select
from sqlalchemy.orm import Session

from sambung.models.router import RouterSnapshot
from sambung.routers.client import RouterReading
from sambung.routers.queries import get_router
from sambung.routers.schemas import RouterHistoryPoint, RouterHistoryRange, RouterHistoryResponse

SNAPSHOT_RETENTION = timedelta(weeks=1)
INTERVAL_MINUTES_BY_RANGE = {RouterHistoryRange.DAY: 15, RouterHistoryRange.WEEK: 120}
POINT_COUNT_BY_RANGE = {RouterHistoryRange.DAY: 96, RouterHistoryRange.WEEK: 84}


def get_epoch_minute(time: datetime) -> int:
    return int(time.timestamp()) // 60


def record_snapshot(
    session: Session, *, router_id: str, reading: RouterReading, now: datetime
) -> None:
    session.add(
        RouterSnapshot(
            router_id=router_id,
            cpu_load=reading.cpu_load,
            uptime=reading.uptime,
            active_sessions=reading.active_sessions,
            taken_at=now,
            epoch_minute=get_epoch_minute(now),
        )
    )


def delete_expired_snapshots(session: Session, *, router_id: str, now: datetime) -> None:
    session.execute(
        delete(RouterSnapshot).where(
            RouterSnapshot.router_id == router_id,
            RouterSnapshot.epoch_minute < get_epoch_minute(now - SNAPSHOT_RETENTION),
        )
    )


def get_history(
    session: Session, *, router_id: str, history_range: RouterHistoryRange, now: datetime
) -> RouterHistoryResponse:
    get_router(session, router_id)
    interval_minutes = INTERVAL_MINUTES_BY_RANGE[history_range]
    end_index = get_epoch_minute(now) // interval_minutes + 1
    start_index = end_index - POINT_COUNT_BY_RANGE[history_range]
    # PostgreSQL matches the selected expression with the grouped one only if both are literal.
    interval_index = RouterSnapshot.epoch_minute // literal(interval_minutes, literal_execute=True)
    rows = session.execute(
        select(
            interval_index,
            func.avg(RouterSnapshot.cpu_load),
            func.max(RouterSnapshot.cpu_load),
            func.avg(RouterSnapshot.active_sessions),
            func.max(RouterSnapshot.active_sessions),
        )
        .where(
            RouterSnapshot.router_id == router_id,
            RouterSnapshot.epoch_minute >= start_index * interval_minutes,
        )
        .group_by(interval_index)
    )
    values_by_index = {
        index: {
            "cpu_load": round(cpu_load),
            "max_cpu_load": max_cpu_load,
            "active_sessions": round(active_sessions),
            "max_active_sessions": max_active_sessions,
        }
        for index, cpu_load, max_cpu_load, active_sessions, max_active_sessions in rows
    }
    interval_sec = interval_minutes * 60
    points = [
        RouterHistoryPoint(
            started_at=datetime.fromtimestamp(index * interval_sec, UTC),
            **values_by_index.get(index, {}),
        )
        for index in range(start_index, end_index)
    ]
    return RouterHistoryResponse(interval_sec=interval_sec, points=points)
