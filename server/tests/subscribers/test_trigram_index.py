import pytest
from alembic.operations import Operations
from alembic.runtime.migration import MigrationContext
from sqlalchemy import delete, update

from sambung.models.subscriber import Subscriber
from sambung.startup import prepare_database
from tests.databases import POSTGRESQL_URL

pytestmark = pytest.mark.skipif(bool(POSTGRESQL_URL), reason="Only SQLite has a trigram index")


@pytest.fixture(autouse=True)
def subscribers_with_rowid_gap(context, factory):
    """Copying the table closes the gap, which gives each subscriber another `rowid`."""
    for name in ("Erased", "Siti Rahayu", "Budi"):
        factory.create_subscriber(name=name)
    with context.database.write() as session:
        session.execute(delete(Subscriber).where(Subscriber.name == "Erased"))


def test_startup_repairs_the_index_after_a_batch_migration(context, list_names):
    with context.database.write() as session:
        operations = Operations(MigrationContext.configure(session.connection()))
        with operations.batch_alter_table("subscribers", recreate="always"):
            pass

    prepare_database(context)

    assert list_names(search="rahayu") == ["Siti Rahayu"]


def test_startup_repairs_the_index_after_an_sql_update(context, list_names):
    with context.database.write() as session:
        session.execute(
            update(Subscriber).where(Subscriber.name == "Budi").values(search_text="jl. kartini")
        )

    prepare_database(context)

    assert list_names(search="kartini") == ["Budi"]


def test_index_is_valid_after_vacuum(context, list_names):
    with context.database.engine.connect() as connection:
        connection.exec_driver_sql("VACUUM")

    assert list_names(search="rahayu") == ["Siti Rahayu"]
