import asyncio
from uuid import uuid4

import pytest

from sutura.clock import get_current_time
from tests.helpers.chat import (
    create_conversation,
    delete_message,
    get_conversation,
    request_conversation,
    send_message,
)
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.queries import record_queries
from tests.helpers.sockets import open_socket, receive_event


def list_conversations(client, viewer, **params):
    return client.get("/conversations", params=params, headers=build_auth_headers(viewer))


async def test_pair_has_one_direct_conversation(client, sender, recipient):
    pairs = [(sender, recipient), (recipient, sender)] * 2

    conversations = await asyncio.gather(*(create_conversation(client, *pair) for pair in pairs))

    assert len({conversation["id"] for conversation in conversations}) == 1


async def test_conversation_needs_another_user(client, sender):
    assert get_error(await request_conversation(client, sender, sender)) == (422, "invalid_request")


async def test_group_chat_needs_a_title(client, sender, recipient, third_member):
    response = await request_conversation(client, sender, recipient, third_member)

    assert [error["field"] for error in response.json()["details"]["fieldErrors"]] == ["title"]


async def test_conversation_with_blocker_is_refused(client, factory, sender, recipient):
    await factory.create_block(recipient, sender)

    assert get_error(await request_conversation(client, sender, recipient)) == (403, "user_unavailable")


@pytest.mark.parametrize("column", ["suspended_at", "deletion_requested_at"])
async def test_conversation_with_inactive_user_is_refused(client, factory, sender, column):
    user = await factory.create_user(**{column: get_current_time()})

    assert get_error(await request_conversation(client, sender, user)) == (403, "user_unavailable")


async def test_member_limit_includes_the_creator(client, sender):
    body = {"memberIds": [str(uuid4()) for _ in range(50)], "title": "Everyone"}

    response = await client.post("/conversations", json=body, headers=build_auth_headers(sender))

    assert get_error(response) == (409, "conversation_member_limit_exceeded")


async def test_empty_direct_chat_is_listed_only_for_its_creator(client, sender, recipient, direct_chat):
    assert get_item_values(await list_conversations(client, sender), "id") == [direct_chat["id"]]
    assert get_item_values(await list_conversations(client, recipient), "id") == []


async def test_list_pages_by_latest_message(client, sender, direct_chat, group_chat):
    await send_message(client, sender, direct_chat)

    first_page = await list_conversations(client, sender, limit=1)
    second_page = await list_conversations(client, sender, limit=1, cursor=first_page.json()["nextCursor"])

    listed_ids = get_item_values(first_page, "id") + get_item_values(second_page, "id")
    assert listed_ids == [direct_chat["id"], group_chat["id"]]


async def test_list_shows_the_last_message(client, sender, direct_chat):
    messages = [await send_message(client, sender, direct_chat) for _ in range(2)]

    assert get_item_values(await list_conversations(client, sender), "lastMessage") == [messages[-1]]


async def test_list_runs_4_queries(client, sender, direct_chat, group_chat):
    for conversation in (direct_chat, group_chat):
        await send_message(client, sender, conversation)

    with record_queries() as statements:
        await list_conversations(client, sender)

    assert len(statements) == 4


async def test_blocked_peer_is_a_former_member(client, factory, sender, recipient, direct_chat):
    await factory.create_block(recipient, sender)

    assert (await get_conversation(client, sender, direct_chat))["peer"] is None


@pytest.mark.parametrize(
    "route", ["GET ", "PATCH ", "GET /members", "POST /members", "GET /messages", "PUT /mute", "PUT /read"]
)
async def test_conversation_is_not_found_for_non_member(client, factory, group_chat, route):
    non_member = await factory.create_staff_user()
    method, path_suffix = route.split(" ")
    body = {"title": "Mine", "memberIds": [str(non_member.id)], "lastReadAt": group_chat["lastMessageAt"]}

    response = await client.request(
        method,
        f"/conversations/{group_chat['id']}{path_suffix}",
        json=body,
        headers=build_auth_headers(non_member),
    )

    assert get_error(response) == (404, "not_found")


async def test_new_group_chat_is_announced_to_its_members(client, api_url, sender, recipient, third_member):
    async with open_socket(api_url, recipient) as socket:
        conversation = await create_conversation(client, sender, recipient, third_member)
        event = await receive_event(socket, "conversation.updated")

    assert event["conversationId"] == conversation["id"]


async def test_reopening_returns_the_direct_chat_of_that_pair(
    client, sender, recipient, third_member, direct_chat
):
    await create_conversation(client, sender, third_member)

    assert (await create_conversation(client, recipient, sender))["id"] == direct_chat["id"]


async def test_conversation_with_user_without_a_profile_is_refused(client, factory, sender):
    response = await request_conversation(client, sender, await factory.create_user(display_name=""))

    assert get_error(response) == (403, "user_unavailable")


async def test_empty_group_chat_is_listed_for_its_members(client, recipient, group_chat):
    assert get_item_values(await list_conversations(client, recipient), "id") == [group_chat["id"]]


async def test_mute_applies_to_one_member_of_one_conversation(
    client, sender, recipient, direct_chat, group_chat
):
    await client.put(f"/conversations/{direct_chat['id']}/mute", headers=build_auth_headers(recipient))

    memberships = [(recipient, direct_chat), (recipient, group_chat), (sender, direct_chat)]
    mute_states = [(await get_conversation(client, *membership))["isMuted"] for membership in memberships]
    assert mute_states == [True, False, False]


async def test_mute_reaches_the_members_other_devices(client, api_url, recipient, direct_chat):
    async with open_socket(api_url, recipient) as socket:
        await client.put(f"/conversations/{direct_chat['id']}/mute", headers=build_auth_headers(recipient))
        event = await receive_event(socket, "conversation.updated")

    assert event["conversationId"] == direct_chat["id"]


async def test_titled_conversation_needs_another_user(client, sender):
    response = await request_conversation(client, sender, sender, title="Notes")

    assert get_error(response) == (422, "invalid_request")


async def test_direct_chat_is_listed_for_the_recipient_of_its_first_message(
    client, sender, recipient, direct_chat
):
    await send_message(client, sender, direct_chat)

    assert get_item_values(await list_conversations(client, recipient), "id") == [direct_chat["id"]]


async def test_member_ids_omit_the_members_of_other_chats(client, sender, recipient, direct_chat, group_chat):
    conversation = await get_conversation(client, sender, direct_chat)

    assert set(conversation["memberIds"]) == {str(sender.id), str(recipient.id)}


async def test_deleting_an_earlier_message_keeps_the_last_message(client, sender, recipient, direct_chat):
    messages = [await send_message(client, sender, direct_chat) for _ in range(2)]

    await delete_message(client, sender, messages[0])

    assert (await get_conversation(client, recipient, direct_chat))["lastMessage"] == messages[1]
