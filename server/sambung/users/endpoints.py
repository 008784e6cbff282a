from typing import Annotated

from fastapi import APIRouter, Query

from sambung.auth.dependencies import Admin
from sambung.auth.password_pool import run_in_password_pool
from sambung.auth.sessions import revoke_user_sessions
from sambung.context import Context
from sambung.idempotency import Idempotent
from sambung.lookups import get_entity
from sambung.models.user import User
from sambung.routing import ThreadPoolRoute
from sambung.schemas import Identifier
from sambung.users import queries
from sambung.users.schemas import (
    CreatedUser,
    IssuedCredentials,
    PasswordReset,
    UserCreate,
    UserDetail,
    UserPage,
    UserQuery,
    UserUpdate,
)
from sambung.workflows.staff_credentials import create_account, reset_password
from sambung.workflows.staff_update import update_account

router = APIRouter(prefix="/users", tags=["users"], route_class=ThreadPoolRoute)


@router.get("")
def list_users(query: Annotated[UserQuery, Query()], _actor: Admin, context: Context) -> UserPage:
    with context.database.read() as session:
        return queries.list_users(session, query)


@router.post("", status_code=201)
async def create_user(
    body: UserCreate, _actor: Admin, context: Context, idempotent: Idempotent
) -> CreatedUser:
    return await run_in_password_pool(
        lambda: create_account(context, values=body, idempotent=idempotent)
    )


@router.get("/{user_id}")
def get_user(user_id: Identifier, _actor: Admin, context: Context) -> UserDetail:
    with context.database.read() as session:
        return queries.get_user_detail(session, user_id=user_id, now=context.clock.now())


@router.patch("/{user_id}")
def update_user(
    user_id: Identifier, body: UserUpdate, actor: Admin, context: Context
) -> UserDetail:
    now = context.clock.now()
    with context.database.write() as session:
        update_account(session, user_id=user_id, values=body, actor=actor, now=now)
        return queries.get_user_detail(session, user_id=user_id, now=now)


@router.delete("/{user_id}", status_code=204)
def delete_user(user_id: Identifier, actor: Admin, context: Context) -> None:
    """Deactivate the account. Its history is kept."""
    values = UserUpdate(active=False)
    with context.database.write() as session:
        update_account(
            session, user_id=user_id, values=values, actor=actor, now=context.clock.now()
        )


@router.post("/{user_id}/reset-password")
async def reset_user_password(
    user_id: Identifier, actor: Admin, context: Context, body: PasswordReset | None = None
) -> IssuedCredentials:
    password = body.password if body else None
    return await run_in_password_pool(
        lambda: reset_password(
            context, user_id=user_id, password=password, except_session_id=actor.session_id
        )
    )


@router.post("/{user_id}/revoke-sessions", status_code=204)
def revoke_sessions(user_id: Identifier, actor: Admin, context: Context) -> None:
    """End every session of the user, except the one that makes this request."""
    with context.database.write() as session:
        user = get_entity(session, User, user_id)
        revoke_user_sessions(
            session, user_id=user.id, now=context.clock.now(), except_session_id=actor.session_id
        )
