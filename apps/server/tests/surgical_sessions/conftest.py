import pytest

from tests.helpers.surgical_sessions import create_session


@pytest.fixture
async def host(factory):
    return await factory.create_verified_provider(display_name="Kenji Sato", timezone="Asia/Tokyo")


@pytest.fixture
async def invitee(factory):
    return await factory.create_user(email="emeka@example.com", timezone="Africa/Lagos")


@pytest.fixture
async def session(factory, host, invitee):
    """Starts in 3 days and lasts 60 minutes."""
    return await create_session(factory, host, [invitee])
