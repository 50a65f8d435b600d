from uuid import UUID

from sutura.schemas import ApiModel


class ParticipantProfile(ApiModel):
    """Also the token's metadata, from which the other participants learn who has joined."""

    id: UUID
    display_name: str
    photo_url: str | None
    is_verified: bool
    is_host: bool
    join_index: int


class SessionJoinResponse(ApiModel):
    channel_name: str
    server_url: str
    token: str
    participant: ParticipantProfile
