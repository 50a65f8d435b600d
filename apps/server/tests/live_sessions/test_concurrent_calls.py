from datetime import timedelta

import pytest

from sutura.live_sessions.tasks import synchronize_rooms
from tests.helpers.clock import advance_clock
from tests.helpers.http import get_error
from tests.helpers.live_sessions import OpenSession, end_session, join_session, post_room_event
from tests.helpers.surgical_sessions import create_session, update_session


@pytest.fixture
async def other_call(client, factory, media_server, call):
    """A second open session of other users, who are connected too."""
    host, invitee = await factory.create_verified_provider(), await factory.create_user()
    session = await create_session(factory, host, [invitee], starts_in=timedelta(minutes=5))
    for user in (host, invitee):
        (await join_session(client, user, session)).raise_for_status()
        media_server.rooms[session["channelName"]].add(user.id)
    return OpenSession(session, host, invitee)


async def test_ending_a_call_keeps_the_other_room_open(client, context, media_server, call, other_call):
    await end_session(client, call.host, call.session)

    await synchronize_rooms(context)

    assert other_call.channel_name in media_server.rooms


async def test_room_of_an_ended_call_is_deleted_beside_an_open_one(client, media_server, call, other_call):
    await end_session(client, call.host, call.session)

    assert call.channel_name not in media_server.rooms


async def test_occupied_room_does_not_keep_an_empty_overrun_open(
    client, context, media_server, call, other_call
):
    media_server.rooms[call.channel_name].clear()

    with advance_clock(minutes=70):
        await post_room_event(client, "participant_joined", other_call.channel_name)
        await synchronize_rooms(context)

    assert call.channel_name not in media_server.rooms


async def test_webhook_checks_the_room_that_it_names(client, media_server, call, other_call):
    media_server.rooms[other_call.channel_name].add(call.invitee.id)

    await post_room_event(client, "participant_joined", other_call.channel_name)

    assert media_server.rooms[other_call.channel_name] == {other_call.host.id, other_call.invitee.id}


async def test_participant_of_another_call_cannot_join_an_overrun(client, call, other_call):
    await update_session(client, call.host, call.session, inviteeIds=[str(other_call.invitee.id)])

    with advance_clock(minutes=70):
        response = await join_session(client, other_call.invitee, call.session)

    assert get_error(response) == (409, "session_closed")


async def test_failed_closure_is_retried_after_another_room_is_deleted(
    client, context, media_server, call, other_call
):
    media_server.is_available = False
    await end_session(client, call.host, call.session)
    media_server.is_available = True
    await end_session(client, other_call.host, other_call.session)

    await synchronize_rooms(context)

    assert call.channel_name not in media_server.rooms
