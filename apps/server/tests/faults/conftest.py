import dataclasses
import os
import socket

import httpx
import pytest

from sutura.app import create_app
from sutura.context import open_context
from sutura.integrations.mail import SmtpMailer, SmtpSettings
from sutura.integrations.push import HttpPushGateway
from sutura.integrations.storage import ObjectFileStorage
from tests.helpers.server import serve_app


@pytest.fixture
def closed_port():
    """A loopback port that refuses connections. It stays bound, so that no other process takes it."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def unreachable_integrations(closed_port, monkeypatch):
    """The production clients, each addressing closed_port."""
    closed_url = f"http://127.0.0.1:{closed_port}"
    for variable_name in [name for name in os.environ if name.startswith("AWS_")]:
        monkeypatch.delenv(variable_name)
    monkeypatch.setenv("AWS_ENDPOINT", closed_url)
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    smtp_settings = SmtpSettings(smtp_host="127.0.0.1", smtp_port=closed_port, smtp_sender="a@example.com")
    return {
        "mailer": SmtpMailer(smtp_settings),
        "push_gateway": HttpPushGateway(closed_url, "org.sutura.app"),
        "storage": ObjectFileStorage("s3://bucket/media"),
    }


@pytest.fixture
async def outage_context(outage, settings, integrations, unreachable_integrations, closed_port):
    """A context that cannot reach the test's outage parameter: "redis", or a field of Integrations."""
    if outage == "redis":
        settings = settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{closed_port}"})
    else:
        integrations = dataclasses.replace(integrations, **{outage: unreachable_integrations[outage]})
    async with open_context(settings, integrations) as context:
        yield context


@pytest.fixture
async def outage_client(outage_context, client):
    """A client of a second server, which has the outage and shares the database of client's server."""
    async with (
        serve_app(create_app(outage_context.settings, outage_context.integrations)) as origin,
        httpx.AsyncClient(base_url=f"{origin}/api/v1", timeout=30, trust_env=False) as http_client,
    ):
        yield http_client
