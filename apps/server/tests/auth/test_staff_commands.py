import asyncio

import pytest
from typer.testing import CliRunner

from sutura.audit.models import AuditEvent
from sutura.cli import cli
from sutura.users.models import User
from tests.helpers.factory import PASSWORD
from tests.helpers.http import build_auth_headers, get_error

USAGE_ERROR_EXIT_CODE = 2
EMAIL = "ruth@example.com"
NEW_PASSWORD = "a brand new password"


def run_command(settings, arguments, password):
    # The command starts an event loop of its own.
    return asyncio.to_thread(
        CliRunner().invoke,
        cli,
        arguments,
        input=f"{password}\n{password}\n",
        env={"DATABASE_URL": settings.database_url},
    )


def run_create_staff(settings, email="Ruth@Example.com", name="Ruth Mensah", password=PASSWORD):
    return run_command(settings, ["create-staff", email, "--name", name], password)


def run_reset_staff_password(settings, email="Ruth@Example.com", password=NEW_PASSWORD):
    return run_command(settings, ["reset-staff-password", email], password)


async def test_created_account_signs_in_as_staff(client, settings):
    await run_create_staff(settings)

    response = await client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD})

    assert get_error(response) == (401, "code_required")


async def test_creation_is_audited(factory, settings):
    await run_create_staff(settings)

    assert [event.action for event in await factory.list_rows(AuditEvent)] == ["staff_created"]


@pytest.mark.parametrize(
    "arguments", [{"email": "ruth"}, {"email": "member@example.com"}, {"name": " "}, {"password": "short"}]
)
async def test_creation_refuses_invalid_input(factory, settings, arguments):
    await factory.create_user("member@example.com")

    result = await run_create_staff(settings, **arguments)

    assert result.exit_code == USAGE_ERROR_EXIT_CODE
    assert await factory.list_rows(User, User.is_staff) == []


async def test_reset_password_is_accepted_at_sign_in(client, factory, settings):
    await factory.create_staff_user(email=EMAIL)
    await run_reset_staff_password(settings)

    response = await client.post("/auth/login", json={"email": EMAIL, "password": NEW_PASSWORD})

    assert get_error(response) == (401, "code_required")


async def test_reset_revokes_every_sign_in(client, factory, settings):
    staff = await factory.create_staff_user(email=EMAIL)

    await run_reset_staff_password(settings)

    assert get_error(await client.get("/me", headers=build_auth_headers(staff))) == (401, "invalid_token")


async def test_reset_is_audited_without_an_actor(factory, settings):
    staff = await factory.create_staff_user(email=EMAIL)

    await run_reset_staff_password(settings)

    [event] = await factory.list_rows(AuditEvent)
    assert (event.action, event.actor_id, event.target_id) == ("password_changed", None, staff.id)


@pytest.mark.parametrize(
    "arguments", [{"email": "unknown@example.com"}, {"email": "member@example.com"}, {"password": "short"}]
)
async def test_reset_refuses_invalid_input(factory, settings, arguments):
    await factory.create_staff_user(email=EMAIL)
    await factory.create_user("member@example.com")

    result = await run_reset_staff_password(settings, **arguments)

    assert result.exit_code == USAGE_ERROR_EXIT_CODE
