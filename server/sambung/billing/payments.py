"""Posting, reversal and verification of payments. Only this module changes `paid_total`."""

from datetime import datetime

from sqlalchemy.orm import Session

from sambung.billing.cash import adjust_cash_balance, mark_reversed
from sambung.billing.errors import (
    AlreadyReversedError,
    AmountExceedsBalanceError,
    InvoiceVoidError,
    PaymentNotTransferError,
)
from sambung.billing.restore_requests import cancel_restore_of_invoice, request_restore_if_due
from sambung.counters import allocate_numbers, get_counter_value
from sambung.lookups import is_active_collector
from sambung.models.billing import Invoice, InvoiceStatus, Payment, PaymentMethod, UnappliedPayment

# A backup restore raises this counter, so that receipts issued after the backup are not reused.
RECEIPT_FLOOR_COUNTER = "receipt_range_start"


def get_receipt_counter_name(period: str) -> str:
    return f"receipt:{period}"


def format_receipt_no(period: str, sequence: int) -> str:
    return f"{period}-{sequence:05d}"


def allocate_receipt_no(session: Session, period: str) -> str:
    floor = get_counter_value(session, RECEIPT_FLOOR_COUNTER)
    (sequence,) = allocate_numbers(session, get_receipt_counter_name(period), floor=floor)
    return format_receipt_no(period, sequence)


def get_payment_status(*, amount: int, paid_total: int) -> InvoiceStatus:
    if paid_total == 0:
        return InvoiceStatus.UNPAID
    return InvoiceStatus.PAID if paid_total == amount else InvoiceStatus.PARTIAL


def adjust_paid_total(invoice: Invoice, difference: int) -> None:
    invoice.paid_total += difference
    invoice.status = get_payment_status(amount=invoice.amount, paid_total=invoice.paid_total)


def check_payable(invoice: Invoice, amount: int) -> None:
    if invoice.status is InvoiceStatus.VOID:
        raise InvoiceVoidError(f"Invoice {invoice.id} is void")
    if amount > invoice.balance:
        raise AmountExceedsBalanceError(
            f"amount {amount} exceeds the invoice's balance {invoice.balance}",
            details={"balance": invoice.balance},
        )


def move_payment_funds(session: Session, payment: Payment, difference: int) -> None:
    """Book the other side of a change of `difference` in the invoice's `paid_total`."""
    if payment.unapplied_payment_id is not None:
        # The cash balance has included this money since the unapplied payment was stored.
        source = session.get_one(UnappliedPayment, payment.unapplied_payment_id)
        source.remaining_amount -= difference
    elif payment.is_collector_cash:
        adjust_cash_balance(session, collector_id=payment.collected_by, difference=difference)


def post_payment(session: Session, *, invoice: Invoice, payment: Payment, now: datetime) -> None:
    """Number the new `payment`, add it to `invoice`, and request a restore if one becomes due."""
    check_payable(invoice, payment.amount)
    payment.invoice_id = invoice.id
    payment.receipt_no = allocate_receipt_no(session, invoice.period)
    payment.recorded_at = now
    move_payment_funds(session, payment, payment.amount)
    adjust_paid_total(invoice, payment.amount)
    payment.balance_after = invoice.balance
    if invoice.status is InvoiceStatus.PAID:
        invoice.paid_at = payment.collected_at
    session.add(payment)
    session.flush()
    request_restore_if_due(session, invoice=invoice, payment_id=payment.id, now=now)


def reverse_payment(
    session: Session, *, payment: Payment, reason: str, actor_id: str, now: datetime
) -> Invoice:
    mark_reversed(payment, reason=reason, actor_id=actor_id, now=now)
    invoice = session.get_one(Invoice, payment.invoice_id)
    move_payment_funds(session, payment, -payment.amount)
    adjust_paid_total(invoice, -payment.amount)
    invoice.paid_at = None
    # A collector who leaves keeps their paid invoices, but nobody would collect a reopened one.
    if invoice.collector_id is not None and not is_active_collector(session, invoice.collector_id):
        invoice.collector_id = None
    cancel_restore_of_invoice(session, invoice=invoice, now=now)
    return invoice


def verify_transfer(payment: Payment, *, actor_id: str, now: datetime) -> None:
    if payment.method is not PaymentMethod.TRANSFER:
        raise PaymentNotTransferError(f"Payment {payment.id} is not a transfer")
    if payment.reversed_at is not None:
        raise AlreadyReversedError(f"Payment {payment.id} is reversed")
    if payment.verified_at is None:
        payment.verified_at = now
        payment.verified_by = actor_id


def clear_verification(payment: Payment) -> None:
    payment.verified_at = None
    payment.verified_by = None
