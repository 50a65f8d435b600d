import pytest

from tests.helpers.chat import create_conversation


@pytest.fixture
async def sender(factory):
    return await factory.create_user(display_name="Kenji Sato")


@pytest.fixture
async def recipient(factory):
    return await factory.create_user(display_name="Amara Phiri")


@pytest.fixture
async def third_member(factory):
    return await factory.create_user(display_name="Inês Carvalho")


@pytest.fixture
async def direct_chat(client, sender, recipient):
    return await create_conversation(client, sender, recipient)


@pytest.fixture
async def group_chat(client, sender, recipient, third_member):
    """A group chat that sender owns."""
    return await create_conversation(client, sender, recipient, third_member)
