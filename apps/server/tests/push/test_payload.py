import json
from dataclasses import replace

import httpx

from sutura.integrations.push import HttpPushGateway
from sutura.push.tasks import deliver_pending_pushes
from tests.helpers.chat import create_conversation, send_message
from tests.helpers.files import create_pdf
from tests.helpers.push import register_device


async def capture_relay_body(context):
    """Run the sweep with the production gateway, and return the body that it posts."""
    requests = []

    def handle_request(request):
        requests.append(request)
        return httpx.Response(200, json={"logs": []})

    gateway = HttpPushGateway(
        "http://relay.test/api/push", "org.example.app", httpx.MockTransport(handle_request)
    )
    await deliver_pending_pushes(
        replace(context, integrations=replace(context.integrations, push_gateway=gateway))
    )
    [request] = requests
    return request.content.decode()


async def test_relay_payload_omits_message_content(client, context, factory):
    sender = await factory.create_user(display_name="Kenji Sato")
    ios_user, android_user = await factory.create_user(), await factory.create_user()
    await register_device(client, ios_user, platform="ios")
    await register_device(client, android_user, platform="android")
    conversation = await create_conversation(client, sender, ios_user, android_user)
    media_key = await factory.upload_media(sender, create_pdf(), "laparotomy.pdf")
    await send_message(client, sender, conversation, text="The laparotomy went well.", mediaKey=media_key)

    body = await capture_relay_body(context)

    assert [item["title"] for item in json.loads(body)["notifications"]] == [
        "New message from Kenji Sato"
    ] * 2
    assert "laparotomy" not in body
    assert conversation["title"] not in body
