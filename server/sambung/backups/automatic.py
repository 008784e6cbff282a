"""The backups that the server takes by itself, and their rotation."""

import logging
import shutil
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from pathlib import Path

from sambung.backups.archive import create_backup
from sambung.config import Config

BACKUP_INTERVAL = timedelta(hours=6)
RECENT_BACKUP_COUNT = 4
TIMESTAMP_FORMAT = "%Y%m%dT%H%M%SZ"
TIMESTAMP_GLOB = f"{'[0-9]' * 8}T{'[0-9]' * 6}Z"

logger = logging.getLogger(__name__)


class BackupKind(StrEnum):
    SCHEDULED = "scheduled"
    PRE_MIGRATION = "pre-migration"


def get_backup_path(config: Config, kind: BackupKind, created_at: datetime) -> Path:
    return config.automatic_backup_directory / f"{kind}-{created_at:{TIMESTAMP_FORMAT}}.zip"


def list_backup_times(config: Config, kind: BackupKind) -> list[datetime]:
    """Return the creation times of the backups of `kind`, oldest first."""
    paths = config.automatic_backup_directory.glob(f"{kind}-{TIMESTAMP_GLOB}.zip")
    return sorted(
        datetime.strptime(path.stem, f"{kind}-{TIMESTAMP_FORMAT}").replace(tzinfo=UTC)
        for path in paths
    )


def is_scheduled_backup_due(config: Config, now: datetime) -> bool:
    """One backup is due in each interval from 00:00, 06:00, 12:00 and 18:00 UTC."""
    interval_start = now - (now - datetime.fromtimestamp(0, UTC)) % BACKUP_INTERVAL
    times = list_backup_times(config, BackupKind.SCHEDULED)
    return not any(interval_start <= time <= now for time in times)


def rotate_backups(config: Config, kind: BackupKind, now: datetime) -> None:
    """Keep the most recent backups, and the last scheduled one of each retained day."""
    # A backup dated in the future, after a clock error, must not displace the current ones.
    times = [time for time in list_backup_times(config, kind) if time <= now]
    retained_times = set(times[-RECENT_BACKUP_COUNT:])
    if kind == BackupKind.SCHEDULED:
        last_time_by_date = {time.date(): time for time in times}
        retained_times.update(list(last_time_by_date.values())[-config.backup_retention_days :])
    for time in set(times) - retained_times:
        get_backup_path(config, kind, time).unlink()


def create_automatic_backup(config: Config, kind: BackupKind, now: datetime) -> None:
    directory = config.automatic_backup_directory
    directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    # A process that was killed during a backup leaves its temporary directory.
    for temporary_directory in directory.glob(f".{kind}-{TIMESTAMP_GLOB}.zip.*"):
        shutil.rmtree(temporary_directory)
    output_path = get_backup_path(config, kind, now)
    create_backup(config, output_path=output_path, now=now)
    logger.info("Wrote the backup %s", output_path)
    rotate_backups(config, kind, now)
