import pytest

from tests.helpers.http import build_auth_headers


async def create_group_id(client, owner, **fields):
    body = {"name": "Theatre Team", "description": "Zomba", "visibility": "public", **fields}
    response = await client.post("/groups", json=body, headers=build_auth_headers(owner))
    return response.raise_for_status().json()["id"]


async def test_repeated_request_returns_the_same_group(client, owner):
    group_id = await create_group_id(client, owner)

    assert await create_group_id(client, owner) == group_id


@pytest.mark.parametrize(
    "fields", [{"name": "Ward Team"}, {"description": "Blantyre"}, {"visibility": "private"}]
)
async def test_different_request_creates_another_group(client, owner, fields):
    group_id = await create_group_id(client, owner)

    assert await create_group_id(client, owner, **fields) != group_id


async def test_same_request_of_another_owner_creates_another_group(client, owner, member):
    group_id = await create_group_id(client, owner)

    assert await create_group_id(client, member) != group_id
