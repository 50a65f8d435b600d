import asyncio
from uuid import uuid4

import pytest

from sutura.clock import get_current_time
from sutura.users.models import Follow, User
from tests.helpers.follows import follow_user
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.queries import record_queries


@pytest.fixture
async def blocker(factory):
    return await factory.create_user()


@pytest.fixture
async def blocked(factory):
    return await factory.create_user()


def send_block_request(client, actor, user_id, method="PUT"):
    return client.request(method, f"/users/{user_id}/block", headers=build_auth_headers(actor))


async def get_profile_status(client, viewer, user):
    return (await client.get(f"/users/{user.id}", headers=build_auth_headers(viewer))).status_code


@pytest.fixture
async def mutual_follows(client, blocker, blocked):
    await follow_user(client, blocker, blocked)
    await follow_user(client, blocked, blocker)


@pytest.mark.usefixtures("mutual_follows")
async def test_block_removes_follows_in_both_directions(client, factory, blocker, blocked):
    await send_block_request(client, blocker, blocked.id)

    assert await factory.list_rows(Follow) == []


@pytest.mark.usefixtures("mutual_follows")
async def test_block_decrements_the_follow_counts(client, factory, blocker, blocked):
    await send_block_request(client, blocker, blocked.id)

    assert {(user.follower_count, user.following_count) for user in await factory.list_rows(User)} == {(0, 0)}


async def test_follow_concurrent_with_a_block_does_not_remain(client, factory, blocker, blocked):
    await asyncio.gather(
        send_block_request(client, blocker, blocked.id), follow_user(client, blocked, blocker)
    )

    assert await factory.list_rows(Follow) == []


async def test_block_hides_each_profile_from_the_other(client, blocker, blocked):
    await send_block_request(client, blocker, blocked.id)

    assert await get_profile_status(client, blocker, blocked) == 404
    assert await get_profile_status(client, blocked, blocker) == 404


@pytest.mark.parametrize("is_author_blocker", [True, False])
async def test_block_hides_posts_in_a_shared_group(client, factory, blocker, blocked, is_author_blocker):
    author, viewer = (blocker, blocked) if is_author_blocker else (blocked, blocker)
    group = await factory.create_group(await factory.create_verified_provider(), [author, viewer])
    await factory.create_post(author, group)

    await send_block_request(client, blocker, blocked.id)

    assert get_item_values(await client.get("/feed", headers=build_auth_headers(viewer)), "id") == []


async def test_blocked_commenter_is_a_former_member(client, factory, blocker, blocked):
    post = await factory.create_post(await factory.create_user())
    await factory.create_comment(blocked, post)

    await send_block_request(client, blocker, blocked.id)

    response = await client.get(f"/posts/{post['id']}/comments", headers=build_auth_headers(blocker))
    assert get_item_values(response, "author") == [None]


async def test_unblock_restores_the_profile(client, blocker, blocked):
    await send_block_request(client, blocker, blocked.id)

    await send_block_request(client, blocker, blocked.id, "DELETE")

    assert await get_profile_status(client, blocker, blocked) == 200


async def test_blocked_user_cannot_remove_the_block(client, blocker, blocked):
    await send_block_request(client, blocker, blocked.id)

    await send_block_request(client, blocked, blocker.id, "DELETE")

    assert await get_profile_status(client, blocked, blocker) == 404


async def test_unblock_keeps_the_block_of_another_user(client, factory, blocker, blocked):
    await factory.create_block(blocker, blocked)

    await send_block_request(client, await factory.create_user(), blocked.id, "DELETE")

    assert await get_profile_status(client, blocked, blocker) == 404


async def test_blocked_user_cannot_follow(client, blocker, blocked):
    await send_block_request(client, blocker, blocked.id)

    assert get_error(await follow_user(client, blocked, blocker)) == (404, "not_found")


async def test_block_of_oneself_is_refused(client, blocker):
    assert get_error(await send_block_request(client, blocker, blocker.id)) == (422, "invalid_request")


async def test_block_of_an_unknown_user_returns_404(client, blocker):
    assert get_error(await send_block_request(client, blocker, uuid4())) == (404, "not_found")


async def test_list_omits_those_who_blocked_the_viewer(client, factory, blocker, blocked):
    await factory.create_block(blocker, blocked)
    await factory.create_block(await factory.create_user(), blocker)

    response = await client.get("/me/blocked-users", headers=build_auth_headers(blocker))

    assert get_item_values(response, "id") == [str(blocked.id)]


async def test_list_runs_2_queries(client, factory, blocker):
    for _ in range(3):
        await factory.create_block(blocker, await factory.create_user())

    with record_queries() as statements:
        await client.get("/me/blocked-users", headers=build_auth_headers(blocker))

    assert len(statements) == 2


async def test_unblock_keeps_the_blockers_other_blocks(client, factory, blocker, blocked):
    await factory.create_block(blocker, blocked)

    await send_block_request(client, blocker, (await factory.create_user()).id, "DELETE")

    assert await get_profile_status(client, blocked, blocker) == 404


async def test_list_omits_an_account_that_awaits_deletion(client, factory, blocker, blocked):
    await factory.create_block(blocker, blocked)
    await factory.update_row(User, blocked.id, deletion_requested_at=get_current_time())

    response = await client.get("/me/blocked-users", headers=build_auth_headers(blocker))

    assert get_item_values(response, "id") == []
