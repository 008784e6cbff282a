"""Headline figures for summaries and the dashboard. Each one names the list that it counts."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.billing.queries.access import build_owner_condition
from sambung.billing.queries.columns import fetch_amount_total
from sambung.billing.restore_requests import IS_PENDING
from sambung.billing.schemas.common import AmountTotal
from sambung.billing.schemas.invoices import InvoiceSummary
from sambung.models.billing import (
    OUTSTANDING_STATUSES,
    BilledPeriod,
    CashAccount,
    Invoice,
    InvoiceStatus,
    UnappliedPayment,
)
from sambung.models.isolation import IsolationRun, IsolationRunStatus, RestoreRequest
from sambung.periods import format_period
from sambung.settings.queries import get_company_date

BILLED_STATUSES = (*OUTSTANDING_STATUSES, InvoiceStatus.PAID)


@dataclass(frozen=True)
class PeriodTotals:
    invoice_count: int
    billed_total: int
    # Paid against the period's invoices, in whichever month.
    paid_total: int


def get_outstanding_total(session: Session, *conditions: ColumnElement[bool]) -> AmountTotal:
    """`GET /invoices?status=outstanding`."""
    balances = select(Invoice.amount - Invoice.paid_total)
    return fetch_amount_total(
        session, balances.where(Invoice.status.in_(OUTSTANDING_STATUSES), *conditions)
    )


def get_period_totals(session: Session, period: str) -> PeriodTotals:
    """`GET /invoices?month=`, without void invoices."""
    invoice_count, billed_total, paid_total = session.execute(
        select(func.count(), func.sum(Invoice.amount), func.sum(Invoice.paid_total)).where(
            Invoice.status.in_(BILLED_STATUSES), Invoice.period == period
        )
    ).one()
    return PeriodTotals(invoice_count, int(billed_total or 0), int(paid_total or 0))


def is_period_billed(session: Session, period: str) -> bool:
    return session.get(BilledPeriod, period) is not None


def get_open_unapplied_total(session: Session, *conditions: ColumnElement[bool]) -> AmountTotal:
    """`GET /unapplied-payments?status=open`."""
    amounts = select(UnappliedPayment.remaining_amount)
    return fetch_amount_total(
        session, amounts.where(UnappliedPayment.remaining_amount > 0, *conditions)
    )


def get_cash_to_remit(session: Session) -> AmountTotal:
    """`GET /cash-balances?holdingCash=true`. The count is of collectors."""
    return fetch_amount_total(session, select(CashAccount.balance).where(CashAccount.balance > 0))


def count_pending_restores(session: Session) -> int:
    """`GET /pending-restores`."""
    subscriber_count = func.count(RestoreRequest.subscriber_id.distinct())
    return session.execute(select(subscriber_count).where(IS_PENDING)).scalar_one()


def find_held_run(session: Session) -> IsolationRun | None:
    """`GET /isolation-runs?status=held`, of which there is at most one."""
    return session.scalar(
        select(IsolationRun).where(IsolationRun.status == IsolationRunStatus.HELD)
    )


def get_invoice_summary(session: Session, *, actor: Actor, now: datetime) -> InvoiceSummary:
    today = get_company_date(session, now)
    is_own = build_owner_condition(actor, Invoice.collector_id)
    return InvoiceSummary(
        current_period=format_period(today),
        is_current_period_billed=is_period_billed(session, format_period(today)),
        outstanding=get_outstanding_total(session, is_own),
        overdue=get_outstanding_total(session, is_own, Invoice.due_date < today),
    )
