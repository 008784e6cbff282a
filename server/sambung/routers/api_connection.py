"""A logged-in RouterOS API connection, whose every failure is a `RouterUnreachableError`."""

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any, Self, TypeVar

from routeros_api.api import RouterOsApi
from routeros_api.api_communicator import ApiCommunicator
from routeros_api.base_api import Connection
from routeros_api.exceptions import RouterOsApiCommunicationError, RouterOsApiError

from sambung.models.router import RouterFailureReason
from sambung.routers.errors import RouterCommandRefusedError, RouterUnreachableError
from sambung.routers.transport import Deadline, DeadlineSocket, open_socket

Result = TypeVar("Result")
Row = dict[str, str]


@dataclass(frozen=True)
class RouterTarget:
    host: str
    port: int
    api_user: str
    api_password: str = field(repr=False)
    use_tls: bool = False
    # None accepts any certificate.
    certificate_fingerprint: str | None = None


def run_api_operation(
    operation: Callable[[], Result],
    deadline: Deadline,
    refusal_reason: RouterFailureReason = RouterFailureReason.COMMAND_REJECTED,
) -> Result:
    """Replace the library's exceptions, which quote the command and any password in it."""
    error: RouterUnreachableError
    try:
        return operation()
    except RouterOsApiCommunicationError as refusal:
        is_denied = b"not enough permissions" in refusal.original_message
        error = RouterCommandRefusedError(
            RouterFailureReason.PERMISSION_DENIED if is_denied else refusal_reason
        )
    # The library raises `KeyError` and `ValueError` for a reply that is not RouterOS's.
    except (RouterOsApiError, OSError, KeyError, ValueError):
        error = RouterUnreachableError(
            RouterFailureReason.CONNECTION_FAILED
            if deadline.get_remaining_sec()
            else RouterFailureReason.TIMEOUT
        )
    # Raised outside the handlers, so that `__context__` does not hold the original exception.
    raise error


def decode_row(row: dict[str, bytes]) -> Row:
    """Comments are often not UTF-8, and PostgreSQL cannot store NUL."""
    return {key: value.decode(errors="replace").replace("\0", "") for key, value in row.items()}


class ApiConnection:
    """Serves one thread at a time."""

    def __init__(self, socket: DeadlineSocket) -> None:
        self.socket = socket
        self.certificate_fingerprint = socket.get_certificate_fingerprint()
        # True from sending a command until its successful reply has been read.
        self.has_failed = False
        self._api = RouterOsApi(ApiCommunicator(Connection(socket)))

    @classmethod
    def open(cls, target: RouterTarget, deadline: Deadline) -> Self:
        connection = run_api_operation(
            lambda: cls(
                open_socket(target.host, target.port, use_tls=target.use_tls, deadline=deadline)
            ),
            deadline,
        )
        try:
            connection._log_in(target)
        except RouterUnreachableError:
            connection.close()
            raise
        return connection

    def read_rows(self, path: str, properties: str, **query: str) -> list[Row]:
        """Return the comma-separated `properties` of the rows that match `query`."""
        return [
            decode_row(row) for row in self._call(path, "print", {"proplist": properties}, query)
        ]

    def count_rows(self, path: str) -> str:
        reply = self._call(path, "print", {"count-only": ""}, {})
        return decode_row(reply.done_message).get("ret", "")

    def run_command(self, path: str, command: str, arguments: Row) -> None:
        self._call(path, command, arguments, {})

    def close(self) -> None:
        self.socket.close()

    def _log_in(self, target: RouterTarget) -> None:
        if target.certificate_fingerprint not in (None, self.certificate_fingerprint):
            raise RouterUnreachableError(RouterFailureReason.CERTIFICATE_CHANGED)
        run_api_operation(
            lambda: self._api.login(target.api_user, target.api_password, plaintext_login=True),
            self.socket.deadline,
            refusal_reason=RouterFailureReason.LOGIN_REJECTED,
        )

    def _call(self, path: str, command: str, arguments: Row, query: Row) -> Any:
        self.has_failed = True
        reply = run_api_operation(
            lambda: self._api.get_binary_resource(path).call(
                command,
                {key: value.encode() for key, value in arguments.items()},
                {key: value.encode() for key, value in query.items()},
            ),
            self.socket.deadline,
        )
        self.has_failed = False
        return reply
