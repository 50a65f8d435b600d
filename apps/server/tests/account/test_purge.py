from pathlib import Path
from urllib.parse import unquote
from uuid import uuid4

from sqlalchemy import exists, select, text

from sutura.account.tasks import purge_deleted_accounts
from sutura.chat.models import Message
from sutura.context import open_transaction
from sutura.media.models import MediaFile
from sutura.metadata import load_metadata
from sutura.moderation.models import Report
from sutura.posts.models import Comment, Post
from sutura.users.models import User
from tests.helpers.account_data import MARKER
from tests.helpers.clock import advance_clock
from tests.helpers.deletion import delete_and_purge, request_deletion
from tests.helpers.http import build_auth_headers
from tests.helpers.reports import create_report

TABLES = load_metadata().sorted_tables
USER_REFERENCES = [
    key.parent for table in TABLES for key in table.foreign_keys if key.column.table.name == "users"
]


async def list_tables_containing(context, *search_terms):
    async with context.engine.connect() as connection:
        return [
            table.name
            for table in TABLES
            if await connection.scalar(
                text(f'SELECT 1 FROM "{table.name}" AS entry WHERE entry::text ~* :pattern LIMIT 1'),
                {"pattern": "|".join(search_terms)},
            )
        ]


def list_stored_paths(storage_directory, keys):
    return [path for path in storage_directory.rglob("*") if path.name in keys]


async def read_all_rows(context):
    """Return the rows of every table but the audit log, as text."""
    async with context.engine.connect() as connection:
        return {
            table.name: sorted(
                await connection.scalars(text(f'SELECT entry::text FROM "{table.name}" AS entry'))
            )
            for table in TABLES
            if table.name != "audit_events"
        }


async def test_filled_user_has_a_row_for_every_reference_to_users(context, filled_user):
    """Fails for a new table until AccountFiller fills it, so that the tests below cover it."""
    async with context.engine.connect() as connection:
        unfilled_columns = [
            str(column)
            for column in USER_REFERENCES
            if not await connection.scalar(select(exists().where(column == filled_user.id)))
        ]

    assert unfilled_columns == ["legal_holds.user_id"]


async def test_purge_leaves_the_user_only_in_the_audit_log(context, factory, filled_user):
    await delete_and_purge(factory, filled_user)

    assert await list_tables_containing(context, str(filled_user.id), MARKER) == ["audit_events"]


async def test_purge_deletes_every_stored_file(factory, settings, filled_user):
    keys = {str(media_file.key) for media_file in await factory.list_rows(MediaFile)}
    storage_directory = Path(unquote(settings.media_storage_url.removeprefix("file://")))
    stored_paths = list_stored_paths(storage_directory, keys)

    await delete_and_purge(factory, filled_user)

    assert (len(stored_paths), list_stored_paths(storage_directory, keys)) == (6, [])


async def test_purge_leaves_messages_as_removed(factory, filled_user):
    await delete_and_purge(factory, filled_user)

    [message] = await factory.list_rows(Message)
    assert (message.is_removed, message.encrypted_text) == (True, None)


async def test_purge_corrects_the_counters_of_other_users(factory, filled_user, colleague):
    await delete_and_purge(factory, filled_user)

    [user] = await factory.list_rows(User, User.id == colleague.id)
    [post] = await factory.list_rows(Post)
    assert [user.follower_count, user.following_count, post.like_count, post.comment_count] == [0, 0, 0, 0]


async def test_purge_waits_7_days(factory):
    await delete_and_purge(factory, await factory.create_user(), elapsed_days=6)

    assert len(await factory.list_rows(User)) == 1


async def test_organization_news_keeps_its_photo(client, factory, colleague):
    admin = await factory.create_verified_provider()
    key = await factory.upload_media(admin)
    await factory.create_post(admin, organization=await factory.create_organization([admin]), mediaKeys=[key])

    await delete_and_purge(factory, admin)

    assert (await client.get(f"/media/{key}", headers=build_auth_headers(colleague))).status_code == 200


async def test_purge_keeps_only_the_reports_of_retained_content(client, factory, colleague):
    admin = await factory.create_verified_provider()
    news = await factory.create_post(admin, organization=await factory.create_organization([admin]))
    group = await factory.create_group(admin)
    await create_report(client, colleague, "post", news["id"])
    await create_report(client, colleague, "group", group.id)
    await create_report(client, colleague, "post", (await factory.create_post(admin))["id"])

    await delete_and_purge(factory, admin)

    reports = await factory.list_rows(Report)
    assert {str(report.target_id) for report in reports} == {news["id"], str(group.id)}


async def test_purge_changes_no_row_of_other_users(context, factory, filled_user, colleague):
    await factory.create_post(colleague, organization=await factory.create_organization([colleague]))
    expected_rows = await read_all_rows(context)

    await delete_and_purge(factory, await factory.create_user())

    assert await read_all_rows(context) == expected_rows


async def test_purge_subtracts_only_the_counted_comments_of_each_post(client, factory, colleague):
    user = await factory.create_user()
    posts = [await factory.create_post(colleague) for _ in range(2)]
    await factory.create_comment(user, posts[0])
    await factory.insert_rows(
        Comment(client_id=uuid4(), post_id=posts[1]["id"], author_id=user.id, text="Spam", hidden=True)
    )

    await delete_and_purge(factory, user)

    assert [post.comment_count for post in await factory.list_rows(Post)] == [0, 0]


async def test_purge_skips_an_account_that_another_sweep_has_locked(client, context, factory):
    user = await factory.create_user()
    await request_deletion(client, user)

    async with open_transaction(context) as db_session:
        await db_session.get(User, user.id, with_for_update=True)
        with advance_clock(days=7):
            await purge_deleted_accounts(context)

    assert len(await factory.list_rows(User)) == 1


async def test_news_of_a_purged_admin_accepts_comments(factory, colleague):
    admin = await factory.create_verified_provider()
    news = await factory.create_post(admin, organization=await factory.create_organization([admin]))
    await delete_and_purge(factory, admin)

    comment = await factory.create_comment(colleague, news)

    assert comment["postId"] == news["id"]
