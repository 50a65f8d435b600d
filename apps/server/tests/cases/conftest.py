import pytest

from tests.helpers.cases import create_case, request_review


@pytest.fixture
async def owner(factory):
    return await factory.create_verified_provider()


@pytest.fixture
async def case(client, factory, owner):
    return await create_case(
        client, owner, notes="Perforated at the base.", mediaKeys=[await factory.upload_media(owner)]
    )


@pytest.fixture
async def reviewer(client, factory, owner, case):
    """A verified Provider whom owner has asked to review case."""
    user = await factory.create_verified_provider(display_name="Kenji Sato")
    (await request_review(client, owner, case, user)).raise_for_status()
    return user
