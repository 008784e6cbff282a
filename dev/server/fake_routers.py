from fastapi import APIRouter

from sambung.context import AppContext


def start_fake_routers(context: AppContext) -> APIRouter:
    """Start a fake for each router in the database, and return the endpoints that control them."""
    return APIRouter(prefix="/dev/routers")
