from sambung.errors import ApiError


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"


class SessionExpiredError(ApiError):
    status_code = 401
    code = "session_expired"


class AccountDisabledError(ApiError):
    status_code = 403
    code = "account_disabled"


class WrongCurrentPasswordError(ApiError):
    status_code = 422
    code = "wrong_current_password"
    field_name = "currentPassword"


class TooManyAttemptsError(ApiError):
    status_code = 429
    code = "too_many_attempts"

    def __init__(self, retry_after_sec: int) -> None:
        super().__init__(
            f"Too many failed attempts; retry in {retry_after_sec} s",
            details={"retryAfterSec": retry_after_sec},
            headers={"Retry-After": str(retry_after_sec)},
        )
