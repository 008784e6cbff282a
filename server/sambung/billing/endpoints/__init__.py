from fastapi import APIRouter

from sambung.billing.endpoints import (
    cash,
    collection,
    invoices,
    isolation,
    payments,
    reports,
    unapplied_payments,
)

router = APIRouter()
router.include_router(invoices.router)
router.include_router(collection.router)
router.include_router(payments.router)
router.include_router(unapplied_payments.router)
router.include_router(cash.router)
router.include_router(reports.router)
router.include_router(isolation.router)
