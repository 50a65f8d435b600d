import os
from uuid import UUID

from pydantic import TypeAdapter

from sutura.config import Settings
from sutura.errors import ErrorCode, ServiceUnavailableError, UnauthorizedError
from sutura.integrations.media_server import MediaServer, RoomCredentials, RoomEvent, create_media_server

# The preview shows scripted participants when a join response names this URL.
FAKE_SERVER_URL = "fake://media-server"
FAKE_SIGNATURE = "fake-webhook-signature"


class FakeMediaServer:
    """Keeps rooms in memory. No client connects to it, so tests add the participants' ids to rooms."""

    def __init__(self) -> None:
        self.rooms: dict[str, set[UUID]] = {}
        self.is_available = True

    async def create_room(self, channel_name: str, *, max_participant_count: int) -> None:
        self._require_availability()
        self.rooms.setdefault(channel_name, set())

    async def delete_room(self, channel_name: str) -> None:
        self._require_availability()
        self.rooms.pop(channel_name, None)

    async def list_participant_ids(self, channel_name: str) -> list[UUID]:
        self._require_availability()
        return list(self.rooms.get(channel_name, ()))

    async def remove_participant(self, channel_name: str, user_id: UUID) -> None:
        self._require_availability()
        self.rooms.get(channel_name, set()).discard(user_id)

    def create_credentials(self, channel_name: str, *, user_id: UUID, metadata: str) -> RoomCredentials:
        return RoomCredentials(server_url=FAKE_SERVER_URL, token=f"{channel_name}:{user_id}")

    def parse_event(self, body: bytes, signature: str) -> RoomEvent:
        if signature != FAKE_SIGNATURE:
            raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "signature must be FAKE_SIGNATURE")
        return TypeAdapter(RoomEvent).validate_json(body)

    def _require_availability(self) -> None:
        if not self.is_available:
            raise ServiceUnavailableError(ErrorCode.MEDIA_SERVER_UNAVAILABLE, "is_available is False")


def create_dev_media_server(settings: Settings) -> MediaServer:
    return create_media_server() if os.environ.get("LIVEKIT_URL") else FakeMediaServer()
