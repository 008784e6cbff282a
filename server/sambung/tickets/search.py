"""Search by ticket number, subscriber number, subscriber or router name, and description words."""

import re
from dataclasses import dataclass

from sqlalchemy import (
    and_,
    bindparam,
    exists,
    false,
    func,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from sambung.models.router import Router
from sambung.models.subscriber import Subscriber
from sambung.models.ticket import Ticket, TicketTerm
from sambung.names import normalize_name
from sambung.routers.queries import IS_ROUTER_PRESENT
from sambung.subscribers.substring_search import SubstringSearch
from sambung.tickets.conditions import Condition, select_ticket_ids

MAX_TERM_LENGTH = 30
MAX_SEARCH_TERM_COUNT = 5
NUMBER_PATTERN = "[0-9]{1,15}"
# Below these counts, looking up every match is faster than scanning from the newest ticket.
COMMON_NAME_SUBSCRIBER_COUNT = 1500
COMMON_TERM_TICKET_COUNT = 1000

# These are built once, because every search runs them.
COUNT_TERM_ENTRIES = select(func.count()).select_from(
    select(TicketTerm.ticket_id)
    .where(TicketTerm.term.between(bindparam("first_term"), bindparam("last_term")))
    .limit(bindparam("max_count"))
    .subquery()
)
HAS_TERM_ENTRY = exists().where(TicketTerm.ticket_id == Ticket.id)
SELECT_ROUTER_NAMES = select(Router.id, Router.normalized_name).where(IS_ROUTER_PRESENT)
SELECT_NUMBERED_SUBSCRIBER_IDS = select(Subscriber.id).where(
    Subscriber.number.in_([bindparam("number"), bindparam("upper_case_number")])
)


@dataclass(frozen=True)
class Alternative:
    """One way in which a ticket can match a search, in two forms with different costs."""

    # Checks one ticket at a time. Cheap when many tickets match.
    scan_condition: Condition
    # Finds every match in an index. Cheap when few tickets match.
    lookup_condition: Condition
    is_rare: bool


def build_scan_condition(alternatives: list[Alternative]) -> Condition:
    return or_(false(), *(item.scan_condition for item in alternatives))


def build_lookup_condition(alternatives: list[Alternative]) -> Condition:
    conditions = [item.lookup_condition for item in alternatives]
    if len(conditions) <= 1:
        return or_(false(), *conditions)
    # The planner would answer OR with a scan in list order.
    return Ticket.id.in_(union_all(*map(select_ticket_ids, conditions)))


def extract_terms(text: str) -> list[str]:
    """Return the distinct words of `text`. They are ASCII, which every collation sorts alike."""
    words = re.findall(r"[a-z0-9]+", normalize_name(text))
    return list(dict.fromkeys(word[:MAX_TERM_LENGTH] for word in words))


def get_last_term(prefix: str) -> str:
    """Return the greatest term that starts with `prefix`."""
    return prefix.ljust(MAX_TERM_LENGTH, "z")


def match_prefix(prefix: str) -> Condition:
    # Unlike LIKE, a range uses the index on both databases.
    return TicketTerm.term.between(prefix, get_last_term(prefix))


def count_term_entries(session: Session, term: str) -> int:
    """Stop counting at `COMMON_TERM_TICKET_COUNT`."""
    parameters = {
        "first_term": term,
        "last_term": get_last_term(term),
        "max_count": COMMON_TERM_TICKET_COUNT,
    }
    return session.connection().execute(COUNT_TERM_ENTRIES, parameters).scalar_one()


def plan_description_search(session: Session, search: str) -> Alternative | None:
    """Match the descriptions that have a word starting with each term of `search`."""
    entry_counts = {}
    for term in extract_terms(search)[:MAX_SEARCH_TERM_COUNT]:
        entry_counts[term] = count_term_entries(session, term)
        if entry_counts[term] == 0:
            return None
    if not entry_counts:
        return None
    # Rarest first. Among common terms, the longer one is likely the rarer.
    terms = sorted(entry_counts, key=lambda term: (entry_counts[term], -len(term)))
    term_conditions = [HAS_TERM_ENTRY.where(match_prefix(term)) for term in terms]
    first_term_ticket_ids = select(TicketTerm.ticket_id).where(match_prefix(terms[0]))
    return Alternative(
        scan_condition=and_(*term_conditions),
        lookup_condition=and_(Ticket.id.in_(first_term_ticket_ids), *term_conditions[1:]),
        is_rare=entry_counts[terms[0]] < COMMON_TERM_TICKET_COUNT,
    )


def plan_name_search(session: Session, search: str) -> Alternative | None:
    names = SubstringSearch(Subscriber.normalized_name, [normalize_name(search)])
    match_count = names.count_matches(session, max_count=COMMON_NAME_SUBSCRIBER_COUNT)
    if match_count == 0:
        return None
    is_present = Subscriber.deleted_at.is_(None)
    return Alternative(
        scan_condition=exists().where(
            Subscriber.id == Ticket.subscriber_id, is_present, names.build_condition()
        ),
        lookup_condition=Ticket.subscriber_id.in_(names.select_ids(session).where(is_present)),
        is_rare=match_count < COMMON_NAME_SUBSCRIBER_COUNT,
    )


def plan_router_search(session: Session, search: str) -> Alternative | None:
    name = normalize_name(search)
    routers = session.connection().execute(SELECT_ROUTER_NAMES)
    router_ids = [router_id for router_id, router_name in routers if name in router_name]
    if not router_ids:
        return None
    condition = Ticket.router_id.in_(router_ids)
    return Alternative(condition, condition, is_rare=False)


def plan_subscriber_number_search(session: Session, search: str) -> Alternative | None:
    parameters = {"number": search, "upper_case_number": search.upper()}
    subscriber_ids = session.connection().scalars(SELECT_NUMBERED_SUBSCRIBER_IDS, parameters).all()
    if not subscriber_ids:
        return None
    condition = Ticket.subscriber_id.in_(subscriber_ids)
    return Alternative(condition, condition, is_rare=True)


def plan_ticket_number_search(number: int) -> Alternative:
    condition = Ticket.number == number
    return Alternative(condition, condition, is_rare=True)


def plan_search(session: Session, search: str) -> list[Alternative]:
    """Return the ways in which a ticket can match `search`, without those that no ticket does."""
    if re.fullmatch(f"#{NUMBER_PATTERN}", search):
        return [plan_ticket_number_search(int(search[1:]))]
    alternatives = [plan_subscriber_number_search(session, search)]
    if re.fullmatch(NUMBER_PATTERN, search):
        alternatives.append(plan_ticket_number_search(int(search)))
    else:
        alternatives += [
            plan_router_search(session, search),
            plan_description_search(session, search),
            plan_name_search(session, search),
        ]
    return [item for item in alternatives if item]
