"""Due days and billing periods, from a day, a month or a full date."""

import re
from collections.abc import Iterable
from datetime import date, timedelta

from sambung.schemas import MAX_YEAR, MIN_YEAR
from sambung.subscribers.importing.schemas import ImportErrorCode
from sambung.subscribers.importing.values import CellError

MONTH_COUNT = 12
MAX_DAY = 31
DAY_BY_PHRASE = {"awal bulan": 1, "akhir bulan": MAX_DAY}
# Stands in for a missing year, so that 29 February is valid.
LEAP_YEAR = 2000
EXCEL_EPOCH = date(1899, 12, 30)
MONTH_PREFIXES = "jan feb|peb mar apr mei|may jun jul agu|ags|agt|aug sep okt|oct nov|nop des|dec"
MONTH_BY_PREFIX = {
    prefix: month
    for month, prefixes in enumerate(MONTH_PREFIXES.split(), start=1)
    for prefix in prefixes.split("|")
}

TIME = r"(?:[ t,]+[0-9]{1,2}[:.][0-9]{2}.*)?"
DAY_PATTERN = re.compile(
    r"(?:(?:setiap|tiap|per) )?(?:tanggal|tgl)?[. ]*([0-9]{1,2})(?:[.,]0+|st|nd|rd|th)?"
    r"(?: ?(?:setiap|tiap|per|/) ?(?:bulan(?:nya)?|bln))?"
)
SERIAL_DATE_PATTERN = re.compile(r"([3-7][0-9]{4})(?:[.,][0-9]+)?")
YEAR_FIRST_PATTERN = re.compile(rf"([0-9]{{4}})[-/.]([0-9]{{1,2}})[-/.]([0-9]{{1,2}}){TIME}")
YEAR_LAST_PATTERN = re.compile(
    rf"([0-9]{{1,2}})[-/.]([0-9]{{1,2}})[-/.]([0-9]{{4}}|[0-9]{{2}}){TIME}"
)
WEEKDAY = r"(?:[a-z']+, )?"
YEAR = rf"(?:[-/, ]+(?P<year>[0-9]{{4}}|[0-9]{{2}}){TIME})?"
NAMED_MONTH_PATTERNS = (
    re.compile(rf"{WEEKDAY}(?P<day>[0-9]{{1,2}})[-/. ]*(?P<month>[a-z]{{3}})[a-z.]*{YEAR}"),
    re.compile(rf"{WEEKDAY}(?P<month>[a-z]{{3}})[a-z.]* (?P<day>[0-9]{{1,2}}){YEAR}"),
)
PERIOD_PATTERNS = (
    re.compile(r"(?P<year>[0-9]{4})[-/](?P<month>[0-9]{1,2})(?:[-/][0-9]{1,2})?"),
    re.compile(r"(?P<month>[0-9]{1,2})[-/](?P<year>[0-9]{4})"),
    re.compile(r"(?P<month>[a-z]{3})[a-z]*[- ](?P<year>[0-9]{4})"),
)


def detect_day_first(texts: Iterable[str]) -> bool | None:
    """Return whether dates such as 05/01/2027 put the day first, or None if no date shows it."""
    matches = [match for text in texts if (match := YEAR_LAST_PATTERN.fullmatch(text.casefold()))]
    if any(int(match[1]) > MONTH_COUNT for match in matches):
        return True
    return False if any(int(match[2]) > MONTH_COUNT for match in matches) else None


def is_order_ambiguous(text: str) -> bool:
    match = YEAR_LAST_PATTERN.fullmatch(text.casefold())
    return match is not None and int(match[1]) != int(match[2])


def expand_year(text: str | None) -> int:
    return LEAP_YEAR if text is None else int(text) + (MIN_YEAR if len(text) == 2 else 0)


def parse_date(text: str, *, day_first: bool) -> date:
    """Raise `ValueError` if the casefolded `text` is not a date."""
    if match := SERIAL_DATE_PATTERN.fullmatch(text):
        return EXCEL_EPOCH + timedelta(days=int(match[1]))
    if match := YEAR_LAST_PATTERN.fullmatch(text):
        day, month = (match[1], match[2]) if day_first else (match[2], match[1])
        return date(expand_year(match[3]), int(month), int(day))
    if match := YEAR_FIRST_PATTERN.fullmatch(text):
        return date(*map(int, match.groups()))
    for pattern in NAMED_MONTH_PATTERNS:
        if (match := pattern.fullmatch(text)) and match["month"] in MONTH_BY_PREFIX:
            month_number = MONTH_BY_PREFIX[match["month"]]
            return date(expand_year(match["year"]), month_number, int(match["day"]))
    raise ValueError(f"{text!r} is not a date")


def parse_due_day(text: str, *, day_first: bool) -> int:
    text = text.casefold()
    if text in DAY_BY_PHRASE:
        return DAY_BY_PHRASE[text]
    if (match := DAY_PATTERN.fullmatch(text)) and 1 <= int(match[1]) <= MAX_DAY:
        return int(match[1])
    try:
        return parse_date(text, day_first=day_first).day
    except ValueError:
        raise CellError(ImportErrorCode.INVALID_DUE_DAY) from None


def parse_period(text: str) -> str:
    for pattern in PERIOD_PATTERNS:
        if match := pattern.fullmatch(text.casefold()):
            year, month_text = int(match["year"]), match["month"]
            month = int(month_text) if month_text.isdigit() else MONTH_BY_PREFIX.get(month_text, 0)
            if MIN_YEAR <= year <= MAX_YEAR and 1 <= month <= MONTH_COUNT:
                return f"{year}-{month:02d}"
    raise CellError(ImportErrorCode.INVALID_PERIOD)
