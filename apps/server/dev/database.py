import secrets
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlparse
from urllib.request import url2pathname

from alembic import command
from alembic.config import Config
from redis import Redis
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from dev.settings import SERVER_DIRECTORY, build_dev_settings
from sutura.config import Settings
from sutura.database import build_driver_url


def connect_to_maintenance_database(database_url: str) -> Connection:
    url = build_driver_url(database_url).set(database="postgres")
    engine = create_engine(
        url, isolation_level="AUTOCOMMIT", poolclass=NullPool, connect_args={"connect_timeout": 5}
    )
    return engine.connect()


def build_alembic_config(settings: Settings) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": settings.database_url})


def create_database(settings: Settings) -> None:
    """Create the database unless it exists."""
    database_name = make_url(settings.database_url).database
    with connect_to_maintenance_database(settings.database_url) as connection:
        if not connection.scalar(
            text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": database_name}
        ):
            connection.execute(
                text(f"CREATE DATABASE \"{database_name}\" ENCODING 'UTF8' TEMPLATE template0")
            )


def create_migrated_database(settings: Settings) -> None:
    create_database(settings)
    command.upgrade(build_alembic_config(settings), "head")


def delete_all_data(settings: Settings) -> None:
    """Drop the database, with the Redis keys and stored files that belong to it."""
    database_name = make_url(settings.database_url).database
    with connect_to_maintenance_database(settings.database_url) as connection:
        connection.execute(text(f'DROP DATABASE IF EXISTS "{database_name}"'))
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}:*"):
            redis.delete(key)
    shutil.rmtree(url2pathname(urlparse(settings.media_storage_url).path), ignore_errors=True)


@contextmanager
def open_temporary_database(name_prefix: str) -> Iterator[Settings]:
    """Yield the settings of a new, migrated database, and delete it afterwards."""
    settings = build_dev_settings(f"{name_prefix}_{secrets.token_hex(4)}")
    try:
        create_migrated_database(settings)
        yield settings
    finally:
        delete_all_data(settings)
