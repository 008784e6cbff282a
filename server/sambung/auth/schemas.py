from typing import Annotated

from pydantic import StringConstraints

from sambung.schemas import TEXT_PATTERN, RequestModel, ResponseModel, constrain_text
from sambung.users.schemas import UserResponse

MAX_PASSWORD_LENGTH = 128

SubmittedPassword = Annotated[
    str, StringConstraints(max_length=MAX_PASSWORD_LENGTH, pattern=TEXT_PATTERN)
]


class LoginRequest(RequestModel):
    username: Annotated[str, constrain_text(100), StringConstraints(to_lower=True)]
    password: SubmittedPassword


class SessionResponse(ResponseModel):
    user: UserResponse


class LoginResponse(SessionResponse):
    token: str
