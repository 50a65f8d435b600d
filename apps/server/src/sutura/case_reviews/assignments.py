"""The cases that a reviewer has been asked to review."""

from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.case_reviews.models import CaseReview, CaseReviewStatus
from sutura.case_reviews.schemas import AssignedCaseResponse
from sutura.cases.models import CaseLog
from sutura.cases.visibility import build_review_access
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.users.models import User
from sutura.users.schemas import UserSummary
from sutura.users.summaries import USER_SUMMARY

IS_PENDING = CaseReview.status == CaseReviewStatus.REQUESTED
# The condition of the partial index that orders decided reviews.
IS_DECIDED = CaseReview.decided_at.is_not(None)


def select_assigned_cases(reviewer_id: UUID) -> Select[CaseReview, CaseLog]:
    return select(CaseReview, CaseLog).join_from(CaseReview, CaseLog).where(build_review_access(reviewer_id))


def build_assigned_case_response(
    review: CaseReview, case_log: CaseLog, owner: UserSummary
) -> AssignedCaseResponse:
    return AssignedCaseResponse(
        id=case_log.id,
        owner=owner,
        date=case_log.date,
        procedure=case_log.procedure,
        role=case_log.role,
        status=review.status,
        requested_at=review.requested_at,
    )


async def list_assigned_cases(
    db_session: AsyncSession, page_request: PageRequest, *, reviewer_id: UUID, is_decided: bool
) -> Page[AssignedCaseResponse]:
    """List pending requests from the oldest, or decided ones from the newest."""
    record_audit_event(db_session, AuditAction.CASES_LISTED, actor_id=reviewer_id)
    return await fetch_page(
        db_session,
        select_assigned_cases(reviewer_id)
        .add_columns(USER_SUMMARY)
        .join(User, User.id == CaseLog.owner_id)
        .where(IS_DECIDED if is_decided else IS_PENDING)
        .options(load_only(CaseLog.date, CaseLog.procedure, CaseLog.role, raiseload=True)),
        page_request,
        sort_columns=(CaseReview.requested_at, CaseReview.case_id),
        build_item=build_assigned_case_response,
        is_descending=is_decided,
    )


async def count_pending_reviews(db_session: AsyncSession, reviewer_id: UUID) -> int:
    result = await db_session.execute(
        select_assigned_cases(reviewer_id).where(IS_PENDING).with_only_columns(func.count())
    )
    return result.scalar_one()
