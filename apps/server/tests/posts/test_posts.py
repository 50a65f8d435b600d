import asyncio
from uuid import uuid4

import pytest

from sutura.posts.models import Comment, Like, Post
from tests.helpers.files import create_pdf
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.notifications import list_notification_kinds


@pytest.fixture
async def author(factory):
    return await factory.create_user()


async def send_post(client, user, **fields):
    body = {"clientId": str(uuid4()), "text": "A question", **fields}
    return await client.post("/posts", json=body, headers=build_auth_headers(user))


async def edit_post(client, user, post, text):
    response = await client.patch(
        f"/posts/{post['id']}", json={"text": text}, headers=build_auth_headers(user)
    )
    return response.raise_for_status().json()


async def get_post(client, user, post):
    return (await client.get(f"/posts/{post['id']}", headers=build_auth_headers(user))).json()


async def test_text_of_5000_emoji_is_accepted(client, author):
    response = await send_post(client, author, text="🩺" * 5000)

    assert response.json()["text"] == "🩺" * 5000


@pytest.mark.parametrize("text", ["", "   ", "a\x00b", pytest.param("a" * 5001, id="too-long")])
async def test_invalid_text_returns_422(client, author, text):
    assert get_error(await send_post(client, author, text=text)) == (422, "invalid_request")


async def test_concurrent_requests_with_one_client_id_return_one_post(client, factory, author):
    fields = {"clientId": str(uuid4()), "mediaKeys": [await factory.upload_media(author)]}

    responses = await asyncio.gather(*(send_post(client, author, **fields) for _ in range(3)))

    [post] = await factory.list_rows(Post)
    assert {response.json()["id"] for response in responses} == {str(post.id)}


async def test_images_keep_their_order(client, factory, author):
    keys = [await factory.upload_media(author) for _ in range(4)][::-1]

    response = await send_post(client, author, mediaKeys=keys)

    assert [media_ref["key"] for media_ref in response.json()["media"]] == keys


async def test_5_images_are_refused(client, factory, author):
    keys = [await factory.upload_media(author) for _ in range(5)]

    assert get_error(await send_post(client, author, mediaKeys=keys)) == (422, "invalid_request")


async def test_pdf_beside_an_image_is_refused(client, factory, author):
    keys = [await factory.upload_media(author), await factory.upload_media(author, create_pdf())]

    assert get_error(await send_post(client, author, mediaKeys=keys)) == (422, "invalid_media_combination")


async def test_posting_to_another_profile_is_refused(client, factory, author):
    other_user = await factory.create_user()

    assert get_error(await send_post(client, author, targetId=str(other_user.id))) == (403, "forbidden")


async def test_posting_to_a_group_needs_a_membership(client, factory, author):
    group = await factory.create_group(owner=await factory.create_verified_provider())

    response = await send_post(client, author, targetType="group", targetId=str(group.id))

    assert get_error(response) == (403, "membership_required")


async def test_unverified_admin_cannot_post_news(client, factory, author):
    organization = await factory.create_organization(admins=[author])

    response = await send_post(client, author, targetType="organization", targetId=str(organization.id))

    assert get_error(response) == (403, "verification_required")


async def test_edit_replaces_the_text(client, factory, author):
    post = await edit_post(client, author, await factory.create_post(author), "Revised")

    assert post["text"] == "Revised"


@pytest.mark.parametrize(("text", "is_edited"), [("Revised", True), ("Original", False)])
async def test_only_a_changed_text_marks_the_post_as_edited(client, factory, author, text, is_edited):
    post = await edit_post(client, author, await factory.create_post(author, text="Original"), text)

    assert bool(post["editedAt"]) is is_edited


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_another_user_cannot_change_a_post(client, factory, author, method):
    post = await factory.create_post(author)
    headers = build_auth_headers(await factory.create_user())

    response = await client.request(method, f"/posts/{post['id']}", json={"text": "Revised"}, headers=headers)

    assert get_error(response) == (403, "forbidden")


async def test_deleting_a_post_removes_its_comments(client, factory, author):
    post = await factory.create_post(author)
    await factory.create_comment(author, post)

    await client.delete(f"/posts/{post['id']}", headers=build_auth_headers(author))

    assert await factory.list_rows(Comment) == []


async def test_5_concurrent_likes_count_once(client, factory, author):
    post = await factory.create_post(author)

    await asyncio.gather(
        *(client.put(f"/posts/{post['id']}/like", headers=build_auth_headers(author)) for _ in range(5))
    )

    assert (await get_post(client, author, post))["likeCount"] == len(await factory.list_rows(Like)) == 1


async def test_repeated_unlike_counts_once(client, factory, author):
    post = await factory.create_post(author)

    for method in ["PUT", "DELETE", "DELETE"]:
        await client.request(method, f"/posts/{post['id']}/like", headers=build_auth_headers(author))

    assert (await get_post(client, author, post))["likeCount"] == 0


async def test_is_liked_is_true_only_for_the_user_who_liked(client, factory, author):
    post = await factory.create_post(author)
    reader = await factory.create_user()

    await client.put(f"/posts/{post['id']}/like", headers=build_auth_headers(reader))

    assert [(await get_post(client, user, post))["isLiked"] for user in (reader, author)] == [True, False]


async def test_unlike_removes_only_that_like(client, factory, author):
    reader = await factory.create_user()
    posts = [await factory.create_post(author) for _ in range(2)]
    likes = [(reader, posts[0]), (reader, posts[1]), (author, posts[0])]
    for user, post in likes:
        await client.put(f"/posts/{post['id']}/like", headers=build_auth_headers(user))

    await client.delete(f"/posts/{posts[0]['id']}/like", headers=build_auth_headers(reader))

    assert [(await get_post(client, user, post))["isLiked"] for user, post in likes] == [False, True, True]


async def test_retry_returns_the_post_with_its_author_and_client_id(factory, author):
    client_id = str(uuid4())
    await factory.create_post(author)
    await factory.create_post(await factory.create_user(), clientId=client_id)
    first_attempt = await factory.create_post(author, clientId=client_id)

    retry = await factory.create_post(author, clientId=client_id)

    assert retry["id"] == first_attempt["id"]


async def test_edit_keeps_the_text_of_other_posts(client, factory, author):
    other_post = await factory.create_post(author)

    await edit_post(client, author, await factory.create_post(author), "Corrected")

    assert (await get_post(client, author, other_post))["text"] == other_post["text"]


async def test_own_post_does_not_allow_deleting_another_post(client, factory, author):
    await factory.create_post(author)
    post = await factory.create_post(await factory.create_user())

    response = await client.delete(f"/posts/{post['id']}", headers=build_auth_headers(author))

    assert get_error(response) == (403, "forbidden")


async def test_deletion_keeps_unrelated_notifications(client, factory, author):
    await factory.create_user(following=[author])
    post = await factory.create_post(author)
    await factory.create_comment(await factory.create_user(), post)

    await client.delete(f"/posts/{post['id']}", headers=build_auth_headers(author))

    assert await list_notification_kinds(factory, author) == ["user_followed"]


async def test_member_of_another_group_cannot_post(client, factory, author):
    owner = await factory.create_verified_provider()
    await factory.create_group(owner, [author])
    group = await factory.create_group(owner)

    response = await send_post(client, author, targetType="group", targetId=str(group.id))

    assert get_error(response) == (403, "membership_required")


async def test_group_post_without_a_target_id_returns_422(client, author):
    assert get_error(await send_post(client, author, targetType="group")) == (422, "invalid_request")


async def test_profile_lists_only_its_own_posts(client, factory, author):
    post = await factory.create_post(author)
    await factory.create_post(await factory.create_user())

    response = await client.get(f"/users/{author.id}/posts", headers=build_auth_headers(author))

    assert get_item_values(response, "id") == [post["id"]]
