from collections import Counter
from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from sambung.attendance.board import count_board_states
from sambung.auth.actor import Actor
from sambung.billing.queries import totals
from sambung.dashboard.alerts import list_alerts
from sambung.dashboard.schemas import Dashboard, SetupProgress
from sambung.models.plan import Plan
from sambung.models.router import Router, RouterStatus
from sambung.models.subscriber import Subscriber
from sambung.models.user import Role, User
from sambung.periods import format_period
from sambung.routers.queries import IS_ROUTER_PRESENT
from sambung.settings.queries import get_company_date, get_company_settings
from sambung.tickets.queries import count_tickets_by_status
from sambung.tickets.query_schemas import TicketFilter


def get_setup_progress(session: Session) -> SetupProgress:
    row = session.execute(
        select(
            exists().select_from(Plan).label("plan"),
            exists().where(IS_ROUTER_PRESENT).label("router"),
            exists().select_from(Subscriber).label("subscribers"),
            exists().where(User.role != Role.ADMIN).label("staff"),
        )
    ).one()
    return SetupProgress(company=bool(get_company_settings(session).company_name), **row._asdict())


def get_dashboard(session: Session, *, actor: Actor, now: datetime) -> Dashboard:
    """Each figure comes from the query behind the list that it opens, so the two agree."""
    staff_counts = count_board_states(session, now=now)
    checked_in_count = staff_counts.on_time + staff_counts.late
    period = format_period(get_company_date(session, now))
    unpaid = totals.get_outstanding_total(session)
    period_totals = totals.get_period_totals(session, period)
    router_counts = Counter(session.scalars(select(Router.last_status).where(IS_ROUTER_PRESENT)))
    return Dashboard(
        ticket_counts=count_tickets_by_status(
            session, actor=actor, filters=TicketFilter(), now=now
        ),
        unpaid_invoice_count=unpaid.count,
        unpaid_total=unpaid.total,
        current_period=period,
        period_billed_total=period_totals.billed_total,
        period_paid_total=period_totals.paid_total,
        staff_checked_in_count=checked_in_count,
        staff_count=checked_in_count + staff_counts.not_yet + staff_counts.absent,
        routers_online_count=router_counts[RouterStatus.ONLINE],
        routers_offline_count=router_counts[RouterStatus.OFFLINE],
        router_count=router_counts.total(),
        alerts=list_alerts(session, period=period),
        setup=get_setup_progress(session),
    )
