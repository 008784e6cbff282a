import pytest

from sambung.phones import format_local_phone, normalize_phone


@pytest.mark.parametrize(
    "text", ["081234567890", "0812-3456-7890", "81234567890", "6281234567890", "+62 812 3456 7890"]
)
def test_indonesian_spellings_normalize_to_e164(text):
    assert normalize_phone(text) == "+6281234567890"


def test_short_number_starting_with_62_is_read_as_a_landline():
    assert normalize_phone("62834540735") == "+6262834540735"


@pytest.mark.parametrize("text", ["080123456789", "", "12", "0812 FLOWERS", "0812345678901234567"])
def test_invalid_number_is_none(text):
    assert normalize_phone(text) is None


@pytest.mark.parametrize(
    ("phone", "expected_text"),
    [("+6281234567890", "081234567890"), ("+60123456789", "+60123456789")],
)
def test_only_an_indonesian_number_gets_the_local_prefix(phone, expected_text):
    assert format_local_phone(phone) == expected_text
