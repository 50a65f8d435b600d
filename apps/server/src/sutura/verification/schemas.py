from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, computed_field, model_validator

from sutura.integrations.npi_registry import NpiStatus
from sutura.media.schemas import MediaRef
from sutura.reference.fields import CountryCode, Specialty
from sutura.reference.options import COUNTRY_NAMES
from sutura.schemas import ApiModel, UserText
from sutura.users.models import VerificationStatus
from sutura.users.schemas import UserSummary
from sutura.verification.models import Profession, VerificationRequestStatus

NPI_COUNTRY = "US"


class VerificationSubmission(ApiModel):
    legal_name: Annotated[UserText, Field(min_length=1, max_length=120)]
    profession: Profession
    country: CountryCode
    specialty: Annotated[Specialty, Field(min_length=1)]
    npi: Annotated[str, Field(pattern=r"^[0-9]{10}$")] | None = None
    licence_number: Annotated[UserText, Field(min_length=1, max_length=60)] | None = None
    document_key: UUID

    @model_validator(mode="after")
    def validate_numbers(self) -> Self:
        if self.npi is None and self.licence_number is None:
            raise ValueError("npi or licenceNumber is required")
        if self.npi and self.country != NPI_COUNTRY:
            raise ValueError(f"country must be {NPI_COUNTRY} when npi is given, got {self.country}")
        return self


class VerificationRefusal(ApiModel):
    reason: Annotated[UserText, Field(min_length=1, max_length=500)]


class VerificationRequestResponse(ApiModel):
    id: UUID
    user_id: UUID
    legal_name: str
    profession: Profession
    country: str
    specialty: str
    npi: str | None
    licence_number: str | None
    document: MediaRef
    registry_match: bool | None
    status: VerificationRequestStatus
    reason: str | None
    is_revoked: bool
    created_at: datetime
    reviewed_at: datetime | None

    @computed_field
    def country_name(self) -> str:
        return COUNTRY_NAMES[self.country]


class VerificationResponse(ApiModel):
    status: VerificationStatus
    latest_request: VerificationRequestResponse | None


class VerificationFlag(StrEnum):
    DUPLICATE = auto()
    MISMATCH = auto()
    NOT_CHECKED = auto()
    RESUBMITTED = auto()
    MATCH = auto()


class VerificationReviewResponse(ApiModel):
    """A request with the evidence that a staff reviewer needs."""

    id: UUID
    request: VerificationRequestResponse
    applicant: UserSummary
    applicant_email: str
    flags: list[VerificationFlag] = Field(description="The most serious first.")
    registry_status: NpiStatus | None
    registry_name: str | None
    registry_specialty: str | None
    duplicate_emails: list[str] = Field(description="Other accounts that submitted the same number.")
    previous_reason: str | None = Field(description="Why the applicant's previous request was rejected.")


class VerificationQueueSummary(ApiModel):
    pending_count: int
    oldest_created_at: datetime | None
