from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from sutura.auth.models import ClientKind
from sutura.auth.schemas import NewPassword, Password
from sutura.schemas import ApiModel


class PasswordChangeRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class AuthSessionResponse(ApiModel):
    id: UUID
    client_kind: ClientKind
    device_name: str
    is_current: bool = False
    created_at: datetime
    last_refreshed_at: datetime


class ContentKind(StrEnum):
    POST = auto()
    COMMENT = auto()
    MESSAGE = auto()


class InaccessibleContentResponse(ApiModel):
    id: UUID
    kind: ContentKind
    text: str | None = Field(description="Null for a message that has only an attachment.")
    created_at: datetime
