from sqlalchemy import and_, func, or_, select
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.billing.queries.access import build_owner_condition
from sambung.billing.queries.columns import select_user_name
from sambung.billing.queries.totals import get_cash_to_remit
from sambung.billing.schemas.cash import (
    CashBalancePage,
    CashBalanceQuery,
    CashBalanceResponse,
    CashRemittancePage,
    CashRemittanceQuery,
    CashRemittanceResponse,
)
from sambung.errors import NotFoundError
from sambung.models.billing import CashAccount, CashRemittance
from sambung.models.user import Role, User
from sambung.pagination import fetch_page

LAST_REMITTED_AT = (
    select(CashRemittance.received_at)
    .where(
        CashRemittance.collector_id == User.id,
        CashRemittance.amount > 0,
        CashRemittance.reversed_at.is_(None),
    )
    .order_by(CashRemittance.received_at.desc())
    .limit(1)
    .scalar_subquery()
)
CASH_BALANCE_ROWS = select(
    User.id,
    User.normalized_name,
    User.active,
    User.id.label("collector_id"),
    User.display_name.label("collector_name"),
    func.coalesce(CashAccount.balance, 0).label("cash_balance"),
    LAST_REMITTED_AT.label("last_remitted_at"),
).outerjoin_from(User, CashAccount)
REMITTANCE_ROWS = select(
    *CashRemittance.__table__.columns,
    (CashRemittance.expected_amount - CashRemittance.amount).label("balance_after"),
    select_user_name(CashRemittance.collector_id, "collector_name"),
    select_user_name(CashRemittance.received_by, "received_by_name"),
)


def list_cash_balances(session: Session, query: CashBalanceQuery) -> CashBalancePage:
    """List the active collectors, and anyone else whose balance is not settled."""
    is_listed = (
        CashAccount.balance > 0
        if query.holding_cash
        else or_(and_(User.role == Role.COLLECTOR, User.active), CashAccount.balance != 0)
    )
    rows, next_cursor = fetch_page(
        session, CASH_BALANCE_ROWS.where(is_listed), query, sort_key=[User.normalized_name, User.id]
    )
    return CashBalancePage(
        items=rows, next_cursor=next_cursor, total_to_remit=get_cash_to_remit(session).total
    )


def get_cash_balance_response(
    session: Session, *, actor: Actor, collector_id: str
) -> CashBalanceResponse:
    row = session.execute(
        CASH_BALANCE_ROWS.where(User.id == collector_id, build_owner_condition(actor, User.id))
    ).first()
    if row is None:
        raise NotFoundError(f"User {collector_id} does not exist")
    return CashBalanceResponse.model_validate(row)


def list_remittances(
    session: Session, *, actor: Actor, query: CashRemittanceQuery
) -> CashRemittancePage:
    statement = REMITTANCE_ROWS.where(build_owner_condition(actor, CashRemittance.collector_id))
    if query.collector_id is not None:
        statement = statement.where(CashRemittance.collector_id == query.collector_id)
    rows, next_cursor = fetch_page(
        session,
        statement,
        query,
        sort_key=[CashRemittance.received_at, CashRemittance.id],
        descending=True,
    )
    return CashRemittancePage(items=rows, next_cursor=next_cursor)


def get_remittance_response(session: Session, remittance_id: str) -> CashRemittanceResponse:
    row = session.execute(REMITTANCE_ROWS.where(CashRemittance.id == remittance_id)).one()
    return CashRemittanceResponse.model_validate(row)
