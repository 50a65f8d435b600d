import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from sutura.case_reviews.models import CaseReviewStatus
from sutura.cases.models import CaseRole
from sutura.patient_identifiers.schemas import IdentifierCheckedRequest
from sutura.schemas import ApiModel, UserText
from sutura.users.schemas import UserSummary


class CaseReviewRequest(ApiModel):
    reviewer_id: UUID


class CaseDecisionRequest(ApiModel):
    status: Literal[CaseReviewStatus.SIGNED_OFF, CaseReviewStatus.RETURNED]
    version: int = Field(description="The version of the case that the reviewer read.")


class AssignedCaseResponse(ApiModel):
    """A case in its reviewer's list."""

    id: UUID
    owner: UserSummary
    date: datetime.date
    procedure: str
    role: CaseRole
    status: CaseReviewStatus
    requested_at: datetime.datetime


class PendingReviewCountResponse(ApiModel):
    count: int


class CaseCommentCreateRequest(IdentifierCheckedRequest):
    client_id: UUID
    text: Annotated[UserText, Field(min_length=1, max_length=2000)]


class CaseCommentResponse(ApiModel):
    id: UUID
    author: UserSummary | None = Field(description="Null for a former member.")
    text: str
    created_at: datetime.datetime
