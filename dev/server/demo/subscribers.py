from datetime import timedelta
from random import Random

from sqlalchemy import true

from dev.server.demo.areas import AREAS, Area
from dev.server.demo.dataset import Dataset, Row
from sambung.counters import allocate_numbers
from sambung.models.base import generate_id
from sambung.models.subscriber import (
    DEFAULT_DUE_DAY,
    IsolationReason,
    Subscriber,
    SubscriberEvent,
    SubscriberEventKind,
    SubscriberStatus,
)
from sambung.models.subscriber_trigrams import index_subscribers
from sambung.models.user import Role
from sambung.subscribers.changes import build_derived_columns
from sambung.subscribers.numbers import COUNTER_NAME, format_number

FIRST_NAMES = """Ahmad Ai Andi Ani Bambang Cecep Citra Dadang Dian Eka Endang Euis Fitri Galih Gita
Hadi Imas Indra Iwan Kartika Lilis Lukman Mulyadi Nining Nur Putri Ratna Ridwan Rudi Sari Siti
Slamet Sri Tatang Taufik Teguh Ujang Wawan Yanti Zainal""".split()
LAST_NAMES = """Abdullah Fauzi Firmansyah Handayani Hartono Hermawan Iskandar Junaedi Kusuma
Maharani Mulyana Nasution Nurhayati Permata Purnama Rahayu Ramadhan Saputra Setiawan Simanjuntak
Suherman Sulaeman Supriatna Suryani Utami Wibowo Wijaya Yuliani""".split()
BUSINESS_KINDS = ["Warung", "Toko", "Klinik", "Bengkel", "Apotek", "Laundry"]
BUSINESS_NAMES = ["Sari Rasa", "Sehat Sentosa", "Maju Jaya", "Berkah", "Sumber Rezeki", "Mandiri"]
STREETS = ["Jl. Melati", "Jl. Kenanga", "Gg. Mawar", "Jl. Anggrek", "Jl. Raya Timur", "Gg. Masjid"]
NOTES = [
    "Rumah pagar hijau, sebelah masjid.",
    "Ada di rumah setelah jam 5 sore.",
    "Titip pembayaran di warung depan.",
    "Telepon dulu sebelum datang.",
]
TERMINATION_REASONS = ["Pindah rumah", "Pindah ke provider lain", "Usaha tutup"]
PLAN_WEIGHTS = [34, 38, 15, 11, 2]
STATUS_WEIGHTS = {
    SubscriberStatus.ACTIVE: 950,
    SubscriberStatus.ISOLATED: 35,
    SubscriberStatus.TERMINATED: 15,
}


def generate_name(random: Random) -> str:
    if random.random() < 0.03:
        return f"{random.choice(BUSINESS_KINDS)} {random.choice(BUSINESS_NAMES)}"
    return f"{random.choice(FIRST_NAMES)} {random.choice(LAST_NAMES)}"


def generate_address(random: Random, area: Area) -> str:
    block = f"RT {random.randint(1, 9):02d}/{random.randint(1, 12):02d}"
    return f"{random.choice(STREETS)} No. {random.randint(1, 120)}, {block}, {area.name}"


def build_subscriber_row(dataset: Dataset, number: int) -> Row:
    random = dataset.random
    (area_index,) = random.choices(range(len(AREAS)), [area.weight for area in AREAS])
    area = AREAS[area_index]
    collectors = dataset.list_active_users(Role.COLLECTOR)
    (status,) = random.choices(list(STATUS_WEIGHTS), list(STATUS_WEIGHTS.values()))
    name = generate_name(random)
    has_pin = random.random() < 0.96
    row = {
        "id": generate_id(),
        "number": format_number(number),
        "name": name,
        "phone": f"+628120{random.randint(0, 9_999_999):07d}" if random.random() < 0.97 else "",
        "address": generate_address(random, area),
        "lat": round(random.gauss(area.lat, 0.003), 6) if has_pin else None,
        "lng": round(random.gauss(area.lng, 0.003), 6) if has_pin else None,
        "area": area.name,
        "odp": f"{area.odp_prefix}-{random.randint(1, 24):02d} / {random.randint(1, 8)}",
        "notes": NOTES[number // 10 % len(NOTES)] if number % 10 == 0 else "",
        "plan_id": random.choices(dataset.plans, PLAN_WEIGHTS)[0].id,
        "router_id": dataset.routers[area_index].id,
        "ppp_username": f"{name.split()[0].lower()}.{number}",
        "collector_id": collectors[area_index % len(collectors)].id,
        "due_day": random.choices([10, 5, 20], [80, 8, 12])[0],
        "custom_price": 125_000 if random.random() < 0.02 else None,
        "status": status,
        "isolation_reason": IsolationReason.UNPAID if status is SubscriberStatus.ISOLATED else None,
        "created_at": dataset.now - timedelta(days=random.uniform(400, 690)),
    }
    return row | build_derived_columns(row)


def build_event_rows(dataset: Dataset, subscriber: Row, admin_id: str) -> list[Row]:
    """Return the activity that led to the subscriber's present values and status."""
    number = int(subscriber["number"])

    def build_event(kind: SubscriberEventKind, age: timedelta, **columns: object) -> Row:
        return {
            "id": generate_id(),
            "subscriber_id": subscriber["id"],
            "kind": kind,
            "actor_id": admin_id,
            "reason": "",
            "changes": {},
            "created_at": dataset.now - age,
        } | columns

    events = [build_event(SubscriberEventKind.CREATED, dataset.now - subscriber["created_at"])]
    for field_name, previous_value, value in (
        ("customPrice", None, subscriber["custom_price"]),
        ("dueDay", DEFAULT_DUE_DAY, subscriber["due_day"]),
    ):
        if value != previous_value:
            age = timedelta(days=375 + number % 20)
            changes = {field_name: [previous_value, value]}
            events.append(build_event(SubscriberEventKind.UPDATED, age, changes=changes))
    # Before this month's invoices were generated, since these subscribers have none.
    age = timedelta(days=dataset.today.day + 4)
    changes = {"status": [SubscriberStatus.ACTIVE, subscriber["status"]]}
    if subscriber["status"] is SubscriberStatus.ISOLATED:
        changes["isolationReason"] = [None, subscriber["isolation_reason"]]
        events.append(build_event(SubscriberEventKind.ISOLATED, age, changes=changes))
    elif subscriber["status"] is SubscriberStatus.TERMINATED:
        reason = TERMINATION_REASONS[number % len(TERMINATION_REASONS)]
        age += timedelta(days=number % 20)
        events.append(
            build_event(SubscriberEventKind.TERMINATED, age, changes=changes, reason=reason)
        )
    return events


def seed_subscribers(dataset: Dataset) -> None:
    numbers = allocate_numbers(dataset.session, COUNTER_NAME, dataset.scale.subscriber_count)
    dataset.subscribers = [build_subscriber_row(dataset, number) for number in numbers]
    dataset.insert_rows(Subscriber, dataset.subscribers)
    index_subscribers(dataset.session.connection(), true())
    admin_id = dataset.list_active_users(Role.ADMIN)[0].id
    events = [
        event for row in dataset.subscribers for event in build_event_rows(dataset, row, admin_id)
    ]
    dataset.insert_rows(SubscriberEvent, events)
