from tests.helpers.http import build_auth_headers


async def follow_user(client, follower, followee):
    return await client.put(f"/users/{followee.id}/follow", headers=build_auth_headers(follower))
