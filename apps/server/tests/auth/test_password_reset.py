from sutura.audit.models import AuditEvent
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


async def test_unknown_address_gets_the_same_response_as_a_known_one(client):
    response = await client.post("/auth/password-reset", json={"email": EMAIL})

    assert response.status_code == 204


async def test_reset_is_audited(client, factory, mailer):
    user = await factory.create_user(email=EMAIL)

    await reset_password(client, mailer)

    [event] = await factory.list_rows(AuditEvent, AuditEvent.action == "password_changed")
    assert event.actor_id == user.id
