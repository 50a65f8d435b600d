from datetime import timedelta

import pytest

from tests.helpers.live_sessions import Meeting, join_session
from tests.helpers.surgical_sessions import create_session


@pytest.fixture
def media_server(integrations):
    yield integrations.media_server
    integrations.media_server.is_available = True


@pytest.fixture
async def meeting(factory):
    """A session of 60 minutes that starts in 5, so that its join window is open."""
    host = await factory.create_verified_provider()
    invitee = await factory.create_user()
    session = await create_session(factory, host, [invitee], starts_in=timedelta(minutes=5))
    return Meeting(session, host, invitee)


@pytest.fixture
async def call(client, media_server, meeting):
    """A meeting whose host and invitee are connected."""
    for user in (meeting.host, meeting.invitee):
        (await join_session(client, user, meeting.session)).raise_for_status()
        media_server.rooms[meeting.channel_name].add(user.id)
    return meeting
