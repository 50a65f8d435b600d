import asyncio
from datetime import timedelta

import pytest

from tests.helpers.clock import advance_clock
from tests.helpers.http import get_error
from tests.helpers.live_sessions import end_session, join_session
from tests.helpers.surgical_sessions import (
    cancel_session,
    create_session,
    get_session,
    reply_to_session,
    update_session,
)


async def get_status(client, open_session):
    return (await get_session(client, open_session.host, open_session.session)).json()["status"]


async def test_join_creates_the_room(client, media_server, open_session):
    response = await join_session(client, open_session.invitee, open_session.session)

    assert response.json()["channelName"] in media_server.rooms


@pytest.mark.parametrize(("role", "expected_status"), [("host", "live"), ("invitee", "scheduled")])
async def test_only_the_host_makes_a_session_live(client, open_session, role, expected_status):
    await join_session(client, getattr(open_session, role), open_session.session)

    assert await get_status(client, open_session) == expected_status


async def test_join_is_refused_11_minutes_before_the_start(client, factory):
    host = await factory.create_verified_provider()
    session = await create_session(factory, host, starts_in=timedelta(minutes=11))

    assert get_error(await join_session(client, host, session)) == (409, "session_not_open")


async def test_call_in_progress_does_not_open_another_session(client, factory, call):
    later_session = await create_session(factory, call.host, starts_in=timedelta(days=1))

    assert get_error(await join_session(client, call.host, later_session)) == (409, "session_not_open")


async def test_join_returns_404_for_uninvited_user(client, factory, open_session):
    response = await join_session(client, await factory.create_verified_provider(), open_session.session)

    assert get_error(response) == (404, "not_found")


async def test_join_returns_403_after_declining(client, open_session):
    await reply_to_session(client, open_session.invitee, open_session.session, "declined")

    assert get_error(await join_session(client, open_session.invitee, open_session.session)) == (
        403,
        "forbidden",
    )


async def test_join_returns_403_for_group_member_who_is_not_a_participant(client, factory):
    host = await factory.create_verified_provider()
    member = await factory.create_verified_provider()
    group = await factory.create_group(owner=host, members=[member])
    session = await create_session(factory, host, group=group, starts_in=timedelta(minutes=5))

    assert get_error(await join_session(client, member, session)) == (403, "forbidden")


async def test_concurrent_joins_get_distinct_indexes(client, factory):
    host = await factory.create_verified_provider()
    invitees = [await factory.create_user() for _ in range(15)]
    session = await create_session(factory, host, invitees, starts_in=timedelta(minutes=5))

    responses = await asyncio.gather(*(join_session(client, user, session) for user in [host, *invitees]))

    assert {response.json()["participant"]["joinIndex"] for response in responses} == set(range(16))


async def test_rejoin_keeps_the_join_index(client, call):
    response = await join_session(client, call.host, call.session)

    assert response.json()["participant"]["joinIndex"] == 0


async def test_join_returns_503_without_the_media_server(client, media_server, open_session):
    media_server.is_available = False

    response = await join_session(client, open_session.host, open_session.session)

    assert get_error(response) == (503, "media_server_unavailable")


async def test_failed_join_leaves_the_session_scheduled(client, media_server, open_session):
    media_server.is_available = False

    await join_session(client, open_session.host, open_session.session)

    assert await get_status(client, open_session) == "scheduled"


async def test_cancellation_during_room_creation_refuses_the_join(
    client, media_server, open_session, monkeypatch
):
    async def cancel_open_session(*_args, **_kwargs):
        await cancel_session(client, open_session.host, open_session.session)

    monkeypatch.setattr(media_server, "create_room", cancel_open_session)

    assert get_error(await join_session(client, open_session.invitee, open_session.session)) == (
        409,
        "session_closed",
    )


@pytest.mark.parametrize("close_session", [cancel_session, end_session])
async def test_closed_call_cannot_be_rejoined(client, call, close_session):
    await close_session(client, call.host, call.session)

    assert get_error(await join_session(client, call.invitee, call.session)) == (409, "session_closed")


async def test_participant_can_rejoin_an_overrun(client, call):
    with advance_clock(minutes=70):
        response = await join_session(client, call.invitee, call.session)

    assert response.status_code == 200


async def test_overrun_refuses_a_new_participant(client, open_session):
    await join_session(client, open_session.host, open_session.session)

    with advance_clock(minutes=70):
        response = await join_session(client, open_session.invitee, open_session.session)

    assert get_error(response) == (409, "session_closed")


async def test_host_ends_the_session(client, call):
    await end_session(client, call.host, call.session)

    assert await get_status(client, call) == "ended"


async def test_end_returns_403_for_invitee(client, call):
    assert get_error(await end_session(client, call.invitee, call.session)) == (403, "forbidden")


async def test_end_returns_409_before_the_host_has_joined(client, open_session):
    assert get_error(await end_session(client, open_session.host, open_session.session)) == (409, "conflict")


async def test_participant_who_declined_is_not_offered_a_rejoin(client, call):
    response = await reply_to_session(client, call.invitee, call.session, "declined")

    assert response.json()["canRejoin"] is False


async def test_ended_call_cannot_be_rejoined_while_its_room_awaits_deletion(client, media_server, call):
    media_server.is_available = False
    await end_session(client, call.host, call.session)
    media_server.is_available = True

    assert get_error(await join_session(client, call.invitee, call.session)) == (409, "session_closed")


async def test_invitee_who_never_joined_is_not_offered_a_rejoin(client, open_session):
    assert (await get_session(client, open_session.invitee, open_session.session)).json()[
        "canRejoin"
    ] is False


async def test_invitee_who_declined_cannot_join_beside_an_attending_one(client, factory, open_session):
    other_invitee = await factory.create_user()
    await update_session(
        client,
        open_session.host,
        open_session.session,
        inviteeIds=[str(open_session.invitee.id), str(other_invitee.id)],
    )
    await reply_to_session(client, open_session.invitee, open_session.session, "declined")

    assert get_error(await join_session(client, open_session.invitee, open_session.session)) == (
        403,
        "forbidden",
    )


async def test_invitation_to_another_session_does_not_admit_after_declining(client, factory, open_session):
    await create_session(factory, open_session.host, [open_session.invitee])
    await reply_to_session(client, open_session.invitee, open_session.session, "declined")

    assert get_error(await join_session(client, open_session.invitee, open_session.session)) == (
        403,
        "forbidden",
    )
