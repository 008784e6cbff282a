import re

import phonenumbers

DEFAULT_REGION = "ID"
DEFAULT_COUNTRY_CODE = 62
# 0812-3456-7890, +62 812 3456 7890, or 81234567890 once a spreadsheet has dropped the zero.
MOBILE_NUMBER_PATTERN = re.compile(r"(?:0|\+?62[- ]?)?(8(?:[- ]?[0-9]){9,11})")


def parse_phone(text: str) -> phonenumbers.PhoneNumber:
    """Raise `NumberParseException` if `text` is not a phone number."""
    # `phonenumbers.parse` is the slowest step for an imported row, so the usual form skips it.
    if match := MOBILE_NUMBER_PATTERN.fullmatch(text):
        digits = match[1].replace("-", "").replace(" ", "")
        return phonenumbers.PhoneNumber(DEFAULT_COUNTRY_CODE, int(digits))
    return phonenumbers.parse(text, DEFAULT_REGION)


def normalize_phone(text: str) -> str | None:
    """Return `text` in E.164 form, or None if it is not a valid phone number."""
    if any(map(str.isalpha, text)):
        return None
    try:
        number = parse_phone(text)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def format_local_phone(phone: str) -> str:
    """Return the E.164 number `phone` as it is dialled in Indonesia, without separators."""
    return f"0{phone.removeprefix('+62')}" if phone.startswith("+62") else phone
