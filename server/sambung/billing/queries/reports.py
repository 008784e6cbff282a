"""The monthly billing report. Void invoices and reversed records count in no figure."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import case, func, select
from sqlalchemy.orm import Session

from sambung.billing.queries.arrears import get_arrears_age
from sambung.billing.queries.columns import build_month_condition, fetch_amount_total
from sambung.billing.queries.payments import IS_EFFECTIVE
from sambung.billing.queries.totals import get_open_unapplied_total, get_period_totals
from sambung.billing.schemas.reports import (
    ArrearsAge,
    ArrearsBucket,
    BillingMonthTotals,
    BillingReport,
    CollectorTotals,
)
from sambung.models.billing import (
    OUTSTANDING_STATUSES,
    CashRemittance,
    Invoice,
    Payment,
    PaymentMethod,
    Refund,
    UnappliedPayment,
)
from sambung.models.user import User
from sambung.periods import add_months, format_period, get_local_date
from sambung.settings.queries import get_time_zone

CHART_MONTH_COUNT = 12


def list_arrears(session: Session, today: date) -> list[ArrearsBucket]:
    buckets = {age: ArrearsBucket(age=age, invoice_count=0, total=0) for age in ArrearsAge}
    for due_date, invoice_count, total in session.execute(
        select(Invoice.due_date, func.count(), func.sum(Invoice.amount - Invoice.paid_total))
        .where(Invoice.status.in_(OUTSTANDING_STATUSES))
        .group_by(Invoice.due_date)
    ):
        bucket = buckets[get_arrears_age(due_date, today)]
        bucket.invoice_count += invoice_count
        bucket.total += int(total)
    return list(buckets.values())


def list_collector_totals(
    session: Session, month: str, time_zone: ZoneInfo
) -> list[CollectorTotals]:
    cash_amount = case((Payment.method == PaymentMethod.CASH, Payment.amount), else_=0)
    payments = (
        select(
            Payment.collected_by,
            func.count().label("payment_count"),
            func.sum(cash_amount).label("cash_total"),
            func.sum(Payment.amount).label("total"),
        )
        .where(build_month_condition(Payment.collected_at, month, time_zone), IS_EFFECTIVE)
        .group_by(Payment.collected_by)
        .subquery()
    )
    remittances = (
        select(CashRemittance.collector_id, func.sum(CashRemittance.amount).label("total"))
        .where(
            build_month_condition(CashRemittance.received_at, month, time_zone),
            CashRemittance.reversed_at.is_(None),
        )
        .group_by(CashRemittance.collector_id)
        .subquery()
    )
    total = func.coalesce(payments.c.total, 0)
    cash_total = func.coalesce(payments.c.cash_total, 0)
    rows = session.execute(
        select(
            User.id.label("collector_id"),
            User.display_name.label("collector_name"),
            func.coalesce(payments.c.payment_count, 0).label("payment_count"),
            cash_total.label("cash_total"),
            (total - cash_total).label("transfer_total"),
            total.label("total"),
            func.coalesce(remittances.c.total, 0).label("remitted_total"),
        )
        .outerjoin_from(User, payments, payments.c.collected_by == User.id)
        .outerjoin(remittances, remittances.c.collector_id == User.id)
        .where(func.coalesce(payments.c.total, remittances.c.total).is_not(None))
        .order_by(total.desc(), User.normalized_name)
    )
    return [CollectorTotals.model_validate(row) for row in rows]


def get_month_totals(session: Session, month: str, time_zone: ZoneInfo) -> BillingMonthTotals:
    period_totals = get_period_totals(session, month)
    collected_amounts = select(Payment.amount).where(
        build_month_condition(Payment.collected_at, month, time_zone), IS_EFFECTIVE
    )
    return BillingMonthTotals(
        month=month,
        billed_total=period_totals.billed_total,
        paid_total=period_totals.paid_total,
        collected_total=fetch_amount_total(session, collected_amounts).total,
    )


def get_billing_report(session: Session, *, month: str | None, now: datetime) -> BillingReport:
    time_zone = get_time_zone(session)
    today = get_local_date(now, time_zone)
    month = month or format_period(today)
    months = [
        get_month_totals(session, add_months(month, offset), time_zone)
        for offset in range(1 - CHART_MONTH_COUNT, 1)
    ]
    totals = months[-1]
    collectors = list_collector_totals(session, month, time_zone)
    is_received_in_month = build_month_condition(UnappliedPayment.collected_at, month, time_zone)
    refund_amounts = select(Refund.amount).where(
        build_month_condition(Refund.refunded_at, month, time_zone)
    )
    return BillingReport(
        **dict(totals),
        invoice_count=get_period_totals(session, month).invoice_count,
        outstanding_total=totals.billed_total - totals.paid_total,
        cash_total=sum(collector.cash_total for collector in collectors),
        transfer_total=sum(collector.transfer_total for collector in collectors),
        unapplied_total=get_open_unapplied_total(session, is_received_in_month).total,
        refunded_total=fetch_amount_total(session, refund_amounts).total,
        collectors=collectors,
        arrears=list_arrears(session, today),
        months=months,
    )
