"""A batch of pings, which also marks the attendance record when a position is mocked."""

from sqlalchemy.orm import Session

from sambung.attendance.service import mark_mocked_positions
from sambung.auth.actor import Actor
from sambung.capture_time import RequestTime
from sambung.tracking.schemas import LocationPingBatch, LocationPingReceipt
from sambung.tracking.service import store_pings


def receive_pings(
    session: Session, *, actor: Actor, batch: LocationPingBatch, timing: RequestTime
) -> LocationPingReceipt:
    result = store_pings(session, user_id=actor.id, pings=batch.pings, timing=timing)
    mocked_record_ids = {ping.record_id for ping in result.accepted_pings if ping.values.mocked}
    mark_mocked_positions(session, record_ids=mocked_record_ids)
    return LocationPingReceipt(
        accepted_count=len(result.accepted_pings),
        is_checked_in=result.is_checked_in,
        gps_interval_sec=actor.gps_interval_sec,
    )
