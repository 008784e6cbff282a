"""Stops every connection and name lookup that a test has not allowed, before it happens."""

import socket

LOOPBACK_HOSTS = ("127.0.0.1", "localhost")
LOOKUP_FUNCTION_NAMES = ("getaddrinfo", "gethostbyname", "gethostbyname_ex", "gethostbyaddr")


class NetworkGuard:
    """Records each refusal too, because the server catches the error that it raises."""

    def __init__(self, monkeypatch, allowed_ports):
        self.refused_targets = []
        allowed_addresses = [("127.0.0.1", port) for port in allowed_ports]
        for name in LOOKUP_FUNCTION_NAMES:
            self._restrict(monkeypatch, socket, name, 0, LOOPBACK_HOSTS)
        for name in ("connect", "connect_ex", "sendto"):
            self._restrict(monkeypatch, socket.socket, name, -1, allowed_addresses)

    def _restrict(self, monkeypatch, owner, name, target_index, allowed_targets):
        function = getattr(owner, name)

        def call_if_allowed(*arguments, **options):
            target = arguments[target_index]
            if target not in allowed_targets:
                self.refused_targets.append(target)
                raise AssertionError(f"{name} to {target!r} is not allowed in this test")
            return function(*arguments, **options)

        monkeypatch.setattr(owner, name, call_if_allowed)
