import asyncio
from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest

from sutura.auth.models import AuthSession
from sutura.auth.sessions import revoke_auth_sessions
from sutura.clock import get_current_time
from sutura.context import open_transaction
from sutura.integrations.push import PushOutcome
from sutura.push.models import DeviceToken, PendingPush
from sutura.push.service import build_message_push_insert, record_reminder_pushes
from sutura.users.models import User
from tests.helpers.clock import advance_clock
from tests.helpers.http import build_auth_headers, create_tokens, get_error
from tests.helpers.locks import run_during_transaction
from tests.helpers.push import deliver_pushes, register_device


@pytest.fixture
async def sender(factory):
    return await factory.create_user(display_name="Kenji Sato")


@pytest.fixture
async def recipient(client, factory):
    user = await factory.create_user()
    await register_device(client, user, "phone-token")
    return user


async def record_message_push(context, sender, recipient):
    async with open_transaction(context) as db_session:
        await db_session.execute(
            build_message_push_insert([recipient.id], sender_id=sender.id, conversation_id=uuid4())
        )


async def record_reminder_push(context, recipient):
    start_at = get_current_time() + timedelta(minutes=15)
    async with open_transaction(context) as db_session:
        await record_reminder_pushes(db_session, [recipient.id], session_id=uuid4(), start_at=start_at)


async def attempt_delivery(context, outcome):
    """Run the sweep against a gateway that answers every push with outcome."""

    async def send_pushes(pushes):
        return {push.id: outcome for push in pushes}

    with patch.object(context.integrations.push_gateway, "send_pushes", send_pushes):
        await deliver_pushes(context)


async def test_message_push_names_its_sender(context, sender, recipient):
    await record_message_push(context, sender, recipient)

    [push] = await deliver_pushes(context)

    assert (push.endpoint_id, push.title) == ("phone-token", "New message from Kenji Sato")


async def test_reminder_gives_the_minutes_until_the_start(context, recipient):
    await record_reminder_push(context, recipient)

    [push] = await deliver_pushes(context)

    assert push.title == "Your session starts in 15 minutes"


async def test_reminder_is_discarded_once_the_session_has_started(context, factory, recipient):
    await record_reminder_push(context, recipient)

    with advance_clock(minutes=16):
        pushes = await deliver_pushes(context)

    assert pushes == []
    assert await factory.list_rows(PendingPush) == []


async def test_push_reaches_each_device_of_the_recipient(client, context, factory, sender, recipient):
    recipient.auth_session = await factory.create_auth_session(recipient)
    await register_device(client, recipient, "tablet-token")
    await record_message_push(context, sender, recipient)

    pushes = await deliver_pushes(context)

    assert {push.endpoint_id for push in pushes} == {"phone-token", "tablet-token"}


async def test_overlapping_sweeps_send_a_push_once(context, sender, recipient):
    await record_message_push(context, sender, recipient)

    await asyncio.gather(*(deliver_pushes(context) for _ in range(4)))

    assert len(await deliver_pushes(context)) == 1


@pytest.mark.parametrize(
    ("setting", "expected_kind"),
    [("isMessagePushEnabled", "session_reminder"), ("isReminderPushEnabled", "message")],
)
async def test_setting_disables_only_its_kind(client, context, sender, recipient, setting, expected_kind):
    await client.patch("/me", json={setting: False}, headers=build_auth_headers(recipient))
    await record_message_push(context, sender, recipient)
    await record_reminder_push(context, recipient)

    pushes = await deliver_pushes(context)

    assert [push.kind for push in pushes] == [expected_kind]


async def test_block_stops_only_the_push_to_the_blocker(client, context, factory, sender, recipient):
    blocker = await factory.create_user()
    await register_device(client, blocker)
    await factory.create_block(blocker, sender)
    await record_message_push(context, sender, blocker)
    await record_message_push(context, sender, recipient)

    pushes = await deliver_pushes(context)

    assert [push.endpoint_id for push in pushes] == ["phone-token"]


async def test_suspended_recipient_gets_no_push(context, factory, recipient):
    await record_reminder_push(context, recipient)
    await factory.update_row(User, recipient.id, suspended_at=get_current_time())

    assert await deliver_pushes(context) == []


async def test_failed_push_is_retried(context, sender, recipient):
    await record_message_push(context, sender, recipient)
    await attempt_delivery(context, PushOutcome.FAILED)

    with advance_clock(seconds=31):
        assert len(await deliver_pushes(context)) == 1


async def test_retry_delay_grows_with_each_failure(context, sender, recipient):
    await record_message_push(context, sender, recipient)
    for elapsed_minutes in (0, 1, 3):
        with advance_clock(minutes=elapsed_minutes):
            await attempt_delivery(context, PushOutcome.FAILED)

    with advance_clock(minutes=4):
        assert await deliver_pushes(context) == []


@pytest.mark.parametrize(
    ("outcome", "expected_token_count"), [(PushOutcome.UNREGISTERED, 0), (PushOutcome.FAILED, 1)]
)
async def test_only_an_unregistered_token_is_deleted(
    context, factory, sender, recipient, outcome, expected_token_count
):
    await record_message_push(context, sender, recipient)

    await attempt_delivery(context, outcome)

    assert len(await factory.list_rows(DeviceToken)) == expected_token_count


async def test_sign_out_stops_pending_pushes(client, context, sender, recipient):
    await record_message_push(context, sender, recipient)

    await client.post("/auth/logout", json={"refreshToken": create_tokens(recipient).refresh_token})

    assert await deliver_pushes(context) == []


async def test_token_registered_by_next_user_gets_no_push_of_previous_user(
    client, context, factory, sender, recipient
):
    await record_message_push(context, sender, recipient)

    await register_device(client, await factory.create_user(), "phone-token")
    await record_message_push(context, sender, recipient)

    assert await deliver_pushes(context) == []


async def test_repeated_registration_keeps_pending_pushes(client, context, sender, recipient):
    await record_message_push(context, sender, recipient)

    await register_device(client, recipient, "phone-token")

    assert len(await deliver_pushes(context)) == 1


async def test_rotated_token_replaces_the_previous_one(client, factory, recipient):
    await register_device(client, recipient, "rotated-token")

    assert [row.token for row in await factory.list_rows(DeviceToken)] == ["rotated-token"]


@pytest.mark.parametrize("token", ["", "a/../b", "a\x00", "a" * 1025])
async def test_malformed_token_is_refused(client, sender, token):
    response = await client.put(
        "/me/device-token", json={"token": token, "platform": "ios"}, headers=build_auth_headers(sender)
    )

    assert get_error(response) == (422, "invalid_request")


async def test_push_that_awaits_a_retry_is_not_sent_with_a_new_one(context, sender, recipient):
    await record_message_push(context, sender, recipient)
    await attempt_delivery(context, PushOutcome.FAILED)
    await record_reminder_push(context, recipient)

    assert [push.kind for push in await deliver_pushes(context)] == ["session_reminder"]


async def test_registration_that_waits_for_a_sign_out_is_refused(client, context, sender):
    body = {"token": "phone-token", "platform": "android"}
    request = client.put("/me/device-token", json=body, headers=build_auth_headers(sender))

    async def revoke_sign_in(db_session):
        await revoke_auth_sessions(db_session, AuthSession.user_id == sender.id)

    assert get_error(await run_during_transaction(context, request, revoke_sign_in)) == (401, "invalid_token")
