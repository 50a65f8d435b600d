"""The life cycle of a sign-in: creation, token rotation and revocation."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.auth.models import AuthSession, ClientKind
from sutura.auth.tokens import TokenClaims
from sutura.clock import get_current_time
from sutura.context import commit_transaction
from sutura.errors import ErrorCode, ForbiddenError, UnauthorizedError
from sutura.realtime.publisher import queue_access_check
from sutura.users.models import User

REFRESH_TOKEN_LIFETIMES = {
    ClientKind.PHONE: timedelta(days=90),
    # One access token's lifetime plus the web app's idle timeout.
    ClientKind.BROWSER: timedelta(minutes=30),
}

SELECT_SESSION_USER = (
    select(User)
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(AuthSession.id == bindparam("auth_session_id"), User.deletion_requested_at.is_(None))
)


def require_not_suspended(user: User) -> None:
    if user.suspended_at is not None:
        raise ForbiddenError(ErrorCode.ACCOUNT_SUSPENDED, f"user {user.id} is suspended")


async def get_session_user(db_session: AsyncSession, auth_session_id: UUID) -> User:
    user = await db_session.scalar(SELECT_SESSION_USER, {"auth_session_id": auth_session_id})
    if user is None:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, f"auth session {auth_session_id} is revoked")
    require_not_suspended(user)
    return user


async def create_auth_session(
    db_session: AsyncSession, user: User, client_kind: ClientKind, device_name: str
) -> AuthSession:
    require_not_suspended(user)
    auth_session = AuthSession(
        user_id=user.id,
        client_kind=client_kind,
        device_name=device_name,
        expires_at=get_current_time() + REFRESH_TOKEN_LIFETIMES[client_kind],
    )
    db_session.add(auth_session)
    await db_session.flush()
    record_audit_event(db_session, AuditAction.SIGNED_IN, actor_id=user.id, target_id=auth_session.id)
    return auth_session


async def rotate_refresh_token(db_session: AsyncSession, claims: TokenClaims) -> AuthSession:
    """The previous token works until its successor is used, so that a lost response signs nobody out."""
    auth_session = await db_session.get(AuthSession, claims.auth_session_id, with_for_update=True)
    if auth_session is None:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, f"auth session {claims.auth_session_id} is revoked")
    if claims.refresh_generation < auth_session.refresh_generation - 1:
        await revoke_auth_sessions(db_session, AuthSession.id == auth_session.id)
        await commit_transaction(db_session)
        raise UnauthorizedError(
            ErrorCode.INVALID_TOKEN, f"refresh_generation {claims.refresh_generation} was reused"
        )
    await get_session_user(db_session, auth_session.id)
    auth_session.refresh_generation = claims.refresh_generation + 1
    auth_session.last_refreshed_at = get_current_time()
    auth_session.expires_at = get_current_time() + REFRESH_TOKEN_LIFETIMES[auth_session.client_kind]
    return auth_session


async def revoke_auth_sessions(db_session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Revoke the sign-ins that match condition, and close their sockets."""
    user_ids = await db_session.scalars(delete(AuthSession).where(condition).returning(AuthSession.user_id))
    queue_access_check(db_session, set(user_ids))
