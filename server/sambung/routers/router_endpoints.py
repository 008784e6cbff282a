from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from sambung.auth.dependencies import Admin
from sambung.context import Context
from sambung.idempotency import Idempotent
from sambung.pagination import PageQuery
from sambung.routers import history, queries, service
from sambung.routers.connections import check_connection, connect_router, load_router
from sambung.routers.schemas import (
    ROUTER_CALL_RESPONSES,
    RouterCreate,
    RouterHistoryRange,
    RouterHistoryResponse,
    RouterOutagePage,
    RouterPage,
    RouterProfilesResponse,
    RouterQuery,
    RouterResponse,
    RouterStatusResponse,
    RouterTestRequest,
    RouterTestResponse,
    RouterUpdate,
)
from sambung.routers.threads import run_outside_request_pool
from sambung.routing import ThreadPoolRoute
from sambung.schemas import Identifier
from sambung.workflows.router_polling import read_router_status

router = APIRouter(prefix="/routers", tags=["routers"], route_class=ThreadPoolRoute)


@router.get("")
def list_routers(
    query: Annotated[RouterQuery, Query()], _actor: Admin, context: Context
) -> RouterPage:
    with context.database.read() as session:
        return queries.list_routers(session, query)


@router.post("", status_code=201)
def create_router(
    body: RouterCreate, _actor: Admin, context: Context, idempotent: Idempotent
) -> RouterResponse:
    def write_router(session: Session) -> RouterResponse:
        created_router = service.create_router(
            session,
            values=body,
            key_path=context.config.encryption_key_path,
            now=context.clock.now(),
        )
        return queries.get_router_response(session, created_router.id)

    return idempotent.write(RouterResponse, body, write_router)


@router.post("/test", responses=ROUTER_CALL_RESPONSES)
@run_outside_request_pool
def check_router_connection(
    body: RouterTestRequest, _actor: Admin, context: Context
) -> RouterTestResponse:
    return check_connection(context, body)


@router.get("/{router_id}")
def get_router(router_id: Identifier, _actor: Admin, context: Context) -> RouterResponse:
    with context.database.read() as session:
        return queries.get_router_response(session, router_id)


@router.patch("/{router_id}")
def update_router(
    router_id: Identifier, body: RouterUpdate, _actor: Admin, context: Context
) -> RouterResponse:
    with context.database.write() as session:
        service.update_router(
            session, router_id=router_id, values=body, key_path=context.config.encryption_key_path
        )
        return queries.get_router_response(session, router_id)


@router.delete("/{router_id}", status_code=204)
def delete_router(router_id: Identifier, _actor: Admin, context: Context) -> None:
    with context.database.write() as session:
        service.delete_router(session, router_id=router_id, now=context.clock.now())
    context.router_gateway.get_pool(router_id).close_idle()


@router.get("/{router_id}/status", responses=ROUTER_CALL_RESPONSES)
@run_outside_request_pool
def get_router_status(
    router_id: Identifier, _actor: Admin, context: Context
) -> RouterStatusResponse:
    return RouterStatusResponse.model_validate(read_router_status(context, router_id))


@router.get("/{router_id}/profiles", responses=ROUTER_CALL_RESPONSES)
@run_outside_request_pool
def list_router_profiles(
    router_id: Identifier, _actor: Admin, context: Context
) -> RouterProfilesResponse:
    stored_router = load_router(context, router_id)
    with connect_router(context, stored_router) as client:
        return RouterProfilesResponse(
            profiles=client.list_profiles(),
            isolation_profile=stored_router.isolation_profile,
            default_profile=stored_router.default_profile,
        )


@router.get("/{router_id}/history")
def get_router_history(
    router_id: Identifier,
    _actor: Admin,
    context: Context,
    history_range: Annotated[RouterHistoryRange, Query(alias="range")] = RouterHistoryRange.DAY,
) -> RouterHistoryResponse:
    with context.database.read() as session:
        return history.get_history(
            session, router_id=router_id, history_range=history_range, now=context.clock.now()
        )


@router.get("/{router_id}/outages")
def list_router_outages(
    router_id: Identifier, query: Annotated[PageQuery, Query()], _actor: Admin, context: Context
) -> RouterOutagePage:
    with context.database.read() as session:
        return queries.list_outages(session, router_id, query)
