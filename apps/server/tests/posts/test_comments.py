from uuid import uuid4

import pytest
from sqlalchemy import select

from sutura.notifications.models import Notification
from sutura.posts.models import Post
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.locks import run_between_locks
from tests.helpers.queries import record_queries


@pytest.fixture
async def author(factory):
    return await factory.create_user()


@pytest.fixture
async def post(factory, author):
    return await factory.create_post(author)


async def list_comments(client, user, post, **params):
    return await client.get(f"/posts/{post['id']}/comments", params=params, headers=build_auth_headers(user))


async def get_comment_count(client, user, post):
    return (await client.get(f"/posts/{post['id']}", headers=build_auth_headers(user))).json()["commentCount"]


async def test_comments_are_paged_oldest_first(client, factory, author, post):
    for text in ["1", "2", "3"]:
        await factory.create_comment(author, post, text=text)

    first_page = await list_comments(client, author, post, limit=2)
    second_page = await list_comments(client, author, post, cursor=first_page.json()["nextCursor"])

    assert [get_item_values(page, "text") for page in (first_page, second_page)] == [["1", "2"], ["3"]]


async def test_repeated_client_id_counts_once(client, factory, author, post):
    client_id = str(uuid4())

    await factory.create_comment(author, post, clientId=client_id)
    await factory.create_comment(author, post, clientId=client_id)

    assert await get_comment_count(client, author, post) == 1


async def test_comment_over_2000_characters_returns_422(client, author, post):
    body = {"clientId": str(uuid4()), "text": "a" * 2001}

    response = await client.post(
        f"/posts/{post['id']}/comments", json=body, headers=build_auth_headers(author)
    )

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("actor", "expected_status"),
    [("commenter", 204), ("post_author", 204), ("manager", 204), ("reader", 403)],
)
async def test_deleting_a_comment_depends_on_the_actor(client, factory, actor, expected_status):
    users = {
        name: await factory.create_verified_provider()
        for name in ["commenter", "post_author", "manager", "reader"]
    }
    group = await factory.create_group(owner=users["manager"], members=[users["post_author"]])
    comment = await factory.create_comment(
        users["commenter"], await factory.create_post(users["post_author"], group)
    )

    response = await client.delete(f"/comments/{comment['id']}", headers=build_auth_headers(users[actor]))

    assert response.status_code == expected_status


async def test_deleting_a_comment_decrements_the_count(client, factory, author, post):
    comment = await factory.create_comment(author, post)

    await client.delete(f"/comments/{comment['id']}", headers=build_auth_headers(author))

    assert await get_comment_count(client, author, post) == 0


async def test_comment_list_runs_3_queries(client, factory, author, post):
    for _ in range(3):
        await factory.create_comment(await factory.create_user(), post)

    with record_queries() as statements:
        await list_comments(client, author, post)

    assert len(statements) == 3


async def test_deleting_a_post_locks_it_before_its_notifications(client, context, factory, author, post):
    await factory.create_comment(await factory.create_user(), post)
    deletion = client.delete(f"/posts/{post['id']}", headers=build_auth_headers(author))

    response = await run_between_locks(context, deletion, select(Post), select(Notification))

    assert response.status_code == 204


async def test_commenter_is_offered_the_deletion_of_only_their_own_comment(client, factory, author, post):
    commenter = await factory.create_user()
    await factory.create_comment(author, post)
    await factory.create_comment(commenter, post)

    assert get_item_values(await list_comments(client, commenter, post), "canDelete") == [False, True]


async def test_list_omits_the_comments_of_another_post(client, factory, author, post):
    await factory.create_comment(author, await factory.create_post(author))

    assert get_item_values(await list_comments(client, author, post), "id") == []


async def test_retry_returns_the_comment_with_its_author_and_client_id(factory, author, post):
    client_id = str(uuid4())
    await factory.create_comment(author, post)
    await factory.create_comment(await factory.create_user(), post, clientId=client_id)
    first_attempt = await factory.create_comment(author, post, clientId=client_id)

    retry = await factory.create_comment(author, post, clientId=client_id)

    assert retry["id"] == first_attempt["id"]


async def test_own_comment_does_not_allow_deleting_another_comment(client, factory, author, post):
    commenter = await factory.create_user()
    await factory.create_comment(commenter, post)
    comment = await factory.create_comment(author, post)

    response = await client.delete(f"/comments/{comment['id']}", headers=build_auth_headers(commenter))

    assert get_error(response) == (403, "forbidden")


async def test_deleting_a_comment_keeps_the_others(client, factory, author, post):
    kept_comment = await factory.create_comment(author, post)
    comment = await factory.create_comment(author, post)

    await client.delete(f"/comments/{comment['id']}", headers=build_auth_headers(author))

    assert get_item_values(await list_comments(client, author, post), "id") == [kept_comment["id"]]


async def test_post_author_is_offered_the_deletion_of_any_comment(client, factory, author, post):
    await factory.create_comment(await factory.create_user(), post)

    assert get_item_values(await list_comments(client, author, post), "canDelete") == [True]
