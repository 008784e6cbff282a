from datetime import timedelta

from sambung.context import AppContext
from sambung.scheduling import Job
from sambung.tracking import queries, service


def delete_expired_pings(context: AppContext) -> None:
    """Commit one user at a time, so that new pings do not wait long for the write lock."""
    cutoff = context.clock.now() - service.PING_RETENTION
    with context.database.read() as session:
        user_ids = queries.list_user_ids_with_pings_before(session, cutoff)
    for user_id in user_ids:
        with context.database.write() as session:
            service.delete_pings_before(session, user_id=user_id, cutoff=cutoff)


TRACKING_JOBS = [Job(delete_expired_pings, timedelta(hours=1))]
