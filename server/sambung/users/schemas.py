from datetime import datetime

from sambung.models.user import Role
from sambung.schemas import ResponseModel


class UserResponse(ResponseModel):
    id: str
    username: str
    display_name: str
    phone: str
    role: Role
    active: bool
    gps_interval_sec: int
    created_at: datetime
    last_seen_at: datetime | None
