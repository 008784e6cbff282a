import threading
from concurrent.futures import ThreadPoolExecutor, as_completed

import pytest

from sambung.auth import password_pool, service
from tests.api_client import get_error
from tests.auth.login_requests import log_in

# More than the 40 threads that synchronous endpoints share.
PENDING_COUNT = 50
TIMEOUT_SEC = 60


@pytest.fixture
def refused_login(client, monkeypatch):
    """Fill the pool with logins that block until teardown, and yield the one that did not fit."""
    released = threading.Event()
    monkeypatch.setattr(password_pool, "pending_slots", threading.BoundedSemaphore(PENDING_COUNT))
    monkeypatch.setattr(service, "verify_password", lambda *_: not released.wait(TIMEOUT_SEC))
    with ThreadPoolExecutor(PENDING_COUNT + 1) as executor:
        logins = [
            executor.submit(log_in, client, f"user{index}") for index in range(PENDING_COUNT + 1)
        ]
        yield next(as_completed(logins, TIMEOUT_SEC)).result()
        released.set()


def test_login_beyond_the_pending_limit_returns_server_busy(refused_login):
    assert get_error(refused_login) == (503, "server_busy")


@pytest.mark.usefixtures("refused_login")
def test_pending_logins_do_not_block_other_requests(technician):
    assert technician.get("/auth/session").status_code == 200
