"""Ticket responses. Each function runs a fixed number of queries, whatever the ticket count."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Row, bindparam, case, func, select
from sqlalchemy.orm import Session, aliased

from sambung.auth.actor import Actor
from sambung.errors import NotFoundError
from sambung.models.plan import Plan
from sambung.models.router import Router
from sambung.models.subscriber import Subscriber
from sambung.models.ticket import Ticket, TicketEvent, TicketPhoto, extract_title
from sambung.models.user import User
from sambung.tickets.access import build_ticket_visibility_condition
from sambung.tickets.conditions import IS_HANDED_BACK
from sambung.tickets.schemas import (
    TicketDetail,
    TicketEventResponse,
    TicketFieldChange,
    TicketPhotoResponse,
    TicketResolution,
    TicketSubscriber,
)

RECENT_RESOLUTION_COUNT = 3

Assignee = aliased(User)
Author = aliased(User)
IDS: Any = bindparam("ids", expanding=True)

SELECT_TICKETS = (
    select(
        *Ticket.__table__.columns,
        Subscriber.name.label("subscriber_name"),
        Router.name.label("router_name"),
        Assignee.display_name.label("assignee_name"),
        Assignee.phone.label("assignee_phone"),
        Author.display_name.label("created_by_name"),
        case((IS_HANDED_BACK, True), else_=False).label("handed_back"),
    )
    .outerjoin(Subscriber, Subscriber.id == Ticket.subscriber_id)
    .outerjoin(Router, Router.id == Ticket.router_id)
    .outerjoin(Assignee, Assignee.id == Ticket.assignee_id)
    .outerjoin(Author, Author.id == Ticket.created_by)
    .order_by(Ticket.created_at.desc(), Ticket.id.desc())
)
SELECT_TICKETS_BY_ID = SELECT_TICKETS.where(Ticket.id.in_(IDS))
SELECT_SUBSCRIBERS = (
    select(
        *Subscriber.__table__.columns,
        Subscriber.deleted_at.is_not(None).label("deleted"),
        Plan.name.label("plan_name"),
        Plan.speed_mbps,
        Router.name.label("router_name"),
    )
    .join(Plan, Plan.id == Subscriber.plan_id)
    .outerjoin(Router, Router.id == Subscriber.router_id)
    .where(Subscriber.id.in_(IDS))
)
SELECT_EVENTS = (
    select(
        *TicketEvent.__table__.columns,
        Author.display_name.label("actor_name"),
        Assignee.display_name.label("assignee_name"),
    )
    .outerjoin(Author, Author.id == TicketEvent.actor_id)
    .outerjoin(Assignee, Assignee.id == TicketEvent.assignee_id)
    .where(TicketEvent.ticket_id.in_(IDS))
    .order_by(TicketEvent.created_at, TicketEvent.id)
)
SELECT_PHOTOS = (
    select(*TicketPhoto.__table__.columns)
    .where(TicketPhoto.ticket_id.in_(IDS), TicketPhoto.removed_at.is_(None))
    .order_by(TicketPhoto.created_at, TicketPhoto.id)
)
RANKED_RESOLUTIONS = (
    select(
        Ticket.subscriber_id,
        Ticket.number,
        Ticket.description,
        Ticket.resolution_note,
        Ticket.resolved_at,
        Assignee.display_name.label("assignee_name"),
        func.row_number()
        .over(partition_by=Ticket.subscriber_id, order_by=Ticket.resolved_at.desc())
        .label("recency_rank"),
    )
    .outerjoin(Assignee, Assignee.id == Ticket.assignee_id)
    .where(Ticket.subscriber_id.in_(IDS), Ticket.resolved_at.is_not(None))
    .subquery()
)
# One extra row per subscriber, because a ticket does not list its own resolution.
SELECT_RESOLUTIONS = (
    select(RANKED_RESOLUTIONS)
    .where(RANKED_RESOLUTIONS.c.recency_rank <= RECENT_RESOLUTION_COUNT + 1)
    .order_by(RANKED_RESOLUTIONS.c.recency_rank)
)

AnyRow = Row[*tuple[Any, ...]]


def add_title(row: AnyRow) -> dict[str, Any]:
    return {**row._asdict(), "title": extract_title(row.description)}


def list_ticket_fields(session: Session, condition: ColumnElement[bool]) -> list[dict[str, Any]]:
    """Return the fields of `TicketSummary` for the tickets matching `condition`, newest first."""
    return [add_title(row) for row in session.execute(SELECT_TICKETS.where(condition))]


def list_ticket_fields_by_id(session: Session, ticket_ids: list[str]) -> list[dict[str, Any]]:
    """Like `list_ticket_fields`, but without the cost of building a statement."""
    return [add_title(row) for row in fetch_rows(session, SELECT_TICKETS_BY_ID, ticket_ids)]


def fetch_rows(session: Session, statement: Any, ids: list[str]) -> Sequence[AnyRow]:
    return session.connection().execute(statement, {"ids": ids}).all()


def group_rows(
    session: Session, statement: Any, ids: list[str], key_name: str
) -> defaultdict[str, list[AnyRow]]:
    rows_by_key = defaultdict(list)
    for row in fetch_rows(session, statement, ids):
        rows_by_key[getattr(row, key_name)].append(row)
    return rows_by_key


def build_event(row: AnyRow) -> TicketEventResponse:
    changes = [
        TicketFieldChange(field=field_name, previous_value=previous_value, new_value=new_value)
        for field_name, (previous_value, new_value) in row.changes.items()
    ]
    return TicketEventResponse.model_validate({**row._asdict(), "changes": changes})


def build_subscriber(
    row: AnyRow, resolution_rows: list[AnyRow], ticket_number: int
) -> TicketSubscriber:
    resolutions = [
        TicketResolution.model_validate(add_title(resolution_row))
        for resolution_row in resolution_rows
        if resolution_row.number != ticket_number
    ]
    return TicketSubscriber.model_validate(
        {**row._asdict(), "recent_resolutions": resolutions[:RECENT_RESOLUTION_COUNT]}
    )


def list_ticket_details(session: Session, condition: ColumnElement[bool]) -> list[TicketDetail]:
    tickets = list_ticket_fields(session, condition)
    ticket_ids = [ticket["id"] for ticket in tickets]
    subscriber_ids = [ticket["subscriber_id"] for ticket in tickets if ticket["subscriber_id"]]
    events = group_rows(session, SELECT_EVENTS, ticket_ids, "ticket_id")
    photos = group_rows(session, SELECT_PHOTOS, ticket_ids, "ticket_id")
    subscribers = group_rows(session, SELECT_SUBSCRIBERS, subscriber_ids, "id")
    resolutions = group_rows(session, SELECT_RESOLUTIONS, subscriber_ids, "subscriber_id")

    details = []
    for ticket in tickets:
        subscriber = None
        if subscriber_id := ticket["subscriber_id"]:
            (row,) = subscribers[subscriber_id]
            subscriber = build_subscriber(row, resolutions[subscriber_id], ticket["number"])
        details.append(
            TicketDetail(
                **ticket,
                subscriber=subscriber,
                photo_urls=[row.url for row in photos[ticket["id"]]],
                photos=[TicketPhotoResponse.model_validate(row) for row in photos[ticket["id"]]],
                timeline=[build_event(row) for row in events[ticket["id"]]],
            )
        )
    return details


def get_ticket_detail(session: Session, *, actor: Actor, ticket_id: str) -> TicketDetail:
    details = list_ticket_details(
        session, (Ticket.id == ticket_id) & build_ticket_visibility_condition(actor)
    )
    if not details:
        raise NotFoundError(f"Ticket {ticket_id} does not exist")
    return details[0]
