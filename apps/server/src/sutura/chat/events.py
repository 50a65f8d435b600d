from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from sutura.chat.schemas import MessageResponse, Timestamp
from sutura.errors import ErrorResponse
from sutura.patient_identifiers.schemas import IdentifierCheckedRequest
from sutura.schemas import ApiModel, UserText


class MessageSendEvent(IdentifierCheckedRequest):
    type: Literal["message.send"]
    client_id: UUID
    conversation_id: UUID
    text: Annotated[UserText, Field(max_length=5000)] | None = None
    media_key: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and self.media_key is None:
            raise ValueError("text or mediaKey is required")
        return self


class MessageStatusEvent(ApiModel):
    """The answer to a message.send, on the socket that sent it."""

    type: Literal["message.status"] = "message.status"
    client_id: UUID
    status: Literal["sent", "failed"]
    message: MessageResponse | None = Field(default=None, description="Set when status is sent.")
    error: ErrorResponse | None = Field(default=None, description="Set when status is failed.")


class MessageNewEvent(ApiModel):
    type: Literal["message.new"] = "message.new"
    message: MessageResponse


class MessageUpdatedEvent(ApiModel):
    type: Literal["message.updated"] = "message.updated"
    message: MessageResponse


class ConversationUpdatedEvent(ApiModel):
    """The title, the members or the user's own mute setting changed."""

    type: Literal["conversation.updated"] = "conversation.updated"
    conversation_id: UUID


class ConversationReadEvent(ApiModel):
    """The user read the conversation on one of their devices."""

    type: Literal["conversation.read"] = "conversation.read"
    conversation_id: UUID
    last_read_at: Timestamp
