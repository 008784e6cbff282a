"""The substring search that the subscriber, invoice and ticket lists share."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, Select, func, or_, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from sambung.models.subscriber import Subscriber
from sambung.models.subscriber_trigrams import (
    SUBSCRIBER_ROWID,
    SUBSCRIBER_TRIGRAMS,
    TRIGRAM_LENGTH,
    has_trigram_index,
)


def quote_phrase(term: str) -> str:
    """Return `term` as an FTS5 string, in which no character is an operator."""
    return '"' + term.replace('"', '""') + '"'


@dataclass(frozen=True)
class SubstringSearch:
    """The subscribers, deleted ones included, whose `column` contains any of `terms`."""

    # A column of `SUBSCRIBER_TRIGRAMS` has its name.
    column: InstrumentedAttribute[str]
    terms: list[str]

    def build_condition(self) -> ColumnElement[bool]:
        """Check one subscriber at a time, which fills a page soon if many match."""
        return or_(*(self.column.contains(term, autoescape=True) for term in self.terms))

    def select_ids(self, session: Session) -> Select[str]:
        """Look up every match. Without a usable trigram index, this reads all subscribers."""
        statement = select(Subscriber.id).correlate(None)
        if not self._can_use_index(session):
            return statement.where(self.build_condition())
        is_entry = SUBSCRIBER_TRIGRAMS.c.rowid == SUBSCRIBER_ROWID
        return statement.join(SUBSCRIBER_TRIGRAMS, is_entry).where(self._match_trigrams())

    def find_ids(self, session: Session, *, max_count: int) -> list[str] | None:
        """Return the IDs of all matches, or None if there are more than `max_count`."""
        statement = self.select_ids(session).limit(max_count + 1)
        ids = list(session.connection().scalars(statement).all())
        return ids if len(ids) <= max_count else None

    def count_matches(self, session: Session, *, max_count: int) -> int:
        """Return the number of matches, or `max_count` if there are more."""
        if self._can_use_index(session):
            matches = select(SUBSCRIBER_TRIGRAMS.c.rowid).where(self._match_trigrams())
        else:
            matches = self.select_ids(session)
        statement = select(func.count()).select_from(matches.limit(max_count).subquery())
        return session.execute(statement).scalar_one()

    def _can_use_index(self, session: Session) -> bool:
        has_trigrams = all(len(term) >= TRIGRAM_LENGTH for term in self.terms)
        return has_trigrams and has_trigram_index(session.connection())

    def _match_trigrams(self) -> ColumnElement[bool]:
        query = " OR ".join(map(quote_phrase, self.terms))
        return SUBSCRIBER_TRIGRAMS.c[self.column.key].match(query)
