import pytest

from sutura.audit.models import AuditEvent
from sutura.auth.codes import issue_code
from sutura.auth.models import CodePurpose
from sutura.context import open_transaction
from tests.helpers.http import build_auth_headers, get_error
from tests.helpers.mail import read_mailed_code

EMAIL = "amara@example.com"
NEW_CREDENTIALS = {"email": EMAIL, "password": "a brand new password"}


async def reset_password(client, mailer):
    await client.post("/auth/password-reset", json={"email": EMAIL})
    code = await read_mailed_code(mailer, EMAIL)
    await client.post("/auth/password-reset/confirm", json={**NEW_CREDENTIALS, "code": code})


async def test_new_password_signs_in(client, factory, mailer):
    await factory.create_user(email=EMAIL)

    await reset_password(client, mailer)

    assert (await client.post("/auth/login", json=NEW_CREDENTIALS)).status_code == 200


async def test_reset_revokes_other_sign_ins(client, factory, mailer):
    user = await factory.create_user(email=EMAIL)

    await reset_password(client, mailer)

    assert get_error(await client.get("/me", headers=build_auth_headers(user))) == (401, "invalid_token")


@pytest.mark.parametrize("email", [EMAIL, "staff@example.com", "unknown@example.com"])
async def test_every_address_gets_the_same_response(client, factory, email):
    await factory.create_user(email=EMAIL)
    await factory.create_staff_user(email="staff@example.com")

    response = await client.post("/auth/password-reset", json={"email": email})

    assert (response.status_code, response.content) == (204, b"")


async def test_reset_is_audited(client, factory, mailer):
    user = await factory.create_user(email=EMAIL)

    await reset_password(client, mailer)

    [event] = await factory.list_rows(AuditEvent, AuditEvent.action == "password_changed")
    assert event.actor_id == user.id


async def test_staff_are_mailed_a_notice_instead_of_a_code(client, factory, mailer):
    await factory.create_staff_user(email=EMAIL)

    await client.post("/auth/password-reset", json={"email": EMAIL})

    [mail] = await mailer.list_mails(EMAIL)
    assert mail.subject == "A staff password can’t be reset by email"


async def test_correct_code_does_not_reset_a_staff_password(client, context, factory):
    await factory.create_staff_user(email=EMAIL)
    async with open_transaction(context) as db_session:
        code = await issue_code(db_session, EMAIL, CodePurpose.PASSWORD_RESET)

    response = await client.post("/auth/password-reset/confirm", json={**NEW_CREDENTIALS, "code": code})

    assert get_error(response) == (422, "code_expired")
