"""Sends attendance and tracking requests as the app does. Times are in Jakarta."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

POSITION = {"lat": -6.93, "lng": 107.71, "accuracyM": 8}
DEFAULT_DATE = "2027-01-12"


def parse_local(text):
    """Parse `HH:MM[:SS]` on the default date, or `YYYY-MM-DD HH:MM[:SS]`."""
    iso_text = text if " " in text else f"{DEFAULT_DATE} {text}"
    return datetime.fromisoformat(iso_text).replace(tzinfo=ZoneInfo("Asia/Jakarta"))


def format_utc(text):
    """Return the local time `text` as the API writes it."""
    return parse_local(text).astimezone(ZoneInfo("UTC")).strftime("%Y-%m-%dT%H:%M:%SZ")


def set_local_time(clock, text):
    clock.set_time(parse_local(text).isoformat())


class FakePhone:
    def __init__(self, api, clock):
        self.api = api
        self.clock = clock
        # How far the phone's clock is ahead of the server's.
        self.clock_offset = timedelta()

    def check_in(self, at, **options):
        return self._send_capture("/attendance/check-in", at, **options)

    def check_out(self, at, **options):
        return self._send_capture("/attendance/check-out", at, **options)

    def build_ping(self, at, **fields):
        return {**POSITION, "at": (parse_local(at) + self.clock_offset).isoformat(), **fields}

    def send_pings(self, pings, *, sent_at):
        return self._post("/location-pings", {"pings": pings}, sent_at)

    def send_ping(self, at, **fields):
        return self.send_pings([self.build_ping(at, **fields)], sent_at=at)

    def _send_capture(self, path, at, *, sent_at=None, headers=None, **fields):
        captured_at = (parse_local(at) + self.clock_offset).isoformat()
        body = {**POSITION, "capturedAt": captured_at, **fields}
        return self._post(path, body, sent_at or at, headers)

    def _post(self, path, body, sent_at, headers=None):
        set_local_time(self.clock, sent_at)
        device_time = (self.clock.now() + self.clock_offset).isoformat()
        return self.api.post(path, body, headers={"X-Device-Time": device_time, **(headers or {})})
