from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.cases.models import CaseLog
from sutura.cases.visibility import build_case_visibility
from sutura.database import has_row
from sutura.users.models import User


async def can_view_case_media(db_session: AsyncSession, viewer: User, case_id: UUID) -> bool:
    """Check access to a case's file, and audit the read when it is granted."""
    can_view = viewer.is_verified and await has_row(
        db_session, CaseLog.id == case_id, build_case_visibility(viewer.id)
    )
    if can_view:
        record_audit_event(db_session, AuditAction.CASE_FILE_VIEWED, actor_id=viewer.id, target_id=case_id)
    return can_view
