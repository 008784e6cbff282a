"""Recognition of faults of the disk and the database, as opposed to defects in the server."""

import errno
import sqlite3

from sqlalchemy.exc import DBAPIError, OperationalError

from sambung.errors import ApiError, DatabaseUnavailableError, ServerBusyError, StorageFullError

DISK_FULL_ERRNOS = (errno.ENOSPC, errno.EDQUOT)
# SQLite reports SQLITE_IOERR_SHMSIZE when the disk has no room for the write-ahead log's index.
SQLITE_DISK_FULL_CODES = (sqlite3.SQLITE_FULL, sqlite3.SQLITE_IOERR_SHMSIZE)
SQLITE_UNAVAILABLE_CODES = (
    sqlite3.SQLITE_CANTOPEN,
    sqlite3.SQLITE_CORRUPT,
    sqlite3.SQLITE_IOERR,
    sqlite3.SQLITE_NOTADB,
    sqlite3.SQLITE_READONLY,
)
SQLITE_PRIMARY_CODE_MASK = 0xFF
POSTGRESQL_DISK_FULL_STATE = "53100"

MESSAGE_BY_ERROR_CLASS: dict[type[ApiError], str] = {
    StorageFullError: "The server's disk is full",
    DatabaseUnavailableError: "The database is unavailable",
    ServerBusyError: "Another process holds the database's write lock",
}


def classify_sqlite_error(error: sqlite3.Error) -> type[ApiError] | None:
    # An error that the driver itself raises has no code.
    code = getattr(error, "sqlite_errorcode", sqlite3.SQLITE_ERROR)
    if code in SQLITE_DISK_FULL_CODES:
        return StorageFullError
    primary_code = code & SQLITE_PRIMARY_CODE_MASK
    if primary_code == sqlite3.SQLITE_BUSY:
        return ServerBusyError
    return DatabaseUnavailableError if primary_code in SQLITE_UNAVAILABLE_CODES else None


def classify_exception(exception: BaseException | None) -> type[ApiError] | None:
    if isinstance(exception, OSError):
        return StorageFullError if exception.errno in DISK_FULL_ERRNOS else None
    if not isinstance(exception, DBAPIError):
        return None
    if isinstance(exception.orig, sqlite3.Error):
        return classify_sqlite_error(exception.orig)
    if getattr(exception.orig, "sqlstate", None) == POSTGRESQL_DISK_FULL_STATE:
        return StorageFullError
    return DatabaseUnavailableError if isinstance(exception, OperationalError) else None


def convert_storage_error(exception: BaseException | None) -> ApiError | None:
    """Return the client's error for `exception`, or None if it is not a storage fault."""
    error_class = classify_exception(exception)
    return error_class(MESSAGE_BY_ERROR_CLASS[error_class]) if error_class else None
