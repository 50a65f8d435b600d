from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.case_reviews.models import CaseReview, CaseReviewStatus
from sutura.case_reviews.schemas import CaseDecisionRequest
from sutura.cases.versions import require_current_version
from sutura.cases.visibility import build_reviewer_access, lock_case, lock_own_case
from sutura.clock import get_current_time
from sutura.errors import ConflictError, ErrorCode, InvalidInputError
from sutura.notifications.models import Notification, NotificationKind
from sutura.notifications.service import notify_users
from sutura.users.models import User
from sutura.users.visibility import IS_VERIFIED_USER, build_user_visibility, find_visible_user

DECISION_EVENTS = {
    CaseReviewStatus.SIGNED_OFF: (AuditAction.CASE_SIGNED_OFF, NotificationKind.CASE_SIGNED_OFF),
    CaseReviewStatus.RETURNED: (AuditAction.CASE_RETURNED, NotificationKind.CASE_RETURNED),
}


async def find_active_reviewer(db_session: AsyncSession, viewer: User, case_id: UUID) -> User | None:
    """Return the case's reviewer, unless they have lost access to it."""
    return await db_session.scalar(
        select(User)
        .join(CaseReview)
        .where(
            CaseReview.case_id == case_id,
            CaseReview.has_access,
            IS_VERIFIED_USER,
            build_user_visibility(viewer.id),
        )
    )


async def require_eligible_reviewer(db_session: AsyncSession, owner: User, reviewer_id: UUID) -> None:
    reviewer = await find_visible_user(db_session, user_id=reviewer_id, viewer_id=owner.id)
    if reviewer is None or reviewer.is_staff or reviewer.id == owner.id:
        raise InvalidInputError(ErrorCode.USER_UNAVAILABLE, f"user {reviewer_id} cannot be the reviewer")
    if not reviewer.is_verified:
        raise InvalidInputError(ErrorCode.USER_NOT_VERIFIED, f"user {reviewer_id} is not a verified Provider")


async def open_review(db_session: AsyncSession, owner: User, *, case_id: UUID, reviewer_id: UUID) -> None:
    await db_session.merge(
        CaseReview(
            case_id=case_id,
            reviewer_id=reviewer_id,
            status=CaseReviewStatus.REQUESTED,
            has_access=True,
            requested_at=get_current_time(),
            decided_at=None,
        )
    )
    record_audit_event(db_session, AuditAction.CASE_REVIEW_REQUESTED, actor_id=owner.id, target_id=case_id)
    await notify_users(
        db_session,
        [reviewer_id],
        NotificationKind.CASE_REVIEW_REQUESTED,
        actor_id=owner.id,
        target_id=case_id,
    )


async def record_withdrawal(db_session: AsyncSession, owner: User, review: CaseReview) -> None:
    """Audit the end of a reviewer's access, and delete their notifications, which lead to the case."""
    await db_session.execute(
        delete(Notification).where(
            Notification.user_id == review.reviewer_id, Notification.target_id == review.case_id
        )
    )
    record_audit_event(
        db_session, AuditAction.CASE_REVIEW_WITHDRAWN, actor_id=owner.id, target_id=review.case_id
    )


async def request_review(db_session: AsyncSession, owner: User, *, case_id: UUID, reviewer_id: UUID) -> None:
    """Give reviewer_id access to the case, in place of any earlier reviewer."""
    await lock_own_case(db_session, owner, case_id)
    await require_eligible_reviewer(db_session, owner, reviewer_id)
    if review := await db_session.get(CaseReview, case_id):
        require_not_signed_off(review)
        if review.reviewer_id != reviewer_id:
            await record_withdrawal(db_session, owner, review)
    await open_review(db_session, owner, case_id=case_id, reviewer_id=reviewer_id)


async def withdraw_access(db_session: AsyncSession, owner: User, case_id: UUID) -> None:
    await lock_own_case(db_session, owner, case_id)
    review = await db_session.get(CaseReview, case_id)
    if review is None or not review.has_access:
        return
    await record_withdrawal(db_session, owner, review)
    if review.status == CaseReviewStatus.SIGNED_OFF:
        review.has_access = False
    else:
        await db_session.delete(review)


def require_not_signed_off(review: CaseReview) -> None:
    if review.status == CaseReviewStatus.SIGNED_OFF:
        raise ConflictError(ErrorCode.ALREADY_DECIDED, f"case {review.case_id} is already signed off")


async def decide_review(
    db_session: AsyncSession, reviewer: User, case_id: UUID, request: CaseDecisionRequest
) -> None:
    case_log = await lock_case(db_session, reviewer, case_id, build_reviewer_access(reviewer.id))
    review = await db_session.get_one(CaseReview, case_id)
    require_current_version(case_log, request.version)
    if review.status == request.status:
        return
    require_not_signed_off(review)
    review.status = request.status
    review.decided_at = get_current_time()
    audit_action, notification_kind = DECISION_EVENTS[request.status]
    record_audit_event(db_session, audit_action, actor_id=reviewer.id, target_id=case_id)
    await notify_users(
        db_session, [case_log.get_owner_id()], notification_kind, actor_id=reviewer.id, target_id=case_id
    )


async def clear_sign_off(db_session: AsyncSession, owner: User, case_id: UUID) -> None:
    """Clear the sign-off of a locked case that was edited. A reviewer who has access is asked again."""
    review = await db_session.get(CaseReview, case_id)
    if review is None or review.status != CaseReviewStatus.SIGNED_OFF:
        return
    if reviewer := await find_active_reviewer(db_session, owner, case_id):
        await open_review(db_session, owner, case_id=case_id, reviewer_id=reviewer.id)
    else:
        await db_session.delete(review)
