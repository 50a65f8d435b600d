from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sutura.auth.dependencies import CurrentUser, StaffUser
from sutura.context import Context, DatabaseSession
from sutura.pagination import Page, PageQuery
from sutura.schemas import UserText
from sutura.verification import decisions, reviews, service
from sutura.verification.models import VerificationRequestStatus
from sutura.verification.schemas import (
    VerificationFlag,
    VerificationQueueSummary,
    VerificationRefusal,
    VerificationRequestResponse,
    VerificationResponse,
    VerificationReviewResponse,
    VerificationSubmission,
)

router = APIRouter(tags=["verification"])
staff_router = APIRouter(prefix="/verification-requests", tags=["verification"])


@router.get("/me/verification")
async def get_verification(current_user: CurrentUser, db_session: DatabaseSession) -> VerificationResponse:
    return await service.get_verification(db_session, current_user)


@router.post("/verification-requests", status_code=HTTPStatus.CREATED)
async def submit_verification_request(
    body: VerificationSubmission, current_user: CurrentUser, context: Context, db_session: DatabaseSession
) -> VerificationRequestResponse:
    request = await service.submit_request(db_session, current_user, body)
    await service.check_registry(db_session, context.integrations.npi_registry, request)
    return VerificationRequestResponse.model_validate(request)


@staff_router.get("")
async def list_verification_reviews(
    page_request: PageQuery,
    db_session: DatabaseSession,
    status: VerificationRequestStatus = VerificationRequestStatus.PENDING,
    flag: VerificationFlag | None = None,
    q: Annotated[UserText, Query(max_length=254, description="A name, email, NPI or licence number.")] = "",
) -> Page[VerificationReviewResponse]:
    return await reviews.list_reviews(db_session, page_request, status=status, flag=flag, search_text=q)


@staff_router.get("/summary")
async def summarize_verification_queue(db_session: DatabaseSession) -> VerificationQueueSummary:
    return await reviews.summarize_queue(db_session)


@staff_router.get("/{request_id}")
async def get_verification_review(
    request_id: UUID, db_session: DatabaseSession
) -> VerificationReviewResponse:
    return await reviews.get_review(db_session, request_id)


@staff_router.post("/{request_id}/registry-check")
async def repeat_registry_check(
    request_id: UUID, current_user: StaffUser, context: Context, db_session: DatabaseSession
) -> VerificationReviewResponse:
    request = await decisions.lock_request(
        db_session, request_id, VerificationRequestStatus.PENDING, current_user.id
    )
    await service.check_registry(db_session, context.integrations.npi_registry, request)
    return await reviews.get_review(db_session, request_id)


@staff_router.post("/{request_id}/approve")
async def approve_verification_request(
    request_id: UUID, current_user: StaffUser, db_session: DatabaseSession
) -> VerificationReviewResponse:
    await decisions.approve_request(db_session, request_id=request_id, reviewer_id=current_user.id)
    return await reviews.get_review(db_session, request_id)


@staff_router.post("/{request_id}/reject")
async def reject_verification_request(
    request_id: UUID, body: VerificationRefusal, current_user: StaffUser, db_session: DatabaseSession
) -> VerificationReviewResponse:
    await decisions.reject_request(
        db_session, body.reason, request_id=request_id, reviewer_id=current_user.id
    )
    return await reviews.get_review(db_session, request_id)


@staff_router.post("/{request_id}/revoke")
async def revoke_verification_request(
    request_id: UUID, body: VerificationRefusal, current_user: StaffUser, db_session: DatabaseSession
) -> VerificationReviewResponse:
    await decisions.revoke_request(
        db_session, body.reason, request_id=request_id, reviewer_id=current_user.id
    )
    return await reviews.get_review(db_session, request_id)
