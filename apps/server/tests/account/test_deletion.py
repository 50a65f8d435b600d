from sqlalchemy import select

from sutura.audit.models import AuditEvent
from sutura.chat.models import ConversationMember
from sutura.clock import get_current_time
from sutura.groups.models import Group
from sutura.push.models import DeviceToken
from sutura.surgical_sessions.models import SessionInvite, SurgicalSession
from tests.helpers.chat import create_conversation, get_conversation
from tests.helpers.deletion import delete_and_purge, request_deletion
from tests.helpers.factory import PASSWORD
from tests.helpers.http import build_auth_headers, get_error
from tests.helpers.locks import run_between_locks
from tests.helpers.sockets import open_socket, receive_close_frame
from tests.helpers.surgical_sessions import create_session, get_session


async def test_wrong_password_is_refused(client, factory):
    response = await request_deletion(client, await factory.create_user(), "wrong password")

    assert get_error(response) == (401, "invalid_credentials")


async def test_staff_account_is_refused(client, factory):
    assert get_error(await request_deletion(client, await factory.create_staff_user())) == (403, "forbidden")


async def test_suspended_user_can_request_deletion(client, factory):
    response = await request_deletion(client, await factory.create_user(suspended_at=get_current_time()))

    assert response.status_code == 204


async def test_deleted_user_cannot_log_in(client, factory):
    user = await factory.create_user()
    await request_deletion(client, user)

    response = await client.post("/auth/login", json={"email": user.account.email, "password": PASSWORD})

    assert get_error(response) == (401, "invalid_credentials")


async def test_request_closes_open_sockets(api_url, client, factory):
    user = await factory.create_user()

    async with open_socket(api_url, user) as socket:
        await request_deletion(client, user)

        assert await receive_close_frame(socket) == (4401, "invalid_token")


async def test_request_revokes_device_tokens(client, factory, filled_user):
    await request_deletion(client, filled_user)

    assert await factory.list_rows(DeviceToken) == []


async def test_author_becomes_a_former_member_at_once(client, factory, colleague):
    user = await factory.create_user()
    post = await factory.create_post(user)

    await request_deletion(client, user)

    response = await client.get(f"/posts/{post['id']}", headers=build_auth_headers(colleague))
    assert response.json()["author"] is None


async def test_request_cancels_hosted_sessions(client, factory, filled_user):
    await request_deletion(client, filled_user)

    [session] = await factory.list_rows(SurgicalSession, SurgicalSession.host_id == filled_user.id)
    assert session.status == "cancelled"


async def test_request_declines_invitations(client, factory, filled_user):
    await request_deletion(client, filled_user)

    assert [invite.response for invite in await factory.list_rows(SessionInvite)] == ["declined"]


async def test_request_transfers_owned_groups(client, factory, filled_user, colleague):
    await request_deletion(client, filled_user)

    assert {group.owner_id for group in await factory.list_rows(Group)} == {colleague.id}


async def test_request_leaves_group_chats(client, factory, filled_user, colleague):
    await request_deletion(client, filled_user)

    assert [member.user_id for member in await factory.list_rows(ConversationMember)] == [colleague.id]


async def test_request_locks_groups_before_sessions(client, context, filled_user):
    response = await run_between_locks(
        context, request_deletion(client, filled_user), select(Group), select(SurgicalSession)
    )

    assert response.status_code == 204


async def test_request_keeps_direct_chats(client, factory, colleague):
    user = await factory.create_user()
    direct_chat = await create_conversation(client, colleague, user)

    (await request_deletion(client, user)).raise_for_status()

    assert str(user.id) in (await get_conversation(client, colleague, direct_chat))["memberIds"]


async def test_each_step_of_a_deletion_is_audited(factory):
    await delete_and_purge(factory, await factory.create_user())

    assert {event.action for event in await factory.list_rows(AuditEvent)} == {
        "deletion_requested",
        "account_purged",
    }


async def test_request_keeps_the_responses_of_other_invitees(client, factory, colleague):
    user, other_invitee = await factory.create_user(), await factory.create_user()
    session = await create_session(factory, colleague, [user, other_invitee])

    await request_deletion(client, user)

    assert (await get_session(client, other_invitee, session)).json()["ownResponse"] == "pending"
