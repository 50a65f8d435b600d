from dataclasses import dataclass

from dev.fakes.media_server import FAKE_SIGNATURE
from sutura.users.models import User
from tests.helpers.http import build_auth_headers


@dataclass
class OpenSession:
    session: dict
    host: User
    invitee: User

    @property
    def channel_name(self):
        return self.session["channelName"]


async def join_session(client, user, session):
    return await client.post(f"/sessions/{session['id']}/join", headers=build_auth_headers(user))


async def end_session(client, user, session):
    return await client.post(f"/sessions/{session['id']}/end", headers=build_auth_headers(user))


async def post_room_event(client, event_type, channel_name):
    return await client.post(
        "/media-server/events",
        json={"event_type": event_type, "channel_name": channel_name},
        headers={"Authorization": FAKE_SIGNATURE},
    )
