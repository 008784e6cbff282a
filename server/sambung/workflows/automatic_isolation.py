"""One run of automatic isolation, scheduled or started by an administrator."""

from collections import Counter

from sqlalchemy import select

from sambung.billing import isolation_runs
from sambung.billing.change_events import publish_billing_change, publish_bulk_billing_change
from sambung.billing.isolation_rules import (
    build_candidate_condition,
    is_isolation_due,
    requires_confirmation,
)
from sambung.billing.monthly_invoices import IS_ACTIVE, count_subscribers
from sambung.billing.queries.isolation import list_failures
from sambung.billing.schemas.isolation import IsolationRunResult
from sambung.context import AppContext
from sambung.models.subscriber import IsolationReason, Subscriber
from sambung.settings.queries import get_company_settings
from sambung.workflows.billing_router_batches import change_connections
from sambung.workflows.connection_changes import isolate_subscriber


def isolate_if_due(context: AppContext, *, subscriber_id: str, actor_id: str | None) -> bool:
    return isolate_subscriber(
        context,
        subscriber_id=subscriber_id,
        reason=IsolationReason.UNPAID,
        actor_id=actor_id,
        is_still_due=lambda session: is_isolation_due(
            session, subscriber_id=subscriber_id, now=context.clock.now()
        ),
    )


def run_automatic_isolation(
    context: AppContext, *, actor_id: str | None, confirmed_count: int = 0
) -> IsolationRunResult:
    now = context.clock.now()
    with context.database.read() as session:
        if not get_company_settings(session).automatic_isolation_enabled:
            return IsolationRunResult(status="disabled")
        is_due = build_candidate_condition(session, now, is_skipped=False)
        subscribers = session.execute(
            select(Subscriber.id, Subscriber.router_id).where(is_due)
        ).all()
        active_count = count_subscribers(session, IS_ACTIVE)

    due_count = len(subscribers)
    is_held = due_count > confirmed_count and requires_confirmation(
        due_count=due_count, active_count=active_count
    )
    with context.database.write() as session:
        run = isolation_runs.start_run(
            session, due_count=due_count, is_held=is_held, actor_id=actor_id, now=now
        )
        publish_billing_change(session)
    if is_held:
        return IsolationRunResult(status="held", due_count=due_count)

    result = change_connections(
        subscribers,
        lambda subscriber_id: isolate_if_due(
            context, subscriber_id=subscriber_id, actor_id=actor_id
        ),
    )
    isolated_count = len(result.changed_ids)
    failure_counts = Counter(result.error_code_by_subscriber_id.values())
    with context.database.write() as session:
        isolation_runs.complete_run(
            session, run_id=run.id, isolated_count=isolated_count, failure_counts=failure_counts
        )
        if isolated_count:
            publish_bulk_billing_change(session)
        else:
            publish_billing_change(session)
    return IsolationRunResult(
        status="completed",
        due_count=due_count,
        isolated_count=isolated_count,
        failures=list_failures(failure_counts),
    )
