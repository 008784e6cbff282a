import re
from collections.abc import Iterator
from contextlib import closing
from datetime import datetime
from decimal import Decimal
from io import BytesIO
from itertools import islice
from typing import Any
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from sambung.errors import ApiError, ImportTooLargeError, ValidationFailedError
from sambung.subscribers.importing.cells import (
    HEADER_SEARCH_ROW_COUNT,
    SourceRow,
    SourceSheet,
    collect_rows,
)
from sambung.subscribers.importing.errors import ImportEmptyError, ImportUnreadableError
from sambung.subscribers.importing.headers import score_header_row
from sambung.subscribers.importing.schemas import MAX_COLUMN_COUNT

ZIP_SIGNATURE = b"PK\x03\x04"
CHUNK_SIZE = 256 * 1024
MAX_UNPACKED_SIZE = 64 * 1024 * 1024
MAX_PART_COUNT = 1000
# Parsing takes time by XML tag.
MAX_TAG_COUNT = 4_000_000
# openpyxl frees memory after each row and shared string, and holds all other XML as objects.
MAX_BUFFERED_TAG_COUNT = 500_000
RECORD_END_PATTERN = re.compile(rb"[/:](?:row|si)>")
MAX_SHEET_COUNT = 100
# The last row of an Excel worksheet.
MAX_ROW_NUMBER = 1_048_576


def copy_part(source: ZipFile, target: ZipFile, part: ZipInfo) -> int:
    """Copy `part` in chunks, which stops at its declared size, and return its XML tag count."""
    if part.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        raise ImportUnreadableError(f"Compression method {part.compress_type} is not used by XLSX")
    tag_count = buffered_tag_count = 0
    with source.open(part) as reader, target.open(part.filename, "w") as writer:
        while chunk := reader.read(CHUNK_SIZE):
            chunk_tag_count = chunk.count(b"<")
            tag_count += chunk_tag_count
            has_record_end = RECORD_END_PATTERN.search(chunk) is not None
            buffered_tag_count = 0 if has_record_end else buffered_tag_count + chunk_tag_count
            if buffered_tag_count > MAX_BUFFERED_TAG_COUNT:
                raise ImportTooLargeError(
                    f"{part.filename} has over {MAX_BUFFERED_TAG_COUNT} XML tags in one element"
                )
            writer.write(chunk)
    return tag_count


def unpack_archive(content: bytes) -> BytesIO:
    """Return the archive uncompressed, so that openpyxl cannot inflate more than was checked."""
    unpacked = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(unpacked, "w") as target:
        parts = source.infolist()
        if len(parts) > MAX_PART_COUNT or sum(part.file_size for part in parts) > MAX_UNPACKED_SIZE:
            raise ImportTooLargeError(
                f"The workbook unpacks to over {MAX_UNPACKED_SIZE} bytes or {MAX_PART_COUNT} parts"
            )
        if sum(copy_part(source, target, part) for part in parts) > MAX_TAG_COUNT:
            raise ImportTooLargeError(f"The workbook has over {MAX_TAG_COUNT} XML tags")
    return unpacked


def format_cell(cell: Any) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, str):
        return unescape(value) if "_x" in value else value
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, bool) or not isinstance(value, int | float):
        return str(value)
    if value != int(value):
        return f"{Decimal(f'{value:.15g}'):f}"
    # The format 000000 shows leading zeros that the stored number lacks.
    is_padded = re.fullmatch(r"0{2,30}", cell.number_format)
    return str(int(value)).zfill(len(cell.number_format) if is_padded else 0)


def iterate_rows(worksheet: Any, *, last_row_number: int) -> Iterator[SourceRow]:
    # Some programs store wrong dimensions, which would cut rows off.
    worksheet.reset_dimensions()
    rows = worksheet.iter_rows(max_col=MAX_COLUMN_COUNT + 1)
    previous_empty_row = None
    for row_number, cells in enumerate(islice(rows, last_row_number), start=1):
        # openpyxl yields one shared tuple for all the rows that the file omits.
        if cells is previous_empty_row:
            continue
        filled_indexes = [index for index, cell in enumerate(cells) if cell.value is not None]
        if filled_indexes:
            yield SourceRow(row_number, list(map(format_cell, cells[: filled_indexes[-1] + 1])))
        else:
            previous_empty_row = cells


def score_worksheet(worksheet: Any) -> int:
    rows = iterate_rows(worksheet, last_row_number=HEADER_SEARCH_ROW_COUNT)
    return max((score_header_row(row.cells) for row in rows), default=-1)


def read_worksheet(workbook: Any, sheet_name: str) -> SourceSheet:
    """Read `sheet_name`, or if it is empty the first visible sheet with the best header row."""
    sheets = {sheet.title: sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"}
    if not sheets:
        raise ImportEmptyError("The workbook has no visible sheet")
    if len(sheets) > MAX_SHEET_COUNT:
        raise ImportTooLargeError(f"The workbook has more than {MAX_SHEET_COUNT} sheets")
    if sheet_name and sheet_name not in sheets:
        raise ValidationFailedError({"sheetName": "invalid"})
    worksheet = sheets[sheet_name] if sheet_name else max(sheets.values(), key=score_worksheet)
    rows = collect_rows(iterate_rows(worksheet, last_row_number=MAX_ROW_NUMBER))
    return SourceSheet(rows, is_csv=False, name=worksheet.title, sheet_names=list(sheets))


def read_xlsx(content: bytes, sheet_name: str) -> SourceSheet:
    try:
        archive = unpack_archive(content)
        workbook = load_workbook(archive, read_only=True, data_only=True, keep_links=False)
        with closing(workbook):
            return read_worksheet(workbook, sheet_name)
    except ApiError:
        raise
    # zipfile and openpyxl raise many unrelated exception types for a damaged file.
    except Exception as error:
        raise ImportUnreadableError(f"Not a valid XLSX file: {type(error).__name__}") from error
