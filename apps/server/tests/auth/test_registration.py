import asyncio
from collections import Counter

import pytest

from sutura.auth.models import EmailCode
from tests.helpers.clock import advance_clock
from tests.helpers.factory import PASSWORD
from tests.helpers.http import get_error
from tests.helpers.mail import get_different_code, read_mailed_code

EMAIL = "amara@example.com"
REGISTRATION = {"email": EMAIL, "password": PASSWORD, "acceptsTerms": True}


@pytest.fixture
async def code(client, mailer):
    await client.post("/auth/register", json=REGISTRATION)
    return await read_mailed_code(mailer, EMAIL)


async def confirm_registration(client, code):
    return await client.post("/auth/register/confirm", json={**REGISTRATION, "code": code})


async def test_mailed_code_creates_a_signed_in_account(client, code):
    tokens = (await confirm_registration(client, code)).json()

    response = await client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})

    assert response.json()["email"] == EMAIL


async def test_code_is_stored_as_an_argon2_hash(factory, code):
    [email_code] = await factory.list_rows(EmailCode)

    assert email_code.code_hash.startswith("$argon2id$")


async def test_wrong_code_is_refused(client, code):
    response = await confirm_registration(client, get_different_code(code))

    assert get_error(response) == (422, "invalid_code")


async def test_correct_code_is_refused_after_5_failed_attempts(client, code):
    for _ in range(5):
        await confirm_registration(client, get_different_code(code))

    assert get_error(await confirm_registration(client, code)) == (422, "code_expired")


async def test_concurrent_attempts_stop_at_5(client, code):
    responses = await asyncio.gather(
        *(confirm_registration(client, get_different_code(code)) for _ in range(8))
    )

    assert Counter(response.json()["code"] for response in responses) == {
        "invalid_code": 5,
        "code_expired": 3,
    }


async def test_code_expires_after_10_minutes(client, code):
    with advance_clock(minutes=10):
        response = await confirm_registration(client, code)

    assert get_error(response) == (422, "code_expired")


async def test_code_cannot_be_reused(client, code):
    await confirm_registration(client, code)

    assert get_error(await confirm_registration(client, code)) == (422, "code_expired")


async def test_registration_code_cannot_reset_a_password(client, factory, code):
    await factory.create_user(email=EMAIL)

    response = await client.post("/auth/password-reset/confirm", json={**REGISTRATION, "code": code})

    assert get_error(response) == (422, "code_expired")


async def test_password_of_an_unconfirmed_registration_never_signs_in(client, mailer):
    other_registration = {**REGISTRATION, "password": "another person's password"}
    await client.post("/auth/register", json=other_registration)
    await confirm_registration(client, await read_mailed_code(mailer, EMAIL))

    response = await client.post("/auth/login", json=other_registration)

    assert get_error(response) == (401, "invalid_credentials")


async def test_known_address_gets_the_same_response_as_a_new_one(client, factory):
    await factory.create_user(email=EMAIL)

    response = await client.post("/auth/register", json=REGISTRATION)

    assert response.status_code == 204


async def test_known_address_is_mailed_a_notice_instead_of_a_code(client, factory, mailer):
    await factory.create_user(email=EMAIL)

    await client.post("/auth/register", json=REGISTRATION)

    assert [mail.subject for mail in await mailer.list_mails(EMAIL)] == ["You already have a Sutura account"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("email", "amara"), ("password", "a" * 9), ("password", "a" * 129), ("acceptsTerms", False)],
)
async def test_invalid_field_is_named_in_the_error(client, field, value):
    response = await client.post("/auth/register", json={**REGISTRATION, field: value})

    assert [error["field"] for error in response.json()["details"]["fieldErrors"]] == [field]


async def test_correct_code_is_refused_once_the_address_is_registered(client, factory, code):
    await factory.create_user(email=EMAIL)

    assert get_error(await confirm_registration(client, code)) == (422, "code_expired")
