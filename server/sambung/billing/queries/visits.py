from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.billing.queries.columns import select_user_name
from sambung.billing.schemas.visits import VisitPage, VisitQuery, VisitResponse
from sambung.models.billing import CollectionVisit
from sambung.pagination import fetch_page

RECENT_VISIT_COUNT = 10
VISIT_ROWS = select(
    *CollectionVisit.__table__.columns,
    select_user_name(CollectionVisit.visited_by, "visited_by_name"),
)
NEWEST_VISIT_FIRST = (CollectionVisit.visited_at.desc(), CollectionVisit.id.desc())


def get_visit_response(session: Session, visit_id: str) -> VisitResponse:
    row = session.execute(VISIT_ROWS.where(CollectionVisit.id == visit_id)).one()
    return VisitResponse.model_validate(row)


def list_visits(session: Session, query: VisitQuery) -> VisitPage:
    rows, next_cursor = fetch_page(
        session,
        VISIT_ROWS.where(CollectionVisit.subscriber_id == query.subscriber_id),
        query,
        sort_key=[CollectionVisit.visited_at, CollectionVisit.id],
        descending=True,
    )
    return VisitPage(items=rows, next_cursor=next_cursor)


def list_recent_visits(
    session: Session, *, subscriber_id: str, since: datetime
) -> list[VisitResponse]:
    statement = VISIT_ROWS.where(
        CollectionVisit.subscriber_id == subscriber_id, CollectionVisit.visited_at >= since
    )
    rows = session.execute(statement.order_by(*NEWEST_VISIT_FIRST).limit(RECENT_VISIT_COUNT))
    return [VisitResponse.model_validate(row) for row in rows]
