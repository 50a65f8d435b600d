from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket

from sutura.context import Context
from sutura.realtime.connection import serve_socket
from sutura.realtime.frame_limiter import FrameLimiter
from sutura.realtime.hub import EventHub


@asynccontextmanager
async def provide_worker_state(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
    async with aclosing(EventHub()) as event_hub:
        yield {"event_hub": event_hub, "frame_limiter": FrameLimiter()}


router = APIRouter(tags=["realtime"], lifespan=provide_worker_state)


@router.websocket("/ws")
async def open_socket(websocket: WebSocket, context: Context) -> None:
    await serve_socket(websocket, context, websocket.state.event_hub, websocket.state.frame_limiter)
