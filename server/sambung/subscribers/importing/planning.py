"""Decides what each row does. It reads only a snapshot, so it runs outside any transaction."""

from dataclasses import dataclass, field
from typing import Any

from sambung.models.base import generate_id
from sambung.subscribers.changes import describe_changes, unlinks_blocked_secret
from sambung.subscribers.importing.matching import (
    Identity,
    Matches,
    build_identity,
    find_repeated_rows,
    match_rows,
)
from sambung.subscribers.importing.references import References
from sambung.subscribers.importing.row_values import build_changed_values, build_new_values
from sambung.subscribers.importing.rows import ImportRow, Issue, has_error
from sambung.subscribers.importing.schemas import (
    ImportAction,
    ImportErrorCode,
    ImportField,
    ImportOptions,
    ImportWarningCode,
)
from sambung.subscribers.importing.snapshot import PlanRecord, Snapshot, SubscriberRow


@dataclass
class RowOutcome:
    row: ImportRow
    subscriber_id: str
    stored: SubscriberRow | None
    issues: list[Issue]
    # Every column of a new subscriber, or the changed columns of a stored one.
    values: dict[str, Any] = field(default_factory=dict)
    # For `SubscriberEvent.changes`.
    description: dict[str, list[Any]] = field(default_factory=dict)
    arrears: int = 0
    # None if the row is rejected.
    action: ImportAction | None = None

    def get_value(self, column_name: str) -> Any:
        """Return the value that the subscriber has after the import."""
        if column_name in self.values:
            return self.values[column_name]
        return getattr(self.stored, column_name, None)


@dataclass(frozen=True)
class ImportOutcome:
    rows: list[RowOutcome]
    plans: dict[str, PlanRecord]
    new_plans: list[PlanRecord]

    def list_rows(self, action: ImportAction | None) -> list[RowOutcome]:
        return [row for row in self.rows if row.action is action]


def build_row_identity(row: ImportRow, references: References) -> Identity:
    plan_id = (
        references.find_plan_id(row.plan_name) if row.plan_name else references.default_plan_id
    )
    return build_identity(
        row.values | {"router_id": references.find_router_id(row), "plan_id": plan_id}
    )


def list_match_issues(row: ImportRow, matches: Matches, repeated_rows: set[int]) -> list[Issue]:
    if row.row_number in repeated_rows:
        key_field = ImportField.NUMBER if "number" in row.values else ImportField.NAME
        return [Issue(ImportErrorCode.DUPLICATE_ROW, key_field)]
    if row.row_number in matches.ambiguous_rows:
        return [Issue(ImportErrorCode.AMBIGUOUS_MATCH, ImportField.NAME)]
    if row.row_number in matches.possible_duplicate_rows:
        return [Issue(ImportWarningCode.POSSIBLE_DUPLICATE, ImportField.NAME)]
    return []


def match_outcomes(
    rows: list[ImportRow], snapshot: Snapshot, references: References
) -> list[RowOutcome]:
    # Invalid rows take part too, or another row could be matched to their subscriber.
    identities = {row.row_number: build_row_identity(row, references) for row in rows if row.values}
    repeated_rows = find_repeated_rows(identities)
    matches = match_rows(
        {key: identity for key, identity in identities.items() if key not in repeated_rows},
        {key: build_identity(stored._asdict()) for key, stored in snapshot.subscribers.items()},
    )
    outcomes = []
    for row in rows:
        subscriber_id = matches.subscriber_id_by_row.get(row.row_number) or generate_id()
        issues = row.issues + list_match_issues(row, matches, repeated_rows)
        outcomes.append(
            RowOutcome(row, subscriber_id, snapshot.subscribers.get(subscriber_id), issues)
        )
    return outcomes


def check_number(outcome: RowOutcome, snapshot: Snapshot) -> None:
    owner_id = snapshot.owner_id_by_number.get(outcome.values.get("number") or "")
    if owner_id not in (None, outcome.subscriber_id):
        outcome.issues.append(Issue(ImportErrorCode.NUMBER_TAKEN, ImportField.NUMBER))


def claim_secret(outcome: RowOutcome, owner_id_by_secret: dict[tuple[str, str], str]) -> None:
    """Reserve the row's router and PPP username, and release those that it had."""
    stored = outcome.stored
    secret = (outcome.get_value("router_id"), outcome.get_value("ppp_username"))
    if stored and unlinks_blocked_secret(stored, outcome.values):
        cell_field = (
            ImportField.ROUTER if "router_id" in outcome.values else ImportField.PPP_USERNAME
        )
        outcome.issues.append(Issue(ImportErrorCode.SECRET_BLOCKED, cell_field))
    elif owner_id_by_secret.get(secret) not in (None, outcome.subscriber_id):
        outcome.issues.append(Issue(ImportErrorCode.PPP_USERNAME_TAKEN, ImportField.PPP_USERNAME))
    elif all(secret) and not has_error(outcome.issues):
        if stored:
            owner_id_by_secret.pop((stored.router_id, stored.ppp_username), None)
        owner_id_by_secret[secret] = outcome.subscriber_id


def accept_row(outcome: RowOutcome, snapshot: Snapshot, references: References) -> None:
    if outcome.stored:
        outcome.description = describe_changes(outcome.stored, outcome.values, references.get_name)
    imported_arrears = snapshot.imported_arrears_by_subscriber_id.get(outcome.subscriber_id)
    if outcome.row.arrears and imported_arrears is None:
        outcome.arrears = outcome.row.arrears
        outcome.description["arrears"] = [None, outcome.arrears]
    elif outcome.row.arrears not in (0, imported_arrears):
        outcome.issues.append(
            Issue(ImportWarningCode.ARREARS_ALREADY_IMPORTED, ImportField.ARREARS)
        )
    if outcome.stored is None:
        outcome.action = ImportAction.CREATE
    else:
        outcome.action = ImportAction.UPDATE if outcome.description else ImportAction.UNCHANGED


def plan_import(
    rows: list[ImportRow], snapshot: Snapshot, options: ImportOptions, *, next_period: str
) -> ImportOutcome:
    references = References(snapshot, [row for row in rows if not has_error(row.issues)], options)
    outcomes = match_outcomes(rows, snapshot, references)
    owner_id_by_secret = {
        (stored.router_id, stored.ppp_username): stored.id
        for stored in snapshot.subscribers.values()
        if stored.router_id and stored.ppp_username
    }
    # Updates come first, as in the write, so a new subscriber can take a username they release.
    for outcome in sorted(outcomes, key=lambda item: item.stored is None):
        row, stored, issues = outcome.row, outcome.stored, outcome.issues
        if has_error(issues):
            continue
        if stored:
            outcome.values = build_changed_values(row, stored, references, issues)
        else:
            outcome.values = build_new_values(row, references, issues, next_period=next_period)
        check_number(outcome, snapshot)
        claim_secret(outcome, owner_id_by_secret)
        if not has_error(issues):
            accept_row(outcome, snapshot, references)

    plan_ids = dict.fromkeys(item.get_value("plan_id") for item in outcomes if item.action)
    new_plans = [references.plans[item] for item in plan_ids if item not in snapshot.plans]
    return ImportOutcome(outcomes, references.plans, new_plans)
