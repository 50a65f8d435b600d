import pytest


@pytest.fixture
async def owner(factory):
    return await factory.create_verified_provider()
