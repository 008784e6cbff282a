from sqlalchemy.orm import Mapped, mapped_column

from sambung.models.base import Base


class Counter(Base):
    __tablename__ = "counters"

    name: Mapped[str] = mapped_column(primary_key=True)
    last_value: Mapped[int]
