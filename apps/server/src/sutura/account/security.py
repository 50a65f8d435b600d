from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.account.schemas import AuthSessionResponse
from sutura.auth.hashing import verify_secret
from sutura.auth.models import Account, AuthSession
from sutura.auth.sessions import revoke_auth_sessions
from sutura.auth.throttling import LOGIN_LIMIT
from sutura.clock import get_current_time
from sutura.context import AppContext, commit_transaction
from sutura.errors import ErrorCode, InvalidInputError
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.users.models import User


async def require_password(context: AppContext, db_session: AsyncSession, user: User, password: str) -> None:
    """Check the password again before a sensitive action. Attempts count towards the login limit."""
    account = await db_session.get_one(Account, user.auth_id)
    await commit_transaction(db_session)
    await context.rate_limiter.enforce_limit(LOGIN_LIMIT, account.email)
    if not await verify_secret(password, account.password_hash):
        raise InvalidInputError(ErrorCode.INCORRECT_PASSWORD, f"password does not match user {user.id}")


def build_auth_session_response(auth_session: AuthSession, is_current: bool) -> AuthSessionResponse:
    return AuthSessionResponse.model_validate(auth_session).model_copy(update={"is_current": is_current})


async def list_auth_sessions(
    db_session: AsyncSession, page_request: PageRequest, *, user_id: UUID, current_auth_session_id: UUID
) -> Page[AuthSessionResponse]:
    return await fetch_page(
        db_session,
        select(AuthSession, AuthSession.id == current_auth_session_id).where(
            AuthSession.user_id == user_id, AuthSession.expires_at > get_current_time()
        ),
        page_request,
        sort_columns=[AuthSession.created_at, AuthSession.id],
        build_item=build_auth_session_response,
    )


async def revoke_own_auth_session(db_session: AsyncSession, *, auth_session_id: UUID, user_id: UUID) -> None:
    await revoke_auth_sessions(
        db_session, and_(AuthSession.id == auth_session_id, AuthSession.user_id == user_id)
    )
