"""Fails when the models differ from the migrated schema: `python -m dev.check_migrations`."""

from alembic import command

from dev.database import build_alembic_config, open_temporary_database

if __name__ == "__main__":
    with open_temporary_database("sutura_check") as settings:
        command.check(build_alembic_config(settings))
