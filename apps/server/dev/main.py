"""Dev entry of the API: `python -m dev.main`. It passes the fakes to the product's create_app."""

import os

import uvicorn
from starlette.types import ASGIApp

from dev import accounts
from dev.fakes import mail, push
from dev.integrations import build_dev_integrations
from dev.settings import build_dev_settings
from sutura.app import create_app
from sutura.logs import configure_logging
from sutura.uvicorn_options import UVICORN_OPTIONS


def create_dev_app() -> ASGIApp:
    configure_logging()
    settings = build_dev_settings()
    return create_app(
        settings, build_dev_integrations(settings), extra_routers=[accounts.router, mail.router, push.router]
    )


def run_dev_server(*, reload_directories: list[str] | None = None) -> None:
    uvicorn.run(
        "dev.main:create_dev_app",
        factory=True,
        host=os.environ.get("DEV_SERVER_HOST") or "127.0.0.1",
        port=int(os.environ.get("API_PORT", "8000")),
        reload=bool(reload_directories),
        reload_dirs=reload_directories,
        **UVICORN_OPTIONS,
    )


if __name__ == "__main__":
    run_dev_server(reload_directories=["src", "dev"])
