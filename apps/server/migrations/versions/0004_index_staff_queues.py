"""Index the staff queues' counts and the revoked verifications"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

QUEUE_INDEXES = [
    ("support_tickets", ["status", "status_changed_at", "id"]),
    ("verification_requests", ["status", "created_at", "id"]),
]


def upgrade() -> None:
    for table_name, column_names in QUEUE_INDEXES:
        index_name = f"ix_{table_name}_{'_'.join(column_names)}"
        op.drop_index(index_name, table_name)
        op.create_index(index_name, table_name, column_names, postgresql_include=["user_id"])
    op.create_index(
        "ix_verification_requests_revoked",
        "verification_requests",
        ["user_id"],
        postgresql_where=sa.text("is_revoked"),
    )
