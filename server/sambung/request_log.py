"""The server's log: one line for each request, and the request's ID on every line."""

import logging
import secrets
import time
import traceback
from collections.abc import Iterator
from contextvars import ContextVar
from urllib.parse import quote

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_LOGGED_PATH_LENGTH = 200

logger = logging.getLogger(__name__)
current_request_id = ContextVar("current_request_id", default="-")


def format_exception_lines(exception: BaseException, seen_ids: set[int]) -> Iterator[str]:
    """Yield the traceback of `exception` and its causes, with one line of each message.

    Pydantic and PostgreSQL put the offending values, such as positions, on the following lines.
    """
    seen_ids.add(id(exception))
    cause = exception.__cause__ if exception.__suppress_context__ else exception.__context__
    members = exception.exceptions if isinstance(exception, BaseExceptionGroup) else ()
    for related_exception in (cause, *members):
        if related_exception is not None and id(related_exception) not in seen_ids:
            yield from format_exception_lines(related_exception, seen_ids)
    yield "Traceback (most recent call last):"
    yield from (frame.rstrip() for frame in traceback.format_tb(exception.__traceback__))
    summary, _, _ = str(exception).partition("\n")
    yield f"{type(exception).__name__}: {summary}"


class LogFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        prefix = f"{self.formatTime(record)} {record.levelname} [{current_request_id.get()}]"
        lines = [f"{prefix} {record.getMessage().rstrip()}"]
        if record.exc_info and record.exc_info[1]:
            lines += format_exception_lines(record.exc_info[1], set())
        return "\n".join(lines)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(LogFormatter())
    # Libraries log warnings only: uvicorn's informational lines contain query strings.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("sambung").setLevel(logging.INFO)


class RequestLogMiddleware:
    """Logs no header, query string or body, which carry tokens, positions and passwords."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(6)
        # Never reset, so that uvicorn's record of an unhandled exception has the ID too.
        current_request_id.set(request_id)
        started_at = time.perf_counter()
        status = "-"

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = str(message["status"])
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "%s %s %s %s %.0f ms",
                scope["client"][0] if scope["client"] else "-",
                scope.get("method", "WEBSOCKET"),
                quote(scope["path"][:MAX_LOGGED_PATH_LENGTH]),
                status,
                (time.perf_counter() - started_at) * 1000,
            )
