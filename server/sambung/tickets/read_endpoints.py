from typing import Annotated

from fastapi import APIRouter, Query

from sambung.auth.dependencies import Admin, AdminOrTechnician, AnyStaff
from sambung.context import Context
from sambung.routing import ThreadPoolRoute
from sambung.schemas import Identifier
from sambung.tickets import assignees, queries
from sambung.tickets.detail import get_ticket_detail
from sambung.tickets.query_schemas import (
    TicketAssigneeQuery,
    TicketFilter,
    TicketHistoryQuery,
    TicketQuery,
    TicketWarningsQuery,
)
from sambung.tickets.schemas import (
    ActiveTicketsResponse,
    TicketAssigneeList,
    TicketDetail,
    TicketHistorySummary,
    TicketPage,
    TicketStatusCounts,
    TicketWarnings,
)

router = APIRouter(prefix="/tickets", tags=["tickets"], route_class=ThreadPoolRoute)


@router.get("")
def list_tickets(
    query: Annotated[TicketQuery, Query()], actor: AnyStaff, context: Context
) -> TicketPage:
    with context.database.read() as session:
        return queries.list_tickets(session, actor=actor, query=query, now=context.clock.now())


@router.get("/counts")
def get_ticket_counts(
    filters: Annotated[TicketFilter, Query()], actor: AdminOrTechnician, context: Context
) -> TicketStatusCounts:
    with context.database.read() as session:
        return queries.count_tickets_by_status(
            session, actor=actor, filters=filters, now=context.clock.now()
        )


@router.get("/active")
def list_active_tickets(actor: AdminOrTechnician, context: Context) -> ActiveTicketsResponse:
    with context.database.read() as session:
        return queries.list_active_tickets(session, actor=actor, now=context.clock.now())


@router.get("/history-summary")
def get_ticket_history_summary(
    query: Annotated[TicketHistoryQuery, Query()], actor: AdminOrTechnician, context: Context
) -> TicketHistorySummary:
    with context.database.read() as session:
        return queries.summarize_history(session, actor=actor, query=query)


@router.get("/assignees")
def list_ticket_assignees(
    query: Annotated[TicketAssigneeQuery, Query()], _actor: Admin, context: Context
) -> TicketAssigneeList:
    with context.database.read() as session:
        return assignees.list_assignees(
            session, subscriber_id=query.subscriber_id, now=context.clock.now()
        )


@router.get("/warnings")
def get_ticket_warnings(
    query: Annotated[TicketWarningsQuery, Query()], actor: AnyStaff, context: Context
) -> TicketWarnings:
    with context.database.read() as session:
        return queries.get_ticket_warnings(session, actor=actor, subscriber_id=query.subscriber_id)


@router.get("/{ticket_id}")
def get_ticket(ticket_id: Identifier, actor: AnyStaff, context: Context) -> TicketDetail:
    with context.database.read() as session:
        return get_ticket_detail(session, actor=actor, ticket_id=ticket_id)
