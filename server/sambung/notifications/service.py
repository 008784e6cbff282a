"""Writes to notifications. Any service may create one."""

from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from sambung.live_updates import publish_after_commit
from sambung.models.base import generate_id
from sambung.models.notification import Notification, NotificationKind
from sambung.models.user import Role, User
from sambung.notifications.schemas import (
    InvalidationMessage,
    NotificationContent,
    NotificationMessage,
    NotificationResponse,
)

INVALIDATIONS_KEY = "published_invalidations"
# Built once, because most writes run it.
SELECT_ADMINISTRATOR_IDS = select(User.id).where(User.role == Role.ADMIN, User.active)


def list_administrator_ids(session: Session) -> list[str]:
    return list(session.scalars(SELECT_ADMINISTRATOR_IDS))


def notify_users(
    session: Session,
    *,
    user_ids: Iterable[str],
    kind: NotificationKind,
    content: NotificationContent,
    now: datetime,
) -> None:
    """Store a notification for each of `user_ids`, and send it after the commit."""
    for user_id in user_ids:
        notification = Notification(
            id=generate_id(),
            user_id=user_id,
            kind=kind,
            content=content.model_dump(mode="json", exclude_none=True),
            created_at=now,
        )
        session.add(notification)
        message = NotificationMessage(
            notification=NotificationResponse.model_validate(notification)
        )
        publish_after_commit(session, [user_id], message)


def publish_invalidation(session: Session, *, user_ids: Iterable[str], tags: list[str]) -> None:
    """Make the open screens of `user_ids` fetch the data under `tags` again after the commit."""
    # A transaction that changes many rows sends each user one message, not one per row.
    published = session.info.setdefault(INVALIDATIONS_KEY, {}).setdefault(tuple(tags), set())
    recipient_ids = set(user_ids) - published
    publish_after_commit(session, recipient_ids, InvalidationMessage(tags=tags))
    published.update(recipient_ids)


def mark_notifications_read(
    session: Session,
    *,
    user_id: str,
    notification_ids: list[str] | None,
    ticket_id: str | None,
    now: datetime,
) -> None:
    """Mark the user's notifications as read, narrowed by `notification_ids` and `ticket_id`."""
    statement = update(Notification).where(
        Notification.user_id == user_id, Notification.read_at.is_(None)
    )
    if notification_ids is not None:
        statement = statement.where(Notification.id.in_(notification_ids))
    if ticket_id is not None:
        statement = statement.where(Notification.content["ticket_id"].as_string() == ticket_id)
    session.execute(statement.values(read_at=now))


def mark_ticket_notifications_read(
    session: Session, *, user_id: str, ticket_ids: list[str], kind: NotificationKind, now: datetime
) -> None:
    """Mark as read the notifications of `kind` about `ticket_ids`, on which the user has acted."""
    statement = (
        update(Notification)
        .where(
            Notification.user_id == user_id,
            Notification.read_at.is_(None),
            Notification.kind == kind,
            Notification.content["ticket_id"].as_string().in_(ticket_ids),
        )
        .values(read_at=now)
    )
    if session.connection().execute(statement).rowcount > 0:
        publish_invalidation(session, user_ids=[user_id], tags=["notifications"])
