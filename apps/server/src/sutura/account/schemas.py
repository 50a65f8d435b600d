from datetime import datetime
from uuid import UUID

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
