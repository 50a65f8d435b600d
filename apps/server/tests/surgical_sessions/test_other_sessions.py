import pytest

from tests.helpers.http import get_error
from tests.helpers.notifications import list_notification_kinds
from tests.helpers.sockets import open_socket, receive_event
from tests.helpers.surgical_sessions import (
    create_session,
    get_future_time,
    get_session,
    reply_to_session,
    update_session,
)


@pytest.fixture
async def other_session(factory, host, invitee, session):
    """A second session of the same host and invitee."""
    return await create_session(factory, host, [invitee])


async def test_uninviting_keeps_the_invitation_to_another_session(
    client, host, invitee, session, other_session
):
    await update_session(client, host, session, inviteeIds=[])

    assert (await get_session(client, invitee, other_session)).status_code == 200


async def test_uninviting_keeps_the_notification_of_another_session(
    client, factory, host, invitee, session, other_session
):
    await update_session(client, host, session, inviteeIds=[])

    assert await list_notification_kinds(factory, invitee) == ["session_invited"]


async def test_new_start_keeps_the_responses_to_another_session(
    client, host, invitee, session, other_session
):
    await reply_to_session(client, invitee, other_session, "accepted")

    await update_session(client, host, session, startAt=get_future_time(days=5).isoformat())

    assert (await get_session(client, invitee, other_session)).json()["ownResponse"] == "accepted"


async def test_detail_omits_the_invitees_of_another_session(client, factory, host, session):
    detail = await create_session(factory, host)

    assert (detail["participantCount"], detail["inviteeIds"]) == (1, [])


async def test_invitation_does_not_open_another_session(client, factory, host, invitee, session):
    other_session = await create_session(factory, host)

    assert get_error(await get_session(client, invitee, other_session)) == (404, "not_found")


async def test_change_does_not_reach_the_invitees_of_another_session(
    api_url, client, factory, host, invitee, session
):
    unrelated_session = await create_session(factory, host)

    async with open_socket(api_url, invitee) as socket:
        await update_session(client, host, unrelated_session, durationMin=90)
        await update_session(client, host, session, durationMin=90)
        event = await receive_event(socket, "session.updated")

    assert event["sessionId"] == session["id"]
