"""An edit of a staff account, with its effects on sessions and assigned work."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.auth.sessions import revoke_user_sessions
from sambung.billing.cash import open_cash_account
from sambung.billing.change_events import publish_billing_change
from sambung.billing.invoices import reassign_invoices
from sambung.billing.schemas.invoices import InvoiceReassignment
from sambung.lookups import get_entity
from sambung.models.subscriber import Subscriber
from sambung.models.user import Role, User
from sambung.subscribers.schemas import MAX_BULK_SIZE, SubscriberBulkUpdate
from sambung.subscribers.service import update_subscribers
from sambung.tickets.assignment import release_unfinished_tickets
from sambung.users.schemas import UserUpdate
from sambung.users.service import update_user


def release_collection_work(
    session: Session, *, collector_id: str, actor: Actor, now: datetime
) -> None:
    """Unassign the collector's subscribers and outstanding invoices. Cash in hand stays theirs."""
    subscriber_ids = session.scalars(
        select(Subscriber.id).where(
            Subscriber.collector_id == collector_id, Subscriber.deleted_at.is_(None)
        )
    ).all()
    for start_index in range(0, len(subscriber_ids), MAX_BULK_SIZE):
        batch_ids = list(subscriber_ids[start_index : start_index + MAX_BULK_SIZE])
        values = SubscriberBulkUpdate(subscriber_ids=batch_ids, collector_id=None)
        update_subscribers(session, values=values, actor=actor, now=now)
    reassignment = InvoiceReassignment(from_collector_id=collector_id, collector_id=None)
    reassign_invoices(session, reassignment)
    publish_billing_change(session, [collector_id])


def update_account(
    session: Session, *, user_id: str, values: UserUpdate, actor: Actor, now: datetime
) -> None:
    user = get_entity(session, User, user_id)
    previous_role = user.role
    update_user(session, user=user, values=values, now=now)
    if not user.active:
        revoke_user_sessions(session, user_id=user_id, now=now)
    if user.role is Role.TECHNICIAN and previous_role is not Role.TECHNICIAN:
        # The account permits `POST /unapplied-payments` for payments that are still queued.
        open_cash_account(session, user_id)
    if not user.active or user.role != previous_role:
        release_unfinished_tickets(session, assignee_id=user_id, actor=actor, now=now)
        release_collection_work(session, collector_id=user_id, actor=actor, now=now)
