"""A subscriber's exemption from automatic isolation, and their promise-to-pay date."""

from datetime import date

from sqlalchemy.orm import Session

from sambung.models.isolation import IsolationPolicy


def get_or_create_policy(session: Session, subscriber_id: str) -> IsolationPolicy:
    policy = session.get(IsolationPolicy, subscriber_id)
    if policy is None:
        policy = IsolationPolicy(subscriber_id=subscriber_id, is_exempt=False)
        session.add(policy)
    return policy


def defer_isolation(session: Session, *, subscriber_id: str, deferred_until: date) -> None:
    get_or_create_policy(session, subscriber_id).deferred_until = deferred_until
