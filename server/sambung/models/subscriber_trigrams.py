"""SQLite's FTS5 trigram index of the subscribers' searched columns. PostgreSQL has none.

An entry has the `rowid` of its subscriber. ORM writes update the index by themselves; a bulk
statement must call `index_subscribers`. Triggers would make FTS5 write a segment for each row,
which takes ten times as long.
"""

from sqlalchemy import (
    ColumnElement,
    Connection,
    column,
    event,
    exists,
    insert,
    literal_column,
    select,
    table,
)
from sqlalchemy.orm import Mapper
from sqlalchemy.orm.attributes import get_history

from sambung.models.subscriber import Subscriber

TRIGRAM_LENGTH = 3
# Not in `Base.metadata`, which cannot describe a virtual table.
SUBSCRIBER_TRIGRAMS = table(
    "subscriber_trigrams", column("rowid"), column("normalized_name"), column("search_text")
)
SUBSCRIBER_ROWID: ColumnElement[int] = literal_column("subscribers.rowid")


def has_trigram_index(connection: Connection) -> bool:
    return connection.dialect.name == "sqlite"


def index_subscribers(connection: Connection, condition: ColumnElement[bool]) -> None:
    """Add or replace the entries of the subscribers that satisfy `condition`."""
    if not has_trigram_index(connection):
        return
    entries = (
        select(SUBSCRIBER_ROWID, Subscriber.normalized_name, Subscriber.search_text)
        .where(condition)
        # FTS5 starts a new segment whenever `rowid` decreases.
        .order_by(SUBSCRIBER_ROWID)
    )
    statement = insert(SUBSCRIBER_TRIGRAMS).prefix_with("OR REPLACE")
    connection.execute(statement.from_select(SUBSCRIBER_TRIGRAMS.columns.keys(), entries))


def repair_trigram_index(connection: Connection) -> None:
    """Reindex the subscribers whose entry is missing or differs.

    A batch migration, a dump or VACUUM may renumber `rowid`, and a migration may change the text.
    An entry without a subscriber can stay, because lookups join the two tables.
    """
    has_current_entry = exists().where(
        SUBSCRIBER_TRIGRAMS.c.rowid == SUBSCRIBER_ROWID,
        SUBSCRIBER_TRIGRAMS.c.search_text == Subscriber.search_text,
    )
    index_subscribers(connection, ~has_current_entry)


@event.listens_for(Subscriber, "after_insert")
@event.listens_for(Subscriber, "after_update")
def index_flushed_subscriber(
    _mapper: Mapper[Subscriber], connection: Connection, subscriber: Subscriber
) -> None:
    # `search_text` contains `normalized_name`, so it changes whenever that does.
    if get_history(subscriber, "search_text").has_changes():
        index_subscribers(connection, Subscriber.id == subscriber.id)
