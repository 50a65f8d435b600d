from uuid import UUID

import pytest
from sqlalchemy import delete

from sutura.chat.messages import remove_message
from sutura.chat.models import Message
from sutura.context import open_transaction
from sutura.users.models import User
from tests.helpers.chat import add_member, delete_message, remove_member, request_messages, send_message
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.queries import record_queries
from tests.helpers.sockets import open_socket, receive_event


@pytest.fixture
async def messages(client, sender, group_chat):
    return [await send_message(client, sender, group_chat, text=text) for text in "123"]


@pytest.fixture
async def photo_message(client, factory, sender, group_chat):
    return await send_message(client, sender, group_chat, mediaKey=await factory.upload_media(sender))


async def get_download_status(client, viewer, message):
    response = await client.get(f"/media/{message['media']['key']}", headers=build_auth_headers(viewer))
    return response.status_code


async def test_cursor_pages_from_newest_to_oldest(client, recipient, group_chat, messages):
    first_page = await request_messages(client, recipient, group_chat, limit=2)
    second_page = await request_messages(
        client, recipient, group_chat, cursor=first_page.json()["nextCursor"]
    )

    assert get_item_values(first_page, "text") + get_item_values(second_page, "text") == ["3", "2", "1"]


async def test_before_returns_earlier_messages(client, recipient, group_chat, messages):
    response = await request_messages(client, recipient, group_chat, before=messages[2]["sentAt"])

    assert get_item_values(response, "text") == ["2", "1"]


async def test_since_returns_later_changes_in_order(client, sender, recipient, group_chat, messages):
    await delete_message(client, sender, messages[0])

    response = await request_messages(client, recipient, group_chat, since=messages[1]["updatedAt"])

    assert get_item_values(response, "id") == [messages[2]["id"], messages[0]["id"]]
    assert get_item_values(response, "isRemoved") == [False, True]


@pytest.mark.parametrize("since", ["yesterday", "2027-01-08T09:00:00", "0001-01-01T00:00:00+23:00"])
async def test_invalid_since_is_refused(client, recipient, group_chat, since):
    response = await request_messages(client, recipient, group_chat, since=since)

    assert get_error(response) == (422, "invalid_request")


async def test_since_accepts_any_utc_offset(client, recipient, group_chat, messages):
    response = await request_messages(client, recipient, group_chat, since="2020-01-01T00:00:00+23:00")

    assert get_item_values(response, "text") == ["1", "2", "3"]


async def test_message_list_runs_3_queries(client, recipient, group_chat, messages):
    with record_queries() as statements:
        await request_messages(client, recipient, group_chat)

    assert len(statements) == 3


async def test_new_member_sees_only_later_messages(client, factory, sender, group_chat, messages):
    new_member = await factory.create_user()
    await add_member(client, sender, group_chat, new_member)

    await send_message(client, sender, group_chat, text="Welcome")

    assert get_item_values(await request_messages(client, new_member, group_chat), "text") == ["Welcome"]


async def test_deletion_erases_the_content(client, factory, sender, photo_message):
    await delete_message(client, sender, photo_message)

    [row] = await factory.list_rows(Message)
    assert (row.encrypted_text, row.media) == (None, [])


async def test_attachment_of_a_deleted_message_is_not_served(client, sender, photo_message):
    await delete_message(client, sender, photo_message)

    assert await get_download_status(client, sender, photo_message) == 404


async def test_deletion_reaches_open_sockets(client, api_url, sender, recipient, messages):
    async with open_socket(api_url, recipient) as socket:
        await delete_message(client, sender, messages[0])

        message = (await receive_event(socket, "message.updated"))["message"]

    assert (message["id"], message["isRemoved"], message["text"]) == (messages[0]["id"], True, None)


async def test_deletion_event_names_the_sender(client, api_url, sender, recipient, group_chat):
    message = await send_message(client, recipient, group_chat)

    async with open_socket(api_url, sender) as socket:
        await delete_message(client, recipient, message)
        event = await receive_event(socket, "message.updated")

    assert event["message"]["sender"] == message["sender"]


async def test_deletion_returns_403_for_recipient(client, recipient, messages):
    assert get_error(await delete_message(client, recipient, messages[0])) == (403, "forbidden")


async def test_deletion_returns_404_for_non_member(client, factory, messages):
    response = await delete_message(client, await factory.create_user(), messages[0])

    assert get_error(response) == (404, "not_found")


async def test_attachment_is_served_only_to_those_who_see_the_message(
    client, factory, sender, recipient, third_member, group_chat, photo_message
):
    non_member, later_member = await factory.create_staff_user(), await factory.create_user()
    await add_member(client, sender, group_chat, later_member)
    await remove_member(client, sender, group_chat, third_member)

    viewers = [recipient, non_member, later_member, third_member]
    statuses = [await get_download_status(client, viewer, photo_message) for viewer in viewers]

    assert statuses == [200, 404, 404, 404]


async def test_removed_message_outlives_its_senders_account(client, context, sender, recipient, direct_chat):
    message = await send_message(client, sender, direct_chat)

    async with open_transaction(context) as db_session:
        await remove_message(db_session, UUID(message["id"]))
        await db_session.execute(delete(User).where(User.id == sender.id))

    assert get_item_values(await request_messages(client, recipient, direct_chat), "isRemoved") == [True]


async def test_member_of_another_chat_cannot_download_an_attachment(
    client, factory, sender, third_member, direct_chat, group_chat
):
    await send_message(client, sender, group_chat)
    key = await factory.upload_media(sender)
    await send_message(client, sender, direct_chat, mediaKey=key)

    response = await client.get(f"/media/{key}", headers=build_auth_headers(third_member))

    assert get_error(response) == (404, "not_found")


async def test_blocked_sender_is_listed_as_a_former_member(client, factory, sender, recipient, group_chat):
    await send_message(client, sender, group_chat)
    await factory.create_block(recipient, sender)

    assert get_item_values(await request_messages(client, recipient, group_chat), "sender") == [None]


async def test_list_omits_the_messages_of_another_chat(client, sender, direct_chat, group_chat):
    await send_message(client, sender, group_chat)

    assert get_item_values(await request_messages(client, sender, direct_chat), "id") == []


async def test_repeated_deletion_changes_nothing(client, sender, direct_chat):
    message = await send_message(client, sender, direct_chat)
    await delete_message(client, sender, message)
    expected_page = (await request_messages(client, sender, direct_chat)).json()

    (await delete_message(client, sender, message)).raise_for_status()

    assert (await request_messages(client, sender, direct_chat)).json() == expected_page


async def test_own_message_does_not_allow_deleting_another_message(client, sender, recipient, direct_chat):
    await send_message(client, recipient, direct_chat)
    message = await send_message(client, sender, direct_chat)

    assert get_error(await delete_message(client, recipient, message)) == (403, "forbidden")
