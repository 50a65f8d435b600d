import pytest

from sutura.clock import get_current_time
from sutura.users.models import User
from tests.helpers.groups import get_group, join_group, leave_group, remove_member, send_group_request
from tests.helpers.notifications import list_notification_kinds


async def test_cancelling_a_request_keeps_the_notifications_of_other_requests(
    client, factory, owner, non_member, private_group
):
    await join_group(client, non_member, await factory.create_group(owner, visibility="private"))
    await join_group(client, await factory.create_user(), private_group)
    await join_group(client, non_member, private_group)

    await leave_group(client, non_member, private_group)

    assert await list_notification_kinds(factory, owner) == ["group_join_requested"] * 2


async def test_approval_deletes_the_notification_of_the_request(
    client, factory, owner, non_member, private_group
):
    await join_group(client, non_member, private_group)

    await send_group_request(client, owner, private_group, f"POST /join-requests/{non_member.id}/approve")

    assert await list_notification_kinds(factory, owner) == []


async def test_joining_another_group_keeps_a_removal(client, factory, owner, member, public_group):
    await remove_member(client, owner, public_group, member)
    groups = [await factory.create_group(owner), public_group]

    statuses = [(await join_group(client, member, group))["membership"]["status"] for group in groups]

    assert statuses == ["active", "requested"]


async def test_another_users_joining_keeps_a_removal(client, owner, member, non_member, public_group):
    await remove_member(client, owner, public_group, member)

    statuses = [
        (await join_group(client, user, public_group))["membership"]["status"]
        for user in (non_member, member)
    ]

    assert statuses == ["active", "requested"]


async def test_request_does_not_notify_the_manager_of_another_group(
    client, factory, member, non_member, private_group
):
    await factory.create_group(member)

    await join_group(client, non_member, private_group)

    assert await list_notification_kinds(factory, member) == []


@pytest.mark.parametrize("columns", [{"verification": "rejected"}, {"suspended_at": get_current_time()}])
async def test_request_does_not_notify_a_manager_who_cannot_decide(
    client, factory, owner, non_member, private_group, columns
):
    await factory.update_row(User, owner.id, **columns)

    await join_group(client, non_member, private_group)

    assert await list_notification_kinds(factory, owner) == []


async def test_request_count_omits_a_blocked_user(client, factory, owner, non_member, private_group):
    await join_group(client, non_member, private_group)
    await factory.create_block(owner, non_member)

    assert (await get_group(client, owner, private_group))["joinRequestCount"] == 0


async def test_repeated_request_stays_a_request(client, non_member, private_group):
    await join_group(client, non_member, private_group)

    group = await join_group(client, non_member, private_group)

    assert group["membership"]["status"] == "requested"


async def test_request_count_omits_the_requests_of_another_group(
    client, owner, non_member, public_group, private_group
):
    await join_group(client, non_member, private_group)

    assert (await get_group(client, owner, public_group))["joinRequestCount"] == 0
