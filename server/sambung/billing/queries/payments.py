from sqlalchemy import ColumnElement, and_, literal_column, select
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.billing.queries.access import build_owner_condition
from sambung.billing.queries.columns import (
    build_day_condition,
    build_month_condition,
    exclude_from_index,
    fetch_amount_total,
    select_user_name,
)
from sambung.billing.schemas.payments import (
    PaymentFilter,
    PaymentPage,
    PaymentQuery,
    PaymentResponse,
    PaymentSummary,
    Receipt,
)
from sambung.errors import NotFoundError
from sambung.models.billing import Invoice, Payment, PaymentMethod
from sambung.models.isolation import RestoreRequest
from sambung.models.settings import CompanySettings
from sambung.models.subscriber import Subscriber
from sambung.pagination import fetch_page
from sambung.settings.queries import get_time_zone

IS_EFFECTIVE = Payment.reversed_at.is_(None)
# The literal lets the planner match the partial index `ix_payments_unverified`.
IS_UNVERIFIED = and_(
    Payment.method == literal_column("'transfer'"), Payment.verified_at.is_(None), IS_EFFECTIVE
)
PAYMENT_ROWS = (
    select(
        *Payment.__table__.columns,
        Invoice.kind.label("invoice_kind"),
        Invoice.period,
        Invoice.subscriber_id,
        Subscriber.name.label("subscriber_name"),
        Subscriber.number.label("subscriber_number"),
        select_user_name(Payment.collected_by, "collected_by_name"),
        select_user_name(Payment.reversed_by, "reversed_by_name"),
    )
    .join_from(Payment, Invoice, Invoice.id == Payment.invoice_id)
    .join(Subscriber, Subscriber.id == Invoice.subscriber_id)
)
RECEIPT_ROWS = PAYMENT_ROWS.add_columns(
    select(CompanySettings.company_name).scalar_subquery().label("company_name"),
    select(CompanySettings.phone).scalar_subquery().label("company_phone"),
    Subscriber.phone.label("subscriber_phone"),
    Subscriber.status.label("subscriber_status"),
    Invoice.amount.label("invoice_amount"),
    Invoice.note.label("invoice_note"),
    Invoice.paid_total.label("invoice_paid_total"),
    Invoice.status.label("invoice_status"),
    RestoreRequest.status.label("restore_status"),
).outerjoin(RestoreRequest, RestoreRequest.payment_id == Payment.id)


def get_receipt(session: Session, *, actor: Actor, payment_id: str) -> Receipt:
    """A collector may read a payment that they collected, or one on an invoice of theirs."""
    is_visible = build_owner_condition(actor, Payment.collected_by, Invoice.collector_id)
    row = session.execute(RECEIPT_ROWS.where(Payment.id == payment_id, is_visible)).first()
    if row is None:
        raise NotFoundError(f"Payment {payment_id} does not exist")
    return Receipt.model_validate(row)


def list_matching_payments(
    session: Session, condition: ColumnElement[bool]
) -> list[PaymentResponse]:
    statement = PAYMENT_ROWS.where(condition).order_by(Payment.id.desc())
    return [PaymentResponse.model_validate(row) for row in session.execute(statement)]


def build_payment_conditions(
    session: Session, *, actor: Actor, query: PaymentFilter
) -> list[ColumnElement[bool]]:
    collected_by = Payment.collected_by.expression
    if query.subscriber_id is not None or query.unverified:
        collected_by = exclude_from_index(Payment.collected_by)
    conditions = [build_owner_condition(actor, collected_by)]
    if query.date is not None:
        conditions.append(
            build_day_condition(Payment.collected_at, query.date, get_time_zone(session))
        )
    if query.month is not None:
        conditions.append(
            build_month_condition(Payment.collected_at, query.month, get_time_zone(session))
        )
    if query.method is not None:
        conditions.append(Payment.method == query.method)
    if query.collected_by is not None:
        conditions.append(collected_by == query.collected_by)
    if query.subscriber_id is not None:
        invoice_ids = select(Invoice.id).where(Invoice.subscriber_id == query.subscriber_id)
        conditions.append(Payment.invoice_id.in_(invoice_ids.correlate(None)))
    if query.unverified:
        conditions.append(IS_UNVERIFIED)
    return conditions


def list_payments(session: Session, *, actor: Actor, query: PaymentQuery) -> PaymentPage:
    statement = PAYMENT_ROWS.where(*build_payment_conditions(session, actor=actor, query=query))
    if query.receipt_no is not None:
        statement = statement.where(Payment.receipt_no == query.receipt_no)
    rows, next_cursor = fetch_page(
        session, statement, query, sort_key=[Payment.collected_at, Payment.id], descending=True
    )
    return PaymentPage(items=rows, next_cursor=next_cursor)


def get_payment_summary(session: Session, *, actor: Actor, query: PaymentFilter) -> PaymentSummary:
    conditions = build_payment_conditions(session, actor=actor, query=query)
    amounts = select(Payment.amount).where(IS_EFFECTIVE, *conditions)
    return PaymentSummary(
        cash=fetch_amount_total(session, amounts.where(Payment.method == PaymentMethod.CASH)),
        transfer=fetch_amount_total(
            session, amounts.where(Payment.method == PaymentMethod.TRANSFER)
        ),
        unverified=fetch_amount_total(session, amounts.where(IS_UNVERIFIED)),
    )
