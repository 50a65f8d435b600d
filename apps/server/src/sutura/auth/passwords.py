from uuid import UUID

from sqlalchemy import and_, update
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.auth.hashing import hash_secret
from sutura.auth.models import Account, AuthSession
from sutura.auth.sessions import revoke_auth_sessions
from sutura.users.models import User


async def replace_password(
    db_session: AsyncSession,
    user: User,
    password: str,
    *,
    actor_id: UUID | None,
    kept_auth_session_id: UUID | None = None,
) -> None:
    """Store password, and revoke each sign-in of user except kept_auth_session_id."""
    password_hash = await hash_secret(password)
    await db_session.execute(
        update(Account).where(Account.id == user.auth_id).values(password_hash=password_hash)
    )
    await revoke_auth_sessions(
        db_session,
        and_(AuthSession.user_id == user.id, AuthSession.id.is_distinct_from(kept_auth_session_id)),
    )
    record_audit_event(db_session, AuditAction.PASSWORD_CHANGED, actor_id=actor_id, target_id=user.id)
