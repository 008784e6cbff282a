"""Search by ticket number, subscriber number, subscriber or router name, and description words."""

import re
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, exists, func, or_, select, union_all
from sqlalchemy.orm import QueryableAttribute, Session, aliased

from sambung.models.router import Router
from sambung.models.subscriber import Subscriber
from sambung.models.ticket import Ticket, TicketTerm
from sambung.names import normalize_name
from sambung.routers.queries import IS_ROUTER_PRESENT

MAX_TERM_LENGTH = 30
MAX_SEARCH_TERM_COUNT = 5
NUMBER_PATTERN = "[0-9]{1,15}"
# Below these counts, looking up every match is faster than scanning from the newest ticket.
COMMON_NAME_SUBSCRIBER_COUNT = 300
COMMON_TERM_TICKET_COUNT = 1000

Condition = ColumnElement[bool]
OtherTerm = aliased(TicketTerm)


@dataclass(frozen=True)
class SearchPlan:
    """One set of tickets, in two forms with different costs."""

    # A matching ticket satisfies any of these. Cheap when many tickets match.
    conditions: list[Condition]
    # Together these select the IDs of all matching tickets. Cheap when few tickets match.
    lookups: list[Select[str]]
    is_rare: bool

    def build_scan_condition(self) -> Condition:
        return or_(*self.conditions)

    def build_lookup_condition(self) -> Condition:
        return Ticket.id.in_(union_all(*self.lookups))


def select_ticket_ids(condition: Condition) -> Select[str]:
    return select(Ticket.id).where(condition).correlate(None)


def extract_terms(text: str) -> list[str]:
    """Return the distinct words of `text`. They are ASCII, which every collation sorts alike."""
    words = re.findall(r"[a-z0-9]+", normalize_name(text))
    return list(dict.fromkeys(word[:MAX_TERM_LENGTH] for word in words))


def match_prefix(entry: type[TicketTerm], prefix: str) -> Condition:
    # Unlike LIKE, a range uses the index on both databases.
    return entry.term.between(prefix, prefix.ljust(MAX_TERM_LENGTH, "z"))


def match_terms(ticket_id: QueryableAttribute[str], terms: list[str]) -> list[Condition]:
    return [
        exists().where(OtherTerm.ticket_id == ticket_id, match_prefix(OtherTerm, term))
        for term in terms
    ]


def count_rows(session: Session, statement: Select[Any], limit: int) -> int:
    rows = statement.limit(limit).subquery()
    return session.execute(select(func.count()).select_from(rows)).scalar_one()


def plan_description_search(session: Session, terms: list[str]) -> SearchPlan:
    """Match the descriptions that have a word starting with each of `terms`."""
    terms = sorted(terms, key=len, reverse=True)
    leading_term, is_rare = terms[0], False
    for term in terms:
        entries = select(TicketTerm.ticket_id).where(match_prefix(TicketTerm, term))
        if count_rows(session, entries, COMMON_TERM_TICKET_COUNT) < COMMON_TERM_TICKET_COUNT:
            leading_term, is_rare = term, True
            break
    other_terms = [term for term in terms if term != leading_term]
    lookup = select(TicketTerm.ticket_id).where(
        match_prefix(TicketTerm, leading_term), *match_terms(TicketTerm.ticket_id, other_terms)
    )
    return SearchPlan([and_(*match_terms(Ticket.id, terms))], [lookup], is_rare)


def plan_lookup(condition: Condition) -> SearchPlan:
    return SearchPlan([condition], [select_ticket_ids(condition)], is_rare=True)


def plan_name_search(session: Session, name: str) -> SearchPlan:
    has_name = and_(
        Subscriber.deleted_at.is_(None), Subscriber.normalized_name.contains(name, autoescape=True)
    )
    statement = select(Subscriber.id).where(has_name)
    subscriber_ids = session.scalars(statement.limit(COMMON_NAME_SUBSCRIBER_COUNT)).all()
    if len(subscriber_ids) < COMMON_NAME_SUBSCRIBER_COUNT:
        return plan_lookup(Ticket.subscriber_id.in_(subscriber_ids))
    return SearchPlan(
        [exists().where(Subscriber.id == Ticket.subscriber_id, has_name)],
        [select_ticket_ids(Ticket.subscriber_id.in_(statement))],
        is_rare=False,
    )


def plan_search(session: Session, search: str) -> SearchPlan:
    if re.fullmatch(f"#{NUMBER_PATTERN}", search):
        return plan_lookup(Ticket.number == int(search[1:]))

    subscriber_ids = select(Subscriber.id).where(Subscriber.number.in_([search, search.upper()]))
    plans = [plan_lookup(Ticket.subscriber_id.in_(subscriber_ids))]
    if re.fullmatch(NUMBER_PATTERN, search):
        plans.append(plan_lookup(Ticket.number == int(search)))
    else:
        name = normalize_name(search)
        router_ids = select(Router.id).where(
            IS_ROUTER_PRESENT, Router.normalized_name.contains(name, autoescape=True)
        )
        plans += [plan_lookup(Ticket.router_id.in_(router_ids)), plan_name_search(session, name)]
        if terms := extract_terms(search)[:MAX_SEARCH_TERM_COUNT]:
            plans.append(plan_description_search(session, terms))
    return SearchPlan(
        [condition for plan in plans for condition in plan.conditions],
        [lookup for plan in plans for lookup in plan.lookups],
        is_rare=all(plan.is_rare for plan in plans),
    )
