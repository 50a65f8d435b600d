from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.database import has_row
from sutura.users.models import User
from sutura.verification.models import VerificationRequest


async def can_view_licence_document(db_session: AsyncSession, viewer: User, request_id: UUID) -> bool:
    """Allow staff and the applicant. Each allowed download is audited."""
    is_allowed = viewer.is_staff or await has_row(
        db_session, VerificationRequest.id == request_id, VerificationRequest.user_id == viewer.id
    )
    if is_allowed:
        record_audit_event(db_session, AuditAction.LICENCE_VIEWED, actor_id=viewer.id, target_id=request_id)
    return is_allowed
