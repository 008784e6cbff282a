"""Money from a refused payment, which is held until it is applied to invoices or refunded."""

from contextlib import suppress
from datetime import datetime
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.billing.cash import adjust_cash_balance, check_cash_holder, get_cash_balance
from sambung.billing.errors import AmountExceedsRemainderError, UnappliedPaymentSettledError
from sambung.billing.payments import post_payment
from sambung.billing.schemas.unapplied_payments import RefundCreate, UnappliedPaymentCreate
from sambung.billing.transfer_dates import get_transfer_time
from sambung.capture_time import RequestTime
from sambung.errors import ApiError, ValidationFailedError
from sambung.models.billing import (
    Invoice,
    Payment,
    PaymentMethod,
    ReceivedMoney,
    Refund,
    RefundSource,
    UnappliedPayment,
)
from sambung.models.subscriber import Subscriber
from sambung.models.user import Role
from sambung.uploads.queries import check_own_upload

Record = TypeVar("Record", bound=ReceivedMoney)


def find_by_payment_key(
    session: Session, model: type[Record], *, actor_id: str, payment_key: str | None
) -> Record | None:
    if payment_key is None:
        return None
    return session.scalar(
        select(model).where(model.payment_key == payment_key, model.recorded_by == actor_id)
    )


def get_usable_proof_url(session: Session, *, actor: Actor, url: str | None) -> str | None:
    if url is None:
        return None
    try:
        check_own_upload(session, actor=actor, url=url)
    except ApiError:
        return None
    return url


def find_collector_id(session: Session, *, actor: Actor, collector_id: str | None) -> str | None:
    """Return the collector who received the money, or None if the office did."""
    if actor.role is not Role.ADMIN:
        return actor.id
    if collector_id is None:
        return None
    try:
        check_cash_holder(session, collector_id)
    except ApiError:
        return None
    return collector_id


def get_received_time(
    session: Session, *, actor: Actor, values: UnappliedPaymentCreate, timing: RequestTime
) -> datetime:
    """Use an administrator's valid `transfer_date`, and otherwise `captured_at`."""
    is_transfer = values.method is PaymentMethod.TRANSFER
    if actor.role is Role.ADMIN and is_transfer and values.transfer_date is not None:
        with suppress(ValidationFailedError):
            return get_transfer_time(
                session, transfer_date=values.transfer_date, now=timing.received_at
            )
    return timing.correct(values.captured_at)


def store_unapplied_payment(
    session: Session, *, actor: Actor, values: UnappliedPaymentCreate, timing: RequestTime
) -> Payment | UnappliedPayment:
    """Return the record that already holds this money, or else a new unapplied payment."""
    key = values.payment_key
    payment = find_by_payment_key(session, Payment, actor_id=actor.id, payment_key=key)
    duplicate = find_by_payment_key(session, UnappliedPayment, actor_id=actor.id, payment_key=key)
    # Another amount or invoice under the same key is other money, and must not be lost.
    for record in (payment, duplicate):
        if record is not None and is_same_payment(record, values):
            return record

    invoice = session.get(Invoice, values.invoice_id) if values.invoice_id else None
    subscriber_id = invoice.subscriber_id if invoice else values.subscriber_id
    subscriber = session.get(Subscriber, subscriber_id) if subscriber_id else None
    collector_id = find_collector_id(session, actor=actor, collector_id=values.collector_id)
    unapplied_payment = UnappliedPayment(
        amount=values.amount,
        remaining_amount=values.amount,
        method=values.method,
        proof_url=get_usable_proof_url(session, actor=actor, url=values.proof_url),
        invoice_id=invoice.id if invoice else None,
        subscriber_id=subscriber.id if subscriber else None,
        payer_name=subscriber.name if subscriber else values.payer_name or "",
        refusal_code=values.refusal_code or "",
        collected_by=collector_id or actor.id,
        collected_at=get_received_time(session, actor=actor, values=values, timing=timing),
        is_collector_cash=collector_id is not None and values.method is PaymentMethod.CASH,
        recorded_by=actor.id,
        recorded_at=timing.received_at,
        payment_key=key if duplicate is None else None,
    )
    if unapplied_payment.is_collector_cash:
        adjust_cash_balance(
            session, collector_id=unapplied_payment.collected_by, difference=values.amount
        )
    session.add(unapplied_payment)
    session.flush()
    return unapplied_payment


def is_same_payment(record: Payment | UnappliedPayment, values: UnappliedPaymentCreate) -> bool:
    invoice_ids = {record.invoice_id, values.invoice_id} - {None}
    return record.amount == values.amount and len(invoice_ids) <= 1


def check_remainder(unapplied_payment: UnappliedPayment, amount: int) -> None:
    remaining_amount = unapplied_payment.remaining_amount
    if remaining_amount == 0:
        raise UnappliedPaymentSettledError(f"Unapplied payment {unapplied_payment.id} is settled")
    if amount > remaining_amount:
        raise AmountExceedsRemainderError(
            f"amount {amount} exceeds remainingAmount {remaining_amount}",
            details={"remainingAmount": remaining_amount},
        )


def apply_to_invoice(
    session: Session,
    *,
    unapplied_payment: UnappliedPayment,
    invoice: Invoice,
    amount: int | None,
    actor_id: str,
    now: datetime,
) -> Payment:
    """Create a payment that keeps the original collector, method and time."""
    remaining_amount = unapplied_payment.remaining_amount
    # For a settled invoice the default stays positive, so that `post_payment` refuses it.
    amount = amount or min(remaining_amount, invoice.balance) or remaining_amount
    check_remainder(unapplied_payment, amount)
    payment = Payment(
        amount=amount,
        method=unapplied_payment.method,
        proof_url=unapplied_payment.proof_url,
        collected_by=unapplied_payment.collected_by,
        collected_at=unapplied_payment.collected_at,
        is_collector_cash=unapplied_payment.is_collector_cash,
        recorded_by=actor_id,
        unapplied_payment_id=unapplied_payment.id,
    )
    post_payment(session, invoice=invoice, payment=payment, now=now)
    return payment


def get_default_refund_source(
    session: Session, unapplied_payment: UnappliedPayment, amount: int
) -> RefundSource:
    is_still_held = (
        unapplied_payment.is_collector_cash
        and get_cash_balance(session, unapplied_payment.collected_by) >= amount
    )
    return RefundSource.COLLECTOR if is_still_held else RefundSource.OFFICE


def record_refund(
    session: Session,
    *,
    unapplied_payment: UnappliedPayment,
    values: RefundCreate,
    actor_id: str,
    now: datetime,
) -> None:
    amount = values.amount or unapplied_payment.remaining_amount
    check_remainder(unapplied_payment, amount)
    source = values.source or get_default_refund_source(session, unapplied_payment, amount)
    if source is RefundSource.COLLECTOR:
        if not unapplied_payment.is_collector_cash:
            raise ValidationFailedError({"source": "invalid"})
        adjust_cash_balance(
            session, collector_id=unapplied_payment.collected_by, difference=-amount
        )
    unapplied_payment.remaining_amount -= amount
    session.add(
        Refund(
            unapplied_payment_id=unapplied_payment.id,
            amount=amount,
            source=source,
            reason=values.reason,
            refunded_by=actor_id,
            refunded_at=now,
        )
    )
