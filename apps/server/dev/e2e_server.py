"""Serves a freshly seeded database of its own to the browser tests: `python -m dev.e2e_server`."""

import asyncio
import os

from dev.database import create_migrated_database, delete_all_data
from dev.main import run_dev_server
from dev.seed.community import seed_community
from dev.settings import build_dev_settings

if __name__ == "__main__":
    settings = build_dev_settings(f"sutura_e2e_{os.environ['API_PORT']}")
    delete_all_data(settings)
    create_migrated_database(settings)
    asyncio.run(seed_community(settings))
    os.environ["DATABASE_URL"] = settings.database_url
    run_dev_server()
