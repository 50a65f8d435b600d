from datetime import datetime
from uuid import UUID

from pydantic import Field

from sutura.audit.models import AuditAction
from sutura.schemas import ApiModel


class AuditEventResponse(ApiModel):
    id: UUID
    action: AuditAction
    actor_id: UUID | None
    actor_name: str | None = Field(default=None, description="Null for the server and a purged account.")
    target_id: UUID | None
    target_name: str | None = Field(default=None, description="Set for a user, a group or an organization.")
    created_at: datetime
