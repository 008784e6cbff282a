"""Conversion of every exception to the `{code, message, fieldErrors}` response."""

import logging
from collections.abc import Iterator
from typing import Annotated

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from pydantic.config import JsonDict
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException

from sambung.errors import (
    ApiError,
    InternalError,
    MalformedRequestError,
    MethodNotAllowedError,
    NotFoundError,
    ValidationFailedError,
)
from sambung.schemas import ResponseModel
from sambung.storage_errors import convert_storage_error

logger = logging.getLogger(__name__)

FIELD_ERROR_CODE_BY_PYDANTIC_TYPE = {
    "missing": "required",
    "string_too_short": "too_short",
    "too_short": "too_short",
    "string_too_long": "too_long",
    "too_long": "too_long",
    "greater_than": "too_small",
    "greater_than_equal": "too_small",
    "less_than": "too_large",
    "less_than_equal": "too_large",
    "invalid_phone": "invalid_phone",
    "invalid_email": "invalid_email",
}
ERROR_CLASS_BY_HTTP_STATUS: dict[int, type[ApiError]] = {
    404: NotFoundError,
    405: MethodNotAllowedError,
}


def list_error_codes(error_class: type[ApiError] = ApiError) -> Iterator[str]:
    for subclass in error_class.__subclasses__():
        yield subclass.code
        yield from list_error_codes(subclass)


def add_error_code_enum(schema: JsonDict) -> None:
    """List every code in the OpenAPI file, so that the app's translations are type-checked."""
    schema["enum"] = [*sorted(set(list_error_codes()))]


class ErrorResponse(ResponseModel):
    code: Annotated[str, Field(json_schema_extra=add_error_code_enum)]
    message: str
    field_errors: dict[str, str]


def create_error_response(error: ApiError) -> JSONResponse:
    body = {"code": error.code, "message": str(error), "fieldErrors": error.field_errors}
    return JSONResponse({**body, **error.details}, error.status_code, error.headers)


def convert_validation_error(error: RequestValidationError) -> ValidationFailedError:
    """Keep only field names and codes: Pydantic's errors contain the submitted values."""
    field_errors = {}
    for item in error.errors():
        location = item["loc"][1:] if item["type"] != "json_invalid" else ()
        field_name = ".".join(map(str, location)) or "body"
        field_errors[field_name] = FIELD_ERROR_CODE_BY_PYDANTIC_TYPE.get(item["type"], "invalid")
    return ValidationFailedError(field_errors)


def convert_exception(exception: Exception) -> ApiError:
    # FastAPI reports a full disk while it spools an upload as a 400, with the error as its cause.
    cause = exception.__cause__ if isinstance(exception, HTTPException) else exception
    if storage_error := convert_storage_error(cause):
        logger.error("%s", storage_error, exc_info=cause)
        return storage_error
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, RequestValidationError):
        return convert_validation_error(exception)
    if isinstance(exception, HTTPException):
        error_class = ERROR_CLASS_BY_HTTP_STATUS.get(exception.status_code, MalformedRequestError)
        return error_class(exception.detail, headers=exception.headers)
    return InternalError("Unhandled exception; the server log has the traceback")


async def handle_exception(_request: Request, exception: Exception) -> JSONResponse:
    return create_error_response(convert_exception(exception))


async def handle_storage_exception(request: Request, exception: Exception) -> JSONResponse:
    """Answer a known fault of the disk or the database. Anything else is a defect: re-raise it."""
    if convert_storage_error(exception) is None:
        raise exception
    return await handle_exception(request, exception)


def register_error_handlers(app: FastAPI) -> None:
    for exception_class in (ApiError, RequestValidationError, HTTPException, Exception):
        app.add_exception_handler(exception_class, handle_exception)
    app.add_exception_handler(OSError, handle_storage_exception)
    app.add_exception_handler(DBAPIError, handle_storage_exception)
