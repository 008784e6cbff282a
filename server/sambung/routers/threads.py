from collections.abc import Awaitable, Callable
from functools import partial, wraps
from typing import ParamSpec, TypeVar

from anyio import CapacityLimiter, to_thread

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_outside_request_pool(
    handler: Callable[Parameters, Result],
) -> Callable[Parameters, Awaitable[Result]]:
    """Decorate a synchronous endpoint that calls a router.

    Synchronous endpoints share 40 threads, which calls to one hung router would occupy. This one
    gets a thread of its own; the deadline and the gateway's limit per router bound their number.
    """

    @wraps(handler)
    async def run_handler(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        return await to_thread.run_sync(
            partial(handler, *args, **kwargs), limiter=CapacityLimiter(1)
        )

    return run_handler
