"""Base classes and field types that the schemas of every domain share."""

from datetime import UTC, date, datetime
from typing import Annotated, Any

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from sambung.phones import normalize_phone

MAX_RUPIAH = 1_000_000_000
MIN_YEAR = 2000
MAX_YEAR = 2099
# PostgreSQL cannot store NUL in text.
TEXT_PATTERN = r"^[^\x00]*$"


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)


class PatchModel(RequestModel):
    """A partial update. Declare every field with the default `UNSET`."""

    def get_changes(self) -> dict[str, Any]:
        """Return the fields that the request contained, by attribute name."""
        return self.model_dump(exclude_unset=True)


# The default of an optional request field. Unlike `X | None = None`, it keeps null invalid.
UNSET: Any = Field(default_factory=lambda: None)


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        # Otherwise each field of a row is first looked up by its alias, which raises and is slow.
        validate_by_alias=False,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def constrain_text(max_length: int, *, min_length: int = 0) -> StringConstraints:
    """Return the constraints of a text field: trimmed, then checked for length."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=TEXT_PATTERN
    )


def validate_phone(text: str) -> str:
    if not text:
        return ""
    phone = normalize_phone(text)
    if phone is None:
        raise PydanticCustomError("invalid_phone", "Not a valid phone number")
    return phone


def validate_instant(instant: datetime) -> datetime:
    if not MIN_YEAR <= instant.year <= MAX_YEAR:
        raise ValueError(f"The year must be between {MIN_YEAR} and {MAX_YEAR}")
    return instant.astimezone(UTC)


Identifier = Annotated[str, constrain_text(64, min_length=1)]
Name = Annotated[str, constrain_text(100, min_length=1)]
Reason = Annotated[str, constrain_text(500, min_length=1)]
SearchText = Annotated[str, constrain_text(100)]
# E.164, or the empty string for no phone.
Phone = Annotated[str, constrain_text(30), AfterValidator(validate_phone)]
Rupiah = Annotated[int, Field(ge=0, le=MAX_RUPIAH)]
Period = Annotated[str, StringConstraints(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]
LocalDate = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))]
Instant = Annotated[AwareDatetime, AfterValidator(validate_instant)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
