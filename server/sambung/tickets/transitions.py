"""The ticket state machine. Assignment, which is not a status request, is in `assignment.py`."""

from dataclasses import dataclass
from enum import StrEnum

from sambung.models.ticket import UNFINISHED_STATUSES, Ticket, TicketEventKind, TicketStatus
from sambung.tickets.errors import InvalidTransitionError, TicketCancelledError, TicketClosedError


class Performer(StrEnum):
    ASSIGNEE = "assignee"
    ADMINISTRATOR = "administrator"


@dataclass(frozen=True)
class Transition:
    performer: Performer
    event_kind: TicketEventKind = TicketEventKind.STATUS_CHANGED
    requires_reason: bool = False


ADVANCE = Transition(Performer.ASSIGNEE)
HAND_BACK = Transition(Performer.ASSIGNEE, TicketEventKind.HANDED_BACK, requires_reason=True)
FINISH = Transition(Performer.ADMINISTRATOR)
REOPEN = Transition(Performer.ADMINISTRATOR, TicketEventKind.REOPENED, requires_reason=True)

TRANSITIONS: dict[tuple[TicketStatus, TicketStatus], Transition] = {
    (TicketStatus.ASSIGNED, TicketStatus.ON_THE_WAY): ADVANCE,
    (TicketStatus.ON_THE_WAY, TicketStatus.IN_PROGRESS): ADVANCE,
    (TicketStatus.IN_PROGRESS, TicketStatus.RESOLVED): ADVANCE,
    (TicketStatus.ON_THE_WAY, TicketStatus.ASSIGNED): HAND_BACK,
    (TicketStatus.IN_PROGRESS, TicketStatus.ASSIGNED): HAND_BACK,
    (TicketStatus.RESOLVED, TicketStatus.CLOSED): FINISH,
    (TicketStatus.RESOLVED, TicketStatus.ASSIGNED): REOPEN,
    **{(status, TicketStatus.CANCELLED): FINISH for status in UNFINISHED_STATUSES},
}


def check_not_final(ticket: Ticket) -> None:
    if ticket.status is TicketStatus.CANCELLED:
        raise TicketCancelledError(f"Ticket {ticket.id} is cancelled")
    if ticket.status is TicketStatus.CLOSED:
        raise TicketClosedError(f"Ticket {ticket.id} is closed")


def get_transition(ticket: Ticket, new_status: TicketStatus) -> Transition:
    check_not_final(ticket)
    transition = TRANSITIONS.get((ticket.status, new_status))
    if transition is None:
        raise InvalidTransitionError(f"Status {ticket.status} cannot change to {new_status}")
    return transition
