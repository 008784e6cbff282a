from datetime import UTC, datetime, timedelta


class FakeRunningClock:
    """Advances in real time from an adjustable starting point."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, time: datetime) -> None:
        self._offset = time - datetime.now(UTC)
