"""Six-digit codes that prove control of an email address."""

import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.auth.hashing import hash_secret, verify_secret
from sutura.auth.models import CodePurpose, EmailCode
from sutura.clock import get_current_time
from sutura.context import commit_transaction
from sutura.errors import ErrorCode, InvalidInputError

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


async def issue_code(db_session: AsyncSession, email: str, purpose: CodePurpose) -> str:
    """Commit a new code, which replaces any earlier one for the same email and purpose."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": await hash_secret(code),
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await db_session.execute(
        insert(EmailCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email, EmailCode.purpose], set_=values)
    )
    await commit_transaction(db_session)
    return code


async def consume_code(db_session: AsyncSession, email: str, purpose: CodePurpose, code: str) -> None:
    email_code = await db_session.get(EmailCode, (email, purpose), with_for_update=True)
    if (
        email_code is None
        or email_code.expires_at <= get_current_time()
        or email_code.failed_attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise InvalidInputError(ErrorCode.CODE_EXPIRED, f"no {purpose} code is active for this email")
    if not await verify_secret(code, email_code.code_hash):
        email_code.failed_attempt_count += 1
        await commit_transaction(db_session)
        raise InvalidInputError(ErrorCode.INVALID_CODE, f"code does not match the active {purpose} code")
    await db_session.delete(email_code)
