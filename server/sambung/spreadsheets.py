"""XLSX downloads. Text cells are always written as text, never as formulas, links or numbers."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from io import BytesIO
from typing import Any

from fastapi import Response
from xlsxwriter import Workbook
from xlsxwriter.exceptions import FileCreateError

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
COLUMN_WIDTH = 20

# A datetime must be naive, in the company's time zone.
CellValue = str | int | float | date | None


@dataclass(frozen=True)
class Sheet:
    name: str
    headers: Sequence[str]
    rows: Iterable[Sequence[CellValue]]


class XlsxResponse(Response):
    media_type = XLSX_MEDIA_TYPE


def write_text(worksheet: Any, row_index: int, column_index: int, text: str) -> None:
    if text.startswith("<r>") and text.endswith("</r>"):
        # XlsxWriter would copy this into the file as markup, whereas it escapes fragments.
        worksheet.write_rich_string(row_index, column_index, text[0], text[1], text[2:])
    else:
        worksheet.write_string(row_index, column_index, text)


def write_sheet(workbook: Any, sheet: Sheet) -> None:
    worksheet = workbook.add_worksheet(sheet.name)
    worksheet.set_column(0, len(sheet.headers) - 1, COLUMN_WIDTH)
    worksheet.freeze_panes(1, 0)
    worksheet.write_row(0, 0, sheet.headers, workbook.add_format({"bold": True}))
    for row_index, row in enumerate(sheet.rows, start=1):
        for column_index, value in enumerate(row):
            if value is None or value == "":
                continue
            if isinstance(value, str):
                write_text(worksheet, row_index, column_index, value)
            else:
                worksheet.write(row_index, column_index, value)


def create_xlsx_response(file_name: str, sheets: Sequence[Sheet]) -> XlsxResponse:
    buffer = BytesIO()
    options = {"constant_memory": True, "default_date_format": "yyyy-mm-dd"}
    try:
        with Workbook(buffer, options) as workbook:
            for sheet in sheets:
                write_sheet(workbook, sheet)
    except FileCreateError as error:
        # It wraps the `OSError` of a temporary file, by which a full disk is recognized.
        raise error.args[0] from None
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return XlsxResponse(buffer.getvalue(), headers=headers)
