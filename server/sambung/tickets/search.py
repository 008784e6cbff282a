"""Search by ticket number, subscriber number, subscriber or router name, and description words."""

import re
from dataclasses import dataclass

from sqlalchemy import ColumnElement, Select, and_, bindparam, exists, func, or_, select, union_all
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
# Built once, because a search runs it for each of its terms.
COUNT_TERM_ENTRIES = select(func.count()).select_from(
    select(TicketTerm.ticket_id)
    .where(TicketTerm.term.between(bindparam("first_term"), bindparam("last_term")))
    .limit(bindparam("max_count"))
    .subquery()
)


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


def get_last_term(prefix: str) -> str:
    """Return the greatest term that starts with `prefix`."""
    return prefix.ljust(MAX_TERM_LENGTH, "z")


def match_prefix(entry: type[TicketTerm], prefix: str) -> Condition:
    # Unlike LIKE, a range uses the index on both databases.
    return entry.term.between(prefix, get_last_term(prefix))


def match_terms(ticket_id: QueryableAttribute[str], terms: list[str]) -> list[Condition]:
    return [
        exists().where(OtherTerm.ticket_id == ticket_id, match_prefix(OtherTerm, term))
        for term in terms
    ]


def find_rare_term(session: Session, terms: list[str]) -> str | None:
    for term in terms:
        parameters = {
            "first_term": term,
            "last_term": get_last_term(term),
            "max_count": COMMON_TERM_TICKET_COUNT,
        }
        entry_count = session.connection().execute(COUNT_TERM_ENTRIES, parameters).scalar_one()
        if entry_count < COMMON_TERM_TICKET_COUNT:
            return term
    return None


def plan_description_search(
    session: Session, terms: list[str], *, count_matches: bool
) -> SearchPlan:
    """Match the descriptions that have a word starting with each of `terms`."""
    terms = sorted(terms, key=len, reverse=True)
    rare_term = find_rare_term(session, terms) if count_matches else None
    leading_term = rare_term or terms[0]
    other_terms = [term for term in terms if term != leading_term]
    lookup = select(TicketTerm.ticket_id).where(
        match_prefix(TicketTerm, leading_term), *match_terms(TicketTerm.ticket_id, other_terms)
    )
    return SearchPlan([and_(*match_terms(Ticket.id, terms))], [lookup], is_rare=bool(rare_term))


def plan_lookup(condition: Condition) -> SearchPlan:
    return SearchPlan([condition], [select_ticket_ids(condition)], is_rare=True)


def plan_name_search(session: Session, name: str, *, count_matches: bool) -> SearchPlan:
    has_name = and_(
        Subscriber.deleted_at.is_(None), Subscriber.normalized_name.contains(name, autoescape=True)
    )
    statement = select(Subscriber.id).where(has_name)
    if count_matches:
        subscriber_ids = session.scalars(statement.limit(COMMON_NAME_SUBSCRIBER_COUNT)).all()
        if len(subscriber_ids) < COMMON_NAME_SUBSCRIBER_COUNT:
            return plan_lookup(Ticket.subscriber_id.in_(subscriber_ids))
    return SearchPlan(
        [exists().where(Subscriber.id == Ticket.subscriber_id, has_name)],
        [select_ticket_ids(Ticket.subscriber_id.in_(statement))],
        is_rare=False,
    )


def plan_search(session: Session, search: str, *, count_matches: bool) -> SearchPlan:
    """Without `count_matches`, no query runs, and names and words are assumed to be common."""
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
        plans.append(plan_lookup(Ticket.router_id.in_(router_ids)))
        if terms := extract_terms(search)[:MAX_SEARCH_TERM_COUNT]:
            plans.append(plan_description_search(session, terms, count_matches=count_matches))
        # Counting names reads every subscriber, which pays only if the search can still be rare.
        count_names = count_matches and all(plan.is_rare for plan in plans)
        plans.append(plan_name_search(session, name, count_matches=count_names))
    return SearchPlan(
        [condition for plan in plans for condition in plan.conditions],
        [lookup for plan in plans for lookup in plan.lookups],
        is_rare=all(plan.is_rare for plan in plans),
    )
