from collections import Counter

import pytest

from dev.server.demo.dataset import DemoScale
from dev.server.demo.seed import seed_demo_isp
from dev.server.fake_phones import create_routes, send_next_pings
from sambung.tracking.queries import list_staff_locations
from tests.fake_phone import set_local_time


@pytest.fixture
def start_demo(context, clock, run_jobs):
    def seed_and_run_jobs(at):
        set_local_time(clock, at)
        seed_demo_isp(context, DemoScale())
        run_jobs(at)

    return seed_and_run_jobs


def list_markers(context):
    with context.database.read() as session:
        return list_staff_locations(session, now=context.clock.now()).items


@pytest.mark.parametrize("at", ["00:01", "00:31", "09:41", "23:50", "2027-01-17 12:00"])
def test_demo_map_has_live_stale_and_missing_positions_at_any_hour(context, start_demo, at):
    start_demo(at)

    states = Counter(marker.position and marker.is_live for marker in list_markers(context))

    assert states == {True: 5, False: 2, None: 1}


def test_fake_phones_keep_staff_other_than_the_test_logins_live(context, clock, start_demo):
    start_demo("09:41")
    routes_by_user_id = create_routes(context)
    clock.advance(minutes=10)

    send_next_pings(context, routes_by_user_id)

    assert sum(marker.is_live for marker in list_markers(context)) == 3
