"""Issuing of passwords. Each function hashes before it takes the write lock."""

from sqlalchemy.orm import Session

from sambung.auth.passwords import generate_password, hash_password
from sambung.auth.sessions import revoke_user_sessions
from sambung.context import AppContext
from sambung.idempotency import IdempotentWriter
from sambung.lookups import get_entity
from sambung.models.user import User
from sambung.users.schemas import CreatedUser, IssuedCredentials, UserCreate
from sambung.users.service import create_user


def create_account(
    context: AppContext, *, values: UserCreate, idempotent: IdempotentWriter
) -> CreatedUser:
    password = values.password or generate_password()
    password_hash = hash_password(password)
    issued_password = None

    def write_user(session: Session) -> CreatedUser:
        nonlocal issued_password
        now = context.clock.now()
        user = create_user(session, values=values, password_hash=password_hash, now=now)
        issued_password = password
        return CreatedUser.model_validate(user)

    # The password is added after the idempotency record is stored, and never to a replayed result.
    response = idempotent.write(CreatedUser, values, write_user)
    response.password = issued_password
    return response


def reset_password(
    context: AppContext, *, user_id: str, password: str | None, except_session_id: str | None = None
) -> IssuedCredentials:
    """Set `password`, or a generated one if it is None, and end the user's sessions."""
    password = password or generate_password()
    password_hash = hash_password(password)
    with context.database.write() as session:
        user = get_entity(session, User, user_id)
        user.password_hash = password_hash
        revoke_user_sessions(
            session, user_id=user_id, now=context.clock.now(), except_session_id=except_session_id
        )
    context.login_throttle.clear_attempts_from_all_addresses(user.username)
    return IssuedCredentials(username=user.username, password=password)
