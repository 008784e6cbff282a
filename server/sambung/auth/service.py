from sqlalchemy import select

from sambung.auth.errors import AccountDisabledError, InvalidCredentialsError
from sambung.auth.passwords import verify_password
from sambung.auth.schemas import LoginRequest, LoginResponse
from sambung.auth.sessions import create_session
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
