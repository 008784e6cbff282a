"""Separation of the header from the rows below it. A header with merged cells spans two rows."""

from itertools import zip_longest

from sambung.subscribers.importing.cells import HEADER_SEARCH_ROW_COUNT, SourceRow
from sambung.subscribers.importing.headers import (
    find_header_index,
    get_header_field,
    score_header_row,
)
from sambung.subscribers.importing.schemas import ImportField

MIN_NUMBERED_COLUMN_COUNT = 3


def is_two_row_header(upper: SourceRow, lower: SourceRow) -> bool:
    """Return whether `lower` has subheadings, and is empty below the name header of `upper`."""
    has_merged_name = any(
        get_header_field(heading) is ImportField.NAME and not subheading
        for heading, subheading in zip_longest(upper.cells, lower.cells, fillvalue="")
    )
    return (
        has_merged_name
        and score_header_row(upper.cells) > 1
        and any(map(get_header_field, lower.cells))
    )


def join_headings(heading: str, subheading: str) -> str:
    """Return the first known header that the two form, such as "Harga Paket"."""
    candidates = (f"{subheading} {heading}", f"{heading} {subheading}", subheading)
    return next(filter(get_header_field, candidates), f"{heading} {subheading}")


def merge_header_rows(upper: SourceRow, lower: SourceRow) -> SourceRow:
    headers = []
    # A merged cell has its text only in its first column.
    group_heading = ""
    for heading, subheading in zip_longest(upper.cells, lower.cells, fillvalue=""):
        group_heading = heading or group_heading
        headers.append(join_headings(group_heading, subheading) if subheading else heading)
    return SourceRow(upper.row_number, headers)


def is_column_numbering(row: SourceRow) -> bool:
    """Return whether `row` reads (1), (2), (3), as it does below the header of an official form."""
    labels = [cell.strip("()-") for cell in row.cells if cell]
    return len(labels) >= MIN_NUMBERED_COLUMN_COUNT and all(
        label == str(number) for number, label in enumerate(labels, start=1)
    )


def split_header(rows: list[SourceRow]) -> tuple[SourceRow, list[SourceRow]]:
    """Return the header and the rows below it."""
    index = find_header_index([row.cells for row in rows[:HEADER_SEARCH_ROW_COUNT]])
    # Either row of a two-row header may be the one that names the most fields.
    for upper_index in range(max(index - 1, 0), min(index + 1, len(rows) - 1)):
        upper, lower, *body = rows[upper_index:]
        if is_two_row_header(upper, lower):
            return merge_header_rows(upper, lower), body
    return rows[index], rows[index + 1 :]
