"""Tells other users' open screens that billing data changed."""

from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.models.user import Role, User
from sambung.notifications.service import list_administrator_ids, publish_invalidation

BILLING_TAGS = ["invoices", "payments", "cash", "isolation", "subscribers", "dashboard"]


def publish_billing_change(session: Session, collector_ids: Iterable[str | None] = ()) -> None:
    """Publish to the administrators and to `collector_ids`."""
    user_ids = {*list_administrator_ids(session), *filter(None, collector_ids)}
    publish_invalidation(session, user_ids=user_ids, tags=BILLING_TAGS)


def publish_bulk_billing_change(session: Session) -> None:
    """Publish to the administrators and to every collector."""
    collector_ids = select(User.id).where(User.role == Role.COLLECTOR, User.active)
    publish_billing_change(session, session.scalars(collector_ids))
