"""A collector's round: what to collect, visits without a payment, and reminders."""

from typing import Annotated

from fastapi import APIRouter, Depends, Query
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.auth.dependencies import AdminOrCollector, require_roles
from sambung.billing.invoices import record_reminder
from sambung.billing.queries import collection as queries
from sambung.billing.queries import visits as visit_queries
from sambung.billing.queries.access import list_visible_invoice_ids
from sambung.billing.schemas.collection import CollectionAccountPage, CollectionSummary
from sambung.billing.schemas.invoices import ReminderCreate, ReminderResponse
from sambung.billing.schemas.visits import VisitCreate, VisitPage, VisitQuery, VisitResponse
from sambung.billing.visits import record_visit
from sambung.capture_time import Timing
from sambung.context import Context
from sambung.errors import NotFoundError
from sambung.idempotency import Idempotent
from sambung.models.user import Role
from sambung.pagination import PageQuery
from sambung.routing import ThreadPoolRoute
from sambung.subscribers.access import get_visible_subscriber

Collector = Annotated[Actor, Depends(require_roles(Role.COLLECTOR))]

router = APIRouter(route_class=ThreadPoolRoute)


@router.get("/collection/accounts", tags=["invoices"])
def list_collection_accounts(
    query: Annotated[PageQuery, Query()], actor: Collector, context: Context
) -> CollectionAccountPage:
    with context.database.read() as session:
        return queries.list_collection_accounts(session, collector_id=actor.id, query=query)


@router.get("/collection/summary", tags=["cash"])
def get_collection_summary(actor: Collector, context: Context) -> CollectionSummary:
    with context.database.read() as session:
        return queries.get_collection_summary(
            session, collector_id=actor.id, now=context.clock.now()
        )


@router.get("/visits", tags=["invoices"])
def list_visits(
    query: Annotated[VisitQuery, Query()], actor: AdminOrCollector, context: Context
) -> VisitPage:
    with context.database.read() as session:
        get_visible_subscriber(session, actor=actor, subscriber_id=query.subscriber_id)
        return visit_queries.list_visits(session, query)


@router.post("/visits", status_code=201, tags=["invoices"])
def create_visit(
    body: VisitCreate, actor: AdminOrCollector, timing: Timing, idempotent: Idempotent
) -> VisitResponse:
    def write_visit(session: Session) -> VisitResponse:
        get_visible_subscriber(session, actor=actor, subscriber_id=body.subscriber_id)
        visit = record_visit(session, values=body, actor_id=actor.id, timing=timing)
        return visit_queries.get_visit_response(session, visit.id)

    return idempotent.write(VisitResponse, body, write_visit)


@router.post("/reminders", status_code=201, tags=["invoices"])
def create_reminder(
    body: ReminderCreate, actor: AdminOrCollector, timing: Timing, idempotent: Idempotent
) -> ReminderResponse:
    """Record that one message covered `invoiceIds`. Invoices of other collectors are ignored."""

    def write_reminder(session: Session) -> ReminderResponse:
        invoice_ids = list_visible_invoice_ids(session, actor=actor, invoice_ids=body.invoice_ids)
        if not invoice_ids:
            raise NotFoundError("None of invoiceIds exists")
        reminded_at = timing.correct(body.captured_at)
        record_reminder(session, invoice_ids=invoice_ids, reminded_at=reminded_at)
        return ReminderResponse(invoice_ids=invoice_ids, reminded_at=reminded_at)

    return idempotent.write(ReminderResponse, body, write_reminder)
