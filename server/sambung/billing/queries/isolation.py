from collections.abc import Mapping
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sambung.billing.grace_period import has_invoice_past_grace
from sambung.billing.isolation_rules import (
    build_candidate_condition,
    build_skip_reason,
    requires_confirmation,
)
from sambung.billing.monthly_invoices import IS_ACTIVE, count_subscribers
from sambung.billing.queries.columns import select_user_name
from sambung.billing.queries.totals import count_pending_restores
from sambung.billing.restore_requests import IS_PENDING, has_pending_restore
from sambung.billing.schemas.isolation import (
    IsolationCandidatePage,
    IsolationCandidateQuery,
    IsolationFailure,
    IsolationPolicyResponse,
    IsolationRunPage,
    IsolationRunQuery,
    IsolationSummary,
    PendingRestorePage,
)
from sambung.models.billing import OUTSTANDING_STATUSES, Invoice
from sambung.models.isolation import IsolationPolicy, IsolationRun, RestoreRequest
from sambung.models.router import Router
from sambung.models.subscriber import Subscriber
from sambung.pagination import PageQuery, fetch_page
from sambung.settings.queries import get_company_date, get_company_settings
from sambung.subscribers.queries import OUTSTANDING_BALANCE

OLDEST_DUE_DATE = (
    select(func.min(Invoice.due_date))
    .where(Invoice.subscriber_id == Subscriber.id, Invoice.status.in_(OUTSTANDING_STATUSES))
    .scalar_subquery()
)
RUN_ROWS = select(
    *IsolationRun.__table__.columns, select_user_name(IsolationRun.started_by, "started_by_name")
)


def get_policy_response(
    session: Session, *, subscriber_id: str, now: datetime
) -> IsolationPolicyResponse:
    policy = session.get(IsolationPolicy, subscriber_id)
    deferred_until = policy.deferred_until if policy else None
    is_deferred = deferred_until is not None and deferred_until >= get_company_date(session, now)
    return IsolationPolicyResponse(
        isolation_exempt=policy is not None and policy.is_exempt,
        isolation_deferred_until=deferred_until if is_deferred else None,
        is_past_grace_period=has_invoice_past_grace(session, subscriber_id=subscriber_id, now=now),
        is_restore_pending=has_pending_restore(session, subscriber_id),
        automatic_isolation_enabled=get_company_settings(session).automatic_isolation_enabled,
    )


def list_candidates(
    session: Session, *, query: IsolationCandidateQuery, now: datetime
) -> IsolationCandidatePage:
    today = get_company_date(session, now)
    deferred_until = select(IsolationPolicy.deferred_until).where(
        IsolationPolicy.subscriber_id == Subscriber.id, IsolationPolicy.deferred_until >= today
    )
    statement = select(
        Subscriber.id,
        Subscriber.name,
        Subscriber.normalized_name,
        Subscriber.number,
        Subscriber.area,
        OUTSTANDING_BALANCE.label("balance"),
        OLDEST_DUE_DATE.label("oldest_due_date"),
        build_skip_reason(today).label("skip_reason"),
        deferred_until.scalar_subquery().label("isolation_deferred_until"),
    ).where(build_candidate_condition(session, now, is_skipped=query.skipped))
    rows, next_cursor = fetch_page(
        session, statement, query, sort_key=[Subscriber.normalized_name, Subscriber.id]
    )
    return IsolationCandidatePage(items=rows, next_cursor=next_cursor)


def list_failures(failure_counts: Mapping[str, int]) -> list[IsolationFailure]:
    return [
        IsolationFailure(code=code, count=count) for code, count in sorted(failure_counts.items())
    ]


def list_runs(session: Session, query: IsolationRunQuery) -> IsolationRunPage:
    statement = RUN_ROWS.where(IsolationRun.status == query.status) if query.status else RUN_ROWS
    rows, next_cursor = fetch_page(
        session,
        statement,
        query,
        sort_key=[IsolationRun.started_at, IsolationRun.id],
        descending=True,
    )
    items = [row._asdict() | {"failures": list_failures(row.failure_counts)} for row in rows]
    return IsolationRunPage(items=items, next_cursor=next_cursor)


def get_isolation_summary(session: Session, now: datetime) -> IsolationSummary:
    is_due = build_candidate_condition(session, now, is_skipped=False)
    is_skipped = build_candidate_condition(session, now, is_skipped=True)
    due_count = count_subscribers(session, is_due)
    active_count = count_subscribers(session, IS_ACTIVE)
    return IsolationSummary(
        automatic_isolation_enabled=get_company_settings(session).automatic_isolation_enabled,
        due_count=due_count,
        skipped_count=count_subscribers(session, is_skipped),
        active_count=active_count,
        requires_confirmation=requires_confirmation(due_count=due_count, active_count=active_count),
        pending_restore_count=count_pending_restores(session),
        last_run=next(iter(list_runs(session, IsolationRunQuery(limit=1)).items), None),
    )


def list_pending_restores(session: Session, query: PageQuery) -> PendingRestorePage:
    first_request_ids = (
        select(func.min(RestoreRequest.id)).where(IS_PENDING).group_by(RestoreRequest.subscriber_id)
    )
    statement = (
        select(
            *RestoreRequest.__table__.columns,
            Subscriber.name.label("subscriber_name"),
            Subscriber.number.label("subscriber_number"),
            Router.name.label("router_name"),
        )
        .join_from(RestoreRequest, Subscriber)
        .outerjoin(Router, Router.id == Subscriber.router_id)
        .where(RestoreRequest.id.in_(first_request_ids.correlate(None)))
    )
    rows, next_cursor = fetch_page(
        session, statement, query, sort_key=[RestoreRequest.id], descending=True
    )
    return PendingRestorePage(items=rows, next_cursor=next_cursor)
