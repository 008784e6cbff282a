"""In-process delivery of messages from committed transactions to open WebSocket connections."""

import threading
from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from pydantic import BaseModel
from sqlalchemy.orm import Session

OUTBOX_KEY = "live_update_outbox"


class SessionCheck:
    """Tells a user's connections to authenticate again, because a session may have ended."""


LiveMessage = BaseModel | SessionCheck
Listener = Callable[[LiveMessage], None]


@dataclass(frozen=True)
class Delivery:
    user_id: str
    message: LiveMessage


def publish_after_commit(session: Session, user_ids: Iterable[str], message: LiveMessage) -> None:
    """Send `message` to `user_ids` when `session` commits. A rollback sends nothing."""
    outbox = session.info.setdefault(OUTBOX_KEY, [])
    outbox.extend(Delivery(user_id, message) for user_id in user_ids)


class LiveUpdateHub:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._listeners_by_user_id: defaultdict[str, list[Listener]] = defaultdict(list)

    @contextmanager
    def subscribe(self, user_id: str, listener: Listener) -> Iterator[None]:
        """Call `listener` with each message for `user_id`, on the thread that committed."""
        with self._lock:
            self._listeners_by_user_id[user_id].append(listener)
        try:
            yield
        finally:
            with self._lock:
                self._listeners_by_user_id[user_id].remove(listener)

    def publish_outbox(self, session: Session) -> None:
        with self._lock:
            for delivery in session.info.pop(OUTBOX_KEY, []):
                for listener in self._listeners_by_user_id[delivery.user_id]:
                    listener(delivery.message)
