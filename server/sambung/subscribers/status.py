from datetime import datetime

from sqlalchemy.orm import Session

from sambung.models.subscriber import (
    IsolationReason,
    Subscriber,
    SubscriberEventKind,
    SubscriberStatus,
)
from sambung.subscribers.changes import select_changed_values
from sambung.subscribers.events import record_subscriber_event
from sambung.subscribers.service import apply_changes


def set_subscriber_status(
    session: Session,
    *,
    subscriber: Subscriber,
    status: SubscriberStatus,
    isolation_reason: IsolationReason | None = None,
    event_kind: SubscriberEventKind,
    actor_id: str | None,
    reason: str = "",
    now: datetime,
) -> None:
    """Change the status and log it. The caller has already brought the router in line."""
    values = {
        "status": status,
        "isolation_reason": isolation_reason if status is SubscriberStatus.ISOLATED else None,
    }
    record_subscriber_event(
        session,
        subscriber_id=subscriber.id,
        kind=event_kind,
        actor_id=actor_id,
        reason=reason,
        changes=apply_changes(session, subscriber, select_changed_values(subscriber, values)),
        now=now,
    )
