"""The process's connections to routers: reuse, limits per router, and locks per PPP secret."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from weakref import WeakValueDictionary

from sambung.errors import ServerBusyError
from sambung.models.router import RouterFailureReason
from sambung.routers.api_connection import ApiConnection, RouterTarget
from sambung.routers.client import RouterClient
from sambung.routers.errors import RouterUnreachableError
from sambung.routers.transport import Deadline

DEFAULT_TIMEOUT_SEC = 10.0
MAX_CONNECTIONS_PER_ROUTER = 8
MAX_CALLS_PER_ROUTER = 100
# The part of a call's remaining time in which an idle connection must prove that it is alive.
PROBE_TIME_FRACTION = 0.2


@contextmanager
def acquire_before(semaphore: threading.Semaphore, deadline: Deadline) -> Iterator[None]:
    if not semaphore.acquire(timeout=deadline.get_remaining_sec()):
        raise RouterUnreachableError(RouterFailureReason.TIMEOUT)
    try:
        yield
    finally:
        semaphore.release()


def probe_connection(connection: ApiConnection, deadline: Deadline) -> bool:
    """Return whether `connection` still answers; a reboot or a NAT timeout ends it silently."""
    probe_timeout_sec = deadline.get_remaining_sec() * PROBE_TIME_FRACTION
    connection.socket.start_call(Deadline.from_timeout(probe_timeout_sec))
    try:
        connection.read_rows("/system/identity", "name")
    except RouterUnreachableError:
        return False
    connection.socket.start_call(deadline)
    return True


class ConnectionPool:
    """One router's connections. One stays open, because each login adds a line to its log."""

    def __init__(self) -> None:
        self._call_slots = threading.Semaphore(MAX_CALLS_PER_ROUTER)
        self._connection_slots = threading.Semaphore(MAX_CONNECTIONS_PER_ROUTER)
        self._idle_lock = threading.Lock()
        self._idle: tuple[RouterTarget, ApiConnection] | None = None

    @contextmanager
    def connect(self, target: RouterTarget, deadline: Deadline) -> Iterator[RouterClient]:
        with self._admit_call(), acquire_before(self._connection_slots, deadline):
            connection = self._take_idle(target, deadline) or ApiConnection.open(target, deadline)
            try:
                yield RouterClient(connection)
            finally:
                if connection.has_failed:
                    connection.close()
                else:
                    self._replace_idle((target, connection))

    def close_idle(self) -> None:
        self._replace_idle(None)

    @contextmanager
    def _admit_call(self) -> Iterator[None]:
        if not self._call_slots.acquire(blocking=False):
            raise ServerBusyError(f"{MAX_CALLS_PER_ROUTER} calls already wait for this router")
        try:
            yield
        finally:
            self._call_slots.release()

    def _take_idle(self, target: RouterTarget, deadline: Deadline) -> ApiConnection | None:
        with self._idle_lock:
            idle, self._idle = self._idle, None
        if idle is None:
            return None
        idle_target, connection = idle
        if idle_target == target and probe_connection(connection, deadline):
            return connection
        connection.close()
        return None

    def _replace_idle(self, idle: tuple[RouterTarget, ApiConnection] | None) -> None:
        with self._idle_lock:
            replaced, self._idle = self._idle, idle
        if replaced is not None:
            replaced[1].close()


class RouterGateway:
    def __init__(self, timeout_sec: float = DEFAULT_TIMEOUT_SEC) -> None:
        self.timeout_sec = timeout_sec
        self._lock = threading.Lock()
        self._pools_by_router_id: dict[str, ConnectionPool] = {}
        self._secret_locks: WeakValueDictionary[tuple[str, str], threading.Semaphore] = (
            WeakValueDictionary()
        )

    def start_deadline(self) -> Deadline:
        return Deadline.from_timeout(self.timeout_sec)

    def get_pool(self, router_id: str) -> ConnectionPool:
        with self._lock:
            if router_id not in self._pools_by_router_id:
                self._pools_by_router_id[router_id] = ConnectionPool()
            return self._pools_by_router_id[router_id]

    @contextmanager
    def lock_secret(self, router_id: str, ppp_username: str, deadline: Deadline) -> Iterator[None]:
        """Serialize the changes to one secret, and so to the one subscriber that it belongs to."""
        with self._lock:
            lock = self._secret_locks.setdefault((router_id, ppp_username), threading.Semaphore())
        with acquire_before(lock, deadline):
            yield
