from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from sutura.patient_identifiers.schemas import IdentifierCheckedRequest
from sutura.schemas import ApiModel, UserText
from sutura.surgical_sessions.models import (
    MAX_DURATION_MIN,
    MAX_PARTICIPANT_COUNT,
    MIN_DURATION_MIN,
    InviteResponse,
    SessionStatus,
)
from sutura.users.schemas import UserSummary

MIN_YEAR = 2000
MAX_YEAR = 2999


def normalize_instant(instant: datetime) -> datetime:
    """The bounds keep date arithmetic and time zone conversions from overflowing."""
    if not MIN_YEAR <= instant.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {instant.year}")
    return instant.astimezone(UTC)


Instant = Annotated[AwareDatetime, AfterValidator(normalize_instant)]
Title = Annotated[UserText, Field(min_length=1, max_length=120)]
Procedure = Annotated[UserText, Field(min_length=1, max_length=200)]
SessionDuration = Annotated[int, Field(ge=MIN_DURATION_MIN, le=MAX_DURATION_MIN)]
# Invitees who declined stay listed, so the list can be longer than MAX_PARTICIPANT_COUNT.
InviteeIds = Annotated[list[UUID], Field(max_length=200)]


class SessionCreateRequest(IdentifierCheckedRequest):
    title: Title
    procedure: Procedure
    start_at: Instant
    duration_min: SessionDuration
    invitee_ids: InviteeIds = []
    group_id: UUID | None = None


class SessionUpdateRequest(IdentifierCheckedRequest):
    """A field that is absent or null stays as it is, except that a null groupId removes the group."""

    title: Title | None = None
    procedure: Procedure | None = None
    start_at: Instant | None = None
    duration_min: SessionDuration | None = None
    invitee_ids: InviteeIds | None = None
    group_id: UUID | None = None


class SessionReplyRequest(ApiModel):
    response: Literal[InviteResponse.ACCEPTED, InviteResponse.DECLINED]


class SessionInviteResponse(ApiModel):
    user_id: UUID
    user: UserSummary | None = Field(description="Null for a former member.")
    response: InviteResponse


class SessionSummary(ApiModel):
    """A session as lists show it."""

    kind: Literal["session"] = "session"
    id: UUID
    host_id: UUID
    host: UserSummary | None = Field(description="Null for a former member.")
    title: str
    procedure: str
    start_at: datetime
    duration_min: int
    status: SessionStatus
    group_id: UUID | None
    participant_count: int = Field(
        le=MAX_PARTICIPANT_COUNT, description="The host plus the invitees who have not declined."
    )
    own_response: InviteResponse | None = Field(description="Null unless the current user is an invitee.")


class SessionResponse(SessionSummary):
    channel_name: str
    group_name: str | None
    invitee_ids: list[UUID]
    invites: list[SessionInviteResponse]
    can_rejoin: bool = Field(description="A call that the user joined is still open, even past the end.")
    has_blocked_participant: bool = Field(
        description="Someone whom the current user blocked can join. A host's block excludes them instead."
    )
