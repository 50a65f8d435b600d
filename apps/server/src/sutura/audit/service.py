from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction, AuditEvent


def record_audit_event(
    db_session: AsyncSession, action: AuditAction, *, actor_id: UUID | None, target_id: UUID | None = None
) -> None:
    db_session.add(AuditEvent(action=action, actor_id=actor_id, target_id=target_id))
