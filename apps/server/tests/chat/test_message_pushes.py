from uuid import uuid4

from tests.helpers.chat import send_message
from tests.helpers.http import build_auth_headers
from tests.helpers.push import deliver_pushes, register_device


async def test_push_omits_the_message_text(client, context, sender, recipient, direct_chat):
    await register_device(client, recipient)
    await send_message(client, sender, direct_chat, text="Rotation flap")

    [push] = await deliver_pushes(context)

    assert "flap" not in repr(push)


async def test_repeated_message_records_one_push(client, context, sender, recipient, direct_chat):
    await register_device(client, recipient)
    client_id = str(uuid4())

    for _ in range(2):
        await send_message(client, sender, direct_chat, clientId=client_id)

    assert len(await deliver_pushes(context)) == 1


async def test_push_goes_only_to_unmuted_recipients(
    client, context, sender, recipient, third_member, group_chat
):
    expected_token = await register_device(client, recipient)
    await register_device(client, sender)
    await register_device(client, third_member)
    await client.put(f"/conversations/{group_chat['id']}/mute", headers=build_auth_headers(third_member))

    await send_message(client, sender, group_chat)

    assert [push.endpoint_id for push in await deliver_pushes(context)] == [expected_token]
