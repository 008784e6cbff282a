from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sambung.errors import NotFoundError
from sambung.models.plan import Plan
from sambung.models.subscriber import Subscriber
from sambung.names import normalize_name
from sambung.pagination import fetch_page
from sambung.plans.schemas import PlanPage, PlanQuery, PlanResponse, PlanSubscriberCounts

PLAN_ROWS = select(*Plan.__table__.columns)
SUBSCRIBER_COUNT = (
    select(func.count())
    .where(Subscriber.plan_id == Plan.id, Subscriber.deleted_at.is_(None))
    .label("subscriber_count")
)


def list_plans(session: Session, query: PlanQuery) -> PlanPage:
    statement = PLAN_ROWS
    if query.search:
        statement = statement.where(
            Plan.normalized_name.contains(normalize_name(query.search), autoescape=True)
        )
    if query.active is not None:
        statement = statement.where(Plan.active == query.active)
    rows, next_cursor = fetch_page(session, statement, query, sort_key=[Plan.normalized_name])
    return PlanPage(items=rows, next_cursor=next_cursor)


def count_plan_subscribers(session: Session) -> PlanSubscriberCounts:
    rows = session.execute(select(Plan.id, SUBSCRIBER_COUNT)).all()
    return PlanSubscriberCounts(count_by_plan_id=dict(rows))


def get_plan_response(session: Session, plan_id: str) -> PlanResponse:
    row = session.execute(PLAN_ROWS.add_columns(SUBSCRIBER_COUNT).where(Plan.id == plan_id)).first()
    if row is None:
        raise NotFoundError(f"Plan {plan_id} does not exist")
    return PlanResponse.model_validate(row)
