import pytest

from sutura.auth.models import AuthSession
from sutura.clock import get_current_time
from tests.helpers.factory import PASSWORD
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.queries import record_queries

NEW_PASSWORD = "a brand new password"


@pytest.fixture
async def user(factory):
    return await factory.create_user()


async def change_password(client, user, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await client.put("/me/password", json=body, headers=build_auth_headers(user))


async def list_auth_sessions(client, user):
    return await client.get("/me/auth-sessions", headers=build_auth_headers(user))


async def test_changed_password_signs_in(client, user):
    await change_password(client, user)

    response = await client.post("/auth/login", json={"email": user.account.email, "password": NEW_PASSWORD})

    assert response.status_code == 200


async def test_password_change_needs_the_current_password(client, user):
    assert get_error(await change_password(client, user, "wrong password")) == (422, "incorrect_password")


async def test_password_change_keeps_only_the_current_sign_in(client, factory, user):
    await factory.create_auth_session(user)

    await change_password(client, user)

    assert [auth_session.id for auth_session in await factory.list_rows(AuthSession)] == [
        user.auth_session.id
    ]


async def test_device_list_marks_the_current_one_among_the_users_own(client, factory, user):
    await factory.create_auth_session(user)
    await factory.create_user()

    assert get_item_values(await list_auth_sessions(client, user), "isCurrent") == [False, True]


async def test_device_list_runs_2_queries(client, user):
    with record_queries() as statements:
        await list_auth_sessions(client, user)

    assert len(statements) == 2


@pytest.mark.parametrize(("is_own", "expected_count"), [(True, 0), (False, 1)])
async def test_remote_sign_out_revokes_only_an_own_sign_in(client, factory, user, is_own, expected_count):
    auth_session = await factory.create_auth_session(user if is_own else await factory.create_user())

    await client.delete(f"/me/auth-sessions/{auth_session.id}", headers=build_auth_headers(user))

    assert len(await factory.list_rows(AuthSession, AuthSession.id == auth_session.id)) == expected_count


async def test_device_list_omits_an_expired_sign_in(client, factory, user):
    auth_session = await factory.create_auth_session(user)
    await factory.update_row(AuthSession, auth_session.id, expires_at=get_current_time())

    assert get_item_values(await list_auth_sessions(client, user), "id") == [str(user.auth_session.id)]


async def test_password_change_keeps_other_users_signed_in(client, user, colleague):
    await change_password(client, user)

    assert (await list_auth_sessions(client, colleague)).status_code == 200


async def test_password_change_keeps_the_passwords_of_other_users(client, user, colleague):
    await change_password(client, user)

    response = await client.post("/auth/login", json={"email": colleague.account.email, "password": PASSWORD})

    assert response.status_code == 200
