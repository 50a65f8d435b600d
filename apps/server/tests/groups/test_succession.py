from uuid import uuid4

import pytest

from sutura.audit.models import AuditEvent
from sutura.clock import get_current_time
from sutura.context import open_transaction
from sutura.groups.models import Group, GroupMembership
from sutura.organizations.models import Organization
from sutura.users.memberships import remove_memberships
from sutura.users.models import User
from tests.helpers.groups import appoint_manager, get_group, join_group
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.queries import record_queries


@pytest.fixture
async def staff_user(factory):
    return await factory.create_staff_user()


@pytest.fixture
async def ownerless_group(context, factory, owner):
    group = await factory.create_group(owner, [await factory.create_user()], visibility="private")
    await remove_user_memberships(context, owner)
    return group


async def remove_user_memberships(context, user):
    async with open_transaction(context) as db_session:
        await remove_memberships(db_session, user.id)


async def list_ownerless_ids(client, staff_user):
    return get_item_values(
        await client.get("/staff/groups/ownerless", headers=build_auth_headers(staff_user)), "id"
    )


async def assign_owner(client, staff_user, group, user):
    return await client.put(
        f"/staff/groups/{group.id}/owner",
        json={"userId": str(user.id)},
        headers=build_auth_headers(staff_user),
    )


async def test_group_passes_to_its_longest_standing_manager(client, context, factory, owner, member):
    managers = [await factory.create_verified_provider() for _ in range(2)]
    group = await factory.create_group(owner, [member, *managers])
    for manager in managers:
        await appoint_manager(client, owner, group, manager)

    await remove_user_memberships(context, owner)

    assert (await get_group(client, member, group))["ownerId"] == str(managers[0].id)


async def test_group_without_managers_passes_to_its_longest_standing_verified_member(
    client, context, factory, owner, member
):
    supporter = await factory.create_user()
    suspended_provider = await factory.create_verified_provider(suspended_at=get_current_time())
    newest_provider = await factory.create_verified_provider()
    group = await factory.create_group(owner, [supporter, suspended_provider, member, newest_provider])

    await remove_user_memberships(context, owner)

    saved_group = await get_group(client, member, group)
    assert (saved_group["ownerId"], saved_group["canManage"]) == (str(member.id), True)


async def test_group_does_not_pass_to_a_requester(client, context, factory, owner, member, staff_user):
    group = await factory.create_group(owner, visibility="private")
    await join_group(client, member, group)

    await remove_user_memberships(context, owner)

    assert await list_ownerless_ids(client, staff_user) == [str(group.id)]


@pytest.fixture
async def member_of_every_kind(client, factory, owner, member, public_group):
    """A member of a hidden group, a requester of a private one, and an admin of an organization."""
    await factory.update_row(Group, public_group.id, hidden=True)
    await join_group(client, member, await factory.create_group(owner, visibility="private"))
    await factory.create_organization(admins=[member], members=[owner])
    return member


async def test_removing_memberships_keeps_the_member_counts_exact(context, factory, member_of_every_kind):
    await remove_user_memberships(context, member_of_every_kind)

    targets = [*await factory.list_rows(Group), *await factory.list_rows(Organization)]
    assert [target.member_count for target in targets] == [1, 1, 1]


async def test_removing_memberships_deletes_every_group_membership(context, factory, member_of_every_kind):
    await remove_user_memberships(context, member_of_every_kind)

    assert await factory.list_rows(GroupMembership, GroupMembership.user_id == member_of_every_kind.id) == []


async def test_group_of_a_suspended_owner_is_ownerless(client, factory, owner, staff_user, public_group):
    await factory.update_row(User, owner.id, suspended_at=get_current_time())

    assert await list_ownerless_ids(client, staff_user) == [str(public_group.id)]


@pytest.mark.usefixtures("ownerless_group")
async def test_ownerless_list_runs_2_queries(client, staff_user):
    with record_queries() as statements:
        group_ids = await list_ownerless_ids(client, staff_user)

    assert (len(group_ids), len(statements)) == (1, 2)


async def test_assigned_owner_joins_the_group(client, member, staff_user, ownerless_group):
    await assign_owner(client, staff_user, ownerless_group, member)

    group = await get_group(client, member, ownerless_group)
    assert (group["ownerId"], group["canManage"], group["memberCount"]) == (str(member.id), True, 2)


async def test_assignment_is_audited(client, factory, member, staff_user, ownerless_group):
    await assign_owner(client, staff_user, ownerless_group, member)

    [event] = await factory.list_rows(AuditEvent)
    assert (event.action, event.actor_id, event.target_id) == (
        "group_owner_assigned",
        staff_user.id,
        ownerless_group.id,
    )


async def test_staff_cannot_assign_an_unverified_owner(client, non_member, staff_user, ownerless_group):
    assert get_error(await assign_owner(client, staff_user, ownerless_group, non_member)) == (
        422,
        "user_not_verified",
    )


async def test_staff_cannot_replace_an_active_owner(client, member, staff_user, private_group):
    assert get_error(await assign_owner(client, staff_user, private_group, member)) == (409, "conflict")


async def test_verified_staff_cannot_assign_a_group_to_themselves(client, factory, ownerless_group):
    verified_staff_user = await factory.create_verified_provider(is_staff=True)

    response = await assign_owner(client, verified_staff_user, ownerless_group, verified_staff_user)

    assert get_error(response) == (422, "user_not_verified")


async def test_group_does_not_pass_to_a_member_of_another_group(client, context, factory, owner, member):
    await factory.create_group(member)
    group = await factory.create_group(owner)

    await remove_user_memberships(context, owner)

    assert (await get_group(client, member, group))["ownerId"] is None


async def test_hidden_group_is_not_listed_as_ownerless(client, factory, staff_user, ownerless_group):
    await factory.update_row(Group, ownerless_group.id, hidden=True)

    assert await list_ownerless_ids(client, staff_user) == []


async def test_staff_cannot_assign_an_unknown_user(client, staff_user, ownerless_group):
    response = await assign_owner(client, staff_user, ownerless_group, User(id=uuid4()))

    assert get_error(response) == (422, "user_not_verified")
