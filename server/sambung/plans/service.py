from collections.abc import Mapping
from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from sambung.lookups import get_entity
from sambung.models.plan import Plan
from sambung.models.subscriber import Subscriber
from sambung.names import normalize_name
from sambung.plans.errors import PlanInUseError, PlanNameTakenError
from sambung.plans.schemas import PlanCreate, PlanUpdate


def set_plan_name(session: Session, plan: Plan, name: str) -> None:
    normalized_name = normalize_name(name)
    is_taken = exists().where(Plan.normalized_name == normalized_name, Plan.id != plan.id)
    if session.scalar(select(is_taken)):
        raise PlanNameTakenError(f"A plan named {name!r} already exists")
    plan.name = name
    plan.normalized_name = normalized_name


def create_plan(session: Session, *, values: PlanCreate, now: datetime) -> Plan:
    plan = Plan(speed_mbps=values.speed_mbps, monthly_price=values.monthly_price, created_at=now)
    set_plan_name(session, plan, values.name)
    session.add(plan)
    session.flush()
    return plan


def create_plans(
    session: Session, *, values_by_id: Mapping[str, PlanCreate], now: datetime
) -> None:
    """Insert plans whose names the caller has found to be free."""
    session.add_all(
        Plan(
            id=plan_id,
            normalized_name=normalize_name(values.name),
            created_at=now,
            **values.model_dump(),
        )
        for plan_id, values in values_by_id.items()
    )
    session.flush()


def update_plan(session: Session, *, plan_id: str, values: PlanUpdate) -> None:
    plan = get_entity(session, Plan, plan_id)
    changes = values.get_changes()
    if "name" in changes:
        set_plan_name(session, plan, changes.pop("name"))
    for attribute_name, value in changes.items():
        setattr(plan, attribute_name, value)


def delete_plan(session: Session, *, plan_id: str) -> None:
    plan = get_entity(session, Plan, plan_id)
    if session.scalar(select(exists().where(Subscriber.plan_id == plan_id))):
        raise PlanInUseError(f"Plan {plan_id} has subscribers; set active to false instead")
    session.delete(plan)
