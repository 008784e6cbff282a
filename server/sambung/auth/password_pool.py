"""The threads that hash passwords.

A hash takes 19 MiB and tens of milliseconds. On the threads that all synchronous endpoints share,
a flood of logins would stall every other request. So an endpoint that hashes is asynchronous, and
waits here without holding a thread.
"""

import asyncio
import contextvars
import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from sambung.errors import ServerBusyError

WORKER_COUNT = 2
MAX_PENDING_COUNT = 256

Result = TypeVar("Result")

executor = ThreadPoolExecutor(WORKER_COUNT, thread_name_prefix="password")
pending_slots = threading.BoundedSemaphore(MAX_PENDING_COUNT)


async def run_in_password_pool(operation: Callable[[], Result]) -> Result:
    if not pending_slots.acquire(blocking=False):
        raise ServerBusyError(f"{MAX_PENDING_COUNT} password operations are already pending")
    try:
        # The copied context carries the request ID to the worker's log records.
        return await asyncio.wrap_future(executor.submit(contextvars.copy_context().run, operation))
    finally:
        pending_slots.release()
