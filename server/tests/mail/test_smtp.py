import socket

import pytest
from aiosmtpd.smtp import AuthResult

from sambung.config import Config
from sambung.mail import smtp
from sambung.mail.errors import MailDeliveryFailedError
from tests.api_client import get_error
from tests.certificates import create_server_tls_context, write_certificate
from tests.fake_smtp import run_fake_smtp_server

CREDENTIALS = {"smtp_username": "sambung", "smtp_password": "smtp-secret"}

# aiosmtpd recognises only STARTTLS as encryption, so it warns about a server with implicit TLS.
pytestmark = pytest.mark.filterwarnings("ignore:Requiring AUTH while not requiring TLS")


def send_through(server, **config_values):
    config = Config(**server.get_config_values() | config_values)
    smtp.send_mail(config, recipient="owner@example.com", subject="Subject", body="Body")


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"sambung", b"smtp-secret"), handled=False)


@pytest.fixture
def server():
    with run_fake_smtp_server(authenticator=check_credentials, auth_require_tls=False) as server:
        yield server


@pytest.fixture
def certificate_path(tmp_path):
    write_certificate(tmp_path / "localhost.pem", "localhost")
    return tmp_path / "localhost.pem"


@pytest.fixture
def trusted_certificate(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))


@pytest.fixture(params=["starttls", "tls"])
def security(request):
    return request.param


@pytest.fixture
def tls_server(security, certificate_path):
    """A server that accepts mail only over TLS, and only after authentication."""
    tls_context = create_server_tls_context(certificate_path)
    if security == "starttls":
        options = {"tls_context": tls_context, "require_starttls": True}
    else:
        options = {"ssl_context": tls_context, "auth_require_tls": False}
    with run_fake_smtp_server(
        authenticator=check_credentials, auth_required=True, **options
    ) as server:
        yield server


def test_test_mail_without_smtp_returns_409(admin):
    assert get_error(admin.post("/settings/test-mail")) == (409, "mail_not_configured")


def test_configured_credentials_are_accepted(server):
    send_through(server, **CREDENTIALS)

    assert len(server.list_messages()) == 1


def test_rejected_password_fails_without_being_logged(server, caplog):
    with pytest.raises(MailDeliveryFailedError):
        send_through(server, smtp_username="sambung", smtp_password="wrong-secret")

    assert "wrong-secret" not in caplog.text


def test_starttls_does_not_fall_back_to_plain_text(server):
    with pytest.raises(MailDeliveryFailedError):
        send_through(server, smtp_security="starttls")

    assert server.list_messages() == []


@pytest.mark.usefixtures("trusted_certificate")
def test_authenticated_mail_is_delivered_over_tls(tls_server, security):
    send_through(tls_server, smtp_host="localhost", smtp_security=security, **CREDENTIALS)

    assert len(tls_server.list_messages()) == 1


def test_untrusted_certificate_is_refused(tls_server, security):
    with pytest.raises(MailDeliveryFailedError) as error:
        send_through(tls_server, smtp_host="localhost", smtp_security=security, **CREDENTIALS)

    assert "CERTIFICATE_VERIFY_FAILED" in str(error.value.__cause__)


@pytest.mark.usefixtures("trusted_certificate")
def test_certificate_of_another_host_is_refused(tls_server, security):
    with pytest.raises(MailDeliveryFailedError) as error:
        send_through(tls_server, smtp_host="127.0.0.1", smtp_security=security, **CREDENTIALS)

    assert "IP address mismatch" in str(error.value.__cause__)


def test_silent_server_fails_at_the_timeout(server, monkeypatch):
    monkeypatch.setattr(smtp, "DELIVERY_TIMEOUT_SEC", 0.1)

    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(MailDeliveryFailedError):
        send_through(server, smtp_port=listener.getsockname()[1])
