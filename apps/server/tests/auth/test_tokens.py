import pytest

from sutura.auth.models import AuthSession
from sutura.auth.tasks import purge_expired_credentials
from tests.helpers.clock import advance_clock
from tests.helpers.http import build_auth_headers, create_tokens, get_error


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
