"""Conversion of a table's cells to values. Nothing here reads the database."""

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import partial
from itertools import takewhile
from typing import Any, NamedTuple, TypeVar

from sambung.models.subscriber import SubscriberStatus
from sambung.names import normalize_name
from sambung.subscribers.importing import dates, values
from sambung.subscribers.importing.cells import collapse_whitespace
from sambung.subscribers.importing.coordinates import Pin, parse_pin, parse_pin_cell
from sambung.subscribers.importing.footers import has_only_name
from sambung.subscribers.importing.schemas import ImportErrorCode, ImportField, ImportWarningCode
from sambung.subscribers.importing.table import Table, TableRow
from sambung.subscribers.importing.values import CellError
from sambung.subscribers.schemas import MAX_TEXT_LENGTHS

Value = TypeVar("Value")

TEXT_COLUMN_BY_FIELD = {
    ImportField.NAME: "name",
    ImportField.ADDRESS: "address",
    ImportField.AREA: "area",
    ImportField.ODP: "odp",
    ImportField.PPP_USERNAME: "ppp_username",
    ImportField.NOTES: "notes",
}
MAX_LENGTH_BY_FIELD = {
    **{text_field: MAX_TEXT_LENGTHS[name] for text_field, name in TEXT_COLUMN_BY_FIELD.items()},
    ImportField.NUMBER: MAX_TEXT_LENGTHS["number"],
    ImportField.COORDINATES: 500,
}
DEFAULT_MAX_LENGTH = 100
# #N/A is not among them: a lookup without a result counts as an empty cell.
FORMULA_ERRORS = {"#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!", "#ERROR!"}


class Issue(NamedTuple):
    code: ImportErrorCode | ImportWarningCode
    field: ImportField | None = None


@dataclass
class ImportRow:
    row_number: int
    cells: dict[ImportField, str]
    # Subscriber columns by name. An empty cell has no entry.
    values: dict[str, Any] = field(default_factory=dict)
    normalized_name: str = ""
    plan_name: str | None = None
    router_name: str | None = None
    collector_name: str | None = None
    price: int | None = None
    arrears: int = 0
    status: SubscriberStatus | None = None
    is_paid: bool = False
    issues: list[Issue] = field(default_factory=list)

    def parse_cell(self, cell_field: ImportField, parse: Callable[[str], Value]) -> Value | None:
        """Return None for an empty cell, and for an invalid one after recording its issue."""
        text = self.cells.get(cell_field)
        if text is None:
            return None
        try:
            if len(text) > MAX_LENGTH_BY_FIELD.get(cell_field, DEFAULT_MAX_LENGTH):
                raise CellError(ImportErrorCode.TOO_LONG)
            if text in FORMULA_ERRORS:
                raise CellError(ImportErrorCode.FORMULA_ERROR)
            return parse(text if cell_field is ImportField.NOTES else collapse_whitespace(text))
        except CellError as error:
            self.issues.append(Issue(error.code, cell_field))
            return None


def has_error(issues: list[Issue]) -> bool:
    return any(isinstance(issue.code, ImportErrorCode) for issue in issues)


def read_phone(row: ImportRow) -> str | None:
    phones = row.parse_cell(ImportField.PHONE, values.parse_phones) or []
    if len(phones) > 1:
        row.issues.append(Issue(ImportWarningCode.MULTIPLE_PHONES, ImportField.PHONE))
    return phones[0] if phones else None


def read_pin(row: ImportRow) -> Pin | None:
    if ImportField.LAT in row.cells:
        lng_text = row.parse_cell(ImportField.LNG, str) or ""
        return row.parse_cell(ImportField.LAT, partial(parse_pin, lng_text=lng_text))
    if ImportField.LNG in row.cells and ImportField.COORDINATES not in row.cells:
        row.issues.append(Issue(ImportWarningCode.INVALID_COORDINATES, ImportField.LNG))
    return row.parse_cell(ImportField.COORDINATES, parse_pin_cell)


def parse_row(table_row: TableRow, *, day_first: bool) -> ImportRow:
    row = ImportRow(table_row.row_number, table_row.cells)
    if table_row.has_extra_cells:
        row.issues.append(Issue(ImportErrorCode.EXTRA_CELLS))
        return row
    lat, lng = read_pin(row) or (None, None)
    parse_due_day = partial(dates.parse_due_day, day_first=day_first)
    columns = {
        "number": row.parse_cell(ImportField.NUMBER, values.parse_subscriber_number),
        **{
            name: row.parse_cell(text_field, str)
            for text_field, name in TEXT_COLUMN_BY_FIELD.items()
        },
        "phone": read_phone(row),
        "lat": lat,
        "lng": lng,
        "due_day": row.parse_cell(ImportField.DUE_DAY, parse_due_day),
        "billing_start_period": row.parse_cell(
            ImportField.BILLING_START_PERIOD, dates.parse_period
        ),
    }
    row.values = {name: value for name, value in columns.items() if value is not None}
    row.normalized_name = normalize_name(row.values.get("name", ""))
    row.plan_name = row.parse_cell(ImportField.PLAN, str)
    row.router_name = row.parse_cell(ImportField.ROUTER, str)
    row.collector_name = row.parse_cell(ImportField.COLLECTOR, str)
    row.price = row.parse_cell(ImportField.PRICE, values.parse_amount)
    row.arrears = row.parse_cell(ImportField.ARREARS, values.parse_amount) or 0
    row.status = row.parse_cell(ImportField.STATUS, values.parse_status)
    row.is_paid = any(
        values.is_paid_word(row.cells.get(status_field, ""))
        for status_field in (ImportField.STATUS, ImportField.PAYMENT_STATUS)
    )
    return row


def flag_trailing_names(rows: list[ImportRow]) -> None:
    """Warn of the rows with only a name at the end of a table whose other rows have more."""
    trailing_rows = list(takewhile(lambda row: has_only_name(row.cells), reversed(rows)))
    if len(trailing_rows) < len(rows):
        for row in trailing_rows:
            row.issues.append(Issue(ImportWarningCode.POSSIBLE_FOOTER, ImportField.NAME))


def parse_rows(table: Table) -> list[ImportRow]:
    due_texts = [row.cells.get(ImportField.DUE_DAY, "") for row in table.rows]
    day_first = dates.detect_day_first(due_texts)
    rows = [parse_row(row, day_first=day_first is not False) for row in table.rows]
    if day_first is None:
        # The assumption covers the whole column, so one warning is enough.
        for row, text in zip(rows, due_texts, strict=True):
            if dates.is_order_ambiguous(text) and not has_error(row.issues):
                row.issues.append(Issue(ImportWarningCode.DAY_FIRST_ASSUMED, ImportField.DUE_DAY))
                break
    flag_trailing_names(rows)
    return rows
