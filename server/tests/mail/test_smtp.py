import socket

import pytest
from aiosmtpd.smtp import AuthResult

from sambung.config import Config
from sambung.mail import smtp
from sambung.mail.errors import MailDeliveryFailedError
from tests.api_client import get_error
from tests.fake_smtp import run_fake_smtp_server


def send_through(server, **config_values):
    config = Config(**server.get_config_values() | config_values)
    smtp.send_mail(config, recipient="owner@example.com", subject="Subject", body="Body")


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"sambung", b"smtp-secret"), handled=False)


@pytest.fixture
def server():
    with run_fake_smtp_server(authenticator=check_credentials, auth_require_tls=False) as server:
        yield server


def test_test_mail_without_smtp_returns_409(admin):
    assert get_error(admin.post("/settings/test-mail")) == (409, "mail_not_configured")


def test_configured_credentials_are_accepted(server):
    send_through(server, smtp_username="sambung", smtp_password="smtp-secret")

    assert len(server.list_messages()) == 1


def test_rejected_password_fails_without_being_logged(server, caplog):
    with pytest.raises(MailDeliveryFailedError):
        send_through(server, smtp_username="sambung", smtp_password="wrong-secret")

    assert "wrong-secret" not in caplog.text


def test_starttls_does_not_fall_back_to_plain_text(server):
    with pytest.raises(MailDeliveryFailedError):
        send_through(server, smtp_security="starttls")

    assert server.list_messages() == []


def test_silent_server_fails_at_the_timeout(server, monkeypatch):
    monkeypatch.setattr(smtp, "DELIVERY_TIMEOUT_SEC", 0.1)

    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(MailDeliveryFailedError):
        send_through(server, smtp_port=listener.getsockname()[1])
