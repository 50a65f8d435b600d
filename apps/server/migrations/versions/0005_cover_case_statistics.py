"""Cover case statistics and decided reviews with indexes"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.drop_index("ix_case_logs_owner_id_date_created_at_id", "case_logs")
    op.create_index(
        "ix_case_logs_owner_id_date_created_at_id",
        "case_logs",
        ["owner_id", "date", "created_at", "id"],
        postgresql_include=["procedure", "role", "outcome", "supervision_level", "supervisor", "hospital"],
    )
    op.drop_index("ix_case_logs_owner_id_lowercase_procedure", "case_logs")
    op.create_index(
        "ix_case_logs_owner_id_lowercase_procedure",
        "case_logs",
        ["owner_id", "lowercase_procedure"],
        postgresql_include=["diagnosis_code"],
    )
    op.create_index(
        "ix_case_reviews_reviewer_id_requested_at_case_id",
        "case_reviews",
        ["reviewer_id", "requested_at", "case_id"],
        postgresql_where=sa.text("decided_at IS NOT NULL"),
    )
