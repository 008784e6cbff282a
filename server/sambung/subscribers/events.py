"""The subscriber activity log, which any service may append to."""

from datetime import datetime
from typing import Any

from sqlalchemy.orm import Session

from sambung.models.subscriber import SubscriberEvent, SubscriberEventKind


def record_subscriber_event(
    session: Session,
    *,
    subscriber_id: str,
    kind: SubscriberEventKind,
    actor_id: str | None,
    now: datetime,
    reason: str = "",
    changes: dict[str, Any] | None = None,
    captured_at: datetime | None = None,
) -> None:
    session.add(
        SubscriberEvent(
            subscriber_id=subscriber_id,
            kind=kind,
            actor_id=actor_id,
            reason=reason,
            changes=changes or {},
            created_at=now,
            captured_at=captured_at,
        )
    )
