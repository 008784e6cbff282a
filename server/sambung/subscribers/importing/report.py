"""The response of an import or its dry run."""

from collections import Counter
from typing import Any

from sambung.phones import format_local_phone
from sambung.subscribers.importing.planning import ImportOutcome, RowOutcome
from sambung.subscribers.importing.schemas import (
    MAX_QUOTED_LENGTH,
    ImportAction,
    ImportErrorCode,
    ImportNewPlan,
    ImportPreviewRow,
    ImportRowError,
    ImportRowWarning,
    ImportWarningCode,
    SubscriberImportResult,
)
from sambung.subscribers.importing.table import Table
from sambung.subscribers.queries import convert_changes

PREVIEW_ROW_COUNT_PER_ACTION = 5


def list_issues(
    table: Table, rows: list[RowOutcome], code_type: type[ImportErrorCode | ImportWarningCode]
) -> list[dict[str, Any]]:
    header_by_field = {column.field: column.header for column in table.columns if column.field}
    issues = []
    for outcome in rows:
        for code, field in outcome.issues:
            if isinstance(code, code_type):
                text = outcome.row.cells.get(field) if field else None
                issues.append(
                    {
                        "row": outcome.row.row_number,
                        "code": code,
                        "column": header_by_field.get(field) if field else None,
                        "value": text and text[:MAX_QUOTED_LENGTH],
                    }
                )
    return issues


def build_preview_row(row: RowOutcome, outcome: ImportOutcome) -> ImportPreviewRow:
    plan = outcome.plans[row.get_value("plan_id")]
    custom_price = row.get_value("custom_price")
    return ImportPreviewRow(
        row=row.row.row_number,
        action=row.action,
        local_phone=format_local_phone(row.get_value("phone")),
        plan_name=plan.name,
        effective_price=plan.monthly_price if custom_price is None else custom_price,
        arrears=row.arrears,
        changes=convert_changes(row.description) if row.stored else [],
        **{
            name: row.get_value(name) for name in ("number", "name", "address", "due_day", "status")
        },
    )


def list_errors(table: Table, rejected_rows: list[RowOutcome]) -> list[ImportRowError]:
    if not table.has_key_column:
        code = ImportErrorCode.MISSING_NAME_COLUMN
        return [ImportRowError(row=table.header_row_number, code=code, column=None, value=None)]
    return [ImportRowError(**item) for item in list_issues(table, rejected_rows, ImportErrorCode)]


def build_result(table: Table, outcome: ImportOutcome, *, dry_run: bool) -> SubscriberImportResult:
    rows_by_action = {action: outcome.list_rows(action) for action in ImportAction}
    accepted_rows = [row for row in outcome.rows if row.action]
    count_by_plan_id = Counter(row.get_value("plan_id") for row in accepted_rows)
    arrears = [row.arrears for row in accepted_rows if row.arrears]
    return SubscriberImportResult(
        dry_run=dry_run,
        created_count=len(rows_by_action[ImportAction.CREATE]),
        updated_count=len(rows_by_action[ImportAction.UPDATE]),
        unchanged_count=len(rows_by_action[ImportAction.UNCHANGED]),
        rejected_count=len(table.rows) - len(accepted_rows),
        errors=list_errors(table, outcome.list_rows(None)),
        warnings=[
            ImportRowWarning(**item)
            for item in list_issues(table, accepted_rows, ImportWarningCode)
        ],
        sheet_name=table.sheet_name,
        sheet_names=table.sheet_names,
        header_row=table.header_row_number,
        columns=table.columns,
        ignored_columns=[item.header for item in table.columns if item.header and not item.field],
        skipped_rows=table.skipped_row_numbers,
        new_plans=[
            ImportNewPlan(**plan._asdict(), subscriber_count=count_by_plan_id[plan.id])
            for plan in outcome.new_plans
        ],
        arrears_count=len(arrears),
        arrears_total=sum(arrears),
        preview_rows=[
            build_preview_row(row, outcome)
            for rows in rows_by_action.values()
            for row in rows[:PREVIEW_ROW_COUNT_PER_ACTION]
        ],
    )
