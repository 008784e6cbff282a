"""An edit of a staff account, with its effects on sessions and assigned work."""

from datetime import datetime

from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.auth.sessions import revoke_user_sessions
from sambung.lookups import get_entity
from sambung.models.user import User
from sambung.users.schemas import UserUpdate
from sambung.users.service import update_user


def update_account(
    session: Session, *, user_id: str, values: UserUpdate, actor: Actor, now: datetime
) -> None:
    user = get_entity(session, User, user_id)
    update_user(session, user=user, values=values, now=now)
    if not user.active:
        revoke_user_sessions(session, user_id=user_id, now=now)
