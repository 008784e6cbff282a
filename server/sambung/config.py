from contextlib import suppress
from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, EmailStr, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SQLITE_FILE_NAME = "sambung.sqlite3"
UPLOADS_DIRECTORY_NAME = "uploads"
ENCRYPTION_KEY_FILE_NAME = "encryption.key"
RECEIPT_RANGE_FILE_NAME = "receipt-range-start"
DATABASE_DRIVER_NAMES = ("postgresql", "postgresql+psycopg", "sqlite")


def validate_database_url(text: str) -> str:
    with suppress(ArgumentError, ValueError):
        url = make_url(text)
        if url.drivername in DATABASE_DRIVER_NAMES and url.database:
            return text
    raise ValueError("Expected postgresql://USER:PASSWORD@HOST/DATABASE or sqlite:///PATH")


def validate_networks(text: str) -> str:
    """Refuse a host name, which would silently match no proxy."""
    try:
        for item in text.split(","):
            ip_network(item.strip())
    except ValueError:
        raise ValueError("Expected IP addresses or networks, separated by commas") from None
    return text


class Config(BaseSettings):
    """Process configuration, read from `SAMBUNG_*` environment variables."""

    model_config = SettingsConfigDict(
        env_prefix="SAMBUNG_", env_ignore_empty=True, frozen=True, hide_input_in_errors=True
    )

    data_directory: Path = Path("data")
    database_url: Annotated[str, AfterValidator(validate_database_url)] | None = None
    # Comma-separated addresses or networks whose `X-Forwarded-For` header is believed.
    trusted_proxies: Annotated[str, AfterValidator(validate_networks)] = "127.0.0.1,::1"

    # None means `backups` in the data directory.
    backup_directory: Path | None = None
    backup_retention_days: Annotated[int, Field(ge=1, le=3650)] = 7

    smtp_host: str | None = None
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_from: EmailStr | None = None

    @model_validator(mode="after")
    def require_sender_with_smtp_host(self) -> Self:
        if self.smtp_host is not None and self.smtp_from is None:
            raise ValueError("SAMBUNG_SMTP_FROM is required when SAMBUNG_SMTP_HOST is set")
        return self

    @property
    def is_mail_configured(self) -> bool:
        return self.smtp_host is not None

    @property
    def uses_sqlite(self) -> bool:
        return self.database_url is None or make_url(self.database_url).drivername == "sqlite"

    @property
    def sqlite_path(self) -> Path:
        if self.database_url is not None and self.uses_sqlite:
            return Path(str(make_url(self.database_url).database))
        return self.data_directory / SQLITE_FILE_NAME

    @property
    def automatic_backup_directory(self) -> Path:
        return self.backup_directory or self.data_directory / "backups"

    @property
    def uploads_directory(self) -> Path:
        return self.data_directory / UPLOADS_DIRECTORY_NAME

    @property
    def encryption_key_path(self) -> Path:
        return self.data_directory / ENCRYPTION_KEY_FILE_NAME

    @property
    def receipt_range_path(self) -> Path:
        """Outside the database, so that it outlives a database that is lost or replaced."""
        return self.data_directory / RECEIPT_RANGE_FILE_NAME
