import asyncio
from uuid import uuid4

import pytest

from sutura.users.models import User
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.queries import record_queries


@pytest.fixture
async def admin(factory):
    return await factory.create_verified_provider()


@pytest.fixture
async def supporter(factory):
    return await factory.create_user()


@pytest.fixture
async def organization(factory, admin):
    return await factory.create_organization(admins=[admin])


async def change_membership(client, method, user, organization):
    return await client.request(
        method, f"/organizations/{organization.id}/membership", headers=build_auth_headers(user)
    )


async def get_organization(client, viewer, organization):
    return (await client.get(f"/organizations/{organization.id}", headers=build_auth_headers(viewer))).json()


async def test_joining_needs_no_approval(client, supporter, organization):
    response = await change_membership(client, "PUT", supporter, organization)

    assert response.json()["membership"] == {
        "userId": str(supporter.id),
        "targetId": str(organization.id),
        "targetType": "organization",
        "role": "member",
        "status": "active",
    }


async def test_repeated_join_counts_once(client, supporter, organization):
    await asyncio.gather(*(change_membership(client, "PUT", supporter, organization) for _ in range(3)))

    assert (await get_organization(client, supporter, organization))["memberCount"] == 2


async def test_repeated_leave_counts_once(client, admin, organization):
    await asyncio.gather(*(change_membership(client, "DELETE", admin, organization) for _ in range(3)))

    assert (await get_organization(client, admin, organization))["memberCount"] == 0


async def test_repeated_join_keeps_the_admin_role(client, admin, organization):
    response = await change_membership(client, "PUT", admin, organization)

    assert response.json()["adminIds"] == [str(admin.id)]


async def test_joining_adds_the_news_to_the_feed(client, factory, admin, supporter, organization):
    post = await factory.create_post(admin, organization=organization)
    await change_membership(client, "PUT", supporter, organization)

    response = await client.get("/feed", headers=build_auth_headers(supporter))

    assert get_item_values(response, "id") == [post["id"]]


async def test_news_shows_the_organization_as_its_author(client, factory, admin, supporter, organization):
    await factory.create_post(admin, organization=organization)

    response = await client.get(
        f"/organizations/{organization.id}/posts", headers=build_auth_headers(supporter)
    )

    [post] = response.json()["items"]
    assert (post["author"], post["targetName"]) == (None, organization.name)


async def test_verified_member_cannot_publish(client, factory):
    member = await factory.create_verified_provider()
    organization = await factory.create_organization(members=[member])
    body = {
        "clientId": str(uuid4()),
        "text": "News",
        "targetType": "organization",
        "targetId": str(organization.id),
    }

    response = await client.post("/posts", json=body, headers=build_auth_headers(member))

    assert get_error(response) == (403, "forbidden")


async def test_admin_whose_verification_was_revoked_cannot_publish(client, factory, admin, organization):
    await factory.update_row(User, admin.id, verification="rejected")

    assert (await get_organization(client, admin, organization))["canPublish"] is False


@pytest.mark.parametrize(
    ("is_admin_only", "expected_names"), [(False, ["Administered", "Joined"]), (True, ["Administered"])]
)
async def test_own_organizations_can_be_filtered_by_role(
    client, factory, admin, is_admin_only, expected_names
):
    await factory.create_organization(admins=[admin], name="Administered")
    await factory.create_organization(members=[admin], name="Joined")
    await factory.create_organization(name="Unrelated")

    response = await client.get(
        "/me/organizations", params={"isAdminOnly": is_admin_only}, headers=build_auth_headers(admin)
    )

    assert get_item_values(response, "name") == expected_names


@pytest.mark.parametrize(
    ("path", "expected_query_count"),
    [("/me/organizations", 2), ("/search/organizations?q=teach", 2), ("/organizations/{id}/posts", 3)],
)
async def test_list_runs_a_constant_number_of_queries(
    client, factory, admin, organization, path, expected_query_count
):
    await factory.create_organization(members=[admin])
    for _ in range(2):
        await factory.create_post(admin, organization=organization)

    with record_queries() as statements:
        response = await client.get(path.format(id=organization.id), headers=build_auth_headers(admin))

    assert (len(response.json()["items"]), len(statements)) == (2, expected_query_count)


async def test_admin_of_another_organization_cannot_publish(client, factory, admin, organization):
    other_organization = await factory.create_organization()
    body = {
        "clientId": str(uuid4()),
        "text": "News",
        "targetType": "organization",
        "targetId": str(other_organization.id),
    }

    response = await client.post("/posts", json=body, headers=build_auth_headers(admin))

    assert get_error(response) == (403, "forbidden")


async def test_blocking_an_admin_keeps_the_news_visible(client, factory, admin, supporter, organization):
    news = await factory.create_post(admin, organization=organization)
    await factory.create_block(supporter, admin)

    response = await client.get(f"/posts/{news['id']}", headers=build_auth_headers(supporter))

    assert response.status_code == 200


async def test_admin_ids_are_those_of_the_organizations_admins(
    client, factory, admin, supporter, organization
):
    other_admin = await factory.create_verified_provider()
    other_organization = await factory.create_organization([other_admin], [supporter])

    assert (await get_organization(client, supporter, other_organization))["adminIds"] == [
        str(other_admin.id)
    ]
