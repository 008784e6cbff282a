import socket
import threading
import traceback

import pytest

from sambung.routers import gateway
from sambung.routers.api_connection import ApiConnection, RouterTarget
from sambung.routers.connections import connect_router
from sambung.routers.errors import RouterUnreachableError
from sambung.routers.transport import Deadline
from sambung.routers.uptime import parse_uptime_sec
from tests.api_client import get_error
from tests.fake_router import API_USER, HOST, FakeRouter, Mode


@pytest.fixture
def get_status(admin, router):
    return lambda: admin.get(f"/routers/{router.id}/status")


@pytest.mark.parametrize("version", ["6.49", "7.18"])
def test_status_is_read_from_each_version(admin, version):
    with FakeRouter(version=version) as fake:
        status = admin.post("/routers/test", fake.get_access()).json()

    expected = {"version": version, "cpuLoad": 23, "uptimeSec": 1_483_506, "activeSessions": 0}
    assert status.items() >= expected.items()


def test_absent_properties_are_no_failure(get_status, fake):
    fake.get_resource = dict

    assert get_status().json().items() >= {"cpuLoad": 0, "uptimeSec": None}.items()


@pytest.mark.parametrize(
    ("uptime", "expected_sec"),
    [
        ("45s", 45),
        ("1w2d03:04:05", 788_645),
        ("00:01:02", 62),
        ("never", None),
        ("9" * 30 + "w", None),
    ],
)
def test_uptime_is_converted_to_seconds(uptime, expected_sec):
    assert parse_uptime_sec(uptime) == expected_sec


@pytest.mark.usefixtures("short_timeout")
@pytest.mark.parametrize("mode", [Mode.SLOW, Mode.BYTE_AT_A_TIME])
def test_deadline_covers_the_whole_call(get_status, fake, mode):
    fake.mode = mode
    fake.byte_interval_sec = 0.05

    response = get_status()

    assert (*get_error(response), response.json()["reason"]) == (
        504,
        "router_unreachable",
        "timeout",
    )


def test_reply_in_single_bytes_is_understood(get_status, fake):
    fake.mode = Mode.BYTE_AT_A_TIME
    fake.byte_interval_sec = 0

    assert get_status().json()["cpuLoad"] == 23


@pytest.mark.usefixtures("short_timeout")
def test_deadline_covers_name_resolution(get_status, monkeypatch):
    is_released = threading.Event()
    monkeypatch.setattr(socket, "getaddrinfo", lambda *_, **__: is_released.wait())

    reason = get_status().json()["reason"]
    is_released.set()

    assert reason == "timeout"


def test_dns_name_is_resolved(get_status, factory, router):
    factory.update(router, host="localhost")

    assert get_status().status_code == 200


def test_closed_port_is_a_failed_connection(get_status, fake):
    fake.stop()

    assert get_status().json()["reason"] == "connection_failed"


def test_reply_in_another_protocol_is_a_failed_connection(get_status, fake):
    fake.execute = lambda _command: [("HTTP/1.1 400 Bad Request", {})]

    assert get_status().json()["reason"] == "connection_failed"


def test_rejected_login_leaves_no_password_in_the_exception(fake):
    target = RouterTarget(HOST, fake.port, API_USER, "mistyped-password")

    with pytest.raises(RouterUnreachableError) as error:
        ApiConnection.open(target, Deadline.from_timeout(10))

    assert error.value.reason == "login_rejected"
    assert error.value.__context__ is None
    assert target.api_password not in "".join(
        [repr(target), *traceback.format_exception(error.value)]
    )


def test_consecutive_calls_share_one_login(get_status, fake):
    for _ in range(3):
        get_status()

    assert fake.login_attempt_count == 1


def test_connection_that_the_router_closed_is_replaced(get_status, fake):
    get_status()
    fake.close_connections()

    assert get_status().status_code == 200


def test_call_past_the_limit_of_a_router_is_refused(get_status, context, router, monkeypatch):
    monkeypatch.setattr(gateway, "MAX_CALLS_PER_ROUTER", 1)

    with connect_router(context, router):
        assert get_error(get_status()) == (503, "server_busy")
