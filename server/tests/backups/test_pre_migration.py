import shutil
import sqlite3
from contextlib import closing
from zipfile import ZipFile

import pytest
from alembic.script import ScriptDirectory

from sambung.backups import archive
from sambung.errors import OperatorError
from sambung.migrations import runner
from sambung.migrations.runner import get_current_revision
from sambung.process_lock import lock_data_directory
from sambung.startup import ensure_database_is_current

pytestmark = pytest.mark.usefixtures("sqlite_only")

NEXT_MIGRATION = """
revision = "next"
down_revision = "{head}"

def upgrade():
    pass
"""


@pytest.fixture
def old_revision(context, tmp_path, monkeypatch):
    """Add a migration after the current head, and return that head."""
    alembic_config = runner.create_alembic_config(context.database.engine)
    head = ScriptDirectory.from_config(alembic_config).get_current_head()
    directory = shutil.copytree(runner.SCRIPT_DIRECTORY, tmp_path / "migrations")
    (directory / "versions" / "next.py").write_text(NEXT_MIGRATION.format(head=head))
    monkeypatch.setattr(runner, "SCRIPT_DIRECTORY", directory)
    return head


def test_migration_is_preceded_by_a_backup_of_the_old_schema(context, old_revision, tmp_path):
    ensure_database_is_current(context)

    (backup_path,) = context.config.automatic_backup_directory.glob("pre-migration-*.zip")
    with ZipFile(backup_path) as zip_file:
        database_path = zip_file.extract("sambung.sqlite3", tmp_path)
    with closing(sqlite3.connect(database_path)) as connection:
        assert connection.execute("SELECT * FROM alembic_version").fetchall() == [(old_revision,)]
    assert get_current_revision(context.database.engine) == "next"


def test_failed_backup_prevents_the_migration(context, old_revision, monkeypatch):
    monkeypatch.setattr(archive, "RESERVED_DISK_SIZE", 2**60)

    with pytest.raises(OperatorError, match="bytes free"):
        ensure_database_is_current(context)

    assert get_current_revision(context.database.engine) == old_revision


@pytest.mark.usefixtures("old_revision")
def test_migration_is_refused_while_the_server_runs(context):
    with lock_data_directory(context.config), pytest.raises(OperatorError, match="stop it"):
        ensure_database_is_current(context)


def test_current_database_is_not_backed_up(context):
    ensure_database_is_current(context)

    assert not context.config.automatic_backup_directory.exists()


def test_empty_database_is_not_backed_up(new_server):
    ensure_database_is_current(new_server)

    assert not new_server.config.automatic_backup_directory.exists()
