"""Production entry of the API: `python -m sutura.main`."""

import uvicorn
from prometheus_client import start_http_server
from starlette.types import ASGIApp

from sutura.app import create_app
from sutura.config import EnvironmentSettings, Settings
from sutura.integrations.production import build_production_integrations
from sutura.logs import configure_logging
from sutura.uvicorn_options import UVICORN_OPTIONS


class ListenerSettings(EnvironmentSettings):
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    # Metrics have a port of their own, which the proxy does not expose.
    metrics_port: int | None = None


def create_production_app() -> ASGIApp:
    configure_logging()
    settings = Settings()
    return create_app(settings, build_production_integrations(settings))


if __name__ == "__main__":
    listener = ListenerSettings()
    if listener.metrics_port:
        start_http_server(listener.metrics_port, addr=listener.api_host)
    uvicorn.run(create_production_app(), host=listener.api_host, port=listener.api_port, **UVICORN_OPTIONS)
