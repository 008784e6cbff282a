from sqlalchemy.orm import Session

from sambung.models.counter import Counter


def get_counter_value(session: Session, counter_name: str) -> int:
    counter = session.get(Counter, counter_name)
    return 0 if counter is None else counter.last_value


def allocate_numbers(
    session: Session, counter_name: str, count: int = 1, *, floor: int = 0
) -> range:
    """Return the next `count` values of a counter, all greater than `floor`.

    A rollback returns them, so there is no gap.
    """
    counter = session.get(Counter, counter_name)
    if counter is None:
        counter = Counter(name=counter_name, last_value=0)
        session.add(counter)
    first_value = max(counter.last_value, floor) + 1
    counter.last_value = first_value + count - 1
    return range(first_value, first_value + count)
