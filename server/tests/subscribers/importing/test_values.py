import pytest

from sambung.subscribers.importing.coordinates import parse_pin_cell
from sambung.subscribers.importing.dates import parse_due_day, parse_period
from sambung.subscribers.importing.headers import detect_column_mapping
from sambung.subscribers.importing.values import CellError, parse_amount, parse_phones


@pytest.mark.parametrize(
    "text",
    [
        *("150000", "150.000", "150,000", "150 000", "150000.0", "150.000,00", "150,000.00"),
        *("Rp150.000,-", "Rp. 150.000", "IDR 150,000", "150rb", "150 ribu", "150K", "0,15jt"),
        *("Rp 150.000/bln", "Rp 150.000 ,-"),
    ],
)
def test_price_spellings_are_one_amount(text):
    assert parse_amount(text) == 150_000


@pytest.mark.parametrize("text", ["1.250rb", "1.250jt", "1,25 juta", "1.250.000"])
def test_separator_is_read_according_to_the_unit(text):
    assert parse_amount(text) == 1_250_000


@pytest.mark.parametrize("text", ["-150000", "15.00.00", "2 bulan", "9999999999", "150.000.00"])
def test_malformed_amount_is_invalid(text):
    with pytest.raises(CellError, match="invalid_amount"):
        parse_amount(text)


@pytest.mark.parametrize("text", ["150", "175.5", "2"])
def test_amount_below_a_thousand_is_not_guessed(text):
    with pytest.raises(CellError, match="ambiguous_amount"):
        parse_amount(text)


@pytest.mark.parametrize(
    "text",
    [
        *("5", "05", "5.0", "tgl 5", "Setiap tanggal 5", "2027-01-05", "2027-01-05 00:00:00"),
        *("05/01/2027", "5-1-27", "5 Januari 2027", "05-Agu-27", "Jan 5, 2027", "46392"),
        *("tgl 5/bln", "5 tiap bulannya"),
    ],
)
def test_due_date_is_a_day_or_a_full_date(text):
    assert parse_due_day(text, day_first=True) == 5


@pytest.mark.parametrize("text", ["0", "32", "31/02/2027", "besok", "2027"])
def test_impossible_due_date_is_invalid(text):
    with pytest.raises(CellError, match="invalid_due_day"):
        parse_due_day(text, day_first=True)


@pytest.mark.parametrize("text", ["2027-02", "2027-02-01", "2/2027", "Februari 2027"])
def test_period_spellings_are_one_period(text):
    assert parse_period(text) == "2027-02"


@pytest.mark.parametrize(
    "text",
    [
        *("-6.925, 107.75", "-6.925,107.75", "-6,925, 107,75", "-6,925,107,75", "-6,925 107,75"),
        *("(-6.925; 107.75)", "6°55'30\"S 107°45'00.0\"E", "6,925 LS 107,75 BT"),
        "https://maps.google.com/?q=-6.925,107.75",
        "https://www.google.com/maps/@-6.925,107.75,17z",
        "https://www.google.com/maps/place/Masjid/@-6.9,107.7,17z/data=!3d-6.925!4d107.75",
    ],
)
def test_coordinate_spellings_are_one_pin(text):
    assert parse_pin_cell(text) == (-6.925, 107.75)


@pytest.mark.parametrize("text", ["107.75, -6.925", "-6,92", "-6.925", "dekat masjid"])
def test_swapped_or_partial_coordinates_are_invalid(text):
    with pytest.raises(CellError, match="invalid_coordinates"):
        parse_pin_cell(text)


def test_latitude_that_lost_its_minus_sign_is_invalid():
    with pytest.raises(CellError, match="invalid_coordinates"):
        parse_pin_cell("6.925, 107.75")


def test_latitude_in_northern_indonesia_is_valid():
    assert parse_pin_cell("5.89, 95.32") == (5.89, 95.32)


@pytest.mark.parametrize(
    "text", ["0857-2210-4431 (anak)", "WA: 085722104431", "085722104431 istri"]
)
def test_remark_beside_a_phone_is_ignored(text):
    assert parse_phones(text) == ["+6285722104431"]


def test_phones_separated_by_a_space_are_both_read():
    assert parse_phones("085722104431 0813-2211-9087") == ["+6285722104431", "+6281322119087"]


def test_letter_among_the_digits_makes_a_phone_invalid():
    with pytest.raises(CellError, match="invalid_phone"):
        parse_phones("0857 2210 443O")


def test_zero_coordinates_mean_no_pin():
    assert parse_pin_cell("0, 0") is None


@pytest.mark.parametrize("text", ["6.2812E+12", "6,2812E+12", "6281200000000"])
def test_phone_that_lost_its_digits_is_not_guessed(text):
    with pytest.raises(CellError, match="phone_truncated"):
        parse_phones(text)


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("NAMA_PELANGGAN", "name"),
        ("ID", "number"),
        ("Kode Pelanggan", "number"),
        ("No. WA", "phone"),
        ("no hp", "phone"),
        ("Telepon", "phone"),
        ("Tarif Bulanan (Rp)", "price"),
        ("harga_rp", "price"),
        ("Biaya/Bulan", "price"),
        ("Iuran per bln", "price"),
        ("Jatuh\nTempo", "dueDay"),
        ("Username PPPoE", "pppUsername"),
        ("Customer Name", "name"),
        ("Password PPPoE", None),
    ],
)
def test_header_is_recognized_in_any_case_and_punctuation(header, expected):
    assert detect_column_mapping([header], [["1"]]) == [expected]


@pytest.mark.parametrize("values", [["1", "2", "3"], ["3.", "1.", "7."], ["51", "52", "53"]])
def test_no_column_that_counts_rows_is_not_the_number(values):
    assert detect_column_mapping(["No"], [values]) == [None]


@pytest.mark.parametrize("values", [["0012", "0013"], ["A1", "A2"], ["27001", "27002"]])
def test_no_column_of_codes_is_the_number(values):
    assert detect_column_mapping(["No"], [values]) == ["number"]


def test_more_specific_header_wins_its_field():
    assert detect_column_mapping(["Desa", "Area"], [["a"], ["b"]]) == [None, "area"]
