"""The production entry point in a child process, for behaviour that only uvicorn has."""

from contextlib import contextmanager

import httpx2 as httpx
import pytest

from benchmarks.harness import run_server
from tests.auth.login_requests import fail_logins, log_in
from tests.factory import PASSWORD


@contextmanager
def serve(config, monkeypatch, **variables):
    """Yield an HTTP client. `read_log` returns the complete log after the block."""
    monkeypatch.setenv("SAMBUNG_DATABASE_URL", config.database_url or "")
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    with (
        run_server(config.data_directory) as (_process, base_url),
        httpx.Client(base_url=base_url, timeout=60, trust_env=False) as client,
    ):
        yield client


def read_log(config):
    return (config.data_directory / "server.log").read_text()


def test_log_has_the_request_id_and_no_secret(config, factory, monkeypatch):
    user = factory.create_user()

    with serve(config, monkeypatch) as client:
        token = log_in(client, user.username).json()["token"]
        response = client.get(
            "/auth/session", params={"lat": "-6.914"}, headers={"Authorization": f"Bearer {token}"}
        )

    log = read_log(config)
    assert f"[{response.headers['X-Request-ID']}] 127.0.0.1 GET /auth/session 200" in log
    assert [secret for secret in (PASSWORD, token, "-6.914") if secret in log] == []


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_status"),
    [("", 401), ("127.0.0.9", 429)],
    ids=["trusted-by-default", "untrusted"],
)
def test_forwarded_address_counts_only_from_a_trusted_proxy(
    config, monkeypatch, trusted_proxies, expected_status
):
    with serve(config, monkeypatch, SAMBUNG_TRUSTED_PROXIES=trusted_proxies) as client:
        client.headers["X-Forwarded-For"] = "127.0.0.2"
        fail_logins(client, "nobody", 10)
        client.headers["X-Forwarded-For"] = "127.0.0.3"

        assert log_in(client, "nobody").status_code == expected_status
