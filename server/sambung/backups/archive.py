"""The backup file: a ZIP archive of a manifest, the SQLite database, the key and the photos."""

import shutil
import sqlite3
import zlib
from contextlib import closing, suppress
from datetime import datetime
from pathlib import Path, PurePosixPath
from tempfile import TemporaryDirectory
from typing import Literal
from zipfile import ZIP_DEFLATED, BadZipFile, ZipFile

from pydantic import AwareDatetime, BaseModel, NonNegativeInt, ValidationError

from sambung.config import (
    ENCRYPTION_KEY_FILE_NAME,
    SQLITE_FILE_NAME,
    UPLOADS_DIRECTORY_NAME,
    Config,
)
from sambung.errors import OperatorError
from sambung.files import sync_to_disk

MANIFEST_FILE_NAME = "manifest.json"
TOP_LEVEL_FILE_NAMES = (MANIFEST_FILE_NAME, SQLITE_FILE_NAME, ENCRYPTION_KEY_FILE_NAME)
MAX_MANIFEST_SIZE = 10_000
# Left free for the running server, so that a backup never fills its disk.
RESERVED_DISK_SIZE = 100 * 1024 * 1024


class Manifest(BaseModel):
    format_version: Literal[1]
    created_at: AwareDatetime
    # A PostgreSQL dump that is restored with this backup may be older than the last restore.
    receipt_range_start: NonNegativeInt = 0


def read_receipt_range_start(config: Config) -> int:
    """Return the floor of receipt numbers that the last restore in the data directory set."""
    path = config.receipt_range_path
    text = path.read_text().strip() if path.exists() else "0"
    if not text.isdecimal():
        raise OperatorError(f"{path} must hold one non-negative integer, got {text!r}")
    return int(text)


def require_free_space(directory: Path, size: int) -> None:
    required_size = size + RESERVED_DISK_SIZE
    free_size = shutil.disk_usage(directory).free
    if free_size < required_size:
        raise OperatorError(
            f"The disk of {directory} has {free_size:,} bytes free; {required_size:,} are needed"
        )


def check_database_integrity(path: Path) -> None:
    with closing(sqlite3.connect(path)) as connection:
        (result,) = connection.execute("PRAGMA quick_check(1)").fetchone()
    if result != "ok":
        raise OperatorError(f"The database is corrupt: {result}")


def copy_database(source_path: Path, snapshot_path: Path) -> None:
    """Copy one committed state of the database. Writers are not blocked meanwhile."""
    with (
        closing(sqlite3.connect(source_path)) as source,
        closing(sqlite3.connect(snapshot_path)) as snapshot,
    ):
        # The snapshot is temporary; only the archive has to reach the disk.
        snapshot.execute("PRAGMA synchronous = OFF")
        source.backup(snapshot)
    # A backup of a corrupt database must fail, or rotation would delete the usable ones.
    check_database_integrity(snapshot_path)


def list_upload_paths(config: Config) -> list[Path]:
    return [path for path in config.uploads_directory.rglob("*") if path.is_file()]


def estimate_required_size(config: Config) -> int:
    # The database counts twice: as the snapshot, and inside the archive.
    size = 2 * config.sqlite_path.stat().st_size if config.uses_sqlite else 0
    for path in list_upload_paths(config):
        with suppress(FileNotFoundError):
            size += path.stat().st_size
    return size


def write_members(archive: ZipFile, config: Config, *, temporary_directory: Path) -> None:
    # The database comes first, so that every file that its snapshot refers to already exists.
    if config.uses_sqlite:
        snapshot_path = temporary_directory / SQLITE_FILE_NAME
        copy_database(config.sqlite_path, snapshot_path)
        archive.write(snapshot_path, SQLITE_FILE_NAME, ZIP_DEFLATED, compresslevel=1)
    if config.encryption_key_path.exists():
        archive.write(config.encryption_key_path, ENCRYPTION_KEY_FILE_NAME)
    for path in list_upload_paths(config):
        # The server may delete a temporary or unreferenced file at any time.
        with suppress(FileNotFoundError):
            archive.write(path, path.relative_to(config.data_directory))


def create_backup(config: Config, *, output_path: Path, now: datetime) -> None:
    """Write a backup to `output_path`, which appears only when it is complete."""
    if output_path.exists():
        raise OperatorError(f"{output_path} already exists")
    source_path = config.sqlite_path if config.uses_sqlite else config.data_directory
    if not source_path.exists():
        raise OperatorError(f"{source_path} does not exist; check SAMBUNG_DATA_DIRECTORY")
    output_path.parent.mkdir(mode=0o700, exist_ok=True)
    require_free_space(output_path.parent, estimate_required_size(config))

    with TemporaryDirectory(prefix=f".{output_path.name}.", dir=output_path.parent) as directory:
        partial_path = Path(directory) / "partial.zip"
        partial_path.touch(mode=0o600)
        with ZipFile(partial_path, "w", strict_timestamps=False) as archive:
            manifest = Manifest(
                format_version=1,
                created_at=now,
                receipt_range_start=read_receipt_range_start(config),
            )
            archive.writestr(MANIFEST_FILE_NAME, manifest.model_dump_json())
            write_members(archive, config, temporary_directory=Path(directory))
        sync_to_disk(partial_path)
        partial_path.rename(output_path)
    sync_to_disk(output_path.parent)


def is_expected_member(name: str) -> bool:
    is_upload = name.startswith(f"{UPLOADS_DIRECTORY_NAME}/")
    return name in TOP_LEVEL_FILE_NAMES or (is_upload and ".." not in PurePosixPath(name).parts)


def extract_backup(backup_path: Path, *, output_directory: Path) -> Manifest:
    """Extract regular files only, verify their checksums, and return the manifest."""
    try:
        with ZipFile(backup_path) as archive:
            with archive.open(MANIFEST_FILE_NAME) as manifest_file:
                manifest = Manifest.model_validate_json(manifest_file.read(MAX_MANIFEST_SIZE))
            for name in archive.namelist():
                if not is_expected_member(name):
                    raise OperatorError(f"{backup_path} has the unexpected member {name!r}")
            require_free_space(output_directory, sum(item.file_size for item in archive.infolist()))
            for name in archive.namelist():
                extracted_path = Path(archive.extract(name, output_directory))
                if extracted_path.is_file():
                    extracted_path.chmod(0o600)
                    sync_to_disk(extracted_path)
    except (BadZipFile, EOFError, KeyError, RuntimeError, ValidationError, zlib.error) as error:
        raise OperatorError(f"{backup_path} is damaged or is not a Sambung backup") from error
    return manifest
