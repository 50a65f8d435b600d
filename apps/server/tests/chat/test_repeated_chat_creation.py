from tests.helpers.chat import create_conversation, request_conversation, send_message


async def test_repeated_request_returns_the_same_chat(client, group_chat, sender, recipient, third_member):
    conversation = await create_conversation(client, sender, recipient, third_member)

    assert conversation["id"] == group_chat["id"]


async def test_other_title_creates_another_chat(client, group_chat, sender, recipient, third_member):
    response = await request_conversation(client, sender, recipient, third_member, title="Night team")

    assert response.json()["id"] != group_chat["id"]


async def test_other_members_create_another_chat(client, factory, group_chat, sender, recipient):
    conversation = await create_conversation(client, sender, recipient, await factory.create_user())

    assert conversation["id"] != group_chat["id"]


async def test_chat_with_a_message_is_not_reused(client, group_chat, sender, recipient, third_member):
    await send_message(client, sender, group_chat)

    conversation = await create_conversation(client, sender, recipient, third_member)

    assert conversation["id"] != group_chat["id"]
