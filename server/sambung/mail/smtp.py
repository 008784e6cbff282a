"""Delivery of plain-text mail through the operator's SMTP server."""

import asyncio
import logging

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from sambung.config import Config
from sambung.mail.errors import MailDeliveryFailedError, MailNotConfiguredError

# Covers the whole SMTP exchange, and is shorter than the app's request timeout.
DELIVERY_TIMEOUT_SEC = 15.0

logger = logging.getLogger(__name__)


def create_mailer(config: Config) -> FastMail:
    if config.smtp_host is None or config.smtp_from is None:
        raise MailNotConfiguredError("SAMBUNG_SMTP_HOST is not set")
    return FastMail(
        ConnectionConfig(
            MAIL_SERVER=config.smtp_host,
            MAIL_PORT=config.smtp_port,
            MAIL_STARTTLS=config.smtp_security == "starttls",
            MAIL_SSL_TLS=config.smtp_security == "tls",
            USE_CREDENTIALS=bool(config.smtp_username),
            MAIL_USERNAME=config.smtp_username,
            MAIL_PASSWORD=config.smtp_password,
            MAIL_FROM=config.smtp_from,
            MAIL_FROM_NAME="Sambung",
        )
    )


def send_mail(config: Config, *, recipient: str, subject: str, body: str) -> None:
    """Block until the SMTP server accepts the mail, or raise `MailDeliveryFailedError`."""
    mailer = create_mailer(config)
    message = MessageSchema(
        recipients=[NameEmail(recipient, recipient)],
        # A subject may contain a user's text, and a line break would end the header.
        subject=" ".join(subject.split()),
        body=body,
        subtype=MessageType.plain,
    )
    try:
        asyncio.run(asyncio.wait_for(mailer.send_message(message), DELIVERY_TIMEOUT_SEC))
    except (ConnectionErrors, SMTPException, OSError) as error:
        logger.warning("Mail delivery through %s failed: %r", config.smtp_host, error)
        raise MailDeliveryFailedError("The SMTP exchange failed; see the server log") from error
