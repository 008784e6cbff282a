"""A reassignment of invoices, which can give their subscribers the same collector."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.billing.invoices import (
    build_reassignment_conditions,
    check_collector,
    reassign_invoices,
)
from sambung.billing.schemas.invoices import InvoiceReassignment, InvoiceReassignmentResult
from sambung.models.billing import Invoice
from sambung.subscribers.service import set_missing_collectors


def reassign_collection(
    session: Session, *, values: InvoiceReassignment, actor: Actor, now: datetime
) -> InvoiceReassignmentResult:
    subscriber_count = 0
    # Comes first, because a reassigned invoice may no longer match the filters.
    if values.assign_subscribers and values.collector_id is not None:
        check_collector(session, values.collector_id)
        subscriber_ids = select(Invoice.subscriber_id).where(*build_reassignment_conditions(values))
        subscriber_count = set_missing_collectors(
            session,
            subscriber_ids=subscriber_ids,
            collector_id=values.collector_id,
            actor=actor,
            now=now,
        )
    return InvoiceReassignmentResult(
        reassigned_count=reassign_invoices(session, values),
        assigned_subscriber_count=subscriber_count,
    )
