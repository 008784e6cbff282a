from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from sambung.models.base import Entity


class RouterStatus(StrEnum):
    ONLINE = "online"
    OFFLINE = "offline"
    UNKNOWN = "unknown"


class Router(Entity):
    __tablename__ = "routers"

    name: Mapped[str]
    # `normalize_name(name)`.
    normalized_name: Mapped[str] = mapped_column(unique=True)
    host: Mapped[str]
    port: Mapped[int]
    api_user: Mapped[str]
    # The API password, encrypted under the key file in the data directory.
    api_secret_ref: Mapped[str]
    last_status: Mapped[RouterStatus] = mapped_column(default=RouterStatus.UNKNOWN)
    last_checked_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
