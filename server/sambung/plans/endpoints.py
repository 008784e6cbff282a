from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from sambung.auth.dependencies import Admin
from sambung.context import Context
from sambung.idempotency import Idempotent
from sambung.plans import queries, service
from sambung.plans.schemas import (
    PlanCreate,
    PlanPage,
    PlanQuery,
    PlanResponse,
    PlanSubscriberCounts,
    PlanUpdate,
)
from sambung.routing import ThreadPoolRoute
from sambung.schemas import Identifier

router = APIRouter(prefix="/plans", tags=["plans"], route_class=ThreadPoolRoute)


@router.get("")
def list_plans(query: Annotated[PlanQuery, Query()], _actor: Admin, context: Context) -> PlanPage:
    with context.database.read() as session:
        return queries.list_plans(session, query)


@router.get("/subscriber-counts")
def get_plan_subscriber_counts(_actor: Admin, context: Context) -> PlanSubscriberCounts:
    with context.database.read() as session:
        return queries.count_plan_subscribers(session)


@router.post("", status_code=201)
def create_plan(
    body: PlanCreate, _actor: Admin, context: Context, idempotent: Idempotent
) -> PlanResponse:
    def write_plan(session: Session) -> PlanResponse:
        plan = service.create_plan(session, values=body, now=context.clock.now())
        return queries.get_plan_response(session, plan.id)

    return idempotent.write(PlanResponse, body, write_plan)


@router.get("/{plan_id}")
def get_plan(plan_id: Identifier, _actor: Admin, context: Context) -> PlanResponse:
    with context.database.read() as session:
        return queries.get_plan_response(session, plan_id)


@router.patch("/{plan_id}")
def update_plan(
    plan_id: Identifier, body: PlanUpdate, _actor: Admin, context: Context
) -> PlanResponse:
    with context.database.write() as session:
        service.update_plan(session, plan_id=plan_id, values=body)
        return queries.get_plan_response(session, plan_id)


@router.delete("/{plan_id}", status_code=204)
def delete_plan(plan_id: Identifier, _actor: Admin, context: Context) -> None:
    with context.database.write() as session:
        service.delete_plan(session, plan_id=plan_id)
