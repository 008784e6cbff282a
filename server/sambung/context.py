from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from sambung.auth.throttle import LoginThrottle
from sambung.clock import Clock
from sambung.config import Config
from sambung.database import Database, create_database_engine
from sambung.live_updates import LiveUpdateHub
from sambung.routers.comparisons import ComparisonStore
from sambung.routers.gateway import RouterGateway


@dataclass(frozen=True)
class AppContext:
    """The collaborators that endpoints, workflows and jobs share."""

    config: Config
    clock: Clock
    database: Database
    live_updates: LiveUpdateHub
    login_throttle: LoginThrottle
    router_gateway: RouterGateway
    router_comparisons: ComparisonStore


def create_context(config: Config, clock: Clock) -> AppContext:
    live_updates = LiveUpdateHub()
    return AppContext(
        config=config,
        clock=clock,
        database=Database(create_database_engine(config), on_commit=live_updates.publish_outbox),
        live_updates=live_updates,
        login_throttle=LoginThrottle(),
        router_gateway=RouterGateway(),
        router_comparisons=ComparisonStore(),
    )


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
