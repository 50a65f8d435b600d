import json
from uuid import uuid4

from tests.helpers.http import build_auth_headers
from tests.helpers.sockets import open_socket, receive_event


def request_conversation(client, creator, *members, **fields):
    body = {"memberIds": [str(member.id) for member in members], **fields}
    return client.post("/conversations", json=body, headers=build_auth_headers(creator))


async def create_conversation(client, creator, *members):
    """Create a direct chat for one member or a group chat for several, and return its JSON."""
    response = await request_conversation(client, creator, *members, title="Cleft team")
    return response.raise_for_status().json()


def build_send_frame(conversation, **fields):
    defaults = {"clientId": str(uuid4()), "text": "Theatre 2 is confirmed."}
    return json.dumps({"type": "message.send", "conversationId": conversation["id"], **defaults, **fields})


async def submit_message(client, sender, conversation, **fields):
    """Send one message.send on a socket of its own, and return the message.status."""
    async with open_socket(client.base_url, sender) as socket:
        await socket.send(build_send_frame(conversation, **fields))
        return await receive_event(socket, "message.status")


async def send_message(client, sender, conversation, **fields):
    """Send a message and return its JSON."""
    status = await submit_message(client, sender, conversation, **fields)
    assert status["error"] is None
    return status["message"]


def request_messages(client, viewer, conversation, **params):
    path = f"/conversations/{conversation['id']}/messages"
    return client.get(path, params=params, headers=build_auth_headers(viewer))


async def get_conversation(client, viewer, conversation):
    response = await client.get(f"/conversations/{conversation['id']}", headers=build_auth_headers(viewer))
    return response.raise_for_status().json()


def add_member(client, actor, conversation, user):
    path = f"/conversations/{conversation['id']}/members"
    return client.post(path, json={"memberIds": [str(user.id)]}, headers=build_auth_headers(actor))


def remove_member(client, actor, conversation, user):
    path = f"/conversations/{conversation['id']}/members/{user.id}"
    return client.delete(path, headers=build_auth_headers(actor))


def delete_message(client, actor, message):
    return client.delete(f"/messages/{message['id']}", headers=build_auth_headers(actor))
