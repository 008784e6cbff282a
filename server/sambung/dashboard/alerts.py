"""What the administrator should act on."""

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from sambung.attendance.board import COUNT_RECORDS_TO_REVIEW
from sambung.billing.queries import totals
from sambung.dashboard.schemas import Alert, AlertKind
from sambung.models.billing import OUTSTANDING_STATUSES, Invoice
from sambung.models.router import Router, RouterStatus
from sambung.models.subscriber import Subscriber, SubscriberStatus
from sambung.models.ticket import Ticket, TicketStatus
from sambung.models.user import Role, User
from sambung.routers.queries import select_router_rows
from sambung.tickets.conditions import IS_HANDED_BACK

SELECT_HANDED_BACK_TOTALS = select(func.count(), func.min(Ticket.status_changed_at)).where(
    IS_HANDED_BACK
)


def list_router_alerts(session: Session) -> list[Alert]:
    statement = select_router_rows().where(Router.last_status == RouterStatus.OFFLINE)
    return [
        Alert(
            kind=AlertKind.ROUTER_OFFLINE,
            count=router.subscriber_count,
            since=router.offline_since,
            router_id=router.id,
            router_name=router.name,
        )
        for router in session.execute(statement.order_by(Router.normalized_name))
    ]


def get_ticket_alert(session: Session, kind: AlertKind, status: TicketStatus) -> Alert:
    waiting_since = func.min(func.coalesce(Ticket.resolved_at, Ticket.created_at))
    count, since = session.execute(
        select(func.count(), waiting_since).where(Ticket.status == status)
    ).one()
    return Alert(kind=kind, count=count, since=since)


def get_handed_back_alert(session: Session) -> Alert:
    count, since = session.execute(SELECT_HANDED_BACK_TOTALS).one()
    return Alert(kind=AlertKind.HANDED_BACK_TICKETS, count=count, since=since)


def count_unbilled_subscribers(session: Session, period: str) -> int:
    if totals.is_period_billed(session, period):
        return 0
    return session.execute(
        select(func.count()).where(
            Subscriber.status == SubscriberStatus.ACTIVE, Subscriber.deleted_at.is_(None)
        )
    ).scalar_one()


def count_unassigned_invoices(session: Session) -> int:
    """`GET /invoices?status=outstanding&unassigned=true`, or 0 if no collector could take them."""
    if not session.scalar(select(exists().where(User.role == Role.COLLECTOR, User.active))):
        return 0
    return session.execute(
        select(func.count()).where(
            Invoice.collector_id.is_(None), Invoice.status.in_(OUTSTANDING_STATUSES)
        )
    ).scalar_one()


def list_alerts(session: Session, *, period: str) -> list[Alert]:
    held_run = totals.find_held_run(session)
    unapplied = totals.get_open_unapplied_total(session)
    cash = totals.get_cash_to_remit(session)
    review_count = session.scalar(COUNT_RECORDS_TO_REVIEW)
    candidates = [
        Alert(kind=AlertKind.PENDING_RESTORES, count=totals.count_pending_restores(session)),
        Alert(kind=AlertKind.ISOLATION_RUN_HELD, count=held_run.due_count if held_run else 0),
        get_ticket_alert(session, AlertKind.UNASSIGNED_TICKETS, TicketStatus.OPEN),
        get_handed_back_alert(session),
        Alert(kind=AlertKind.PERIOD_NOT_BILLED, count=count_unbilled_subscribers(session, period)),
        Alert(kind=AlertKind.UNASSIGNED_INVOICES, count=count_unassigned_invoices(session)),
        Alert(kind=AlertKind.UNAPPLIED_PAYMENTS, count=unapplied.count, amount=unapplied.total),
        get_ticket_alert(session, AlertKind.RESOLVED_TICKETS, TicketStatus.RESOLVED),
        Alert(kind=AlertKind.CASH_TO_REMIT, count=cash.count, amount=cash.total),
        Alert(kind=AlertKind.ATTENDANCE_TO_REVIEW, count=review_count),
    ]
    return [*list_router_alerts(session), *(alert for alert in candidates if alert.count > 0)]
