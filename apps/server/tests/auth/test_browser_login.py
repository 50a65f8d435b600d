import pytest
from fastapi import Response

from sutura.auth.browser_router import set_refresh_cookie
from tests.helpers.clock import advance_clock
from tests.helpers.factory import PASSWORD
from tests.helpers.http import get_error


@pytest.fixture
async def login_response(client, factory):
    user = await factory.create_verified_provider()
    return await client.post("/auth/browser/login", json={"email": user.account.email, "password": PASSWORD})


async def test_response_body_holds_no_refresh_token(login_response):
    assert login_response.json().keys() == {"accessToken"}


@pytest.mark.parametrize("attribute", ["HttpOnly", "SameSite=strict", "Path=/api/v1/auth/browser"])
async def test_refresh_cookie_has_attribute(login_response, attribute):
    assert attribute in login_response.headers["Set-Cookie"].split("; ")


def test_refresh_cookie_is_secure_for_an_https_web_app(settings):
    response = Response()

    set_refresh_cookie(response, settings.model_copy(update={"web_app_url": "https://example.org"}), "token")

    assert "Secure" in response.headers["Set-Cookie"].split("; ")


async def test_cookie_refreshes_the_access_token(client, login_response):
    assert (await client.post("/auth/browser/refresh")).status_code == 200


async def test_unused_cookie_expires_after_30_minutes(client, login_response):
    with advance_clock(minutes=30):
        response = await client.post("/auth/browser/refresh")

    assert get_error(response) == (401, "invalid_token")


async def test_logout_revokes_the_access_token(client, login_response):
    await client.post("/auth/browser/logout")

    response = await client.get(
        "/me", headers={"Authorization": f"Bearer {login_response.json()['accessToken']}"}
    )

    assert get_error(response) == (401, "invalid_token")
