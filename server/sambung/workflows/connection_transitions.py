"""The database side of a connection change: whether it applies, and its result."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy.orm import Session

from sambung.models.subscriber import (
    IsolationReason,
    Subscriber,
    SubscriberEventKind,
    SubscriberStatus,
)
from sambung.routers.errors import ConnectionChangeNotAllowedError
from sambung.subscribers.status import set_subscriber_status
from sambung.workflows.billing_resumption import resume_billing

DueCheck = Callable[[Session], bool]


@dataclass(frozen=True, kw_only=True)
class Transition:
    subscriber_id: str
    actor_id: str | None
    event_kind: SubscriberEventKind
    status: SubscriberStatus
    # The one status from which this transition is refused.
    forbidden_status: SubscriberStatus | None = None
    # Whether it is an error that the subscriber has no router or username, or no secret there.
    requires_link: bool = False
    requires_secret: bool = False
    isolation_reason: IsolationReason | None = None
    note: str = ""
    deferred_until: date | None = None
    is_still_due: DueCheck | None = None

    def is_needed(self, subscriber: Subscriber) -> bool:
        if subscriber.status is self.forbidden_status:
            # A job that lost a race with an administrator has nothing left to do.
            if self.is_still_due is not None:
                return False
            raise ConnectionChangeNotAllowedError(
                f"Subscriber {subscriber.id} is {subscriber.status} and cannot be {self.event_kind}"
            )
        # `other` replaces `unpaid`, or a payment would lift an isolation that is meant to stay.
        is_reason_replaced = (
            self.isolation_reason is IsolationReason.OTHER
            and subscriber.isolation_reason is not IsolationReason.OTHER
        )
        return subscriber.status is not self.status or is_reason_replaced

    def is_due(self, session: Session, subscriber: Subscriber) -> bool:
        return self.is_needed(subscriber) and (
            self.is_still_due is None or self.is_still_due(session)
        )

    def apply(self, session: Session, subscriber: Subscriber, now: datetime) -> None:
        set_subscriber_status(
            session,
            subscriber=subscriber,
            status=self.status,
            isolation_reason=self.isolation_reason,
            event_kind=self.event_kind,
            actor_id=self.actor_id,
            reason=self.note,
            now=now,
        )
        if self.status is SubscriberStatus.ACTIVE:
            resume_billing(
                session,
                subscriber=subscriber,
                deferred_until=self.deferred_until,
                actor_id=self.actor_id,
                now=now,
            )
