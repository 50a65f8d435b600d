from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from sutura.auth.dependencies import CurrentUser, VerifiedProvider
from sutura.case_reviews import assignments, comments, service
from sutura.case_reviews.schemas import (
    AssignedCaseResponse,
    CaseCommentCreateRequest,
    CaseCommentResponse,
    CaseDecisionRequest,
    CaseReviewRequest,
    PendingReviewCountResponse,
)
from sutura.cases.queries import get_visible_case
from sutura.cases.schemas import CaseResponse
from sutura.context import Context, DatabaseSession
from sutura.pagination import Page, PageQuery
from sutura.users.schemas import UserSummary

router = APIRouter(tags=["case_reviews"])


@router.get("/case-reviews")
async def list_assigned_cases(
    page_request: PageQuery,
    current_user: VerifiedProvider,
    db_session: DatabaseSession,
    is_decided: Annotated[bool, Query(alias="isDecided")] = False,
) -> Page[AssignedCaseResponse]:
    return await assignments.list_assigned_cases(
        db_session, page_request, reviewer_id=current_user.id, is_decided=is_decided
    )


@router.get("/case-reviews/pending-count")
async def count_pending_reviews(
    current_user: VerifiedProvider, db_session: DatabaseSession
) -> PendingReviewCountResponse:
    return PendingReviewCountResponse(
        count=await assignments.count_pending_reviews(db_session, current_user.id)
    )


@router.put("/cases/{case_id}/review")
async def request_case_review(
    case_id: UUID,
    body: CaseReviewRequest,
    current_user: CurrentUser,
    context: Context,
    db_session: DatabaseSession,
) -> CaseResponse:
    await service.request_review(db_session, current_user, case_id=case_id, reviewer_id=body.reviewer_id)
    return await get_visible_case(db_session, context.cipher, current_user, case_id)


@router.delete("/cases/{case_id}/review")
async def withdraw_reviewer_access(
    case_id: UUID, current_user: CurrentUser, context: Context, db_session: DatabaseSession
) -> CaseResponse:
    await service.withdraw_access(db_session, current_user, case_id)
    return await get_visible_case(db_session, context.cipher, current_user, case_id)


@router.put("/cases/{case_id}/review/decision")
async def decide_case_review(
    case_id: UUID,
    body: CaseDecisionRequest,
    current_user: CurrentUser,
    context: Context,
    db_session: DatabaseSession,
) -> CaseResponse:
    await service.decide_review(db_session, current_user, case_id, body)
    return await get_visible_case(db_session, context.cipher, current_user, case_id)


@router.get("/cases/{case_id}/comments")
async def list_case_comments(
    case_id: UUID,
    page_request: PageQuery,
    current_user: CurrentUser,
    context: Context,
    db_session: DatabaseSession,
) -> Page[CaseCommentResponse]:
    return await comments.list_comments(db_session, context.cipher, current_user, case_id, page_request)


@router.post("/cases/{case_id}/comments", status_code=status.HTTP_201_CREATED)
async def create_case_comment(
    case_id: UUID,
    body: CaseCommentCreateRequest,
    current_user: CurrentUser,
    context: Context,
    db_session: DatabaseSession,
) -> CaseCommentResponse:
    comment = await comments.create_comment(db_session, context.cipher, current_user, case_id, body)
    return comments.build_comment_response(context.cipher, comment, UserSummary.model_validate(current_user))
