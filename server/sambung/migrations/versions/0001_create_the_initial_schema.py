"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "absence_checkpoints",
        sa.Column(
            "role",
            sa.Enum("admin", "collector", "technician", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("next_date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("role", name=op.f("pk_absence_checkpoints")),
    )
    op.create_table(
        "company_settings",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("company_name", sa.Text(), server_default="", nullable=False),
        sa.Column("phone", sa.Text(), server_default="", nullable=False),
        sa.Column("time_zone", sa.Text(), server_default="Asia/Jakarta", nullable=False),
        sa.Column("bank_details", sa.Text(), server_default="", nullable=False),
        sa.Column("reminder_template", sa.Text(), server_default="", nullable=False),
        sa.Column("automatic_isolation_enabled", sa.Boolean(), server_default="0", nullable=False),
        sa.Column("alert_email", sa.Text(), server_default="", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_company_settings")),
    )
    op.create_table(
        "counters",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("last_value", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_counters")),
    )
    op.create_table(
        "holidays",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_holidays")),
        sa.UniqueConstraint("date", name=op.f("uq_holidays_date")),
    )
    op.create_table(
        "plans",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("speed_mbps", sa.BigInteger(), nullable=False),
        sa.Column("monthly_price", sa.BigInteger(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
        sa.UniqueConstraint("normalized_name", name=op.f("uq_plans_normalized_name")),
    )
    op.create_table(
        "routers",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("host", sa.Text(), nullable=False),
        sa.Column("port", sa.BigInteger(), nullable=False),
        sa.Column("api_user", sa.Text(), nullable=False),
        sa.Column("api_secret_ref", sa.Text(), nullable=False),
        sa.Column("use_tls", sa.Boolean(), nullable=False),
        sa.Column("certificate_fingerprint", sa.Text(), nullable=True),
        sa.Column("isolation_profile", sa.Text(), nullable=True),
        sa.Column("default_profile", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(), nullable=True),
        sa.Column(
            "last_status",
            sa.Enum(
                "online", "offline", "unknown", name="routerstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("last_checked_at", sa.DateTime(), nullable=True),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "timeout",
                "connection_failed",
                "login_rejected",
                "permission_denied",
                "command_rejected",
                "certificate_changed",
                "password_unreadable",
                name="routerfailurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("consecutive_failure_count", sa.BigInteger(), nullable=False),
        sa.Column("offline_since", sa.DateTime(), nullable=True),
        sa.Column("board_name", sa.Text(), nullable=True),
        sa.Column("version", sa.Text(), nullable=True),
        sa.Column("cpu_load", sa.BigInteger(), nullable=True),
        sa.Column("uptime", sa.Text(), nullable=True),
        sa.Column("active_sessions", sa.BigInteger(), nullable=True),
        sa.Column("recent_cpu_loads", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_routers")),
        sa.UniqueConstraint("normalized_name", name=op.f("uq_routers_normalized_name")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "collector", "technician", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("gps_interval_sec", sa.BigInteger(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("username", name=op.f("uq_users_username")),
    )
    op.create_table(
        "work_schedules",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "collector", "technician", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("start_time", sa.Text(), nullable=False),
        sa.Column("end_time", sa.Text(), nullable=False),
        sa.Column("grace_minutes", sa.BigInteger(), nullable=False),
        sa.Column("work_days", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_work_schedules")),
    )
    op.create_table(
        "attendance_corrections",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "previous_status",
            sa.Enum(
                "on_time", "late", "absent", name="attendancestatus", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("previous_check_in_at", sa.DateTime(), nullable=True),
        sa.Column("previous_check_out_at", sa.DateTime(), nullable=True),
        sa.Column("check_in_at", sa.DateTime(), nullable=True),
        sa.Column("check_out_at", sa.DateTime(), nullable=True),
        sa.Column("lateness_excused", sa.Boolean(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_attendance_corrections_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_attendance_corrections_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendance_corrections")),
    )
    with op.batch_alter_table("attendance_corrections", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_attendance_corrections_date"), ["date"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_attendance_corrections_user_id_date"), ["user_id", "date"], unique=False
        )

    op.create_table(
        "attendance_records",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "on_time", "late", "absent", name="attendancestatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("late_minutes", sa.BigInteger(), nullable=False),
        sa.Column("lateness_excused", sa.Boolean(), nullable=False),
        sa.Column("check_in_at", sa.DateTime(), nullable=True),
        sa.Column(
            "check_in_source",
            sa.Enum(
                "online",
                "offline",
                "automatic",
                "correction",
                name="attendancesource",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("check_in_received_at", sa.DateTime(), nullable=True),
        sa.Column("check_in_lat", sa.Double(), nullable=True),
        sa.Column("check_in_lng", sa.Double(), nullable=True),
        sa.Column("check_in_accuracy_m", sa.Double(), nullable=True),
        sa.Column("check_out_at", sa.DateTime(), nullable=True),
        sa.Column(
            "check_out_source",
            sa.Enum(
                "online",
                "offline",
                "automatic",
                "correction",
                name="attendancesource",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("check_out_received_at", sa.DateTime(), nullable=True),
        sa.Column("check_out_lat", sa.Double(), nullable=True),
        sa.Column("check_out_lng", sa.Double(), nullable=True),
        sa.Column("check_out_accuracy_m", sa.Double(), nullable=True),
        sa.Column("reminder_at", sa.DateTime(), nullable=True),
        sa.Column("automatic_check_out_at", sa.DateTime(), nullable=True),
        sa.Column("clock_turned_back", sa.Boolean(), nullable=False),
        sa.Column("position_mocked", sa.Boolean(), nullable=False),
        sa.Column("position_missing", sa.Boolean(), nullable=False),
        sa.Column("needs_review", sa.Boolean(), nullable=False),
        sa.Column("reviewed_by", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(), nullable=True),
        sa.Column("corrected_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["reviewed_by"], ["users.id"], name=op.f("fk_attendance_records_reviewed_by")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_attendance_records_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendance_records")),
        sa.UniqueConstraint("user_id", "date", name=op.f("uq_attendance_records_user_id_date")),
    )
    with op.batch_alter_table("attendance_records", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_attendance_records_check_out_at_check_in_at"),
            ["check_out_at", "check_in_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_attendance_records_date_id"), ["date", "id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_attendance_records_needs_review_date_id"),
            ["needs_review", "date", "id"],
            unique=False,
        )

    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(), nullable=False),
        sa.Column("previous_contact_at", sa.DateTime(), nullable=True),
        sa.Column("revoked_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_auth_sessions_token_hash")),
    )
    with op.batch_alter_table("auth_sessions", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_auth_sessions_user_id"), ["user_id"], unique=False)

    op.create_table(
        "billed_periods",
        sa.Column("period", sa.Text(), nullable=False),
        sa.Column("generated_by", sa.Text(), nullable=False),
        sa.Column("generated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["generated_by"], ["users.id"], name=op.f("fk_billed_periods_generated_by")
        ),
        sa.PrimaryKeyConstraint("period", name=op.f("pk_billed_periods")),
    )
    op.create_table(
        "cash_accounts",
        sa.Column("collector_id", sa.Text(), nullable=False),
        sa.Column("balance", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["collector_id"], ["users.id"], name=op.f("fk_cash_accounts_collector_id")
        ),
        sa.PrimaryKeyConstraint("collector_id", name=op.f("pk_cash_accounts")),
    )
    op.create_table(
        "cash_remittances",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("collector_id", sa.Text(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("expected_amount", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("received_by", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(), nullable=False),
        sa.Column("reversed_at", sa.DateTime(), nullable=True),
        sa.Column("reversed_by", sa.Text(), nullable=True),
        sa.Column("reversal_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["collector_id"], ["users.id"], name=op.f("fk_cash_remittances_collector_id")
        ),
        sa.ForeignKeyConstraint(
            ["received_by"], ["users.id"], name=op.f("fk_cash_remittances_received_by")
        ),
        sa.ForeignKeyConstraint(
            ["reversed_by"], ["users.id"], name=op.f("fk_cash_remittances_reversed_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_remittances")),
    )
    with op.batch_alter_table("cash_remittances", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_cash_remittances_collector_id_received_at_id"),
            ["collector_id", "received_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_cash_remittances_received_at_id"), ["received_at", "id"], unique=False
        )

    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("response_json", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_records_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_table(
        "inactive_intervals",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(), nullable=False),
        sa.Column("ended_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_inactive_intervals_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inactive_intervals")),
    )
    with op.batch_alter_table("inactive_intervals", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_inactive_intervals_user_id"), ["user_id"], unique=False
        )

    op.create_table(
        "isolation_runs",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "running",
                "completed",
                "held",
                "superseded",
                "interrupted",
                name="isolationrunstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("started_by", sa.Text(), nullable=True),
        sa.Column("started_at", sa.DateTime(), nullable=False),
        sa.Column("due_count", sa.BigInteger(), nullable=False),
        sa.Column("isolated_count", sa.BigInteger(), nullable=False),
        sa.Column("failure_counts", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["started_by"], ["users.id"], name=op.f("fk_isolation_runs_started_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_isolation_runs")),
    )
    with op.batch_alter_table("isolation_runs", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_isolation_runs_started_at_id"), ["started_at", "id"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_isolation_runs_status"), ["status"], unique=False)

    op.create_table(
        "leaves",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("annual", "sick", "other", name="leavetype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_leaves_created_by")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_leaves_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leaves")),
    )
    with op.batch_alter_table("leaves", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_leaves_end_date"), ["end_date"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_leaves_start_date_id"), ["start_date", "id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_leaves_user_id_start_date"), ["user_id", "start_date"], unique=False
        )

    op.create_table(
        "notifications",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "ticket_created",
                "ticket_updated",
                "ticket_assigned",
                "ticket_unassigned",
                "ticket_status_changed",
                "ticket_note_added",
                "ticket_photo_added",
                "router_offline",
                "router_online",
                "isolation_run_held",
                "backup_failed",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("content", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("read_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    with op.batch_alter_table("notifications", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_notifications_user_id_id"), ["user_id", "id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_user_id_read_at_id"),
            ["user_id", "read_at", "id"],
            unique=False,
        )

    op.create_table(
        "profile_switches",
        sa.Column("previous_profile", sa.Text(), nullable=False),
        sa.Column("isolation_profile", sa.Text(), nullable=False),
        sa.Column("router_id", sa.Text(), nullable=False),
        sa.Column("ppp_username", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["router_id"], ["routers.id"], name=op.f("fk_profile_switches_router_id")
        ),
        sa.PrimaryKeyConstraint("router_id", "ppp_username", name=op.f("pk_profile_switches")),
    )
    op.create_table(
        "router_outages",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("router_id", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "timeout",
                "connection_failed",
                "login_rejected",
                "permission_denied",
                "command_rejected",
                "certificate_changed",
                "password_unreadable",
                name="routerfailurereason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(), nullable=False),
        sa.Column("ended_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["router_id"], ["routers.id"], name=op.f("fk_router_outages_router_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_router_outages")),
    )
    with op.batch_alter_table("router_outages", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_router_outages_router_id_started_at_id"),
            ["router_id", "started_at", "id"],
            unique=False,
        )

    op.create_table(
        "router_snapshots",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("router_id", sa.Text(), nullable=False),
        sa.Column("cpu_load", sa.BigInteger(), nullable=False),
        sa.Column("uptime", sa.Text(), nullable=False),
        sa.Column("active_sessions", sa.BigInteger(), nullable=False),
        sa.Column("taken_at", sa.DateTime(), nullable=False),
        sa.Column("epoch_minute", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["router_id"], ["routers.id"], name=op.f("fk_router_snapshots_router_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_router_snapshots")),
    )
    with op.batch_alter_table("router_snapshots", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_router_snapshots_router_id_epoch_minute_cpu_load_active_sessions"),
            ["router_id", "epoch_minute", "cpu_load", "active_sessions"],
            unique=False,
        )

    op.create_table(
        "staff_positions",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("at", sa.DateTime(), nullable=False),
        sa.Column("mocked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_staff_positions_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_staff_positions")),
    )
    op.create_table(
        "subscribers",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("is_number_generated", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("odp", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("plan_id", sa.Text(), nullable=False),
        sa.Column("router_id", sa.Text(), nullable=True),
        sa.Column("ppp_username", sa.Text(), nullable=True),
        sa.Column("collector_id", sa.Text(), nullable=True),
        sa.Column("due_day", sa.BigInteger(), nullable=False),
        sa.Column("custom_price", sa.BigInteger(), nullable=True),
        sa.Column("billing_start_period", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "isolated",
                "terminated",
                name="subscriberstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "isolation_reason",
            sa.Enum("unpaid", "other", name="isolationreason", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["collector_id"], ["users.id"], name=op.f("fk_subscribers_collector_id")
        ),
        sa.ForeignKeyConstraint(["plan_id"], ["plans.id"], name=op.f("fk_subscribers_plan_id")),
        sa.ForeignKeyConstraint(
            ["router_id"], ["routers.id"], name=op.f("fk_subscribers_router_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscribers")),
        sa.UniqueConstraint("number", name=op.f("uq_subscribers_number")),
        sa.UniqueConstraint(
            "router_id", "ppp_username", name=op.f("uq_subscribers_router_id_ppp_username")
        ),
    )
    with op.batch_alter_table("subscribers", schema=None) as batch_op:
        batch_op.create_index(
            "ix_subscribers_list_all",
            [
                "normalized_name",
                "id",
                "status",
                "plan_id",
                "router_id",
                "area",
                "collector_id",
                "search_text",
            ],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NULL"),
            postgresql_where=sa.text("deleted_at IS NULL"),
        )
        batch_op.create_index(
            "ix_subscribers_list_area",
            ["area", "normalized_name", "id", "status", "plan_id", "router_id", "collector_id"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NULL"),
            postgresql_where=sa.text("deleted_at IS NULL"),
        )
        batch_op.create_index(
            "ix_subscribers_list_collector_id",
            ["collector_id", "normalized_name", "id", "status", "plan_id", "router_id", "area"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NULL"),
            postgresql_where=sa.text("deleted_at IS NULL"),
        )
        batch_op.create_index(
            "ix_subscribers_list_incomplete",
            ["normalized_name", "id", "status", "plan_id", "router_id", "area", "collector_id"],
            unique=False,
            sqlite_where=sa.text(
                "deleted_at IS NULL AND (phone = '' OR address = '' OR lat IS NULL)"
            ),
            postgresql_where=sa.text(
                "deleted_at IS NULL AND (phone = '' OR address = '' OR lat IS NULL)"
            ),
        )
        batch_op.create_index(
            "ix_subscribers_list_plan_id",
            ["plan_id", "normalized_name", "id", "status", "router_id", "area", "collector_id"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NULL"),
            postgresql_where=sa.text("deleted_at IS NULL"),
        )
        batch_op.create_index(
            "ix_subscribers_list_router_id",
            ["router_id", "normalized_name", "id", "status", "plan_id", "area", "collector_id"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NULL"),
            postgresql_where=sa.text("deleted_at IS NULL"),
        )
        batch_op.create_index(
            "ix_subscribers_list_status",
            [
                "status",
                "normalized_name",
                "id",
                "plan_id",
                "router_id",
                "area",
                "collector_id",
                "search_text",
            ],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NULL"),
            postgresql_where=sa.text("deleted_at IS NULL"),
        )
        batch_op.create_index(
            "ix_subscribers_search",
            ["id", "deleted_at", "normalized_name", "search_text"],
            unique=False,
        )

    op.create_table(
        "uploads",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("uploaded_by", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["uploaded_by"], ["users.id"], name=op.f("fk_uploads_uploaded_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
        sa.UniqueConstraint("url", name=op.f("uq_uploads_url")),
    )
    op.create_table(
        "collection_visits",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("subscriber_id", sa.Text(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum("not_home", "promised", name="visitoutcome", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("promised_date", sa.Date(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("visited_by", sa.Text(), nullable=False),
        sa.Column("visited_at", sa.DateTime(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["subscriber_id"], ["subscribers.id"], name=op.f("fk_collection_visits_subscriber_id")
        ),
        sa.ForeignKeyConstraint(
            ["visited_by"], ["users.id"], name=op.f("fk_collection_visits_visited_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_collection_visits")),
    )
    with op.batch_alter_table("collection_visits", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_collection_visits_subscriber_id_visited_at_id"),
            ["subscriber_id", "visited_at", "id"],
            unique=False,
        )

    op.create_table(
        "former_subscriber_numbers",
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("subscriber_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["subscriber_id"],
            ["subscribers.id"],
            name=op.f("fk_former_subscriber_numbers_subscriber_id"),
        ),
        sa.PrimaryKeyConstraint("number", name=op.f("pk_former_subscriber_numbers")),
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("subscriber_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "monthly",
                "installation",
                "arrears",
                "other",
                name="invoicekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("period", sa.Text(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("paid_total", sa.BigInteger(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "unpaid",
                "partial",
                "paid",
                "void",
                name="invoicestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("collector_id", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), server_default="", nullable=False),
        sa.Column("is_imported", sa.Boolean(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("paid_at", sa.DateTime(), nullable=True),
        sa.Column("reminded_at", sa.DateTime(), nullable=True),
        sa.Column("voided_at", sa.DateTime(), nullable=True),
        sa.Column("voided_by", sa.Text(), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "paid_total BETWEEN 0 AND amount", name=op.f("ck_invoices_paid_total_within_amount")
        ),
        sa.ForeignKeyConstraint(
            ["collector_id"], ["users.id"], name=op.f("fk_invoices_collector_id")
        ),
        sa.ForeignKeyConstraint(
            ["subscriber_id"], ["subscribers.id"], name=op.f("fk_invoices_subscriber_id")
        ),
        sa.ForeignKeyConstraint(["voided_by"], ["users.id"], name=op.f("fk_invoices_voided_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
    )
    with op.batch_alter_table("invoices", schema=None) as batch_op:
        batch_op.create_index(
            "ix_invoices_collector",
            ["collector_id", "status", "period", "id", "subscriber_id"],
            unique=False,
        )
        batch_op.create_index(
            "ix_invoices_status",
            ["status", "period", "id", "due_date", "amount", "paid_total"],
            unique=False,
        )
        batch_op.create_index(
            "ix_invoices_subscriber",
            ["subscriber_id", "status", "amount", "paid_total", "collector_id"],
            unique=False,
        )
        batch_op.create_index(
            "uq_invoices_imported",
            ["subscriber_id"],
            unique=True,
            sqlite_where=sa.text("is_imported"),
            postgresql_where=sa.text("is_imported"),
        )
        batch_op.create_index(
            "uq_invoices_monthly",
            ["period", "subscriber_id"],
            unique=True,
            sqlite_where=sa.text("kind = 'monthly'"),
            postgresql_where=sa.text("kind = 'monthly'"),
        )

    op.create_table(
        "isolation_policies",
        sa.Column("subscriber_id", sa.Text(), nullable=False),
        sa.Column("is_exempt", sa.Boolean(), nullable=False),
        sa.Column("deferred_until", sa.Date(), nullable=True),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["subscriber_id"], ["subscribers.id"], name=op.f("fk_isolation_policies_subscriber_id")
        ),
        sa.PrimaryKeyConstraint("subscriber_id", name=op.f("pk_isolation_policies")),
    )
    op.create_table(
        "secret_write_intents",
        sa.Column("subscriber_id", sa.Text(), nullable=False),
        sa.Column("previous_status", sa.Text(), nullable=False),
        sa.Column("was_disabled", sa.Boolean(), nullable=False),
        sa.Column("is_rollback_started", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("router_id", sa.Text(), nullable=False),
        sa.Column("ppp_username", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["router_id"], ["routers.id"], name=op.f("fk_secret_write_intents_router_id")
        ),
        sa.ForeignKeyConstraint(
            ["subscriber_id"],
            ["subscribers.id"],
            name=op.f("fk_secret_write_intents_subscriber_id"),
        ),
        sa.PrimaryKeyConstraint("router_id", "ppp_username", name=op.f("pk_secret_write_intents")),
    )
    op.create_table(
        "subscriber_events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("subscriber_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "created",
                "imported",
                "updated",
                "pin_corrected",
                "deleted",
                "terminated",
                "reactivated",
                "isolated",
                "restored",
                "secret_created",
                "profile_changed",
                "router_corrected",
                name="subscribereventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Text(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("changes", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("captured_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_subscriber_events_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["subscriber_id"], ["subscribers.id"], name=op.f("fk_subscriber_events_subscriber_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriber_events")),
    )
    with op.batch_alter_table("subscriber_events", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_subscriber_events_subscriber_id_created_at_id"),
            ["subscriber_id", "created_at", "id"],
            unique=False,
        )

    op.create_table(
        "tickets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("number", sa.BigInteger(), nullable=False),
        sa.Column("subscriber_id", sa.Text(), nullable=True),
        sa.Column("router_id", sa.Text(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "maintenance",
                "installation",
                "complaint",
                name="tickettype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "priority",
            sa.Enum("low", "normal", "high", name="ticketpriority", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "assigned",
                "on_the_way",
                "in_progress",
                "resolved",
                "closed",
                "cancelled",
                name="ticketstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("assignee_id", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(), nullable=True),
        sa.Column("status_changed_at", sa.DateTime(), nullable=True),
        sa.Column("assigned_at", sa.DateTime(), nullable=True),
        sa.Column("seen_at", sa.DateTime(), nullable=True),
        sa.Column("time_to_arrive_sec", sa.BigInteger(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(), nullable=True),
        sa.Column("time_to_resolve_sec", sa.BigInteger(), nullable=True),
        sa.Column("resolution_note", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_tickets_assignee_id")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_tickets_created_by")),
        sa.ForeignKeyConstraint(["router_id"], ["routers.id"], name=op.f("fk_tickets_router_id")),
        sa.ForeignKeyConstraint(
            ["subscriber_id"], ["subscribers.id"], name=op.f("fk_tickets_subscriber_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
        sa.UniqueConstraint("number", name=op.f("uq_tickets_number")),
    )
    with op.batch_alter_table("tickets", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_tickets_assignee_id_created_at_id"),
            ["assignee_id", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_tickets_assignee_id_status_created_at_id"),
            ["assignee_id", "status", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_tickets_assignee_id_subscriber_id"),
            ["assignee_id", "subscriber_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_tickets_created_at_id"), ["created_at", "id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_tickets_created_by_created_at_id"),
            ["created_by", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_tickets_resolved_at_created_at_assignee_id"),
            ["resolved_at", "created_at", "assignee_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_tickets_router_id_created_at_id"),
            ["router_id", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_tickets_scheduled_at_id"), ["scheduled_at", "id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_tickets_status_created_at_id"),
            ["status", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_tickets_status_updated_at_created_at"),
            ["status", "updated_at", "created_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_tickets_subscriber_id_created_at_id"),
            ["subscriber_id", "created_at", "id"],
            unique=False,
        )

    op.create_table(
        "location_pings",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("device_time_ms", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("at", sa.DateTime(), nullable=False),
        sa.Column("received_at", sa.DateTime(), nullable=False),
        sa.Column("mocked", sa.Boolean(), nullable=False),
        sa.Column("ticket_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_location_pings_ticket_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_location_pings_user_id")),
        sa.PrimaryKeyConstraint("user_id", "device_time_ms", name=op.f("pk_location_pings")),
    )
    with op.batch_alter_table("location_pings", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_location_pings_user_id_at"), ["user_id", "at"], unique=False
        )

    op.create_table(
        "ticket_events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("ticket_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "created",
                "updated",
                "assigned",
                "unassigned",
                "status_changed",
                "handed_back",
                "reopened",
                "note_added",
                "photo_added",
                "photo_removed",
                name="ticketeventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "assigned",
                "on_the_way",
                "in_progress",
                "resolved",
                "closed",
                "cancelled",
                name="ticketstatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("assignee_id", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("changes", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("received_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_ticket_events_actor_id")),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_ticket_events_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_ticket_events_ticket_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_events")),
    )
    with op.batch_alter_table("ticket_events", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_ticket_events_kind_created_at_ticket_id"),
            ["kind", "created_at", "ticket_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_ticket_events_ticket_id_created_at_id"),
            ["ticket_id", "created_at", "id"],
            unique=False,
        )

    op.create_table(
        "ticket_photos",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("ticket_id", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("added_by", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("removed_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(["added_by"], ["users.id"], name=op.f("fk_ticket_photos_added_by")),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_ticket_photos_ticket_id")
        ),
        sa.ForeignKeyConstraint(["url"], ["uploads.url"], name=op.f("fk_ticket_photos_url")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_photos")),
    )
    with op.batch_alter_table("ticket_photos", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_ticket_photos_ticket_id"), ["ticket_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_ticket_photos_url"), ["url"], unique=False)

    op.create_table(
        "ticket_terms",
        sa.Column("ticket_id", sa.Text(), nullable=False),
        sa.Column("term", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_ticket_terms_ticket_id")
        ),
        sa.PrimaryKeyConstraint("ticket_id", "term", name=op.f("pk_ticket_terms")),
    )
    with op.batch_alter_table("ticket_terms", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_ticket_terms_term_ticket_id"), ["term", "ticket_id"], unique=False
        )

    op.create_table(
        "unapplied_payments",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("invoice_id", sa.Text(), nullable=True),
        sa.Column("subscriber_id", sa.Text(), nullable=True),
        sa.Column("payer_name", sa.Text(), nullable=False),
        sa.Column("refusal_code", sa.Text(), nullable=False),
        sa.Column("remaining_amount", sa.BigInteger(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("cash", "transfer", name="paymentmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("proof_url", sa.Text(), nullable=True),
        sa.Column("collected_by", sa.Text(), nullable=False),
        sa.Column("collected_at", sa.DateTime(), nullable=False),
        sa.Column("is_collector_cash", sa.Boolean(), nullable=False),
        sa.Column("recorded_by", sa.Text(), nullable=True),
        sa.Column("recorded_at", sa.DateTime(), nullable=True),
        sa.Column("payment_key", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "remaining_amount BETWEEN 0 AND amount",
            name=op.f("ck_unapplied_payments_remaining_within_amount"),
        ),
        sa.ForeignKeyConstraint(
            ["collected_by"], ["users.id"], name=op.f("fk_unapplied_payments_collected_by")
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_unapplied_payments_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["recorded_by"], ["users.id"], name=op.f("fk_unapplied_payments_recorded_by")
        ),
        sa.ForeignKeyConstraint(
            ["subscriber_id"], ["subscribers.id"], name=op.f("fk_unapplied_payments_subscriber_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unapplied_payments")),
    )
    with op.batch_alter_table("unapplied_payments", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_unapplied_payments_collected_at_id"),
            ["collected_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_unapplied_payments_collected_by_collected_at"),
            ["collected_by", "collected_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_unapplied_payments_payment_key_recorded_by"),
            ["payment_key", "recorded_by"],
            unique=True,
        )
        batch_op.create_index(
            batch_op.f("ix_unapplied_payments_remaining_amount"), ["remaining_amount"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_unapplied_payments_subscriber_id"), ["subscriber_id"], unique=False
        )

    op.create_table(
        "payments",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("invoice_id", sa.Text(), nullable=False),
        sa.Column("receipt_no", sa.Text(), nullable=False),
        sa.Column("balance_after", sa.BigInteger(), nullable=False),
        sa.Column("unapplied_payment_id", sa.Text(), nullable=True),
        sa.Column("verified_at", sa.DateTime(), nullable=True),
        sa.Column("verified_by", sa.Text(), nullable=True),
        sa.Column("reversed_at", sa.DateTime(), nullable=True),
        sa.Column("reversed_by", sa.Text(), nullable=True),
        sa.Column("reversal_reason", sa.Text(), nullable=True),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("cash", "transfer", name="paymentmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("proof_url", sa.Text(), nullable=True),
        sa.Column("collected_by", sa.Text(), nullable=False),
        sa.Column("collected_at", sa.DateTime(), nullable=False),
        sa.Column("is_collector_cash", sa.Boolean(), nullable=False),
        sa.Column("recorded_by", sa.Text(), nullable=True),
        sa.Column("recorded_at", sa.DateTime(), nullable=True),
        sa.Column("payment_key", sa.Text(), nullable=True),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payments_amount_positive")),
        sa.ForeignKeyConstraint(
            ["collected_by"], ["users.id"], name=op.f("fk_payments_collected_by")
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_payments_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["recorded_by"], ["users.id"], name=op.f("fk_payments_recorded_by")
        ),
        sa.ForeignKeyConstraint(
            ["reversed_by"], ["users.id"], name=op.f("fk_payments_reversed_by")
        ),
        sa.ForeignKeyConstraint(
            ["unapplied_payment_id"],
            ["unapplied_payments.id"],
            name=op.f("fk_payments_unapplied_payment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["verified_by"], ["users.id"], name=op.f("fk_payments_verified_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint("receipt_no", name=op.f("uq_payments_receipt_no")),
    )
    with op.batch_alter_table("payments", schema=None) as batch_op:
        batch_op.create_index(
            "ix_payments_collected_at",
            ["collected_at", "id", "reversed_at", "collected_by", "method", "amount"],
            unique=False,
        )
        batch_op.create_index(
            "ix_payments_collected_by", ["collected_by", "collected_at", "id"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_payments_invoice_id"), ["invoice_id"], unique=False)
        batch_op.create_index(
            "ix_payments_proof_url",
            ["proof_url"],
            unique=False,
            sqlite_where=sa.text("proof_url IS NOT NULL"),
            postgresql_where=sa.text("proof_url IS NOT NULL"),
        )
        batch_op.create_index(
            "ix_payments_unapplied_payment_id",
            ["unapplied_payment_id"],
            unique=False,
            sqlite_where=sa.text("unapplied_payment_id IS NOT NULL"),
            postgresql_where=sa.text("unapplied_payment_id IS NOT NULL"),
        )
        batch_op.create_index(
            "ix_payments_unverified",
            ["collected_at", "id"],
            unique=False,
            sqlite_where=sa.text(
                "method = 'transfer' AND verified_at IS NULL AND reversed_at IS NULL"
            ),
            postgresql_where=sa.text(
                "method = 'transfer' AND verified_at IS NULL AND reversed_at IS NULL"
            ),
        )
        batch_op.create_index(
            "uq_payments_payment_key",
            ["payment_key", "recorded_by"],
            unique=True,
            sqlite_where=sa.text("payment_key IS NOT NULL"),
            postgresql_where=sa.text("payment_key IS NOT NULL"),
        )

    op.create_table(
        "refunds",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("unapplied_payment_id", sa.Text(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("collector", "office", name="refundsource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("refunded_by", sa.Text(), nullable=False),
        sa.Column("refunded_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["refunded_by"], ["users.id"], name=op.f("fk_refunds_refunded_by")),
        sa.ForeignKeyConstraint(
            ["unapplied_payment_id"],
            ["unapplied_payments.id"],
            name=op.f("fk_refunds_unapplied_payment_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
    )
    with op.batch_alter_table("refunds", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_refunds_unapplied_payment_id"), ["unapplied_payment_id"], unique=False
        )

    op.create_table(
        "restore_requests",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("subscriber_id", sa.Text(), nullable=False),
        sa.Column("invoice_id", sa.Text(), nullable=False),
        sa.Column("payment_id", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "done", "cancelled", name="restorestatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("requested_at", sa.DateTime(), nullable=False),
        sa.Column("last_attempted_at", sa.DateTime(), nullable=True),
        sa.Column("last_error_code", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_restore_requests_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_restore_requests_payment_id")
        ),
        sa.ForeignKeyConstraint(
            ["subscriber_id"], ["subscribers.id"], name=op.f("fk_restore_requests_subscriber_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_restore_requests")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_restore_requests_payment_id")),
    )
    with op.batch_alter_table("restore_requests", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_restore_requests_status_subscriber_id"),
            ["status", "subscriber_id"],
            unique=False,
        )

    op.execute("INSERT INTO company_settings (id) VALUES ('company')")
