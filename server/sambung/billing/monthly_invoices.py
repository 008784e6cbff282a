"""Creation of monthly invoices, for every active subscriber or for one."""

from calendar import monthrange
from datetime import date, datetime

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Select,
    and_,
    bindparam,
    case,
    exists,
    func,
    insert,
    literal,
    or_,
    select,
)
from sqlalchemy.orm import Session

from sambung.billing.errors import (
    InvoiceAlreadyExistsError,
    PeriodOutOfRangeError,
    SubscriberNotBillableError,
)
from sambung.billing.queries.columns import exclude_from_index
from sambung.billing.schemas.invoices import InvoiceGenerationPreview, InvoiceGenerationResult
from sambung.models.base import generate_id_sequence
from sambung.models.billing import BilledPeriod, Invoice, InvoiceKind
from sambung.models.plan import Plan
from sambung.models.subscriber import Subscriber, SubscriberStatus
from sambung.periods import add_months, format_period, get_period_start
from sambung.settings.queries import get_company_date

MAX_MONTHS_AHEAD = 12
MONTHLY_PRICE = func.coalesce(Subscriber.custom_price, Plan.monthly_price)
IS_ACTIVE = and_(Subscriber.status == SubscriberStatus.ACTIVE, Subscriber.deleted_at.is_(None))
# For a query that looks up each subscriber by id: the status index would return them in name order.
IS_ACTIVE_UNINDEXED = and_(
    exclude_from_index(Subscriber.status) == SubscriberStatus.ACTIVE,
    exclude_from_index(Subscriber.deleted_at).is_(None),
)


def get_due_date(period: str, due_day: int) -> date:
    start = get_period_start(period)
    return start.replace(day=min(due_day, monthrange(start.year, start.month)[1]))


def check_period_limit(period: str, *, current_period: str) -> None:
    if period > add_months(current_period, MAX_MONTHS_AHEAD):
        raise PeriodOutOfRangeError(f"period {period} is over {MAX_MONTHS_AHEAD} months ahead")


def build_invoiced_condition(period: str | BindParameter[str]) -> ColumnElement[bool]:
    return exists().where(
        Invoice.kind == InvoiceKind.MONTHLY,
        Invoice.period == period,
        Invoice.subscriber_id == Subscriber.id,
    )


def select_uninvoiced_subscribers(period: str | BindParameter[str]) -> Select[str]:
    """Select the subscribers, of any status, who are billable in `period` and have no invoice."""
    return (
        select(Subscriber.id)
        .join(Plan, Plan.id == Subscriber.plan_id)
        .where(
            MONTHLY_PRICE > 0,
            or_(
                Subscriber.billing_start_period.is_(None),
                Subscriber.billing_start_period <= period,
            ),
            ~build_invoiced_condition(period),
        )
    )


# Most restores have no invoice to create, and this query is faster than building the INSERT.
SELECT_ID_IF_UNINVOICED = select_uninvoiced_subscribers(bindparam("period")).where(
    Subscriber.id == bindparam("subscriber_id")
)


def insert_monthly_invoices(
    session: Session, condition: ColumnElement[bool], *, period: str, now: datetime
) -> int:
    """Invoice the `select_uninvoiced_subscribers` that match `condition`; return their count."""
    due_date_by_day = {day: get_due_date(period, day) for day in range(1, 32)}
    values = {
        # Ascending subscriber ids make the inserts into the subscriber indexes sequential.
        Invoice.id: generate_id_sequence(order_by=Subscriber.id),
        Invoice.subscriber_id: Subscriber.id,
        Invoice.amount: MONTHLY_PRICE,
        Invoice.due_date: case(due_date_by_day, value=Subscriber.due_day),
        Invoice.collector_id: Subscriber.collector_id,
        Invoice.period: literal(period),
        Invoice.created_at: literal(now, Invoice.created_at.type),
    }
    rows = (
        select_uninvoiced_subscribers(period).where(condition).with_only_columns(*values.values())
    )
    statement = insert(Invoice).from_select(list(values), rows)
    result = session.connection().execute(statement.execution_options(preserve_rowcount=True))
    return result.rowcount


def count_subscribers(session: Session, *conditions: ColumnElement[bool]) -> int:
    return session.execute(
        select(func.count()).select_from(Subscriber).where(*conditions)
    ).scalar_one()


def preview_generation(session: Session, *, period: str, now: datetime) -> InvoiceGenerationPreview:
    check_period_limit(period, current_period=format_period(get_company_date(session, now)))
    invoice_count, total_amount = session.execute(
        select_uninvoiced_subscribers(period)
        .where(IS_ACTIVE_UNINDEXED)
        .with_only_columns(func.count(Subscriber.id), func.coalesce(func.sum(MONTHLY_PRICE), 0))
    ).one()
    skipped_count = count_subscribers(
        session, IS_ACTIVE_UNINDEXED, build_invoiced_condition(period)
    )
    return InvoiceGenerationPreview(
        period=period,
        invoice_count=invoice_count,
        total_amount=total_amount,
        skipped_count=skipped_count,
        unbillable_count=count_subscribers(session, IS_ACTIVE) - invoice_count - skipped_count,
    )


def generate_invoices(
    session: Session, *, period: str, actor_id: str, now: datetime
) -> InvoiceGenerationResult:
    check_period_limit(period, current_period=format_period(get_company_date(session, now)))
    skipped_count = count_subscribers(
        session, IS_ACTIVE_UNINDEXED, build_invoiced_condition(period)
    )
    created_count = insert_monthly_invoices(session, IS_ACTIVE_UNINDEXED, period=period, now=now)
    if session.get(BilledPeriod, period) is None:
        session.add(BilledPeriod(period=period, generated_by=actor_id, generated_at=now))
    return InvoiceGenerationResult(created_count=created_count, skipped_count=skipped_count)


def create_monthly_invoice(
    session: Session, *, subscriber_id: str, period: str, now: datetime
) -> None:
    """Do nothing if the subscriber is invoiced for `period` or not billable."""
    parameters = {"period": period, "subscriber_id": subscriber_id}
    if session.scalar(SELECT_ID_IF_UNINVOICED, parameters) is not None:
        insert_monthly_invoices(session, Subscriber.id == subscriber_id, period=period, now=now)


def create_advance_invoice(
    session: Session, *, subscriber: Subscriber, period: str | None, now: datetime
) -> Invoice:
    """Create one subscriber's invoice for `period`, by default the next month."""
    current_period = format_period(get_company_date(session, now))
    period = period or add_months(current_period, 1)
    check_period_limit(period, current_period=current_period)
    if period < current_period:
        raise PeriodOutOfRangeError(f"period {period} is before {current_period}")
    if subscriber.status is SubscriberStatus.TERMINATED:
        raise SubscriberNotBillableError(f"Subscriber {subscriber.id} is terminated")
    select_invoice = select(Invoice).filter_by(
        kind=InvoiceKind.MONTHLY, period=period, subscriber_id=subscriber.id
    )
    if session.scalar(select_invoice) is not None:
        raise InvoiceAlreadyExistsError(f"Subscriber {subscriber.id} has an invoice for {period}")
    create_monthly_invoice(session, subscriber_id=subscriber.id, period=period, now=now)
    invoice = session.scalar(select_invoice)
    if invoice is None:
        raise SubscriberNotBillableError(
            f"Subscriber {subscriber.id} has a price of 0 or a billingStartPeriod after {period}"
        )
    return invoice


def create_missed_invoices(session: Session, *, subscriber_id: str, now: datetime) -> None:
    """Create the subscriber's invoices for the generated periods, from the current one on."""
    current_period = format_period(get_company_date(session, now))
    periods = select(BilledPeriod.period).where(BilledPeriod.period >= current_period)
    for period in session.scalars(periods).all():
        create_monthly_invoice(session, subscriber_id=subscriber_id, period=period, now=now)
