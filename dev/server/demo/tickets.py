"""The demo ISP's active tickets, and the insertion of all tickets and their notifications."""

from datetime import timedelta

from dev.server.demo import ticket_texts as texts
from dev.server.demo.dataset import Dataset, Row
from dev.server.demo.ticket_drafts import TicketDraft
from dev.server.demo.ticket_history import build_history
from dev.server.demo.ticket_photos import render_photos
from sambung.counters import allocate_numbers
from sambung.models.base import generate_id
from sambung.models.notification import Notification
from sambung.models.subscriber import SubscriberStatus
from sambung.models.ticket import (
    Ticket,
    TicketEvent,
    TicketEventKind,
    TicketPhoto,
    TicketPriority,
    TicketStatus,
    TicketTerm,
    TicketType,
)
from sambung.models.upload import Upload
from sambung.models.user import Role
from sambung.notifications.schemas import NotificationContent
from sambung.tickets.search import extract_terms
from sambung.tickets.timeline import NOTIFICATION_KIND_BY_EVENT_KIND
from sambung.uploads.storage import URL_PREFIX, write_file

OPEN, ASSIGNED, ON_THE_WAY, IN_PROGRESS, RESOLVED, *_ = TicketStatus
LOW, NORMAL, HIGH = TicketPriority
# Status, assignee's username, age in minutes, priority, text.
ACTIVE_TICKETS = [
    (OPEN, None, 12, HIGH, texts.FIBRE_CUT),
    (OPEN, None, 26, NORMAL, texts.UNSTABLE_WIFI),
    (OPEN, None, 55, NORMAL, texts.NEW_INSTALLATION),
    (OPEN, None, 110, LOW, texts.WEAK_WIFI),
    (OPEN, None, 185, NORMAL, texts.HIGH_ATTENUATION),
    (ASSIGNED, "agus", 40, NORMAL, texts.NEW_INSTALLATION),
    (ASSIGNED, "agus", 1_400, NORMAL, texts.CABLE_REPLACEMENT),
    (ASSIGNED, "agus", 2_900, LOW, texts.SLOW_CONNECTION),
    (ASSIGNED, "yusuf", 18, HIGH, texts.DEAD_MODEM),
    (ASSIGNED, "dedi", 1_500, NORMAL, texts.TERMINAL_RELOCATION),
    (ASSIGNED, "fajar", 5_800, LOW, texts.TERMINAL_REPLACEMENT),
    (ASSIGNED, "wahyu", 12_900, LOW, texts.BATTERY_CHECK),
    (ON_THE_WAY, "agus", 34, HIGH, texts.LOSS_OF_SIGNAL),
    (ON_THE_WAY, "dedi", 45, NORMAL, texts.FORGOTTEN_PASSWORD),
    (ON_THE_WAY, "wahyu", 38, NORMAL, texts.SLOW_CONNECTION),
    (IN_PROGRESS, "yusuf", 72, HIGH, texts.LOSS_OF_SIGNAL),
    (IN_PROGRESS, "fajar", 95, NORMAL, texts.NEW_INSTALLATION),
    (IN_PROGRESS, "rizky", 80, NORMAL, texts.HIGH_ATTENUATION),
    (IN_PROGRESS, "rizky", 1_450, LOW, texts.EXTRA_ACCESS_POINT),
    (RESOLVED, "agus", 125, NORMAL, texts.UNSTABLE_WIFI),
    (RESOLVED, "agus", 1_380, HIGH, texts.LOSS_OF_SIGNAL),
    (RESOLVED, "yusuf", 170, NORMAL, texts.CABLE_REPLACEMENT),
    (RESOLVED, "dedi", 140, NORMAL, texts.DEAD_MODEM),
    (RESOLVED, "wahyu", 1_520, NORMAL, texts.NEW_INSTALLATION),
]
UNSEEN_AGE = timedelta(minutes=20)
UNREAD_AGE = timedelta(minutes=35)
INSERT_BATCH_SIZE = 10_000


def add_photo(dataset: Dataset, draft: TicketDraft, photo_index: int) -> None:
    directory = dataset.context.config.uploads_directory
    url = URL_PREFIX + write_file(directory, render_photos()[photo_index], ".jpg").name
    draft.add_photo(4, url)


def advance_draft(dataset: Dataset, draft: TicketDraft, status: TicketStatus) -> None:
    """Move an assigned draft to `status`."""
    if dataset.now - draft.time > UNSEEN_AGE:
        draft.row["seen_at"] = draft.time + timedelta(minutes=4)
    if status is ASSIGNED:
        if draft.text.type is TicketType.INSTALLATION:
            next_hour = dataset.now + timedelta(hours=1)
            draft.row["scheduled_at"] = next_hour.replace(minute=0, second=0, microsecond=0)
        return
    draft.depart(dataset.random.randint(10, 20))
    if status is ON_THE_WAY:
        return
    draft.arrive(dataset.random.randint(10, 20))
    draft.add_note(6, texts.NOTES[2])
    has_photos = draft.text in (texts.LOSS_OF_SIGNAL, texts.NEW_INSTALLATION, texts.UNSTABLE_WIFI)
    if has_photos:
        add_photo(dataset, draft, 0 if draft.text is texts.LOSS_OF_SIGNAL else 1)
    if status is RESOLVED:
        if has_photos:
            add_photo(dataset, draft, 2)
        draft.resolve(dataset.random.randint(15, 28))


def build_active_tickets(dataset: Dataset) -> list[TicketDraft]:
    user_id_by_username = {user.username: user.id for user in dataset.users}
    reachable_subscribers = [
        row
        for row in dataset.subscribers
        if row["status"] is SubscriberStatus.ACTIVE and row["phone"] and row["lat"]
    ]
    drafts = []
    for status, username, age_minutes, priority, text in ACTIVE_TICKETS:
        subscriber = dataset.random.choice(reachable_subscribers)
        draft = TicketDraft(
            text,
            subject_id=subscriber["router_id" if text.names_router else "id"],
            priority=priority,
            administrator_id=dataset.list_active_users(Role.ADMIN)[0].id,
            created_at=dataset.now - timedelta(minutes=age_minutes),
        )
        if username:
            draft.assign(3, user_id_by_username[username])
            advance_draft(dataset, draft, status)
        drafts.append(draft)
    return drafts


def insert_drafts(dataset: Dataset, drafts: list[TicketDraft]) -> None:
    descriptions = {draft.row["description"] for draft in drafts}
    terms_by_description = {text: extract_terms(text) for text in descriptions}
    events = [event for draft in drafts for event in draft.events]
    dataset.insert_rows(Ticket, [draft.row for draft in drafts])
    dataset.insert_rows(TicketEvent, events)
    dataset.insert_rows(
        TicketTerm,
        [
            {"ticket_id": draft.row["id"], "term": term}
            for draft in drafts
            for term in terms_by_description[draft.row["description"]]
        ],
    )
    uploads, photos = [], []
    for event in events:
        if event["photo_url"]:
            columns = {"url": event["photo_url"], "created_at": event["created_at"]}
            uploads.append(columns | {"uploaded_by": event["actor_id"]})
            photos.append(
                columns | {"added_by": event["actor_id"], "ticket_id": event["ticket_id"]}
            )
    dataset.insert_rows(Upload, uploads)
    dataset.insert_rows(TicketPhoto, photos)


def build_notifications(dataset: Dataset, draft: TicketDraft) -> list[Row]:
    name_by_user_id = {user.id: user.display_name for user in dataset.users}
    administrator_ids = [user.id for user in dataset.list_active_users(Role.ADMIN)]
    rows = []
    status = OPEN
    for event in draft.events:
        status = event["status"] or status
        content = NotificationContent(
            actor_name=name_by_user_id[event["actor_id"]],
            ticket_id=draft.row["id"],
            ticket_number=draft.row["number"],
            ticket_title=draft.text.title,
            ticket_status=status,
            ticket_event_kind=event["kind"],
        )
        is_assignment = event["kind"] is TicketEventKind.ASSIGNED
        read_at = event["created_at"] + UNREAD_AGE
        rows += [
            {
                "user_id": user_id,
                "kind": NOTIFICATION_KIND_BY_EVENT_KIND[event["kind"]],
                "content": content.model_dump(mode="json", exclude_none=True),
                "created_at": event["created_at"],
                "read_at": read_at if read_at < dataset.now else None,
            }
            for user_id in ([event["assignee_id"]] if is_assignment else administrator_ids)
            if user_id != event["actor_id"]
        ]
    return rows


def insert_notifications(dataset: Dataset, drafts: list[TicketDraft]) -> None:
    rows = [row for draft in drafts for row in build_notifications(dataset, draft)]
    # Notifications are listed in the order of their identifiers.
    rows.sort(key=lambda row: row["created_at"])
    dataset.insert_rows(Notification, [row | {"id": generate_id()} for row in rows])


def seed_tickets(dataset: Dataset) -> None:
    active_drafts = build_active_tickets(dataset)
    history = build_history(dataset, max(0, dataset.scale.ticket_count - len(active_drafts)))
    drafts = sorted(history + active_drafts, key=lambda draft: draft.row["created_at"])
    numbers = allocate_numbers(dataset.session, "ticket", len(drafts))
    for draft, number in zip(drafts, numbers, strict=True):
        draft.row["number"] = number
    for start_index in range(0, len(drafts), INSERT_BATCH_SIZE):
        insert_drafts(dataset, drafts[start_index : start_index + INSERT_BATCH_SIZE])
    insert_notifications(dataset, active_drafts)
