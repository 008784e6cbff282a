"""Mail to the alert address in the company settings."""

import logging
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

from sambung.context import AppContext
from sambung.mail.errors import (
    AlertEmailMissingError,
    MailDeliveryFailedError,
    MailNotConfiguredError,
)
from sambung.mail.smtp import send_mail
from sambung.settings.queries import get_company_settings

TEST_SUBJECT = "Email uji Sambung / Sambung test mail"
TEST_BODY = """\
Email peringatan sudah berfungsi. Gangguan router dan pencadangan yang gagal akan dikabarkan ke \
alamat ini.

Alert mail works. Router outages and failed backups will be reported to this address.
"""

logger = logging.getLogger(__name__)
# One thread, so that alerts arrive in the order in which they were raised.
alert_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="alert-mail")


def send_to_alert_address(context: AppContext, *, subject: str, body: str) -> None:
    if not context.config.is_mail_configured:
        raise MailNotConfiguredError("SAMBUNG_SMTP_HOST is not set")
    with context.database.read() as session:
        recipient = get_company_settings(session).alert_email
    if not recipient:
        raise AlertEmailMissingError("alertEmail is empty in the company settings")
    send_mail(context.config, recipient=recipient, subject=subject, body=body)


def send_test_mail(context: AppContext) -> None:
    send_to_alert_address(context, subject=TEST_SUBJECT, body=TEST_BODY)


def send_alert_mail(context: AppContext, *, subject: str, body: str) -> None:
    """Queue a plain-text mail and return. Does nothing without SMTP or an alert address."""

    def deliver_alert() -> None:
        try:
            # `send_mail` has already logged a delivery failure.
            with suppress(AlertEmailMissingError, MailDeliveryFailedError):
                send_to_alert_address(context, subject=subject, body=body)
        except Exception:
            logger.exception("The alert mail could not be prepared")

    if context.config.is_mail_configured:
        # `submit` raises `RuntimeError` once the interpreter is shutting down.
        with suppress(RuntimeError):
            alert_executor.submit(deliver_alert)
