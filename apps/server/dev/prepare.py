"""Creates the dev database if it is missing, migrates it and seeds it once: `python -m dev.prepare`."""

import asyncio

from dev.database import create_migrated_database
from dev.seed.community import seed_community
from dev.settings import build_dev_settings

if __name__ == "__main__":
    settings = build_dev_settings()
    create_migrated_database(settings)
    asyncio.run(seed_community(settings))
