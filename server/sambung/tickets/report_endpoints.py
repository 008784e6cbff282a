from typing import Annotated

from fastapi import APIRouter, Query

from sambung.auth.dependencies import Admin
from sambung.context import Context
from sambung.routing import ThreadPoolRoute
from sambung.spreadsheets import XlsxResponse, create_xlsx_response
from sambung.tickets.report import build_report
from sambung.tickets.report_export import build_sheets
from sambung.tickets.report_schemas import TicketReport, TicketReportExportQuery, TicketReportQuery

MAX_LISTED_SUBSCRIBER_COUNT = 50
MAX_EXPORTED_SUBSCRIBER_COUNT = 20_000

router = APIRouter(prefix="/reports/tickets", tags=["reports"], route_class=ThreadPoolRoute)


@router.get("")
def get_ticket_report(
    query: Annotated[TicketReportQuery, Query()], _actor: Admin, context: Context
) -> TicketReport:
    with context.database.read() as session:
        return build_report(
            session,
            month=query.month,
            now=context.clock.now(),
            max_subscriber_count=MAX_LISTED_SUBSCRIBER_COUNT,
        )


@router.get("/export", response_class=XlsxResponse)
def export_ticket_report(
    query: Annotated[TicketReportExportQuery, Query()], _actor: Admin, context: Context
) -> XlsxResponse:
    with context.database.read() as session:
        report = build_report(
            session,
            month=query.month,
            now=context.clock.now(),
            max_subscriber_count=MAX_EXPORTED_SUBSCRIBER_COUNT,
        )
        sheets = build_sheets(session, report, query.language)
    return create_xlsx_response(f"tickets-{query.month}.xlsx", sheets)
