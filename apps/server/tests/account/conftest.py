import pytest

from tests.helpers.account_data import create_filled_account


@pytest.fixture
async def colleague(factory):
    return await factory.create_verified_provider()


@pytest.fixture
async def filled_user(factory, colleague):
    return await create_filled_account(factory, colleague)
