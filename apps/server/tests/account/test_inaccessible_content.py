import pytest

from sutura.posts.models import Post
from sutura.users.models import User
from tests.helpers.chat import create_conversation, remove_member, send_message
from tests.helpers.groups import leave_group
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.queries import record_queries
from tests.helpers.reports import create_report, decide_report

KINDS = ["message", "comment", "post"]


@pytest.fixture
async def author(factory):
    return await factory.create_verified_provider()


@pytest.fixture
async def group(factory, author, colleague):
    return await factory.create_group(colleague, [author], visibility="private")


@pytest.fixture
async def group_chat(client, factory, author, colleague):
    return await create_conversation(client, colleague, author, await factory.create_user())


@pytest.fixture
async def content(client, factory, author, colleague, group, group_chat):
    """One record of each kind by author, whose text is its kind."""
    return {
        "post": await factory.create_post(author, group, text="post"),
        "comment": await factory.create_comment(
            author, await factory.create_post(colleague, group), text="comment"
        ),
        "message": await send_message(client, author, group_chat, text="message"),
    }


@pytest.fixture
async def inaccessible_content(client, author, group, group_chat, content):
    await leave_group(client, author, group)
    await remove_member(client, author, group_chat, author)
    return content


def list_content(client, user, **params):
    return client.get("/me/inaccessible-content", params=params, headers=build_auth_headers(user))


def delete_record(client, user, kind, record):
    return client.delete(f"/{kind}s/{record['id']}", headers=build_auth_headers(user))


@pytest.mark.usefixtures("content")
async def test_list_omits_accessible_content(client, author):
    assert get_item_values(await list_content(client, author), "id") == []


@pytest.mark.parametrize("field", ["kind", "text"])
@pytest.mark.usefixtures("inaccessible_content")
async def test_list_pages_newest_first(client, author, field):
    first_page = await list_content(client, author, limit=2)
    second_page = await list_content(client, author, cursor=first_page.json()["nextCursor"])

    assert get_item_values(first_page, field) + get_item_values(second_page, field) == KINDS


@pytest.mark.usefixtures("inaccessible_content")
async def test_list_omits_content_of_other_users(client, factory):
    assert get_item_values(await list_content(client, await factory.create_user()), "id") == []


@pytest.mark.usefixtures("inaccessible_content")
async def test_list_runs_3_queries(client, author):
    with record_queries() as statements:
        await list_content(client, author)

    assert len(statements) == 3


@pytest.mark.parametrize("kind", KINDS)
async def test_author_deletes_content_after_leaving(client, author, inaccessible_content, kind):
    await delete_record(client, author, kind, inaccessible_content[kind])

    assert set(get_item_values(await list_content(client, author), "kind")) == set(KINDS) - {kind}


async def test_author_deletes_a_clinical_post_after_revocation(client, factory, author):
    post = await factory.create_post(author, isClinical=True, hasPatientConsent=True)
    await factory.update_row(User, author.id, verification="rejected")

    await delete_record(client, author, "post", post)

    assert await factory.list_rows(Post) == []


async def test_author_deletes_a_comment_on_the_post_of_a_blocker(client, factory, author, colleague):
    comment = await factory.create_comment(author, await factory.create_post(colleague))
    await factory.create_block(colleague, author)

    await delete_record(client, author, "comment", comment)

    assert [post.comment_count for post in await factory.list_rows(Post)] == [0]


async def test_deleting_a_hidden_comment_does_not_decrement_the_count_again(
    client, factory, author, colleague
):
    comment = await factory.create_comment(author, await factory.create_post(colleague))
    report = await create_report(client, colleague, "comment", comment["id"])
    await decide_report(client, await factory.create_staff_user(), report, "hide")

    (await delete_record(client, author, "comment", comment)).raise_for_status()

    assert [post.comment_count for post in await factory.list_rows(Post)] == [0]


async def test_former_admin_cannot_delete_organization_news(client, factory, author):
    organization = await factory.create_organization([author])
    news = await factory.create_post(author, organization=organization)
    await client.delete(f"/organizations/{organization.id}/membership", headers=build_auth_headers(author))

    assert get_error(await delete_record(client, author, "post", news)) == (403, "forbidden")
