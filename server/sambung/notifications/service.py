"""Creation of notifications, which any service may call."""

from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import select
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


def list_administrator_ids(session: Session) -> list[str]:
    return list(session.scalars(select(User.id).where(User.role == Role.ADMIN, User.active)))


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
    publish_after_commit(session, user_ids, InvalidationMessage(tags=tags))
