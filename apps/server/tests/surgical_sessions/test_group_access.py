import pytest

from sutura.groups.models import Group
from tests.helpers.groups import leave_group, remove_member
from tests.helpers.http import get_error
from tests.helpers.surgical_sessions import create_session, get_session, reply_to_session, update_session


@pytest.fixture
async def member(factory):
    return await factory.create_verified_provider()


@pytest.fixture
async def group(factory, host, member):
    return await factory.create_group(host, [member], visibility="private")


@pytest.fixture
async def self_added_session(client, factory, host, member, group):
    session = await create_session(factory, host, group=group)
    (await reply_to_session(client, member, session, "accepted")).raise_for_status()
    return session


async def test_removed_member_loses_a_self_added_session(client, host, member, group, self_added_session):
    await remove_member(client, host, group, member)

    assert (await get_session(client, member, self_added_session)).status_code == 404


async def test_leaving_another_group_keeps_a_self_added_session(
    client, factory, host, member, self_added_session
):
    await leave_group(client, member, await factory.create_group(host, [member]))

    assert (await get_session(client, member, self_added_session)).json()["ownResponse"] == "accepted"


async def test_removed_member_keeps_an_invitation_from_the_host(client, factory, host, member, group):
    session = await create_session(factory, host, [member], group=group)

    await remove_member(client, host, group, member)

    assert (await get_session(client, member, session)).status_code == 200


async def test_session_of_a_removed_member_leaves_the_group(client, factory, host, member, group):
    session = await create_session(factory, member, group=group)

    await remove_member(client, host, group, member)

    assert (await get_session(client, member, session)).json()["groupId"] is None


async def test_uninvited_member_cannot_add_themselves_again(client, host, member, self_added_session):
    await update_session(client, host, self_added_session, inviteeIds=[])

    response = await reply_to_session(client, member, self_added_session, "accepted")

    assert get_error(response) == (404, "not_found")


async def test_uninvited_member_can_be_invited_again(client, host, member, self_added_session):
    for invitee_ids in [[], [str(member.id)]] * 2:
        (await update_session(client, host, self_added_session, inviteeIds=invitee_ids)).raise_for_status()

    assert (await get_session(client, member, self_added_session)).json()["ownResponse"] == "pending"


async def test_uninvited_member_can_add_themselves_to_another_session(
    client, factory, host, member, group, self_added_session
):
    await update_session(client, host, self_added_session, inviteeIds=[])
    other_session = await create_session(factory, host, group=group)

    assert (await reply_to_session(client, member, other_session, "accepted")).status_code == 200


async def test_uninviting_a_member_keeps_the_access_of_other_members(client, factory, host, member):
    other_member = await factory.create_verified_provider()
    group = await factory.create_group(host, [member, other_member])
    session = await create_session(factory, host, [member], group=group)

    await update_session(client, host, session, inviteeIds=[])

    assert (await get_session(client, other_member, session)).status_code == 200


async def test_hidden_group_is_not_named_in_its_session(client, factory, host):
    group = await factory.create_group(host)
    session = await create_session(factory, host, group=group)
    await factory.update_row(Group, group.id, hidden=True)

    assert (await get_session(client, host, session)).json()["groupName"] is None


async def test_removed_member_keeps_an_invitation_beside_a_self_added_member(client, factory, host):
    invited_member, self_added_member = [await factory.create_verified_provider() for _ in range(2)]
    group = await factory.create_group(host, [invited_member, self_added_member])
    session = await create_session(factory, host, [invited_member], group=group)
    await reply_to_session(client, self_added_member, session, "accepted")

    await remove_member(client, host, group, invited_member)

    assert (await get_session(client, invited_member, session)).status_code == 200
