from typing import Literal
from uuid import UUID

from sutura.schemas import ApiModel


class NotificationNewEvent(ApiModel):
    type: Literal["notification.new"] = "notification.new"


class SessionUpdatedEvent(ApiModel):
    type: Literal["session.updated"] = "session.updated"
    session_id: UUID
