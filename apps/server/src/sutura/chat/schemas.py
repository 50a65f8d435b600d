from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, PlainSerializer, WithJsonSchema

from sutura.chat.models import ConversationKind
from sutura.media.schemas import MediaRef
from sutura.schemas import ApiModel, UserText
from sutura.users.schemas import UserSummary

MAX_MEMBER_COUNT = 50


def format_timestamp(timestamp: datetime) -> str:
    return timestamp.isoformat(timespec="milliseconds").replace("+00:00", "Z")


# It has a fixed length, so clients can order timestamps as strings.
Timestamp = Annotated[
    datetime, PlainSerializer(format_timestamp), WithJsonSchema({"type": "string", "format": "date-time"})
]
TimestampInput = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]
ConversationTitle = Annotated[UserText, Field(min_length=1, max_length=80)]
MemberIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_MEMBER_COUNT)]


class MessageResponse(ApiModel):
    id: UUID
    client_id: UUID
    conversation_id: UUID
    sender_id: UUID | None
    sender: UserSummary | None = Field(description="Null for a former member.")
    text: str | None
    media: MediaRef | None
    is_removed: bool
    status: Literal["sent"] = "sent"
    sent_at: Timestamp
    updated_at: Timestamp


class ConversationCreateRequest(ApiModel):
    member_ids: MemberIds = Field(description="One other user makes a direct chat, more make a group chat.")
    title: ConversationTitle | None = Field(default=None, description="Required for a group chat.")


class ConversationUpdateRequest(ApiModel):
    title: ConversationTitle


class ConversationMembersAddRequest(ApiModel):
    member_ids: MemberIds


class ConversationReadRequest(ApiModel):
    last_read_at: TimestampInput = Field(description="The sentAt of the newest message that was shown.")


class ConversationResponse(ApiModel):
    id: UUID
    kind: ConversationKind
    title: str | None
    owner_id: UUID | None = Field(description="Who can rename a group chat and change its members.")
    member_ids: list[UUID]
    peer: UserSummary | None = Field(
        default=None, description="The other user of a direct chat, unless a former member."
    )
    last_message: MessageResponse | None = None
    last_message_at: Timestamp = Field(description="When the viewer joined, if there is no later message.")
    last_read_at: Timestamp
    unread_count: int
    is_muted: bool


class ConversationMemberResponse(ApiModel):
    user_id: UUID
    user: UserSummary | None = Field(description="Null for a former member.")


class UnreadMessageCountResponse(ApiModel):
    unread_count: int = Field(description="Excludes muted conversations.")
