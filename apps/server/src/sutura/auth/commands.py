import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.auth.hashing import hash_secret
from sutura.auth.models import Account
from sutura.auth.passwords import replace_password
from sutura.auth.schemas import NewPassword, NormalizedEmail
from sutura.auth.service import find_user_by_email, is_email_registered
from sutura.config import DatabaseSettings
from sutura.database import create_database_engine
from sutura.users.models import User, UserRole
from sutura.users.schemas import DisplayName
from sutura.users.service import insert_user


def parse_parameter(name: str, value: str, adapter: TypeAdapter[str]) -> str:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        raise typer.BadParameter(error.errors()[0]["msg"], param_hint=name) from None


def prompt_for_password() -> str:
    """A prompt keeps the password out of the shell's history."""
    password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    return parse_parameter("password", password, TypeAdapter(NewPassword))


@asynccontextmanager
async def open_command_transaction() -> AsyncIterator[AsyncSession]:
    """Unlike open_transaction, this needs only DATABASE_URL, and runs no after-commit callbacks."""
    engine = create_database_engine(DatabaseSettings(), is_pooled=False)
    async with AsyncSession(engine) as db_session, db_session.begin():
        yield db_session


async def insert_staff_account(email: str, name: str, password: str) -> None:
    async with open_command_transaction() as db_session:
        # A member is never promoted, since their open sign-ins were not confirmed with an emailed code.
        if await is_email_registered(db_session, email):
            raise typer.BadParameter(f"{email} already has an account", param_hint="email")
        account = Account(email=email, password_hash=await hash_secret(password))
        user = User(account=account, display_name=name, role=UserRole.SUPPORTER, is_staff=True)
        await insert_user(db_session, user)
        record_audit_event(db_session, AuditAction.STAFF_CREATED, actor_id=None, target_id=user.id)


async def replace_staff_password(email: str, password: str) -> None:
    async with open_command_transaction() as db_session:
        user = await find_user_by_email(db_session, email)
        if user is None or not user.is_staff:
            raise typer.BadParameter(f"{email} has no staff account", param_hint="email")
        await replace_password(db_session, user, password, actor_id=None)


def create_staff(
    email: Annotated[str, typer.Argument(help="Receives the code that confirms each sign-in.")],
    name: Annotated[str, typer.Option(prompt=True, help="The name that the console shows.")],
) -> None:
    """Create a staff account. Prompts for its password."""
    email = parse_parameter("email", email, TypeAdapter(NormalizedEmail))
    name = parse_parameter("name", name, TypeAdapter(DisplayName))
    asyncio.run(insert_staff_account(email, name, prompt_for_password()))
    typer.echo(f"Created the staff account {email}.")


def reset_staff_password(email: Annotated[str, typer.Argument(help="The staff account's address.")]) -> None:
    """Replace a staff account's password and revoke its sign-ins. Prompts for the new password."""
    email = parse_parameter("email", email, TypeAdapter(NormalizedEmail))
    asyncio.run(replace_staff_password(email, prompt_for_password()))
    typer.echo(f"Reset the password of {email}.")
