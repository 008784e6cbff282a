"""Request size limits. Starlette's own middleware answers in plain text, without an error code."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sambung.error_handlers import create_error_response
from sambung.errors import ApiError, ImportTooLargeError, PhotoTooLargeError, RequestTooLargeError

MEGABYTE = 1024 * 1024
MAX_PHOTO_SIZE = 10 * MEGABYTE
MAX_IMPORT_SIZE = 20 * MEGABYTE
# A multipart body also holds boundaries, headers and other fields. Its endpoint checks the file.
MAX_FORM_OVERHEAD = 64 * 1024
DEFAULT_LIMIT: tuple[int, type[ApiError]] = (MEGABYTE, RequestTooLargeError)
LIMIT_BY_PATH: dict[str, tuple[int, type[ApiError]]] = {
    "/uploads": (MAX_PHOTO_SIZE + MAX_FORM_OVERHEAD, PhotoTooLargeError),
    "/subscribers/import": (MAX_IMPORT_SIZE + MAX_FORM_OVERHEAD, ImportTooLargeError),
}


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_size, error_class = LIMIT_BY_PATH.get(scope["path"], DEFAULT_LIMIT)
        received_size = 0

        async def send_refusal() -> None:
            error = error_class(f"The request body exceeds {max_size} bytes")
            await create_error_response(error)(scope, receive, send)

        # A chunked body has no Content-Length, so its bytes are counted as they arrive.
        async def receive_within_limit() -> Message:
            nonlocal received_size
            message = await receive()
            received_size += len(message.get("body", b""))
            if received_size > max_size:
                await send_refusal()
                return {"type": "http.disconnect"}
            return message

        async def send_unless_refused(message: Message) -> None:
            if received_size <= max_size:
                await send(message)

        if int(Headers(scope=scope).get("content-length", "0")) > max_size:
            await send_refusal()
        else:
            await self.app(scope, receive_within_limit, send_unless_refused)
