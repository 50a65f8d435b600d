from datetime import datetime
from uuid import UUID

from pydantic import Field

from sutura.notifications.models import NotificationKind
from sutura.schemas import ApiModel
from sutura.users.schemas import UserSummary


class NotificationResponse(ApiModel):
    id: UUID
    kind: NotificationKind
    actor: UserSummary | None = Field(description="Null for staff, the server and a former member.")
    target_id: UUID
    target_title: str | None = Field(description="A group's name, a session's title or the start of a post.")
    is_read: bool
    created_at: datetime


class UnreadNotificationCountResponse(ApiModel):
    unread_count: int


class NotificationReadRequest(ApiModel):
    newest_id: UUID = Field(description="This notification and all older ones become read.")
