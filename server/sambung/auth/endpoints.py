from typing import Annotated

from fastapi import APIRouter, Depends, Request

from sambung.auth import service, sessions
from sambung.auth.dependencies import AnyStaff
from sambung.auth.password_pool import run_in_password_pool
from sambung.auth.schemas import LoginRequest, LoginResponse, PasswordChange, SessionResponse
from sambung.context import Context
from sambung.models.user import User
from sambung.routing import ThreadPoolRoute
from sambung.users.schemas import UserResponse

router = APIRouter(prefix="/auth", tags=["auth"], route_class=ThreadPoolRoute)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]


@router.post("/login")
async def log_in(body: LoginRequest, address: ClientAddress, context: Context) -> LoginResponse:
    return await run_in_password_pool(
        lambda: service.log_in(context, credentials=body, address=address)
    )


@router.get("/session")
def get_session(actor: AnyStaff, context: Context) -> SessionResponse:
    with context.database.read() as session:
        return SessionResponse(user=UserResponse.model_validate(session.get_one(User, actor.id)))


@router.post("/logout", status_code=204)
def log_out(actor: AnyStaff, context: Context) -> None:
    with context.database.write() as session:
        sessions.revoke_session(session, actor=actor, now=context.clock.now())


@router.post("/password", status_code=204)
async def change_password(
    body: PasswordChange, actor: AnyStaff, address: ClientAddress, context: Context
) -> None:
    await run_in_password_pool(
        lambda: service.change_password(context, actor=actor, values=body, address=address)
    )
