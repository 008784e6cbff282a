from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from sambung.models.notification import Notification
from sambung.notifications.schemas import NotificationPage, NotificationQuery
from sambung.pagination import fetch_page

COUNT_UNREAD_NOTIFICATIONS = select(func.count()).where(
    Notification.user_id == bindparam("user_id"), Notification.read_at.is_(None)
)


def count_unread_notifications(session: Session, user_id: str) -> int:
    return session.scalars(COUNT_UNREAD_NOTIFICATIONS, {"user_id": user_id}).one()


def list_notifications(
    session: Session, *, user_id: str, query: NotificationQuery
) -> NotificationPage:
    statement = select(Notification).where(Notification.user_id == user_id)
    if query.after_id:
        # Identifiers are generated under the write lock, so their order is the commit order.
        statement = statement.where(Notification.id > query.after_id)
    if query.unread_only:
        statement = statement.where(Notification.read_at.is_(None))
    rows, next_cursor = fetch_page(
        session, statement, query, sort_key=[Notification.id], descending=True
    )
    return NotificationPage(
        items=rows,
        next_cursor=next_cursor,
        unread_count=count_unread_notifications(session, user_id),
    )
