from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import update

from benchmarks.server import start_server
from sutura.auth.tokens import TokenKind, decode_token
from sutura.clock import get_current_time
from sutura.context import open_transaction
from sutura.realtime import frame_limiter
from sutura.realtime.hub import MAX_QUEUED_PAYLOAD_COUNT, Subscription
from sutura.realtime.publisher import queue_access_check
from sutura.users.models import User
from tests.helpers.chat import build_send_frame, remove_member, send_message, submit_message
from tests.helpers.http import build_auth_headers, create_tokens
from tests.helpers.sockets import (
    connect_socket,
    open_socket,
    receive_close_frame,
    receive_event,
    receive_until_closed,
)

INVALID_TOKEN_CLOSE_FRAME = (4401, "invalid_token")


async def sign_out(client, user):
    await client.post("/auth/logout", json={"refreshToken": create_tokens(user).refresh_token})


async def test_ping_is_answered(api_url, sender):
    async with open_socket(api_url, sender) as socket:
        await socket.send('{"type": "ping"}')

        assert await receive_event(socket, "pong") == {"type": "pong"}


@pytest.mark.parametrize("subprotocols", [None, ["bearer"], ["bearer", "not-a-token"]])
async def test_socket_without_valid_token_is_closed(api_url, subprotocols):
    async with connect_socket(api_url, subprotocols) as socket:
        assert await receive_close_frame(socket) == INVALID_TOKEN_CLOSE_FRAME


async def test_socket_needs_a_profile(api_url, factory):
    async with open_socket(api_url, await factory.create_user(display_name="")) as socket:
        assert await receive_close_frame(socket) == (4401, "profile_required")


async def test_socket_closes_when_its_token_expires(api_url, settings, sender):
    access_token = create_tokens(sender).access_token
    expires_at = decode_token(settings, access_token, TokenKind.ACCESS).expires_at

    # The wall clock is frozen, so the token is valid however long the handshake takes.
    with time_machine.travel(expires_at - timedelta(milliseconds=50), tick=False):
        async with connect_socket(api_url, ["bearer", access_token]) as socket:
            assert await receive_close_frame(socket) == INVALID_TOKEN_CLOSE_FRAME


async def test_signed_out_socket_gets_no_further_events(client, api_url, sender, recipient, direct_chat):
    async with open_socket(api_url, recipient) as socket:
        await sign_out(client, recipient)
        await send_message(client, sender, direct_chat)

        assert await receive_until_closed(socket) == []


async def test_sign_out_leaves_other_devices_connected(
    client, api_url, factory, sender, recipient, direct_chat
):
    async with open_socket(api_url, recipient) as socket:
        recipient.auth_session = await factory.create_auth_session(recipient)
        await sign_out(client, recipient)
        message = await send_message(client, sender, direct_chat)

        assert (await receive_event(socket, "message.new"))["message"] == message


async def test_suspended_socket_gets_no_further_events(
    client, api_url, context, sender, recipient, group_chat
):
    async with open_socket(api_url, recipient) as socket:
        async with open_transaction(context) as db_session:
            await db_session.execute(
                update(User).filter_by(id=recipient.id).values(suspended_at=get_current_time())
            )
            queue_access_check(db_session, [recipient.id])
        await send_message(client, sender, group_chat)

        assert await receive_until_closed(socket) == []


async def test_removed_member_gets_no_further_messages(
    client, api_url, sender, recipient, group_chat, direct_chat
):
    async with open_socket(api_url, recipient) as socket:
        await remove_member(client, sender, group_chat, recipient)
        await send_message(client, sender, group_chat)
        direct_message = await send_message(client, sender, direct_chat)

        assert (await receive_event(socket, "message.new"))["message"] == direct_message


@pytest.mark.parametrize("frame", ["", "{", "[]", '{"type": "typing"}', b"\xff", "[" * 60_000], ids=range(6))
async def test_malformed_frame_closes_the_socket(api_url, sender, frame):
    async with open_socket(api_url, sender) as socket:
        await socket.send(frame)

        assert await receive_close_frame(socket) == (1008, "invalid_request")


async def test_frame_limit_spans_a_users_sockets(client, monkeypatch, sender, recipient, direct_chat):
    monkeypatch.setattr(frame_limiter, "MAX_FRAME_COUNT", 1)
    monkeypatch.setattr(frame_limiter, "monotonic", lambda: 0)

    statuses = [await submit_message(client, user, direct_chat) for user in (sender, sender, recipient)]

    assert [status["error"] and status["error"]["code"] for status in statuses] == [
        None,
        "rate_limited",
        None,
    ]


def test_subscription_is_interrupted_when_its_queue_overflows():
    subscription = Subscription()

    for _ in range(MAX_QUEUED_PAYLOAD_COUNT + 1):
        subscription.put_payload("{}")

    assert subscription.is_interrupted


async def test_open_sockets_do_not_exhaust_the_connection_pool(client, api_url, settings, sender):
    assert settings.database_pool_size == 5
    async with AsyncExitStack() as stack:
        for _ in range(50):
            await stack.enter_async_context(open_socket(api_url, sender))

        response = await client.get("/conversations", headers=build_auth_headers(sender))

    assert response.status_code == 200


async def test_message_is_delivered_between_two_server_processes(settings, sender, recipient, direct_chat):
    with start_server(settings) as first_server, start_server(settings) as second_server:
        async with (
            open_socket(first_server.api_url, sender) as sender_socket,
            open_socket(second_server.api_url, recipient) as recipient_socket,
        ):
            await sender_socket.send(build_send_frame(direct_chat, text="Across workers"))

            event = await receive_event(recipient_socket, "message.new")

    assert event["message"]["text"] == "Across workers"


async def test_token_needs_the_bearer_subprotocol(api_url, sender):
    async with connect_socket(api_url, ["basic", create_tokens(sender).access_token]) as socket:
        assert await receive_close_frame(socket) == INVALID_TOKEN_CLOSE_FRAME


async def test_binary_frame_is_answered(api_url, sender):
    async with open_socket(api_url, sender) as socket:
        await socket.send(b'{"type": "ping"}')

        assert await receive_event(socket, "pong") == {"type": "pong"}
