from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field

from sutura.media.schemas import MediaRef
from sutura.moderation.models import ReportDecision, ReportReason, ReportTargetType
from sutura.patient_identifiers.schemas import IdentifierCheckedRequest
from sutura.schemas import ApiModel, UserText
from sutura.users.models import UserRole, VerificationStatus
from sutura.users.schemas import UserSummary


class ReportStatus(StrEnum):
    OPEN = auto()
    DECIDED = auto()


class ReportCreateRequest(IdentifierCheckedRequest):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    note: Annotated[UserText, Field(max_length=500)] = ""


class ReportResponse(ApiModel):
    id: UUID
    reporter_id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    created_at: datetime
    decision: ReportDecision | None
    decided_at: datetime | None


class ReportSummary(ReportResponse):
    author: UserSummary | None = None


class ReportedContent(ApiModel):
    text: str
    media: list[MediaRef] = []
    title: str | None = Field(default=None, description="The name of a reported group.")
    edited_at: datetime | None = None


class ReporterStatement(ApiModel):
    reporter: UserSummary
    reason: ReportReason
    note: str
    created_at: datetime


class ReportDetailResponse(ApiModel):
    report: ReportSummary
    content: ReportedContent | None = Field(description="Null once it is removed or the report is decided.")
    statements: list[ReporterStatement] = Field(description="This report's, and those of open duplicates.")


class ReportDecisionRequest(ApiModel):
    decision: ReportDecision


class ReportCountResponse(ApiModel):
    open_count: int


class BlockedUserResponse(ApiModel):
    id: UUID
    display_name: str
    is_verified: bool
    blocked_at: datetime


class MemberAccountResponse(UserSummary):
    email: str = Field(validation_alias=AliasPath("account", "email"))
    role: UserRole | None
    verification: VerificationStatus
    is_staff: bool
    created_at: datetime
    suspended_at: datetime | None
    deletion_requested_at: datetime | None
