import datetime
import re
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from sutura.case_reviews.models import CaseReviewStatus
from sutura.cases.models import CaseOutcome, CaseRole, SupervisionLevel
from sutura.media.schemas import MediaRef
from sutura.pagination import Page
from sutura.patient_identifiers.schemas import IdentifierCheckedRequest
from sutura.schemas import ApiModel, UserText
from sutura.users.schemas import UserSummary

MIN_CASE_DATE = datetime.date(1950, 1, 1)
DIAGNOSIS_CODE_PATTERN = re.compile(r"([A-Z][0-9][0-9A-Z])(?:\.?([0-9A-Z]{1,4}))?")


def normalize_diagnosis_code(code: str | None) -> str | None:
    """Return a well-formed ICD-10 code in upper case with its dot, or None for an empty code."""
    if not code:
        return None
    match = DIAGNOSIS_CODE_PATTERN.fullmatch(code.upper())
    if match is None:
        raise ValueError("diagnosisCode must have the form of an ICD-10 code, such as K35.80")
    return ".".join(filter(None, match.groups()))


class CaseFields(ApiModel):
    """What the owner types, or what an import reads from one row."""

    date: Annotated[datetime.date, Field(ge=MIN_CASE_DATE)]
    procedure: Annotated[UserText, Field(min_length=1, max_length=300)]
    diagnosis_code: Annotated[UserText | None, AfterValidator(normalize_diagnosis_code)] = None
    role: CaseRole
    outcome: CaseOutcome | None = Field(default=None, description="Null when it was not recorded.")
    supervision_level: SupervisionLevel | None = None
    supervisor: Annotated[UserText, Field(max_length=120)] = ""
    hospital: Annotated[UserText, Field(max_length=120)] = ""
    notes: Annotated[UserText, Field(max_length=4000)] = ""

    def get_free_texts(self) -> dict[str, str]:
        return self.model_dump(include={"procedure", "supervisor", "hospital", "notes"})


class CaseWriteRequest(CaseFields, IdentifierCheckedRequest):
    media_keys: list[UUID] = Field(default=[], max_length=8)


class CaseCreateRequest(CaseWriteRequest):
    client_id: UUID


class CaseUpdateRequest(CaseWriteRequest):
    version: int = Field(description="The version that the edit is based on.")


class CaseReviewResponse(ApiModel):
    status: CaseReviewStatus
    reviewer: UserSummary | None = Field(description="Null for a former member.")
    has_access: bool = Field(description="False once the owner has withdrawn access to a signed case.")
    requested_at: datetime.datetime
    decided_at: datetime.datetime | None


class CaseResponse(ApiModel):
    id: UUID
    client_id: UUID | None
    owner_id: UUID
    date: datetime.date
    procedure: str
    diagnosis_code: str | None
    role: CaseRole
    outcome: CaseOutcome | None
    supervision_level: SupervisionLevel | None
    supervisor: str
    hospital: str
    notes: str = ""
    media: list[MediaRef]
    review: CaseReviewResponse | None = None
    version: int
    created_at: datetime.datetime
    updated_at: datetime.datetime


class CasePage(Page[CaseResponse]):
    total_count: int = Field(description="The number of cases that match the filter, on all pages.")


class CaseSort(StrEnum):
    DATE = auto()
    PROCEDURE = auto()
    DIAGNOSIS_CODE = auto()
    ROLE = auto()
    OUTCOME = auto()


class CaseSummaryResponse(ApiModel):
    case_count: int
    current_month_count: int
    primary_count: int
    dashboard_url: str = Field(description="Where the web app shows the full figures.")


class CaseSuggestionsResponse(ApiModel):
    """Values from the owner's cases, the most frequent first. The apps filter them, so they work offline."""

    procedures: list[str]
    supervisors: list[str]
    hospitals: list[str]
    last_role: CaseRole | None


class DiagnosisCodeResponse(ApiModel):
    code: str
    description: str
