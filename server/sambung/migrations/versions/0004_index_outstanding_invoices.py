"""Index outstanding invoices"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    is_outstanding = sa.text("status NOT IN ('paid', 'void')")
    op.create_index(
        "ix_invoices_outstanding_due_date",
        "invoices",
        ["due_date", "created_at", "subscriber_id", "status"],
        sqlite_where=is_outstanding,
        postgresql_where=is_outstanding,
    )
    op.create_index(
        "ix_invoices_outstanding_collector",
        "invoices",
        ["collector_id", "subscriber_id", "status"],
        sqlite_where=is_outstanding,
        postgresql_where=is_outstanding,
    )
