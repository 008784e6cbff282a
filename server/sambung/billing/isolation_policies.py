"""A subscriber's exemption from automatic isolation, and their promise-to-pay date."""

from datetime import date, datetime, timedelta

from sqlalchemy.orm import Session

from sambung.billing.local_dates import get_company_date
from sambung.billing.schemas.isolation import IsolationPolicyUpdate
from sambung.errors import ValidationFailedError
from sambung.models.isolation import IsolationPolicy

MAX_DEFERRAL = timedelta(days=366)


def get_policy_for_update(session: Session, subscriber_id: str, now: datetime) -> IsolationPolicy:
    policy = session.get(IsolationPolicy, subscriber_id)
    if policy is None:
        policy = IsolationPolicy(subscriber_id=subscriber_id, is_exempt=False)
        session.add(policy)
    policy.updated_at = now
    return policy


def defer_isolation(
    session: Session, *, subscriber_id: str, deferred_until: date, now: datetime
) -> None:
    get_policy_for_update(session, subscriber_id, now).deferred_until = deferred_until


def check_deferral_date(deferred_until: date, *, today: date) -> None:
    if deferred_until < today:
        raise ValidationFailedError({"isolationDeferredUntil": "too_small"})
    if deferred_until > today + MAX_DEFERRAL:
        raise ValidationFailedError({"isolationDeferredUntil": "too_large"})


def update_policy(
    session: Session, *, subscriber_id: str, values: IsolationPolicyUpdate, now: datetime
) -> None:
    if values.isolation_deferred_until is not None:
        check_deferral_date(values.isolation_deferred_until, today=get_company_date(session, now))
    policy = get_policy_for_update(session, subscriber_id, now)
    changes = values.get_changes()
    policy.is_exempt = changes.get("isolation_exempt", policy.is_exempt)
    policy.deferred_until = changes.get("isolation_deferred_until", policy.deferred_until)
