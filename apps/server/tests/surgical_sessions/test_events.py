from functools import partial

import pytest

from tests.helpers.sockets import open_socket, receive_event
from tests.helpers.surgical_sessions import cancel_session, reply_to_session, update_session


@pytest.mark.parametrize(
    "change_session",
    [partial(update_session, durationMin=90), partial(update_session, inviteeIds=[]), cancel_session],
    ids=["extended", "uninvited", "cancelled"],
)
async def test_hosts_change_reaches_the_invitees_socket(
    api_url, client, host, invitee, session, change_session
):
    async with open_socket(api_url, invitee) as socket:
        await change_session(client, host, session)

        event = await receive_event(socket, "session.updated")

    assert event["sessionId"] == session["id"]


async def test_reply_reaches_the_hosts_socket(api_url, client, host, invitee, session):
    async with open_socket(api_url, host) as socket:
        await reply_to_session(client, invitee, session, "accepted")

        event = await receive_event(socket, "session.updated")

    assert event["sessionId"] == session["id"]
