from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from sambung.auth.dependencies import AnyStaff
from sambung.context import AppContext, Context
from sambung.notifications import queries, service
from sambung.notifications.schemas import (
    NotificationPage,
    NotificationQuery,
    NotificationReadAllQuery,
    NotificationReadRequest,
    UnreadCountResponse,
)
from sambung.notifications.websocket import serve_connection
from sambung.routing import ThreadPoolRoute

router = APIRouter(tags=["notifications"], route_class=ThreadPoolRoute)


@router.get("/notifications")
def list_notifications(
    query: Annotated[NotificationQuery, Query()], actor: AnyStaff, context: Context
) -> NotificationPage:
    with context.database.read() as session:
        return queries.list_notifications(session, user_id=actor.id, query=query)


@router.get("/notifications/unread-count")
def get_unread_notification_count(actor: AnyStaff, context: Context) -> UnreadCountResponse:
    with context.database.read() as session:
        unread_count = queries.count_unread_notifications(session, actor.id)
    return UnreadCountResponse(unread_count=unread_count)


def write_read_marks(
    context: AppContext,
    user_id: str,
    *,
    notification_ids: list[str] | None = None,
    ticket_id: str | None = None,
) -> UnreadCountResponse:
    with context.database.write() as session:
        service.mark_notifications_read(
            session,
            user_id=user_id,
            notification_ids=notification_ids,
            ticket_id=ticket_id,
            now=context.clock.now(),
        )
        unread_count = queries.count_unread_notifications(session, user_id)
    return UnreadCountResponse(unread_count=unread_count)


@router.post("/notifications/read")
def mark_notifications_read(
    body: NotificationReadRequest, actor: AnyStaff, context: Context
) -> UnreadCountResponse:
    return write_read_marks(context, actor.id, notification_ids=body.notification_ids)


@router.post("/notifications/read-all")
def mark_all_notifications_read(
    query: Annotated[NotificationReadAllQuery, Query()], actor: AnyStaff, context: Context
) -> UnreadCountResponse:
    return write_read_marks(context, actor.id, ticket_id=query.ticket_id)


@router.websocket("/live-updates")
async def stream_live_updates(websocket: WebSocket, context: Context) -> None:
    await serve_connection(websocket, context)
