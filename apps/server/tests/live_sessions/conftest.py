from datetime import timedelta

import pytest

from tests.helpers.live_sessions import OpenSession, join_session
from tests.helpers.surgical_sessions import create_session


@pytest.fixture
def media_server(integrations):
    yield integrations.media_server
    integrations.media_server.is_available = True


@pytest.fixture
async def open_session(factory):
    """A session of 60 minutes that starts in 5, so that its join window is open."""
    host = await factory.create_verified_provider()
    invitee = await factory.create_user()
    session = await create_session(factory, host, [invitee], starts_in=timedelta(minutes=5))
    return OpenSession(session, host, invitee)


@pytest.fixture
async def call(client, media_server, open_session):
    """An open session whose host and invitee are connected."""
    for user in (open_session.host, open_session.invitee):
        (await join_session(client, user, open_session.session)).raise_for_status()
        media_server.rooms[open_session.channel_name].add(user.id)
    return open_session
