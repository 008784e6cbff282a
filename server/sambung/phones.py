import phonenumbers

DEFAULT_REGION = "ID"


def normalize_phone(text: str) -> str | None:
    """Return `text` in E.164 form, or None if it is not a valid phone number."""
    if any(character.isalpha() for character in text):
        return None
    try:
        number = phonenumbers.parse(text, DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def format_local_phone(phone: str) -> str:
    """Return the E.164 number `phone` as it is dialled in Indonesia, without separators."""
    return f"0{phone.removeprefix('+62')}" if phone.startswith("+62") else phone
