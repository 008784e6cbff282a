import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select

from sambung.models.notification import Notification
from sambung.models.router import RouterSnapshot
from sambung.workflows import router_polling
from tests.fake_router import FakeRouter, Mode

pytestmark = pytest.mark.usefixtures("router")


@pytest.fixture
def poll(context, clock, fake):
    """Return a function that polls once in each given mode, 30 s apart."""

    def poll_in_modes(*modes):
        for fake.mode in modes:
            router_polling.poll_routers(context)
            clock.advance(seconds=30)

    return poll_in_modes


def list_notification_kinds(context, user_id):
    statement = select(Notification.kind).filter_by(user_id=user_id).order_by(Notification.id)
    with context.database.read() as session:
        return session.scalars(statement).all()


@pytest.mark.usefixtures("subscriber")
def test_list_shows_the_last_poll(poll, admin, fake):
    poll(Mode.OK)
    fake.cpu_load = 86
    poll(Mode.OK)

    (item,) = admin.get("/routers").json()["items"]

    expected = {
        "lastStatus": "online",
        "cpuLoad": 86,
        "recentCpuLoads": [23, 86],
        "uptime": "2w3d4h5m6s",
        "uptimeSec": 1_483_506,
        "activeSessions": 1,
        "subscriberCount": 1,
    }
    assert item.items() >= expected.items()


def test_offline_router_shows_the_first_failure_and_no_measurements(poll, admin, router):
    poll(Mode.OK, Mode.DOWN, Mode.DOWN)

    expected = {
        "lastStatus": "offline",
        "offlineSince": "2027-01-12T02:00:30Z",
        "failureReason": "connection_failed",
        "cpuLoad": None,
    }
    assert admin.get(f"/routers/{router.id}").json().items() >= expected.items()


def test_first_status_request_counts_as_a_poll(admin, router):
    admin.get(f"/routers/{router.id}/status")

    assert admin.get(f"/routers/{router.id}").json()["lastStatus"] == "online"


def test_status_request_ends_an_outage(poll, admin, fake, router):
    poll(Mode.DOWN, Mode.DOWN)
    fake.mode = Mode.OK

    admin.get(f"/routers/{router.id}/status")

    assert admin.get(f"/routers/{router.id}").json()["lastStatus"] == "online"


def test_single_failures_notify_no_one(poll, context, admin):
    poll(Mode.DOWN, Mode.OK, Mode.DOWN, Mode.OK)

    assert list_notification_kinds(context, admin.id) == []


def test_outage_and_recovery_notify_administrators_once(poll, context, admin, technician):
    poll(Mode.DOWN, Mode.DOWN, Mode.DOWN, Mode.OK, Mode.OK)

    assert list_notification_kinds(context, admin.id) == ["router_offline", "router_online"]
    assert list_notification_kinds(context, technician.id) == []


def test_outage_and_recovery_are_mailed_once(poll, monkeypatch):
    mails = []
    monkeypatch.setattr(router_polling, "send_alert_mail", lambda _, **mail: mails.append(mail))

    poll(Mode.DOWN, Mode.DOWN, Mode.DOWN, Mode.OK, Mode.OK)

    assert [mail["subject"] for mail in mails] == [
        "Router Sukamaju tidak terjangkau / is unreachable",
        "Router Sukamaju kembali online / is back online",
    ]
    assert "since 2027-01-12 09:00 WIB (connection failed)" in mails[0]["body"]


def test_outages_are_listed_newest_first(poll, admin, router):
    poll(Mode.DOWN, Mode.DOWN, Mode.OK, Mode.DOWN, Mode.DOWN)

    outages = admin.get(f"/routers/{router.id}/outages").json()["items"]

    assert [(item["startedAt"], item["endedAt"]) for item in outages] == [
        ("2027-01-12T02:01:30Z", None),
        ("2027-01-12T02:00:00Z", "2027-01-12T02:01:00Z"),
    ]


@pytest.mark.parametrize(("history_range", "point_count"), [("day", 96), ("week", 84)])
def test_history_averages_each_interval(poll, admin, fake, router, history_range, point_count):
    for fake.cpu_load in (10, 50):
        poll(Mode.OK)

    history = admin.get(f"/routers/{router.id}/history", params={"range": history_range}).json()

    assert [item["cpuLoad"] for item in history["points"]] == [None] * (point_count - 1) + [30]
    assert history["points"][-1] == {
        "startedAt": "2027-01-12T02:00:00Z",
        "cpuLoad": 30,
        "maxCpuLoad": 50,
        "activeSessions": 1,
        "maxActiveSessions": 1,
    }


def test_snapshots_are_kept_for_a_week(poll, context, clock):
    for _ in range(3):
        poll(Mode.OK)
        clock.advance(days=4)

    with context.database.read() as session:
        assert session.scalar(select(func.count(RouterSnapshot.id))) == 2


def test_hung_router_delays_no_other_router(context, factory, fake):
    """The first router answers only after the second one has been asked."""
    is_other_asked = threading.Event()
    fake.on_command = lambda _command: is_other_asked.wait()
    with FakeRouter() as other_fake:
        other_fake.on_command = lambda _command: is_other_asked.set()
        factory.create_router(name="Zeta", **other_fake.get_router_columns(context))

        router_polling.poll_routers(context)

    with context.database.read() as session:
        assert session.scalar(select(func.count(RouterSnapshot.id))) == 2


def test_calls_to_a_hung_router_block_no_other_request(admin, context, factory):
    """More calls than the request pool has threads wait, spread over routers."""
    call_count = 48
    arrivals = threading.Semaphore(0)
    is_released = threading.Event()

    def wait_for_release(_command):
        arrivals.release()
        is_released.wait()

    with FakeRouter() as hung_fake, ThreadPoolExecutor(call_count) as executor:
        hung_fake.on_command = wait_for_release
        routers = [factory.create_router(**hung_fake.get_router_columns(context)) for _ in range(8)]
        paths = [f"/routers/{router.id}/status" for router in routers] * 6
        responses = executor.map(admin.get, paths)
        for _ in range(call_count):
            assert arrivals.acquire(timeout=30)
        plans_response = admin.get("/plans")
        is_released.set()

        assert {response.status_code for response in [plans_response, *responses]} == {200}
