from dataclasses import dataclass, field
from datetime import date, datetime
from random import Random
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import insert
from sqlalchemy.orm import Session

from sambung.context import AppContext
from sambung.models.base import Base
from sambung.models.plan import Plan
from sambung.models.router import Router
from sambung.models.user import Role, User

TIME_ZONE = ZoneInfo("Asia/Jakarta")
Row = dict[str, Any]


@dataclass(frozen=True)
class DemoScale:
    """The size of the demo ISP. The benchmarks use larger values than the defaults."""

    subscriber_count: int = 812
    ticket_count: int = 420
    invoice_month_count: int = 12
    seed: int = 1


@dataclass
class Dataset:
    """The state that the seeding steps share."""

    context: AppContext
    session: Session
    scale: DemoScale
    random: Random
    now: datetime
    users: list[User] = field(default_factory=list)
    plans: list[Plan] = field(default_factory=list)
    routers: list[Router] = field(default_factory=list)
    subscribers: list[Row] = field(default_factory=list)

    @property
    def today(self) -> date:
        return self.now.astimezone(TIME_ZONE).date()

    def list_active_users(self, role: Role) -> list[User]:
        return [user for user in self.users if user.role is role and user.active]

    def insert_rows(self, model: type[Base], rows: list[Row]) -> None:
        if rows:
            self.session.execute(insert(model).execution_options(render_nulls=True), rows)
