from collections.abc import Awaitable, Callable
from functools import wraps
from inspect import iscoroutinefunction
from typing import Any

from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute


def wrap_in_coroutine(endpoint: Callable[..., Any]) -> Callable[..., Awaitable[Any]]:
    @wraps(endpoint)
    async def run_endpoint(**arguments: Any) -> Any:
        return await run_in_threadpool(endpoint, **arguments)

    return run_endpoint


class ThreadPoolRoute(APIRoute):
    """Runs a synchronous endpoint in the thread pool, and checks its result on the event loop.

    FastAPI would switch to a thread a second time for that check, which for an instance of the
    response model is one `isinstance` call.
    """

    def __init__(self, path: str, endpoint: Callable[..., Any], **options: Any) -> None:
        if not iscoroutinefunction(endpoint):
            endpoint = wrap_in_coroutine(endpoint)
        super().__init__(path, endpoint, **options)
