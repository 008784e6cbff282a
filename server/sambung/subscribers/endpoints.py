from typing import Annotated

from fastapi import APIRouter, File, Query
from sqlalchemy.orm import Session

from sambung.auth.dependencies import Admin, AdminOrTechnician, AnyStaff
from sambung.body_limit import MAX_IMPORT_SIZE
from sambung.capture_time import Timing
from sambung.context import Context
from sambung.errors import ImportTooLargeError
from sambung.idempotency import Idempotent
from sambung.pagination import PageQuery
from sambung.routers.threads import run_outside_request_pool
from sambung.routing import ThreadPoolRoute
from sambung.schemas import Identifier
from sambung.spreadsheets import XlsxResponse, create_xlsx_response
from sambung.subscribers import queries, service
from sambung.subscribers.export import build_subscriber_sheet
from sambung.subscribers.importing.schemas import SubscriberImportForm, SubscriberImportResult
from sambung.subscribers.schemas import (
    SubscriberAreaPage,
    SubscriberAreaQuery,
    SubscriberBulkResult,
    SubscriberBulkUpdate,
    SubscriberCounts,
    SubscriberCreate,
    SubscriberEventPage,
    SubscriberExportQuery,
    SubscriberFilter,
    SubscriberPage,
    SubscriberPinUpdate,
    SubscriberQuery,
    SubscriberResponse,
    SubscriberUpdate,
)
from sambung.workflows import subscriber_import
from sambung.workflows.subscriber_update import edit_subscriber

router = APIRouter(prefix="/subscribers", tags=["subscribers"], route_class=ThreadPoolRoute)


@router.get("")
def list_subscribers(
    query: Annotated[SubscriberQuery, Query()], actor: AnyStaff, context: Context
) -> SubscriberPage:
    with context.database.read() as session:
        return queries.list_subscribers(session, actor=actor, query=query)


@router.post("", status_code=201)
def create_subscriber(
    body: SubscriberCreate, actor: Admin, context: Context, idempotent: Idempotent
) -> SubscriberResponse:
    def write_subscriber(session: Session) -> SubscriberResponse:
        now = context.clock.now()
        subscriber = service.create_subscriber(session, values=body, actor=actor, now=now)
        return queries.get_subscriber_response(session, actor=actor, subscriber_id=subscriber.id)

    return idempotent.write(SubscriberResponse, body, write_subscriber)


@router.get("/counts")
def get_subscriber_counts(
    filters: Annotated[SubscriberFilter, Query()], actor: AnyStaff, context: Context
) -> SubscriberCounts:
    with context.database.read() as session:
        return queries.count_subscribers(session, actor=actor, filters=filters)


@router.get("/areas")
def list_subscriber_areas(
    query: Annotated[SubscriberAreaQuery, Query()], _actor: Admin, context: Context
) -> SubscriberAreaPage:
    with context.database.read() as session:
        return queries.list_areas(session, query)


@router.get("/export", response_class=XlsxResponse)
def export_subscribers(
    query: Annotated[SubscriberExportQuery, Query()], actor: Admin, context: Context
) -> XlsxResponse:
    with context.database.read() as session:
        sheet = build_subscriber_sheet(session, actor=actor, query=query)
        return create_xlsx_response(f"{sheet.name.lower()}.xlsx", [sheet])


@router.post("/import")
def import_subscribers(
    form: Annotated[SubscriberImportForm, File()],
    actor: Admin,
    context: Context,
    idempotent: Idempotent,
) -> SubscriberImportResult:
    content = form.file.file.read()
    if len(content) > MAX_IMPORT_SIZE:
        raise ImportTooLargeError(f"The file exceeds {MAX_IMPORT_SIZE} bytes")
    prepared = subscriber_import.prepare_import(context, content=content, options=form)
    if form.dry_run:
        return prepared.result

    def write_import(session: Session) -> SubscriberImportResult:
        now = context.clock.now()
        return subscriber_import.write_import(session, prepared=prepared, actor=actor, now=now)

    request_bytes = form.model_dump_json(exclude={"file"}).encode() + content
    return idempotent.write(SubscriberImportResult, request_bytes, write_import)


@router.post("/bulk-update")
def bulk_update_subscribers(
    body: SubscriberBulkUpdate, actor: Admin, context: Context, idempotent: Idempotent
) -> SubscriberBulkResult:
    def write_subscribers(session: Session) -> SubscriberBulkResult:
        now = context.clock.now()
        updated_count = service.update_subscribers(session, values=body, actor=actor, now=now)
        return SubscriberBulkResult(updated_count=updated_count)

    return idempotent.write(SubscriberBulkResult, body, write_subscribers)


@router.get("/{subscriber_id}")
def get_subscriber(
    subscriber_id: Identifier, actor: AnyStaff, context: Context
) -> SubscriberResponse:
    with context.database.read() as session:
        return queries.get_subscriber_response(session, actor=actor, subscriber_id=subscriber_id)


@router.patch("/{subscriber_id}")
@run_outside_request_pool
def update_subscriber(
    subscriber_id: Identifier, body: SubscriberUpdate, actor: Admin, context: Context
) -> SubscriberResponse:
    edit_subscriber(context, subscriber_id=subscriber_id, values=body, actor=actor)
    with context.database.read() as session:
        return queries.get_subscriber_response(session, actor=actor, subscriber_id=subscriber_id)


@router.delete("/{subscriber_id}", status_code=204)
def delete_subscriber(subscriber_id: Identifier, actor: Admin, context: Context) -> None:
    with context.database.write() as session:
        service.delete_subscriber(
            session, subscriber_id=subscriber_id, actor=actor, now=context.clock.now()
        )


@router.put("/{subscriber_id}/pin")
def correct_subscriber_pin(
    subscriber_id: Identifier,
    body: SubscriberPinUpdate,
    actor: AdminOrTechnician,
    timing: Timing,
    idempotent: Idempotent,
) -> SubscriberResponse:
    def write_pin(session: Session) -> SubscriberResponse:
        service.correct_pin(
            session,
            subscriber_id=subscriber_id,
            values=body,
            actor=actor,
            captured_at=timing.correct(body.captured_at),
            now=timing.received_at,
        )
        return queries.get_subscriber_response(session, actor=actor, subscriber_id=subscriber_id)

    return idempotent.write(SubscriberResponse, body, write_pin)


@router.get("/{subscriber_id}/events")
def list_subscriber_events(
    subscriber_id: Identifier, query: Annotated[PageQuery, Query()], actor: Admin, context: Context
) -> SubscriberEventPage:
    with context.database.read() as session:
        return queries.list_events(session, actor=actor, subscriber_id=subscriber_id, query=query)
