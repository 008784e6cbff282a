from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from sambung.auth.dependencies import Admin, AdminOrCollector
from sambung.billing import cash
from sambung.billing.change_events import publish_billing_change
from sambung.billing.queries import cash as queries
from sambung.billing.schemas.cash import (
    CashBalancePage,
    CashBalanceQuery,
    CashBalanceResponse,
    CashReimbursementCreate,
    CashRemittanceCreate,
    CashRemittancePage,
    CashRemittanceQuery,
    CashRemittanceResponse,
)
from sambung.billing.schemas.common import BillingCorrection
from sambung.context import Context
from sambung.idempotency import Idempotent
from sambung.lookups import get_entity
from sambung.models.billing import CashRemittance
from sambung.routing import ThreadPoolRoute
from sambung.schemas import Identifier

router = APIRouter(tags=["cash"], route_class=ThreadPoolRoute)


def publish_remittance(session: Session, remittance: CashRemittance) -> CashRemittanceResponse:
    publish_billing_change(session, [remittance.collector_id])
    return queries.get_remittance_response(session, remittance.id)


@router.get("/cash-balances")
def list_cash_balances(
    query: Annotated[CashBalanceQuery, Query()], _actor: Admin, context: Context
) -> CashBalancePage:
    with context.database.read() as session:
        return queries.list_cash_balances(session, query)


@router.get("/cash-balances/{collector_id}")
def get_cash_balance(
    collector_id: Identifier, actor: AdminOrCollector, context: Context
) -> CashBalanceResponse:
    with context.database.read() as session:
        return queries.get_cash_balance_response(session, actor=actor, collector_id=collector_id)


@router.get("/cash-remittances")
def list_cash_remittances(
    query: Annotated[CashRemittanceQuery, Query()], actor: AdminOrCollector, context: Context
) -> CashRemittancePage:
    with context.database.read() as session:
        return queries.list_remittances(session, actor=actor, query=query)


@router.post("/cash-remittances", status_code=201)
def create_cash_remittance(
    body: CashRemittanceCreate, actor: Admin, context: Context, idempotent: Idempotent
) -> CashRemittanceResponse:
    """Record the counted amount of a hand-over."""

    def write_remittance(session: Session) -> CashRemittanceResponse:
        remittance = cash.record_remittance(
            session, values=body, actor_id=actor.id, now=context.clock.now()
        )
        return publish_remittance(session, remittance)

    return idempotent.write(CashRemittanceResponse, body, write_remittance)


@router.post("/cash-reimbursements", status_code=201)
def create_cash_reimbursement(
    body: CashReimbursementCreate, actor: Admin, context: Context, idempotent: Idempotent
) -> CashRemittanceResponse:
    """Record cash that the office returned to a collector whose balance is negative."""

    def write_reimbursement(session: Session) -> CashRemittanceResponse:
        remittance = cash.record_reimbursement(
            session, values=body, actor_id=actor.id, now=context.clock.now()
        )
        return publish_remittance(session, remittance)

    return idempotent.write(CashRemittanceResponse, body, write_reimbursement)


@router.post("/cash-remittances/{remittance_id}/reverse")
def reverse_cash_remittance(
    remittance_id: Identifier,
    body: BillingCorrection,
    actor: Admin,
    context: Context,
    idempotent: Idempotent,
) -> CashRemittanceResponse:
    def write_reversal(session: Session) -> CashRemittanceResponse:
        now = context.clock.now()
        remittance = get_entity(session, CashRemittance, remittance_id)
        cash.reverse_remittance(
            session, remittance=remittance, reason=body.reason, actor_id=actor.id, now=now
        )
        return publish_remittance(session, remittance)

    return idempotent.write(CashRemittanceResponse, body, write_reversal)
