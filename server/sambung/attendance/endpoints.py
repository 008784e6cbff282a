from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from sambung.attendance import board, corrections, export, overviews, queries, service
from sambung.attendance.records import get_visible_user
from sambung.attendance.schedule_endpoints import day_off_router, schedule_router
from sambung.attendance.schemas import (
    AttendanceBoard,
    AttendanceBoardQuery,
    AttendanceCheckIn,
    AttendanceCheckOut,
    AttendanceCorrectionCreate,
    AttendanceDay,
    AttendanceDayQuery,
    AttendanceExportQuery,
    AttendanceMonth,
    AttendanceMonthQuery,
    AttendancePage,
    AttendanceQuery,
    AttendanceRecordResponse,
    AttendanceSummary,
    AttendanceSummaryQuery,
    AttendanceToday,
)
from sambung.auth.dependencies import Admin, AnyStaff, FieldStaff
from sambung.capture_time import Timing
from sambung.context import Context
from sambung.idempotency import Idempotent
from sambung.models.user import User
from sambung.routing import ThreadPoolRoute
from sambung.schemas import Identifier
from sambung.spreadsheets import XlsxResponse, create_xlsx_response

record_router = APIRouter(prefix="/attendance", tags=["attendance"], route_class=ThreadPoolRoute)


@record_router.post("/check-in", status_code=201)
def check_in(
    body: AttendanceCheckIn, actor: FieldStaff, timing: Timing, idempotent: Idempotent
) -> AttendanceRecordResponse:
    def write_check_in(session: Session) -> AttendanceRecordResponse:
        record = service.check_in(session, actor=actor, capture=body, timing=timing)
        return AttendanceRecordResponse.model_validate(record)

    return idempotent.write(AttendanceRecordResponse, body, write_check_in)


@record_router.post("/check-out")
def check_out(
    body: AttendanceCheckOut, actor: FieldStaff, timing: Timing, idempotent: Idempotent
) -> AttendanceRecordResponse:
    def write_check_out(session: Session) -> AttendanceRecordResponse:
        record = service.check_out(session, actor=actor, capture=body, timing=timing)
        return AttendanceRecordResponse.model_validate(record)

    return idempotent.write(AttendanceRecordResponse, body, write_check_out)


@record_router.get("")
def list_attendance(
    query: Annotated[AttendanceQuery, Query()], actor: AnyStaff, context: Context
) -> AttendancePage:
    with context.database.read() as session:
        return queries.list_records(session, actor=actor, query=query)


@record_router.get("/today")
def get_attendance_today(actor: FieldStaff, context: Context) -> AttendanceToday:
    with context.database.read() as session:
        return queries.get_today(session, user_id=actor.id, now=context.clock.now())


@record_router.get("/month")
def get_attendance_month(
    query: Annotated[AttendanceMonthQuery, Query()], actor: AnyStaff, context: Context
) -> AttendanceMonth:
    with context.database.read() as session:
        user = get_visible_user(session, actor=actor, user_id=query.user_id)
        return overviews.get_month(session, user=user, month=query.month, now=context.clock.now())


@record_router.get("/day")
def get_attendance_day(
    query: Annotated[AttendanceDayQuery, Query()], actor: AnyStaff, context: Context
) -> AttendanceDay:
    with context.database.read() as session:
        user = get_visible_user(session, actor=actor, user_id=query.user_id)
        return queries.get_day(session, user=user, day=query.date)


@record_router.get("/board")
def get_attendance_board(
    query: Annotated[AttendanceBoardQuery, Query()], _actor: Admin, context: Context
) -> AttendanceBoard:
    with context.database.read() as session:
        return board.get_board(session, query=query, now=context.clock.now())


@record_router.get("/summary")
def get_attendance_summary(
    query: Annotated[AttendanceSummaryQuery, Query()], _actor: Admin, context: Context
) -> AttendanceSummary:
    with context.database.read() as session:
        return overviews.get_summary(session, query)


@record_router.get("/export", response_class=XlsxResponse)
def export_attendance(
    query: Annotated[AttendanceExportQuery, Query()], _actor: Admin, context: Context
) -> XlsxResponse:
    with context.database.read() as session:
        sheets = export.build_sheets(session, query)
    return create_xlsx_response(f"attendance-{query.month}.xlsx", sheets)


@record_router.post("/corrections", status_code=201)
def correct_attendance(
    body: AttendanceCorrectionCreate, actor: Admin, context: Context, idempotent: Idempotent
) -> AttendanceDay:
    def write_correction(session: Session) -> AttendanceDay:
        corrections.correct_day(session, actor=actor, values=body, now=context.clock.now())
        return queries.get_day(session, user=session.get_one(User, body.user_id), day=body.date)

    return idempotent.write(AttendanceDay, body, write_correction)


@record_router.post("/{record_id}/review")
def review_attendance(
    record_id: Identifier, actor: Admin, context: Context
) -> AttendanceRecordResponse:
    with context.database.write() as session:
        now = context.clock.now()
        record = corrections.review_record(session, actor=actor, record_id=record_id, now=now)
        return AttendanceRecordResponse.model_validate(record)


router = APIRouter()
router.include_router(record_router)
router.include_router(schedule_router)
router.include_router(day_off_router)
