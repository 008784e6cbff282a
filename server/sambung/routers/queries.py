from typing import Any

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from sambung.errors import NotFoundError
from sambung.models.router import Router, RouterOutage, RouterStatus
from sambung.models.subscriber import Subscriber
from sambung.names import normalize_name
from sambung.pagination import PageQuery, fetch_page
from sambung.routers.schemas import RouterOutagePage, RouterPage, RouterQuery, RouterResponse

IS_ROUTER_PRESENT = Router.deleted_at.is_(None)


def get_router(session: Session, router_id: str) -> Router:
    router = session.get(Router, router_id)
    if router is None or router.deleted_at is not None:
        raise NotFoundError(f"Router {router_id} does not exist")
    return router


def select_subscriber_count(router_id: Any) -> Select[int]:
    """A deleted subscriber has no router, so the index alone answers this."""
    return select(func.count()).where(Subscriber.router_id == router_id)


def count_subscribers(session: Session, router_id: str) -> int:
    return session.scalars(select_subscriber_count(router_id)).one()


def select_router_rows() -> Select[*tuple[Any, ...]]:
    subscriber_count = select_subscriber_count(Router.id).label("subscriber_count")
    return select(*Router.__table__.columns, subscriber_count).where(IS_ROUTER_PRESENT)


def list_routers(session: Session, query: RouterQuery) -> RouterPage:
    statement = select_router_rows()
    if query.search:
        statement = statement.where(
            Router.normalized_name.contains(normalize_name(query.search), autoescape=True)
        )
    if query.status is not None:
        statement = statement.where(Router.last_status == query.status)
    rows, next_cursor = fetch_page(session, statement, query, sort_key=[Router.normalized_name])
    totals = session.execute(
        select(
            *(
                func.count().filter(Router.last_status == status).label(f"{status}_count")
                for status in RouterStatus
            ),
            func.max(Router.last_checked_at).label("last_checked_at"),
        ).where(IS_ROUTER_PRESENT)
    ).one()
    return RouterPage(items=rows, next_cursor=next_cursor, **totals._asdict())


def get_router_response(session: Session, router_id: str) -> RouterResponse:
    row = session.execute(select_router_rows().where(Router.id == router_id)).first()
    if row is None:
        raise NotFoundError(f"Router {router_id} does not exist")
    return RouterResponse.model_validate(row)


def list_outages(session: Session, router_id: str, query: PageQuery) -> RouterOutagePage:
    get_router(session, router_id)
    rows, next_cursor = fetch_page(
        session,
        select(RouterOutage).where(RouterOutage.router_id == router_id),
        query,
        sort_key=[RouterOutage.started_at, RouterOutage.id],
        descending=True,
    )
    return RouterOutagePage(items=rows, next_cursor=next_cursor)
