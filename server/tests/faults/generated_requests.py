"""Adapts Schemathesis's requests, which would mostly name no record and no plausible date."""

from datetime import timedelta

from pydantic.alias_generators import to_camel
from sqlalchemy import select

from dev.server.logins import LOGINS
from sambung.models.base import Base
from sambung.models.ticket import UNFINISHED_STATUSES, Ticket
from sambung.models.user import User
from tests.fake_router import HOST

REAL_VALUE_PROBABILITY = 0.85
EXTREME_VALUE_PROBABILITY = 0.05
EXTREME_TEXTS = ["", " ", "\x00", "%_\\'\"", "=1+1", "\ud800", "\u0130\u00df" * 50, "a" * 5000]
EXTREME_NUMBERS = [-1, 0, 2**31, 2**63, 10**400, 1e308, 5e-324]
EXTREME_INSTANTS = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
# "table.column" -> the parameters and fields that take its values.
FIELD_NAMES_BY_COLUMN = {
    "attendance_records.id": ["recordId"],
    "cash_accounts.collector_id": ["collectorId", "fromCollectorId", "collectedBy"],
    "cash_remittances.id": ["remittanceId"],
    "holidays.id": ["holidayId"],
    "invoices.id": ["invoiceId", "invoiceIds"],
    "invoices.period": ["period", "month"],
    "leaves.id": ["leaveId"],
    "notifications.id": ["afterId", "notificationIds"],
    "payments.id": ["paymentId"],
    "plans.id": ["planId", "defaultPlanId"],
    "routers.id": ["routerId", "defaultRouterId"],
    "subscribers.id": ["subscriberId", "subscriberIds"],
    "subscribers.ppp_username": ["pppUsernames"],
    "ticket_photos.id": ["photoId"],
    "tickets.assignee_id": ["assigneeId"],
    "tickets.id": ["ticketId", "ticketIds"],
    "unapplied_payments.id": ["unappliedPaymentId"],
    "uploads.url": ["url", "proofUrl"],
    "users.id": ["userId"],
}
DATE_FIELD_NAMES = [
    *("date", "dueDate", "startDate", "endDate"),
    *("transferDate", "promisedDate", "isolationDeferredUntil"),
]
INSTANT_FIELD_NAMES = [
    *("at", "capturedAt", "lastContactAt", "scheduledAt", "startAt", "endAt"),
    *("checkInAt", "checkOutAt", "deviceTime"),
]
OWN_TICKET_IDS = (
    select(Ticket.id)
    .join(User, User.id == Ticket.assignee_id)
    .where(User.username == LOGINS["technician"], Ticket.status.in_(UNFINISHED_STATUSES))
    .order_by(Ticket.id)
)


def load_real_values(context):
    """Return the values that the server accepts, by camelCase field name."""
    now = context.clock.now()
    instants = [now + timedelta(hours=hours) for hours in (-1000, -30, -24, -1, 0, 1, 200)]
    values = {
        **{name: [item.date().isoformat() for item in instants] for name in DATE_FIELD_NAMES},
        **{name: [item.isoformat() for item in instants] for name in INSTANT_FIELD_NAMES},
        "amount": [1, 1000, 150_000, 200_000],
        "phone": ["", "0812-3456-7890"],
        "profile": ["10M", "20M", "isolir"],
        "timeZone": ["Asia/Jayapura", "Pacific/Kiritimati", "America/New_York"],
        "cursor": [""],
    }
    with context.database.read() as session:
        for qualified_name, field_names in FIELD_NAMES_BY_COLUMN.items():
            table_name, column_name = qualified_name.split(".")
            column = Base.metadata.tables[table_name].c[column_name]
            statement = select(column).where(column.is_not(None)).distinct().order_by(column)
            values |= dict.fromkeys(field_names, session.scalars(statement).all())
        # Only its assignee may work on a ticket, so those of the test's technician come up more.
        values["ticketId"] = values["ticketId"] + 10 * session.scalars(OWN_TICKET_IDS).all()
    return values | {"fileName": [url.rpartition("/")[2] for url in values["url"]]}


def replace_values(value, real_values, random, field_name=""):
    """Return a copy of `value` with mostly real values, and a few extreme ones."""
    if isinstance(value, dict):
        return {
            key: replace_values(item, real_values, random, to_camel(key))
            for key, item in value.items()
        }
    if isinstance(value, list):
        return [replace_values(item, real_values, random, field_name) for item in value]
    if isinstance(value, bool) or not isinstance(value, str | int | float):
        return value
    if random.random() < EXTREME_VALUE_PROBABILITY:
        if field_name in INSTANT_FIELD_NAMES:
            return random.choice(EXTREME_INSTANTS)
        return random.choice(EXTREME_TEXTS if isinstance(value, str) else EXTREME_NUMBERS)
    if field_name in real_values and random.random() < REAL_VALUE_PROBABILITY:
        return random.choice(real_values[field_name])
    return value


def redirect_to_fake_router(case, port):
    """Replace the generated address, and the default port, in the body of a router's endpoint."""
    if case.path.startswith("/routers") and isinstance(case.body, dict):
        case.body |= {"host": HOST, "port": port}
