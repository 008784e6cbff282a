from pathlib import Path

from alembic import command
from alembic.config import Config as AlembicConfig
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine

from sambung.errors import OperatorError

SCRIPT_DIRECTORY = Path(__file__).parent


def create_alembic_config(engine: Engine) -> AlembicConfig:
    config = AlembicConfig(attributes={"engine": engine})
    config.set_main_option("script_location", str(SCRIPT_DIRECTORY).replace("%", "%%"))
    return config


def get_current_revision(engine: Engine) -> str | None:
    """Return the schema revision of the database, or None if it is empty."""
    with engine.connect() as connection:
        return MigrationContext.configure(connection).get_current_revision()


def is_migration_pending(engine: Engine) -> bool:
    """Raise `OperatorError` if a newer release has migrated the database."""
    scripts = ScriptDirectory.from_config(create_alembic_config(engine))
    revision = get_current_revision(engine)
    if revision not in {None, *(script.revision for script in scripts.walk_revisions())}:
        raise OperatorError(
            f"The database has schema revision {revision}, which is from a newer Sambung release"
        )
    return revision != scripts.get_current_head()


def migrate_database(engine: Engine) -> None:
    command.upgrade(create_alembic_config(engine), "head")
