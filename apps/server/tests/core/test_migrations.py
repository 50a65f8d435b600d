import secrets

import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, text

from dev.database import build_alembic_config, create_database, delete_all_data
from dev.settings import build_dev_settings
from sutura.database import build_driver_url

FIRST_RELEASE_REVISION = "0002"

# In SQL, since the models describe the latest schema.
INSERTS_BY_TABLE = {
    "accounts": "(email, password_hash) VALUES ('amara@example.com', 'hash')",
    "users": "(auth_id) SELECT id FROM accounts",
    "surgical_sessions": """(host_id, title, procedure, start_at, duration_min, channel_name)
        SELECT id, 'Review', 'Hernia repair', now(), 60, 'channel' FROM users""",
    "support_tickets": """(client_id, user_id, type, message, status_changed_at)
        SELECT id, id, 'help', 'Photos do not upload.', now() FROM users""",
    "verification_requests": """(user_id, legal_name, profession, country, specialty, npi, media, status)
        SELECT id, 'Amara Phiri', 'surgeon', 'US', 'Urology', '1234567893', '[]', 'pending' FROM users""",
    "case_logs": """(client_id, owner_id, date, procedure, role, encrypted_notes)
        SELECT id, id, '2026-01-08', 'Laparotomy', 'primary', '' FROM users""",
    "case_reviews": """(case_id, reviewer_id, status, has_access, requested_at)
        SELECT id, owner_id, 'requested', true, now() FROM case_logs""",
}


@pytest.fixture
def first_release_settings():
    settings = build_dev_settings(f"sutura_test_{secrets.token_hex(4)}")
    create_database(settings)
    try:
        command.upgrade(build_alembic_config(settings), FIRST_RELEASE_REVISION)
        yield settings
    finally:
        delete_all_data(settings)


def test_upgrade_from_the_first_release_keeps_its_rows(first_release_settings):
    engine = create_engine(build_driver_url(first_release_settings.database_url), poolclass=NullPool)
    with engine.begin() as connection:
        for table_name, insert_clause in INSERTS_BY_TABLE.items():
            connection.execute(text(f"INSERT INTO {table_name} {insert_clause}"))

    command.upgrade(build_alembic_config(first_release_settings), "head")

    with engine.connect() as connection:
        row_counts = {
            table_name: connection.scalar(text(f"SELECT count(*) FROM {table_name}"))
            for table_name in INSERTS_BY_TABLE
        }
    assert row_counts == dict.fromkeys(INSERTS_BY_TABLE, 1)
