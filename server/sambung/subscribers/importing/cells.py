"""The text of cells, whichever file format they came from."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass, field

from sambung.errors import ImportTooLargeError
from sambung.subscribers.importing.schemas import MAX_COLUMN_COUNT, MAX_ROW_COUNT

# How many non-empty rows are searched for the header.
HEADER_SEARCH_ROW_COUNT = 50
# Control, zero-width and direction characters. Text copied from WhatsApp has the last two.
INVISIBLE_PATTERN = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff\ufeff]"
)
# Spreadsheets are told to keep a value as text by '0812 or ="0812".
TEXT_MARKER_PATTERN = re.compile(r"""'([+0-9].*)|="(.*)\"""")
FULL_WIDTH_TO_ASCII = {0xFF01 + offset: ord("!") + offset for offset in range(94)}
EMPTY_MARKERS = {"-", "--", "\u2013", "\u2014", "n/a", "#n/a", "null"}


@dataclass(frozen=True)
class SourceRow:
    row_number: int
    cells: list[str]


@dataclass(frozen=True)
class SourceSheet:
    rows: list[SourceRow]
    # A CSV row that is wider than the header has an unquoted delimiter, which shifts its cells.
    is_csv: bool
    name: str = ""
    sheet_names: list[str] = field(default_factory=list)


def clean_cell(text: str) -> str:
    text = INVISIBLE_PATTERN.sub("", text)
    if not text.isascii():
        text = unicodedata.normalize("NFC", text).translate(FULL_WIDTH_TO_ASCII)
    text = text.replace("\r\n", "\n").strip()
    if match := TEXT_MARKER_PATTERN.fullmatch(text):
        text = (match[1] or match[2]).strip()
    return "" if text.casefold() in EMPTY_MARKERS else text


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def collect_rows(rows: Iterable[SourceRow]) -> list[SourceRow]:
    """Return the non-empty `rows` with clean cells. Reading stops at the first limit passed."""
    collected: list[SourceRow] = []
    for row in rows:
        if any(row.cells[MAX_COLUMN_COUNT:]):
            raise ImportTooLargeError(f"Row {row.row_number} has over {MAX_COLUMN_COUNT} columns")
        cells = [cell and clean_cell(cell) for cell in row.cells[:MAX_COLUMN_COUNT]]
        if any(cells):
            collected.append(SourceRow(row.row_number, cells))
            check_row_count(len(collected) - 2 * HEADER_SEARCH_ROW_COUNT)
    return collected


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise ImportTooLargeError(f"The file has more than {MAX_ROW_COUNT} rows")
