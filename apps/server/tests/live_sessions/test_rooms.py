from uuid import UUID

import pytest

from sutura.clock import get_current_time
from sutura.live_sessions.models import Room
from sutura.live_sessions.service import record_join
from sutura.live_sessions.tasks import synchronize_rooms
from sutura.users.models import User
from tests.helpers.clock import advance_clock
from tests.helpers.deletion import request_deletion
from tests.helpers.http import build_auth_headers, get_error
from tests.helpers.live_sessions import end_session, join_session, post_room_event
from tests.helpers.locks import run_during_transaction
from tests.helpers.sockets import open_socket, receive_event
from tests.helpers.surgical_sessions import cancel_session, get_future_time, reply_to_session, update_session


@pytest.mark.parametrize("close_session", [cancel_session, end_session])
async def test_closing_a_session_deletes_its_room(client, media_server, call, close_session):
    await close_session(client, call.host, call.session)

    assert call.channel_name not in media_server.rooms


async def test_rescheduling_deletes_the_room(client, media_server, open_session):
    await join_session(client, open_session.invitee, open_session.session)

    await update_session(
        client, open_session.host, open_session.session, startAt=get_future_time(days=1).isoformat()
    )

    assert open_session.channel_name not in media_server.rooms


async def test_host_ends_an_overrun(client, media_server, call):
    with advance_clock(minutes=70):
        await end_session(client, call.host, call.session)

    assert call.channel_name not in media_server.rooms


async def test_uninviting_removes_the_participant(client, media_server, call):
    await update_session(client, call.host, call.session, inviteeIds=[])

    assert media_server.rooms[call.channel_name] == {call.host.id}


async def test_declining_removes_the_participant(client, media_server, call):
    await reply_to_session(client, call.invitee, call.session, "declined")

    assert media_server.rooms[call.channel_name] == {call.host.id}


async def test_suspension_removes_the_participant(client, factory, media_server, call):
    headers = build_auth_headers(await factory.create_staff_user())

    await client.put(f"/staff/members/{call.invitee.id}/suspension", headers=headers)

    assert media_server.rooms[call.channel_name] == {call.host.id}


async def test_account_deletion_removes_the_participant(client, media_server, call):
    await request_deletion(client, call.invitee)

    assert media_server.rooms[call.channel_name] == {call.host.id}


async def test_webhook_removes_an_uninvited_participant_who_reconnects(client, media_server, call):
    await update_session(client, call.host, call.session, inviteeIds=[])
    media_server.rooms[call.channel_name].add(call.invitee.id)

    await post_room_event(client, "participant_joined", call.channel_name)

    assert media_server.rooms[call.channel_name] == {call.host.id}


async def test_webhook_ignores_an_unknown_room(client):
    assert (await post_room_event(client, "participant_joined", "unknown")).status_code == 204


@pytest.mark.parametrize("column", ["suspended_at", "deletion_requested_at"])
async def test_sweep_removes_an_inactive_user(context, factory, media_server, call, column):
    await factory.update_row(User, call.invitee.id, **{column: get_current_time()})

    await synchronize_rooms(context)

    assert media_server.rooms[call.channel_name] == {call.host.id}


async def test_sweep_retries_a_failed_removal(client, context, media_server, call):
    media_server.is_available = False
    (await update_session(client, call.host, call.session, inviteeIds=[])).raise_for_status()
    media_server.is_available = True

    await synchronize_rooms(context)

    assert media_server.rooms[call.channel_name] == {call.host.id}


async def test_sweep_retries_a_closure_until_it_succeeds(client, context, media_server, call):
    media_server.is_available = False
    (await end_session(client, call.host, call.session)).raise_for_status()
    await synchronize_rooms(context)
    media_server.is_available = True

    await synchronize_rooms(context)

    assert call.channel_name not in media_server.rooms


async def test_sweep_keeps_an_occupied_overrun(context, media_server, call):
    with advance_clock(minutes=70):
        await synchronize_rooms(context)

    assert media_server.rooms[call.channel_name] == {call.host.id, call.invitee.id}


@pytest.mark.parametrize(("elapsed_minutes", "expected_room_count"), [(30, 1), (70, 0)])
async def test_sweep_closes_an_empty_room_only_after_the_end(
    context, factory, media_server, call, elapsed_minutes, expected_room_count
):
    media_server.rooms[call.channel_name].clear()

    with advance_clock(minutes=elapsed_minutes):
        await synchronize_rooms(context)

    assert len(await factory.list_rows(Room)) == expected_room_count


async def test_sweep_that_waits_for_a_rejoin_keeps_the_room(context, media_server, call):
    media_server.rooms[call.channel_name].clear()

    async def record_rejoin(db_session):
        await record_join(db_session, session_id=UUID(call.session["id"]), user_id=call.invitee.id)

    with advance_clock(minutes=70):
        await run_during_transaction(context, synchronize_rooms(context), record_rejoin)

    assert call.channel_name in media_server.rooms


async def test_overrun_survives_a_media_server_restart(client, context, media_server, call):
    with advance_clock(minutes=70):
        await synchronize_rooms(context)
        del media_server.rooms[call.channel_name]
        await synchronize_rooms(context)

        response = await join_session(client, call.invitee, call.session)

    assert response.status_code == 200


async def test_finished_overrun_cannot_be_rejoined(client, media_server, call):
    del media_server.rooms[call.channel_name]

    with advance_clock(minutes=70):
        await post_room_event(client, "room_finished", call.channel_name)
        response = await join_session(client, call.invitee, call.session)

    assert get_error(response) == (409, "session_closed")


async def test_closing_an_empty_overrun_reaches_its_participants(api_url, context, media_server, call):
    media_server.rooms[call.channel_name].clear()

    with advance_clock(minutes=70):
        async with open_socket(api_url, call.invitee) as socket:
            await synchronize_rooms(context)
            event = await receive_event(socket, "session.updated")

    assert event["sessionId"] == call.session["id"]
