from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field

from sutura.media.schemas import MediaRef
from sutura.patient_identifiers.schemas import IdentifierCheckedRequest
from sutura.schemas import ApiModel, UserText
from sutura.support.models import TicketAuthorRole, TicketStatus, TicketType
from sutura.users.schemas import UserSummary


class TicketCreateRequest(IdentifierCheckedRequest):
    client_id: UUID
    type: TicketType
    message: Annotated[UserText, Field(min_length=10, max_length=3000)]
    screenshot_key: UUID | None = None


class TicketReplyRequest(IdentifierCheckedRequest):
    client_id: UUID
    text: Annotated[UserText, Field(min_length=1, max_length=3000)]


class TicketReplyResponse(ApiModel):
    id: UUID
    by: TicketAuthorRole = Field(validation_alias="author_role")
    text: str
    at: datetime = Field(validation_alias="created_at")


class TicketResponse(ApiModel):
    id: UUID
    user_id: UUID
    type: TicketType
    message: str
    screenshot: MediaRef | None
    status: TicketStatus
    replies: list[TicketReplyResponse]
    created_at: datetime
    status_changed_at: datetime


class StaffTicketResponse(TicketResponse):
    user: UserSummary
    user_email: str = Field(validation_alias=AliasPath("user", "account", "email"))


class TicketQueueSummary(ApiModel):
    open_count: int
    oldest_opened_at: datetime | None
