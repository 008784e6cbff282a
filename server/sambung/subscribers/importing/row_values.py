"""The column values that a row asks for, given the subscriber that it matched, if any."""

from math import isclose
from typing import Any

from sambung.models.subscriber import DEFAULT_DUE_DAY, IsolationReason, SubscriberStatus
from sambung.names import normalize_name
from sambung.subscribers.importing.cells import clean_cell, collapse_whitespace
from sambung.subscribers.importing.matching import unpad_number
from sambung.subscribers.importing.references import References
from sambung.subscribers.importing.rows import ImportRow, Issue
from sambung.subscribers.importing.schemas import ImportErrorCode, ImportField, ImportWarningCode
from sambung.subscribers.importing.snapshot import SubscriberRow

# About a centimetre: more than a coordinate loses on its way through a spreadsheet.
PIN_TOLERANCE_DEGREES = 1e-7
NEW_SUBSCRIBER_DEFAULTS: dict[str, Any] = {
    **dict.fromkeys(("phone", "address", "area", "odp", "notes"), ""),
    **dict.fromkeys(("number", "lat", "lng", "router_id", "ppp_username", "collector_id")),
    **dict.fromkeys(("custom_price", "billing_start_period")),
    "due_day": DEFAULT_DUE_DAY,
}


def resolve_references(
    row: ImportRow, stored: SubscriberRow | None, references: References, issues: list[Issue]
) -> dict[str, Any]:
    """Return the plan, router and collector IDs that `row` names, and add to `issues`."""
    lookups = (
        (
            "plan_id",
            row.plan_name,
            row.plan_name and references.find_plan_id(row.plan_name),
            Issue(ImportErrorCode.UNKNOWN_PLAN, ImportField.PLAN),
        ),
        (
            "router_id",
            row.router_name,
            references.find_router_id(row),
            Issue(ImportWarningCode.UNKNOWN_ROUTER, ImportField.ROUTER),
        ),
        (
            "collector_id",
            row.collector_name,
            row.collector_name and references.find_collector_id(row.collector_name),
            Issue(ImportWarningCode.UNKNOWN_COLLECTOR, ImportField.COLLECTOR),
        ),
    )
    values = {}
    for column_name, name, found_id, not_found_issue in lookups:
        current_id = getattr(stored, column_name) if stored else None
        current_name = references.get_name(column_name, current_id) if current_id else ""
        # The current one stays even if it is deactivated, has a namesake or differs from a default.
        if current_id and (not name or normalize_name(name) == normalize_name(current_name)):
            continue
        if found_id:
            values[column_name] = found_id
        elif name:
            issues.append(not_found_issue)
    if "plan_id" in values and not references.plans[values["plan_id"]].active:
        issues.append(Issue(ImportWarningCode.RETIRED_PLAN, ImportField.PLAN))
    return values


def get_custom_price(price: int | None, plan_price: int) -> int | None:
    return None if price == plan_price else price


def build_new_values(
    row: ImportRow, references: References, issues: list[Issue], *, next_period: str
) -> dict[str, Any]:
    values = (
        NEW_SUBSCRIBER_DEFAULTS | row.values | resolve_references(row, None, references, issues)
    )
    if ImportField.NAME not in row.cells:
        issues.append(Issue(ImportErrorCode.MISSING_NAME, ImportField.NAME))
    if ImportField.PLAN not in row.cells:
        if references.default_plan_id:
            values["plan_id"] = references.default_plan_id
        else:
            issues.append(Issue(ImportErrorCode.MISSING_PLAN, ImportField.PLAN))
    if "plan_id" in values:
        plan_price = references.plans[values["plan_id"]].monthly_price
        values["custom_price"] = get_custom_price(row.price, plan_price)
    if row.is_paid and values["billing_start_period"] is None:
        values["billing_start_period"] = next_period
    is_isolated = row.status is SubscriberStatus.ISOLATED
    return values | {
        "area": references.get_area_spelling(values["area"]),
        "status": row.status or SubscriberStatus.ACTIVE,
        "isolation_reason": IsolationReason.UNPAID if is_isolated else None,
    }


def is_equivalent(column_name: str, value: Any, stored_value: Any) -> bool:
    """Ignore the differences that reading a cell introduces."""
    if value == stored_value or stored_value is None or value is None:
        return bool(value == stored_value)
    if isinstance(value, float):
        return isclose(value, stored_value, rel_tol=0, abs_tol=PIN_TOLERANCE_DEGREES)
    if column_name == "number":
        return unpad_number(value) == unpad_number(stored_value)
    if column_name == "area":
        return normalize_name(value) == normalize_name(stored_value)
    return isinstance(value, str) and collapse_whitespace(value) == collapse_whitespace(
        clean_cell(stored_value)
    )


def build_changed_values(
    row: ImportRow, stored: SubscriberRow, references: References, issues: list[Issue]
) -> dict[str, Any]:
    values = row.values | resolve_references(row, stored, references, issues)
    plan_price = references.plans[values.get("plan_id", stored.plan_id)].monthly_price
    if row.price is not None and row.price != stored.custom_price:
        values["custom_price"] = get_custom_price(row.price, plan_price)
    if "area" in values:
        values["area"] = references.get_area_spelling(values["area"])
    if row.normalized_name not in ("", stored.normalized_name):
        issues.append(Issue(ImportWarningCode.NAME_CHANGED, ImportField.NAME))
    if row.status not in (None, stored.status):
        issues.append(Issue(ImportWarningCode.STATUS_NOT_CHANGED, ImportField.STATUS))
    return {
        name: value
        for name, value in values.items()
        if not is_equivalent(name, value, getattr(stored, name))
    }
