from routeros_api.api_structure import TimedeltaField


def parse_uptime_sec(uptime: str | None) -> int | None:
    """Convert `2w3d4h5m6s` or `1w2d03:04:05` to seconds. Any other text gives None."""
    if not uptime:
        return None
    try:
        return int(TimedeltaField().parse_mikrotik_timedelta(uptime).total_seconds())
    except (ValueError, OverflowError):
        return None
