import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from sqlite3 import Connection as SqliteConnection

from sqlalchemy import URL, Connection, Engine, create_engine, event, make_url
from sqlalchemy.orm import Session

from sambung.config import Config
from sambung.errors import ServerBusyError

WRITE_LOCK_TIMEOUT_SEC = 15.0
POSTGRESQL_CONNECT_ARGUMENTS = {"connect_timeout": 5}
SQLITE_PRAGMAS = (
    "busy_timeout = 15000",
    "journal_mode = WAL",
    "synchronous = FULL",
    "foreign_keys = ON",
    # Memory-mapped pages are shared by all connections, whereas the page cache is per connection.
    "mmap_size = 2147418112",
    # In pages: a bulk write keeps up to 32 MB of changes in memory before it writes to the log.
    "cache_spill = 8000",
)


def get_database_url(config: Config) -> URL:
    if config.database_url is None:
        return URL.create("sqlite", database=str(config.sqlite_path))
    return make_url(config.database_url)


def configure_sqlite_connection(connection: SqliteConnection, _record: object) -> None:
    # Disables the driver's implicit transactions; `begin_transaction` starts them instead.
    connection.isolation_level = None
    for pragma in SQLITE_PRAGMAS:
        connection.execute(f"PRAGMA {pragma}")


def begin_transaction(connection: Connection, *, is_write: bool) -> None:
    """Take the database-wide write lock at the start of a write transaction."""
    if connection.dialect.name == "sqlite":
        connection.exec_driver_sql("BEGIN IMMEDIATE" if is_write else "BEGIN")
    elif is_write:
        connection.exec_driver_sql("SELECT pg_advisory_xact_lock(1)")


class ReadSession(Session):
    pass


class WriteSession(Session):
    pass


# Not the engine's `begin` event: any connection event makes every statement dispatch several more.
@event.listens_for(ReadSession, "after_begin")
@event.listens_for(WriteSession, "after_begin")
def begin_session(session: Session, _transaction: object, connection: Connection) -> None:
    begin_transaction(connection, is_write=isinstance(session, WriteSession))


def create_database_engine(config: Config) -> Engine:
    config.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    engine = create_engine(
        get_database_url(config),
        pool_size=10,
        max_overflow=-1,
        pool_use_lifo=True,
        pool_pre_ping=not config.uses_sqlite,
        connect_args={} if config.uses_sqlite else POSTGRESQL_CONNECT_ARGUMENTS,
        # Parameters include password hashes and positions, which must not reach a log.
        hide_parameters=True,
    )
    if engine.dialect.name == "sqlite":
        event.listen(engine, "connect", configure_sqlite_connection)
    return engine


class Database:
    """Hands out transactions. Writes run one at a time, so a write can trust what it has read."""

    def __init__(self, engine: Engine, *, on_commit: Callable[[Session], None]) -> None:
        self.engine = engine
        self._read_engine = engine
        if engine.dialect.name == "postgresql":
            # By default each statement would see another state. SQLite always reads a snapshot.
            self._read_engine = engine.execution_options(isolation_level="REPEATABLE READ")
        self._on_commit = on_commit
        # Queues this process's writers, which would otherwise poll SQLite's file lock.
        self._write_lock = threading.Lock()

    @contextmanager
    def read(self) -> Iterator[Session]:
        """All queries of the block see one committed state."""
        with ReadSession(self._read_engine, autoflush=False) as session:
            yield session

    @contextmanager
    def write(self, *, lock_timeout_sec: float = WRITE_LOCK_TIMEOUT_SEC) -> Iterator[Session]:
        """Commit when the block ends, or roll back if it raises. Blocks must not be nested."""
        if not self._write_lock.acquire(timeout=lock_timeout_sec):
            raise ServerBusyError(f"The write lock was not free within {lock_timeout_sec} s")
        try:
            with WriteSession(self.engine, expire_on_commit=False) as session:
                yield session
                session.commit()
                self._on_commit(session)
        finally:
            self._write_lock.release()
