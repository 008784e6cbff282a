"""Changes many subscribers' connections: routers in parallel, each router's in sequence."""

import logging
from collections import defaultdict
from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field

from sambung.errors import ApiError, InternalError
from sambung.models.router import RouterFailureReason
from sambung.routers.errors import RouterCommandRefusedError, RouterUnreachableError

MAX_PARALLEL_ROUTER_COUNT = 32
ACCOUNT_FAILURE_REASONS = (
    RouterFailureReason.LOGIN_REJECTED,
    RouterFailureReason.PERMISSION_DENIED,
)

# Takes a subscriber id, and returns whether it changed the subscriber.
ConnectionChange = Callable[[str], bool]

logger = logging.getLogger(__name__)


@dataclass
class BatchResult:
    changed_ids: list[str] = field(default_factory=list)
    error_code_by_subscriber_id: dict[str, str] = field(default_factory=dict)


def affects_whole_router(error: ApiError) -> bool:
    """Return whether each remaining subscriber would get the same timeout or refusal."""
    if isinstance(error, RouterCommandRefusedError):
        return error.reason in ACCOUNT_FAILURE_REASONS
    return isinstance(error, RouterUnreachableError)


def change_on_one_router(subscriber_ids: list[str], change: ConnectionChange) -> BatchResult:
    result = BatchResult()
    error_codes = result.error_code_by_subscriber_id
    for index, subscriber_id in enumerate(subscriber_ids):
        try:
            if change(subscriber_id):
                result.changed_ids.append(subscriber_id)
        except ApiError as error:
            if affects_whole_router(error):
                error_codes.update(dict.fromkeys(subscriber_ids[index:], error.code))
                break
            error_codes[subscriber_id] = error.code
        except Exception:
            logger.exception("The connection change of subscriber %s failed", subscriber_id)
            error_codes[subscriber_id] = InternalError.code
    return result


def change_connections(
    subscribers: Iterable[tuple[str, str | None]], change: ConnectionChange
) -> BatchResult:
    """Call `change` for each (subscriber id, router id). One failure does not stop the others."""
    ids_by_router_id = defaultdict(list)
    for subscriber_id, router_id in subscribers:
        ids_by_router_id[router_id].append(subscriber_id)

    total = BatchResult()
    with ThreadPoolExecutor(MAX_PARALLEL_ROUTER_COUNT) as executor:
        for result in executor.map(
            lambda subscriber_ids: change_on_one_router(subscriber_ids, change),
            ids_by_router_id.values(),
        ):
            total.changed_ids += result.changed_ids
            total.error_code_by_subscriber_id |= result.error_code_by_subscriber_id
    return total
