from pathlib import Path

from alembic import command
from alembic.config import Config as AlembicConfig
from sqlalchemy import Engine


def create_alembic_config(engine: Engine) -> AlembicConfig:
    config = AlembicConfig(attributes={"engine": engine})
    config.set_main_option("script_location", str(Path(__file__).parent).replace("%", "%%"))
    return config


def migrate_database(engine: Engine) -> None:
    command.upgrade(create_alembic_config(engine), "head")
