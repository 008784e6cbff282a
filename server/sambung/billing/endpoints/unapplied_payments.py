from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Query
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.auth.dependencies import Admin, AdminOrCollector, AnyStaff
from sambung.billing import unapplied_payments
from sambung.billing.change_events import publish_billing_change
from sambung.billing.queries import unapplied_payments as queries
from sambung.billing.queries.payments import get_receipt
from sambung.billing.schemas.unapplied_payments import (
    RefundCreate,
    UnappliedPaymentApplication,
    UnappliedPaymentCreate,
    UnappliedPaymentDetail,
    UnappliedPaymentPage,
    UnappliedPaymentQuery,
    UnappliedPaymentResult,
)
from sambung.capture_time import Timing
from sambung.context import Context
from sambung.errors import ForbiddenError
from sambung.idempotency import Idempotent
from sambung.lookups import get_entity
from sambung.models.billing import CashAccount, Invoice, Payment, UnappliedPayment
from sambung.models.user import Role
from sambung.routing import ThreadPoolRoute
from sambung.schemas import Identifier
from sambung.workflows.payment_restores import restore_after_response

router = APIRouter(prefix="/unapplied-payments", tags=["payments"], route_class=ThreadPoolRoute)


def get_cash_handler(actor: AnyStaff, context: Context) -> Actor:
    """Also admit a former collector, whose phone may have queued payments before the change."""
    if actor.role is Role.TECHNICIAN:
        with context.database.read() as session:
            if session.get(CashAccount, actor.id) is None:
                raise ForbiddenError(f"Role {actor.role} may not use this endpoint")
    return actor


@router.get("")
def list_unapplied_payments(
    query: Annotated[UnappliedPaymentQuery, Query()], actor: AdminOrCollector, context: Context
) -> UnappliedPaymentPage:
    with context.database.read() as session:
        return queries.list_unapplied_payments(session, actor=actor, query=query)


@router.post("", status_code=201)
def create_unapplied_payment(
    body: UnappliedPaymentCreate,
    actor: Annotated[Actor, Depends(get_cash_handler)],
    timing: Timing,
    idempotent: Idempotent,
) -> UnappliedPaymentResult:
    def write_unapplied_payment(session: Session) -> UnappliedPaymentResult:
        record = unapplied_payments.store_unapplied_payment(
            session, actor=actor, values=body, timing=timing
        )
        if isinstance(record, Payment):
            return UnappliedPaymentResult(
                receipt=get_receipt(session, actor=actor, payment_id=record.id)
            )
        publish_billing_change(session, [record.collected_by])
        return UnappliedPaymentResult(
            unapplied_payment=queries.get_unapplied_payment_response(
                session, actor=actor, unapplied_payment_id=record.id
            )
        )

    return idempotent.write(UnappliedPaymentResult, body, write_unapplied_payment)


@router.get("/{unapplied_payment_id}")
def get_unapplied_payment(
    unapplied_payment_id: Identifier, actor: AdminOrCollector, context: Context
) -> UnappliedPaymentDetail:
    with context.database.read() as session:
        return queries.get_unapplied_payment_detail(
            session, actor=actor, unapplied_payment_id=unapplied_payment_id, now=context.clock.now()
        )


@router.post("/{unapplied_payment_id}/apply")
def apply_unapplied_payment(
    unapplied_payment_id: Identifier,
    body: UnappliedPaymentApplication,
    actor: Admin,
    context: Context,
    idempotent: Idempotent,
    tasks: BackgroundTasks,
) -> UnappliedPaymentDetail:
    """The new payment is the first of `payments` in the response."""

    def write_payment(session: Session) -> UnappliedPaymentDetail:
        now = context.clock.now()
        invoice = get_entity(session, Invoice, body.invoice_id)
        payment = unapplied_payments.apply_to_invoice(
            session,
            unapplied_payment=get_entity(session, UnappliedPayment, unapplied_payment_id),
            invoice=invoice,
            amount=body.amount,
            actor_id=actor.id,
            now=now,
        )
        publish_billing_change(session, [invoice.collector_id, payment.collected_by])
        return queries.get_unapplied_payment_detail(
            session, actor=actor, unapplied_payment_id=unapplied_payment_id, now=now
        )

    detail = idempotent.write(UnappliedPaymentDetail, body, write_payment)
    restore_after_response(tasks, context, detail.payments[0].subscriber_id)
    return detail


@router.post("/{unapplied_payment_id}/refund")
def refund_unapplied_payment(
    unapplied_payment_id: Identifier,
    body: RefundCreate,
    actor: Admin,
    context: Context,
    idempotent: Idempotent,
) -> UnappliedPaymentDetail:
    def write_refund(session: Session) -> UnappliedPaymentDetail:
        now = context.clock.now()
        unapplied_payment = get_entity(session, UnappliedPayment, unapplied_payment_id)
        unapplied_payments.record_refund(
            session, unapplied_payment=unapplied_payment, values=body, actor_id=actor.id, now=now
        )
        publish_billing_change(session, [unapplied_payment.collected_by])
        return queries.get_unapplied_payment_detail(
            session, actor=actor, unapplied_payment_id=unapplied_payment_id, now=now
        )

    return idempotent.write(UnappliedPaymentDetail, body, write_refund)
