from fastapi import APIRouter

from sambung.tickets import read_endpoints, report_endpoints, write_endpoints

router = APIRouter()
router.include_router(read_endpoints.router)
router.include_router(write_endpoints.router)
router.include_router(report_endpoints.router)
