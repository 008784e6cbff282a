from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query
from sqlalchemy.orm import Session

from sambung.auth.dependencies import Admin, AdminOrCollector
from sambung.billing import payments
from sambung.billing.change_events import publish_billing_change
from sambung.billing.payment_entry import record_payment
from sambung.billing.queries import payments as queries
from sambung.billing.schemas.common import BillingCorrection
from sambung.billing.schemas.payments import (
    PaymentCreate,
    PaymentFilter,
    PaymentPage,
    PaymentQuery,
    PaymentSummary,
    Receipt,
)
from sambung.capture_time import Timing
from sambung.context import Context
from sambung.idempotency import Idempotent
from sambung.lookups import get_entity
from sambung.models.billing import Payment
from sambung.models.isolation import RestoreStatus
from sambung.routing import ThreadPoolRoute
from sambung.schemas import Identifier
from sambung.workflows.payment_restores import restore_after_response

router = APIRouter(prefix="/payments", tags=["payments"], route_class=ThreadPoolRoute)


@router.get("")
def list_payments(
    query: Annotated[PaymentQuery, Query()], actor: AdminOrCollector, context: Context
) -> PaymentPage:
    with context.database.read() as session:
        return queries.list_payments(session, actor=actor, query=query)


@router.get("/summary")
def get_payment_summary(
    query: Annotated[PaymentFilter, Query()], actor: AdminOrCollector, context: Context
) -> PaymentSummary:
    with context.database.read() as session:
        return queries.get_payment_summary(session, actor=actor, query=query)


@router.post("", status_code=201)
def create_payment(
    body: PaymentCreate,
    actor: AdminOrCollector,
    context: Context,
    timing: Timing,
    idempotent: Idempotent,
    tasks: BackgroundTasks,
) -> Receipt:
    def write_payment(session: Session) -> Receipt:
        payment, invoice = record_payment(
            session, actor=actor, values=body, payment_key=idempotent.key, timing=timing
        )
        publish_billing_change(session, [invoice.collector_id, payment.collected_by])
        return queries.get_receipt(session, actor=actor, payment_id=payment.id)

    receipt = idempotent.write(Receipt, body, write_payment)
    if receipt.restore_status is RestoreStatus.PENDING:
        restore_after_response(tasks, context, receipt.subscriber_id)
    return receipt


@router.get("/{payment_id}")
def get_receipt(payment_id: Identifier, actor: AdminOrCollector, context: Context) -> Receipt:
    with context.database.read() as session:
        return queries.get_receipt(session, actor=actor, payment_id=payment_id)


@router.post("/{payment_id}/reverse")
def reverse_payment(
    payment_id: Identifier,
    body: BillingCorrection,
    actor: Admin,
    context: Context,
    idempotent: Idempotent,
) -> Receipt:
    def write_reversal(session: Session) -> Receipt:
        payment = get_entity(session, Payment, payment_id)
        invoice = payments.reverse_payment(
            session, payment=payment, reason=body.reason, actor_id=actor.id, now=context.clock.now()
        )
        publish_billing_change(session, [invoice.collector_id, payment.collected_by])
        return queries.get_receipt(session, actor=actor, payment_id=payment_id)

    return idempotent.write(Receipt, body, write_reversal)


@router.put("/{payment_id}/verification")
def verify_transfer(payment_id: Identifier, actor: Admin, context: Context) -> Receipt:
    with context.database.write() as session:
        payment = get_entity(session, Payment, payment_id)
        payments.verify_transfer(payment, actor_id=actor.id, now=context.clock.now())
        return queries.get_receipt(session, actor=actor, payment_id=payment_id)


@router.delete("/{payment_id}/verification")
def clear_transfer_verification(payment_id: Identifier, actor: Admin, context: Context) -> Receipt:
    with context.database.write() as session:
        payments.clear_verification(get_entity(session, Payment, payment_id))
        return queries.get_receipt(session, actor=actor, payment_id=payment_id)
