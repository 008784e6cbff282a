from fastapi import APIRouter, Request

from sambung.auth import service, sessions
from sambung.auth.dependencies import AnyStaff
from sambung.auth.schemas import LoginRequest, LoginResponse, SessionResponse
from sambung.context import Context
from sambung.models.user import User
from sambung.users.schemas import UserResponse

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
def log_in(body: LoginRequest, request: Request, context: Context) -> LoginResponse:
    address = request.client.host if request.client else ""
    return service.log_in(context, credentials=body, address=address)


@router.get("/session")
def get_session(actor: AnyStaff, context: Context) -> SessionResponse:
    with context.database.read() as session:
        return SessionResponse(user=UserResponse.model_validate(session.get_one(User, actor.id)))


@router.post("/logout", status_code=204)
def log_out(actor: AnyStaff, context: Context) -> None:
    with context.database.write() as session:
        sessions.revoke_session(session, actor=actor, now=context.clock.now())
