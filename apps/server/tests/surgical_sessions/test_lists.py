from datetime import timedelta

import pytest

from tests.helpers.clock import advance_clock
from tests.helpers.http import build_auth_headers, get_item_values
from tests.helpers.queries import record_queries
from tests.helpers.surgical_sessions import cancel_session, create_session, reply_to_session


async def list_upcoming_sessions(client, user, **params):
    return await client.get("/sessions/upcoming", params=params, headers=build_auth_headers(user))


async def list_group_sessions(client, user, group):
    return await client.get(f"/groups/{group.id}/sessions", headers=build_auth_headers(user))


async def test_upcoming_sessions_are_paged_soonest_first(client, factory, host):
    other_host = await factory.create_verified_provider()
    await create_session(factory, host, title="3", starts_in=timedelta(days=3))
    await create_session(factory, other_host, [host], title="2", starts_in=timedelta(days=2))
    await create_session(factory, host, title="1", starts_in=timedelta(days=1))
    await create_session(factory, other_host, title="Unrelated")

    first_page = await list_upcoming_sessions(client, host, limit=2)
    second_page = await list_upcoming_sessions(client, host, cursor=first_page.json()["nextCursor"])

    assert get_item_values(first_page, "title") + get_item_values(second_page, "title") == ["1", "2", "3"]


async def test_supporter_sees_their_pending_invitation(client, invitee, session):
    assert get_item_values(await list_upcoming_sessions(client, invitee), "ownResponse") == ["pending"]


@pytest.mark.parametrize(("elapsed_min", "expected_count"), [(58, 1), (60, 0)])
async def test_session_is_upcoming_until_it_ends(client, invitee, session, elapsed_min, expected_count):
    with advance_clock(days=3, minutes=elapsed_min):
        response = await list_upcoming_sessions(client, invitee)

    assert len(response.json()["items"]) == expected_count


async def test_declined_session_is_not_upcoming(client, invitee, session):
    await reply_to_session(client, invitee, session, "declined")

    assert get_item_values(await list_upcoming_sessions(client, invitee), "id") == []


async def test_cancelled_session_is_not_upcoming(client, host, session):
    await cancel_session(client, host, session)

    assert get_item_values(await list_upcoming_sessions(client, host), "id") == []


async def test_group_sessions_are_listed_only_for_verified_members(client, factory, host):
    verified_member = await factory.create_verified_provider()
    unverified_member = await factory.create_user()
    non_member = await factory.create_verified_provider()
    group = await factory.create_group(host, [verified_member, unverified_member])
    session = await create_session(factory, host, group=group)

    listed_ids = [
        get_item_values(await list_group_sessions(client, user, group), "id")
        for user in (verified_member, unverified_member, non_member)
    ]

    assert listed_ids == [[session["id"]], [], []]


@pytest.mark.parametrize("path", ["/sessions/upcoming", "/groups/{group_id}/sessions"])
async def test_list_runs_2_queries(client, factory, host, invitee, path):
    group = await factory.create_group(host)
    for _ in range(3):
        await create_session(factory, host, [invitee], group=group)

    with record_queries() as statements:
        response = await client.get(path.format(group_id=group.id), headers=build_auth_headers(host))

    assert (len(response.json()["items"]), len(statements)) == (3, 2)
