from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol
from uuid import UUID

import aiohttp
import structlog
from livekit import api as livekit
from livekit.api.room_service import RoomService
from pydantic import Field, SecretStr

from sutura.clock import get_current_time
from sutura.config import EnvironmentSettings
from sutura.errors import ErrorCode, ServiceUnavailableError, UnauthorizedError

REQUEST_TIMEOUT_SECONDS = 5
TOKEN_LIFETIME = timedelta(minutes=2)

logger = structlog.get_logger()


@dataclass(frozen=True)
class RoomCredentials:
    server_url: str
    token: str


@dataclass(frozen=True)
class RoomEvent:
    event_type: str
    channel_name: str


class MediaServer(Protocol):
    """The async methods are idempotent, and raise ServiceUnavailableError when the server fails."""

    async def create_room(self, channel_name: str, *, max_participant_count: int) -> None: ...

    async def delete_room(self, channel_name: str) -> None: ...

    async def list_participant_ids(self, channel_name: str) -> list[UUID]: ...

    async def remove_participant(self, channel_name: str, user_id: UUID) -> None: ...

    def create_credentials(self, channel_name: str, *, user_id: UUID, metadata: str) -> RoomCredentials:
        """The other participants receive metadata, and the token's holder cannot change it."""

    def parse_event(self, body: bytes, signature: str) -> RoomEvent:
        """Raises UnauthorizedError unless signature is the media server's for this webhook body."""


class LiveKitSettings(EnvironmentSettings):
    livekit_url: str = Field(pattern=r"^wss?://")
    livekit_api_key: str
    livekit_api_secret: SecretStr = Field(min_length=32)


class LiveKitMediaServer:
    def __init__(self, settings: LiveKitSettings) -> None:
        self._url = settings.livekit_url
        self._api_key = settings.livekit_api_key
        self._api_secret = settings.livekit_api_secret.get_secret_value()

    async def create_room(self, channel_name: str, *, max_participant_count: int) -> None:
        async with self._open_room_service(ignores_not_found=False) as rooms:
            await rooms.create_room(
                livekit.CreateRoomRequest(name=channel_name, max_participants=max_participant_count)
            )

    async def delete_room(self, channel_name: str) -> None:
        async with self._open_room_service(ignores_not_found=True) as rooms:
            await rooms.delete_room(livekit.DeleteRoomRequest(room=channel_name))

    async def list_participant_ids(self, channel_name: str) -> list[UUID]:
        response = livekit.ListParticipantsResponse()
        async with self._open_room_service(ignores_not_found=True) as rooms:
            response = await rooms.list_participants(livekit.ListParticipantsRequest(room=channel_name))
        return [UUID(participant.identity) for participant in response.participants]

    async def remove_participant(self, channel_name: str, user_id: UUID) -> None:
        request = livekit.RoomParticipantIdentity(
            room=channel_name, identity=str(user_id), revoke_token_ts=int(get_current_time().timestamp())
        )
        async with self._open_room_service(ignores_not_found=True) as rooms:
            await rooms.remove_participant(request)

    def create_credentials(self, channel_name: str, *, user_id: UUID, metadata: str) -> RoomCredentials:
        token = (
            livekit.AccessToken(self._api_key, self._api_secret)
            .with_identity(str(user_id))
            .with_metadata(metadata)
            .with_grants(livekit.VideoGrants(room_join=True, room=channel_name))
            .with_ttl(TOKEN_LIFETIME)
        )
        return RoomCredentials(server_url=self._url, token=token.to_jwt())

    def parse_event(self, body: bytes, signature: str) -> RoomEvent:
        receiver = livekit.WebhookReceiver(livekit.TokenVerifier(self._api_key, self._api_secret))
        try:
            event = receiver.receive(body.decode(), signature)
        except Exception as error:  # The SDK raises a plain Exception for a body that does not match.
            raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "the webhook signature is invalid") from error
        return RoomEvent(event_type=event.event, channel_name=event.room.name)

    @asynccontextmanager
    async def _open_room_service(self, *, ignores_not_found: bool) -> AsyncIterator[RoomService]:
        timeout = aiohttp.ClientTimeout(total=REQUEST_TIMEOUT_SECONDS)
        try:
            async with livekit.LiveKitAPI(
                self._url, self._api_key, self._api_secret, timeout=timeout
            ) as client:
                yield client.room
        except (livekit.ServerError, aiohttp.ClientError, TimeoutError) as error:
            if ignores_not_found and is_not_found(error):
                return
            logger.exception("media_server_request_failed")
            raise ServiceUnavailableError(
                ErrorCode.MEDIA_SERVER_UNAVAILABLE,
                f"the media server request failed with {type(error).__name__}",
            ) from error


def is_not_found(error: Exception) -> bool:
    return isinstance(error, livekit.ServerError) and error.code == livekit.ServerErrorCode.NOT_FOUND


def create_media_server() -> MediaServer:
    return LiveKitMediaServer(LiveKitSettings())
