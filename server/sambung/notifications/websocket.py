"""One `/live-updates` connection: authentication, forwarding, pings and close codes."""

import asyncio
from contextlib import suppress
from enum import IntEnum

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import BaseModel, ValidationError
from starlette.concurrency import run_in_threadpool

from sambung.auth.dependencies import authenticate
from sambung.auth.errors import AccountDisabledError, SessionExpiredError
from sambung.context import AppContext
from sambung.live_updates import LiveMessage, SessionCheck
from sambung.notifications.schemas import LiveUpdateCredentials, PingMessage, ReadyMessage

CREDENTIALS_TIMEOUT_SEC = 10.0
PING_INTERVAL_SEC = 25.0
MAX_QUEUE_SIZE = 1000


class CloseCode(IntEnum):
    QUEUE_OVERFLOW = 1013
    MALFORMED_CREDENTIALS = 4400
    SESSION_ENDED = 4401
    ACCOUNT_DISABLED = 4403
    CREDENTIALS_TIMEOUT = 4408


class CloseConnectionError(Exception):
    def __init__(self, close_code: CloseCode) -> None:
        super().__init__(close_code.name)
        self.close_code = close_code


class MessageQueue:
    """Carries messages from committing threads to the event loop."""

    def __init__(self) -> None:
        self._loop = asyncio.get_running_loop()
        self._queue: asyncio.Queue[LiveMessage] = asyncio.Queue(MAX_QUEUE_SIZE)
        self._has_overflowed = False

    def put(self, message: LiveMessage) -> None:
        self._loop.call_soon_threadsafe(self._put_on_loop, message)

    async def get(self) -> LiveMessage:
        message = await self._queue.get()
        if self._has_overflowed:
            raise CloseConnectionError(CloseCode.QUEUE_OVERFLOW)
        return message

    def _put_on_loop(self, message: LiveMessage) -> None:
        if self._queue.full():
            self._has_overflowed = True
        else:
            self._queue.put_nowait(message)


def authenticate_connection(context: AppContext, token: str) -> str:
    """Return the user's ID. An open connection does not count as use of the session."""
    try:
        return authenticate(context, token).id
    except SessionExpiredError:
        raise CloseConnectionError(CloseCode.SESSION_ENDED) from None
    except AccountDisabledError:
        raise CloseConnectionError(CloseCode.ACCOUNT_DISABLED) from None


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(CREDENTIALS_TIMEOUT_SEC):
            message = await websocket.receive()
    except TimeoutError:
        raise CloseConnectionError(CloseCode.CREDENTIALS_TIMEOUT) from None
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return LiveUpdateCredentials.model_validate_json(message.get("text") or "").token
    except ValidationError:
        raise CloseConnectionError(CloseCode.MALFORMED_CREDENTIALS) from None


async def forward_messages(
    websocket: WebSocket, context: AppContext, token: str, queue: MessageQueue
) -> None:
    while True:
        message = await queue.get()
        if isinstance(message, BaseModel):
            await websocket.send_text(message.model_dump_json(by_alias=True))
        else:
            await run_in_threadpool(authenticate_connection, context, token)


async def enqueue_pings(queue: MessageQueue) -> None:
    while True:
        await asyncio.sleep(PING_INTERVAL_SEC)
        queue.put(SessionCheck())
        queue.put(PingMessage())


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def stream_messages(websocket: WebSocket, context: AppContext) -> None:
    token = await receive_token(websocket)
    user_id = await run_in_threadpool(authenticate_connection, context, token)
    queue = MessageQueue()
    # The session may end between the authentication above and the subscription below.
    queue.put(SessionCheck())
    queue.put(ReadyMessage())
    with context.live_updates.subscribe(user_id, queue.put):
        tasks = [
            asyncio.create_task(forward_messages(websocket, context, token, queue)),
            asyncio.create_task(enqueue_pings(queue)),
            asyncio.create_task(wait_for_disconnect(websocket)),
        ]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()


async def serve_connection(websocket: WebSocket, context: AppContext) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await stream_messages(websocket, context)
        except CloseConnectionError as error:
            await websocket.close(error.close_code)
