import asyncio
from collections import Counter
from uuid import UUID, uuid4

import pytest

from sutura.clock import get_current_time
from sutura.surgical_sessions.invites import withdraw_invitations
from sutura.surgical_sessions.service import lock_hosted_session
from sutura.users.models import User
from tests.helpers.http import get_error
from tests.helpers.locks import run_during_transaction
from tests.helpers.notifications import list_notification_kinds
from tests.helpers.surgical_sessions import (
    cancel_session,
    create_session,
    get_future_time,
    get_session,
    post_session,
    reply_to_session,
    update_session,
)


async def create_providers(factory, count):
    return [await factory.create_verified_provider() for _ in range(count)]


def list_responses(response):
    return [invite["response"] for invite in response.raise_for_status().json()["invites"]]


@pytest.fixture
async def full_session(client, factory, host, invitee, session):
    """The invitee declined, and 15 others were then invited."""
    await reply_to_session(client, invitee, session, "declined")
    invitee_ids = [str(user.id) for user in [invitee, *await create_providers(factory, 15)]]
    return (await update_session(client, host, session, inviteeIds=invitee_ids)).raise_for_status().json()


@pytest.mark.parametrize("response", ["accepted", "declined"])
async def test_host_sees_the_invitees_response(client, host, invitee, session, response):
    await reply_to_session(client, invitee, session, response)

    assert list_responses(await get_session(client, host, session)) == [response]


async def test_redundant_invitee_ids_are_ignored(factory, host, invitee):
    session = await create_session(factory, host, [invitee, host, invitee])

    assert session["inviteeIds"] == [str(invitee.id)]


async def test_16_invitees_are_refused(client, factory, host):
    response = await post_session(client, host, await create_providers(factory, 16))

    assert get_error(response) == (409, "participant_limit_exceeded")


async def test_declined_invitee_cannot_accept_once_the_session_is_full(client, invitee, full_session):
    response = await reply_to_session(client, invitee, full_session, "accepted")

    assert get_error(response) == (409, "participant_limit_exceeded")


async def test_rescheduling_a_full_session_stays_within_the_limit(client, host, full_session):
    response = await update_session(client, host, full_session, startAt=get_future_time(days=5).isoformat())

    assert list_responses(response) == ["declined", *["pending"] * 15]


async def test_20_concurrent_group_members_fill_exactly_16_participants(client, factory, host):
    members = await create_providers(factory, 20)
    session = await create_session(factory, host, group=await factory.create_group(host, members))

    responses = await asyncio.gather(
        *(reply_to_session(client, member, session, "accepted") for member in members)
    )

    assert Counter(response.status_code for response in responses) == {200: 15, 409: 5}
    assert (await get_session(client, host, session)).json()["participantCount"] == 16


async def test_unverified_group_member_cannot_add_themselves(client, factory, host):
    supporter = await factory.create_user()
    session = await create_session(factory, host, group=await factory.create_group(host, [supporter]))

    assert get_error(await reply_to_session(client, supporter, session, "accepted")) == (404, "not_found")


async def test_host_cannot_reply(client, host, session):
    assert get_error(await reply_to_session(client, host, session, "accepted")) == (403, "forbidden")


async def test_cancelled_session_refuses_replies(client, host, invitee, session):
    await cancel_session(client, host, session)

    assert get_error(await reply_to_session(client, invitee, session, "accepted")) == (409, "session_closed")


@pytest.mark.parametrize("previous_response", ["accepted", "declined"])
async def test_new_start_resets_responses(client, host, invitee, session, previous_response):
    await reply_to_session(client, invitee, session, previous_response)

    response = await update_session(client, host, session, startAt=get_future_time(days=5).isoformat())

    assert list_responses(response) == ["pending"]


async def test_edit_with_the_same_start_keeps_responses(client, host, invitee, session):
    await reply_to_session(client, invitee, session, "accepted")

    response = await update_session(
        client, host, session, title="New title", startAt=session["startAt"], inviteeIds=session["inviteeIds"]
    )

    assert list_responses(response) == ["accepted"]


async def test_removed_invitee_loses_access(client, host, invitee, session):
    await update_session(client, host, session, inviteeIds=[])

    assert get_error(await get_session(client, invitee, session)) == (404, "not_found")


async def test_reply_that_waits_for_the_invitees_removal_is_refused(client, context, host, invitee, session):
    async def withdraw_invitation(db_session):
        row = await lock_hosted_session(db_session, session_id=UUID(session["id"]), host_id=host.id)
        await withdraw_invitations(db_session, row, [invitee.id])

    response = await run_during_transaction(
        context, reply_to_session(client, invitee, session, "accepted"), withdraw_invitation
    )

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("is_host_the_blocker", [True, False])
async def test_block_refuses_the_invitation(client, factory, host, invitee, is_host_the_blocker):
    await factory.create_block(*((host, invitee) if is_host_the_blocker else (invitee, host)))

    assert get_error(await post_session(client, host, [invitee])) == (403, "user_unavailable")


@pytest.mark.parametrize("column", ["suspended_at", "deletion_requested_at"])
async def test_inactive_user_cannot_be_invited(client, factory, host, column):
    user = await factory.create_user(**{column: get_current_time()})

    assert get_error(await post_session(client, host, [user])) == (403, "user_unavailable")


async def test_unknown_user_cannot_be_invited(client, host):
    assert get_error(await post_session(client, host, inviteeIds=[str(uuid4())])) == (403, "user_unavailable")


async def test_blocking_the_host_hides_the_session(client, factory, host, invitee, session):
    await factory.create_block(invitee, host)

    assert get_error(await get_session(client, invitee, session)) == (404, "not_found")


async def test_blocked_invitee_is_listed_as_a_former_member(client, factory, host, invitee, session):
    await factory.create_block(invitee, host)

    response = await get_session(client, host, session)

    assert [invite["user"] for invite in response.json()["invites"]] == [None]


async def test_uninviting_keeps_the_notification_of_another_invitee(client, factory, host, invitee):
    session = await create_session(factory, host, [invitee, await factory.create_user()])

    await update_session(client, host, session, inviteeIds=[str(invitee.id)])

    assert await list_notification_kinds(factory, invitee) == ["session_invited"]


async def test_group_member_without_an_invitation_cannot_decline(client, factory, host):
    member = await factory.create_verified_provider()
    session = await create_session(factory, host, group=await factory.create_group(host, [member]))

    assert get_error(await reply_to_session(client, member, session, "declined")) == (403, "forbidden")


async def test_suspended_host_is_a_former_member(client, factory, host, invitee, session):
    await factory.update_row(User, host.id, suspended_at=get_current_time())

    assert (await get_session(client, invitee, session)).json()["host"] is None


async def test_uninviting_keeps_the_response_of_another_invitee(client, factory, host, invitee):
    session = await create_session(factory, host, [invitee, await factory.create_user()])
    await reply_to_session(client, invitee, session, "accepted")

    await update_session(client, host, session, inviteeIds=[str(invitee.id)])

    assert (await get_session(client, invitee, session)).json()["ownResponse"] == "accepted"
