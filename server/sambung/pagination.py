"""Keyset pagination. A cursor encodes the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import date, datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, StringConstraints, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session
from sqlalchemy.sql.elements import KeyedColumnElement

from sambung.errors import ValidationFailedError
from sambung.schemas import TEXT_PATTERN, Instant, LocalDate, RequestModel, ResponseModel

Item = TypeVar("Item")
SortKey = Sequence[InstrumentedAttribute[Any] | KeyedColumnElement[Any]]

CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    str: TypeAdapter(Annotated[str, StringConstraints(pattern=TEXT_PATTERN)]),
    int: TypeAdapter(Annotated[int, Field(ge=0, lt=2**31)]),
    date: TypeAdapter(LocalDate),
    datetime: TypeAdapter(Instant),
}


class PageQuery(RequestModel):
    """Query parameters of every list. Subclass it to add filters."""

    limit: Annotated[int, Field(ge=1, le=200)] = 30
    cursor: Annotated[str, StringConstraints(max_length=2000)] | None = None


class Page(ResponseModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def encode_cursor(row: object, sort_key: SortKey) -> str:
    return urlsafe_b64encode(to_json([getattr(row, column.key) for column in sort_key])).decode()


def decode_cursor(cursor: str, sort_key: SortKey) -> list[Any]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return [
            literal(
                CURSOR_VALUE_ADAPTERS[column.type.python_type].validate_python(value), column.type
            )
            for column, value in zip(sort_key, values, strict=True)
        ]
    except (ValueError, TypeError):
        raise ValidationFailedError({"cursor": "invalid"}) from None


def fetch_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    *,
    sort_key: SortKey,
    descending: bool = False,
) -> tuple[list[Any], str | None]:
    """Return one page of `statement` and the next cursor.

    `statement` selects one entity or several columns; each row must have the `sort_key` columns as
    attributes. `sort_key` must be unique, so it usually ends with the primary key.
    """
    if query.cursor:
        row_key, cursor_key = tuple_(*sort_key), tuple_(*decode_cursor(query.cursor, sort_key))
        statement = statement.where(row_key < cursor_key if descending else row_key > cursor_key)
    ordering = [column.desc() if descending else column.asc() for column in sort_key]
    result = session.execute(statement.order_by(*ordering).limit(query.limit + 1))
    rows = list(result.scalars() if len(result.keys()) == 1 else result)
    if len(rows) <= query.limit:
        return rows, None
    return rows[: query.limit], encode_cursor(rows[query.limit - 1], sort_key)
