from datetime import date
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from sambung.attendance.schedule_schemas import (
    HolidayPage,
    HolidayQuery,
    LeavePage,
    LeaveQuery,
    LeaveResponse,
)
from sambung.models.attendance import Holiday, Leave
from sambung.models.user import User
from sambung.pagination import fetch_page


def list_holidays(session: Session, query: HolidayQuery) -> HolidayPage:
    statement = select(Holiday)
    if query.year is not None:
        statement = statement.where(
            Holiday.date.between(date(query.year, 1, 1), date(query.year, 12, 31))
        )
    rows, next_cursor = fetch_page(
        session, statement, query, sort_key=[Holiday.date], descending=True
    )
    return HolidayPage(items=rows, next_cursor=next_cursor)


def select_leave_rows() -> Select[*tuple[Any, ...]]:
    return select(*Leave.__table__.columns, User.display_name).join(User, User.id == Leave.user_id)


def list_leaves(session: Session, query: LeaveQuery) -> LeavePage:
    statement = select_leave_rows()
    if query.user_id is not None:
        statement = statement.where(Leave.user_id == query.user_id)
    rows, next_cursor = fetch_page(
        session, statement, query, sort_key=[Leave.start_date, Leave.id], descending=True
    )
    return LeavePage(items=rows, next_cursor=next_cursor)


def get_leave_response(session: Session, leave_id: str) -> LeaveResponse:
    row = session.execute(select_leave_rows().where(Leave.id == leave_id)).one()
    return LeaveResponse.model_validate(row)
