from datetime import timedelta
from uuid import uuid4

import pytest

from sutura.chat.models import Message
from sutura.chat.queries import MAX_UNREAD_COUNT
from sutura.clock import get_current_time
from sutura.context import open_transaction
from sutura.users.models import User
from tests.helpers.chat import delete_message, get_conversation, send_message
from tests.helpers.http import build_auth_headers
from tests.helpers.sockets import open_socket, receive_event


@pytest.fixture
async def messages(client, sender, direct_chat):
    return [await send_message(client, sender, direct_chat) for _ in range(2)]


async def get_unread_counts(client, viewer, conversation):
    """Return the conversation's count and the total."""
    details = await get_conversation(client, viewer, conversation)
    total = (await client.get("/conversations/unread-count", headers=build_auth_headers(viewer))).json()
    return details["unreadCount"], total["unreadCount"]


async def mark_read(client, viewer, conversation, last_read_at):
    path = f"/conversations/{conversation['id']}/read"
    response = await client.put(path, json={"lastReadAt": last_read_at}, headers=build_auth_headers(viewer))
    response.raise_for_status()


async def test_only_incoming_messages_are_unread(client, sender, recipient, direct_chat, messages):
    assert await get_unread_counts(client, recipient, direct_chat) == (2, 2)
    assert await get_unread_counts(client, sender, direct_chat) == (0, 0)


async def test_unread_count_stops_at_the_maximum(client, context, sender, recipient, direct_chat):
    async with open_transaction(context) as db_session:
        for index in range(MAX_UNREAD_COUNT + 1):
            sent_at = get_current_time() + timedelta(seconds=index + 1)
            ids = {"client_id": uuid4(), "conversation_id": direct_chat["id"], "sender_id": sender.id}
            db_session.add(Message(**ids, sent_at=sent_at, updated_at=sent_at))

    assert await get_unread_counts(client, recipient, direct_chat) == (MAX_UNREAD_COUNT, MAX_UNREAD_COUNT)


async def test_deleted_message_is_not_unread(client, sender, recipient, direct_chat, messages):
    await delete_message(client, sender, messages[1])

    assert await get_unread_counts(client, recipient, direct_chat) == (1, 1)


async def test_messages_of_deleted_sender_can_be_read(
    client, factory, sender, recipient, direct_chat, messages
):
    await factory.update_row(User, sender.id, deletion_requested_at=get_current_time())

    await mark_read(client, recipient, direct_chat, messages[1]["sentAt"])

    assert await get_unread_counts(client, recipient, direct_chat) == (0, 0)


async def test_read_marker_never_moves_back(client, recipient, direct_chat, messages):
    for message in reversed(messages):
        await mark_read(client, recipient, direct_chat, message["sentAt"])

    assert await get_unread_counts(client, recipient, direct_chat) == (0, 0)


async def test_future_read_marker_leaves_later_messages_unread(client, sender, recipient, direct_chat):
    await mark_read(client, recipient, direct_chat, "2999-01-01T00:00:00Z")

    await send_message(client, sender, direct_chat)

    assert await get_unread_counts(client, recipient, direct_chat) == (1, 1)


async def test_total_omits_muted_conversation(client, recipient, direct_chat, messages):
    await client.put(f"/conversations/{direct_chat['id']}/mute", headers=build_auth_headers(recipient))

    assert await get_unread_counts(client, recipient, direct_chat) == (2, 0)


async def test_read_marker_reaches_the_readers_other_devices(
    client, api_url, recipient, direct_chat, messages
):
    async with open_socket(api_url, recipient) as socket:
        await mark_read(client, recipient, direct_chat, messages[0]["sentAt"])

        assert (await receive_event(socket, "conversation.read"))["lastReadAt"] == messages[0]["sentAt"]


async def test_reading_leaves_other_conversations_unread(client, sender, recipient, direct_chat, group_chat):
    await send_message(client, sender, group_chat)
    message = await send_message(client, sender, direct_chat)

    await mark_read(client, recipient, direct_chat, message["sentAt"])

    assert await get_unread_counts(client, recipient, group_chat) == (1, 1)
