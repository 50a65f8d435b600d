import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy import delete, text

from sutura.auth.models import AuthSession
from sutura.chat import members
from sutura.chat.models import Message
from sutura.clock import get_current_time
from sutura.context import open_transaction
from sutura.users.models import User
from tests.helpers.chat import (
    add_member,
    build_send_frame,
    create_conversation,
    delete_message,
    send_message,
    submit_message,
)
from tests.helpers.clock import advance_clock
from tests.helpers.locks import run_during_transaction
from tests.helpers.queries import record_queries
from tests.helpers.sockets import open_socket, receive_event


async def test_message_reaches_every_device_of_both_members(client, api_url, sender, recipient, direct_chat):
    async with (
        open_socket(api_url, recipient) as first_socket,
        open_socket(api_url, recipient) as second_socket,
        open_socket(api_url, sender) as own_socket,
    ):
        message = await send_message(client, sender, direct_chat)

        for socket in (first_socket, second_socket, own_socket):
            assert (await receive_event(socket, "message.new"))["message"] == message


async def test_message_text_is_encrypted_at_rest(client, factory, sender, direct_chat):
    await send_message(client, sender, direct_chat, text="Rotation flap")

    [row] = await factory.list_rows(Message)
    assert b"Rotation" not in row.encrypted_text


async def test_text_message_runs_one_cacheable_statement(api_url, sender, direct_chat):
    async with open_socket(api_url, sender) as socket:
        with record_queries() as statements:
            await socket.send(build_send_frame(direct_chat))
            await receive_event(socket, "message.status")

    [statement] = statements
    # psycopg parses a longer statement again on every execution.
    assert len(statement) <= 4096


async def test_repeated_client_id_returns_the_stored_message(client, factory, sender, direct_chat):
    client_id = str(uuid4())

    messages = await asyncio.gather(
        *(send_message(client, sender, direct_chat, clientId=client_id) for _ in range(5))
    )

    [row] = await factory.list_rows(Message)
    assert {message["id"] for message in messages} == {str(row.id)}


async def test_repeat_reaches_a_recipient_who_missed_the_message(client, sender, recipient, direct_chat):
    message = await send_message(client, sender, direct_chat)

    async with open_socket(client.base_url, recipient) as socket:
        await send_message(client, sender, direct_chat, clientId=message["clientId"])

        assert (await receive_event(socket, "message.updated"))["message"] == message


async def test_repeat_does_not_reach_a_later_member(client, factory, sender, recipient):
    group_chat = await create_conversation(client, sender, recipient, await factory.create_user())
    message = await send_message(client, sender, group_chat)
    later_member = await factory.create_user()
    (await add_member(client, sender, group_chat, later_member)).raise_for_status()

    async with open_socket(client.base_url, later_member) as socket:
        await send_message(client, sender, group_chat, clientId=message["clientId"])
        later_message = await send_message(client, sender, group_chat)
        await delete_message(client, sender, later_message)

        assert (await receive_event(socket, "message.updated"))["message"]["id"] == later_message["id"]


async def test_repeated_message_with_attachment_is_acknowledged(client, factory, sender, direct_chat):
    fields = {"clientId": str(uuid4()), "mediaKey": await factory.upload_media(sender), "text": None}
    message = await send_message(client, sender, direct_chat, **fields)

    assert await send_message(client, sender, direct_chat, **fields) == message


async def test_concurrent_messages_get_distinct_timestamps(client, sender, recipient, direct_chat):
    messages = await asyncio.gather(
        *(send_message(client, user, direct_chat) for user in [sender, recipient] * 10)
    )

    assert len({message["sentAt"] for message in messages}) == 20


async def test_sent_at_increases_when_the_server_clock_steps_back(client, sender, direct_chat):
    with advance_clock(minutes=5):
        first_message = await send_message(client, sender, direct_chat)

    second_message = await send_message(client, sender, direct_chat)

    assert second_message["sentAt"] > first_message["sentAt"]


async def test_message_of_5000_emoji_is_accepted(client, sender, direct_chat):
    message = await send_message(client, sender, direct_chat, text="🩺" * 5000)

    assert message["text"] == "🩺" * 5000


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"text": "a" * 5001}, "invalid_request"),
        ({"text": "a\x00"}, "invalid_request"),
        ({"text": "a\ud800"}, "invalid_request"),
        ({"text": "   "}, "invalid_request"),
        ({"conversationId": "1"}, "invalid_request"),
        ({"conversationId": str(UUID(int=1))}, "not_found"),
        ({"mediaKey": str(UUID(int=1))}, "media_not_attachable"),
        ({"text": "MRN 4471902"}, "patient_identifier_detected"),
    ],
)
async def test_invalid_message_is_refused(client, factory, sender, direct_chat, fields, expected_code):
    status = await submit_message(client, sender, direct_chat, **fields)

    assert (status["status"], status["error"]["code"]) == ("failed", expected_code)
    assert await factory.list_rows(Message) == []


async def test_confirmed_identifier_match_is_sent(client, sender, direct_chat):
    status = await submit_message(client, sender, direct_chat, text="MRN 4471902", confirmNoIdentifiers=True)

    assert status["status"] == "sent"


async def test_non_member_cannot_send(client, factory, direct_chat):
    status = await submit_message(client, await factory.create_user(), direct_chat)

    assert status["error"]["code"] == "not_found"


async def test_block_refuses_direct_messages_both_ways(client, factory, sender, recipient, direct_chat):
    await factory.create_block(recipient, sender)

    statuses = [await submit_message(client, user, direct_chat) for user in (sender, recipient)]

    assert [status["error"]["code"] for status in statuses] == ["user_unavailable"] * 2


async def test_group_event_hides_blocked_sender(client, api_url, factory, sender, recipient, group_chat):
    await factory.create_block(recipient, sender)

    async with open_socket(api_url, recipient) as socket:
        await send_message(client, sender, group_chat)

        assert (await receive_event(socket, "message.new"))["message"]["sender"] is None


async def test_suspension_is_read_for_each_message(api_url, factory, sender, direct_chat):
    async with open_socket(api_url, sender) as socket:
        await factory.update_row(User, sender.id, suspended_at=get_current_time())

        await socket.send(build_send_frame(direct_chat))

        assert (await receive_event(socket, "message.status"))["error"]["code"] == "account_suspended"


async def test_send_that_waits_for_the_senders_removal_is_refused(
    client, context, sender, recipient, group_chat
):
    async def remove_recipient(db_session):
        await members.remove_member(
            db_session, recipient.id, conversation_id=UUID(group_chat["id"]), actor_id=sender.id
        )

    status = await run_during_transaction(
        context, submit_message(client, recipient, group_chat), remove_recipient
    )

    assert status["error"]["code"] == "not_found"


async def test_message_is_sent_after_the_database_dropped_its_connections(
    client, context, sender, direct_chat
):
    await send_message(client, sender, direct_chat)
    async with open_transaction(context) as db_session:
        await db_session.execute(
            text(
                "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
                " WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
            )
        )

    status = await submit_message(client, sender, direct_chat)

    assert status["status"] == "sent"


async def test_client_id_is_a_repeat_only_for_the_same_sender_and_conversation(
    client, sender, recipient, direct_chat, group_chat
):
    client_id = str(uuid4())
    senders_and_chats = [(sender, direct_chat), (recipient, direct_chat), (sender, group_chat)]
    messages = [await send_message(client, *pair, clientId=client_id) for pair in senders_and_chats]

    repeats = [await send_message(client, *pair, clientId=client_id) for pair in senders_and_chats]

    assert repeats == messages


async def test_sign_in_is_read_for_each_message(api_url, context, sender, direct_chat):
    async with open_socket(api_url, sender) as socket:
        await socket.send(build_send_frame(direct_chat))
        await receive_event(socket, "message.status")
        async with open_transaction(context) as db_session:
            await db_session.execute(delete(AuthSession).where(AuthSession.user_id == sender.id))

        await socket.send(build_send_frame(direct_chat))
        status = await receive_event(socket, "message.status")

    assert status["error"]["code"] == "invalid_token"


async def test_recipient_gets_one_event_per_message(client, api_url, sender, recipient, direct_chat):
    async with open_socket(api_url, recipient) as socket:
        messages = [await send_message(client, sender, direct_chat) for _ in range(2)]
        events = [await receive_event(socket, "message.new") for _ in messages]

    assert [event["message"] for event in events] == messages
