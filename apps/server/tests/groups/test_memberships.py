import asyncio

from sutura.notifications.models import Notification
from tests.helpers.groups import get_group, join_group, leave_group, remove_member, send_group_request
from tests.helpers.http import get_error, get_item_values


async def decide_request(client, manager, group, requester, decision):
    return await send_group_request(client, manager, group, f"POST /join-requests/{requester.id}/{decision}")


async def list_notifications(factory):
    return [
        (notification.user_id, notification.kind) for notification in await factory.list_rows(Notification)
    ]


async def test_joining_a_public_group_needs_no_approval(client, non_member, public_group):
    group = await join_group(client, non_member, public_group)

    assert (group["membership"]["status"], group["memberCount"]) == ("active", 3)


async def test_concurrent_joins_count_each_user_once(client, factory, owner, public_group):
    users = [await factory.create_user() for _ in range(3)]

    await asyncio.gather(*(join_group(client, user, public_group) for user in users * 3))

    assert (await get_group(client, owner, public_group))["memberCount"] == 5


async def test_repeated_leave_counts_once(client, member, public_group):
    await asyncio.gather(*(leave_group(client, member, public_group) for _ in range(3)))

    group = await get_group(client, member, public_group)
    assert (group["membership"], group["memberCount"]) == (None, 1)


async def test_owner_cannot_leave(client, owner, public_group):
    assert get_error(await leave_group(client, owner, public_group)) == (409, "owner_cannot_leave")


async def test_joining_a_private_group_creates_a_request(client, non_member, private_group):
    group = await join_group(client, non_member, private_group)

    assert (group["membership"]["status"], group["memberCount"]) == ("requested", 2)


async def test_request_notifies_only_the_managers(client, factory, owner, non_member, private_group):
    await join_group(client, non_member, private_group)

    assert await list_notifications(factory) == [(owner.id, "group_join_requested")]


async def test_only_managers_see_the_request_count(client, owner, member, non_member, private_group):
    await join_group(client, non_member, private_group)

    assert (await get_group(client, owner, private_group))["joinRequestCount"] == 1
    assert (await get_group(client, member, private_group))["joinRequestCount"] == 0


async def test_concurrent_approvals_add_one_member(client, owner, non_member, private_group):
    await join_group(client, non_member, private_group)

    await asyncio.gather(
        *(decide_request(client, owner, private_group, non_member, "approve") for _ in range(3))
    )

    group = await get_group(client, non_member, private_group)
    assert (group["membership"]["status"], group["memberCount"]) == ("active", 3)


async def test_approval_notifies_the_requester(client, factory, owner, non_member, private_group):
    await join_group(client, non_member, private_group)

    await decide_request(client, owner, private_group, non_member, "approve")

    assert await list_notifications(factory) == [(non_member.id, "group_join_approved")]


async def test_declining_deletes_the_request(client, owner, non_member, private_group):
    await join_group(client, non_member, private_group)

    await decide_request(client, owner, private_group, non_member, "decline")

    group = await get_group(client, non_member, private_group)
    assert (group["membership"], group["memberCount"]) == (None, 2)


async def test_declining_does_not_remove_an_approved_member(client, owner, member, private_group):
    assert get_error(await decide_request(client, owner, private_group, member, "decline")) == (
        404,
        "not_found",
    )


async def test_cancelled_request_cannot_be_approved(client, owner, non_member, private_group):
    await join_group(client, non_member, private_group)
    await leave_group(client, non_member, private_group)

    response = await decide_request(client, owner, private_group, non_member, "approve")

    assert get_error(response) == (404, "not_found")


async def test_cancelling_a_request_deletes_its_notification(client, factory, non_member, private_group):
    await join_group(client, non_member, private_group)

    await leave_group(client, non_member, private_group)

    assert await list_notifications(factory) == []


async def test_removed_member_needs_approval_to_rejoin(client, owner, member, public_group):
    await remove_member(client, owner, public_group, member)

    group = await join_group(client, member, public_group)

    assert (group["membership"]["status"], group["memberCount"]) == ("requested", 1)


async def test_cancelling_a_request_does_not_clear_a_removal(client, owner, member, public_group):
    await remove_member(client, owner, public_group, member)
    await join_group(client, member, public_group)

    response = await leave_group(client, member, public_group)

    assert response.json()["requiresApproval"] is True


async def test_approval_clears_a_removal(client, owner, member, public_group):
    await remove_member(client, owner, public_group, member)
    await join_group(client, member, public_group)

    await decide_request(client, owner, public_group, member, "approve")

    assert (await get_group(client, member, public_group))["requiresApproval"] is False


async def test_becoming_public_approves_the_requests_of_users_who_were_not_removed(
    client, owner, member, non_member, private_group
):
    await remove_member(client, owner, private_group, member)
    for user in (member, non_member):
        await join_group(client, user, private_group)

    await send_group_request(client, owner, private_group, "PATCH", json={"visibility": "public"})

    assert (await get_group(client, non_member, private_group))["membership"]["status"] == "active"
    assert (await get_group(client, member, private_group))["membership"]["status"] == "requested"


async def test_member_pages_start_with_the_managers(client, owner, member, non_member, public_group):
    first_page = await send_group_request(client, non_member, public_group, "GET /members?limit=1")
    second_page = await send_group_request(
        client, non_member, public_group, "GET /members", params={"cursor": first_page.json()["nextCursor"]}
    )

    assert get_item_values(first_page, "id") == [str(owner.id)]
    assert get_item_values(second_page, "id") == [str(member.id)]


async def test_member_search_matches_only_members(client, factory, owner, member, public_group):
    await factory.create_user(display_name="Mariam Diallo")

    response = await send_group_request(client, owner, public_group, "GET /members?q=mar")

    assert get_item_values(response, "id") == [str(member.id)]


async def test_member_list_omits_a_blocked_user(client, factory, owner, member, non_member, public_group):
    await factory.create_block(member, non_member)

    response = await send_group_request(client, non_member, public_group, "GET /members")

    assert get_item_values(response, "id") == [str(owner.id)]


async def test_manager_sees_a_blocked_user_as_a_former_member(client, factory, owner, member, public_group):
    await factory.create_block(member, owner)

    response = await send_group_request(client, owner, public_group, "GET /members")

    last_member = response.json()["items"][-1]
    assert (last_member["id"], last_member["user"]) == (str(member.id), None)


async def test_member_list_has_only_the_active_members_of_its_group(
    client, factory, owner, member, non_member, private_group
):
    await factory.create_group(await factory.create_verified_provider())
    await join_group(client, non_member, private_group)

    response = await send_group_request(client, owner, private_group, "GET /members")

    assert get_item_values(response, "id") == [str(owner.id), str(member.id)]
