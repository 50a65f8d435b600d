from datetime import timedelta

import pytest

from tests.helpers.http import build_auth_headers
from tests.helpers.live_sessions import join_session
from tests.helpers.surgical_sessions import create_session, get_session, reply_to_session


@pytest.fixture
async def users(factory):
    users = {
        role: await factory.create_verified_provider() for role in ["host", "blocker", "blocked", "other"]
    }
    await factory.create_block(users["blocker"], users["blocked"])
    return users


@pytest.fixture
async def session(factory, users):
    return await create_session(factory, users["host"], users.values(), starts_in=timedelta(minutes=5))


async def has_blocked_participant(client, viewer, session):
    return (await get_session(client, viewer, session)).json()["hasBlockedParticipant"]


async def test_block_by_the_host_removes_the_invitee_from_the_room(client, media_server, call):
    await client.put(f"/users/{call.invitee.id}/block", headers=build_auth_headers(call.host))

    assert media_server.rooms[call.channel_name] == {call.host.id}


async def test_block_between_invitees_excludes_neither(client, users, session):
    responses = [await join_session(client, users[role], session) for role in ["blocker", "blocked"]]

    assert [response.status_code for response in responses] == [200, 200]


@pytest.mark.parametrize(
    ("role", "is_warned"), [("blocker", True), ("blocked", False), ("host", False), ("other", False)]
)
async def test_only_the_blocker_is_warned(client, users, session, role, is_warned):
    assert await has_blocked_participant(client, users[role], session) is is_warned


async def test_blocker_is_not_warned_of_an_invitee_who_declined(client, users, session):
    await reply_to_session(client, users["blocked"], session, "declined")

    assert await has_blocked_participant(client, users["blocker"], session) is False


async def test_host_is_not_warned_of_an_invitee_whom_their_block_excludes(client, factory, users, session):
    await factory.create_block(users["host"], users["other"])

    assert await has_blocked_participant(client, users["host"], session) is False


async def test_blocker_is_not_warned_of_an_invitee_of_another_session(client, factory, users, session):
    other_session = await create_session(factory, users["host"], [users["blocker"]])

    assert await has_blocked_participant(client, users["blocker"], other_session) is False
