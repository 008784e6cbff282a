import logging

import pytest
from fastapi.testclient import TestClient
from pydantic import TypeAdapter, ValidationError

from sambung.request_log import LogFormatter, RequestLogMiddleware
from sambung.schemas import Latitude


@pytest.fixture
def logged_client(client, caplog):
    caplog.set_level(logging.INFO, "sambung")
    caplog.handler.setFormatter(LogFormatter())
    return TestClient(RequestLogMiddleware(client.app), raise_server_exceptions=False)


def format_exception(exception):
    return LogFormatter().format(logging.makeLogRecord({"exc_info": (None, exception, None)}))


def test_each_request_has_its_own_id(logged_client):
    request_ids = {logged_client.get("/health").headers["X-Request-ID"] for _ in range(2)}

    assert len(request_ids) == 2


def test_unhandled_exception_returns_500_with_a_logged_id(logged_client, monkeypatch, caplog):
    monkeypatch.setattr("sambung.health.select", None)

    response = logged_client.get("/health")

    assert response.json()["code"] == "internal_error"
    assert f"[{response.headers['X-Request-ID']}] testclient GET /health 500" in caplog.text


def test_line_break_in_a_path_stays_on_one_line(logged_client, caplog):
    logged_client.get("/first%0Asecond")

    assert "GET /first%0Asecond 404" in caplog.text


def test_traceback_omits_the_values_in_a_validation_error():
    latitude = 96.9147
    with pytest.raises(ValidationError) as raised:
        TypeAdapter(Latitude).validate_python(latitude)

    text = format_exception(ExceptionGroup("Task failed", [raised.value]))

    assert "ValidationError" in text
    assert str(latitude) not in text


def test_traceback_omits_a_suppressed_context():
    exception = RuntimeError("Login rejected")
    exception.__context__ = ValueError("password=secret")
    exception.__suppress_context__ = True

    assert "secret" not in format_exception(exception)
