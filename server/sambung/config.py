from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import EmailStr, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Config(BaseSettings):
    """Process configuration, read from `SAMBUNG_*` environment variables."""

    model_config = SettingsConfigDict(
        env_prefix="SAMBUNG_", env_ignore_empty=True, frozen=True, hide_input_in_errors=True
    )

    data_directory: Path = Path("data")
    database_url: str | None = None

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
    def sqlite_path(self) -> Path:
        return self.data_directory / "sambung.sqlite3"

    @property
    def uploads_directory(self) -> Path:
        return self.data_directory / "uploads"

    @property
    def encryption_key_path(self) -> Path:
        return self.data_directory / "encryption.key"
