from datetime import datetime

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from sambung.models.user import InactiveInterval, Role, User
from sambung.names import normalize_name
from sambung.notifications.service import list_administrator_ids, publish_invalidation
from sambung.users.errors import LastAdministratorError, UsernameTakenError
from sambung.users.schemas import UserCreate, UserUpdate


def create_user(session: Session, *, values: UserCreate, password_hash: str, now: datetime) -> User:
    if session.scalar(select(exists().where(User.username == values.username))):
        raise UsernameTakenError(f"The username {values.username!r} already exists")
    user = User(
        **values.model_dump(),
        normalized_name=normalize_name(values.display_name),
        password_hash=password_hash,
        created_at=now,
    )
    session.add(user)
    session.flush()
    return user


def record_activation_change(session: Session, *, user: User, now: datetime) -> None:
    if user.active:
        session.execute(
            update(InactiveInterval)
            .where(InactiveInterval.user_id == user.id, InactiveInterval.ended_at.is_(None))
            .values(ended_at=now)
        )
    else:
        session.add(InactiveInterval(user_id=user.id, started_at=now))


def update_user(session: Session, *, user: User, values: UserUpdate, now: datetime) -> None:
    was_active = user.active
    was_administrator = user.role == Role.ADMIN
    for attribute_name, value in values.get_changes().items():
        setattr(user, attribute_name, value)
    user.normalized_name = normalize_name(user.display_name)

    if was_administrator and not list_administrator_ids(session):
        raise LastAdministratorError(f"User {user.id} is the last active administrator")
    if user.active != was_active:
        record_activation_change(session, user=user, now=now)
    publish_invalidation(session, user_ids=[user.id], tags=["auth"])
