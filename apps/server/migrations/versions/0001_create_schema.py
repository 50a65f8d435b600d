"""Create schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "terms_accepted_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "signed_in",
                "password_changed",
                "data_exported",
                "deletion_requested",
                "account_purged",
                "staff_created",
                "licence_viewed",
                "verification_approved",
                "verification_rejected",
                "verification_revoked",
                "report_viewed",
                "report_dismissed",
                "content_hidden",
                "user_suspended",
                "user_restored",
                "ticket_answered",
                "ticket_closed",
                "organization_created",
                "organization_updated",
                "organization_admin_added",
                "organization_admin_removed",
                "group_owner_assigned",
                "legal_hold_set",
                "legal_hold_released",
                "cases_listed",
                "case_viewed",
                "case_file_viewed",
                "case_created",
                "case_updated",
                "case_deleted",
                "cases_exported",
                "cases_imported",
                "case_import_undone",
                "case_review_requested",
                "case_review_withdrawn",
                "case_signed_off",
                "case_returned",
                name="auditaction",
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(
        op.f("ix_audit_events_action_created_at_id"),
        "audit_events",
        ["action", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_actor_id_created_at_id"),
        "audit_events",
        ["actor_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_audit_events_created_at_id"), "audit_events", ["created_at", "id"], unique=False)
    op.create_table(
        "diagnosis_codes",
        sa.Column("code", sa.Text(collation="C"), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_diagnosis_codes")),
    )
    op.create_table(
        "email_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("registration", "password_reset", "staff_login", name="codepurpose"),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", "purpose", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("hospital", "university", "society", "other", name="organizationtype"),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column("logo_key", sa.Uuid(), nullable=True),
        sa.Column("member_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
    )
    op.create_table(
        "search_tokens",
        sa.Column(
            "target_type", sa.Enum("user", "group", "organization", name="searchtargettype"), nullable=False
        ),
        sa.Column("token", sa.Text(collation="C"), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("target_type", "token", "target_id", name=op.f("pk_search_tokens")),
    )
    op.create_index(
        op.f("ix_search_tokens_target_id_token"), "search_tokens", ["target_id", "token"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("auth_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("supporter", "provider", name="userrole"), nullable=True),
        sa.Column(
            "verification",
            sa.Enum("none", "pending", "verified", "rejected", name="verificationstatus"),
            server_default="none",
            nullable=False,
        ),
        sa.Column("is_staff", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("display_name", sa.Text(), server_default="", nullable=False),
        sa.Column("headline", sa.Text(), server_default="", nullable=False),
        sa.Column("specialty", sa.Text(), server_default="", nullable=False),
        sa.Column("bio", sa.Text(), server_default="", nullable=False),
        sa.Column("photo_key", sa.Uuid(), nullable=True),
        sa.Column("timezone", sa.Text(), server_default="UTC", nullable=False),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("languages", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("is_open_to_mentoring", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "theme",
            sa.Enum("system", "light", "dark", name="themepreference"),
            server_default="system",
            nullable=False,
        ),
        sa.Column("is_message_push_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("is_reminder_push_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("is_session_email_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("follower_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("following_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "verification = 'none' OR role = 'provider'", name=op.f("ck_users_verification_role")
        ),
        sa.ForeignKeyConstraint(
            ["auth_id"], ["accounts.id"], name=op.f("fk_users_auth_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
    )
    op.create_index(
        op.f("ix_users_country_display_name_id"),
        "users",
        ["country", "display_name", "id"],
        unique=False,
        postgresql_where=sa.text("is_open_to_mentoring"),
    )
    op.create_index(
        op.f("ix_users_deletion_requested_at"),
        "users",
        ["deletion_requested_at"],
        unique=False,
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL"),
    )
    op.create_index(
        "ix_users_mentors",
        "users",
        ["display_name", "id"],
        unique=False,
        postgresql_where=sa.text("is_open_to_mentoring"),
    )
    op.create_index(
        op.f("ix_users_suspended_at"),
        "users",
        ["suspended_at"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_kind", sa.Enum("phone", "browser", name="clientkind"), nullable=False),
        sa.Column("device_name", sa.Text(), server_default="", nullable=False),
        sa.Column("refresh_generation", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column(
            "last_refreshed_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "calendar_events",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), server_default="", nullable=False),
        sa.CheckConstraint("duration_min BETWEEN 15 AND 1440", name=op.f("ck_calendar_events_duration")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_calendar_events_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_events")),
    )
    op.create_index(
        op.f("ix_calendar_events_owner_id_start_at"),
        "calendar_events",
        ["owner_id", "start_at"],
        unique=False,
    )
    op.create_table(
        "case_logs",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("procedure", sa.Text(), nullable=False),
        sa.Column(
            "lowercase_procedure", sa.Text(), sa.Computed("lower(procedure)", persisted=True), nullable=False
        ),
        sa.Column("diagnosis_code", sa.Text(), nullable=True),
        sa.Column("role", sa.Enum("primary", "assistant", "observer", name="caserole"), nullable=False),
        sa.Column(
            "outcome", sa.Enum("uncomplicated", "complication", "other", name="caseoutcome"), nullable=True
        ),
        sa.Column(
            "supervision_level",
            sa.Enum(
                "supervisor_scrubbed",
                "supervisor_unscrubbed",
                "independent",
                "teaching",
                name="supervisionlevel",
            ),
            nullable=True,
        ),
        sa.Column("supervisor", sa.Text(), server_default="", nullable=False),
        sa.Column("hospital", sa.Text(), server_default="", nullable=False),
        sa.Column("encrypted_notes", sa.LargeBinary(), nullable=False),
        sa.Column("media", postgresql.JSONB(), server_default="[]", nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=True),
        sa.Column("import_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_case_logs_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_case_logs")),
        sa.UniqueConstraint("owner_id", "client_id", name=op.f("uq_case_logs_owner_id_client_id")),
        sa.UniqueConstraint("owner_id", "import_key", name=op.f("uq_case_logs_owner_id_import_key")),
    )
    op.create_index(
        op.f("ix_case_logs_import_id"),
        "case_logs",
        ["import_id"],
        unique=False,
        postgresql_where=sa.text("import_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_case_logs_owner_id_date_created_at_id"),
        "case_logs",
        ["owner_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_case_logs_owner_id_lowercase_procedure"),
        "case_logs",
        ["owner_id", "lowercase_procedure"],
        unique=False,
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("kind", sa.Enum("direct", "group", name="conversationkind"), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("pair_key", sa.Uuid(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'direct') = (pair_key IS NOT NULL)", name=op.f("ck_conversations_direct_pair_key")
        ),
        sa.CheckConstraint(
            "(kind = 'group') = (title IS NOT NULL)", name=op.f("ck_conversations_group_title")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_conversations_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("pair_key", name=op.f("uq_conversations_pair_key")),
    )
    op.create_index(op.f("ix_conversations_owner_id"), "conversations", ["owner_id"], unique=False)
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followee_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.CheckConstraint("follower_id <> followee_id", name=op.f("ck_follows_distinct_users")),
        sa.ForeignKeyConstraint(
            ["followee_id"], ["users.id"], name=op.f("fk_follows_followee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["follower_id"], ["users.id"], name=op.f("fk_follows_follower_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("follower_id", "followee_id", name=op.f("pk_follows")),
    )
    op.create_index(
        op.f("ix_follows_followee_id_created_at_follower_id"),
        "follows",
        ["followee_id", "created_at", "follower_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_follows_follower_id_created_at_followee_id"),
        "follows",
        ["follower_id", "created_at", "followee_id"],
        unique=False,
    )
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column("visibility", sa.Enum("public", "private", name="groupvisibility"), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("member_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_groups_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
    )
    op.create_index(op.f("ix_groups_member_count_id"), "groups", ["member_count", "id"], unique=False)
    op.create_index(op.f("ix_groups_owner_id"), "groups", ["owner_id"], unique=False)
    op.create_table(
        "legal_holds",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_legal_holds_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_legal_holds")),
        sa.UniqueConstraint("user_id", name=op.f("uq_legal_holds_user_id")),
    )
    op.create_table(
        "logbook_imports",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("case_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_logbook_imports_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logbook_imports")),
    )
    op.create_index(
        op.f("ix_logbook_imports_owner_id_created_at_id"),
        "logbook_imports",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "media_files",
        sa.Column("key", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Enum("image", "pdf", name="mediakind"), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column(
            "record_type",
            sa.Enum(
                "user",
                "post",
                "organization",
                "verification_request",
                "support_ticket",
                "message",
                "case_log",
                name="mediarecordtype",
            ),
            nullable=True,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("purge_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(record_type IS NULL) = (record_id IS NULL)", name=op.f("ck_media_files_complete_record")
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_media_files_uploader_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media_files")),
    )
    op.create_index(
        op.f("ix_media_files_purge_at"),
        "media_files",
        ["purge_at"],
        unique=False,
        postgresql_where=sa.text("purge_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_media_files_record_id"), "media_files", ["record_id"], unique=False)
    op.create_index(op.f("ix_media_files_uploader_id"), "media_files", ["uploader_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "user_followed",
                "post_commented",
                "group_join_requested",
                "group_join_approved",
                "verification_approved",
                "verification_rejected",
                "verification_revoked",
                "ticket_answered",
                "session_invited",
                "session_changed",
                "session_cancelled",
                "case_review_requested",
                "case_commented",
                "case_signed_off",
                "case_returned",
                name="notificationkind",
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(op.f("ix_notifications_target_id"), "notifications", ["target_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_user_id_actor_id"),
        "notifications",
        ["user_id", "actor_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "organization_memberships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("member", "admin", name="organizationrole"),
            server_default="member",
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_organization_memberships_organization_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_organization_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "organization_id", name=op.f("pk_organization_memberships")),
    )
    op.create_index(
        op.f("ix_organization_memberships_organization_id_role"),
        "organization_memberships",
        ["organization_id", "role"],
        unique=False,
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_type", sa.Enum("profile", "group", "organization", name="posttargettype"), nullable=False
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("media", postgresql.JSONB(), server_default="[]", nullable=False),
        sa.Column("is_clinical", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("like_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("comment_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "author_id IS NOT NULL OR target_type = 'organization'", name=op.f("ck_posts_author_present")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_posts_author_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint("author_id", "client_id", name=op.f("uq_posts_author_id_client_id")),
    )
    op.create_index(
        op.f("ix_posts_target_id_created_at_id"),
        "posts",
        ["target_id", "created_at", "id"],
        unique=False,
        postgresql_include=["author_id", "target_type", "is_clinical", "hidden"],
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("post", "comment", "message", "user", "group", name="reporttargettype"),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "patient_identifiers",
                "harassment",
                "unsafe_advice",
                "impersonation",
                "spam",
                "other",
                name="reportreason",
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "priority",
            sa.Integer(),
            sa.Computed(
                "CASE WHEN reason = 'patient_identifiers'::reportreason THEN 0 ELSE 1 END", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("decision", sa.Enum("dismiss", "hide", "suspend", name="reportdecision"), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(decision IS NULL) = (decided_at IS NULL)", name=op.f("ck_reports_complete_decision")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_reports_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_author_id"), "reports", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_reports_decided_at_id"),
        "reports",
        ["decided_at", "id"],
        unique=False,
        postgresql_where=sa.text("decided_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_reports_priority_created_at_id"),
        "reports",
        ["priority", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("decided_at IS NULL"),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        op.f("ix_reports_target_id_reporter_id"),
        "reports",
        ["target_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("decided_at IS NULL"),
    )
    op.create_table(
        "support_tickets",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Enum("issue", "suggestion", "help", name="tickettype"), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("media", postgresql.JSONB(), server_default="[]", nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "answered", "closed", name="ticketstatus"),
            server_default="open",
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_support_tickets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_tickets")),
        sa.UniqueConstraint("user_id", "client_id", name=op.f("uq_support_tickets_user_id_client_id")),
    )
    op.create_index(
        op.f("ix_support_tickets_status_status_changed_at_id"),
        "support_tickets",
        ["status", "status_changed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_tickets_user_id_status_changed_at_id"),
        "support_tickets",
        ["user_id", "status_changed_at", "id"],
        unique=False,
    )
    op.create_table(
        "verification_requests",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("legal_name", sa.Text(), nullable=False),
        sa.Column(
            "profession",
            sa.Enum(
                "surgeon",
                "anaesthetist",
                "physician",
                "clinical_officer",
                "nurse",
                "midwife",
                "trainee",
                "other",
                name="profession",
            ),
            nullable=False,
        ),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("specialty", sa.Text(), nullable=False),
        sa.Column("npi", sa.Text(), nullable=True),
        sa.Column("licence_number", sa.Text(), nullable=True),
        sa.Column("normalized_licence_number", sa.Text(), nullable=True),
        sa.Column("media", postgresql.JSONB(), nullable=False),
        sa.Column("registry_match", sa.Boolean(), nullable=True),
        sa.Column(
            "registry_status",
            sa.Enum("active", "organization", "deactivated", "not_found", name="npistatus"),
            nullable=True,
        ),
        sa.Column("registry_name", sa.Text(), nullable=True),
        sa.Column("registry_specialty", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "verified", "rejected", name="verificationrequeststatus"),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("is_revoked", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'pending') = (reviewed_at IS NULL)", name=op.f("ck_verification_requests_review_time")
        ),
        sa.CheckConstraint(
            "(status = 'rejected') = (reason IS NOT NULL)",
            name=op.f("ck_verification_requests_rejection_reason"),
        ),
        sa.CheckConstraint(
            "npi IS NOT NULL OR licence_number IS NOT NULL",
            name=op.f("ck_verification_requests_number_present"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_verification_requests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_requests")),
    )
    op.create_index(
        "ix_verification_requests_legal_name_words",
        "verification_requests",
        [sa.literal_column("to_tsvector('simple'::regconfig, legal_name)")],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_verification_requests_normalized_licence_number"),
        "verification_requests",
        ["normalized_licence_number"],
        unique=False,
    )
    op.create_index(op.f("ix_verification_requests_npi"), "verification_requests", ["npi"], unique=False)
    op.create_index(
        op.f("ix_verification_requests_status_created_at_id"),
        "verification_requests",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_verification_requests_status_reviewed_at_id"),
        "verification_requests",
        ["status", "reviewed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_verification_requests_user_id"),
        "verification_requests",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'rejected'"),
    )
    op.create_index(
        op.f("ix_verification_requests_user_id_created_at"),
        "verification_requests",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "case_comments",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_text", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_case_comments_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["case_id"], ["case_logs.id"], name=op.f("fk_case_comments_case_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["users.id"], name=op.f("fk_case_comments_reviewer_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_case_comments")),
        sa.UniqueConstraint(
            "author_id", "case_id", "client_id", name=op.f("uq_case_comments_author_id_case_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_case_comments_case_id_created_at_id"),
        "case_comments",
        ["case_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_case_comments_reviewer_id"), "case_comments", ["reviewer_id"], unique=False)
    op.create_table(
        "case_reviews",
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status", sa.Enum("requested", "signed_off", "returned", name="casereviewstatus"), nullable=False
        ),
        sa.Column("has_access", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column(
            "requested_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'requested') = (decided_at IS NULL)", name=op.f("ck_case_reviews_decision_time")
        ),
        sa.CheckConstraint("has_access OR status = 'signed_off'", name=op.f("ck_case_reviews_access_status")),
        sa.ForeignKeyConstraint(
            ["case_id"], ["case_logs.id"], name=op.f("fk_case_reviews_case_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["users.id"], name=op.f("fk_case_reviews_reviewer_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("case_id", name=op.f("pk_case_reviews")),
    )
    op.create_index(
        op.f("ix_case_reviews_reviewer_id_status_requested_at_case_id"),
        "case_reviews",
        ["reviewer_id", "status", "requested_at", "case_id"],
        unique=False,
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_comments_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint("author_id", "client_id", name=op.f("uq_comments_author_id_client_id")),
    )
    op.create_index(
        op.f("ix_comments_post_id_created_at_id"), "comments", ["post_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "conversation_members",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_members_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_conversation_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_conversation_members")),
    )
    op.create_index(
        op.f("ix_conversation_members_user_id"), "conversation_members", ["user_id"], unique=False
    )
    op.create_table(
        "device_tokens",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Enum("ios", "android", name="deviceplatform"), nullable=False),
        sa.Column("endpoint_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_tokens")),
        sa.UniqueConstraint("auth_session_id", name=op.f("uq_device_tokens_auth_session_id")),
        sa.UniqueConstraint("token", name=op.f("uq_device_tokens_token")),
    )
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "group_memberships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role", sa.Enum("member", "manager", name="grouprole"), server_default="member", nullable=False
        ),
        sa.Column("status", sa.Enum("active", "requested", name="membershipstatus"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_group_memberships_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_group_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "group_id", name=op.f("pk_group_memberships")),
    )
    op.create_index(
        op.f("ix_group_memberships_group_id_status_role_created_at_user_id"),
        "group_memberships",
        ["group_id", "status", "role", "created_at", "user_id"],
        unique=False,
    )
    op.create_table(
        "group_removals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_group_removals_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_group_removals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "group_id", name=op.f("pk_group_removals")),
    )
    op.create_index(op.f("ix_group_removals_group_id"), "group_removals", ["group_id"], unique=False)
    op.create_table(
        "held_cases",
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("legal_hold_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["case_id"], ["case_logs.id"], name=op.f("fk_held_cases_case_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["legal_hold_id"], ["legal_holds.id"], name=op.f("fk_held_cases_legal_hold_id")
        ),
        sa.PrimaryKeyConstraint("case_id", name=op.f("pk_held_cases")),
    )
    op.create_index(op.f("ix_held_cases_legal_hold_id"), "held_cases", ["legal_hold_id"], unique=False)
    op.create_table(
        "likes",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_likes_post_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_likes_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_likes")),
    )
    op.create_index(op.f("ix_likes_user_id"), "likes", ["user_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("encrypted_text", sa.LargeBinary(), nullable=True),
        sa.Column("media", postgresql.JSONB(), server_default="[]", nullable=False),
        sa.Column("is_removed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("conversation_id", "sent_at", name=op.f("uq_messages_conversation_id_sent_at")),
        sa.UniqueConstraint(
            "conversation_id", "updated_at", name=op.f("uq_messages_conversation_id_updated_at")
        ),
        sa.UniqueConstraint(
            "sender_id",
            "conversation_id",
            "client_id",
            name=op.f("uq_messages_sender_id_conversation_id_client_id"),
        ),
    )
    op.create_table(
        "surgical_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("host_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("procedure", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("scheduled", "live", "ended", "cancelled", name="sessionstatus"),
            server_default="scheduled",
            nullable=False,
        ),
        sa.Column("channel_name", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.CheckConstraint("duration_min BETWEEN 15 AND 480", name=op.f("ck_surgical_sessions_duration")),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_surgical_sessions_group_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["host_id"], ["users.id"], name=op.f("fk_surgical_sessions_host_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_surgical_sessions")),
        sa.UniqueConstraint("channel_name", name=op.f("uq_surgical_sessions_channel_name")),
    )
    op.create_index(
        op.f("ix_surgical_sessions_group_id_start_at"),
        "surgical_sessions",
        ["group_id", "start_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_surgical_sessions_host_id_start_at"),
        "surgical_sessions",
        ["host_id", "start_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_surgical_sessions_start_at"),
        "surgical_sessions",
        ["start_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('scheduled', 'live')"),
    )
    op.create_table(
        "ticket_replies",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("author_role", sa.Enum("user", "staff", name="ticketauthorrole"), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["ticket_id"],
            ["support_tickets.id"],
            name=op.f("fk_ticket_replies_ticket_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_replies")),
        sa.UniqueConstraint("ticket_id", "client_id", name=op.f("uq_ticket_replies_ticket_id_client_id")),
    )
    op.create_table(
        "pending_pushes",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("device_token_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("message", "session_reminder", name="pushkind"), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "next_attempt_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["device_token_id"],
            ["device_tokens.id"],
            name=op.f("fk_pending_pushes_device_token_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_pending_pushes_sender_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_pushes")),
    )
    op.create_index(
        op.f("ix_pending_pushes_device_token_id"), "pending_pushes", ["device_token_id"], unique=False
    )
    op.create_index(
        op.f("ix_pending_pushes_next_attempt_at"), "pending_pushes", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_pending_pushes_sender_id"), "pending_pushes", ["sender_id"], unique=False)
    op.create_table(
        "rooms",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("last_occupied_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_closed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["surgical_sessions.id"], name=op.f("fk_rooms_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_rooms")),
    )
    op.create_table(
        "session_invites",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "response",
            sa.Enum("pending", "accepted", "declined", name="inviteresponse"),
            server_default="pending",
            nullable=False,
        ),
        sa.Column("is_self_added", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["surgical_sessions.id"],
            name=op.f("fk_session_invites_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_session_invites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("session_id", "user_id", name=op.f("pk_session_invites")),
    )
    op.create_index(op.f("ix_session_invites_user_id"), "session_invites", ["user_id"], unique=False)
    op.create_table(
        "session_mails",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("invited", "rescheduled", "changed", "uninvited", "cancelled", name="sessionmailkind"),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "next_attempt_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_session_mails_recipient_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["surgical_sessions.id"],
            name=op.f("fk_session_mails_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_session_mails")),
    )
    op.create_index(
        op.f("ix_session_mails_next_attempt_at"), "session_mails", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_session_mails_recipient_id"), "session_mails", ["recipient_id"], unique=False)
    op.create_index(op.f("ix_session_mails_session_id"), "session_mails", ["session_id"], unique=False)
    op.create_table(
        "room_participants",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("join_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["rooms.session_id"],
            name=op.f("fk_room_participants_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_room_participants_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("session_id", "user_id", name=op.f("pk_room_participants")),
    )
    op.create_index(op.f("ix_room_participants_user_id"), "room_participants", ["user_id"], unique=False)
