import asyncio

from sutura.clock import get_current_time
from sutura.users.models import User
from tests.helpers.chat import (
    add_member,
    create_conversation,
    get_conversation,
    remove_member,
    submit_message,
)
from tests.helpers.http import build_auth_headers, get_error
from tests.helpers.queries import record_queries
from tests.helpers.sockets import open_socket, receive_event


def list_members(client, viewer, conversation):
    return client.get(f"/conversations/{conversation['id']}/members", headers=build_auth_headers(viewer))


def rename_conversation(client, actor, conversation):
    path = f"/conversations/{conversation['id']}"
    return client.patch(path, json={"title": "Journal club"}, headers=build_auth_headers(actor))


async def test_concurrent_additions_stop_at_50_members(client, factory, sender):
    users = [await factory.create_user() for _ in range(52)]
    conversation = await create_conversation(client, sender, *users[:48])

    await asyncio.gather(*(add_member(client, sender, conversation, user) for user in users[48:]))

    assert len((await get_conversation(client, sender, conversation))["memberIds"]) == 50


async def test_member_list_shows_blocked_user_as_former_member(
    client, factory, sender, recipient, group_chat
):
    await factory.create_block(sender, recipient)

    response = await list_members(client, sender, group_chat)

    names = [member["user"] and member["user"]["displayName"] for member in response.json()]
    assert names == ["Inês Carvalho", "Kenji Sato", None]


async def test_member_list_runs_3_queries(client, sender, group_chat):
    with record_queries() as statements:
        await list_members(client, sender, group_chat)

    assert len(statements) == 3


async def test_rename_changes_the_title(client, sender, recipient, group_chat):
    await rename_conversation(client, sender, group_chat)

    assert (await get_conversation(client, recipient, group_chat))["title"] == "Journal club"


async def test_rename_notifies_members(client, api_url, sender, recipient, group_chat):
    async with open_socket(api_url, recipient) as socket:
        await rename_conversation(client, sender, group_chat)
        event = await receive_event(socket, "conversation.updated")

    assert event["conversationId"] == group_chat["id"]


async def test_only_owner_manages_group_chat(client, factory, recipient, third_member, group_chat):
    responses = [
        await rename_conversation(client, recipient, group_chat),
        await add_member(client, recipient, group_chat, await factory.create_user()),
        await remove_member(client, recipient, group_chat, third_member),
    ]

    assert {get_error(response) for response in responses} == {(403, "forbidden")}


async def test_direct_chat_cannot_be_managed(client, sender, third_member, direct_chat):
    responses = [
        await rename_conversation(client, sender, direct_chat),
        await add_member(client, sender, direct_chat, third_member),
        await remove_member(client, sender, direct_chat, sender),
    ]

    assert {get_error(response) for response in responses} == {(403, "forbidden")}


async def test_ownership_passes_to_longest_standing_member(
    client, sender, recipient, third_member, group_chat
):
    await remove_member(client, third_member, group_chat, third_member)
    await add_member(client, sender, group_chat, third_member)

    await remove_member(client, sender, group_chat, sender)

    assert (await get_conversation(client, third_member, group_chat))["ownerId"] == str(recipient.id)


async def test_ownership_skips_a_suspended_member(
    client, factory, sender, recipient, third_member, group_chat
):
    await remove_member(client, third_member, group_chat, third_member)
    await add_member(client, sender, group_chat, third_member)
    await factory.update_row(User, recipient.id, suspended_at=get_current_time())

    await remove_member(client, sender, group_chat, sender)

    assert (await get_conversation(client, third_member, group_chat))["ownerId"] == str(third_member.id)


async def test_owner_of_another_chat_cannot_rename(client, sender, recipient, third_member):
    await create_conversation(client, recipient, sender, third_member)
    conversation = await create_conversation(client, sender, recipient, third_member)

    assert get_error(await rename_conversation(client, recipient, conversation)) == (403, "forbidden")


async def test_blocker_cannot_be_added(client, factory, sender, group_chat):
    blocker = await factory.create_user()
    await factory.create_block(blocker, sender)

    assert get_error(await add_member(client, sender, group_chat, blocker)) == (403, "user_unavailable")


async def test_added_member_is_notified(client, api_url, factory, sender, group_chat):
    new_member = await factory.create_user()

    async with open_socket(api_url, new_member) as socket:
        await add_member(client, sender, group_chat, new_member)
        event = await receive_event(socket, "conversation.updated")

    assert event["conversationId"] == group_chat["id"]


async def test_removed_member_is_notified(client, api_url, sender, recipient, group_chat):
    async with open_socket(api_url, recipient) as socket:
        await remove_member(client, sender, group_chat, recipient)
        event = await receive_event(socket, "conversation.updated")

    assert event["conversationId"] == group_chat["id"]


async def test_member_list_omits_the_members_of_other_chats(
    client, sender, recipient, direct_chat, group_chat
):
    members = (await list_members(client, sender, direct_chat)).json()

    assert [member["userId"] for member in members] == [str(recipient.id), str(sender.id)]


async def test_last_member_can_still_send(client, sender, recipient, third_member, group_chat):
    for member in (recipient, third_member):
        await remove_member(client, sender, group_chat, member)

    assert (await submit_message(client, sender, group_chat))["status"] == "sent"
