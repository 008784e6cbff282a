import pytest

from sambung.mail.alerts import send_alert_mail
from tests.api_client import get_error
from tests.fake_smtp import run_fake_smtp_server

ALERT_EMAIL = "owner@example.com"


@pytest.fixture
def smtp_server():
    with run_fake_smtp_server() as server:
        yield server


@pytest.fixture
def config(config, smtp_server):
    return config.model_copy(update=smtp_server.get_config_values())


@pytest.fixture
def alert_email(admin):
    admin.patch("/settings", {"alertEmail": ALERT_EMAIL})


def test_settings_report_that_mail_is_configured(admin):
    assert admin.get("/settings").json()["mailConfigured"] is True


def test_test_mail_without_an_alert_address_returns_409(admin):
    assert get_error(admin.post("/settings/test-mail")) == (409, "alert_email_missing")


def test_alert_without_an_alert_address_sends_nothing(context, smtp_server):
    send_alert_mail(context, subject="Router offline", body="POP Sukamaju")

    assert smtp_server.list_messages() == []


@pytest.mark.usefixtures("alert_email")
class TestWithAlertAddress:
    def test_test_mail_reaches_the_alert_address(self, admin, smtp_server):
        response = admin.post("/settings/test-mail")

        assert response.status_code == 204
        assert [message["To"] for message in smtp_server.list_messages()] == [ALERT_EMAIL]

    def test_refused_test_mail_returns_502(self, admin, smtp_server):
        smtp_server.reply = "554 Refused"

        assert get_error(admin.post("/settings/test-mail")) == (502, "mail_delivery_failed")

    def test_alert_is_plain_text(self, context, smtp_server):
        send_alert_mail(context, subject="Router Café offline", body="<b>POP Café</b>")

        (message,) = smtp_server.list_messages()
        assert message["Subject"] == "Router Café offline"
        assert message.get_body(["plain"]).get_content() == "<b>POP Café</b>"

    def test_line_break_in_the_subject_adds_no_header(self, context, smtp_server):
        send_alert_mail(context, subject="POP\r\nBcc: other@example.com", body="Offline")

        (message,) = smtp_server.list_messages()
        assert (message["Subject"], message["Bcc"]) == ("POP Bcc: other@example.com", None)

    def test_refused_alert_is_logged_and_not_raised(self, context, smtp_server, caplog):
        smtp_server.reply = "554 Refused"

        send_alert_mail(context, subject="Router offline", body="POP Sukamaju")

        smtp_server.list_messages()
        assert "Refused" in caplog.text
