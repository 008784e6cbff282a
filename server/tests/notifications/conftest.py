import pytest

from sambung.models.notification import NotificationKind
from sambung.notifications.schemas import NotificationContent
from sambung.notifications.service import notify_users


@pytest.fixture
def notify(context):
    """Return a function that sends one user a notification for each of `router_names`."""

    def send_notifications(user, *router_names):
        with context.database.write() as session:
            for router_name in router_names:
                notify_users(
                    session,
                    user_ids=[user.id],
                    kind=NotificationKind.ROUTER_OFFLINE,
                    content=NotificationContent(router_name=router_name),
                    now=context.clock.now(),
                )

    return send_notifications
