"""Extend the ticket history indexes"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.drop_index("ix_tickets_resolved_at_created_at_assignee_id", "tickets")
    op.create_index(
        "ix_tickets_resolution",
        "tickets",
        ["resolved_at", "created_at", "assignee_id", "status", "time_to_resolve_sec"],
    )
    op.drop_index("ix_tickets_status_updated_at_created_at", "tickets")
    op.create_index(
        "ix_tickets_status_update", "tickets", ["status", "updated_at", "created_at", "assignee_id"]
    )
