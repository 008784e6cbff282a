from typing import Annotated

from fastapi import APIRouter, Query

from sambung.auth.dependencies import Admin
from sambung.billing.export import build_report_sheets
from sambung.billing.queries import reports as queries
from sambung.billing.schemas.reports import BillingExportQuery, BillingReport, BillingReportQuery
from sambung.context import Context
from sambung.routing import ThreadPoolRoute
from sambung.spreadsheets import XlsxResponse, create_xlsx_response

router = APIRouter(prefix="/reports/billing", tags=["reports"], route_class=ThreadPoolRoute)


@router.get("")
def get_billing_report(
    query: Annotated[BillingReportQuery, Query()], _actor: Admin, context: Context
) -> BillingReport:
    with context.database.read() as session:
        return queries.get_billing_report(session, month=query.month, now=context.clock.now())


@router.get("/export", response_class=XlsxResponse)
def export_billing_report(
    query: Annotated[BillingExportQuery, Query()], _actor: Admin, context: Context
) -> XlsxResponse:
    now = context.clock.now()
    with context.database.read() as session:
        report = queries.get_billing_report(session, month=query.month, now=now)
        sheets = build_report_sheets(session, report=report, language=query.language, now=now)
        return create_xlsx_response(f"billing-{report.month}.xlsx", sheets)
