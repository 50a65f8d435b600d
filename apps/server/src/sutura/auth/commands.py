import asyncio
from typing import Annotated

import typer
from pydantic import BaseModel, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.auth.hashing import hash_secret
from sutura.auth.models import Account
from sutura.auth.schemas import NewPassword, NormalizedEmail
from sutura.auth.service import is_email_registered
from sutura.config import DatabaseSettings
from sutura.database import create_database_engine
from sutura.users.models import User, UserRole
from sutura.users.schemas import DisplayName
from sutura.users.service import insert_user


class StaffAccountInput(BaseModel):
    email: NormalizedEmail
    name: DisplayName
    password: NewPassword


async def insert_staff_account(settings: DatabaseSettings, staff: StaffAccountInput) -> None:
    engine = create_database_engine(settings, is_pooled=False)
    async with AsyncSession(engine) as db_session, db_session.begin():
        # A member is never promoted, since their open sign-ins were not confirmed with an emailed code.
        if await is_email_registered(db_session, staff.email):
            raise typer.BadParameter(f"{staff.email} already has an account", param_hint="email")
        account = Account(email=staff.email, password_hash=await hash_secret(staff.password))
        user = User(account=account, display_name=staff.name, role=UserRole.SUPPORTER, is_staff=True)
        await insert_user(db_session, user)
        record_audit_event(db_session, AuditAction.STAFF_CREATED, actor_id=None, target_id=user.id)


def create_staff(
    email: Annotated[str, typer.Argument(help="Receives the code that confirms each sign-in.")],
    name: Annotated[str, typer.Option(prompt=True, help="The name that the console shows.")],
) -> None:
    """Create a staff account. The password is prompted for, which keeps it out of the shell's history."""
    password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        staff = StaffAccountInput(email=email, name=name, password=password)
    except ValidationError as error:
        first_error = error.errors()[0]
        raise typer.BadParameter(first_error["msg"], param_hint=str(first_error["loc"][0])) from None
    asyncio.run(insert_staff_account(DatabaseSettings(), staff))
    typer.echo(f"Created the staff account {staff.email}.")
