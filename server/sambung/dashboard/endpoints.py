from fastapi import APIRouter

from sambung.auth.dependencies import Admin
from sambung.context import Context
from sambung.dashboard import queries
from sambung.dashboard.schemas import Dashboard
from sambung.routing import ThreadPoolRoute

router = APIRouter(tags=["dashboard"], route_class=ThreadPoolRoute)


@router.get("/dashboard")
def get_dashboard(actor: Admin, context: Context) -> Dashboard:
    with context.database.read() as session:
        return queries.get_dashboard(session, actor=actor, now=context.clock.now())
