"""Importing this package registers every table on `Base.metadata`."""

from sambung.models import (
    attendance,
    billing,
    counter,
    idempotency,
    isolation,
    notification,
    plan,
    router,
    settings,
    subscriber,
    subscriber_trigrams,
    ticket,
    tracking,
    upload,
    user,
)

__all__ = [
    "attendance",
    "billing",
    "counter",
    "idempotency",
    "isolation",
    "notification",
    "plan",
    "router",
    "settings",
    "subscriber",
    "subscriber_trigrams",
    "ticket",
    "tracking",
    "upload",
    "user",
]
