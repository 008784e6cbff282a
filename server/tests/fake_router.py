"""A fake MikroTik that speaks the RouterOS API wire protocol on a free loopback port.

with FakeRouter() as fake:
    fake.add_secret("siti")
    fake.add_session("siti")
    router = factory.create_router(**fake.get_router_columns(context))
    fake.mode = Mode.DOWN
"""

import socket
import threading
from contextlib import suppress
from enum import StrEnum

from sambung.routers.credentials import encrypt_password
from tests.fake_router_protocol import encode_reply, read_command
from tests.fake_router_state import WRITE_ACTIONS, FakeRouterState, TrapError

HOST = "127.0.0.1"
API_USER = "sambung"
API_PASSWORD = "fake-router-password"


class Mode(StrEnum):
    OK = "ok"
    # Reads commands and never answers.
    SLOW = "slow"
    # Closes every connection.
    DOWN = "down"
    # Sends each reply one byte every `byte_interval_sec`.
    BYTE_AT_A_TIME = "byte_at_a_time"
    # The API user lacks the `write` policy.
    READ_ONLY = "read_only"
    # Applies a write, then closes the connection without answering.
    LOST_REPLY = "lost_reply"


class FakeRouter(FakeRouterState):
    def __init__(self, *, mode=Mode.OK, tls_context=None, **state_options):
        super().__init__(**state_options)
        self.mode = mode
        self.tls_context = tls_context
        self.api_password = API_PASSWORD
        self.byte_interval_sec = 1
        # Called with each command before it is executed. It may raise `TrapError`.
        self.on_command = lambda _command: None
        self.login_attempt_count = 0
        self.lock = threading.RLock()
        self._stopped = threading.Event()
        self._connections = set()
        self._listener = socket.create_server((HOST, 0))
        self.port = self._listener.getsockname()[1]
        threading.Thread(target=self._accept_connections, daemon=True).start()

    def __enter__(self):
        return self

    def __exit__(self, *_exception):
        self.stop()

    def get_access(self):
        """Return the fields of `POST /routers` that reach this fake."""
        return {
            "host": HOST,
            "port": self.port,
            "apiUser": API_USER,
            "apiPassword": self.api_password,
            "useTls": self.tls_context is not None,
        }

    def get_router_columns(self, context):
        """Return the columns of a `Router` row that reach this fake."""
        key_path = context.config.encryption_key_path
        return {
            "host": HOST,
            "port": self.port,
            "api_user": API_USER,
            "api_secret_ref": encrypt_password(key_path, self.api_password),
            "use_tls": self.tls_context is not None,
        }

    def close_connections(self):
        for connection in self._connections.copy():
            with suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)

    def stop(self):
        """Afterwards the port refuses connections."""
        if self._stopped.is_set():
            return
        self._stopped.set()
        # Closing the listener would not wake a thread that is blocked in `accept`.
        socket.create_connection((HOST, self.port)).close()
        self._listener.close()
        self.close_connections()

    def _accept_connections(self):
        with suppress(OSError):
            while not self._stopped.is_set():
                connection, _address = self._listener.accept()
                threading.Thread(target=self._serve, args=[connection], daemon=True).start()

    def _serve(self, connection):
        with suppress(OSError), connection:
            connection.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            if self.tls_context:
                connection = self.tls_context.wrap_socket(connection, server_side=True)
            self._connections.add(connection)
            with connection, connection.makefile("rb") as stream:
                self._answer_commands(connection, stream)
        self._connections.discard(connection)

    def _answer_commands(self, connection, stream):
        is_logged_in = False
        while True:
            command = read_command(stream)
            if self.mode == Mode.DOWN or self._stopped.is_set():
                return
            if self.mode == Mode.SLOW:
                continue
            is_write = command.path.endswith(WRITE_ACTIONS)
            try:
                replies = self._run_command(command, is_logged_in, is_write)
                is_logged_in = True
            except TrapError as error:
                replies = [("!trap", {"message": str(error)}), ("!done", {})]
            if self.mode == Mode.LOST_REPLY and is_write:
                return
            self._send(connection, b"".join(encode_reply(*item, command.tag) for item in replies))

    def _run_command(self, command, is_logged_in, is_write):
        self.on_command(command)
        with self.lock:
            if command.path == "/login":
                self.login_attempt_count += 1
                if command.attributes != {"name": API_USER, "password": self.api_password}:
                    raise TrapError("invalid user name or password (6)")
                return [("!done", {})]
            if not is_logged_in:
                raise TrapError("not logged in")
            if is_write and self.mode == Mode.READ_ONLY:
                raise TrapError("not enough permissions (9)")
            return self.execute(command)

    def _send(self, connection, data):
        if self.mode != Mode.BYTE_AT_A_TIME:
            connection.sendall(data)
            return
        for index in range(len(data)):
            connection.sendall(data[index : index + 1])
            self._stopped.wait(self.byte_interval_sec)
