from uuid import uuid4

import pytest

from sutura.clock import get_current_time
from sutura.groups.models import Group
from sutura.notifications.models import Notification
from sutura.posts.models import Post
from sutura.users.models import User
from tests.helpers.follows import follow_user
from tests.helpers.groups import join_group
from tests.helpers.http import build_auth_headers, get_item_values
from tests.helpers.queries import record_queries
from tests.helpers.sockets import open_socket, receive_event
from tests.helpers.surgical_sessions import create_session


@pytest.fixture
async def user(factory):
    return await factory.create_user()


def list_notifications(client, user):
    return client.get("/notifications", headers=build_auth_headers(user))


def mark_read(client, user, newest_id):
    return client.post("/notifications/read", json={"newestId": newest_id}, headers=build_auth_headers(user))


async def get_unread_count(client, user):
    response = await client.get("/notifications/unread-count", headers=build_auth_headers(user))
    return response.json()["unreadCount"]


async def test_list_is_newest_first(client, factory, user):
    follower = await factory.create_user(following=[user])
    await factory.create_comment(follower, await factory.create_post(user))

    assert get_item_values(await list_notifications(client, user), "kind") == [
        "post_commented",
        "user_followed",
    ]


@pytest.mark.parametrize(("is_hidden", "expected_title"), [(False, "Which mesh?"), (True, None)])
async def test_comment_notification_quotes_only_a_visible_post(
    client, factory, user, is_hidden, expected_title
):
    post = await factory.create_post(user, text="Which mesh?")
    await factory.create_comment(await factory.create_user(), post)
    await factory.update_row(Post, post["id"], hidden=is_hidden)

    assert get_item_values(await list_notifications(client, user), "targetTitle") == [expected_title]


async def test_each_invitation_has_the_title_of_its_session(client, factory, user):
    host = await factory.create_verified_provider()
    for title in ["First", "Second"]:
        await create_session(factory, host, [user], title=title)

    assert get_item_values(await list_notifications(client, user), "targetTitle") == ["Second", "First"]


async def test_title_of_an_inaccessible_session_is_omitted(client, factory, user):
    session = await create_session(factory, await factory.create_verified_provider())
    await factory.insert_rows(Notification(user_id=user.id, kind="session_changed", target_id=session["id"]))

    assert get_item_values(await list_notifications(client, user), "targetTitle") == [None]


async def test_repeated_action_replaces_its_notification(client, factory, user):
    follower = await factory.create_user(following=[user])
    await client.delete(f"/users/{user.id}/follow", headers=build_auth_headers(follower))

    await follow_user(client, follower, user)

    assert await get_unread_count(client, user) == 1


async def test_own_action_creates_no_notification(client, factory, user):
    await factory.create_comment(user, await factory.create_post(user))

    assert await get_unread_count(client, user) == 0


async def test_reading_leaves_later_notifications_unread(client, factory, user):
    for _ in range(3):
        await factory.create_user(following=[user])
    notification_ids = get_item_values(await list_notifications(client, user), "id")

    await mark_read(client, user, notification_ids[1])

    assert get_item_values(await list_notifications(client, user), "isRead") == [False, True, True]


async def test_user_cannot_mark_the_notification_of_another(client, factory, user):
    follower = await factory.create_user(following=[user])
    [notification_id] = get_item_values(await list_notifications(client, user), "id")

    await mark_read(client, follower, notification_id)

    assert await get_unread_count(client, user) == 1


async def test_notification_from_a_blocked_user_is_not_listed(client, factory, user):
    await factory.create_block(user, await factory.create_user(following=[user]))

    assert get_item_values(await list_notifications(client, user), "id") == []


async def test_notification_from_a_blocked_user_is_not_counted(client, factory, user):
    await factory.create_block(user, await factory.create_user(following=[user]))

    assert await get_unread_count(client, user) == 0


async def test_suspended_actor_is_a_former_member(client, factory, user):
    follower = await factory.create_user(following=[user])
    await factory.update_row(User, follower.id, suspended_at=get_current_time())

    assert get_item_values(await list_notifications(client, user), "actor") == [None]


async def test_list_runs_2_queries(client, factory, user):
    for _ in range(3):
        await factory.create_user(following=[user])

    with record_queries() as statements:
        await list_notifications(client, user)

    assert len(statements) == 2


async def test_each_join_request_has_the_name_of_its_group_unless_hidden(client, factory, user):
    owner = await factory.create_verified_provider()
    groups = [
        await factory.create_group(owner, name=name, visibility="private") for name in ("Hernia", "Burns")
    ]
    for group in groups:
        await join_group(client, user, group)
    await factory.update_row(Group, groups[0].id, hidden=True)

    assert get_item_values(await list_notifications(client, owner), "targetTitle") == ["Burns", None]


async def test_each_comment_notification_quotes_its_own_post(client, factory, user):
    commenter = await factory.create_user()
    for text in ("First", "Second"):
        await factory.create_comment(commenter, await factory.create_post(user, text=text))

    assert get_item_values(await list_notifications(client, user), "targetTitle") == ["Second", "First"]


async def test_notification_reaches_an_open_socket(api_url, factory, user):
    async with open_socket(api_url, user) as socket:
        await factory.create_user(following=[user])

        assert await receive_event(socket, "notification.new") == {"type": "notification.new"}


async def test_same_action_of_another_user_adds_a_notification(client, factory, user):
    post = await factory.create_post(user)

    for _ in range(2):
        await factory.create_comment(await factory.create_user(), post)

    assert await get_unread_count(client, user) == 2


async def test_notifying_another_user_keeps_an_earlier_notification(client, factory, user):
    follower = await factory.create_user(following=[user])

    await follow_user(client, follower, await factory.create_user())

    assert await get_unread_count(client, user) == 1


async def test_notification_from_staff_is_listed_for_a_user_with_a_block(client, factory, user):
    await factory.create_block(user, await factory.create_user())
    await factory.insert_rows(Notification(user_id=user.id, kind="ticket_answered", target_id=uuid4()))

    assert get_item_values(await list_notifications(client, user), "kind") == ["ticket_answered"]


async def test_read_notification_is_not_counted(client, factory, user):
    await factory.create_user(following=[user])
    [notification_id] = get_item_values(await list_notifications(client, user), "id")

    await mark_read(client, user, notification_id)

    assert await get_unread_count(client, user) == 0
