"""Declares the WebSocket events as OpenAPI webhooks, so that the apps' types are generated for them too."""

from fastapi import APIRouter

from sutura.realtime.protocol import ClientEvent, ServerEvent

event_router = APIRouter()


@event_router.post("/ws", response_model=ServerEvent)
async def exchange_events(event: ClientEvent) -> None:
    """The WebSocket at /ws. Its handshake carries the access token as the subprotocols ["bearer", token].

    The request body describes the frames that a client sends, and the response those that it receives.
    """
