"""The periodic poll: status of every router, outage alerts, and rollback of unfinished writes."""

import logging
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select

from sambung.context import AppContext
from sambung.errors import ApiError
from sambung.mail.alerts import send_alert_mail
from sambung.models.router import Router, RouterFailureReason, RouterStatus
from sambung.routers.client import RouterReading
from sambung.routers.connections import connect_router, load_router
from sambung.routers.errors import RouterUnreachableError
from sambung.routers.history import delete_expired_snapshots
from sambung.routers.outage_alerts import compose_outage_mail, notify_of_outage
from sambung.routers.poll_results import record_failure, record_success
from sambung.routers.queries import IS_ROUTER_PRESENT, get_router
from sambung.routers.service import get_address
from sambung.workflows.connection_rollback import roll_back_unfinished_writes

logger = logging.getLogger(__name__)


def commit_poll_result(
    context: AppContext, polled_router: Router, result: RouterReading | RouterFailureReason
) -> None:
    with context.database.write() as session:
        now = context.clock.now()
        router = get_router(session, polled_router.id)
        if get_address(router) != get_address(polled_router):
            return
        delete_expired_snapshots(session, router_id=router.id, now=now)
        if isinstance(result, RouterReading):
            outage = record_success(session, router=router, reading=result, now=now)
        else:
            outage = record_failure(session, router=router, reason=result, now=now)
        if outage is None:
            return
        notify_of_outage(session, router=router, outage=outage, now=now)
        subject, body = compose_outage_mail(session, router=router, outage=outage)
    send_alert_mail(context, subject=subject, body=body)


def poll_router(context: AppContext, router: Router) -> None:
    try:
        with connect_router(context, router) as client:
            reading = client.read_status()
    except RouterUnreachableError as error:
        commit_poll_result(context, router, error.reason)
        return
    commit_poll_result(context, router, reading)
    roll_back_unfinished_writes(context, router.id)


def poll_routers(context: AppContext) -> None:
    """Give each router its own thread and transaction, so that a hung one delays no other."""
    with context.database.read() as session:
        routers = session.scalars(select(Router).where(IS_ROUTER_PRESENT)).all()
    with ThreadPoolExecutor(max(1, len(routers)), thread_name_prefix="router-poll") as executor:
        polls = {router.id: executor.submit(poll_router, context, router) for router in routers}
    for router_id, poll in polls.items():
        try:
            poll.result()
        except ApiError as error:
            logger.warning("The poll of router %s did not finish: %s", router_id, error)


def read_router_status(context: AppContext, router_id: str) -> RouterReading:
    """Ask the router now. Unless it is already known to be online, an answer counts as a poll."""
    router = load_router(context, router_id)
    with connect_router(context, router) as client:
        reading = client.read_status()
    if router.last_status is not RouterStatus.ONLINE:
        commit_poll_result(context, router, reading)
    return reading
