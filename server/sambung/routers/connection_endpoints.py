from fastapi import APIRouter

from sambung.auth.dependencies import Admin, AnyStaff
from sambung.context import AppContext, Context
from sambung.routers.connection_schemas import (
    ConnectionChangeResponse,
    ConnectionResponse,
    IsolateRequest,
    PppSecretCreate,
    PppSecretResponse,
    PppSecretUpdate,
    RestoreRequest,
    TerminateRequest,
)
from sambung.routers.schemas import ROUTER_CALL_RESPONSES
from sambung.routers.subscriber_links import load_subscriber
from sambung.routers.threads import run_outside_request_pool
from sambung.schemas import Identifier
from sambung.workflows import connection_changes, connection_secrets

router = APIRouter(
    prefix="/subscribers/{subscriber_id}", tags=["connections"], responses=ROUTER_CALL_RESPONSES
)


def load_change_response(context: AppContext, subscriber_id: str) -> ConnectionChangeResponse:
    return ConnectionChangeResponse.model_validate(load_subscriber(context, subscriber_id))


@router.get("/connection")
@run_outside_request_pool
def get_subscriber_connection(
    subscriber_id: Identifier, actor: AnyStaff, context: Context
) -> ConnectionResponse:
    return connection_secrets.read_connection(context, subscriber_id=subscriber_id, actor=actor)


@router.post("/isolate")
@run_outside_request_pool
def isolate_subscriber(
    subscriber_id: Identifier, actor: Admin, context: Context, body: IsolateRequest | None = None
) -> ConnectionChangeResponse:
    reason = (body or IsolateRequest()).reason
    connection_changes.isolate_subscriber(
        context, subscriber_id=subscriber_id, reason=reason, actor_id=actor.id
    )
    return load_change_response(context, subscriber_id)


@router.post("/restore")
@run_outside_request_pool
def restore_subscriber(
    subscriber_id: Identifier, actor: Admin, context: Context, body: RestoreRequest | None = None
) -> ConnectionChangeResponse:
    deferred_until = (body or RestoreRequest()).isolation_deferred_until
    connection_changes.restore_subscriber(
        context, subscriber_id=subscriber_id, actor_id=actor.id, deferred_until=deferred_until
    )
    return load_change_response(context, subscriber_id)


@router.post("/terminate")
@run_outside_request_pool
def terminate_subscriber(
    subscriber_id: Identifier, body: TerminateRequest, actor: Admin, context: Context
) -> ConnectionChangeResponse:
    connection_changes.terminate_subscriber(
        context, subscriber_id=subscriber_id, reason=body.reason, actor_id=actor.id
    )
    return load_change_response(context, subscriber_id)


@router.post("/reactivate")
@run_outside_request_pool
def reactivate_subscriber(
    subscriber_id: Identifier, actor: Admin, context: Context
) -> ConnectionChangeResponse:
    connection_changes.reactivate_subscriber(
        context, subscriber_id=subscriber_id, actor_id=actor.id
    )
    return load_change_response(context, subscriber_id)


@router.post("/secret", status_code=201)
@run_outside_request_pool
def create_ppp_secret(
    subscriber_id: Identifier, body: PppSecretCreate, actor: Admin, context: Context
) -> PppSecretResponse:
    return connection_secrets.create_secret(
        context, subscriber_id=subscriber_id, values=body, actor_id=actor.id
    )


@router.patch("/secret")
@run_outside_request_pool
def update_ppp_secret(
    subscriber_id: Identifier, body: PppSecretUpdate, actor: Admin, context: Context
) -> PppSecretResponse:
    return connection_secrets.change_profile(
        context, subscriber_id=subscriber_id, profile=body.profile, actor_id=actor.id
    )


@router.post("/secret/correct")
@run_outside_request_pool
def correct_ppp_secret(
    subscriber_id: Identifier, actor: Admin, context: Context
) -> PppSecretResponse:
    return connection_secrets.correct_secret(
        context, subscriber_id=subscriber_id, actor_id=actor.id
    )
