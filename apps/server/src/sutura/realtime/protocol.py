from enum import IntEnum
from typing import Annotated, Literal

from pydantic import Field, RootModel

from sutura.chat.events import (
    ConversationReadEvent,
    ConversationUpdatedEvent,
    MessageNewEvent,
    MessageSendEvent,
    MessageStatusEvent,
    MessageUpdatedEvent,
)
from sutura.realtime.events import NotificationNewEvent, SessionUpdatedEvent
from sutura.schemas import ApiModel

BEARER_SUBPROTOCOL = "bearer"


class CloseCode(IntEnum):
    """The reason of a close frame is an ErrorCode."""

    POLICY_VIOLATION = 1008
    # Events may have been lost, so the client has to reconnect and catch up.
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401


class PingEvent(ApiModel):
    """The client's heartbeat. The first pong also confirms that the socket is authenticated."""

    type: Literal["ping"]


class PongEvent(ApiModel):
    type: Literal["pong"] = "pong"


class ClientEvent(RootModel[Annotated[MessageSendEvent | PingEvent, Field(discriminator="type")]]):
    """A frame from a client."""


class ServerEvent(
    RootModel[
        Annotated[
            MessageNewEvent
            | MessageUpdatedEvent
            | MessageStatusEvent
            | ConversationUpdatedEvent
            | ConversationReadEvent
            | SessionUpdatedEvent
            | NotificationNewEvent
            | PongEvent,
            Field(discriminator="type"),
        ]
    ]
):
    """A frame from the server."""
