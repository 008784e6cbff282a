"""Sends pings for the demo staff while the development server runs, so that the map moves."""

import time
from collections.abc import Iterator
from random import Random
from threading import Thread

from sqlalchemy import select

from dev.server.demo.current_shift import LOGIN_USERNAMES
from dev.server.demo.travel import Point, generate_route
from sambung.capture_time import RequestTime
from sambung.context import AppContext
from sambung.models.tracking import StaffPosition
from sambung.models.user import User
from sambung.tracking.queries import LIVE_THRESHOLD
from sambung.tracking.schemas import LocationPingCreate
from sambung.tracking.service import store_pings

PING_INTERVAL_SEC = 30


def create_routes(context: AppContext) -> dict[str, Iterator[Point]]:
    """Return a route for each user with a live position. The test logins use the real app."""
    random = Random()
    with context.database.read() as session:
        positions = session.scalars(
            select(StaffPosition)
            .join(User, User.id == StaffPosition.user_id)
            .where(
                StaffPosition.at > context.clock.now() - LIVE_THRESHOLD,
                User.username.not_in(LOGIN_USERNAMES),
            )
        )
        return {
            item.user_id: generate_route(random, (item.lat, item.lng), max_visit_steps=6)
            for item in positions
        }


def send_next_pings(context: AppContext, routes_by_user_id: dict[str, Iterator[Point]]) -> None:
    now = context.clock.now()
    with context.database.write() as session:
        for user_id, route in routes_by_user_id.items():
            lat, lng = next(route)
            ping = LocationPingCreate(lat=lat, lng=lng, accuracy_m=12, at=now)
            store_pings(session, user_id=user_id, pings=[ping], timing=RequestTime(now, now))


def start_fake_phones(context: AppContext) -> None:
    routes_by_user_id = create_routes(context)

    def send_pings_forever() -> None:
        while True:
            time.sleep(PING_INTERVAL_SEC)
            send_next_pings(context, routes_by_user_id)

    Thread(target=send_pings_forever, name="fake-phones", daemon=True).start()
