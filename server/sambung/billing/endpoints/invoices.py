from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query
from sqlalchemy.orm import Session

from sambung.auth.dependencies import Admin, AdminOrCollector
from sambung.billing import invoices, monthly_invoices
from sambung.billing.change_events import publish_billing_change, publish_bulk_billing_change
from sambung.billing.queries import invoice_list, totals
from sambung.billing.queries import invoices as queries
from sambung.billing.queries.access import get_invoiceable_subscriber
from sambung.billing.schemas.common import BillingCorrection
from sambung.billing.schemas.invoices import (
    AdvanceInvoiceCreate,
    InvoiceCreate,
    InvoiceDetail,
    InvoiceGeneration,
    InvoiceGenerationPreview,
    InvoiceGenerationResult,
    InvoicePage,
    InvoiceQuery,
    InvoiceReassignment,
    InvoiceReassignmentResult,
    InvoiceSummary,
    InvoiceUpdate,
)
from sambung.context import Context
from sambung.idempotency import Idempotent
from sambung.lookups import get_entity
from sambung.models.billing import Invoice
from sambung.models.user import Role
from sambung.periods import format_period
from sambung.routing import ThreadPoolRoute
from sambung.schemas import Identifier, Period
from sambung.settings.queries import get_company_date
from sambung.subscribers.access import get_visible_subscriber
from sambung.workflows.invoice_reassignment import reassign_collection
from sambung.workflows.payment_restores import restore_after_response

router = APIRouter(prefix="/invoices", tags=["invoices"], route_class=ThreadPoolRoute)


@router.get("")
def list_invoices(
    query: Annotated[InvoiceQuery, Query()], actor: AdminOrCollector, context: Context
) -> InvoicePage:
    with context.database.read() as session:
        return invoice_list.list_invoices(
            session, actor=actor, query=query, now=context.clock.now()
        )


@router.get("/summary")
def get_invoice_summary(actor: AdminOrCollector, context: Context) -> InvoiceSummary:
    with context.database.read() as session:
        return totals.get_invoice_summary(session, actor=actor, now=context.clock.now())


@router.get("/generation-preview")
def preview_invoice_generation(
    period: Period, _actor: Admin, context: Context
) -> InvoiceGenerationPreview:
    with context.database.read() as session:
        return monthly_invoices.preview_generation(session, period=period, now=context.clock.now())


@router.post("/generate")
def generate_invoices(
    body: InvoiceGeneration, actor: Admin, context: Context, idempotent: Idempotent
) -> InvoiceGenerationResult:
    def write_invoices(session: Session) -> InvoiceGenerationResult:
        publish_bulk_billing_change(session)
        return monthly_invoices.generate_invoices(
            session, period=body.period, actor_id=actor.id, now=context.clock.now()
        )

    return idempotent.write(InvoiceGenerationResult, body, write_invoices)


@router.post("", status_code=201)
def create_invoice(
    body: InvoiceCreate, actor: Admin, context: Context, idempotent: Idempotent
) -> InvoiceDetail:
    """Add a one-off invoice."""

    def write_invoice(session: Session) -> InvoiceDetail:
        now = context.clock.now()
        subscriber = get_visible_subscriber(session, actor=actor, subscriber_id=body.subscriber_id)
        invoice = invoices.create_one_off_invoice(
            session, subscriber=subscriber, values=body, now=now
        )
        publish_billing_change(session, [invoice.collector_id])
        return queries.get_invoice_detail(session, actor=actor, invoice_id=invoice.id, now=now)

    return idempotent.write(InvoiceDetail, body, write_invoice)


@router.post("/advance", status_code=201)
def create_advance_invoice(
    body: AdvanceInvoiceCreate, actor: AdminOrCollector, context: Context, idempotent: Idempotent
) -> InvoiceDetail:
    """Add the monthly invoice of one subscriber who pays ahead."""

    def write_invoice(session: Session) -> InvoiceDetail:
        now = context.clock.now()
        subscriber = get_invoiceable_subscriber(
            session,
            actor=actor,
            subscriber_id=body.subscriber_id,
            current_period=format_period(get_company_date(session, now)),
        )
        invoice = monthly_invoices.create_advance_invoice(
            session, subscriber=subscriber, period=body.period, now=now
        )
        if actor.role is Role.COLLECTOR:
            invoices.reassign_invoice(session, invoice=invoice, collector_id=actor.id)
        publish_billing_change(session, [invoice.collector_id])
        return queries.get_invoice_detail(session, actor=actor, invoice_id=invoice.id, now=now)

    return idempotent.write(InvoiceDetail, body, write_invoice)


@router.post("/reassign")
def reassign_invoices(
    body: InvoiceReassignment, actor: Admin, context: Context, idempotent: Idempotent
) -> InvoiceReassignmentResult:
    def write_assignments(session: Session) -> InvoiceReassignmentResult:
        publish_bulk_billing_change(session)
        return reassign_collection(session, values=body, actor=actor, now=context.clock.now())

    return idempotent.write(InvoiceReassignmentResult, body, write_assignments)


@router.get("/{invoice_id}")
def get_invoice(invoice_id: Identifier, actor: AdminOrCollector, context: Context) -> InvoiceDetail:
    with context.database.read() as session:
        return queries.get_invoice_detail(
            session, actor=actor, invoice_id=invoice_id, now=context.clock.now()
        )


@router.patch("/{invoice_id}")
def update_invoice(
    invoice_id: Identifier, body: InvoiceUpdate, actor: Admin, context: Context
) -> InvoiceDetail:
    with context.database.write() as session:
        invoice = get_entity(session, Invoice, invoice_id)
        publish_billing_change(session, [invoice.collector_id, body.collector_id])
        invoices.reassign_invoice(session, invoice=invoice, collector_id=body.collector_id)
        return queries.get_invoice_detail(
            session, actor=actor, invoice_id=invoice_id, now=context.clock.now()
        )


@router.post("/{invoice_id}/void")
def void_invoice(
    invoice_id: Identifier,
    body: BillingCorrection,
    actor: Admin,
    context: Context,
    idempotent: Idempotent,
    tasks: BackgroundTasks,
) -> InvoiceDetail:
    def write_void(session: Session) -> InvoiceDetail:
        now = context.clock.now()
        invoice = get_entity(session, Invoice, invoice_id)
        invoices.void_invoice(
            session, invoice=invoice, reason=body.reason, actor_id=actor.id, now=now
        )
        publish_billing_change(session, [invoice.collector_id])
        return queries.get_invoice_detail(session, actor=actor, invoice_id=invoice_id, now=now)

    detail = idempotent.write(InvoiceDetail, body, write_void)
    if detail.is_restore_pending:
        restore_after_response(tasks, context, detail.subscriber_id)
    return detail
