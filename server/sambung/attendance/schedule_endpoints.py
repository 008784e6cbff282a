from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from sambung.attendance import schedule_queries, schedule_service
from sambung.attendance.schedule_schemas import (
    FieldRole,
    HolidayCreate,
    HolidayPage,
    HolidayQuery,
    HolidayResponse,
    LeaveCreate,
    LeavePage,
    LeaveQuery,
    LeaveResponse,
    ScheduleList,
    ScheduleResponse,
    ScheduleUpdate,
)
from sambung.attendance.work_calendar import FIELD_ROLES, get_current_schedule
from sambung.auth.dependencies import Admin, AnyStaff
from sambung.context import Context
from sambung.idempotency import Idempotent
from sambung.models.user import Role
from sambung.routing import ThreadPoolRoute
from sambung.schemas import Identifier

schedule_router = APIRouter(prefix="/schedules", tags=["schedules"], route_class=ThreadPoolRoute)
# Holidays and leave change attendance records, so they share that cache tag.
day_off_router = APIRouter(tags=["attendance"], route_class=ThreadPoolRoute)


@schedule_router.get("")
def list_schedules(_actor: Admin, context: Context) -> ScheduleList:
    with context.database.read() as session:
        return ScheduleList(items=[get_current_schedule(session, role) for role in FIELD_ROLES])


@schedule_router.get("/{role}")
def get_schedule(role: FieldRole, _actor: AnyStaff, context: Context) -> ScheduleResponse:
    with context.database.read() as session:
        return ScheduleResponse.model_validate(get_current_schedule(session, Role(role)))


@schedule_router.put("/{role}")
def update_schedule(
    role: FieldRole, body: ScheduleUpdate, _actor: Admin, context: Context
) -> ScheduleResponse:
    with context.database.write() as session:
        schedule = schedule_service.update_schedule(
            session, role=Role(role), values=body, now=context.clock.now()
        )
        return ScheduleResponse.model_validate(schedule)


@day_off_router.get("/holidays")
def list_holidays(
    query: Annotated[HolidayQuery, Query()], _actor: Admin, context: Context
) -> HolidayPage:
    with context.database.read() as session:
        return schedule_queries.list_holidays(session, query)


@day_off_router.post("/holidays", status_code=201)
def create_holiday(body: HolidayCreate, _actor: Admin, idempotent: Idempotent) -> HolidayResponse:
    def write_holiday(session: Session) -> HolidayResponse:
        return HolidayResponse.model_validate(schedule_service.create_holiday(session, values=body))

    return idempotent.write(HolidayResponse, body, write_holiday)


@day_off_router.delete("/holidays/{holiday_id}", status_code=204)
def delete_holiday(holiday_id: Identifier, _actor: Admin, context: Context) -> None:
    with context.database.write() as session:
        schedule_service.delete_holiday(session, holiday_id=holiday_id)


@day_off_router.get("/leaves")
def list_leaves(
    query: Annotated[LeaveQuery, Query()], _actor: Admin, context: Context
) -> LeavePage:
    with context.database.read() as session:
        return schedule_queries.list_leaves(session, query)


@day_off_router.post("/leaves", status_code=201)
def create_leave(
    body: LeaveCreate, actor: Admin, context: Context, idempotent: Idempotent
) -> LeaveResponse:
    def write_leave(session: Session) -> LeaveResponse:
        now = context.clock.now()
        leave = schedule_service.create_leave(session, actor=actor, values=body, now=now)
        return schedule_queries.get_leave_response(session, leave.id)

    return idempotent.write(LeaveResponse, body, write_leave)


@day_off_router.delete("/leaves/{leave_id}", status_code=204)
def delete_leave(leave_id: Identifier, _actor: Admin, context: Context) -> None:
    with context.database.write() as session:
        schedule_service.delete_leave(session, leave_id=leave_id)
