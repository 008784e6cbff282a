import hashlib
import secrets
from datetime import datetime, timedelta

from sqlalchemy import Connection, bindparam, select, update
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.auth.errors import AccountDisabledError, SessionExpiredError
from sambung.live_updates import SessionCheck, publish_after_commit
from sambung.models.user import AuthSession, User

SESSION_IDLE_TIMEOUT = timedelta(days=30)
# A request after a pause this long is a reconnection. The requests that follow a reconnection
# precede the replay of the phone's queue, so only the contact before the pause dates that queue.
RECONNECTION_GAP = timedelta(minutes=3)

# Built once, because most requests run them.
SELECT_SESSION_BY_TOKEN_HASH = (
    select(
        AuthSession.id,
        AuthSession.user_id,
        AuthSession.last_used_at,
        AuthSession.previous_contact_at,
        AuthSession.revoked_at,
        User.role,
        User.display_name,
        User.active,
        User.gps_interval_sec,
    )
    .join(User, User.id == AuthSession.user_id)
    .where(AuthSession.token_hash == bindparam("token_hash"))
)
UPDATE_SESSION = update(AuthSession).where(AuthSession.id == bindparam("session_id"))
UPDATE_USER = update(User).where(User.id == bindparam("user_id"))


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_session(session: Session, *, user: User, now: datetime) -> str:
    """Return a new bearer token. Only its hash is stored."""
    token = secrets.token_urlsafe(32)
    session.add(
        AuthSession(user_id=user.id, token_hash=hash_token(token), created_at=now, last_used_at=now)
    )
    user.last_seen_at = now
    return token


def authenticate_token(connection: Connection, *, token: str, now: datetime) -> Actor:
    parameters = {"token_hash": hash_token(token)}
    row = connection.execute(SELECT_SESSION_BY_TOKEN_HASH, parameters).first()
    if row is None:
        raise SessionExpiredError("The bearer token is unknown")
    if not row.active:
        raise AccountDisabledError("The account is deactivated")
    if row.revoked_at is not None or now - row.last_used_at >= SESSION_IDLE_TIMEOUT:
        raise SessionExpiredError("The session has ended")
    is_reconnection = now - row.last_used_at >= RECONNECTION_GAP
    return Actor(
        id=row.user_id,
        role=row.role,
        display_name=row.display_name,
        gps_interval_sec=row.gps_interval_sec,
        session_id=row.id,
        session_last_used_at=row.last_used_at,
        previous_contact_at=row.last_used_at if is_reconnection else row.previous_contact_at,
    )


def record_session_use(session: Session, *, actor: Actor, now: datetime) -> None:
    connection = session.connection()
    values = {"last_used_at": now, "previous_contact_at": actor.previous_contact_at}
    connection.execute(UPDATE_SESSION, {"session_id": actor.session_id, **values})
    connection.execute(UPDATE_USER, {"user_id": actor.id, "last_seen_at": now})


def revoke_session(session: Session, *, actor: Actor, now: datetime) -> None:
    session.get_one(AuthSession, actor.session_id).revoked_at = now
    publish_after_commit(session, [actor.id], SessionCheck())


def revoke_user_sessions(
    session: Session, *, user_id: str, now: datetime, except_session_id: str | None = None
) -> None:
    session.execute(
        update(AuthSession)
        .where(
            AuthSession.user_id == user_id,
            AuthSession.revoked_at.is_(None),
            AuthSession.id != except_session_id,
        )
        .values(revoked_at=now)
    )
    publish_after_commit(session, [user_id], SessionCheck())
