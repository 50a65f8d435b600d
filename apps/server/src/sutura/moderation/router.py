from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from sutura.auth.dependencies import CurrentUser, StaffUser
from sutura.context import Context, DatabaseSession
from sutura.moderation import blocks, members, report_queue, reports
from sutura.moderation.models import ReportReason
from sutura.moderation.schemas import (
    BlockedUserResponse,
    MemberAccountResponse,
    ReportCountResponse,
    ReportCreateRequest,
    ReportDecisionRequest,
    ReportDetailResponse,
    ReportResponse,
    ReportStatus,
    ReportSummary,
)
from sutura.pagination import Page, PageQuery
from sutura.rate_limits import RateLimit
from sutura.schemas import UserText

REPORT_LIMIT = RateLimit("report_per_user", max_count=30, window_minutes=60)

router = APIRouter(tags=["moderation"])
staff_router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=status.HTTP_201_CREATED)
async def create_report(
    body: ReportCreateRequest, current_user: CurrentUser, context: Context, db_session: DatabaseSession
) -> ReportResponse:
    await context.rate_limiter.enforce_limit(REPORT_LIMIT, current_user.id)
    return ReportResponse.model_validate(await reports.create_report(db_session, body, current_user.id))


@router.get("/me/blocked-users")
async def list_blocked_users(
    page_request: PageQuery, current_user: CurrentUser, db_session: DatabaseSession
) -> Page[BlockedUserResponse]:
    return await blocks.list_blocked_users(db_session, page_request, current_user.id)


@router.put("/users/{user_id}/block", status_code=status.HTTP_204_NO_CONTENT)
async def block_user(user_id: UUID, current_user: CurrentUser, db_session: DatabaseSession) -> None:
    await blocks.block_user(db_session, blocker_id=current_user.id, blocked_id=user_id)


@router.delete("/users/{user_id}/block", status_code=status.HTTP_204_NO_CONTENT)
async def unblock_user(user_id: UUID, current_user: CurrentUser, db_session: DatabaseSession) -> None:
    await blocks.unblock_user(db_session, blocker_id=current_user.id, blocked_id=user_id)


@staff_router.get("/reports")
async def list_reports(
    page_request: PageQuery,
    db_session: DatabaseSession,
    report_status: Annotated[ReportStatus, Query(alias="status")] = ReportStatus.OPEN,
    reason: ReportReason | None = None,
) -> Page[ReportSummary]:
    return await report_queue.list_reports(db_session, page_request, report_status, reason)


@staff_router.get("/reports/count")
async def count_open_reports(db_session: DatabaseSession) -> ReportCountResponse:
    return ReportCountResponse(open_count=await report_queue.count_open_reports(db_session))


@staff_router.get("/reports/{report_id}")
async def get_report(
    report_id: UUID, current_user: StaffUser, context: Context, db_session: DatabaseSession
) -> ReportDetailResponse:
    return await report_queue.get_report_detail(
        db_session, context.cipher, report_id=report_id, staff_id=current_user.id
    )


@staff_router.post("/reports/{report_id}/decision", status_code=status.HTTP_204_NO_CONTENT)
async def decide_report(
    report_id: UUID, body: ReportDecisionRequest, current_user: StaffUser, db_session: DatabaseSession
) -> None:
    await reports.decide_report(db_session, body.decision, report_id=report_id, staff_id=current_user.id)


@staff_router.get("/members")
async def list_member_accounts(
    page_request: PageQuery,
    db_session: DatabaseSession,
    q: Annotated[UserText, Query(max_length=254, description="A name, or a whole email address.")] = "",
    is_suspended_only: Annotated[bool, Query(alias="isSuspendedOnly")] = False,
) -> Page[MemberAccountResponse]:
    return await members.list_members(db_session, page_request, query=q, is_suspended_only=is_suspended_only)


@staff_router.put("/members/{user_id}/suspension", status_code=status.HTTP_204_NO_CONTENT)
async def suspend_user(user_id: UUID, current_user: StaffUser, db_session: DatabaseSession) -> None:
    await members.suspend_user(db_session, user_id=user_id, staff_id=current_user.id)


@staff_router.delete("/members/{user_id}/suspension", status_code=status.HTTP_204_NO_CONTENT)
async def restore_user(user_id: UUID, current_user: StaffUser, db_session: DatabaseSession) -> None:
    await members.restore_user(db_session, user_id=user_id, staff_id=current_user.id)
