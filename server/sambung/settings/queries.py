from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from sambung.config import Config
from sambung.models.settings import SETTINGS_ROW_ID, CompanySettings
from sambung.models.user import Role
from sambung.periods import get_local_date
from sambung.settings.schemas import SettingsResponse

# Built once, because most requests run it.
SELECT_TIME_ZONE = select(CompanySettings.time_zone).where(CompanySettings.id == SETTINGS_ROW_ID)


def get_company_settings(session: Session) -> CompanySettings:
    return session.get_one(CompanySettings, SETTINGS_ROW_ID)


def get_time_zone(session: Session) -> ZoneInfo:
    return ZoneInfo(session.scalars(SELECT_TIME_ZONE).one())


def get_settings_response(session: Session, *, config: Config, role: Role) -> SettingsResponse:
    response = SettingsResponse.model_validate(get_company_settings(session))
    response.mail_configured = config.is_mail_configured
    if role != Role.ADMIN:
        response.alert_email = None
    return response


def get_company_date(session: Session, instant: datetime) -> date:
    """Return the date of `instant` in the company's time zone."""
    return get_local_date(instant, get_time_zone(session))
