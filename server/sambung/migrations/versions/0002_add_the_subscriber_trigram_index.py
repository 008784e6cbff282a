"""Add the subscriber trigram index"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    if op.get_bind().dialect.name != "sqlite":
        return
    # Both columns and every search term are already case-folded.
    op.execute(
        "CREATE VIRTUAL TABLE subscriber_trigrams USING fts5"
        "(normalized_name, search_text, tokenize = 'trigram case_sensitive 1', columnsize = 0)"
    )
    op.execute(
        "INSERT INTO subscriber_trigrams (rowid, normalized_name, search_text)"
        " SELECT rowid, normalized_name, search_text FROM subscribers ORDER BY rowid"
    )
