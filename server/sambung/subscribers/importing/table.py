"""An uploaded file as headers, a column mapping and the rows that describe subscribers."""

from dataclasses import dataclass

from sambung.errors import ValidationFailedError
from sambung.subscribers.importing.cells import (
    SourceRow,
    SourceSheet,
    check_row_count,
    collapse_whitespace,
)
from sambung.subscribers.importing.csv_reader import read_csv
from sambung.subscribers.importing.errors import ImportEmptyError
from sambung.subscribers.importing.footers import find_footer_rows, is_total_row
from sambung.subscribers.importing.header_rows import is_column_numbering, split_header
from sambung.subscribers.importing.headers import detect_column_mapping
from sambung.subscribers.importing.schemas import (
    MAX_QUOTED_LENGTH,
    ColumnMapping,
    ImportColumn,
    ImportField,
    ImportOptions,
)
from sambung.subscribers.importing.xlsx_reader import ZIP_SIGNATURE, read_xlsx

SAMPLE_VALUE_COUNT = 3


@dataclass(frozen=True)
class TableRow:
    row_number: int
    # Only non-empty cells of mapped columns.
    cells: dict[ImportField, str]
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    sheet_name: str
    sheet_names: list[str]
    header_row_number: int
    columns: list[ImportColumn]
    rows: list[TableRow]
    skipped_row_numbers: list[int]

    @property
    def has_key_column(self) -> bool:
        """Without names or numbers, no row can create or update a subscriber."""
        key_fields = (ImportField.NAME, ImportField.NUMBER)
        return any(column.field in key_fields for column in self.columns)


def list_column_values(rows: list[SourceRow], index: int) -> list[str]:
    return [row.cells[index] for row in rows if index < len(row.cells) and row.cells[index]]


def check_column_mapping(mapping: ColumnMapping, column_count: int) -> None:
    fields = [field for field in mapping if field is not None]
    if len(mapping) != column_count or len(fields) != len(set(fields)):
        raise ValidationFailedError({"columnMapping": "invalid"})


def build_columns(
    header: SourceRow, rows: list[SourceRow], mapping: ColumnMapping | None
) -> list[ImportColumn]:
    column_count = max(len(row.cells) for row in (header, *rows))
    headers = [collapse_whitespace(cell)[:MAX_QUOTED_LENGTH] for cell in header.cells]
    headers += [""] * (column_count - len(headers))
    values = [list_column_values(rows, index) for index in range(column_count)]
    while not headers[-1] and not values[-1]:
        del headers[-1], values[-1]
    if mapping is None:
        mapping = detect_column_mapping(headers, values)
    check_column_mapping(mapping, len(headers))
    return [
        ImportColumn(
            index=index,
            header=headers[index],
            sample_values=[text[:MAX_QUOTED_LENGTH] for text in values[index][:SAMPLE_VALUE_COUNT]],
            field=field,
        )
        for index, field in enumerate(mapping)
    ]


def build_table(sheet: SourceSheet, mapping: ColumnMapping | None) -> Table:
    if not sheet.rows:
        raise ImportEmptyError("The file has no rows")
    header, body = split_header(sheet.rows)
    # The title and the header may be repeated on every printed page.
    heading_rows = [row.cells for row in sheet.rows[: len(sheet.rows) - len(body)]]
    data_rows = [
        row
        for row in body
        if not (row.cells in heading_rows or is_total_row(row) or is_column_numbering(row))
    ]
    check_row_count(len(data_rows))
    if not data_rows:
        raise ImportEmptyError(f"The file has no rows below the header in row {header.row_number}")

    columns = build_columns(header, data_rows, mapping)
    fields = [column.field for column in columns]
    rows = []
    for row in data_rows:
        cells = {
            field: text for field, text in zip(fields, row.cells, strict=False) if field and text
        }
        has_extra_cells = sheet.is_csv and any(row.cells[len(header.cells) :])
        rows.append(TableRow(row.row_number, cells, has_extra_cells))
    footer_row_numbers = find_footer_rows(
        {row.row_number: row.cells for row in rows},
        header_row_numbers={row.row_number for row in body if row.cells in heading_rows},
    )
    rows = [row for row in rows if row.row_number not in footer_row_numbers]
    skipped = {row.row_number for row in body} - {row.row_number for row in rows}
    return Table(sheet.name, sheet.sheet_names, header.row_number, columns, rows, sorted(skipped))


def read_table(content: bytes, options: ImportOptions) -> Table:
    mapping = options.parse_column_mapping()
    is_xlsx = content.startswith(ZIP_SIGNATURE)
    sheet = read_xlsx(content, options.sheet_name) if is_xlsx else read_csv(content)
    return build_table(sheet, mapping)
