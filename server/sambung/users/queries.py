from datetime import datetime

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.orm import Session

from sambung.auth.sessions import SESSION_IDLE_TIMEOUT
from sambung.lookups import get_entity
from sambung.models.billing import OUTSTANDING_STATUSES, Invoice
from sambung.models.subscriber import Subscriber
from sambung.models.ticket import UNFINISHED_STATUSES, Ticket
from sambung.models.user import AuthSession, User
from sambung.names import normalize_name
from sambung.pagination import fetch_page
from sambung.users.schemas import UserDetail, UserPage, UserQuery, UserResponse


def match_search(search: str) -> ColumnElement[bool]:
    """Match a part of the name, the username or the phone number, in local or E.164 form."""
    text = normalize_name(search)
    return or_(
        User.normalized_name.contains(text, autoescape=True),
        User.username.contains(text, autoescape=True),
        User.phone.contains(text, autoescape=True),
        func.replace(User.phone, "+62", "0").contains(text, autoescape=True),
    )


def list_users(session: Session, query: UserQuery) -> UserPage:
    statement = select(User)
    if query.search:
        statement = statement.where(match_search(query.search))
    if query.role is not None:
        statement = statement.where(User.role == query.role)
    if query.active is not None:
        statement = statement.where(User.active == query.active)
    users, next_cursor = fetch_page(
        session, statement, query, sort_key=[User.normalized_name, User.id]
    )
    return UserPage(items=users, next_cursor=next_cursor)


def count_rows(session: Session, *conditions: ColumnElement[bool]) -> int:
    return session.execute(select(func.count()).where(*conditions)).scalar_one()


def get_user_detail(session: Session, *, user_id: str, now: datetime) -> UserDetail:
    user = get_entity(session, User, user_id)
    return UserDetail(
        **UserResponse.model_validate(user).model_dump(),
        active_session_count=count_rows(
            session,
            AuthSession.user_id == user_id,
            AuthSession.revoked_at.is_(None),
            AuthSession.last_used_at > now - SESSION_IDLE_TIMEOUT,
        ),
        unfinished_ticket_count=count_rows(
            session,
            Ticket.assignee_id == user_id,
            Ticket.status.in_(UNFINISHED_STATUSES),
        ),
        assigned_subscriber_count=count_rows(
            session, Subscriber.collector_id == user_id, Subscriber.deleted_at.is_(None)
        ),
        outstanding_invoice_count=count_rows(
            session, Invoice.collector_id == user_id, Invoice.status.in_(OUTSTANDING_STATUSES)
        ),
    )
