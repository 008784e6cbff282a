from collections.abc import Mapping
from typing import ClassVar


class OperatorError(Exception):
    """A problem that the server's operator must correct. Its message is printed as it is."""


class ApiError(Exception):
    """A refusal that reaches the client as `{code, message}`. One subclass per business rule."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    # The request field that the app shows this error beside.
    field_name: ClassVar[str | None] = None

    def __init__(
        self,
        message: str,
        *,
        details: Mapping[str, str | int] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        """`details` become additional camelCase members of the response body."""
        super().__init__(message)
        self.details = details or {}
        self.headers = headers or {}
        self.field_errors = {self.field_name: self.code} if self.field_name else {}


class ValidationFailedError(ApiError):
    status_code = 422
    code = "validation_failed"

    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__(f"Invalid fields: {', '.join(field_errors)}")
        self.field_errors = field_errors


class MalformedRequestError(ApiError):
    status_code = 400
    code = "malformed_request"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"


class IdempotencyKeyReusedError(ApiError):
    status_code = 409
    code = "idempotency_key_reused"


class RequestTooLargeError(ApiError):
    status_code = 413
    code = "request_too_large"


class PhotoTooLargeError(ApiError):
    status_code = 413
    code = "photo_too_large"


class ImportTooLargeError(ApiError):
    status_code = 413
    code = "import_too_large"


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class ServerBusyError(ApiError):
    status_code = 503
    code = "server_busy"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"


class StorageFullError(ApiError):
    status_code = 507
    code = "storage_full"
