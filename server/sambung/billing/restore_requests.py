"""The stored intent to restore a subscriber whose debt was paid or voided."""

from datetime import datetime

from sqlalchemy import BindParameter, ColumnElement, and_, bindparam, exists, select, update
from sqlalchemy.orm import Session

from sambung.billing.grace_period import HAS_INVOICE_PAST_GRACE, get_grace_cutoff
from sambung.models.billing import OUTSTANDING_STATUSES, Invoice
from sambung.models.isolation import RestoreRequest, RestoreStatus
from sambung.models.subscriber import IsolationReason, Subscriber, SubscriberStatus

IS_PENDING = RestoreRequest.status == RestoreStatus.PENDING


def build_pending_condition(subscriber_id: str | BindParameter[str]) -> ColumnElement[bool]:
    return and_(IS_PENDING, RestoreRequest.subscriber_id == subscriber_id)


HAS_PENDING_RESTORE = exists().where(build_pending_condition(bindparam("subscriber_id")))
SELECT_ID_IF_RESTORABLE = select(Subscriber.id).where(
    Subscriber.id == bindparam("subscriber_id"),
    Subscriber.status == SubscriberStatus.ISOLATED,
    Subscriber.isolation_reason == IsolationReason.UNPAID,
    Subscriber.deleted_at.is_(None),
    ~HAS_INVOICE_PAST_GRACE,
)
SELECT_ID_IF_RESTORE_DUE = SELECT_ID_IF_RESTORABLE.where(HAS_PENDING_RESTORE)


def is_restorable(session: Session, *, subscriber_id: str, now: datetime) -> bool:
    parameters = {"subscriber_id": subscriber_id, **get_grace_cutoff(session, now)}
    return session.scalar(SELECT_ID_IF_RESTORABLE, parameters) is not None


def has_pending_restore(session: Session, subscriber_id: str) -> bool:
    return bool(session.scalar(select(HAS_PENDING_RESTORE), {"subscriber_id": subscriber_id}))


def is_restore_due(session: Session, *, subscriber_id: str, now: datetime) -> bool:
    parameters = {"subscriber_id": subscriber_id, **get_grace_cutoff(session, now)}
    return session.scalar(SELECT_ID_IF_RESTORE_DUE, parameters) is not None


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
