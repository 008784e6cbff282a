import csv
import re
from collections.abc import Iterator
from io import BytesIO, TextIOWrapper

from charset_normalizer import from_bytes

from sambung.errors import ImportTooLargeError
from sambung.subscribers.importing.cells import (
    HEADER_SEARCH_ROW_COUNT,
    SourceRow,
    SourceSheet,
    collect_rows,
)
from sambung.subscribers.importing.errors import ImportMalformedCsvError, ImportUnreadableError
from sambung.subscribers.importing.headers import find_header_index

# What spreadsheet programs write with Indonesian or English regional settings.
ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "cp1252"]
# In order of preference: a comma is the likeliest to be part of a header.
DELIMITERS = "\t;|,"
SAMPLE_LENGTH = 20_000
MAX_HEADER_LINE_LENGTH = 2000
MAX_LINE_LENGTH = 100_000


def decode_text(content: bytes) -> str:
    match = from_bytes(content, cp_isolation=ENCODINGS, threshold=1.0).best()
    if match is None or "\x00" in str(match):
        raise ImportUnreadableError("The file is neither XLSX nor text in a supported encoding")
    return str(match)


def find_delimiter(text: str) -> str:
    """Sniff the header line alone, since titles, addresses and decimals contain commas too."""
    lines = [line for line in text[:SAMPLE_LENGTH].splitlines() if line.strip(f" {DELIMITERS}")]
    lines = [line[:MAX_HEADER_LINE_LENGTH] for line in lines[:HEADER_SEARCH_ROW_COUNT]] or [""]
    header_index = find_header_index([re.split(f"[{DELIMITERS}]", line) for line in lines])
    sniffer = csv.Sniffer()
    sniffer.preferred = list(DELIMITERS)
    # The final comma gives a file of one column a delimiter.
    sample = lines[header_index].replace('"', "").replace("'", "") + ","
    return sniffer.sniff(sample, DELIMITERS).delimiter


def iterate_lines(text: str) -> Iterator[str]:
    # `StringIO` would hold four bytes for each character.
    for line in TextIOWrapper(BytesIO(text.encode()), encoding="utf-8", newline=""):
        if len(line) > MAX_LINE_LENGTH:
            raise ImportTooLargeError(f"A line has over {MAX_LINE_LENGTH} characters")
        yield line


def iterate_rows(text: str) -> Iterator[SourceRow]:
    # Without `strict`, an unclosed quote would silently swallow the following rows.
    reader = csv.reader(
        iterate_lines(text),
        delimiter=find_delimiter(text),
        skipinitialspace=True,
        strict=True,
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            if any(cells):
                yield SourceRow(row_number, cells)
    except csv.Error as error:
        raise ImportMalformedCsvError(
            f"Row {row_number + 1} is not valid CSV: {error}", details={"row": row_number + 1}
        ) from None


def read_csv(content: bytes) -> SourceSheet:
    return SourceSheet(collect_rows(iterate_rows(decode_text(content))), is_csv=True)
