import pytest

from sutura.users.models import User
from tests.helpers.groups import (
    appoint_manager,
    get_group,
    join_group,
    leave_group,
    remove_member,
    send_group_request,
)
from tests.helpers.http import build_auth_headers, get_error


@pytest.fixture
async def manager(client, owner, member, public_group):
    await appoint_manager(client, owner, public_group, member)
    return member


async def transfer_ownership(client, owner, group, new_owner):
    return await send_group_request(client, owner, group, "PUT /owner", json={"userId": str(new_owner.id)})


@pytest.mark.parametrize(
    "route",
    [
        "PATCH",
        "GET /join-requests",
        "POST /join-requests/{user_id}/approve",
        "POST /join-requests/{user_id}/decline",
        "DELETE /members/{user_id}",
    ],
)
async def test_manager_route_refuses_a_verified_member(client, member, non_member, private_group, route):
    await join_group(client, non_member, private_group)

    response = await send_group_request(
        client, member, private_group, route.format(user_id=non_member.id), json={}
    )

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(
    "route",
    [
        "DELETE",
        "PUT /owner",
        "PUT /managers/{owner_id}",
        "DELETE /managers/{owner_id}",
        "DELETE /members/{owner_id}",
    ],
)
async def test_owner_route_refuses_a_manager(client, owner, manager, public_group, route):
    response = await send_group_request(
        client, manager, public_group, route.format(owner_id=owner.id), json={"userId": str(manager.id)}
    )

    assert get_error(response) == (403, "forbidden")


async def test_manager_can_remove_a_member(client, manager, non_member, public_group):
    await join_group(client, non_member, public_group)

    await remove_member(client, manager, public_group, non_member)

    assert (await get_group(client, non_member, public_group))["membership"] is None


async def test_manager_can_remove_a_post(client, factory, owner, manager, public_group):
    post = await factory.create_post(owner, group=public_group)

    response = await client.delete(f"/posts/{post['id']}", headers=build_auth_headers(manager))

    assert response.status_code == 204


async def test_revoked_manager_cannot_remove_a_post(client, factory, owner, manager, public_group):
    post = await factory.create_post(owner, group=public_group)
    await factory.update_row(User, manager.id, verification="rejected")

    response = await client.delete(f"/posts/{post['id']}", headers=build_auth_headers(manager))

    assert get_error(response) == (403, "forbidden")


async def test_demoted_manager_cannot_manage(client, owner, manager, public_group):
    await send_group_request(client, owner, public_group, f"DELETE /managers/{manager.id}")

    assert (await get_group(client, manager, public_group))["canManage"] is False


async def test_manager_who_rejoins_is_a_member(client, manager, public_group):
    await leave_group(client, manager, public_group)

    assert (await join_group(client, manager, public_group))["membership"]["role"] == "member"


@pytest.mark.parametrize("list_name", ["managers", "members"])
async def test_owner_cannot_remove_themselves(client, owner, public_group, list_name):
    response = await send_group_request(client, owner, public_group, f"DELETE /{list_name}/{owner.id}")

    assert response.status_code == 409


@pytest.mark.parametrize("appoint_user", [appoint_manager, transfer_ownership])
async def test_unverified_member_cannot_be_appointed(client, owner, non_member, public_group, appoint_user):
    await join_group(client, non_member, public_group)

    assert get_error(await appoint_user(client, owner, public_group, non_member)) == (
        422,
        "user_not_verified",
    )


@pytest.mark.parametrize("appoint_user", [appoint_manager, transfer_ownership])
async def test_requester_cannot_be_appointed(client, factory, owner, private_group, appoint_user):
    requester = await factory.create_verified_provider()
    await join_group(client, requester, private_group)

    assert get_error(await appoint_user(client, owner, private_group, requester)) == (404, "not_found")


async def test_previous_owner_can_leave_after_a_transfer(client, owner, member, public_group):
    await transfer_ownership(client, owner, public_group, member)

    group = (await leave_group(client, owner, public_group)).json()

    assert (group["ownerId"], group["managerIds"]) == (str(member.id), [str(member.id)])


async def test_owner_whose_verification_was_revoked_can_transfer(
    client, factory, owner, member, public_group
):
    await factory.update_row(User, owner.id, verification="rejected")

    response = await transfer_ownership(client, owner, public_group, member)

    assert response.json()["ownerId"] == str(member.id)


async def test_manager_ids_are_those_of_the_groups_managers(client, factory, owner, member, public_group):
    await factory.create_group(member)

    assert (await get_group(client, member, public_group))["managerIds"] == [str(owner.id)]
