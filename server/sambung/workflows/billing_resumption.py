from datetime import date, datetime

from sqlalchemy.orm import Session

from sambung.billing.isolation_policies import update_policy
from sambung.billing.monthly_invoices import create_missed_invoices
from sambung.billing.restore_requests import close_pending_restores
from sambung.billing.schemas.isolation import IsolationPolicyUpdate
from sambung.models.isolation import RestoreStatus
from sambung.models.subscriber import Subscriber


def resume_billing(
    session: Session,
    *,
    subscriber: Subscriber,
    deferred_until: date | None,
    actor_id: str | None,
    now: datetime,
) -> None:
    """Update billing inside the transaction that restores or reactivates `subscriber`."""
    if deferred_until is not None:
        values = IsolationPolicyUpdate(isolation_deferred_until=deferred_until)
        update_policy(
            session, subscriber_id=subscriber.id, values=values, actor_id=actor_id, now=now
        )
    create_missed_invoices(session, subscriber_id=subscriber.id, now=now)
    close_pending_restores(session, subscriber_id=subscriber.id, status=RestoreStatus.DONE)
