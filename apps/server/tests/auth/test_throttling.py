import pytest

from tests.helpers.factory import PASSWORD
from tests.helpers.http import create_tokens

BODY = {"email": "amara@example.com", "password": PASSWORD, "acceptsTerms": True, "code": "123456"}


@pytest.mark.parametrize(
    ("path", "max_count"),
    [
        ("/auth/login", 10),
        ("/auth/browser/login", 10),
        ("/auth/register", 6),
        ("/auth/register/confirm", 15),
        ("/auth/password-reset", 6),
        ("/auth/password-reset/confirm", 15),
        ("/auth/refresh", 60),
        ("/auth/logout", 60),
        ("/account/deletion", 10),
    ],
)
async def test_first_request_past_the_limit_returns_429(client, factory, path, max_count):
    body = {**BODY, "refreshToken": create_tokens(await factory.create_user()).refresh_token}

    status_codes = [(await client.post(path, json=body)).status_code for _ in range(max_count + 1)]

    assert status_codes.index(429) == max_count
