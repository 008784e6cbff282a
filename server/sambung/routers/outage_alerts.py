"""The notification and the mail for the start and the end of an outage."""

from datetime import datetime

from sqlalchemy.orm import Session

from sambung.models.notification import NotificationKind
from sambung.models.router import Router, RouterFailureReason, RouterOutage
from sambung.notifications.schemas import NotificationContent
from sambung.notifications.service import list_administrator_ids, notify_users, publish_invalidation
from sambung.routers.queries import count_subscribers
from sambung.settings.queries import get_time_zone

# Indonesian, then English.
REASON_TEXTS = {
    RouterFailureReason.TIMEOUT: ("tidak menjawab", "no answer"),
    RouterFailureReason.CONNECTION_FAILED: ("koneksi gagal", "connection failed"),
    RouterFailureReason.LOGIN_REJECTED: ("login ditolak", "login rejected"),
    RouterFailureReason.PERMISSION_DENIED: ("izin ditolak", "permission denied"),
    RouterFailureReason.COMMAND_REJECTED: ("perintah ditolak", "command rejected"),
    RouterFailureReason.CERTIFICATE_CHANGED: ("sertifikat berubah", "certificate changed"),
    RouterFailureReason.PASSWORD_UNREADABLE: (
        "kata sandi perlu diketik ulang",
        "the password must be typed again",
    ),
}
TIME_FORMAT = "%Y-%m-%d %H:%M %Z"


def notify_of_outage(
    session: Session, *, router: Router, outage: RouterOutage, now: datetime
) -> None:
    user_ids = list_administrator_ids(session)
    content = NotificationContent(
        router_id=router.id,
        router_name=router.name,
        subscriber_count=count_subscribers(session, router.id),
    )
    kind = NotificationKind.ROUTER_ONLINE if outage.ended_at else NotificationKind.ROUTER_OFFLINE
    notify_users(session, user_ids=user_ids, kind=kind, content=content, now=now)
    publish_invalidation(session, user_ids=user_ids, tags=["routers", "dashboard"])


def compose_outage_mail(
    session: Session, *, router: Router, outage: RouterOutage
) -> tuple[str, str]:
    """Return the subject and the body."""
    time_zone = get_time_zone(session)
    # A mail header cannot hold a line break.
    name = " ".join(router.name.split())
    start = outage.started_at.astimezone(time_zone).strftime(TIME_FORMAT)
    if outage.ended_at is not None:
        end = outage.ended_at.astimezone(time_zone).strftime(TIME_FORMAT)
        return (
            f"Router {name} kembali online / is back online",
            f"Router {name} kembali online pada {end}, setelah offline sejak {start}.\n\n"
            f"Router {name} came back online at {end}, after being offline since {start}.\n",
        )

    indonesian_reason, english_reason = REASON_TEXTS[outage.reason]
    subscriber_count = count_subscribers(session, router.id)
    return (
        f"Router {name} tidak terjangkau / is unreachable",
        f"Router {name} tidak terjangkau sejak {start} ({indonesian_reason}). "
        f"Pelanggan di router ini: {subscriber_count}.\n\n"
        f"Router {name} has been unreachable since {start} ({english_reason}). "
        f"Subscribers on this router: {subscriber_count}.\n",
    )
