from dataclasses import dataclass
from datetime import datetime

from sambung.models.user import Role


@dataclass(frozen=True)
class Actor:
    """The authenticated user of a request."""

    id: str
    role: Role
    display_name: str
    session_id: str
    session_last_used_at: datetime
