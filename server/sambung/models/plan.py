from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from sambung.models.base import Entity


class Plan(Entity):
    __tablename__ = "plans"

    name: Mapped[str]
    # `normalize_name(name)`: the sort key, and what makes names unique regardless of case.
    normalized_name: Mapped[str] = mapped_column(unique=True)
    speed_mbps: Mapped[int]
    monthly_price: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
