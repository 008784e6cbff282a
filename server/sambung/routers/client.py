"""The RouterOS commands that Sambung uses. Every property but `.id` and `name` may be absent."""

from dataclasses import dataclass

from sambung.models.router import RouterFailureReason
from sambung.routers.api_connection import ApiConnection, Row
from sambung.routers.errors import RouterCommandRefusedError, RouterUnreachableError

SECRET_PROPERTIES = ".id,name,profile,disabled,remote-address,comment"
MAX_COUNT_DIGITS = 9


@dataclass(frozen=True)
class RouterReading:
    board_name: str
    version: str
    cpu_load: int
    uptime: str
    active_sessions: int


@dataclass(frozen=True)
class PppSecret:
    id: str
    name: str
    profile: str
    is_disabled: bool
    remote_address: str
    comment: str


@dataclass(frozen=True)
class PppSession:
    id: str
    address: str | None
    uptime: str | None
    caller_id: str | None


def parse_count(text: str) -> int:
    return int(text) if text.isdecimal() and len(text) <= MAX_COUNT_DIGITS else 0


def parse_secret(row: Row) -> PppSecret:
    return PppSecret(
        id=row["id"],
        name=row["name"],
        profile=row.get("profile", "default"),
        is_disabled=row.get("disabled") in ("true", "yes"),
        remote_address=row.get("remote-address", ""),
        comment=row.get("comment", ""),
    )


def format_boolean(value: bool) -> str:
    return "yes" if value else "no"


class RouterClient:
    def __init__(self, connection: ApiConnection) -> None:
        self.connection = connection

    def read_status(self) -> RouterReading:
        rows = self.connection.read_rows("/system/resource", "board-name,version,cpu-load,uptime")
        resource = rows[0] if rows else {}
        return RouterReading(
            board_name=resource.get("board-name", ""),
            # "7.18.2 (stable)" without its release channel.
            version=resource.get("version", "").partition(" ")[0],
            cpu_load=parse_count(resource.get("cpu-load", "")),
            uptime=resource.get("uptime", ""),
            active_sessions=parse_count(self.connection.count_rows("/ppp/active")),
        )

    def list_profiles(self) -> list[str]:
        return [row["name"] for row in self.connection.read_rows("/ppp/profile", "name")]

    def list_secrets(self) -> list[PppSecret]:
        return list(map(parse_secret, self.connection.read_rows("/ppp/secret", SECRET_PROPERTIES)))

    def find_secret(self, name: str) -> PppSecret | None:
        rows = self.connection.read_rows("/ppp/secret", SECRET_PROPERTIES, name=name)
        return parse_secret(rows[0]) if rows else None

    def add_secret(self, name: str, *, password: str, profile: str, is_disabled: bool) -> None:
        arguments = {
            "name": name,
            "password": password,
            "service": "pppoe",
            "profile": profile,
            "disabled": format_boolean(is_disabled),
        }
        self.connection.run_command("/ppp/secret", "add", arguments)

    def update_secret(self, current: PppSecret, target: PppSecret) -> None:
        """Write the profile and the disabled flag where they differ, in one command."""
        changes = {}
        if target.profile != current.profile:
            changes["profile"] = target.profile
        if target.is_disabled != current.is_disabled:
            changes["disabled"] = format_boolean(target.is_disabled)
        if changes:
            self.connection.run_command("/ppp/secret", "set", {"id": current.id, **changes})

    def verify_secret(self, name: str, *, profile: str, is_disabled: bool) -> None:
        secret = self.find_secret(name)
        if secret is None or (secret.profile, secret.is_disabled) != (profile, is_disabled):
            raise RouterUnreachableError(RouterFailureReason.COMMAND_REJECTED)

    def list_sessions(self, name: str) -> list[PppSession]:
        rows = self.connection.read_rows("/ppp/active", ".id,address,uptime,caller-id", name=name)
        return [
            PppSession(row["id"], row.get("address"), row.get("uptime"), row.get("caller-id"))
            for row in rows
        ]

    def remove_sessions(self, name: str) -> None:
        """Remove every session of `name`, and read back that those sessions are gone."""
        session_ids = {session.id for session in self.list_sessions(name)}
        if not session_ids:
            return
        for session_id in session_ids:
            self._remove_session(session_id)
        # A client that may still log in redials at once, and gets a session with another id.
        if any(session.id in session_ids for session in self.list_sessions(name)):
            raise RouterUnreachableError(RouterFailureReason.COMMAND_REJECTED)

    def _remove_session(self, session_id: str) -> None:
        try:
            self.connection.run_command("/ppp/active", "remove", {"id": session_id})
        except RouterCommandRefusedError as error:
            # The router also refuses to remove a session that has ended by itself.
            if error.reason is RouterFailureReason.PERMISSION_DENIED:
                raise
