from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from sambung.context import Context
from sambung.models.settings import CompanySettings
from sambung.routing import ThreadPoolRoute
from sambung.schemas import ResponseModel

router = APIRouter(tags=["health"], route_class=ThreadPoolRoute)


class Health(ResponseModel):
    # Lets the app tell a Sambung server from any other site that answers 200.
    service: Literal["sambung"] = "sambung"
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(context: Context) -> Health:
    with context.database.read() as session:
        session.execute(select(CompanySettings.id))
    return Health()
