import asyncio

import pytest

from tests.helpers.follows import follow_user
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.queries import record_queries


@pytest.fixture
async def mentor(factory):
    return await factory.create_user(display_name="Kenji Sato")


async def get_profile(client, viewer, user):
    return (await client.get(f"/users/{user.id}", headers=build_auth_headers(viewer))).json()


async def test_repeated_follow_counts_once(client, factory, mentor):
    follower = await factory.create_user()

    await asyncio.gather(*(follow_user(client, follower, mentor) for _ in range(3)))

    profile = await get_profile(client, follower, mentor)
    assert (profile["followerCount"], profile["isFollowed"]) == (1, True)


async def test_repeated_unfollow_counts_once(client, factory, mentor):
    follower = await factory.create_user(following=[mentor])

    for _ in range(2):
        await client.delete(f"/users/{mentor.id}/follow", headers=build_auth_headers(follower))

    assert (await get_profile(client, mentor, follower))["followingCount"] == 0


async def test_unfollow_keeps_the_other_follows(client, factory, mentor):
    other_user = await factory.create_user()
    follower = await factory.create_user(following=[mentor, other_user])

    await client.delete(f"/users/{mentor.id}/follow", headers=build_auth_headers(follower))

    assert (await get_profile(client, follower, other_user))["isFollowed"] is True


async def test_two_users_can_follow_each_other_at_once(client, factory, mentor):
    trainee = await factory.create_user()

    responses = await asyncio.gather(
        follow_user(client, trainee, mentor), follow_user(client, mentor, trainee)
    )

    assert [response.status_code for response in responses] == [204, 204]


async def test_user_cannot_follow_themselves(client, mentor):
    assert get_error(await follow_user(client, mentor, mentor)) == (422, "invalid_request")


async def test_followers_are_listed_newest_first(client, factory, mentor):
    for name in ["First", "Second"]:
        await factory.create_user(display_name=name, following=[mentor])

    response = await client.get(f"/users/{mentor.id}/followers", headers=build_auth_headers(mentor))

    assert get_item_values(response, "displayName") == ["Second", "First"]


async def test_followers_omit_a_user_who_blocked_the_viewer(client, factory, mentor):
    viewer = await factory.create_user()
    await factory.create_block(await factory.create_user(following=[mentor]), viewer)

    response = await client.get(f"/users/{mentor.id}/followers", headers=build_auth_headers(viewer))

    assert get_item_values(response, "id") == []


async def test_following_lists_the_followed_users(client, factory, mentor):
    follower = await factory.create_user(following=[mentor])

    response = await client.get(f"/users/{follower.id}/following", headers=build_auth_headers(mentor))

    assert get_item_values(response, "displayName") == ["Kenji Sato"]


@pytest.mark.parametrize("list_name", ["followers", "following", "posts"])
async def test_profile_list_runs_3_queries(client, factory, mentor, list_name):
    for _ in range(3):
        await follow_user(client, mentor, await factory.create_user(following=[mentor]))
        await factory.create_post(mentor)

    with record_queries() as statements:
        response = await client.get(f"/users/{mentor.id}/{list_name}", headers=build_auth_headers(mentor))

    assert (len(response.json()["items"]), len(statements)) == (3, 3)


async def test_unfollow_keeps_the_other_followers(client, factory):
    user = await factory.create_user()
    followers = [await factory.create_user(following=[user]) for _ in range(2)]

    await client.delete(f"/users/{user.id}/follow", headers=build_auth_headers(followers[0]))

    response = await client.get(f"/users/{user.id}/followers", headers=build_auth_headers(user))
    assert get_item_values(response, "id") == [str(followers[1].id)]
