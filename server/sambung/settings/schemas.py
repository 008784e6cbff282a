from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, validate_email
from pydantic_core import PydanticCustomError

from sambung.schemas import UNSET, Name, PatchModel, Phone, ResponseModel, constrain_text


@cache
def list_time_zone_names() -> set[str]:
    # These two are files of the system's zone database, and name no zone that a phone knows.
    return available_timezones() - {"localtime", "Factory"}


def validate_time_zone(name: str) -> str:
    if name not in list_time_zone_names():
        raise ValueError("Not an IANA time zone name")
    return name


def validate_optional_email(text: str) -> str:
    if not text:
        return ""
    try:
        return validate_email(text)[1]
    except PydanticCustomError:
        raise PydanticCustomError("invalid_email", "Not a valid email address") from None


class SettingsUpdate(PatchModel):
    company_name: Name = UNSET
    phone: Phone = UNSET
    time_zone: Annotated[str, constrain_text(64), AfterValidator(validate_time_zone)] = UNSET
    bank_details: Annotated[str, constrain_text(500)] = UNSET
    reminder_template: Annotated[str, constrain_text(1000)] = UNSET
    automatic_isolation_enabled: bool = UNSET
    alert_email: Annotated[str, constrain_text(254), AfterValidator(validate_optional_email)] = (
        UNSET
    )


class SettingsResponse(ResponseModel):
    company_name: str
    phone: str
    time_zone: str
    bank_details: str
    reminder_template: str
    automatic_isolation_enabled: bool
    # None for every role but the administrator.
    alert_email: str | None
    mail_configured: bool = False
