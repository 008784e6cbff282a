from datetime import date
from io import BytesIO
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from sambung.subscribers.importing.xlsx_reader import (
    MAX_BUFFERED_TAG_COUNT,
    MAX_TAG_COUNT,
    MAX_UNPACKED_SIZE,
)
from tests.api_client import get_error
from tests.subscribers.importing.support import (
    build_workbook,
    build_xlsx,
    get_counts,
    list_codes,
    save_workbook,
)

SAMPLE_PATH = Path(__file__).parents[4] / "e2e" / "files" / "pelanggan.csv"
HEADER = "Nama;Alamat;Paket;Harga\n"
ROWS = "André;Jl. Melati 1, Cibiru;Home 20;200000\nBudi;Gg. Mawar;Home 20;175000\n"
CLEAN = HEADER + ROWS
FILE_VARIANTS = {
    "commas": CLEAN.replace("Jl. Melati 1, Cibiru", '"Jl. Melati 1, Cibiru"').replace(";", ","),
    "tabs": CLEAN.replace(";", "\t"),
    "byte_order_mark": CLEAN.encode("utf-8-sig"),
    "windows_1252": CLEAN.replace("\n", "\r\n").encode("cp1252"),
    "utf_16": CLEAN.encode("utf-16"),
    "title_rows": "Data pelanggan, Januari, 2027\n\nArea:;Cibiru\n" + CLEAN,
    "separator_hint": "sep=;\n" + CLEAN,
    "empty_rows": CLEAN.replace("\n", "\n;;;\n\n"),
    "total_row": CLEAN + "Jumlah pelanggan: 2;;;375000\n",
    "unlabelled_total_row": CLEAN + ";;;375000\n",
    "total_label_after_a_count": CLEAN + "2;TOTAL;;Rp375.000\n",
    "repeated_header": HEADER + ROWS.replace("\n", "\n" + HEADER),
    "subtotal_of_an_area": CLEAN + "Jumlah Dusun Cijeruk;;;375000\n",
    "abbreviated_total": CLEAN + "Jml. pelanggan;;;375000\n",
    "total_with_a_remark": CLEAN + "Total Pelanggan Aktif;;;375000\n",
    "signature": CLEAN + "\nMengetahui,\nKepala Desa\n\n\n( Asep Saepudin )\n",
    "dated_signature": CLEAN + "Bandung, 12 Januari 2027;;;\nHormat kami;;;\nAsep;;;\n",
    "two_signatures": CLEAN + "Mengetahui,;;Dibuat oleh,;\n\nAsep;;Rina;\n",
    "signature_on_each_page": HEADER + ROWS.replace("\n", "\nTtd.\nAsep\n" + HEADER),
    "remarks": CLEAN + "Catatan: harga termasuk PPN\nHalaman 1 dari 1\n",
    "column_numbers": HEADER + "(1);(2);(3);(4)\n" + ROWS,
    "two_row_header": "Nama;Alamat;Paket;\n;;Nama;Harga\n" + ROWS,
    "two_row_header_with_more_fields_below": "Nama;Data;Paket;\n;Alamat;Nama;Harga\n" + ROWS,
    "full_width_digits": CLEAN.replace("200000", "\uff12" + "\uff10" * 5),
    "padded_cells": CLEAN.replace(";", " ;\u00a0"),
    "xlsx": build_xlsx([line.split(";") for line in CLEAN.splitlines()]),
}


@pytest.mark.parametrize("variant_name", FILE_VARIANTS)
def test_file_variant_gives_the_result_of_the_clean_file(run_import, variant_name):
    result = run_import(FILE_VARIANTS[variant_name])

    rows = [(row["name"], row["address"], row["effectivePrice"]) for row in result["previewRows"]]
    assert rows == [("André", "Jl. Melati 1, Cibiru", 200_000), ("Budi", "Gg. Mawar", 175_000)]
    assert result["errors"] + result["warnings"] == []


def test_sample_file_has_one_rejected_row_and_one_warning(run_import):
    result = run_import(SAMPLE_PATH.read_bytes())

    assert get_counts(result) == (9, 0, 0)
    assert list_codes(result["errors"]) == [(13, "invalid_amount")]
    assert list_codes(result["warnings"]) == [(12, "phone_truncated")]


def test_file_of_one_column_is_read(run_import, plan):
    assert get_counts(run_import("Nama\nSiti\nBudi", defaultPlanId=plan.id)) == (2, 0, 0)


@pytest.mark.parametrize("name", ["Total Motor", "JML Motor"])
def test_business_named_total_is_not_a_total_row(import_one, name):
    assert import_one({"Nama": name})["name"] == name


def test_signature_rows_are_reported_as_skipped(run_import, plan):
    result = run_import(FILE_VARIANTS["signature"], defaultPlanId=plan.id)

    assert result["skippedRows"] == [5, 6, 9]


@pytest.mark.parametrize("name", ["TTD Cell", "Hormat Jaya", "Sumber Rejeki", "Budi, S.Pd"])
def test_name_that_resembles_a_footer_is_imported(import_one, name):
    assert import_one({"Nama": name, "Alamat": ""})["name"] == name


@pytest.mark.parametrize(
    ("content", "expected_skipped_rows"),
    [
        ("Nama;No HP\nTanda Tangan Digital;081234567890\nBudi;081234567891\n", []),
        ("Nama;Alamat\nMengetahui,;Dibuat oleh,\nAsep;Rina\nNama;Alamat\nBudi;Jl. B\n", [2, 3, 4]),
        ("Nama\nDibuat oleh: Asep\nBudi\n", [2]),
    ],
    ids=["business_named_like_a_heading", "next_page", "signer_in_the_heading"],
)
def test_subscriber_below_a_signature_heading_is_not_skipped(
    run_import, plan, content, expected_skipped_rows
):
    assert run_import(content, defaultPlanId=plan.id)["skippedRows"] == expected_skipped_rows


def test_lone_name_below_the_table_is_imported_with_a_warning(run_import, plan):
    result = run_import(CLEAN + "Asep\n", defaultPlanId=plan.id)

    assert get_counts(result) == (3, 0, 0)
    assert list_codes(result["warnings"]) == [(4, "possible_footer")]


def test_lone_name_inside_the_table_has_no_warning(run_import, plan):
    assert run_import(HEADER + "Asep\n" + ROWS, defaultPlanId=plan.id)["warnings"] == []


def test_row_shifted_by_an_unquoted_delimiter_is_rejected(run_import):
    result = run_import("Nama,Paket,Alamat,Area\nSiti,Home 20,Jl. Melati, RT 3,Cibiru")

    assert list_codes(result["errors"]) == [(2, "extra_cells")]


def test_unclosed_quote_refuses_the_file_and_names_the_row(post_import):
    response = post_import('Nama,Paket\nSiti,Home 20\n"Budi,Home 20\nAni,Home 20')

    assert (response.json()["code"], response.json()["row"]) == ("import_malformed_csv", 3)


def test_xlsx_numbers_and_dates_are_read_as_shown(run_import, list_details):
    header = ["ID", "Nama", "No HP", "Paket", "Jatuh Tempo", "Lat", "Long"]
    row = [42, "Siti", 81234567890, "Home 20", date(2027, 1, 5), -6.9312, 107.7178]
    workbook = build_workbook(Data=[header, row])
    workbook["Data"]["A2"].number_format = "00000"

    run_import(save_workbook(workbook))

    expected = {"number": "00042", "phone": "+6281234567890", "dueDay": 5, "lat": -6.9312}
    assert list_details()[0].items() >= expected.items()


def test_sheet_with_subscriber_headers_is_chosen(run_import):
    workbook = build_workbook(Rekap=[["Rekap"]], Data=[["Nama", "Paket"], ["Siti", "Home 20"]])

    result = run_import(save_workbook(workbook))

    assert (result["sheetName"], result["sheetNames"]) == ("Data", ["Rekap", "Data"])


def test_another_sheet_can_be_requested(run_import, plan, list_names):
    workbook = build_workbook(Cibiru=[["Nama"], ["Siti"]], Babakan=[["Nama"], ["Budi"]])

    run_import(save_workbook(workbook), sheetName="Babakan", defaultPlanId=plan.id)

    assert list_names() == ["Budi"]


@pytest.mark.parametrize("content", [b"", b"\n;;\n", b"Nama;Paket\n"])
def test_file_without_subscribers_is_refused(post_import, content):
    assert get_error(post_import(content)) == (422, "import_empty")


@pytest.mark.parametrize(
    "content",
    [FILE_VARIANTS["xlsx"][:900], b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(500)],
    ids=["truncated_xlsx", "xls"],
)
def test_damaged_or_unsupported_file_is_refused(post_import, content):
    assert get_error(post_import(content)) == (422, "import_unreadable")


def test_more_than_twenty_thousand_rows_are_refused(post_import):
    assert get_error(post_import("Nama\n" + "Siti\n" * 20_001)) == (413, "import_too_large")


def test_more_than_a_hundred_columns_are_refused(post_import):
    assert get_error(post_import("Nama\nSiti" + ",x" * 100)) == (413, "import_too_large")


def test_overlong_line_is_refused(post_import):
    assert get_error(post_import("Nama\nSiti" + "," * 100_000)) == (413, "import_too_large")


def test_exactly_twenty_megabytes_are_read(post_import):
    blank_lines = (b" " * 1023 + b"\n") * 20 * 1024

    response = post_import((b"Nama\nSiti\n" + blank_lines)[: 20 * 1024 * 1024])

    assert response.status_code == 200


def test_more_than_twenty_megabytes_are_refused(post_import):
    assert get_error(post_import(bytes(20 * 1024 * 1024 + 1))) == (413, "import_too_large")


@pytest.mark.parametrize(
    ("unit", "count"),
    [
        (b" ", MAX_UNPACKED_SIZE + 1),
        (b"<row></row>", MAX_TAG_COUNT // 2 + 1),
        (b"<c/>", MAX_BUFFERED_TAG_COUNT + 1),
    ],
)
def test_small_workbook_that_unpacks_past_a_limit_is_refused(post_import, unit, count):
    buffer = BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", unit * count)

    assert get_error(post_import(buffer.getvalue())) == (413, "import_too_large")


def test_broken_formula_is_not_imported_as_text(run_import):
    result = run_import(HEADER + "#REF!;Gg. Mawar;Home 20;200000\n")

    assert list_codes(result["errors"]) == [(2, "formula_error")]


def test_row_without_a_name_is_not_part_of_the_header(run_import):
    result = run_import(HEADER + ";Gg. Mawar;Home 20;200000\n")

    assert list_codes(result["errors"]) == [(2, "missing_name")]
