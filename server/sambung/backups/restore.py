"""Restoration of a backup. The current data is untouched until the backup has proved usable."""

import shutil
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory, mkdtemp

from sambung.backups import safeguards
from sambung.backups.archive import (
    check_database_integrity,
    extract_backup,
    read_receipt_range_start,
)
from sambung.backups.automatic import TIMESTAMP_FORMAT
from sambung.clock import Clock
from sambung.config import SQLITE_FILE_NAME, Config
from sambung.context import create_context
from sambung.errors import OperatorError
from sambung.files import sync_to_disk
from sambung.migrations.runner import get_current_revision, is_migration_pending, migrate_database
from sambung.process_lock import lock_data_directory


@dataclass(frozen=True)
class RestoreResult:
    backup_created_at: datetime
    receipt_range_start: int
    # Where the previous data was moved, if there was any.
    replaced_directory: Path | None


def list_data_paths(config: Config) -> list[Path]:
    """Return the paths that a restore replaces, the database last."""
    paths = [config.uploads_directory, config.encryption_key_path]
    if config.uses_sqlite:
        paths += [Path(f"{config.sqlite_path}{suffix}") for suffix in ("-shm", "-wal", "")]
    return paths


def check_extracted_database(staging_config: Config) -> None:
    path = staging_config.data_directory / SQLITE_FILE_NAME
    if staging_config.uses_sqlite and not path.exists():
        raise OperatorError("The backup is from a PostgreSQL server; set SAMBUNG_DATABASE_URL")
    if not staging_config.uses_sqlite and path.exists():
        raise OperatorError("The backup is from a SQLite server; unset SAMBUNG_DATABASE_URL")
    if path.exists():
        check_database_integrity(path)


def prepare_restored_database(
    config: Config, clock: Clock, *, backup_created_at: datetime, previous_range_start: int
) -> int:
    """Migrate the database and apply the safeguards. Return the new floor of receipt numbers."""
    database = create_context(config, clock).database
    try:
        if get_current_revision(database.engine) is None:
            raise OperatorError("The database is empty; on PostgreSQL, run pg_restore first")
        if is_migration_pending(database.engine):
            migrate_database(database.engine)
        with database.write() as session:
            safeguards.disable_automatic_isolation(session)
            safeguards.revoke_all_sessions(session, now=clock.now())
            return safeguards.start_receipt_range(
                session,
                previous_range_start=previous_range_start,
                backup_age=clock.now() - backup_created_at,
            )
    finally:
        database.engine.dispose()


def move_replaced_data(paths: list[Path], *, data_directory: Path, now: datetime) -> Path | None:
    if not paths:
        return None
    directory = Path(mkdtemp(prefix=f"replaced-{now:{TIMESTAMP_FORMAT}}-", dir=data_directory))
    # The database goes first: an interrupted restore must not leave it in use without its log.
    for path in reversed(paths):
        shutil.move(path, directory)
    return directory


def restore_backup(
    config: Config, clock: Clock, *, backup_path: Path, overwrite: bool
) -> RestoreResult:
    with (
        lock_data_directory(config),
        TemporaryDirectory(prefix=".restore-", dir=config.data_directory) as staging_directory,
    ):
        existing_paths = [path for path in list_data_paths(config) if path.exists()]
        if existing_paths and not overwrite:
            raise OperatorError(
                f"{config.data_directory.resolve()} has data; pass --overwrite to replace it"
            )

        staging_config = Config(
            data_directory=Path(staging_directory),
            database_url=None if config.uses_sqlite else config.database_url,
        )
        manifest = extract_backup(backup_path, output_directory=staging_config.data_directory)
        check_extracted_database(staging_config)
        range_start = prepare_restored_database(
            staging_config,
            clock,
            backup_created_at=manifest.created_at,
            previous_range_start=max(
                read_receipt_range_start(config), manifest.receipt_range_start
            ),
        )
        staged_range_path = staging_config.receipt_range_path
        staged_range_path.write_text(str(range_start))
        sync_to_disk(staged_range_path)
        staged_range_path.replace(config.receipt_range_path)

        replaced_directory = move_replaced_data(
            existing_paths, data_directory=config.data_directory, now=clock.now()
        )
        for source, destination in zip(
            list_data_paths(staging_config), list_data_paths(config), strict=True
        ):
            if source.exists():
                shutil.move(source, destination)
        sync_to_disk(config.data_directory)
    return RestoreResult(manifest.created_at, range_start, replaced_directory)
