from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient

from tests.api_client import get_error
from tests.auth.login_requests import fail_logins, log_in


@pytest.fixture
def username(factory):
    return factory.create_user().username


def test_nine_failures_still_allow_a_login(client, username):
    fail_logins(client, username, 9)

    assert log_in(client, username).status_code == 200


def test_ten_failures_refuse_even_the_right_password(client, username):
    fail_logins(client, username, 10)

    assert get_error(log_in(client, username)) == (429, "too_many_attempts")


def test_retry_after_is_the_time_until_the_oldest_failure_expires(client, clock, username):
    fail_logins(client, username, 1)
    clock.advance(minutes=5)
    fail_logins(client, username, 9)

    response = log_in(client, username)

    assert (response.headers["Retry-After"], response.json()["retryAfterSec"]) == ("600", 600)


def test_failures_expire_after_15_minutes(client, clock, username):
    fail_logins(client, username, 10)
    clock.advance(minutes=15)

    assert log_in(client, username).status_code == 200


def test_successful_login_resets_the_failure_count(client, username):
    fail_logins(client, username, 9)
    log_in(client, username)
    fail_logins(client, username, 1)

    assert log_in(client, username).status_code == 200


def test_unknown_username_is_throttled_too(client):
    fail_logins(client, "nobody", 10)

    assert log_in(client, "nobody").status_code == 429


def test_spellings_of_one_username_share_a_failure_count(client, username):
    fail_logins(client, f" {username.upper()}", 10)

    assert log_in(client, username).status_code == 429


def test_another_username_is_not_throttled(client, username):
    fail_logins(client, "nobody", 10)

    assert log_in(client, username).status_code == 200


def test_another_address_is_not_throttled(client, username):
    fail_logins(client, username, 10)

    other_client = TestClient(client.app, client=("127.0.0.2", 50000))

    assert log_in(other_client, username).status_code == 200


def test_parallel_attempts_check_at_most_ten_passwords(client, username):
    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(lambda _: log_in(client, username, "wrong"), range(20)))

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 10
