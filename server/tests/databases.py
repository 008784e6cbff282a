"""An empty, migrated database for each test, on SQLite or on `SAMBUNG_DATABASE_URL`."""

import os
import secrets
import shutil
from contextlib import contextmanager

from sqlalchemy import create_engine, make_url

from sambung.config import Config
from sambung.database import create_database_engine
from sambung.migrations.runner import migrate_database

POSTGRESQL_URL = os.environ.get("SAMBUNG_DATABASE_URL")


def execute_on_postgresql(statement):
    engine = create_engine(POSTGRESQL_URL, isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.exec_driver_sql(statement)
    engine.dispose()


@contextmanager
def create_database(data_directory, template=None):
    """Yield the `Config` of a new database: a copy of the `template` config's, or an empty one."""
    if template:
        shutil.copytree(template.data_directory, data_directory)
    if not POSTGRESQL_URL:
        yield Config(data_directory=data_directory)
        return

    data_directory.mkdir(exist_ok=True)
    name = f"sambung_test_{secrets.token_hex(8)}"
    template_name = make_url(template.database_url).database if template else "template0"
    url = make_url(POSTGRESQL_URL).set(database=name).render_as_string(hide_password=False)
    execute_on_postgresql(f"CREATE DATABASE {name} TEMPLATE {template_name}")
    try:
        yield Config(data_directory=data_directory, database_url=url)
    finally:
        execute_on_postgresql(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def create_template_database(data_directory):
    with create_database(data_directory) as config:
        engine = create_database_engine(config)
        migrate_database(engine)
        engine.dispose()
        yield config
