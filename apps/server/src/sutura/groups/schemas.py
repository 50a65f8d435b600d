from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from sutura.groups.models import GroupRole, GroupVisibility, MembershipStatus
from sutura.schemas import ApiModel, UserText
from sutura.users.schemas import UserSummary

GroupName = Annotated[UserText, Field(min_length=3, max_length=80)]
GroupDescription = Annotated[UserText, Field(max_length=500)]


class GroupCreateRequest(ApiModel):
    name: GroupName
    description: GroupDescription = ""
    visibility: GroupVisibility


class GroupUpdateRequest(ApiModel):
    """A field that is absent or null stays as it is."""

    name: GroupName | None = None
    description: GroupDescription | None = None
    visibility: GroupVisibility | None = None


class GroupOwnerRequest(ApiModel):
    user_id: UUID


class GroupMembershipResponse(ApiModel):
    user_id: UUID
    target_id: UUID = Field(validation_alias="group_id")
    target_type: Literal["group"] = "group"
    role: GroupRole
    status: MembershipStatus


class GroupSummary(ApiModel):
    """What everyone can see of a group, a private one too."""

    id: UUID
    name: str
    description: str
    visibility: GroupVisibility
    member_count: int
    created_at: datetime


class GroupResponse(GroupSummary):
    owner_id: UUID | None = Field(description="Null without an owner, and when canViewContent is false.")
    manager_ids: list[UUID] = Field(description="Includes the owner. Empty when canViewContent is false.")
    membership: GroupMembershipResponse | None = Field(description="The current user's membership.")
    requires_approval: bool = Field(description="Whether joining creates a request for the current user.")
    can_view_content: bool
    can_manage: bool
    join_request_count: int = Field(description="0 when canManage is false.")


class GroupMemberResponse(ApiModel):
    id: UUID = Field(description="The user's id.")
    user: UserSummary | None = Field(description="Null for a former member, whom only managers see.")
    role: GroupRole
    created_at: datetime
