from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.clock import get_current_time
from sutura.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from sutura.notifications.models import NotificationKind
from sutura.notifications.service import notify_users
from sutura.surgical_sessions.group_access import revoke_group_session_access
from sutura.surgical_sessions.service import cancel_hosted_sessions
from sutura.users.models import User, VerificationStatus
from sutura.verification.models import VerificationRequest, VerificationRequestStatus

NOTIFICATION_KINDS = {
    AuditAction.VERIFICATION_APPROVED: NotificationKind.VERIFICATION_APPROVED,
    AuditAction.VERIFICATION_REJECTED: NotificationKind.VERIFICATION_REJECTED,
    AuditAction.VERIFICATION_REVOKED: NotificationKind.VERIFICATION_REVOKED,
}


async def lock_request(
    db_session: AsyncSession, request_id: UUID, expected_status: VerificationRequestStatus, reviewer_id: UUID
) -> VerificationRequest:
    request = await db_session.get(VerificationRequest, request_id, with_for_update=True)
    if request is None:
        raise NotFoundError("verification request", request_id)
    if request.user_id == reviewer_id:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"user {reviewer_id} cannot review their own request")
    if request.status != expected_status:
        raise ConflictError(
            ErrorCode.ALREADY_DECIDED, f"status must be {expected_status}, got {request.status}"
        )
    return request


async def record_decision(
    db_session: AsyncSession, request: VerificationRequest, action: AuditAction, reviewer_id: UUID
) -> None:
    """Copy request.status to its user, audit the decision and notify the user."""
    request.reviewed_at = get_current_time()
    await db_session.execute(
        update(User).where(User.id == request.user_id).values(verification=VerificationStatus(request.status))
    )
    record_audit_event(db_session, action, actor_id=reviewer_id, target_id=request.id)
    await notify_users(
        db_session, [request.user_id], NOTIFICATION_KINDS[action], actor_id=None, target_id=request.id
    )


async def approve_request(db_session: AsyncSession, *, request_id: UUID, reviewer_id: UUID) -> None:
    request = await lock_request(db_session, request_id, VerificationRequestStatus.PENDING, reviewer_id)
    request.status = VerificationRequestStatus.VERIFIED
    await record_decision(db_session, request, AuditAction.VERIFICATION_APPROVED, reviewer_id)


async def reject_request(
    db_session: AsyncSession, reason: str, *, request_id: UUID, reviewer_id: UUID
) -> None:
    request = await lock_request(db_session, request_id, VerificationRequestStatus.PENDING, reviewer_id)
    request.status = VerificationRequestStatus.REJECTED
    request.reason = reason
    await record_decision(db_session, request, AuditAction.VERIFICATION_REJECTED, reviewer_id)


async def revoke_request(
    db_session: AsyncSession, reason: str, *, request_id: UUID, reviewer_id: UUID
) -> None:
    request = await lock_request(db_session, request_id, VerificationRequestStatus.VERIFIED, reviewer_id)
    request.status = VerificationRequestStatus.REJECTED
    request.reason = reason
    request.is_revoked = True
    await record_decision(db_session, request, AuditAction.VERIFICATION_REVOKED, reviewer_id)
    await db_session.execute(
        update(User).where(User.id == request.user_id).values(is_open_to_mentoring=False)
    )
    await cancel_hosted_sessions(db_session, request.user_id)
    await revoke_group_session_access(db_session, request.user_id)
