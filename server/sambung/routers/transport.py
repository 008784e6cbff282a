"""The socket under routeros-api.

The library's own socket applies its timeout to each `recv`, and sends the password before a
certificate can be compared with a pinned one.
"""

import hashlib
import socket
import ssl
import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import Self

RECEIVE_SIZE = 64 * 1024
MAX_BYTES_PER_CALL = 64 * 1024 * 1024


@dataclass(frozen=True)
class Deadline:
    monotonic_time: float

    @classmethod
    def from_timeout(cls, timeout_sec: float) -> Self:
        return cls(time.monotonic() + timeout_sec)

    def get_remaining_sec(self) -> float:
        return max(0, self.monotonic_time - time.monotonic())

    def require_remaining_sec(self) -> float:
        remaining_sec = self.get_remaining_sec()
        if remaining_sec == 0:
            raise TimeoutError("The deadline has passed")
        return remaining_sec


class DeadlineSocket:
    """Implements the `send` and `receive` that `routeros_api.base_api.Connection` calls."""

    def __init__(self, connection: socket.socket, deadline: Deadline) -> None:
        self._connection = connection
        self._input = bytearray()
        self._output = bytearray()
        self.start_call(deadline)

    def start_call(self, deadline: Deadline) -> None:
        self.deadline = deadline
        self._received_byte_count = 0

    def send(self, data: bytes) -> None:
        """Buffer `data` until the next `receive`, so that a command leaves in one packet."""
        self._output += data

    def receive(self, length: int) -> bytes:
        if self._output:
            self._connection.settimeout(self.deadline.require_remaining_sec())
            self._connection.sendall(self._output)
            self._output.clear()
        if not self._input:
            self._fill_input()
        data = bytes(self._input[:length])
        del self._input[:length]
        return data

    def get_certificate_fingerprint(self) -> str | None:
        if not isinstance(self._connection, ssl.SSLSocket):
            return None
        return hashlib.sha256(self._connection.getpeercert(binary_form=True) or b"").hexdigest()

    def close(self) -> None:
        self._connection.close()

    def _fill_input(self) -> None:
        self._connection.settimeout(self.deadline.require_remaining_sec())
        self._input += self._connection.recv(RECEIVE_SIZE)
        if not self._input:
            raise ConnectionError("The router closed the connection")
        self._received_byte_count += len(self._input)
        if self._received_byte_count > MAX_BYTES_PER_CALL:
            raise ConnectionError(f"The reply exceeds {MAX_BYTES_PER_CALL} bytes")


def resolve_host(host: str, deadline: Deadline) -> list[str]:
    """Resolve on another thread, because `getaddrinfo` takes no timeout."""
    executor = ThreadPoolExecutor(1, thread_name_prefix="router-dns")
    try:
        lookup = executor.submit(socket.getaddrinfo, host, None, type=socket.SOCK_STREAM)
        return [str(entry[4][0]) for entry in lookup.result(deadline.require_remaining_sec())]
    finally:
        executor.shutdown(wait=False)


def connect_tcp(host: str, port: int, deadline: Deadline) -> socket.socket:
    *first_addresses, last_address = resolve_host(host, deadline)
    for address in first_addresses:
        try:
            return socket.create_connection((address, port), deadline.require_remaining_sec() / 2)
        except OSError:
            continue
    return socket.create_connection((last_address, port), deadline.require_remaining_sec())


def create_tls_context() -> ssl.SSLContext:
    """Accept any certificate: the caller compares its fingerprint before logging in."""
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)
    tls_context.check_hostname = False
    tls_context.verify_mode = ssl.CERT_NONE
    return tls_context


def open_socket(host: str, port: int, *, use_tls: bool, deadline: Deadline) -> DeadlineSocket:
    connection = connect_tcp(host, port, deadline)
    try:
        connection.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        if use_tls:
            connection.settimeout(deadline.require_remaining_sec())
            connection = create_tls_context().wrap_socket(connection)
    except OSError:
        connection.close()
        raise
    return DeadlineSocket(connection, deadline)
