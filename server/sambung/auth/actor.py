from dataclasses import dataclass
from datetime import datetime

from sambung.models.user import DEFAULT_GPS_INTERVAL_SEC, Role


@dataclass(frozen=True)
class Actor:
    """The authenticated user of a request."""

    id: str
    role: Role
    display_name: str
    session_id: str
    session_last_used_at: datetime
    gps_interval_sec: int = DEFAULT_GPS_INTERVAL_SEC
    # The session's last request before the current run of requests, if it had one.
    previous_contact_at: datetime | None = None
