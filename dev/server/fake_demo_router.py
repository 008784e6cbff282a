"""The fake behind a demo router, with secrets and sessions for that router's subscribers."""

import threading
import time
from datetime import timedelta
from random import Random

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.server.demo.routers import (
    DEMO_ROUTERS,
    ISOLATION_PROFILE,
    ONLINE_FRACTION,
    format_uptime,
    generate_cpu_load,
)
from sambung.clock import Clock
from sambung.models.plan import Plan
from sambung.models.router import Router
from sambung.models.subscriber import Subscriber, SubscriberStatus
from tests.fake_router import FakeRouter, Mode
from tests.fake_router_protocol import Command

REDIAL_DELAY_SEC = 2
MISMATCHED_ROUTER_NAME = "Cipadung"
UNLINKED_SECRET_COMMENTS = {
    "pos.ronda": "Pos ronda RW 04",
    "masjid.alikhlas": "Masjid Al-Ikhlas",
    "hendra.baru": "Hendra Gunawan",
    "tes.teknisi": "",
}


class FakeDemoRouter(FakeRouter):
    """Its CPU load and uptime move, and a client redials after a write if its secret is enabled."""

    def __init__(self, router_name: str, profiles: list[str], clock: Clock) -> None:
        self.demo = DEMO_ROUTERS[router_name]
        self._clock = clock
        self._random = Random(router_name)
        self._started_at = time.monotonic()
        super().__init__(
            mode=Mode.DOWN if self.demo.current_outage else Mode.OK,
            version=self.demo.version,
            board_name=self.demo.board_name,
            profiles=["default", ISOLATION_PROFILE, *profiles],
        )

    def get_resource(self) -> dict[str, str]:
        self.cpu_load = generate_cpu_load(self.demo, self._clock.now(), self._random)
        running_time = timedelta(seconds=time.monotonic() - self._started_at)
        self.uptime = format_uptime(self.demo.uptime + running_time)
        return super().get_resource()

    def execute(self, command: Command) -> list[tuple[str, dict[str, str]]]:
        replies = super().execute(command)
        if command.path == "/ppp/secret/set":
            self._schedule_redial(self.secrets.get_row(command.attributes[".id"])["name"])
        elif command.path == "/ppp/secret/add":
            self._schedule_redial(command.attributes["name"])
        return replies

    def add_subscriber(
        self, name: str, *, status: SubscriberStatus, profile: str, comment: str
    ) -> None:
        is_confined = status is SubscriberStatus.ISOLATED and self.demo.has_isolation_profile
        self.add_secret(
            name,
            profile=ISOLATION_PROFILE if is_confined else profile,
            disabled=status is not SubscriberStatus.ACTIVE and not is_confined,
            comment=comment,
        )
        if self._random.random() < ONLINE_FRACTION:
            self._dial(name, self.demo.uptime * self._random.random() ** 2)

    def _schedule_redial(self, name: str) -> None:
        timer = threading.Timer(REDIAL_DELAY_SEC, self._dial, [name, timedelta(seconds=1)])
        timer.daemon = True
        timer.start()

    def _dial(self, name: str, uptime: timedelta) -> None:
        with self.lock:
            if self.is_disabled(name) or self.list_sessions(name):
                return
            secret = self.get_secret(name)
            subnet, host = divmod(int(secret[".id"].removeprefix("*"), 16), 250)
            pool = 99 if secret["profile"] == ISOLATION_PROFILE else 10
            self.add_session(
                name, address=f"10.{pool}.{subnet}.{host + 2}", uptime=format_uptime(uptime)
            )


def add_mismatches(fake: FakeDemoRouter, statuses_by_name: dict[str, SubscriberStatus]) -> None:
    """Edit the router as a person would, so that the check finds each kind of mismatch."""
    active_names = [name for name, status in statuses_by_name.items() if status == "active"]
    isolated_names = [name for name, status in statuses_by_name.items() if status == "isolated"]
    blocked_name, removed_name = active_names[-2:]
    fake.get_secret(blocked_name)["disabled"] = "true"
    fake.secrets.remove_row(fake.get_secret(removed_name)[".id"])
    for session in fake.list_sessions(blocked_name) + fake.list_sessions(removed_name):
        fake.sessions.remove_row(session[".id"])
    for name in isolated_names[-1:]:
        fake.get_secret(name)["disabled"] = "false"
    for name, comment in UNLINKED_SECRET_COMMENTS.items():
        fake.add_subscriber(name, status=SubscriberStatus.ACTIVE, profile="10M", comment=comment)


def start_demo_router(session: Session, router: Router, clock: Clock) -> FakeDemoRouter:
    speeds = session.scalars(select(Plan.speed_mbps).distinct().order_by(Plan.speed_mbps))
    fake = FakeDemoRouter(router.name, [f"{speed}M" for speed in speeds], clock)
    subscribers = session.execute(
        select(Subscriber.ppp_username, Subscriber.status, Subscriber.name, Plan.speed_mbps)
        .join(Plan)
        .where(Subscriber.router_id == router.id, Subscriber.ppp_username.is_not(None))
        .order_by(Subscriber.number)
    ).all()
    for ppp_username, status, name, speed in subscribers:
        fake.add_subscriber(ppp_username, status=status, profile=f"{speed}M", comment=name)
    if router.name == MISMATCHED_ROUTER_NAME:
        add_mismatches(fake, {row.ppp_username: row.status for row in subscribers})
    return fake
