import pytest

from sutura.auth.models import AuthSession, EmailCode
from sutura.auth.sessions import revoke_auth_sessions
from sutura.auth.tasks import purge_expired_credentials
from sutura.clock import get_current_time
from sutura.users.models import User
from tests.helpers.clock import advance_clock
from tests.helpers.http import build_auth_headers, create_tokens, get_error
from tests.helpers.locks import run_during_transaction


@pytest.fixture
async def user(factory):
    return await factory.create_user()


async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def test_access_token_expires_after_15_minutes(client, user):
    headers = build_auth_headers(user)

    with advance_clock(minutes=15):
        response = await client.get("/me", headers=headers)

    assert get_error(response) == (401, "invalid_token")


async def test_cached_access_token_expires(client, user):
    headers = build_auth_headers(user)
    (await client.get("/me", headers=headers)).raise_for_status()

    with advance_clock(minutes=15):
        response = await client.get("/me", headers=headers)

    assert get_error(response) == (401, "invalid_token")


async def test_refresh_token_is_not_an_access_token(client, user):
    response = await client.get(
        "/me", headers={"Authorization": f"Bearer {create_tokens(user).refresh_token}"}
    )

    assert get_error(response) == (401, "invalid_token")


async def test_refresh_is_repeatable_an_hour_after_its_response_was_lost(client, user):
    refresh_token = create_tokens(user).refresh_token
    await refresh_tokens(client, refresh_token)

    with advance_clock(hours=1):
        response = await refresh_tokens(client, refresh_token)

    assert response.status_code == 200


async def test_reuse_after_the_successor_was_used_revokes_the_sign_in(client, user):
    first_token = create_tokens(user).refresh_token
    second_token = (await refresh_tokens(client, first_token)).json()["refreshToken"]
    third_token = (await refresh_tokens(client, second_token)).json()["refreshToken"]

    await refresh_tokens(client, first_token)

    assert get_error(await refresh_tokens(client, third_token)) == (401, "invalid_token")


async def test_logout_revokes_the_access_token(client, user):
    await client.post("/auth/logout", json={"refreshToken": create_tokens(user).refresh_token})

    assert get_error(await client.get("/me", headers=build_auth_headers(user))) == (401, "invalid_token")


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
async def test_purge_removes_only_expired_sign_ins(context, factory, user, age_days, expected_count):
    with advance_clock(days=age_days):
        await purge_expired_credentials(context)

    assert len(await factory.list_rows(AuthSession)) == expected_count


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(9, 1), (11, 0)])
async def test_purge_removes_only_expired_codes(client, context, factory, age_minutes, expected_count):
    await client.post("/auth/password-reset", json={"email": "amara@example.com"})

    with advance_clock(minutes=age_minutes):
        await purge_expired_credentials(context)

    assert len(await factory.list_rows(EmailCode)) == expected_count


async def test_refresh_that_waits_for_a_revocation_is_refused(client, context, user):
    async def revoke_sign_in(db_session):
        await revoke_auth_sessions(db_session, AuthSession.user_id == user.id)

    refresh = refresh_tokens(client, create_tokens(user).refresh_token)

    assert get_error(await run_during_transaction(context, refresh, revoke_sign_in)) == (401, "invalid_token")


async def test_suspended_user_cannot_refresh(client, factory, user):
    await factory.update_row(User, user.id, suspended_at=get_current_time())

    response = await refresh_tokens(client, create_tokens(user).refresh_token)

    assert get_error(response) == (403, "account_suspended")


async def test_reuse_keeps_the_other_sign_ins(client, factory, user):
    reused_token = create_tokens(user).refresh_token
    await factory.update_row(AuthSession, user.auth_session.id, refresh_generation=2)
    user.auth_session = await factory.create_auth_session(user)

    await refresh_tokens(client, reused_token)

    assert (await client.get("/me", headers=build_auth_headers(user))).status_code == 200


async def test_sign_in_of_an_account_that_awaits_deletion_is_refused(client, factory, user):
    await factory.update_row(User, user.id, deletion_requested_at=get_current_time())

    assert get_error(await client.get("/me", headers=build_auth_headers(user))) == (401, "invalid_token")
