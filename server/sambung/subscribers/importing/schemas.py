from enum import StrEnum
from typing import Annotated

from fastapi import UploadFile
from pydantic import Field, StringConstraints, TypeAdapter, ValidationError

from sambung.errors import ValidationFailedError
from sambung.models.subscriber import SubscriberStatus
from sambung.schemas import Identifier, RequestModel, ResponseModel
from sambung.subscribers.schemas import SubscriberChange

MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 100
# Of a cell that a response repeats.
MAX_QUOTED_LENGTH = 100


class ImportField(StrEnum):
    NUMBER = "number"
    NAME = "name"
    PHONE = "phone"
    ADDRESS = "address"
    AREA = "area"
    ODP = "odp"
    PLAN = "plan"
    PRICE = "price"
    DUE_DAY = "dueDay"
    BILLING_START_PERIOD = "billingStartPeriod"
    ARREARS = "arrears"
    ROUTER = "router"
    PPP_USERNAME = "pppUsername"
    COLLECTOR = "collector"
    LAT = "lat"
    LNG = "lng"
    COORDINATES = "coordinates"
    STATUS = "status"
    PAYMENT_STATUS = "paymentStatus"
    NOTES = "notes"


class ImportErrorCode(StrEnum):
    """Why a row is rejected."""

    MISSING_NAME_COLUMN = "missing_name_column"
    MISSING_NAME = "missing_name"
    MISSING_PLAN = "missing_plan"
    UNKNOWN_PLAN = "unknown_plan"
    TOO_LONG = "too_long"
    FORMULA_ERROR = "formula_error"
    EXTRA_CELLS = "extra_cells"
    NUMBER_TRUNCATED = "number_truncated"
    INVALID_AMOUNT = "invalid_amount"
    AMBIGUOUS_AMOUNT = "ambiguous_amount"
    INVALID_DUE_DAY = "invalid_due_day"
    INVALID_PERIOD = "invalid_period"
    INVALID_STATUS = "invalid_status"
    DUPLICATE_ROW = "duplicate_row"
    AMBIGUOUS_MATCH = "ambiguous_match"
    NUMBER_TAKEN = "number_taken"
    PPP_USERNAME_TAKEN = "ppp_username_taken"
    SECRET_BLOCKED = "secret_blocked"


class ImportWarningCode(StrEnum):
    """What to check in a row that is imported."""

    INVALID_PHONE = "invalid_phone"
    PHONE_TRUNCATED = "phone_truncated"
    MULTIPLE_PHONES = "multiple_phones"
    INVALID_COORDINATES = "invalid_coordinates"
    DAY_FIRST_ASSUMED = "day_first_assumed"
    UNKNOWN_ROUTER = "unknown_router"
    UNKNOWN_COLLECTOR = "unknown_collector"
    RETIRED_PLAN = "retired_plan"
    NAME_CHANGED = "name_changed"
    POSSIBLE_DUPLICATE = "possible_duplicate"
    POSSIBLE_FOOTER = "possible_footer"
    STATUS_NOT_CHANGED = "status_not_changed"
    ARREARS_ALREADY_IMPORTED = "arrears_already_imported"


class ImportAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    UNCHANGED = "unchanged"


# The field of each column in order, or None for a column to ignore.
ColumnMapping = list[ImportField | None]
COLUMN_MAPPING_ADAPTER = TypeAdapter(ColumnMapping)


class ImportOptions(RequestModel):
    dry_run: bool = False
    column_mapping: Annotated[str, StringConstraints(max_length=5000)] = Field(
        "", description="JSON array with an ImportField or null for each column"
    )
    default_plan_id: Identifier | None = None
    default_router_id: Identifier | None = None
    sheet_name: Annotated[str, StringConstraints(max_length=100)] = ""

    def parse_column_mapping(self) -> ColumnMapping | None:
        if not self.column_mapping:
            return None
        try:
            return COLUMN_MAPPING_ADAPTER.validate_json(self.column_mapping)
        except ValidationError:
            raise ValidationFailedError({"columnMapping": "invalid"}) from None


class SubscriberImportForm(ImportOptions):
    file: UploadFile


class ImportColumn(ResponseModel):
    index: int
    header: str
    sample_values: list[str]
    field: ImportField | None


class ImportRowIssue(ResponseModel):
    # The row number that a spreadsheet program shows.
    row: int
    # The column's header, or None if the issue is not in one cell.
    column: str | None
    value: str | None


class ImportRowError(ImportRowIssue):
    code: ImportErrorCode


class ImportRowWarning(ImportRowIssue):
    code: ImportWarningCode


class ImportNewPlan(ResponseModel):
    name: str
    speed_mbps: int
    monthly_price: int
    subscriber_count: int


class ImportPreviewRow(ResponseModel):
    row: int
    action: ImportAction
    # None if the number will be generated.
    number: str | None
    name: str
    local_phone: str
    address: str
    plan_name: str
    effective_price: int
    due_day: int
    status: SubscriberStatus
    arrears: int
    # Empty unless the action is an update.
    changes: list[SubscriberChange]


class SubscriberImportResult(ResponseModel):
    dry_run: bool
    created_count: int
    updated_count: int
    unchanged_count: int
    rejected_count: int
    errors: list[ImportRowError]
    warnings: list[ImportRowWarning]
    # Both are empty for a CSV file.
    sheet_name: str
    sheet_names: list[str]
    header_row: int
    columns: list[ImportColumn]
    ignored_columns: list[str]
    # Totals, remarks, signatures, repeated headers, and rows with values only in ignored columns.
    skipped_rows: list[int]
    new_plans: list[ImportNewPlan]
    arrears_count: int
    arrears_total: int
    preview_rows: list[ImportPreviewRow]
