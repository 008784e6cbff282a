from sqlalchemy.orm import Mapped, mapped_column

from sambung.models.base import Base

SETTINGS_ROW_ID = "company"


class CompanySettings(Base):
    """One row, which the first migration inserts."""

    __tablename__ = "company_settings"

    id: Mapped[str] = mapped_column(primary_key=True)
    company_name: Mapped[str] = mapped_column(server_default="")
    phone: Mapped[str] = mapped_column(server_default="")
    time_zone: Mapped[str] = mapped_column(server_default="Asia/Jakarta")
    bank_details: Mapped[str] = mapped_column(server_default="")
    # Empty means the app's default reminder text.
    reminder_template: Mapped[str] = mapped_column(server_default="")
    automatic_isolation_enabled: Mapped[bool] = mapped_column(server_default="0")
    alert_email: Mapped[str] = mapped_column(server_default="")
