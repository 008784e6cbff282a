from typing import Annotated

from fastapi import APIRouter, Query

from sambung.auth.dependencies import Admin
from sambung.context import Context
from sambung.idempotency import Idempotent
from sambung.routers.connections import load_router
from sambung.routers.mismatch_list import list_mismatches
from sambung.routers.mismatch_schemas import (
    RouterMismatchPage,
    RouterMismatchQuery,
    SecretImportRequest,
    SecretImportResponse,
    SecretLinkRequest,
)
from sambung.routers.mismatches import read_inventory
from sambung.routers.schemas import ROUTER_CALL_RESPONSES
from sambung.routers.threads import run_outside_request_pool
from sambung.routing import ThreadPoolRoute
from sambung.schemas import Identifier
from sambung.workflows.router_secret_import import import_secrets, link_secret

router = APIRouter(
    prefix="/routers/{router_id}", tags=["connections"], responses=ROUTER_CALL_RESPONSES
)
# It has no tag, because its mutation changes no data that the app would have to read again.
comparison_router = APIRouter(route_class=ThreadPoolRoute)


@comparison_router.delete("/routers/{router_id}/comparison", status_code=204)
def discard_router_comparison(router_id: Identifier, _actor: Admin, context: Context) -> None:
    """Make the next request for the router's mismatches read its secrets again."""
    load_router(context, router_id)
    context.router_comparisons.invalidate(router_id)


@router.get("/mismatches")
@run_outside_request_pool
def list_router_mismatches(
    router_id: Identifier,
    query: Annotated[RouterMismatchQuery, Query()],
    _actor: Admin,
    context: Context,
) -> RouterMismatchPage:
    return list_mismatches(context, router_id, query)


@router.post("/secrets/link", status_code=204)
@run_outside_request_pool
def link_ppp_secret(
    router_id: Identifier, body: SecretLinkRequest, actor: Admin, context: Context
) -> None:
    link_secret(context, router_id=router_id, values=body, actor=actor)


@router.post("/secrets/import", status_code=201)
@run_outside_request_pool
def import_ppp_secrets(
    router_id: Identifier,
    body: SecretImportRequest,
    actor: Admin,
    context: Context,
    idempotent: Idempotent,
) -> SecretImportResponse:
    inventory = read_inventory(context, router_id)
    return idempotent.write(
        SecretImportResponse,
        body,
        lambda session: import_secrets(
            session, inventory=inventory, values=body, actor=actor, now=context.clock.now()
        ),
    )
