from unittest.mock import AsyncMock

import pytest
from redis.exceptions import RedisError
from sqlalchemy import make_url

from sutura.app import create_app
from sutura.chat import delivery
from sutura.realtime import hub
from tests.helpers.chat import request_messages, send_message
from tests.helpers.http import get_item_values
from tests.helpers.server import serve_app
from tests.helpers.sockets import open_socket, receive_close_frame, receive_event
from tests.helpers.tcp_proxy import open_tcp_proxy

UNAVAILABLE_CLOSE_FRAME = (1013, "service_unavailable")


@pytest.fixture
async def redis_proxy(settings):
    redis_url = make_url(settings.redis_url)
    async with open_tcp_proxy(redis_url.host, redis_url.port or 6379) as proxy:
        yield proxy


@pytest.fixture
async def proxied_api_url(settings, integrations, redis_proxy):
    """A second server, which reaches Redis through redis_proxy."""
    proxy_url = make_url(settings.redis_url).set(host="127.0.0.1", port=redis_proxy.port)
    proxied_settings = settings.model_copy(
        update={"redis_url": proxy_url.render_as_string(hide_password=False)}
    )
    async with serve_app(create_app(proxied_settings, integrations)) as origin:
        yield f"{origin}/api/v1"


async def test_new_socket_is_refused_during_outage(proxied_api_url, redis_proxy, recipient):
    redis_proxy.start_outage()

    async with open_socket(proxied_api_url, recipient) as socket:
        assert await receive_close_frame(socket) == UNAVAILABLE_CLOSE_FRAME


async def test_outage_closes_an_open_socket(proxied_api_url, redis_proxy, recipient):
    async with open_socket(proxied_api_url, recipient) as socket:
        redis_proxy.start_outage()

        assert await receive_close_frame(socket) == UNAVAILABLE_CLOSE_FRAME


async def test_new_socket_receives_events_after_outage(
    client, proxied_api_url, redis_proxy, sender, recipient, direct_chat
):
    async with open_socket(proxied_api_url, recipient) as socket:
        redis_proxy.start_outage()
        await receive_close_frame(socket)
    redis_proxy.end_outage()

    async with open_socket(proxied_api_url, recipient) as socket:
        message = await send_message(client, sender, direct_chat)

        assert (await receive_event(socket, "message.new"))["message"] == message


async def test_message_is_acknowledged_when_publishing_fails(
    client, monkeypatch, sender, recipient, direct_chat
):
    monkeypatch.setattr(delivery, "publish_payload", AsyncMock(side_effect=RedisError))

    message = await send_message(client, sender, direct_chat)

    assert get_item_values(await request_messages(client, recipient, direct_chat), "id") == [message["id"]]


async def test_idle_subscription_is_verified_by_ping(context, monkeypatch):
    monkeypatch.setattr(hub, "PING_INTERVAL_SECONDS", 0.01)
    async with context.redis.pubsub() as pubsub:
        await pubsub.subscribe(f"{context.settings.redis_key_prefix}:idle")
        await pubsub.get_message(timeout=None)

        assert (await hub.read_reply(pubsub))["type"] == "pong"


async def test_unanswered_ping_fails_the_subscription():
    silent_pubsub = AsyncMock(**{"get_message.return_value": None})

    with pytest.raises(RedisError, match="PING"):
        await hub.read_reply(silent_pubsub)
