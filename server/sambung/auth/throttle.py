import math
import threading
from datetime import datetime, timedelta

from sambung.auth.errors import TooManyAttemptsError

MAX_FAILURE_COUNT = 10
FAILURE_WINDOW = timedelta(minutes=15)


class LoginThrottle:
    """Limits failed password checks per username and client address, in a sliding window."""

    def __init__(self) -> None:
        self._lock = threading.Lock()
        # Ordered by most recent attempt, so expired entries are always at the front.
        self._attempt_times: dict[tuple[str, str], list[datetime]] = {}

    def record_attempt(self, username: str, address: str, now: datetime) -> None:
        """Count an attempt before its password is checked, so parallel attempts count too."""
        key = (username, address)
        window_start = now - FAILURE_WINDOW
        with self._lock:
            self._discard_entries_before(window_start)
            times = [time for time in self._attempt_times.get(key, []) if time > window_start]
            if len(times) >= MAX_FAILURE_COUNT:
                raise TooManyAttemptsError(math.ceil((times[0] - window_start).total_seconds()))
            self._attempt_times.pop(key, None)
            self._attempt_times[key] = [*times, now]

    def clear_attempts(self, username: str, address: str) -> None:
        with self._lock:
            self._attempt_times.pop((username, address), None)

    def clear_attempts_from_all_addresses(self, username: str) -> None:
        with self._lock:
            for key in [key for key in self._attempt_times if key[0] == username]:
                del self._attempt_times[key]

    def _discard_entries_before(self, window_start: datetime) -> None:
        while self._attempt_times:
            key, times = next(iter(self._attempt_times.items()))
            if times[-1] > window_start:
                return
            del self._attempt_times[key]
