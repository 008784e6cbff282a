"""Collectors' cash balances, and the remittances that settle them."""

from datetime import datetime

from sqlalchemy.orm import Session

from sambung.billing.errors import (
    AlreadyReversedError,
    AmountExceedsCashBalanceError,
    CollectorUnavailableError,
)
from sambung.billing.schemas.cash import CashReimbursementCreate, CashRemittanceCreate
from sambung.models.billing import CashAccount, CashRemittance, Reversible
from sambung.models.user import Role, User


def get_cash_balance(session: Session, collector_id: str) -> int:
    account = session.get(CashAccount, collector_id)
    return 0 if account is None else account.balance


def adjust_cash_balance(session: Session, *, collector_id: str, difference: int) -> None:
    account = session.get(CashAccount, collector_id)
    if account is None:
        session.add(CashAccount(collector_id=collector_id, balance=difference))
    else:
        account.balance += difference


def open_cash_account(session: Session, user_id: str) -> None:
    adjust_cash_balance(session, collector_id=user_id, difference=0)


def check_cash_holder(session: Session, collector_id: str) -> None:
    """Accept a collector, active or not, and a former collector who has a cash account."""
    user = session.get(User, collector_id)
    is_collector = user is not None and user.role is Role.COLLECTOR
    if not is_collector and session.get(CashAccount, collector_id) is None:
        raise CollectorUnavailableError(f"User {collector_id} is not a collector")


def mark_reversed(record: Reversible, *, reason: str, actor_id: str, now: datetime) -> None:
    if record.reversed_at is not None:
        raise AlreadyReversedError(f"The record was already reversed at {record.reversed_at}")
    record.reversed_at = now
    record.reversed_by = actor_id
    record.reversal_reason = reason


def insert_remittance(
    session: Session, *, collector_id: str, amount: int, note: str, actor_id: str, now: datetime
) -> CashRemittance:
    remittance = CashRemittance(
        collector_id=collector_id,
        amount=amount,
        expected_amount=get_cash_balance(session, collector_id),
        note=note,
        received_by=actor_id,
        received_at=now,
    )
    adjust_cash_balance(session, collector_id=collector_id, difference=-amount)
    session.add(remittance)
    session.flush()
    return remittance


def record_remittance(
    session: Session, *, values: CashRemittanceCreate, actor_id: str, now: datetime
) -> CashRemittance:
    check_cash_holder(session, values.collector_id)
    balance = get_cash_balance(session, values.collector_id)
    if values.amount > balance and not values.accept_surplus:
        raise AmountExceedsCashBalanceError(
            f"amount {values.amount} exceeds the cash balance {balance}; set acceptSurplus",
            details={"cashBalance": balance},
        )
    return insert_remittance(
        session,
        collector_id=values.collector_id,
        amount=values.amount,
        note=values.note,
        actor_id=actor_id,
        now=now,
    )


def record_reimbursement(
    session: Session, *, values: CashReimbursementCreate, actor_id: str, now: datetime
) -> CashRemittance:
    """Record that the office paid back all or part of a negative balance."""
    check_cash_holder(session, values.collector_id)
    balance = get_cash_balance(session, values.collector_id)
    if values.amount > -balance:
        raise AmountExceedsCashBalanceError(
            f"amount {values.amount} exceeds what the office owes; the cash balance is {balance}",
            details={"cashBalance": balance},
        )
    return insert_remittance(
        session,
        collector_id=values.collector_id,
        amount=-values.amount,
        note=values.note,
        actor_id=actor_id,
        now=now,
    )


def reverse_remittance(
    session: Session, *, remittance: CashRemittance, reason: str, actor_id: str, now: datetime
) -> None:
    mark_reversed(remittance, reason=reason, actor_id=actor_id, now=now)
    adjust_cash_balance(session, collector_id=remittance.collector_id, difference=remittance.amount)
