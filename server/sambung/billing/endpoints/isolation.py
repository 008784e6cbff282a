from typing import Annotated

from fastapi import APIRouter, Query

from sambung.auth.dependencies import Admin
from sambung.billing.isolation_policies import check_deferral_date, update_policy
from sambung.billing.queries import isolation as queries
from sambung.billing.schemas.isolation import (
    IsolationCandidatePage,
    IsolationCandidateQuery,
    IsolationPolicyResponse,
    IsolationPolicyUpdate,
    IsolationRunCreate,
    IsolationRunPage,
    IsolationRunQuery,
    IsolationRunResult,
    IsolationSummary,
    PendingRestorePage,
)
from sambung.context import Context
from sambung.pagination import PageQuery
from sambung.routers.threads import run_outside_request_pool
from sambung.routing import ThreadPoolRoute
from sambung.schemas import Identifier
from sambung.subscribers.access import get_visible_subscriber
from sambung.workflows.automatic_isolation import run_automatic_isolation

router = APIRouter(tags=["isolation"], route_class=ThreadPoolRoute)


@router.get("/isolation/summary")
def get_isolation_summary(_actor: Admin, context: Context) -> IsolationSummary:
    with context.database.read() as session:
        return queries.get_isolation_summary(session, context.clock.now())


@router.get("/isolation/candidates")
def list_isolation_candidates(
    query: Annotated[IsolationCandidateQuery, Query()], _actor: Admin, context: Context
) -> IsolationCandidatePage:
    with context.database.read() as session:
        return queries.list_candidates(session, query=query, now=context.clock.now())


@router.get("/isolation-runs")
def list_isolation_runs(
    query: Annotated[IsolationRunQuery, Query()], _actor: Admin, context: Context
) -> IsolationRunPage:
    with context.database.read() as session:
        return queries.list_runs(session, query)


@router.post("/isolation-runs")
@run_outside_request_pool
def create_isolation_run(
    actor: Admin, context: Context, body: IsolationRunCreate | None = None
) -> IsolationRunResult:
    """Run automatic isolation now. The run continues if the client stops waiting."""
    return run_automatic_isolation(
        context, actor_id=actor.id, confirmed_count=body.confirmed_count if body else 0
    )


@router.get("/pending-restores")
def list_pending_restores(
    query: Annotated[PageQuery, Query()], _actor: Admin, context: Context
) -> PendingRestorePage:
    with context.database.read() as session:
        return queries.list_pending_restores(session, query)


@router.get("/subscribers/{subscriber_id}/isolation-policy")
def get_isolation_policy(
    subscriber_id: Identifier, actor: Admin, context: Context
) -> IsolationPolicyResponse:
    with context.database.read() as session:
        get_visible_subscriber(session, actor=actor, subscriber_id=subscriber_id)
        return queries.get_policy_response(
            session, subscriber_id=subscriber_id, now=context.clock.now()
        )


@router.patch("/subscribers/{subscriber_id}/isolation-policy")
def update_isolation_policy(
    subscriber_id: Identifier, body: IsolationPolicyUpdate, actor: Admin, context: Context
) -> IsolationPolicyResponse:
    now = context.clock.now()
    with context.database.write() as session:
        get_visible_subscriber(session, actor=actor, subscriber_id=subscriber_id)
        if body.isolation_deferred_until is not None:
            check_deferral_date(session, body.isolation_deferred_until, now)
        update_policy(session, subscriber_id=subscriber_id, values=body, actor_id=actor.id, now=now)
        return queries.get_policy_response(session, subscriber_id=subscriber_id, now=now)
