"""Inserts rows directly, for the arrange step of a test. Keyword arguments override columns."""

from datetime import date, timedelta
from itertools import count

from sambung.auth.passwords import hash_password
from sambung.counters import allocate_numbers
from sambung.models.billing import Invoice
from sambung.models.plan import Plan
from sambung.models.router import Router
from sambung.models.subscriber import Subscriber
from sambung.models.ticket import Ticket, TicketPriority, TicketStatus, TicketType
from sambung.models.user import Role, User
from sambung.names import normalize_name
from sambung.subscribers.changes import build_derived_columns

PASSWORD = "correct-password"
PASSWORD_HASH = hash_password(PASSWORD)


class Factory:
    def __init__(self, context):
        self.context = context
        self._sequence = count(1)

    def insert(self, model, **columns):
        row = model(**columns)
        with self.context.database.write() as session:
            session.add(row)
        return row

    def update(self, row, **columns):
        with self.context.database.write() as session:
            stored_row = session.get_one(type(row), row.id)
            for column_name, value in columns.items():
                setattr(stored_row, column_name, value)
        return stored_row

    def reload(self, row):
        with self.context.database.read() as session:
            return session.get_one(type(row), row.id)

    def create_user(self, role=Role.TECHNICIAN, **columns):
        username = f"{role}{next(self._sequence)}"
        display_name = columns.get("display_name", username.title())
        defaults = {
            "username": username,
            "display_name": display_name,
            "normalized_name": normalize_name(display_name),
            "password_hash": PASSWORD_HASH,
            "created_at": self.context.clock.now() - timedelta(days=365),
        }
        return self.insert(User, role=Role(role), **defaults | columns)

    def create_plan(self, **columns):
        defaults = {**self._get_named_defaults("Plan", columns), "speed_mbps": 20}
        return self.insert(Plan, **defaults | {"monthly_price": 200_000} | columns)

    def create_router(self, **columns):
        """Insert a router that a test never connects to."""
        defaults = {
            **self._get_named_defaults("Router", columns),
            "host": "127.0.0.1",
            "port": 1,
            "api_user": "sambung",
            "api_secret_ref": "",
        }
        return self.insert(Router, **defaults | columns)

    def create_subscriber(self, **columns):
        defaults = self._get_named_defaults("Subscriber", columns)
        defaults |= {
            "number": columns.get("number", f"T{next(self._sequence):05d}"),
            "phone": "",
            "address": "",
            "ppp_username": None,
            "plan_id": columns.get("plan_id") or self.create_plan().id,
        }
        defaults |= build_derived_columns(defaults | columns)
        return self.insert(Subscriber, **defaults | columns)

    def create_ticket(self, **columns):
        with self.context.database.write() as session:
            (number,) = allocate_numbers(session, "ticket")
        if "subscriber_id" not in columns:
            columns["subscriber_id"] = self.create_subscriber().id
        defaults = {
            "number": number,
            "type": TicketType.COMPLAINT,
            "priority": TicketPriority.NORMAL,
            "description": "No internet",
            "status": TicketStatus.ASSIGNED if columns.get("assignee_id") else TicketStatus.OPEN,
            "created_by": columns.get("created_by")
            or self.create_user(Role.ADMIN, active=False).id,
            "created_at": self.context.clock.now(),
            "updated_at": self.context.clock.now(),
        }
        return self.insert(Ticket, **defaults | columns)

    def create_invoice(self, **columns):
        defaults = {
            "subscriber_id": columns.get("subscriber_id") or self.create_subscriber().id,
            "period": "2027-01",
            "amount": 200_000,
            "due_date": date(2027, 1, 10),
            "created_at": self.context.clock.now(),
        }
        return self.insert(Invoice, **defaults | columns)

    def _get_named_defaults(self, prefix, columns):
        name = columns.get("name", f"{prefix} {next(self._sequence)}")
        return {
            "name": name,
            "normalized_name": normalize_name(name),
            "created_at": self.context.clock.now(),
        }
