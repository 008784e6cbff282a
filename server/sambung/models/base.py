import enum
import secrets
import time
from datetime import UTC, datetime
from typing import Any, ClassVar

from sqlalchemy import (
    JSON,
    BigInteger,
    ColumnElement,
    DateTime,
    Dialect,
    Enum,
    MetaData,
    SQLColumnExpression,
    Text,
    TypeDecorator,
    cast,
    func,
    literal,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


def generate_id() -> str:
    """Return an identifier that sorts by creation time, which keeps index inserts sequential."""
    return f"{time.time_ns():016x}{secrets.token_hex(4)}"


def generate_id_sequence(order_by: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Return SQL for identifiers like `generate_id`'s, one for each selected row."""
    eight_digit_counter = func.row_number().over(order_by=order_by) + 10_000_000
    return literal(f"{time.time_ns():016x}") + cast(eight_digit_counter, Text)


class UtcDateTime(TypeDecorator[datetime]):
    """Stores an aware datetime as naive UTC. SQLite would drop the offset without converting."""

    impl = DateTime
    cache_ok = True

    @property
    def python_type(self) -> type[datetime]:
        return datetime

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError(f"Expected an aware datetime, got {value}")
        return value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        # Several times faster than `value.replace(tzinfo=UTC)`.
        return None if value is None else datetime.combine(value, value.time(), UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        int: BigInteger,
        datetime: UtcDateTime,
        dict[str, Any]: JSON,
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Entity(Base):
    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id, sort_order=-1)
