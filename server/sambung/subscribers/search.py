"""What `Subscriber.search_text` holds, and which substrings a typed search stands for."""

import re

from sambung.models.subscriber import Subscriber
from sambung.names import normalize_name
from sambung.phones import format_local_phone
from sambung.subscribers.substring_search import SubstringSearch

PHONE_FRAGMENT_PATTERN = re.compile(r"[+(]*[0-9][0-9 ().-]*")
COUNTRY_PREFIX_PATTERN = re.compile(r"^620?(?=[1-9])")
# A shorter fragment that starts with 62 is more likely part of a number than a country code.
MIN_INTERNATIONAL_DIGIT_COUNT = 5
# In bytes. The text is part of an index entry, which PostgreSQL limits to 2,704 bytes.
MAX_SEARCH_TEXT_SIZE = 1600


def build_search_text(
    *, name: str, number: str, phone: str, address: str, ppp_username: str | None
) -> str:
    """Join the fields with newlines, which no normalized term has, so no match spans two."""
    fields = (name, number, format_local_phone(phone), ppp_username or "", address)
    text = "\n".join(map(normalize_name, fields))
    return text.encode()[:MAX_SEARCH_TEXT_SIZE].decode(errors="ignore")


def split_search_text(text: str) -> list[str] | None:
    """Return the normalized name, number, local phone, username and address; None if truncated."""
    # Truncation drops a partial character, of up to three bytes.
    return text.split("\n") if len(text.encode()) < MAX_SEARCH_TEXT_SIZE - 3 else None


def convert_to_local_digits(fragment: str) -> str:
    """Return the partly typed phone number `fragment` as `format_local_phone` would start it."""
    digits = re.sub(r"[^0-9]", "", fragment)
    if fragment.startswith("+") or len(digits) >= MIN_INTERNATIONAL_DIGIT_COUNT:
        return COUNTRY_PREFIX_PATTERN.sub("0", digits)
    return digits


def parse_search(search: str) -> SubstringSearch:
    """Return the search for `search` in every field of `build_search_text`."""
    term = normalize_name(search)
    terms = {term}
    if PHONE_FRAGMENT_PATTERN.fullmatch(term):
        terms.add(convert_to_local_digits(term))
    return SubstringSearch(Subscriber.search_text, sorted(terms))
