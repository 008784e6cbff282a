import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random

from dev.server.demo.areas import AREAS, Area
from dev.server.demo.dataset import TIME_ZONE, Dataset, Row
from sambung.models.base import generate_id
from sambung.models.router import (
    Router,
    RouterFailureReason,
    RouterOutage,
    RouterSnapshot,
    RouterStatus,
)
from sambung.names import normalize_name
from sambung.routers.history import get_epoch_minute
from sambung.routers.poll_results import OUTAGE_FAILURE_COUNT, RECENT_CPU_LOAD_COUNT

ISOLATION_PROFILE = "isolir"
DEFAULT_PROFILE = "10M"
# The share of subscribers that have a session.
ONLINE_FRACTION = 0.9
PEAK_HOUR = 20
# One snapshot for each point of the day chart, and for each earlier point of the week chart.
SNAPSHOT_AGES = [timedelta(minutes=minutes) for minutes in range(0, 1440, 15)] + [
    timedelta(hours=hours) for hours in range(24, 168, 2)
]


@dataclass(frozen=True)
class DemoOutage:
    age: timedelta
    # None while it lasts.
    duration: timedelta | None
    reason: RouterFailureReason = RouterFailureReason.TIMEOUT

    def includes_age(self, age: timedelta) -> bool:
        return self.age - (self.duration or self.age) <= age <= self.age


@dataclass(frozen=True)
class DemoRouter:
    board_name: str
    version: str
    mean_cpu_load: int
    uptime: timedelta
    outages: tuple[DemoOutage, ...] = ()
    has_isolation_profile: bool = False

    @property
    def current_outage(self) -> DemoOutage | None:
        return next((outage for outage in self.outages if outage.duration is None), None)


DEMO_ROUTERS = {
    "Sukamaju core": DemoRouter("CCR2004-16G-2S+", "7.18.2", 23, timedelta(days=17, hours=4)),
    "Griya Asri": DemoRouter(
        "RB4011iGS+",
        "6.49.17",
        72,
        timedelta(days=9, hours=9),
        (DemoOutage(timedelta(days=2, hours=9), timedelta(minutes=26)),),
        has_isolation_profile=True,
    ),
    "Cibiru tower": DemoRouter(
        "RB3011UiAS",
        "7.16.2",
        31,
        timedelta(days=12, hours=2),
        (
            DemoOutage(timedelta(minutes=14), None, RouterFailureReason.CONNECTION_FAILED),
            DemoOutage(timedelta(hours=15), timedelta(minutes=48)),
            DemoOutage(timedelta(days=4, hours=3), timedelta(hours=3, minutes=10)),
        ),
    ),
    "Babakan": DemoRouter("RB750Gr3", "7.16.2", 11, timedelta(days=41)),
    "Cipadung": DemoRouter(
        "RB5009UG+S+",
        "7.18.2",
        17,
        timedelta(days=26, hours=13),
        (DemoOutage(timedelta(days=5, hours=6), timedelta(minutes=4)),),
    ),
    "Mekarsari": DemoRouter("RB450Gx4", "7.15.3", 38, timedelta(days=8, hours=20)),
}


def format_uptime(uptime: timedelta) -> str:
    weeks, days = divmod(uptime.days, 7)
    minutes, seconds = divmod(uptime.seconds, 60)
    hours, minutes = divmod(minutes, 60)
    parts = zip((weeks, days, hours, minutes, seconds), "wdhms", strict=True)
    return "".join(f"{value}{unit}" for value, unit in parts if value) or "0s"


def get_daily_cycle(time: datetime) -> float:
    """Return 1 at the evening peak and -1 twelve hours later."""
    local_time = time.astimezone(TIME_ZONE)
    return math.cos((local_time.hour + local_time.minute / 60 - PEAK_HOUR) / 24 * math.tau)


def generate_cpu_load(demo: DemoRouter, time: datetime, random: Random) -> int:
    cpu_load = demo.mean_cpu_load * (1 + 0.25 * get_daily_cycle(time)) + random.gauss(0, 3)
    return min(100, max(1, round(cpu_load)))


def generate_reading(dataset: Dataset, area: Area, age: timedelta) -> Row:
    demo = DEMO_ROUTERS[area.router_name]
    time = dataset.now - age
    area_share = area.weight / sum(other.weight for other in AREAS)
    online_fraction = (
        ONLINE_FRACTION - 0.04 + 0.03 * get_daily_cycle(time) + dataset.random.gauss(0, 0.006)
    )
    return {
        "cpu_load": generate_cpu_load(demo, time, dataset.random),
        "uptime": format_uptime(demo.uptime - age),
        "active_sessions": round(dataset.scale.subscriber_count * area_share * online_fraction),
    }


def build_status_columns(dataset: Dataset, area: Area) -> Row:
    outage = DEMO_ROUTERS[area.router_name].current_outage
    if outage is None:
        return {"last_status": RouterStatus.ONLINE, **generate_reading(dataset, area, timedelta())}
    return {
        "last_status": RouterStatus.OFFLINE,
        "failure_reason": outage.reason,
        "offline_since": dataset.now - outage.age,
        "consecutive_failure_count": OUTAGE_FAILURE_COUNT,
    }


def build_router(dataset: Dataset, area: Area) -> Router:
    """`start_fake_routers` replaces the port and the password with those of a running fake."""
    demo = DEMO_ROUTERS[area.router_name]
    return Router(
        name=area.router_name,
        normalized_name=normalize_name(area.router_name),
        host="127.0.0.1",
        port=1,
        api_user="sambung",
        api_secret_ref="",
        isolation_profile=ISOLATION_PROFILE if demo.has_isolation_profile else None,
        default_profile=DEFAULT_PROFILE,
        created_at=dataset.now - timedelta(days=700),
        last_checked_at=dataset.now,
        board_name=demo.board_name,
        version=demo.version,
        recent_cpu_loads=[
            generate_cpu_load(demo, dataset.now, dataset.random)
            for _ in range(RECENT_CPU_LOAD_COUNT)
        ],
        **build_status_columns(dataset, area),
    )


def seed_history(dataset: Dataset, area: Area, router_id: str) -> None:
    outages = DEMO_ROUTERS[area.router_name].outages
    snapshot_rows = [
        {
            "id": generate_id(),
            "router_id": router_id,
            "taken_at": dataset.now - age,
            "epoch_minute": get_epoch_minute(dataset.now - age),
            **generate_reading(dataset, area, age),
        }
        for age in SNAPSHOT_AGES
        if not any(outage.includes_age(age) for outage in outages)
    ]
    dataset.insert_rows(RouterSnapshot, snapshot_rows)
    outage_rows = [
        {
            "router_id": router_id,
            "reason": outage.reason,
            "started_at": dataset.now - outage.age,
            "ended_at": dataset.now - outage.age + outage.duration if outage.duration else None,
        }
        for outage in outages
    ]
    dataset.insert_rows(RouterOutage, outage_rows)


def seed_routers(dataset: Dataset) -> None:
    """Create one router for each area, in the order of `AREAS`."""
    dataset.routers = [build_router(dataset, area) for area in AREAS]
    dataset.session.add_all(dataset.routers)
    dataset.session.flush()
    for area, router in zip(AREAS, dataset.routers, strict=True):
        seed_history(dataset, area, router.id)
