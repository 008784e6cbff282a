"""Carries out the restores that payments and voids have made due."""

from fastapi import BackgroundTasks
from sqlalchemy import select

from sambung.billing.change_events import publish_billing_change
from sambung.billing.restore_requests import (
    IS_PENDING,
    cancel_restore_unless_due,
    is_restore_due,
    record_restore_failure,
)
from sambung.context import AppContext
from sambung.models.billing import Invoice
from sambung.models.isolation import RestoreRequest
from sambung.models.subscriber import Subscriber
from sambung.routers.threads import run_outside_request_pool
from sambung.workflows.billing_router_batches import change_connections
from sambung.workflows.connection_changes import restore_subscriber

PENDING_RESTORE_ROWS = (
    select(Subscriber.id, Subscriber.router_id, Invoice.collector_id)
    .join_from(RestoreRequest, Subscriber)
    .join(Invoice, Invoice.id == RestoreRequest.invoice_id)
    .where(IS_PENDING)
    .order_by(RestoreRequest.id)
)


def restore_if_due(context: AppContext, subscriber_id: str) -> bool:
    return restore_subscriber(
        context,
        subscriber_id=subscriber_id,
        actor_id=None,
        is_still_due=lambda session: is_restore_due(
            session, subscriber_id=subscriber_id, now=context.clock.now()
        ),
    )


def run_pending_restores(context: AppContext, subscriber_id: str | None = None) -> None:
    """Try every pending restore, or only that of `subscriber_id`."""
    statement = PENDING_RESTORE_ROWS
    if subscriber_id is not None:
        statement = statement.where(RestoreRequest.subscriber_id == subscriber_id)
    with context.database.read() as session:
        rows = session.execute(statement).all()
    if not rows:
        return

    router_id_by_subscriber_id = {row.id: row.router_id for row in rows}
    result = change_connections(
        router_id_by_subscriber_id.items(), lambda row_id: restore_if_due(context, row_id)
    )

    now = context.clock.now()
    with context.database.write() as session:
        for pending_id in router_id_by_subscriber_id.keys() - result.changed_ids:
            cancel_restore_unless_due(session, subscriber_id=pending_id, now=now)
        for failed_id, error_code in result.error_code_by_subscriber_id.items():
            record_restore_failure(session, subscriber_id=failed_id, error_code=error_code, now=now)
        if result.changed_ids:
            collector_ids = [row.collector_id for row in rows if row.id in result.changed_ids]
            publish_billing_change(session, collector_ids)


def restore_after_response(tasks: BackgroundTasks, context: AppContext, subscriber_id: str) -> None:
    """Try the subscriber's pending restore, if any, once the response has been sent."""
    tasks.add_task(run_outside_request_pool(run_pending_restores), context, subscriber_id)
