from io import BytesIO

import pytest
from openpyxl import load_workbook

from sambung.spreadsheets import Sheet, create_xlsx_response


def write_and_read_cell(value):
    response = create_xlsx_response("test.xlsx", [Sheet("Test", ["Header"], [[value]])])
    return load_workbook(BytesIO(response.body))["Test"]["A2"]


@pytest.mark.parametrize("text", ["=1+1", "{=1+1}", "081234567890", "http://127.0.0.1/"])
def test_text_stays_text(text):
    cell = write_and_read_cell(text)

    assert (cell.data_type, cell.value, cell.hyperlink) == ("s", text, None)


def test_amount_is_a_number():
    assert write_and_read_cell(200_000).value == 200_000
