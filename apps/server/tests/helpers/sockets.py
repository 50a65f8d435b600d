import asyncio
import json
from contextlib import suppress

from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from tests.helpers.http import create_tokens

RECEIVE_TIMEOUT_SECONDS = 20


def connect_socket(api_url, subprotocols):
    url = f"{str(api_url).rstrip('/').replace('http', 'ws', 1)}/ws"
    return connect(
        url, subprotocols=subprotocols, proxy=None, max_queue=None, open_timeout=RECEIVE_TIMEOUT_SECONDS
    )


def open_socket(api_url, user):
    """Return a context manager of a socket that is signed in as user."""
    return connect_socket(api_url, ["bearer", create_tokens(user).access_token])


async def receive_event(socket, event_type):
    """Return the next event of event_type, skipping the others."""
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        while (event := json.loads(await socket.recv()))["type"] != event_type:
            pass
    return event


async def receive_until_closed(socket):
    """Return the events that arrive before the server closes the socket."""
    events = []
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        with suppress(ConnectionClosed):
            while True:
                events.append(json.loads(await socket.recv()))
    return events


async def receive_close_frame(socket):
    await receive_until_closed(socket)
    return socket.close_code, socket.close_reason
