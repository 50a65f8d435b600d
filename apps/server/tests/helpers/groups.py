from tests.helpers.http import build_auth_headers


async def send_group_request(client, user, group, route, **request_options):
    """route is a method, optionally followed by a path under the group, such as "PUT /membership"."""
    method, _, path = route.partition(" ")
    return await client.request(
        method, f"/groups/{group.id}{path}", headers=build_auth_headers(user), **request_options
    )


async def get_group(client, viewer, group):
    return (await send_group_request(client, viewer, group, "GET")).raise_for_status().json()


async def join_group(client, user, group):
    return (await send_group_request(client, user, group, "PUT /membership")).raise_for_status().json()


async def leave_group(client, user, group):
    return await send_group_request(client, user, group, "DELETE /membership")


async def remove_member(client, manager, group, member):
    return await send_group_request(client, manager, group, f"DELETE /members/{member.id}")


async def appoint_manager(client, owner, group, member):
    return await send_group_request(client, owner, group, f"PUT /managers/{member.id}")
