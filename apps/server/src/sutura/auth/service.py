from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from sutura.auth import mails
from sutura.auth.codes import consume_code, issue_code
from sutura.auth.hashing import hash_secret, verify_secret
from sutura.auth.models import Account, CodePurpose
from sutura.auth.passwords import replace_password
from sutura.auth.schemas import (
    CredentialsRequest,
    LoginRequest,
    PasswordResetConfirmRequest,
    RegistrationConfirmRequest,
)
from sutura.context import commit_transaction
from sutura.database import has_row
from sutura.errors import ErrorCode, InvalidInputError, UnauthorizedError
from sutura.integrations.mail import Mailer
from sutura.users.models import User


async def find_user_by_email(db_session: AsyncSession, email: str) -> User | None:
    """Return the user with User.account loaded, unless they have asked for deletion."""
    return await db_session.scalar(
        select(User)
        .join(User.account)
        .options(contains_eager(User.account))
        .where(Account.email == email, User.deletion_requested_at.is_(None))
    )


async def is_email_registered(db_session: AsyncSession, email: str) -> bool:
    return await has_row(db_session, Account.email == email)


async def start_registration(db_session: AsyncSession, mailer: Mailer, email: str) -> None:
    """Issue a code and send one mail whether or not email is registered, so that responses do not differ."""
    is_registered = await is_email_registered(db_session, email)
    code = await issue_code(db_session, email, CodePurpose.REGISTRATION)
    if is_registered:
        await mailer.send_mail(mails.build_existing_account_mail(email))
    else:
        await mailer.send_mail(mails.build_code_mail(email, CodePurpose.REGISTRATION, code))


async def confirm_registration(db_session: AsyncSession, request: RegistrationConfirmRequest) -> User:
    """The password arrives with the code, so nobody can set one for an address that they do not control."""
    await consume_code(db_session, request.email, CodePurpose.REGISTRATION, request.code)
    if await is_email_registered(db_session, request.email):
        raise InvalidInputError(ErrorCode.CODE_EXPIRED, "no registration code is active for this email")
    user = User(account=Account(email=request.email, password_hash=await hash_secret(request.password)))
    db_session.add(user)
    await db_session.flush()
    return user


async def verify_credentials(db_session: AsyncSession, request: CredentialsRequest) -> User:
    user = await find_user_by_email(db_session, request.email)
    await commit_transaction(db_session)
    is_password_correct = await verify_secret(request.password, user.account.password_hash if user else None)
    if user is None or not is_password_correct:
        raise UnauthorizedError(ErrorCode.INVALID_CREDENTIALS, "email and password match no account")
    return user


async def authenticate_user(db_session: AsyncSession, mailer: Mailer, request: LoginRequest) -> User:
    user = await verify_credentials(db_session, request)
    if user.is_staff:
        await require_staff_code(db_session, mailer, request)
    return user


async def require_staff_code(db_session: AsyncSession, mailer: Mailer, request: LoginRequest) -> None:
    if request.code is None:
        code = await issue_code(db_session, request.email, CodePurpose.STAFF_LOGIN)
        await mailer.send_mail(mails.build_code_mail(request.email, CodePurpose.STAFF_LOGIN, code))
        raise UnauthorizedError(ErrorCode.CODE_REQUIRED, "a staff login needs the code that was just mailed")
    await consume_code(db_session, request.email, CodePurpose.STAFF_LOGIN, request.code)


async def start_password_reset(db_session: AsyncSession, mailer: Mailer, email: str) -> None:
    """Issue a code and send one mail whether or not email is registered, so that responses do not differ."""
    user = await find_user_by_email(db_session, email)
    code = await issue_code(db_session, email, CodePurpose.PASSWORD_RESET)
    if user is None:
        await mailer.send_mail(mails.build_unknown_account_mail(email))
    elif user.is_staff:
        await mailer.send_mail(mails.build_staff_reset_mail(email))
    else:
        await mailer.send_mail(mails.build_code_mail(email, CodePurpose.PASSWORD_RESET, code))


async def confirm_password_reset(db_session: AsyncSession, request: PasswordResetConfirmRequest) -> User:
    """Staff are refused: their mailbox also receives the sign-in code, so it would provide both factors."""
    await consume_code(db_session, request.email, CodePurpose.PASSWORD_RESET, request.code)
    user = await find_user_by_email(db_session, request.email)
    if user is None or user.is_staff:
        raise InvalidInputError(ErrorCode.CODE_EXPIRED, "no password_reset code is active for this email")
    await replace_password(db_session, user, request.password, actor_id=user.id)
    return user
