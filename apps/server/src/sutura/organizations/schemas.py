from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from sutura.organizations.models import OrganizationRole, OrganizationType
from sutura.schemas import ApiModel, UserText

OrganizationName = Annotated[UserText, Field(min_length=2, max_length=120)]
OrganizationDescription = Annotated[UserText, Field(max_length=500)]


class OrganizationCreateRequest(ApiModel):
    name: OrganizationName
    type: OrganizationType
    description: OrganizationDescription = ""
    logo_key: UUID | None = None


class OrganizationUpdateRequest(ApiModel):
    """A field that is absent or null stays as it is, except that a null logoKey removes the logo."""

    name: OrganizationName | None = None
    type: OrganizationType | None = None
    description: OrganizationDescription | None = None
    logo_key: UUID | None = None


class OrganizationMembershipResponse(ApiModel):
    user_id: UUID
    target_id: UUID = Field(validation_alias="organization_id")
    target_type: Literal["organization"] = "organization"
    role: OrganizationRole
    status: Literal["active"] = "active"


class OrganizationResponse(ApiModel):
    id: UUID
    name: str
    type: OrganizationType
    description: str
    logo_url: str | None
    admin_ids: list[UUID]
    member_count: int
    created_at: datetime
    membership: OrganizationMembershipResponse | None = Field(description="The current user's membership.")
    can_publish: bool
