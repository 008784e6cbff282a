import pytest

from sambung.backups.archive import create_backup
from sambung.context import create_context
from tests.databases import create_database


@pytest.fixture
def sqlite_only(config):
    if not config.uses_sqlite:
        pytest.skip("The backup of a PostgreSQL server holds no database")


@pytest.fixture
def postgresql_only(config):
    if config.uses_sqlite:
        pytest.skip("Needs SAMBUNG_DATABASE_URL")


@pytest.fixture
def stored_files(config):
    """Write a photo and a key, and return their contents by path in the data directory."""
    contents = {"uploads/ab/photo.jpg": b"photo-bytes", "encryption.key": b"key-bytes"}
    for name, content in contents.items():
        path = config.data_directory / name
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
    return contents


@pytest.fixture
def take_backup(config, clock, tmp_path):
    def write_backup():
        create_backup(config, output_path=tmp_path / "backup.zip", now=clock.now())
        return tmp_path / "backup.zip"

    return write_backup


@pytest.fixture
def new_server(tmp_path, clock):
    """The context of another machine, with an empty database and data directory."""
    with create_database(tmp_path / "new-data") as config:
        context = create_context(config, clock)
        yield context
        context.database.engine.dispose()
