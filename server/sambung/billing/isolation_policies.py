"""A subscriber's exemption from automatic isolation, and their promise-to-pay date."""

from datetime import date, datetime, timedelta

from sqlalchemy.orm import Session

from sambung.billing.schemas.isolation import IsolationPolicyUpdate
from sambung.errors import ValidationFailedError
from sambung.models.isolation import IsolationPolicy
from sambung.models.subscriber import SubscriberEventKind
from sambung.settings.queries import get_company_date
from sambung.subscribers.events import record_subscriber_event
from sambung.subscribers.schemas import SubscriberChangeField

MAX_DEFERRAL = timedelta(days=366)


def get_policy_for_update(session: Session, subscriber_id: str, now: datetime) -> IsolationPolicy:
    policy = session.get(IsolationPolicy, subscriber_id)
    if policy is None:
        policy = IsolationPolicy(subscriber_id=subscriber_id, is_exempt=False)
        session.add(policy)
    policy.updated_at = now
    return policy


def check_deferral_date(session: Session, deferred_until: date, now: datetime) -> None:
    today = get_company_date(session, now)
    if deferred_until < today:
        raise ValidationFailedError({"isolationDeferredUntil": "too_small"})
    if deferred_until > today + MAX_DEFERRAL:
        raise ValidationFailedError({"isolationDeferredUntil": "too_large"})


def describe_policy(policy: IsolationPolicy) -> dict[str, str | None]:
    deferred_until = policy.deferred_until.isoformat() if policy.deferred_until else None
    return {
        SubscriberChangeField.ISOLATION_EXEMPT: "yes" if policy.is_exempt else "no",
        SubscriberChangeField.ISOLATION_DEFERRED_UNTIL: deferred_until,
    }


def update_policy(
    session: Session,
    *,
    subscriber_id: str,
    values: IsolationPolicyUpdate,
    actor_id: str | None,
    now: datetime,
) -> None:
    """Apply `values` and log the difference. The caller has checked the deferral date."""
    policy = get_policy_for_update(session, subscriber_id, now)
    previous_description = describe_policy(policy)
    new_values = values.get_changes()
    policy.is_exempt = new_values.get("isolation_exempt", policy.is_exempt)
    policy.deferred_until = new_values.get("isolation_deferred_until", policy.deferred_until)
    changes = {
        field: [previous_description[field], value]
        for field, value in describe_policy(policy).items()
        if value != previous_description[field]
    }
    if changes:
        record_subscriber_event(
            session,
            subscriber_id=subscriber_id,
            kind=SubscriberEventKind.UPDATED,
            actor_id=actor_id,
            changes=changes,
            now=now,
        )
