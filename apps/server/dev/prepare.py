"""Creates the dev database if it is missing, migrates it and seeds it once: `python -m dev.prepare`."""

import asyncio
import os
import subprocess
import sys

from dev.database import create_migrated_database
from dev.seed.community import seed_community
from dev.settings import build_dev_settings
from sutura.config import Settings


def run_diagnosis_code_loader(settings: Settings) -> None:
    """Run the command in a process of its own, whose memory is released when it ends."""
    subprocess.run(
        [sys.executable, "-c", "from sutura.cli import cli; cli()", "load-diagnosis-codes"],
        env={**os.environ, "DATABASE_URL": settings.database_url},
        check=True,
    )


async def fill_database(settings: Settings) -> None:
    await asyncio.gather(asyncio.to_thread(run_diagnosis_code_loader, settings), seed_community(settings))


def prepare_database(settings: Settings) -> None:
    create_migrated_database(settings)
    asyncio.run(fill_database(settings))


if __name__ == "__main__":
    prepare_database(build_dev_settings())
