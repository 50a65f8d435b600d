import pytest

from sutura.groups.models import Group
from sutura.notifications.models import Notification
from sutura.posts.models import Post
from sutura.search.models import SearchToken
from tests.helpers.groups import join_group, send_group_request
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.notifications import list_notification_kinds
from tests.helpers.queries import record_queries


async def create_group(client, owner, **fields):
    body = {"name": "Cardiac Surgery Forum", "description": "Valves", "visibility": "private", **fields}
    return await client.post("/groups", json=body, headers=build_auth_headers(owner))


async def list_names(client, viewer, path):
    return get_item_values(await client.get(path, headers=build_auth_headers(viewer)), "name")


async def test_creator_becomes_the_owner(client, owner):
    assert (await create_group(client, owner)).json()["ownerId"] == str(owner.id)


async def test_creator_is_the_only_member(client, owner):
    group = (await create_group(client, owner)).json()

    assert (group["managerIds"], group["memberCount"]) == ([str(owner.id)], 1)


async def test_creator_has_a_managers_membership(client, owner):
    group = (await create_group(client, owner)).json()

    assert group["membership"] == {
        "userId": str(owner.id),
        "targetId": group["id"],
        "targetType": "group",
        "role": "manager",
        "status": "active",
    }


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " ab "},
        {"name": "a" * 81},
        {"name": "ab\x00"},
        {"description": "a" * 501},
        {"visibility": "secret"},
    ],
)
async def test_create_group_refuses_an_invalid_field(client, owner, fields):
    assert get_error(await create_group(client, owner, **fields)) == (422, "invalid_request")


async def test_search_finds_a_private_group(client, owner, non_member):
    await create_group(client, owner)

    assert await list_names(client, non_member, "/search/groups?q=car") == ["Cardiac Surgery Forum"]


@pytest.mark.parametrize(("query", "expected_names"), [("kno", ["Knot Club"]), ("skills", [])])
async def test_rename_updates_the_search_index(client, owner, public_group, query, expected_names):
    await send_group_request(client, owner, public_group, "PATCH", json={"name": "Knot Club"})

    assert await list_names(client, owner, f"/search/groups?q={query}") == expected_names


async def test_edit_can_clear_the_description(client, factory, owner, public_group):
    await factory.update_row(Group, public_group.id, description="Drills")

    response = await send_group_request(client, owner, public_group, "PATCH", json={"description": ""})

    assert (response.json()["name"], response.json()["description"]) == (public_group.name, "")


@pytest.mark.parametrize("model", [Post, Notification, SearchToken])
async def test_deletion_removes_the_rows_that_refer_to_the_group(
    client, factory, owner, non_member, private_group, model
):
    await factory.create_post(owner, group=private_group)
    await join_group(client, non_member, private_group)

    await send_group_request(client, owner, private_group, "DELETE")

    assert await factory.list_rows(model, model.target_id == private_group.id) == []


@pytest.mark.parametrize("route", ["GET", "GET /posts", "GET /members", "PUT /membership", "DELETE"])
async def test_hidden_group_is_not_found(client, factory, owner, public_group, route):
    await factory.update_row(Group, public_group.id, hidden=True)

    assert get_error(await send_group_request(client, owner, public_group, route)) == (404, "not_found")


@pytest.mark.parametrize("path", ["/me/groups", "/me/suggested-groups", "/search/groups?q=skills"])
async def test_hidden_group_is_not_listed(client, factory, owner, member, public_group, path):
    for group in (public_group, await factory.create_group(owner)):
        await factory.update_row(Group, group.id, hidden=True)

    assert await list_names(client, member, path) == []


@pytest.mark.parametrize(
    ("path", "expected_names"),
    [
        ("/me/groups", ["Surgical Skills Lab"]),
        ("/me/groups?includesRequests=true", ["Hernia Case Review", "Surgical Skills Lab"]),
    ],
)
async def test_own_groups_include_requests_on_demand(
    client, non_member, public_group, private_group, path, expected_names
):
    for group in (public_group, private_group):
        await join_group(client, non_member, group)

    assert await list_names(client, non_member, path) == expected_names


@pytest.mark.usefixtures("public_group", "private_group")
async def test_suggestions_are_the_largest_unjoined_public_groups(client, factory, owner, non_member):
    await factory.create_group(owner, name="Small Group")
    await factory.create_group(owner, [non_member], name="Joined Group")

    assert await list_names(client, non_member, "/me/suggested-groups") == [
        "Surgical Skills Lab",
        "Small Group",
    ]


@pytest.mark.parametrize("path", ["/me/groups", "/me/suggested-groups", "/search/groups?q=joined"])
async def test_group_list_runs_2_queries(client, factory, owner, member, path):
    for _ in range(3):
        await factory.create_group(owner, [member], name="Joined Group")
        await factory.create_group(owner, name="Suggested Group")

    with record_queries() as statements:
        names = await list_names(client, member, path)

    assert (len(names), len(statements)) == (3, 2)


@pytest.mark.parametrize("list_name", ["posts", "members", "join-requests"])
async def test_group_content_list_runs_3_queries(client, factory, owner, private_group, list_name):
    for _ in range(2):
        await factory.create_post(owner, group=private_group)
        await join_group(client, await factory.create_user(), private_group)

    with record_queries() as statements:
        response = await send_group_request(client, owner, private_group, f"GET /{list_name}")

    assert (len(response.json()["items"]), len(statements)) == (2, 3)


async def test_private_group_with_posts_cannot_become_public(client, factory, owner, member, private_group):
    await factory.create_post(member, group=private_group)

    response = await client.patch(
        f"/groups/{private_group.id}", json={"visibility": "public"}, headers=build_auth_headers(owner)
    )

    assert get_error(response) == (409, "private_group_has_posts")


async def test_public_group_with_posts_can_become_private(client, factory, owner, public_group):
    await factory.create_post(owner, public_group)

    response = await send_group_request(client, owner, public_group, "PATCH", json={"visibility": "private"})

    assert response.json()["visibility"] == "private"


async def test_private_group_without_a_visible_post_can_become_public(client, factory, owner, private_group):
    await factory.create_post(owner)
    await factory.update_row(Post, (await factory.create_post(owner, private_group))["id"], hidden=True)

    response = await send_group_request(client, owner, private_group, "PATCH", json={"visibility": "public"})

    assert response.json()["visibility"] == "public"


async def test_edit_of_a_private_group_with_posts_can_repeat_its_visibility(
    client, factory, owner, private_group
):
    await factory.create_post(owner, private_group)

    response = await send_group_request(client, owner, private_group, "PATCH", json={"visibility": "private"})

    assert response.status_code == 200


async def test_deletion_keeps_the_comment_notifications_of_another_group(
    client, factory, owner, member, public_group, private_group
):
    await factory.create_comment(member, await factory.create_post(owner, private_group))

    (await send_group_request(client, owner, public_group, "DELETE")).raise_for_status()

    assert await list_notification_kinds(factory, owner) == ["post_commented"]
