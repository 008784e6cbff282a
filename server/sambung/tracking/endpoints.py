from typing import Annotated

from fastapi import APIRouter, Query

from sambung.attendance.records import get_visible_user
from sambung.auth.dependencies import Admin, AnyStaff, FieldStaff
from sambung.capture_time import Timing
from sambung.context import Context
from sambung.routing import ThreadPoolRoute
from sambung.schemas import Identifier
from sambung.settings.queries import get_company_date
from sambung.tracking import queries
from sambung.tracking.schemas import (
    LocationHistory,
    LocationHistoryQuery,
    LocationPingBatch,
    LocationPingReceipt,
    StaffLocationList,
)
from sambung.workflows.attendance_pings import receive_pings

router = APIRouter(tags=["tracking"], route_class=ThreadPoolRoute)


@router.post("/location-pings")
def send_location_pings(
    body: LocationPingBatch, actor: FieldStaff, context: Context, timing: Timing
) -> LocationPingReceipt:
    with context.database.write() as session:
        return receive_pings(session, actor=actor, batch=body, timing=timing)


@router.get("/staff-locations")
def list_staff_locations(_actor: Admin, context: Context) -> StaffLocationList:
    with context.database.read() as session:
        return queries.list_staff_locations(session, now=context.clock.now())


@router.get("/staff-locations/{user_id}/history")
def get_location_history(
    user_id: Identifier,
    query: Annotated[LocationHistoryQuery, Query()],
    actor: AnyStaff,
    context: Context,
) -> LocationHistory:
    with context.database.read() as session:
        user = get_visible_user(session, actor=actor, user_id=user_id)
        day = query.date or get_company_date(session, context.clock.now())
        return queries.get_location_history(session, user=user, day=day)
