from datetime import datetime
from enum import StrEnum

from sambung.schemas import ResponseModel
from sambung.tickets.schemas import TicketStatusCounts


class AlertKind(StrEnum):
    ROUTER_OFFLINE = "router_offline"
    PENDING_RESTORES = "pending_restores"
    ISOLATION_RUN_HELD = "isolation_run_held"
    UNASSIGNED_TICKETS = "unassigned_tickets"
    HANDED_BACK_TICKETS = "handed_back_tickets"
    PERIOD_NOT_BILLED = "period_not_billed"
    UNASSIGNED_INVOICES = "unassigned_invoices"
    UNAPPLIED_PAYMENTS = "unapplied_payments"
    RESOLVED_TICKETS = "resolved_tickets"
    CASH_TO_REMIT = "cash_to_remit"
    ATTENDANCE_TO_REVIEW = "attendance_to_review"


class Alert(ResponseModel):
    kind: AlertKind
    # Of tickets, invoices, payments, collectors or records; of subscribers for every other kind.
    count: int
    amount: int | None = None
    since: datetime | None = None
    router_id: str | None = None
    router_name: str | None = None


class SetupProgress(ResponseModel):
    company: bool
    plan: bool
    router: bool
    subscribers: bool
    staff: bool


class Dashboard(ResponseModel):
    ticket_counts: TicketStatusCounts
    unpaid_invoice_count: int
    unpaid_total: int
    current_period: str
    period_billed_total: int
    period_paid_total: int
    staff_checked_in_count: int
    # Without those on leave or on a day off, as on the attendance board.
    staff_count: int
    routers_online_count: int
    routers_offline_count: int
    router_count: int
    # Most urgent first.
    alerts: list[Alert]
    setup: SetupProgress
