from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from sambung.models.settings import SETTINGS_ROW_ID, CompanySettings


def get_company_settings(session: Session) -> CompanySettings:
    return session.get_one(CompanySettings, SETTINGS_ROW_ID)


def get_time_zone(session: Session) -> ZoneInfo:
    return ZoneInfo(get_company_settings(session).time_zone)
