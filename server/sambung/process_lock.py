from collections.abc import Iterator
from contextlib import contextmanager

from filelock import FileLock, Timeout

from sambung.config import Config
from sambung.errors import OperatorError


@contextmanager
def lock_data_directory(config: Config) -> Iterator[None]:
    """Exclude other processes. The operating system releases the lock if this one is killed."""
    config.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    lock = FileLock(config.data_directory / "sambung.lock", blocking=False)
    try:
        lock.acquire()
    except Timeout:
        raise OperatorError(
            f"Another Sambung process is using {config.data_directory.resolve()}; stop it first"
        ) from None
    try:
        yield
    finally:
        lock.release()
