from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sutura.auth.schemas import NormalizedEmail
from sutura.schemas import ApiModel, UserText


class LegalHoldCreateRequest(ApiModel):
    email: NormalizedEmail
    reason: Annotated[UserText, Field(min_length=1, max_length=500)]


class LegalHoldResponse(ApiModel):
    id: UUID
    email: str | None = Field(description="Null once the account is purged.")
    reason: str
    created_at: datetime
