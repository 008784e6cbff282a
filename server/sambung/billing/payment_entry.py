"""Conversion of a `POST /payments` request to a payment."""

from datetime import datetime

from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.billing.cash import check_cash_holder
from sambung.billing.errors import PaymentAlreadyUnappliedError
from sambung.billing.payments import post_payment
from sambung.billing.queries.access import get_visible_invoice
from sambung.billing.schemas.payments import PaymentCreate
from sambung.billing.transfer_dates import get_transfer_time
from sambung.billing.unapplied_payments import find_by_payment_key
from sambung.capture_time import RequestTime
from sambung.errors import ForbiddenError, ValidationFailedError
from sambung.models.billing import Invoice, Payment, PaymentMethod, UnappliedPayment
from sambung.models.user import Role
from sambung.uploads.queries import check_own_upload


def get_collection_time(
    session: Session, *, invoice: Invoice, values: PaymentCreate, timing: RequestTime
) -> datetime:
    if values.transfer_date is None:
        # A phone whose clock was reset must not date a payment before its invoice existed.
        return max(timing.correct(values.captured_at), min(invoice.created_at, timing.received_at))
    if values.method is not PaymentMethod.TRANSFER:
        raise ValidationFailedError({"transferDate": "invalid"})
    return get_transfer_time(session, transfer_date=values.transfer_date, now=timing.received_at)


def record_payment(
    session: Session,
    *,
    actor: Actor,
    values: PaymentCreate,
    payment_key: str | None,
    timing: RequestTime,
) -> tuple[Payment, Invoice]:
    if actor.role is not Role.ADMIN and (values.transfer_date or values.collector_id):
        raise ForbiddenError("Only an administrator may set transferDate or collectorId")
    if find_by_payment_key(session, UnappliedPayment, actor_id=actor.id, payment_key=payment_key):
        raise PaymentAlreadyUnappliedError(f"Payment {payment_key} is stored as unapplied")
    invoice = get_visible_invoice(session, actor=actor, invoice_id=values.invoice_id)
    if values.proof_url is not None:
        check_own_upload(session, actor=actor, url=values.proof_url)
    if values.collector_id is not None:
        check_cash_holder(session, values.collector_id)

    is_collected_in_field = actor.role is Role.COLLECTOR or values.collector_id is not None
    payment = Payment(
        amount=values.amount,
        method=values.method,
        proof_url=values.proof_url,
        collected_by=values.collector_id or actor.id,
        collected_at=get_collection_time(session, invoice=invoice, values=values, timing=timing),
        is_collector_cash=is_collected_in_field and values.method is PaymentMethod.CASH,
        recorded_by=actor.id,
        payment_key=payment_key,
    )
    post_payment(session, invoice=invoice, payment=payment, now=timing.received_at)
    return payment, invoice
