"""Alembic's entry point. All pending migrations run in one transaction."""

from typing import Literal

from alembic import context
from sqlalchemy import Connection, Engine

from sambung.config import Config
from sambung.database import begin_transaction, create_database_engine
from sambung.models.base import Base, UtcDateTime
from sambung.models.subscriber_trigrams import SUBSCRIBER_TRIGRAMS


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Render `UtcDateTime` as its storage type, so that no migration imports the models."""
    return "sa.DateTime()" if kind == "type" and isinstance(item, UtcDateTime) else False


def is_described_by_models(name: str | None, kind: str, _parent_names: object) -> bool:
    """Hide the FTS5 table and its shadow tables from autogenerate, which would drop them."""
    return not (kind == "table" and name and name.startswith(SUBSCRIBER_TRIGRAMS.name))


def check_foreign_keys(connection: Connection) -> None:
    violation = connection.exec_driver_sql("PRAGMA foreign_key_check").first()
    if violation is not None:
        raise RuntimeError(f"The migration violates a foreign key: {violation}")


def run_migrations(engine: Engine) -> None:
    is_sqlite = engine.dialect.name == "sqlite"
    with engine.connect() as connection:
        if is_sqlite:
            # Batch mode drops and recreates tables, which would cascade to child rows. The pragma
            # has no effect inside a transaction, and a detached connection is never reused.
            connection.detach()
            connection.connection.cursor().execute("PRAGMA foreign_keys = OFF")
        with connection.begin():
            begin_transaction(connection, is_write=False)
            context.configure(
                connection=connection,
                target_metadata=Base.metadata,
                render_as_batch=True,
                render_item=render_item,
                include_name=is_described_by_models,
            )
            previous_revision = context.get_context().get_current_revision()
            context.run_migrations()
            if is_sqlite and context.get_context().get_current_revision() != previous_revision:
                check_foreign_keys(connection)


run_migrations(context.config.attributes.get("engine") or create_database_engine(Config()))
