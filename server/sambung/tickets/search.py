"""Search by ticket number, subscriber number, subscriber or router name, and title words."""

import re
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, exists, false, func, or_, select, union_all
from sqlalchemy.orm import Session

from sambung.models.router import Router
from sambung.models.subscriber import Subscriber
from sambung.models.ticket import Ticket, TicketTerm
from sambung.names import normalize_name

MAX_TERM_LENGTH = 30
MAX_SEARCH_TERM_COUNT = 5
# Up to these counts, looking up every match is faster than scanning from the newest ticket.
MAX_SUBSCRIBER_LOOKUP_COUNT = 300
MAX_TITLE_LOOKUP_COUNT = 1000


@dataclass(frozen=True)
class SearchPlan:
    condition: ColumnElement[bool]
    # Whether `condition` names few tickets by primary key.
    is_selective: bool


def extract_terms(text: str) -> list[str]:
    """Return the distinct words of `text`. They are ASCII, which every collation sorts alike."""
    words = re.findall(r"[a-z0-9]+", normalize_name(text))
    return list(dict.fromkeys(word[:MAX_TERM_LENGTH] for word in words))


def match_prefix(prefix: str) -> ColumnElement[bool]:
    # Unlike LIKE, a range uses the index on both databases.
    return TicketTerm.term.between(prefix, prefix.ljust(MAX_TERM_LENGTH, "z"))


def match_title(terms: list[str]) -> ColumnElement[bool]:
    if not terms:
        return false()
    return and_(
        *(exists().where(TicketTerm.ticket_id == Ticket.id, match_prefix(term)) for term in terms)
    )


def has_at_most(session: Session, statement: Select[Any], row_count: int) -> bool:
    rows = statement.limit(row_count + 1).subquery()
    return session.execute(select(func.count()).select_from(rows)).scalar_one() <= row_count


def select_title_matches(session: Session, terms: list[str]) -> Select[str] | None:
    """Select the tickets whose title matches `terms`, or return None if every term is common."""
    if not terms:
        return select(Ticket.id).where(false())
    for term in sorted(terms, key=len, reverse=True):
        candidate_ids = select(TicketTerm.ticket_id).where(match_prefix(term))
        if has_at_most(session, candidate_ids, MAX_TITLE_LOOKUP_COUNT):
            return select(Ticket.id).where(Ticket.id.in_(candidate_ids), match_title(terms))
    return None


def plan_search(session: Session, search: str) -> SearchPlan:
    name = normalize_name(search)
    terms = extract_terms(search)[:MAX_SEARCH_TERM_COUNT]
    number_match = re.fullmatch(r"(#?)([0-9]{1,15})", search)
    if number_match and number_match[1]:
        return SearchPlan(Ticket.number == int(number_match[2]), is_selective=True)

    has_name = and_(
        Subscriber.deleted_at.is_(None), Subscriber.normalized_name.contains(name, autoescape=True)
    )
    router_ids = select(Router.id).where(Router.normalized_name.contains(name, autoescape=True))
    numbered_ids = select(Subscriber.id).where(Subscriber.number.in_({search, search.upper()}))
    conditions: list[ColumnElement[bool]] = [
        Ticket.router_id.in_(router_ids),
        Ticket.subscriber_id.in_(numbered_ids),
    ]
    if number_match:
        conditions.append(Ticket.number == int(number_match[2]))

    named_ids = session.scalars(
        select(Subscriber.id).where(has_name).limit(MAX_SUBSCRIBER_LOOKUP_COUNT + 1)
    ).all()
    is_rare_name = len(named_ids) <= MAX_SUBSCRIBER_LOOKUP_COUNT
    if is_rare_name:
        conditions.append(Ticket.subscriber_id.in_(named_ids))
    else:
        conditions.append(exists().where(Subscriber.id == Ticket.subscriber_id, has_name))

    title_matches = select_title_matches(session, terms)
    if title_matches is None:
        return SearchPlan(or_(*conditions, match_title(terms)), is_selective=False)
    title_matches = title_matches.correlate(None)
    if not is_rare_name:
        return SearchPlan(or_(*conditions, Ticket.id.in_(title_matches)), is_selective=False)
    matches = [select(Ticket.id).where(condition).correlate(None) for condition in conditions]
    return SearchPlan(Ticket.id.in_(union_all(*matches, title_matches)), is_selective=True)
