"""Closed and cancelled tickets."""

from datetime import datetime, time, timedelta
from random import Random

from dev.server.demo import ticket_texts as texts
from dev.server.demo.dataset import TIME_ZONE, Dataset, DemoScale
from dev.server.demo.ticket_drafts import TicketDraft
from sambung.models.ticket import TicketPriority
from sambung.models.user import Role

DEFAULT_HISTORY_DAYS = 92
TEXT_WEIGHTS = [text.weight for text in texts.TICKET_TEXTS]
SUNDAY = 6


def count_history_days(scale: DemoScale) -> int:
    """Keep the default rate of tickets per subscriber and day at every scale."""
    default_rate = DemoScale.ticket_count / DemoScale.subscriber_count / DEFAULT_HISTORY_DAYS
    return max(7, round(scale.ticket_count / scale.subscriber_count / default_rate))


def choose_creation_time(dataset: Dataset) -> datetime:
    """Return a time before today that leaves enough of the working day for the job."""
    days_ago = dataset.random.randint(1, count_history_days(dataset.scale))
    day = dataset.today - timedelta(days=days_ago)
    if day.weekday() == SUNDAY:
        day -= timedelta(days=dataset.random.randint(1, 6))
    start_of_work = datetime.combine(day, time(8), TIME_ZONE)
    return start_of_work + timedelta(seconds=dataset.random.randrange(5 * 3600))


def choose_subject_id(dataset: Dataset, text: texts.TicketText) -> str:
    if text.names_router:
        return dataset.random.choice(dataset.routers).id
    return str(dataset.random.choice(dataset.subscribers)["id"])


def add_visit(draft: TicketDraft, random: Random) -> None:
    draft.depart(random.randint(3, 45))
    draft.arrive(random.randint(8, 35))
    if random.random() < 0.15:
        draft.add_note(random.randint(2, 10), random.choice(texts.NOTES))
    draft.resolve(random.randint(15, 100))


def finish_draft(draft: TicketDraft, random: Random, technician_id: str) -> None:
    draft.assign(random.randint(0, 25), technician_id)
    if random.random() < 0.06:
        draft.cancel(random.randint(5, 90), random.choice(texts.CANCEL_REASONS))
        return
    if random.random() < 0.04:
        draft.depart(random.randint(3, 20))
        draft.hand_back(random.randint(10, 25), random.choice(texts.HAND_BACK_REASONS))
    add_visit(draft, random)
    if random.random() < 0.04:
        draft.reopen(random.randint(10, 40), random.choice(texts.REOPEN_REASONS))
        add_visit(draft, random)
    draft.close(random.randint(5, 45))


def build_history(dataset: Dataset, ticket_count: int) -> list[TicketDraft]:
    random = dataset.random
    administrator_ids = [user.id for user in dataset.list_active_users(Role.ADMIN)]
    technician_ids = [user.id for user in dataset.list_active_users(Role.TECHNICIAN)]
    drafts = []
    for text in random.choices(texts.TICKET_TEXTS, TEXT_WEIGHTS, k=ticket_count):
        draft = TicketDraft(
            text,
            subject_id=choose_subject_id(dataset, text),
            priority=random.choices(list(TicketPriority), [15, 65, 20])[0],
            administrator_id=random.choice(administrator_ids),
            created_at=choose_creation_time(dataset),
        )
        finish_draft(draft, random, random.choice(technician_ids))
        drafts.append(draft)
    return drafts
