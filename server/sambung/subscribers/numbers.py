"""Subscriber numbers. A number belongs to one subscriber forever, deleted or renumbered."""

from collections.abc import Collection, Mapping

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.counters import allocate_numbers
from sambung.models.subscriber import FormerSubscriberNumber, Subscriber
from sambung.subscribers.errors import SubscriberNumberTakenError

COUNTER_NAME = "subscriber"
LOOKUP_BATCH_SIZE = 500


def format_number(counter_value: int) -> str:
    return f"{counter_value:06d}"


def find_number_owners(session: Session, numbers: list[str]) -> dict[str, str]:
    """Return the subscriber ID for each of `numbers` that is or was in use."""
    owner_id_by_number: dict[str, str] = {}
    for start in range(0, len(numbers), LOOKUP_BATCH_SIZE):
        batch = numbers[start : start + LOOKUP_BATCH_SIZE]
        current = select(Subscriber.number, Subscriber.id).where(Subscriber.number.in_(batch))
        former = select(FormerSubscriberNumber.number, FormerSubscriberNumber.subscriber_id).where(
            FormerSubscriberNumber.number.in_(batch)
        )
        for number, owner_id in session.execute(current.union_all(former)):
            owner_id_by_number[number] = owner_id
    return owner_id_by_number


def check_number_available(session: Session, *, number: str, subscriber_id: str) -> None:
    if find_number_owners(session, [number]).get(number, subscriber_id) != subscriber_id:
        raise SubscriberNumberTakenError(f"Number {number!r} is or was another subscriber's")


def generate_numbers(
    session: Session, count: int, *, reserved_numbers: Collection[str] = ()
) -> list[str]:
    """Return the next `count` numbers that were never in use and are not in `reserved_numbers`."""
    if count == 0:
        return []
    (first_value,) = allocate_numbers(session, COUNTER_NAME)
    numbers: list[str] = []
    batch_start = first_value
    # An import can leave thousands of given numbers ahead of the counter, so they are read in bulk.
    while len(numbers) < count:
        batch = [format_number(batch_start + offset) for offset in range(LOOKUP_BATCH_SIZE)]
        used = find_number_owners(session, batch)
        numbers += [item for item in batch if item not in used and item not in reserved_numbers]
        batch_start += LOOKUP_BATCH_SIZE
    allocate_numbers(session, COUNTER_NAME, int(numbers[count - 1]) - first_value)
    return numbers[:count]


def retire_numbers(session: Session, owner_id_by_number: Mapping[str, str]) -> None:
    """Record the numbers that their owners gave up. One that was taken back is recorded already."""
    recorded_numbers = set(session.scalars(select(FormerSubscriberNumber.number)))
    session.add_all(
        FormerSubscriberNumber(number=number, subscriber_id=owner_id)
        for number, owner_id in owner_id_by_number.items()
        if number not in recorded_numbers
    )
