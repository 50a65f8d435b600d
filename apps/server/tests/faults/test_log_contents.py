import logging
from unittest.mock import AsyncMock

import pytest

from sutura.app import MAX_JSON_BODY_SIZE_BYTES
from sutura.chat import sending
from tests.helpers.cases import post_case
from tests.helpers.chat import create_conversation, submit_message
from tests.helpers.http import build_auth_headers, create_tokens
from tests.helpers.sockets import connect_socket, receive_event
from tests.helpers.waiting import wait_until

PRIVATE_TEXT = "zyxprivate"


@pytest.fixture
def read_logs(api_url, capfd, caplog, monkeypatch):
    """Return a function that reads all that Sutura and its libraries have logged during the test."""
    monkeypatch.setattr(logging.getLogger("uvicorn"), "propagate", True)
    outputs = []

    def read_accumulated_logs():
        outputs.extend(capfd.readouterr())
        return "".join(outputs) + caplog.text

    return read_accumulated_logs


async def test_socket_connection_logs_no_token(api_url, factory, read_logs):
    token = create_tokens(await factory.create_user()).access_token

    async with connect_socket(api_url, ["bearer", token]) as socket:
        await socket.send('{"type": "ping"}')
        await receive_event(socket, "pong")

    assert token not in read_logs()


@pytest.mark.parametrize("fields", [{"outcome": PRIVATE_TEXT}, {"notes": f"{PRIVATE_TEXT}, MRN 4471902"}])
async def test_refused_case_logs_no_text(client, factory, read_logs, fields):
    await post_case(client, await factory.create_verified_provider(), **fields)
    await wait_until(lambda: '"status_code": 422' in read_logs())

    assert PRIVATE_TEXT not in read_logs()


async def test_crash_in_chat_logs_no_text(client, factory, monkeypatch, read_logs):
    sender = await factory.create_user()
    conversation = await create_conversation(client, sender, await factory.create_user())
    monkeypatch.setattr(sending, "insert_message", AsyncMock(side_effect=ValueError(PRIVATE_TEXT)))

    await submit_message(client, sender, conversation, text=PRIVATE_TEXT)

    assert "ValueError" in read_logs()
    assert PRIVATE_TEXT not in read_logs()


async def test_search_logs_no_query(client, factory, read_logs):
    headers = build_auth_headers(await factory.create_user())

    await client.get("/search/users", params={"q": PRIVATE_TEXT}, headers=headers)
    await wait_until(lambda: "request_completed" in read_logs())

    assert PRIVATE_TEXT not in read_logs()


async def test_oversized_body_is_not_logged_as_a_failure(client, read_logs):
    await client.post("/auth/login", json={"email": "a" * MAX_JSON_BODY_SIZE_BYTES})
    await wait_until(lambda: '"status_code": 413' in read_logs())

    assert "request_failed" not in read_logs()
