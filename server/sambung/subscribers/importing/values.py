"""Amounts, phones and statuses as people type them."""

import re
from decimal import Decimal
from functools import lru_cache

from sambung.models.subscriber import SubscriberStatus
from sambung.phones import normalize_phone
from sambung.schemas import MAX_RUPIAH
from sambung.subscribers.importing.schemas import ImportErrorCode, ImportWarningCode

# Thousands of rows share a few prices and statuses, so each text is parsed once.
PARSED_TEXT_CACHE_SIZE = 256

AMOUNT_PATTERN = re.compile(
    r"(?:rp|idr)?\.? ?(?P<digits>[0-9](?:[0-9.,' ]*[0-9])?)(?: ?[.,]-+)? ?"
    r"(?P<unit>rb|ribu|k|jt|juta)? ?(?:rp|idr|rupiah)? ?(?:(?:/|per) ?(?:bln|bulan|month))?"
)
GROUPED_NUMBER_PATTERN = re.compile(
    r"(?P<whole>[1-9][0-9]{0,2}(?P<separator>[.,' ])[0-9]{3}(?:(?P=separator)[0-9]{3})*)"
    r"(?:(?!(?P=separator))[.,](?P<fraction>[0-9]+))?"
)
PLAIN_NUMBER_PATTERN = re.compile(r"(?P<whole>[0-9]+)(?:[.,](?P<fraction>[0-9]+))?")
MILLION = 1_000_000
MULTIPLIER_BY_UNIT = {None: 1, "k": 1000, "rb": 1000, "ribu": 1000, "jt": MILLION, "juta": MILLION}
# "Rp -" is how Excel's accounting format shows zero.
ZERO_WORDS = {"gratis", "free", "lunas", "nihil", "tidak ada", "rp-", "rp -"}
# 150 may be 150.000 after a spreadsheet read its point as a decimal point, or a count of months.
MIN_UNAMBIGUOUS_AMOUNT = 1000

ZERO_FRACTION_PATTERN = re.compile(r"([0-9]+)[.,]0")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9]([.,][0-9]+)?E\+[0-9]+", re.IGNORECASE)
# What scientific notation becomes when the file is opened and saved again.
ROUNDED_PHONE_PATTERN = re.compile(r"62[0-9]{2,4}0{7,}")
# Punctuation, a word such as "atau" or "(anak)", or a space between two complete numbers.
PHONE_SEPARATOR_PATTERN = re.compile(
    r"[/,;|&]|\(?\b[A-Za-z]{2,}\b[:)]?|(?<=[-0-9]{10}) (?=0|\+?62)"
)

WORD_PATTERN = re.compile(r"[^\W_]+")
STATUS_WORDS = {
    SubscriberStatus.ACTIVE: """aktif, active, aktiv, on, online, enable, enabled, baru, new,
        gratis, free""",
    SubscriberStatus.ISOLATED: """isolir, terisolir, diisolir, di isolir, isolasi, isolated,
        suspend, suspended, blokir, diblokir, terblokir, blocked""",
    SubscriberStatus.TERMINATED: """berhenti, berhenti langganan, berhenti berlangganan, putus,
        cabut, dicabut, stop, nonaktif, non aktif, tidak aktif, terminated, inactive, cancelled""",
}
STATUS_BY_WORD = {
    word.strip(): status for status, words in STATUS_WORDS.items() for word in words.split(",")
}
PAID_WORDS = {"lunas", "sudah lunas", "sudah bayar", "sudah dibayar", "sdh bayar", "sudah", "paid"}
UNPAID_WORDS = {
    *("belum bayar", "belum dibayar", "belum lunas", "blm bayar", "blm lunas", "belum"),
    *("nunggak", "menunggak", "telat", "unpaid", "overdue"),
}


class CellError(Exception):
    """An unusable cell. An error code rejects its row; a warning code drops only the cell."""

    def __init__(self, code: ImportErrorCode | ImportWarningCode) -> None:
        super().__init__(code)
        self.code = code


@lru_cache(PARSED_TEXT_CACHE_SIZE)
def parse_amount(text: str) -> int:
    text = text.casefold()
    if text in ZERO_WORDS:
        return 0
    amount_match = AMOUNT_PATTERN.fullmatch(text)
    if amount_match is None:
        raise CellError(ImportErrorCode.INVALID_AMOUNT)
    digits, multiplier = amount_match["digits"], MULTIPLIER_BY_UNIT[amount_match["unit"]]
    # 1.250rb has a thousands separator, whereas 1.250jt has a decimal point.
    grouped_match = GROUPED_NUMBER_PATTERN.fullmatch(digits) if multiplier < MILLION else None
    match = grouped_match or PLAIN_NUMBER_PATTERN.fullmatch(digits)
    if match is None:
        raise CellError(ImportErrorCode.INVALID_AMOUNT)
    whole = re.sub(r"[^0-9]", "", match["whole"])
    amount = Decimal(f"{whole}.{match['fraction'] or 0}") * multiplier
    if amount > MAX_RUPIAH:
        raise CellError(ImportErrorCode.INVALID_AMOUNT)
    if 0 < amount < MIN_UNAMBIGUOUS_AMOUNT:
        raise CellError(ImportErrorCode.AMBIGUOUS_AMOUNT)
    return round(amount)


def remove_zero_fraction(text: str) -> str:
    """Undo the `.0` that a program adds when it stores digits as a floating-point number."""
    match = ZERO_FRACTION_PATTERN.fullmatch(text)
    return match[1] if match else text


def parse_subscriber_number(text: str) -> str:
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise CellError(ImportErrorCode.NUMBER_TRUNCATED)
    return remove_zero_fraction(text)


def parse_phones(text: str) -> list[str]:
    """Return the valid phone numbers in `text`, of which there is at least one."""
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text) or ROUNDED_PHONE_PATTERN.fullmatch(text):
        raise CellError(ImportWarningCode.PHONE_TRUNCATED)
    if phone := normalize_phone(remove_zero_fraction(text)):
        return [phone]
    phones = list(filter(None, map(normalize_phone, PHONE_SEPARATOR_PATTERN.split(text))))
    if not phones:
        raise CellError(ImportWarningCode.INVALID_PHONE)
    return phones


def normalize_word(text: str) -> str:
    return " ".join(WORD_PATTERN.findall(text.casefold()))


@lru_cache(PARSED_TEXT_CACHE_SIZE)
def parse_status(text: str) -> SubscriberStatus | None:
    """Return None for a word that describes payment, not the connection."""
    word = normalize_word(text)
    if word in PAID_WORDS or word in UNPAID_WORDS:
        return None
    if word not in STATUS_BY_WORD:
        raise CellError(ImportErrorCode.INVALID_STATUS)
    return STATUS_BY_WORD[word]


def is_paid_word(text: str) -> bool:
    return normalize_word(text) in PAID_WORDS
