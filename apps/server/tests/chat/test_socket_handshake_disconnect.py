from unittest.mock import AsyncMock

import pytest
from starlette.websockets import WebSocket, WebSocketDisconnect
from uvicorn.protocols.utils import ClientDisconnected

from sutura.realtime.connection import accept_socket


async def test_client_that_leaves_before_the_accept_is_a_disconnect():
    websocket = WebSocket(
        {"type": "websocket", "subprotocols": []},
        receive=AsyncMock(return_value={"type": "websocket.connect"}),
        send=AsyncMock(side_effect=ClientDisconnected),
    )

    with pytest.raises(WebSocketDisconnect):
        await accept_socket(websocket)
