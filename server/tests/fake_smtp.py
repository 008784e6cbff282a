"""An SMTP server on loopback that keeps the mail it accepts."""

import socket
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from sambung.mail.alerts import alert_executor


class FakeSmtpServer:
    def __init__(self):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self.port = listener.getsockname()[1]
        self.reply = "250 OK"
        self._messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self._messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply

    def get_config_values(self):
        return {
            "smtp_host": "127.0.0.1",
            "smtp_port": self.port,
            "smtp_security": "none",
            "smtp_from": "sambung@example.com",
        }

    def list_messages(self):
        """Wait until every queued alert has been attempted, then return the received mail."""
        alert_executor.submit(lambda: None).result()
        return self._messages


@contextmanager
def run_fake_smtp_server(**smtp_options):
    server = FakeSmtpServer()
    controller = Controller(
        server, hostname="127.0.0.1", port=server.port, ready_timeout=30, **smtp_options
    )
    controller.start()
    try:
        yield server
    finally:
        controller.stop()
