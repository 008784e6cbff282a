from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.billing.queries.access import build_owner_condition
from sambung.billing.queries.columns import select_user_name
from sambung.billing.queries.invoices import list_outstanding_invoices
from sambung.billing.queries.payments import list_matching_payments
from sambung.billing.schemas.unapplied_payments import (
    UnappliedPaymentDetail,
    UnappliedPaymentPage,
    UnappliedPaymentQuery,
    UnappliedPaymentResponse,
)
from sambung.errors import NotFoundError
from sambung.models.billing import Invoice, Payment, Refund, UnappliedPayment
from sambung.models.subscriber import Subscriber
from sambung.pagination import fetch_page
from sambung.settings.queries import get_company_date

UNAPPLIED_PAYMENT_ROWS = (
    select(
        *UnappliedPayment.__table__.columns,
        Invoice.period,
        Subscriber.number.label("subscriber_number"),
        select_user_name(UnappliedPayment.collected_by, "collected_by_name"),
    )
    .outerjoin_from(UnappliedPayment, Invoice, Invoice.id == UnappliedPayment.invoice_id)
    .outerjoin(Subscriber, Subscriber.id == UnappliedPayment.subscriber_id)
)
REFUND_ROWS = select(
    *Refund.__table__.columns, select_user_name(Refund.refunded_by, "refunded_by_name")
)


def list_unapplied_payments(
    session: Session, *, actor: Actor, query: UnappliedPaymentQuery
) -> UnappliedPaymentPage:
    conditions = [build_owner_condition(actor, UnappliedPayment.collected_by)]
    if query.status == "open":
        conditions.append(UnappliedPayment.remaining_amount > 0)
    if query.status == "settled":
        conditions.append(UnappliedPayment.remaining_amount == 0)
    if query.subscriber_id is not None:
        conditions.append(UnappliedPayment.subscriber_id == query.subscriber_id)
    if query.collected_by is not None:
        conditions.append(UnappliedPayment.collected_by == query.collected_by)
    rows, next_cursor = fetch_page(
        session,
        UNAPPLIED_PAYMENT_ROWS.where(*conditions),
        query,
        sort_key=[UnappliedPayment.collected_at, UnappliedPayment.id],
        descending=True,
    )
    return UnappliedPaymentPage(items=rows, next_cursor=next_cursor)


def get_unapplied_payment_response(
    session: Session, *, actor: Actor, unapplied_payment_id: str
) -> UnappliedPaymentResponse:
    row = session.execute(
        UNAPPLIED_PAYMENT_ROWS.where(
            UnappliedPayment.id == unapplied_payment_id,
            build_owner_condition(actor, UnappliedPayment.collected_by),
        )
    ).first()
    if row is None:
        raise NotFoundError(f"UnappliedPayment {unapplied_payment_id} does not exist")
    return UnappliedPaymentResponse.model_validate(row)


def get_unapplied_payment_detail(
    session: Session, *, actor: Actor, unapplied_payment_id: str, now: datetime
) -> UnappliedPaymentDetail:
    response = get_unapplied_payment_response(
        session, actor=actor, unapplied_payment_id=unapplied_payment_id
    )
    refunds = REFUND_ROWS.where(Refund.unapplied_payment_id == unapplied_payment_id)
    outstanding_invoices = []
    if response.subscriber_id is not None:
        outstanding_invoices = list_outstanding_invoices(
            session,
            actor=actor,
            subscriber_id=response.subscriber_id,
            today=get_company_date(session, now),
        )
    return UnappliedPaymentDetail(
        **dict(response),
        payments=list_matching_payments(
            session, Payment.unapplied_payment_id == unapplied_payment_id
        ),
        refunds=session.execute(refunds.order_by(Refund.id.desc())).all(),
        outstanding_invoices=outstanding_invoices,
    )
