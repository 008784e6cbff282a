"""Whom automatic isolation applies to. The preview, the run and its rechecks share these rules."""

from datetime import date, datetime

from sqlalchemy import (
    BindParameter,
    Case,
    ColumnElement,
    and_,
    bindparam,
    case,
    exists,
    or_,
    select,
)
from sqlalchemy.orm import Session

from sambung.billing.grace_period import (
    HAS_INVOICE_PAST_GRACE,
    build_past_grace_condition,
    get_grace_cutoff,
)
from sambung.billing.monthly_invoices import IS_ACTIVE, IS_ACTIVE_UNINDEXED
from sambung.billing.schemas.isolation import IsolationSkipReason
from sambung.models.billing import Invoice, UnappliedPayment
from sambung.models.isolation import IsolationPolicy
from sambung.models.subscriber import Subscriber, SubscriberStatus
from sambung.settings.queries import get_company_date, get_company_settings

MAX_UNCONFIRMED_COUNT = 20
MAX_UNCONFIRMED_FRACTION = 0.25

HAS_POLICY = exists().where(IsolationPolicy.subscriber_id == Subscriber.id)
IS_EXEMPT = HAS_POLICY.where(IsolationPolicy.is_exempt)
HAS_UNAPPLIED_PAYMENT = exists().where(
    UnappliedPayment.subscriber_id == Subscriber.id, UnappliedPayment.remaining_amount > 0
)
IS_NOT_LINKED = or_(Subscriber.router_id.is_(None), Subscriber.ppp_username.is_(None))
ISOLATED_IDS = (
    select(Subscriber.id)
    .where(Subscriber.status == SubscriberStatus.ISOLATED, Subscriber.deleted_at.is_(None))
    .correlate(None)
)


def build_skip_reason(today: date | BindParameter[date]) -> Case[str | None]:
    """Return an expression for a subscriber's `IsolationSkipReason`, or NULL."""
    is_deferred = HAS_POLICY.where(IsolationPolicy.deferred_until >= today)
    return case(
        (IS_EXEMPT, IsolationSkipReason.EXEMPT.value),
        (is_deferred, IsolationSkipReason.DEFERRED.value),
        (HAS_UNAPPLIED_PAYMENT, IsolationSkipReason.UNAPPLIED_PAYMENT.value),
        (IS_NOT_LINKED, IsolationSkipReason.NOT_LINKED.value),
    )


def build_candidate_condition(
    session: Session, now: datetime, *, is_skipped: bool
) -> ColumnElement[bool]:
    """Match active subscribers past a grace period, whom a run skips or else isolates."""
    debtor_ids = select(Invoice.subscriber_id).where(
        build_past_grace_condition(session, now),
        # Most debtors are isolated already; this saves reading their rows.
        Invoice.subscriber_id.not_in(ISOLATED_IDS),
    )
    skip_reason = build_skip_reason(get_company_date(session, now))
    return and_(
        Subscriber.id.in_(debtor_ids),
        IS_ACTIVE_UNINDEXED,
        skip_reason.is_not(None) if is_skipped else skip_reason.is_(None),
    )


SELECT_ID_IF_ISOLATION_DUE = select(Subscriber.id).where(
    Subscriber.id == bindparam("subscriber_id"),
    IS_ACTIVE,
    build_skip_reason(bindparam("today")).is_(None),
    HAS_INVOICE_PAST_GRACE,
)


def is_isolation_due(session: Session, *, subscriber_id: str, now: datetime) -> bool:
    settings = get_company_settings(session)
    parameters = {
        "subscriber_id": subscriber_id,
        "today": get_company_date(session, now),
        **get_grace_cutoff(session, now),
    }
    return (
        settings.automatic_isolation_enabled
        and session.scalar(SELECT_ID_IF_ISOLATION_DUE, parameters) is not None
    )


def requires_confirmation(*, due_count: int, active_count: int) -> bool:
    return due_count > max(MAX_UNCONFIRMED_COUNT, active_count * MAX_UNCONFIRMED_FRACTION)
