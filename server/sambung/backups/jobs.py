import logging
from datetime import datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.exc import DBAPIError

from sambung.backups.automatic import (
    BACKUP_INTERVAL,
    BackupKind,
    create_automatic_backup,
    is_scheduled_backup_due,
)
from sambung.context import AppContext
from sambung.errors import ServerBusyError
from sambung.mail.alerts import send_alert_mail
from sambung.models.notification import Notification, NotificationKind
from sambung.notifications.schemas import NotificationContent
from sambung.notifications.service import list_administrator_ids, notify_users
from sambung.scheduling import Job

FAILURE_SUBJECT = "Pencadangan Sambung gagal / Sambung backup failed"
FAILURE_BODY = """\
Pencadangan otomatis gagal, sehingga data terbaru belum memiliki cadangan. Periksa ruang disk dan \
log server. Pencadangan akan dicoba lagi setiap jam.

The automatic backup failed, so the newest data has no backup yet. Check the server's disk space \
and log. The backup will be tried again every hour.

Penyebab / Cause: {cause}
"""

logger = logging.getLogger(__name__)


def notify_backup_failure(context: AppContext, now: datetime) -> bool:
    """Notify the administrators once in each `BACKUP_INTERVAL`. Return False for a repeat."""
    with context.database.write() as session:
        administrator_ids = list_administrator_ids(session)
        was_notified = exists().where(
            Notification.user_id.in_(administrator_ids),
            Notification.kind == NotificationKind.BACKUP_FAILED,
            Notification.created_at > now - BACKUP_INTERVAL,
        )
        if session.scalar(select(was_notified)):
            return False
        notify_users(
            session,
            user_ids=administrator_ids,
            kind=NotificationKind.BACKUP_FAILED,
            content=NotificationContent(),
            now=now,
        )
    return True


def report_backup_failure(context: AppContext, *, error: Exception, now: datetime) -> None:
    try:
        if not notify_backup_failure(context, now):
            return
    except (DBAPIError, ServerBusyError):
        # A full disk fails this write too, which leaves the mail as the only warning.
        logger.exception("The administrators could not be notified of the failed backup")
    send_alert_mail(context, subject=FAILURE_SUBJECT, body=FAILURE_BODY.format(cause=error))


def run_scheduled_backup(context: AppContext) -> None:
    now = context.clock.now()
    try:
        if is_scheduled_backup_due(context.config, now):
            create_automatic_backup(context.config, BackupKind.SCHEDULED, now)
    except Exception as error:
        logger.exception("The scheduled backup failed")
        report_backup_failure(context, error=error, now=now)


# After downtime, the first minutes belong to the phones that replay their queues.
BACKUP_JOBS = [Job(run_scheduled_backup, timedelta(hours=1), startup_delay=timedelta(minutes=5))]
