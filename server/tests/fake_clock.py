from datetime import UTC, datetime, timedelta

# Tuesday 12 January 2027, 09:00 in Jakarta.
DEFAULT_NOW = datetime(2027, 1, 12, 2, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self, now=DEFAULT_NOW):
        self._now = now

    def now(self):
        return self._now

    def set_time(self, iso_text):
        self._now = datetime.fromisoformat(iso_text).astimezone(UTC)

    def advance(self, **duration):
        self._now += timedelta(**duration)
