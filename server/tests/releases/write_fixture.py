"""Writes the backup that stands for this release's data. Never rewrite one of a past release.

From `server/`: `PYTHONPATH=.. .venv/bin/python -m tests.releases.write_fixture`
"""

import tomllib
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import select

from sambung.backups.archive import create_backup
from sambung.config import Config
from sambung.context import create_context
from sambung.migrations.runner import migrate_database
from sambung.models.base import Base
from tests.fake_clock import FakeClock
from tests.sample_data import seed_sample_data

FIXTURE_DIRECTORY = Path(__file__).parent
PYPROJECT_PATH = FIXTURE_DIRECTORY.parents[1] / "pyproject.toml"


def list_empty_tables(context):
    with context.database.read() as session:
        tables = Base.metadata.sorted_tables
        return [table.name for table in tables if session.execute(select(table)).first() is None]


def main():
    version = tomllib.loads(PYPROJECT_PATH.read_text())["project"]["version"]
    output_path = FIXTURE_DIRECTORY / f"{version}.zip"
    if output_path.exists():
        raise SystemExit(f"{output_path} already exists; set the new version in pyproject.toml")
    with TemporaryDirectory() as directory:
        config = Config(data_directory=Path(directory), database_url=None)
        context = create_context(config, FakeClock())
        migrate_database(context.database.engine)
        seed_sample_data(context)
        if empty_tables := list_empty_tables(context):
            raise SystemExit(f"seed_sample_data leaves these tables empty: {empty_tables}")
        create_backup(config, output_path=output_path, now=context.clock.now())
    print(f"Wrote {output_path} ({output_path.stat().st_size:,} bytes)")


if __name__ == "__main__":
    main()
