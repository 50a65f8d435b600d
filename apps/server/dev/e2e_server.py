"""Serves a freshly seeded database of its own to the browser tests: `python -m dev.e2e_server`."""

import os

from dev.database import delete_all_data
from dev.main import run_dev_server
from dev.prepare import prepare_database
from dev.settings import build_dev_settings

if __name__ == "__main__":
    settings = build_dev_settings(f"sutura_e2e_{os.environ['API_PORT']}")
    delete_all_data(settings)
    prepare_database(settings)
    os.environ["DATABASE_URL"] = settings.database_url
    run_dev_server()
