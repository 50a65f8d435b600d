import json
from base64 import b64encode
from hashlib import sha256
from uuid import uuid4

import jwt
import pytest
from aiohttp import web
from aiohttp.test_utils import RawTestServer
from livekit import api as livekit

from sutura.errors import ServiceUnavailableError, UnauthorizedError
from sutura.integrations.media_server import LiveKitMediaServer, LiveKitSettings, RoomEvent

API_KEY = "test-key"
API_SECRET = "test-secret-with-at-least-32-characters"
EVENT_BODY = json.dumps({"event": "participant_joined", "room": {"name": "room-1"}}).encode()


class MockRoomService:
    def __init__(self):
        self.server = RawTestServer(self.handle_request)
        self.response = web.Response()
        self.request_body = None

    async def handle_request(self, request):
        self.request_body = await request.read()
        return self.response


@pytest.fixture
async def room_service():
    service = MockRoomService()
    async with service.server:
        yield service


@pytest.fixture
def media_server(room_service):
    url = f"ws://127.0.0.1:{room_service.server.port}"
    return LiveKitMediaServer(
        LiveKitSettings(livekit_url=url, livekit_api_key=API_KEY, livekit_api_secret=API_SECRET)
    )


def sign_body(body, secret=API_SECRET):
    return (
        livekit.AccessToken(API_KEY, secret).with_sha256(b64encode(sha256(body).digest()).decode()).to_jwt()
    )


def create_token(media_server, user_id):
    return media_server.create_credentials("room-1", user_id=user_id, metadata="{}").token


def test_token_grants_one_user_one_room(media_server):
    user_id = uuid4()

    claims = livekit.TokenVerifier(API_KEY, API_SECRET).verify(create_token(media_server, user_id))

    assert (claims.identity, claims.video) == (
        str(user_id),
        livekit.VideoGrants(room_join=True, room="room-1"),
    )


def test_token_expires_after_2_minutes(media_server):
    claims = jwt.decode(create_token(media_server, uuid4()), options={"verify_signature": False})

    assert claims["exp"] - claims["nbf"] == pytest.approx(120, abs=1)


def test_signed_event_is_parsed(media_server):
    event = media_server.parse_event(EVENT_BODY, sign_body(EVENT_BODY))

    assert event == RoomEvent(event_type="participant_joined", channel_name="room-1")


@pytest.mark.parametrize(("signed_body", "secret"), [(b"{}", API_SECRET), (EVENT_BODY, API_SECRET.upper())])
def test_event_with_invalid_signature_is_refused(media_server, signed_body, secret):
    with pytest.raises(UnauthorizedError):
        media_server.parse_event(EVENT_BODY, sign_body(signed_body, secret))


def test_participant_token_does_not_sign_an_event(media_server):
    with pytest.raises(UnauthorizedError):
        media_server.parse_event(EVENT_BODY, create_token(media_server, uuid4()))


async def test_create_room_sets_the_participant_limit(media_server, room_service):
    await media_server.create_room("room-1", max_participant_count=16)

    assert livekit.CreateRoomRequest.FromString(room_service.request_body).max_participants == 16


async def test_remove_participant_revokes_issued_tokens(media_server, room_service):
    await media_server.remove_participant("room-1", uuid4())

    assert livekit.RoomParticipantIdentity.FromString(room_service.request_body).revoke_token_ts > 0


async def test_participant_ids_are_their_identities(media_server, room_service):
    user_id = uuid4()
    response = livekit.ListParticipantsResponse(participants=[{"identity": str(user_id)}])
    room_service.response = web.Response(body=response.SerializeToString())

    assert await media_server.list_participant_ids("room-1") == [user_id]


async def test_missing_room_has_no_participants(media_server, room_service):
    room_service.response = web.json_response({"code": "not_found", "msg": "no such room"}, status=404)

    assert await media_server.list_participant_ids("room-1") == []


async def test_proxy_error_raises_service_unavailable(media_server, room_service):
    room_service.response = web.Response(status=502, text="Bad Gateway")

    with pytest.raises(ServiceUnavailableError):
        await media_server.delete_room("room-1")


async def test_stopped_server_raises_service_unavailable(media_server, room_service):
    await room_service.server.close()

    with pytest.raises(ServiceUnavailableError):
        await media_server.create_room("room-1", max_participant_count=16)
