"""The stored intent to restore a subscriber whose debt was paid or voided."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, exists, select, update
from sqlalchemy.orm import Session

from sambung.billing.grace_period import has_invoice_past_grace
from sambung.models.billing import OUTSTANDING_STATUSES, Invoice
from sambung.models.isolation import RestoreRequest, RestoreStatus
from sambung.models.subscriber import IsolationReason, Subscriber, SubscriberStatus

IS_PENDING = RestoreRequest.status == RestoreStatus.PENDING


def build_pending_condition(subscriber_id: str) -> ColumnElement[bool]:
    return and_(IS_PENDING, RestoreRequest.subscriber_id == subscriber_id)


def is_restorable(session: Session, *, subscriber_id: str, now: datetime) -> bool:
    is_isolated_as_unpaid = exists().where(
        Subscriber.id == subscriber_id,
        Subscriber.status == SubscriberStatus.ISOLATED,
        Subscriber.isolation_reason == IsolationReason.UNPAID,
        Subscriber.deleted_at.is_(None),
    )
    if not session.scalar(select(is_isolated_as_unpaid)):
        return False
    return not has_invoice_past_grace(session, subscriber_id=subscriber_id, now=now)


def has_pending_restore(session: Session, subscriber_id: str) -> bool:
    return bool(session.scalar(select(exists().where(build_pending_condition(subscriber_id)))))


def is_restore_due(session: Session, *, subscriber_id: str, now: datetime) -> bool:
    return has_pending_restore(session, subscriber_id) and is_restorable(
        session, subscriber_id=subscriber_id, now=now
    )


def request_restore_if_due(
    session: Session, *, invoice: Invoice, payment_id: str | None, now: datetime
) -> None:
    """Store a pending restore if `invoice` is settled and nothing else justifies the isolation."""
    if invoice.status in OUTSTANDING_STATUSES:
        return
    if is_restorable(session, subscriber_id=invoice.subscriber_id, now=now):
        session.add(
            RestoreRequest(
                subscriber_id=invoice.subscriber_id,
                invoice_id=invoice.id,
                payment_id=payment_id,
                requested_at=now,
            )
        )


def close_pending_restores(session: Session, *, subscriber_id: str, status: RestoreStatus) -> None:
    session.execute(
        update(RestoreRequest).where(build_pending_condition(subscriber_id)).values(status=status)
    )


def cancel_restore_unless_due(session: Session, *, subscriber_id: str, now: datetime) -> None:
    if not is_restorable(session, subscriber_id=subscriber_id, now=now):
        close_pending_restores(session, subscriber_id=subscriber_id, status=RestoreStatus.CANCELLED)


def cancel_restore_of_invoice(session: Session, *, invoice: Invoice, now: datetime) -> None:
    """Cancel what depended on `invoice` being paid, after a reversal made it outstanding."""
    session.execute(
        update(RestoreRequest)
        .where(
            build_pending_condition(invoice.subscriber_id), RestoreRequest.invoice_id == invoice.id
        )
        .values(status=RestoreStatus.CANCELLED)
    )
    cancel_restore_unless_due(session, subscriber_id=invoice.subscriber_id, now=now)


def record_restore_failure(
    session: Session, *, subscriber_id: str, error_code: str, now: datetime
) -> None:
    session.execute(
        update(RestoreRequest)
        .where(build_pending_condition(subscriber_id))
        .values(last_attempted_at=now, last_error_code=error_code)
    )
