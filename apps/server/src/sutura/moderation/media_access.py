from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.moderation.models import IS_OPEN_REPORT, Report
from sutura.users.models import User


async def can_view_reported_media(db_session: AsyncSession, viewer: User, record_id: UUID) -> bool:
    """Staff see a record's files while a report of it is open. Each download is audited."""
    if not viewer.is_staff:
        return False
    report_id = await db_session.scalar(
        select(Report.id).where(Report.target_id == record_id, IS_OPEN_REPORT).limit(1)
    )
    if report_id:
        record_audit_event(db_session, AuditAction.REPORT_VIEWED, actor_id=viewer.id, target_id=report_id)
    return report_id is not None
