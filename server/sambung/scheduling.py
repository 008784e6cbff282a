from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from sambung.context import AppContext


@dataclass(frozen=True)
class Job:
    """Runs `startup_delay` after start-up and then every `interval`.

    `run` must be idempotent. It decides from the injected clock and the database what is due, so
    it catches up after downtime and follows a change of the company's time zone.
    """

    run: Callable[[AppContext], object]
    interval: timedelta
    startup_delay: timedelta = timedelta()
