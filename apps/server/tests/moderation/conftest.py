import pytest


@pytest.fixture
async def author(factory):
    return await factory.create_verified_provider(display_name="Kenji Sato")


@pytest.fixture
async def reporter(factory):
    return await factory.create_user()


@pytest.fixture
async def staff(factory):
    return await factory.create_staff_user(display_name="Sam Rivera")
