from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field, computed_field

from sutura.reference.fields import CountryCode, LanguageCode, Specialty, TimezoneName
from sutura.reference.options import COUNTRY_NAMES, LANGUAGE_NAMES
from sutura.schemas import ApiModel, UserText
from sutura.users.models import ThemePreference, UserRole, VerificationStatus

DisplayName = Annotated[UserText, Field(min_length=1, max_length=80)]


class UserSummary(ApiModel):
    """A user as lists and bylines show them."""

    id: UUID
    display_name: str
    headline: str
    photo_url: str | None
    is_verified: bool
    timezone: str


class UserDetails(UserSummary):
    role: UserRole | None
    specialty: str
    bio: str
    country: str | None
    languages: list[str]
    is_open_to_mentoring: bool
    follower_count: int
    following_count: int
    created_at: datetime

    @computed_field
    def country_name(self) -> str | None:
        return COUNTRY_NAMES[self.country] if self.country else None

    @computed_field
    def language_names(self) -> list[str]:
        return [LANGUAGE_NAMES[code] for code in self.languages]


class UserProfileResponse(UserDetails):
    is_followed: bool = False


class CurrentUserResponse(UserDetails):
    auth_id: UUID
    email: str = Field(validation_alias=AliasPath("account", "email"))
    verification: VerificationStatus
    is_staff: bool
    theme: ThemePreference
    is_message_push_enabled: bool
    is_reminder_push_enabled: bool
    is_session_email_enabled: bool
    deletion_requested_at: datetime | None


class UserUpdateRequest(ApiModel):
    """A field that is absent or null stays as it is, except that a null photoKey removes the photo."""

    role: UserRole | None = None
    display_name: DisplayName | None = None
    headline: Annotated[UserText, Field(max_length=120)] | None = None
    specialty: Specialty | None = None
    bio: Annotated[UserText, Field(max_length=1000)] | None = None
    photo_key: UUID | None = None
    timezone: TimezoneName | None = None
    country: CountryCode | None = None
    languages: Annotated[list[LanguageCode], Field(max_length=10)] | None = None
    is_open_to_mentoring: bool | None = None
    theme: ThemePreference | None = None
    is_message_push_enabled: bool | None = None
    is_reminder_push_enabled: bool | None = None
    is_session_email_enabled: bool | None = None
