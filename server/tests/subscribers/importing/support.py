from io import BytesIO

from openpyxl import Workbook


def get_counts(result):
    """Return the created, updated and unchanged counts."""
    return result["createdCount"], result["updatedCount"], result["unchangedCount"]


def list_codes(issues):
    return [(issue["row"], issue["code"]) for issue in issues]


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    return workbook


def save_workbook(workbook):
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_xlsx(rows):
    return save_workbook(build_workbook(Pelanggan=rows))
