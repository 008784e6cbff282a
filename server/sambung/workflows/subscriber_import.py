"""A subscriber import, which also creates plans and arrears invoices."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.billing.invoices import create_arrears_invoices
from sambung.context import AppContext
from sambung.periods import add_months, format_period
from sambung.plans.schemas import PlanCreate
from sambung.plans.service import create_plans
from sambung.settings.queries import get_company_date
from sambung.subscribers.importing.planning import ImportOutcome, plan_import
from sambung.subscribers.importing.report import build_result
from sambung.subscribers.importing.rows import ImportRow, parse_rows
from sambung.subscribers.importing.schemas import ImportOptions, SubscriberImportResult
from sambung.subscribers.importing.snapshot import Snapshot, load_snapshot
from sambung.subscribers.importing.table import Table, read_table
from sambung.subscribers.importing.writing import write_subscribers


@dataclass(frozen=True)
class PreparedImport:
    options: ImportOptions
    table: Table
    rows: list[ImportRow]
    # The first billed period of a new subscriber who has paid for the current one.
    next_period: str
    snapshot: Snapshot
    outcome: ImportOutcome
    result: SubscriberImportResult


def prepare_import(
    context: AppContext, *, content: bytes, options: ImportOptions
) -> PreparedImport:
    """Parse, validate and match the file, without the write lock."""
    table = read_table(content, options)
    rows = parse_rows(table) if table.has_key_column else []
    with context.database.read() as session:
        snapshot = load_snapshot(session, rows)
        today = get_company_date(session, context.clock.now())
    next_period = add_months(format_period(today), 1)
    outcome = plan_import(rows, snapshot, options, next_period=next_period)
    result = build_result(table, outcome, dry_run=options.dry_run)
    return PreparedImport(options, table, rows, next_period, snapshot, outcome, result)


def write_import(
    session: Session, *, prepared: PreparedImport, actor: Actor, now: datetime
) -> SubscriberImportResult:
    """Store the accepted rows, matching them again if the data changed since `prepare_import`."""
    outcome, result = prepared.outcome, prepared.result
    snapshot = load_snapshot(session, prepared.rows)
    if snapshot != prepared.snapshot:
        outcome = plan_import(
            prepared.rows, snapshot, prepared.options, next_period=prepared.next_period
        )
        result = build_result(prepared.table, outcome, dry_run=False)

    new_plans = {plan.id: PlanCreate.model_validate(plan._asdict()) for plan in outcome.new_plans}
    create_plans(session, values_by_id=new_plans, now=now)
    write_subscribers(session, outcome=outcome, actor_id=actor.id, now=now)
    arrears = {row.subscriber_id: row.arrears for row in outcome.rows if row.arrears}
    create_arrears_invoices(session, amount_by_subscriber_id=arrears, now=now)
    return result
