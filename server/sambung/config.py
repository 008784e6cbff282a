from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict


class Config(BaseSettings):
    """Process configuration, read from `SAMBUNG_*` environment variables."""

    model_config = SettingsConfigDict(env_prefix="SAMBUNG_", env_ignore_empty=True, frozen=True)

    data_directory: Path = Path("data")
    database_url: str | None = None

    @property
    def sqlite_path(self) -> Path:
        return self.data_directory / "sambung.sqlite3"

    @property
    def uploads_directory(self) -> Path:
        return self.data_directory / "uploads"

    @property
    def encryption_key_path(self) -> Path:
        return self.data_directory / "encryption.key"
