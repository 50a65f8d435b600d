from tests.helpers.http import build_auth_headers


async def test_block_by_the_host_removes_the_invitee_from_the_room(client, media_server, call):
    await client.put(f"/users/{call.invitee.id}/block", headers=build_auth_headers(call.host))

    assert media_server.rooms[call.channel_name] == {call.host.id}
