"""Typed dependencies by which an endpoint states its roles."""

from collections.abc import Awaitable, Callable
from contextlib import suppress
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Request, Security
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.exc import OperationalError

from sambung.auth import sessions
from sambung.auth.actor import Actor
from sambung.auth.errors import SessionExpiredError
from sambung.context import AppContext, get_context
from sambung.errors import ForbiddenError, ServerBusyError
from sambung.models.user import Role

SESSION_USE_RESOLUTION = timedelta(minutes=1)

bearer_scheme = HTTPBearer(auto_error=False)


def authenticate(context: AppContext, token: str) -> Actor:
    # One statement needs neither a snapshot nor an ORM session.
    with context.database.engine.connect() as connection:
        return sessions.authenticate_token(connection, token=token, now=context.clock.now())


def record_use_unless_busy(context: AppContext, actor: Actor, now: datetime) -> None:
    """A read must not wait for another write or fail on a full disk; the next request retries."""
    with (
        suppress(ServerBusyError, OperationalError),
        context.database.write(lock_timeout_sec=0) as session,
    ):
        sessions.record_session_use(session, actor=actor, now=now)


async def get_actor(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Security(bearer_scheme)],
) -> Actor:
    if credentials is None:
        raise SessionExpiredError("The Authorization header has no bearer token")
    context = await get_context(request)
    now = context.clock.now()
    if context.config.uses_sqlite:
        # A reader of the write-ahead log waits for no writer, and this lookup of one row takes
        # less time than a switch to a thread.
        actor = authenticate(context, credentials.credentials)
    else:
        actor = await run_in_threadpool(authenticate, context, credentials.credentials)
    if now - actor.session_last_used_at >= SESSION_USE_RESOLUTION:
        await run_in_threadpool(record_use_unless_busy, context, actor, now)
    return actor


AnyStaff = Annotated[Actor, Depends(get_actor)]


def require_roles(*roles: Role) -> Callable[[Actor], Awaitable[Actor]]:
    async def check_role(actor: AnyStaff) -> Actor:
        if actor.role not in roles:
            raise ForbiddenError(f"Role {actor.role} may not use this endpoint")
        return actor

    return check_role


Admin = Annotated[Actor, Depends(require_roles(Role.ADMIN))]
AdminOrCollector = Annotated[Actor, Depends(require_roles(Role.ADMIN, Role.COLLECTOR))]
AdminOrTechnician = Annotated[Actor, Depends(require_roles(Role.ADMIN, Role.TECHNICIAN))]
FieldStaff = Annotated[Actor, Depends(require_roles(Role.COLLECTOR, Role.TECHNICIAN))]
