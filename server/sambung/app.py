from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from sambung import health
from sambung.attendance import endpoints as attendance
from sambung.auth import endpoints as auth
from sambung.billing import endpoints as billing
from sambung.body_limit import BodyLimitMiddleware
from sambung.cache_control import NoStoreMiddleware
from sambung.context import AppContext
from sambung.dashboard import endpoints as dashboard
from sambung.error_handlers import ErrorResponse, register_error_handlers
from sambung.jobs import create_scheduler
from sambung.notifications import endpoints as notifications
from sambung.plans import endpoints as plans
from sambung.routers import endpoints as routers
from sambung.settings import endpoints as settings
from sambung.subscribers import endpoints as subscribers
from sambung.tickets import endpoints as tickets
from sambung.tracking import endpoints as tracking
from sambung.uploads import endpoints as uploads
from sambung.users import endpoints as users

API_ROUTERS = (
    health.router,
    auth.router,
    tracking.router,
    users.router,
    settings.router,
    plans.router,
    subscribers.router,
    tickets.router,
    uploads.router,
    notifications.router,
    routers.router,
    attendance.router,
    billing.router,
    dashboard.router,
)


def create_app(context: AppContext, *, run_jobs: bool = True) -> FastAPI:
    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(context)
        scheduler.start(paused=not run_jobs)
        yield
        scheduler.shutdown()
        context.database.engine.dispose()

    app = FastAPI(
        title="Sambung",
        version="1.1.0",
        lifespan=manage_lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    app.state.context = context
    register_error_handlers(app)
    app.add_middleware(GZipMiddleware, minimum_size=2000, compresslevel=1)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(BodyLimitMiddleware)
    for router in API_ROUTERS:
        app.include_router(router)
    return app
