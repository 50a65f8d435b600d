import asyncio

import pytest
from typer.testing import CliRunner

from sutura.audit.models import AuditEvent
from sutura.cli import cli
from sutura.users.models import User
from tests.helpers.factory import PASSWORD
from tests.helpers.http import get_error

USAGE_ERROR_EXIT_CODE = 2


def run_create_staff(settings, email="Ruth@Example.com", name="Ruth Mensah", password=PASSWORD):
    # The command starts an event loop of its own.
    return asyncio.to_thread(
        CliRunner().invoke,
        cli,
        ["create-staff", email, "--name", name],
        input=f"{password}\n{password}\n",
        env={"DATABASE_URL": settings.database_url},
    )


async def test_created_account_signs_in_as_staff(client, settings):
    await run_create_staff(settings)

    response = await client.post("/auth/login", json={"email": "ruth@example.com", "password": PASSWORD})

    assert get_error(response) == (401, "code_required")


async def test_creation_is_audited(factory, settings):
    await run_create_staff(settings)

    assert [event.action for event in await factory.list_rows(AuditEvent)] == ["staff_created"]


@pytest.mark.parametrize(
    "arguments", [{"email": "ruth"}, {"email": "member@example.com"}, {"name": " "}, {"password": "short"}]
)
async def test_invalid_input_is_a_usage_error(factory, settings, arguments):
    await factory.create_user("member@example.com")

    result = await run_create_staff(settings, **arguments)

    assert result.exit_code == USAGE_ERROR_EXIT_CODE
    assert await factory.list_rows(User, User.is_staff) == []
