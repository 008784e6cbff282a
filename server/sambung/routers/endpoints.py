from fastapi import APIRouter

from sambung.routers import connection_endpoints, mismatch_endpoints, router_endpoints

router = APIRouter()
router.include_router(router_endpoints.router)
router.include_router(connection_endpoints.router)
router.include_router(mismatch_endpoints.router)
router.include_router(mismatch_endpoints.comparison_router)
