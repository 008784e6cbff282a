from sqlalchemy.orm import Session

from sambung.models.counter import Counter


def allocate_numbers(session: Session, counter_name: str, count: int = 1) -> range:
    """Return the next `count` values of a counter. A rollback returns them, so there is no gap."""
    counter = session.get(Counter, counter_name)
    if counter is None:
        counter = Counter(name=counter_name, last_value=0)
        session.add(counter)
    first_value = counter.last_value + 1
    counter.last_value += count
    return range(first_value, first_value + count)
