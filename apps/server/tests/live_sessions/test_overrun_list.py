from tests.helpers.clock import advance_clock
from tests.helpers.http import build_auth_headers, get_item_values
from tests.helpers.live_sessions import end_session, join_session


async def list_statuses_after_end(client, user):
    with advance_clock(minutes=70):
        response = await client.get("/sessions/upcoming", headers=build_auth_headers(user))
    return get_item_values(response, "status")


async def test_overrun_stays_listed_for_a_participant(client, call):
    assert await list_statuses_after_end(client, call.invitee) == ["ended"]


async def test_overrun_is_not_listed_for_an_invitee_who_never_joined(client, open_session):
    await join_session(client, open_session.host, open_session.session)

    assert await list_statuses_after_end(client, open_session.invitee) == []


async def test_overrun_leaves_the_list_when_the_host_ends_it(client, call):
    await end_session(client, call.host, call.session)

    assert await list_statuses_after_end(client, call.invitee) == []
