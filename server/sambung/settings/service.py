from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.models.user import User
from sambung.notifications.service import publish_invalidation
from sambung.settings.queries import get_company_settings
from sambung.settings.schemas import SettingsUpdate


def update_settings(session: Session, *, values: SettingsUpdate) -> None:
    settings = get_company_settings(session)
    for attribute_name, value in values.get_changes().items():
        setattr(settings, attribute_name, value)
    user_ids = session.scalars(select(User.id).where(User.active))
    publish_invalidation(session, user_ids=user_ids, tags=["settings"])
