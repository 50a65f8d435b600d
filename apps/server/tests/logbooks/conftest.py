import pytest


@pytest.fixture
async def owner(factory):
    return await factory.create_verified_provider()


@pytest.fixture
async def reviewer(factory):
    return await factory.create_verified_provider(display_name="Kenji Sato")
