"""Rows that describe no subscriber: totals, remarks and signatures."""

import re
from collections.abc import Container, Mapping

from sambung.subscribers.importing.cells import SourceRow, collapse_whitespace
from sambung.subscribers.importing.schemas import MAX_QUOTED_LENGTH, ImportField

# Matches "Total", "Jumlah Dusun Cijeruk" and the like, but not "Total Motor" or "JML Motor".
TOTAL_LABEL_PATTERN = re.compile(
    r"(sub ?total|grand total|jumlah)\b.*"
    r"|(total|jml\.?) (pelanggan|tagihan|tunggakan|pendapatan|pemasukan|iuran|keseluruhan|semua"
    r"|area|wilayah|desa|dusun|rt|rw|subscribers|customers)\b.*"
    r"|(totals?|jumlah|jml)[ :=.]*([0-9][0-9., ]*[a-z]*)?",
    re.IGNORECASE,
)
NUMERIC_PATTERN = re.compile(r"(rp)?[-0-9., ]*", re.IGNORECASE)
# A row with nothing else is a total without a label, or a remark.
FOOTER_FIELDS = {ImportField.PRICE, ImportField.ARREARS, ImportField.NOTES}
REMARK_PATTERN = re.compile(
    r"(catatan|keterangan|ket|nb|sumber|notes?|source)[. ]*:.*"
    r"|(dicetak|printed (on|at|by)|terima ?kasih|thank you)\b.*"
    r"|(halaman|page) [0-9]+( ?(dari|of|/) ?[0-9]+)?"
    # The place and date above a signature, such as "Bandung, 12 Januari 2027".
    r"|[a-z. ]+, ?[0-9. ]*([a-z]+ |[0-9][-/][0-9]{1,2}[-/])20[0-9]{2}",
    re.IGNORECASE,
)
SIGNATURE_HEADING_PATTERN = re.compile(
    r"(mengetahui|menyetujui|hormat (kami|saya)|yang (membuat|melaporkan)|tanda tangan|tertanda"
    r"|(dibuat|disusun|diperiksa|diketahui|disetujui|disahkan) oleh"
    r"|(prepared|checked|approved) by)\b.*"
    r"|(ttd|sincerely|(best |kind )?regards)[,.:]*",
    re.IGNORECASE,
)
# A heading such as "Dibuat oleh: Asep" is a whole signature.
INLINE_SIGNER_PATTERN = re.compile(r"[^:]+: ?\w.*")
# How far below its heading a signature has the signer's title and name, in spreadsheet rows.
MAX_SIGNATURE_ROW_COUNT = 8

Cells = Mapping[ImportField, str]


def is_total_row(row: SourceRow) -> bool:
    """Return whether the first cell that is not a number or an amount is a total's label."""
    label = next((cell for cell in row.cells if not NUMERIC_PATTERN.fullmatch(cell)), "")
    return TOTAL_LABEL_PATTERN.fullmatch(label[:MAX_QUOTED_LENGTH]) is not None


def has_only_name(cells: Cells) -> bool:
    return cells.keys() == {ImportField.NAME}


def matches_text(pattern: re.Pattern[str], text: str) -> bool:
    return pattern.fullmatch(collapse_whitespace(text[:MAX_QUOTED_LENGTH])) is not None


def matches_name(pattern: re.Pattern[str], cells: Cells) -> bool:
    return matches_text(pattern, cells.get(ImportField.NAME, ""))


def is_signature_heading(cells: Cells) -> bool:
    """Any other value, such as a phone number, makes the row a subscriber with a similar name."""
    return matches_name(SIGNATURE_HEADING_PATTERN, cells) and all(
        matches_text(SIGNATURE_HEADING_PATTERN, text) or matches_text(REMARK_PATTERN, text)
        for text in cells.values()
    )


def is_remark(cells: Cells) -> bool:
    return cells.keys() <= FOOTER_FIELDS or (
        has_only_name(cells) and matches_name(REMARK_PATTERN, cells)
    )


def find_signature_end(row_number: int, heading: Cells, header_row_numbers: Container[int]) -> int:
    if matches_name(INLINE_SIGNER_PATTERN, heading):
        return row_number
    window = range(row_number + 1, row_number + MAX_SIGNATURE_ROW_COUNT + 1)
    return next((number for number in window if number in header_row_numbers), window[-1])


def find_footer_rows(
    cells_by_row_number: Mapping[int, Cells], *, header_row_numbers: Container[int]
) -> set[int]:
    """Return the row numbers of remarks and signatures.

    A signature is a heading in the name column and the rows below it that fill only its columns,
    up to the next of `header_row_numbers`, which starts a page.
    """
    footer_row_numbers = set()
    signature_fields: set[ImportField] = set()
    signature_end = 0
    for row_number, cells in cells_by_row_number.items():
        if is_signature_heading(cells):
            signature_fields = set(cells)
            signature_end = find_signature_end(row_number, cells, header_row_numbers)
        is_signature = row_number <= signature_end and cells.keys() <= signature_fields
        if is_signature or is_remark(cells):
            footer_row_numbers.add(row_number)
        else:
            signature_end = 0
    return footer_row_numbers
