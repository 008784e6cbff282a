from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sambung.models.base import Entity


class Upload(Entity):
    __tablename__ = "uploads"

    # `/uploads/<file name>`, relative to the server's address.
    url: Mapped[str] = mapped_column(unique=True)
    uploaded_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
