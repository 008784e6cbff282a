from sqlalchemy import select

from sambung.auth.actor import Actor
from sambung.auth.errors import (
    AccountDisabledError,
    InvalidCredentialsError,
    WrongCurrentPasswordError,
)
from sambung.auth.passwords import hash_password, verify_password
from sambung.auth.schemas import LoginRequest, LoginResponse, PasswordChange
from sambung.auth.sessions import create_session, revoke_user_sessions
from sambung.context import AppContext
from sambung.models.user import User
from sambung.users.schemas import UserResponse


def log_in(context: AppContext, *, credentials: LoginRequest, address: str) -> LoginResponse:
    now = context.clock.now()
    context.login_throttle.record_attempt(credentials.username, address, now)
    has_username = User.username == credentials.username

    # The hash is verified outside the write lock, which it would hold for tens of milliseconds.
    with context.database.read() as session:
        password_hash = session.scalar(select(User.password_hash).where(has_username))
    if not verify_password(credentials.password, password_hash):
        raise InvalidCredentialsError("Invalid credentials")
    context.login_throttle.clear_attempts(credentials.username, address)

    with context.database.write() as session:
        user = session.scalar(select(User).where(has_username, User.password_hash == password_hash))
        if user is None:
            raise InvalidCredentialsError("Invalid credentials")
        if not user.active:
            raise AccountDisabledError("Account disabled, contact your administrator")
        token = create_session(session, user=user, now=now)
        return LoginResponse(token=token, user=UserResponse.model_validate(user))


def change_password(
    context: AppContext, *, actor: Actor, values: PasswordChange, address: str
) -> None:
    """Replace the password of `actor`, and end their other sessions."""
    now = context.clock.now()
    with context.database.read() as session:
        verified_user = session.get_one(User, actor.id)
    context.login_throttle.record_attempt(verified_user.username, address, now)
    if not verify_password(values.current_password, verified_user.password_hash):
        raise WrongCurrentPasswordError("currentPassword is wrong")
    context.login_throttle.clear_attempts(verified_user.username, address)
    new_password_hash = hash_password(values.new_password)

    with context.database.write() as session:
        user = session.get_one(User, actor.id)
        if user.password_hash != verified_user.password_hash:
            raise WrongCurrentPasswordError("The password was changed by another request")
        user.password_hash = new_password_hash
        revoke_user_sessions(session, user_id=user.id, now=now, except_session_id=actor.session_id)
