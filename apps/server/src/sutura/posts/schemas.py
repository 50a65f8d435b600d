from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from sutura.media.schemas import MediaRef
from sutura.patient_identifiers.schemas import IdentifierCheckedRequest
from sutura.posts.models import PostTargetType
from sutura.schemas import ApiModel, UserText
from sutura.users.schemas import UserSummary

PostText = Annotated[UserText, Field(min_length=1, max_length=5000)]


class PostCreateRequest(IdentifierCheckedRequest):
    client_id: UUID
    text: PostText
    media_keys: list[UUID] = Field(default=[], max_length=4, description="Up to 4 images, or 1 PDF.")
    target_type: PostTargetType = PostTargetType.PROFILE
    target_id: UUID | None = Field(default=None, description="Required for a group or an organization.")
    is_clinical: bool = Field(default=False, description="Only verified Providers can see a clinical post.")
    has_patient_consent: bool = False

    @model_validator(mode="after")
    def validate_dependent_fields(self) -> Self:
        if self.target_type != PostTargetType.PROFILE and self.target_id is None:
            raise ValueError(f"targetId is required when targetType is {self.target_type}")
        if self.is_clinical and not self.has_patient_consent:
            raise ValueError("hasPatientConsent must be true when isClinical is true")
        return self


class PostUpdateRequest(IdentifierCheckedRequest):
    text: PostText


class PostResponse(ApiModel):
    id: UUID
    author: UserSummary | None = Field(description="Null for organization news and for a former member.")
    target_type: PostTargetType
    target_id: UUID
    target_name: str | None = Field(description="The name of the group or organization.")
    target_logo_url: str | None
    text: str
    media: list[MediaRef]
    is_clinical: bool
    like_count: int
    comment_count: int
    is_liked: bool
    can_edit: bool
    can_delete: bool
    created_at: datetime
    edited_at: datetime | None


class CommentCreateRequest(IdentifierCheckedRequest):
    client_id: UUID
    text: Annotated[UserText, Field(min_length=1, max_length=2000)]


class CommentResponse(ApiModel):
    id: UUID
    post_id: UUID
    author: UserSummary | None = Field(description="Null for a former member.")
    text: str
    can_delete: bool
    created_at: datetime
