"""Pins in decimal degrees or in degrees, minutes and seconds, from one cell or two."""

import re

from sambung.subscribers.importing.schemas import ImportWarningCode
from sambung.subscribers.importing.values import CellError

DECIMAL = r"[0-9]+(?:[.,][0-9]+)?"
# LU, LS, BT and BB are the Indonesian north, south, east and west.
COORDINATE = (
    rf"([-+]?)({DECIMAL})(?: ?°(?: ?({DECIMAL}) ?'(?: ?({DECIMAL}) ?\")?)?)?"
    r"(?: ?(lu|ls|bt|bb|[nsew]))?"
)
COORDINATE_PATTERN = re.compile(COORDINATE)
PAIR_PATTERN = re.compile(rf"\(?(?P<lat>{COORDINATE})[,;/ ]+(?P<lng>{COORDINATE})\)?")
LINK_PAIR = r"(-?[0-9.]+)(?:,|%2c)(?:\+|%20| )?(-?[0-9.]+)"
# In order of precedence: a link's `@` pair is only the centre of the sender's view.
MAP_LINK_PATTERNS = (
    re.compile(r"!3d(-?[0-9.]+)!4d(-?[0-9.]+)"),
    re.compile(rf"[?&](?:q|query|ll|coordinate|daddr|destination)=(?:loc:)?{LINK_PAIR}"),
    re.compile(rf"(?:/place/|/search/|geo:){LINK_PAIR}"),
    re.compile(rf"/@{LINK_PAIR}"),
)
# Indonesia ends at 6.08 degrees north. Java is 6 to 9 degrees south, so more is a lost minus sign.
MAX_LATITUDE = 6.1
NEGATIVE_HEMISPHERES = {"s", "ls", "w", "bb"}
ASCII_SYMBOLS = str.maketrans("\u2212\u2013\u2019\u2032\u201d\u2033\u00ba", "--''\"\"°")

Pin = tuple[float, float]


def parse_coordinate(text: str, *, limit: int) -> float:
    match = COORDINATE_PATTERN.fullmatch(text.casefold().translate(ASCII_SYMBOLS))
    if match is None:
        raise CellError(ImportWarningCode.INVALID_COORDINATES)
    sign, *parts, hemisphere = match.groups()
    degrees, minutes, seconds = (float((part or "0").replace(",", ".")) for part in parts)
    magnitude = round(degrees + minutes / 60 + seconds / 3600, 7)
    if magnitude > limit:
        raise CellError(ImportWarningCode.INVALID_COORDINATES)
    return -magnitude if sign == "-" or hemisphere in NEGATIVE_HEMISPHERES else magnitude


def parse_pin(lat_text: str, lng_text: str) -> Pin | None:
    """Return None for 0, 0, which other systems store for a missing pin."""
    pin = parse_coordinate(lat_text, limit=90), parse_coordinate(lng_text, limit=180)
    if pin[0] > MAX_LATITUDE:
        raise CellError(ImportWarningCode.INVALID_COORDINATES)
    return pin if any(pin) else None


def parse_pin_cell(text: str) -> Pin | None:
    text = text.casefold().translate(ASCII_SYMBOLS)
    for pattern in MAP_LINK_PATTERNS:
        if match := pattern.search(text):
            return parse_pin(match[1], match[2])
    match = PAIR_PATTERN.fullmatch(text)
    # -6,93 is one coordinate with a decimal comma, not two integers.
    if match is None or (text != "0,0" and COORDINATE_PATTERN.fullmatch(text)):
        raise CellError(ImportWarningCode.INVALID_COORDINATES)
    return parse_pin(match["lat"], match["lng"])
