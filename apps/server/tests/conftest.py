import dataclasses

import httpx
import pytest
from sqlalchemy import text

from dev.database import open_temporary_database
from dev.fakes.media_server import FakeMediaServer
from dev.integrations import build_dev_integrations
from sutura.app import create_app
from sutura.context import open_context
from sutura.logs import configure_logging
from sutura.metadata import load_metadata
from tests.helpers.factory import Factory
from tests.helpers.server import serve_app

configure_logging()

TABLES = load_metadata().sorted_tables


@pytest.fixture(scope="session")
def settings():
    with open_temporary_database("sutura_test") as dev_settings:
        yield dev_settings.model_copy(update={"rate_limit_multiplier": 1, "database_pool_size": 5})


@pytest.fixture(scope="session")
def integrations(settings):
    return dataclasses.replace(build_dev_integrations(settings), media_server=FakeMediaServer())


@pytest.fixture(scope="session")
async def context(settings, integrations):
    async with open_context(settings, integrations) as app_context:
        yield app_context


@pytest.fixture(scope="session")
async def api_url(settings, integrations):
    async with serve_app(create_app(settings, integrations)) as origin:
        yield f"{origin}/api/v1"


@pytest.fixture
async def client(api_url, context):
    """An HTTP client of the running server. Whatever the test stored is deleted afterwards."""
    # The server is plain HTTP on loopback, and loading CA certificates takes 20 ms per client.
    async with httpx.AsyncClient(base_url=api_url, timeout=30, verify=False, trust_env=False) as http_client:
        yield http_client
    await delete_rows(context)
    await delete_redis_keys(context)


@pytest.fixture
def factory(context, client):
    return Factory(context, client)


@pytest.fixture
def mailer(integrations):
    return integrations.mailer


async def delete_rows(context):
    statements = [
        "ALTER TABLE audit_events DISABLE TRIGGER audit_events_append_only",
        *(f'DELETE FROM "{table.name}"' for table in reversed(TABLES)),
        "ALTER TABLE audit_events ENABLE TRIGGER audit_events_append_only",
    ]
    async with context.engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {'; '.join(statements)}; END $$"))


async def delete_redis_keys(context):
    async for key in context.redis.scan_iter(f"{context.settings.redis_key_prefix}:*", count=1000):
        await context.redis.delete(key)
