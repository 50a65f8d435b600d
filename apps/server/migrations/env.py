from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from alembic.operations import MigrationScript
from sqlalchemy import NullPool, create_engine

from sutura.config import DatabaseSettings
from sutura.database import build_driver_url
from sutura.media.columns import MediaRefList
from sutura.metadata import load_metadata


def render_item(_item_type: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render custom column types as their SQL type, so that migrations never import the application."""
    if isinstance(item, MediaRefList):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


def assign_next_revision_id(_context: object, _revision: object, scripts: list[MigrationScript]) -> None:
    """Number new migrations in sequence, so that their files sort in order."""
    scripts[0].rev_id = f"{int(context.script.get_current_head() or 0) + 1:04d}"


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=load_metadata(),
        render_item=render_item,
        process_revision_directives=assign_next_revision_id,
    )
    with context.begin_transaction():
        context.run_migrations()
