import pytest

from sutura.audit.models import AuditEvent
from sutura.clock import get_current_time
from tests.helpers.factory import PASSWORD
from tests.helpers.http import get_error
from tests.helpers.mail import get_different_code, read_mailed_code

EMAIL = "amara@example.com"
CREDENTIALS = {"email": EMAIL, "password": PASSWORD}


@pytest.mark.parametrize("email", [EMAIL, " Amara@Example.com "])
async def test_login_returns_a_token_pair(client, factory, email):
    await factory.create_user(email=EMAIL)

    response = await client.post("/auth/login", json={**CREDENTIALS, "email": email})

    assert response.json().keys() == {"accessToken", "refreshToken"}


@pytest.mark.parametrize("change", [{"password": "wrong password"}, {"email": "unknown@example.com"}])
async def test_wrong_credentials_are_refused(client, factory, change):
    await factory.create_user(email=EMAIL)

    response = await client.post("/auth/login", json=CREDENTIALS | change)

    assert get_error(response) == (401, "invalid_credentials")


async def test_suspended_user_cannot_log_in(client, factory):
    await factory.create_user(email=EMAIL, suspended_at=get_current_time())

    assert get_error(await client.post("/auth/login", json=CREDENTIALS)) == (403, "account_suspended")


async def test_login_is_audited(client, factory):
    user = await factory.create_user(email=EMAIL)

    await client.post("/auth/login", json=CREDENTIALS)

    assert [(event.action, event.actor_id) for event in await factory.list_rows(AuditEvent)] == [
        ("signed_in", user.id)
    ]


async def test_staff_login_without_a_code_is_refused(client, factory):
    await factory.create_staff_user(email=EMAIL)

    assert get_error(await client.post("/auth/login", json=CREDENTIALS)) == (401, "code_required")


async def test_staff_login_succeeds_with_the_mailed_code(client, factory, mailer):
    await factory.create_staff_user(email=EMAIL)
    await client.post("/auth/login", json=CREDENTIALS)

    response = await client.post(
        "/auth/login", json={**CREDENTIALS, "code": await read_mailed_code(mailer, EMAIL)}
    )

    assert response.status_code == 200


async def test_staff_login_with_a_wrong_code_is_refused(client, factory, mailer):
    await factory.create_staff_user(email=EMAIL)
    await client.post("/auth/login", json=CREDENTIALS)
    wrong_code = get_different_code(await read_mailed_code(mailer, EMAIL))

    response = await client.post("/auth/login", json={**CREDENTIALS, "code": wrong_code})

    assert get_error(response) == (422, "invalid_code")


async def test_staff_login_code_cannot_be_reused(client, factory, mailer):
    await factory.create_staff_user(email=EMAIL)
    await client.post("/auth/login", json=CREDENTIALS)
    body = {**CREDENTIALS, "code": await read_mailed_code(mailer, EMAIL)}
    await client.post("/auth/login", json=body)

    assert get_error(await client.post("/auth/login", json=body)) == (422, "code_expired")
