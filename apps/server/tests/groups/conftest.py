import pytest


@pytest.fixture
async def owner(factory):
    return await factory.create_verified_provider(display_name="Kenji Sato")


@pytest.fixture
async def member(factory):
    return await factory.create_verified_provider(display_name="Mariam Haddad")


@pytest.fixture
async def non_member(factory):
    return await factory.create_user(display_name="Tomás Beltrán")


@pytest.fixture
async def public_group(factory, owner, member):
    return await factory.create_group(owner, [member], name="Surgical Skills Lab")


@pytest.fixture
async def private_group(factory, owner, member):
    return await factory.create_group(owner, [member], name="Hernia Case Review", visibility="private")
