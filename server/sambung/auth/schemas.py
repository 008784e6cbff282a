from typing import Annotated

from pydantic import StringConstraints

from sambung.auth.passwords import NewPassword, SubmittedPassword
from sambung.schemas import RequestModel, ResponseModel, constrain_text
from sambung.users.schemas import UserResponse


class LoginRequest(RequestModel):
    username: Annotated[str, constrain_text(100), StringConstraints(to_lower=True)]
    password: SubmittedPassword


class PasswordChange(RequestModel):
    current_password: SubmittedPassword
    new_password: NewPassword


class SessionResponse(ResponseModel):
    user: UserResponse


class LoginResponse(SessionResponse):
    token: str
