from uuid import uuid4

import pytest

from sutura.groups.models import Group
from tests.helpers.groups import get_group, join_group, leave_group, remove_member
from tests.helpers.http import build_auth_headers, get_error

READ_ROUTES = [
    "GET /groups/{group_id}/posts",
    "GET /groups/{group_id}/members",
    "GET /groups/{group_id}/members?q=kenji",
    "GET /posts/{post_id}",
    "GET /posts/{post_id}/comments",
    "GET /media/{media_key}",
    "GET /media/{media_key}?variant=thumbnail",
]
WRITE_ROUTES = [
    "PUT /posts/{post_id}/like",
    "POST /posts/{post_id}/comments",
    "DELETE /comments/{comment_id}",
]


@pytest.fixture
async def record_ids(factory, owner, private_group):
    media_key = await factory.upload_media(owner)
    post = await factory.create_post(owner, group=private_group, mediaKeys=[media_key])
    comment = await factory.create_comment(owner, post)
    return {
        "group_id": private_group.id,
        "post_id": post["id"],
        "comment_id": comment["id"],
        "media_key": media_key,
    }


@pytest.fixture
def list_accessible_routes(client, record_ids):
    """Return a function that lists the routes that do not answer a user with 404."""

    async def list_routes(user, routes=READ_ROUTES + WRITE_ROUTES):
        accessible_routes = []
        for route in routes:
            method, path = route.format(**record_ids).split()
            body = {"clientId": str(uuid4()), "text": "A comment"} if method == "POST" else None
            response = await client.request(method, path, json=body, headers=build_auth_headers(user))
            if response.status_code != 404:
                response.raise_for_status()
                accessible_routes.append(route)
        return accessible_routes

    return list_routes


async def test_member_can_read_the_content(list_accessible_routes, member):
    assert await list_accessible_routes(member, READ_ROUTES) == READ_ROUTES


async def test_non_member_cannot_access_content_by_id(list_accessible_routes, non_member):
    assert await list_accessible_routes(non_member) == []


async def test_requester_cannot_access_content_by_id(
    client, list_accessible_routes, non_member, private_group
):
    await join_group(client, non_member, private_group)

    assert await list_accessible_routes(non_member) == []


async def test_removed_member_cannot_access_content_by_id(
    client, list_accessible_routes, owner, member, private_group
):
    await remove_member(client, owner, private_group, member)

    assert await list_accessible_routes(member) == []


async def test_member_who_left_cannot_access_content_by_id(
    client, list_accessible_routes, member, private_group
):
    await leave_group(client, member, private_group)

    assert await list_accessible_routes(member) == []


async def test_staff_cannot_access_content_by_id(factory, list_accessible_routes):
    assert await list_accessible_routes(await factory.create_staff_user()) == []


async def test_other_post_lists_refuse_a_group_id(list_accessible_routes, non_member):
    routes = ["GET /users/{group_id}/posts", "GET /organizations/{group_id}/posts"]

    assert await list_accessible_routes(non_member, routes) == []


async def test_non_member_sees_the_member_count_without_any_member_id(client, non_member, private_group):
    group = await get_group(client, non_member, private_group)

    assert (group["memberCount"], group["ownerId"], group["managerIds"]) == (2, None, [])


async def test_requester_cannot_post(client, non_member, private_group):
    await join_group(client, non_member, private_group)
    body = {
        "clientId": str(uuid4()),
        "text": "Hello",
        "targetType": "group",
        "targetId": str(private_group.id),
    }

    response = await client.post("/posts", json=body, headers=build_auth_headers(non_member))

    assert get_error(response) == (403, "membership_required")


async def test_visible_post_elsewhere_does_not_open_a_private_photo(
    client, factory, owner, non_member, public_group, private_group
):
    await factory.create_post(owner, public_group)
    key = await factory.upload_media(owner)
    await factory.create_post(owner, private_group, mediaKeys=[key])

    response = await client.get(f"/media/{key}", headers=build_auth_headers(non_member))

    assert get_error(response) == (404, "not_found")


async def test_hidden_public_group_hides_its_posts(client, factory, owner, non_member, public_group):
    post = await factory.create_post(owner, public_group)
    await factory.update_row(Group, public_group.id, hidden=True)

    response = await client.get(f"/posts/{post['id']}", headers=build_auth_headers(non_member))

    assert get_error(response) == (404, "not_found")
