from uuid import uuid4

import pytest

from sutura.push.tasks import deliver_pending_pushes
from sutura.surgical_sessions.mails import send_session_mails
from tests.helpers.cases import post_case
from tests.helpers.chat import create_conversation, send_message, submit_message
from tests.helpers.clock import advance_clock
from tests.helpers.factory import PASSWORD
from tests.helpers.files import create_jpeg
from tests.helpers.http import build_auth_headers, create_tokens, get_error
from tests.helpers.push import deliver_pushes, register_device
from tests.helpers.surgical_sessions import post_session

EXPECTED_ERRORS_BY_OUTAGE = {
    # Without Redis, attempts at a password or a code could not be counted.
    "redis": dict.fromkeys(["sign in", "register", "reset password", "ready"], (503, "service_unavailable")),
    "mailer": dict.fromkeys(["register", "reset password"], (503, "mail_unavailable")),
    "push_gateway": {},
    "storage": dict.fromkeys(["upload", "download", "export account"], (503, "storage_unavailable")),
}


async def perform_actions(client, factory):
    """Return the response to each of a Provider's common actions."""
    user, colleague = await factory.create_verified_provider(), await factory.create_user()
    media_key = await factory.upload_media(user)
    await factory.create_post(user, mediaKeys=[media_key])
    own_post = await factory.create_post(user, mediaKeys=[await factory.upload_media(user)])
    colleague_post = await factory.create_post(colleague)
    client.headers.update(build_auth_headers(user))
    credentials = {"email": user.account.email, "password": PASSWORD}
    content = {"clientId": str(uuid4()), "text": "Tips for suture practice?"}
    return {
        "ready": await client.get("/ready"),
        "sign in": await client.post("/auth/login", json=credentials),
        "refresh": await client.post("/auth/refresh", json=create_tokens(user).model_dump()),
        "register": await client.post("/auth/register", json=credentials | {"acceptsTerms": True}),
        "reset password": await client.post("/auth/password-reset", json=credentials),
        "register device": await client.put("/me/device-token", json={"token": "a" * 32, "platform": "ios"}),
        "read feed": await client.get("/feed"),
        "search": await client.get("/search/users", params={"q": "ama"}),
        "post": await client.post("/posts", json=content),
        "comment": await client.post(f"/posts/{colleague_post['id']}/comments", json=content),
        "delete post with photo": await client.delete(f"/posts/{own_post['id']}"),
        "log case": await post_case(client, user),
        "schedule session": await post_session(client, user, [colleague]),
        "upload": await client.post("/media", files={"file": create_jpeg()}),
        "download": await client.get(f"/media/{media_key}"),
        "export account": await client.get("/me/export"),
    }


@pytest.mark.parametrize("outage", EXPECTED_ERRORS_BY_OUTAGE)
async def test_outage_fails_only_the_actions_that_need_the_system(outage_client, factory, outage):
    responses = await perform_actions(outage_client, factory)

    errors = {action: get_error(response) for action, response in responses.items() if response.is_error}
    assert errors == EXPECTED_ERRORS_BY_OUTAGE[outage]


@pytest.mark.parametrize("outage", ["mailer", "push_gateway", "storage"])
async def test_message_is_sent_during_outage(outage_client, factory):
    sender, recipient = await factory.create_user(), await factory.create_user()
    await register_device(outage_client, recipient)
    conversation = await create_conversation(outage_client, sender, recipient)

    assert (await submit_message(outage_client, sender, conversation))["status"] == "sent"


@pytest.mark.parametrize("outage", ["push_gateway"])
async def test_push_is_delivered_after_outage(client, context, outage_context, factory):
    sender, recipient = await factory.create_user(), await factory.create_user()
    await register_device(client, recipient)
    await send_message(client, sender, await create_conversation(client, sender, recipient))
    await deliver_pending_pushes(outage_context)

    with advance_clock(minutes=5):
        assert len(await deliver_pushes(context)) == 1


@pytest.mark.parametrize("outage", ["mailer"])
async def test_invitation_is_mailed_after_outage(client, context, outage_context, factory, mailer):
    host, invitee = await factory.create_verified_provider(), await factory.create_user()
    await post_session(client, host, [invitee])
    await send_session_mails(outage_context)

    with advance_clock(minutes=5):
        await send_session_mails(context)

    assert len(await mailer.list_mails(invitee.account.email)) == 1
