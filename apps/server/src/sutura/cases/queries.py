"""Reads cases with their review and reviewer, in one statement."""

from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, Text, and_, bindparam, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.case_reviews.models import CaseReview
from sutura.cases.models import CaseLog
from sutura.cases.schemas import CasePage, CaseResponse, CaseReviewResponse, CaseSort
from sutura.cases.visibility import build_case_visibility
from sutura.encryption import Cipher
from sutura.errors import NotFoundError
from sutura.pagination import PageRequest, SortColumn, fetch_page
from sutura.users.models import User
from sutura.users.permissions import require_verification
from sutura.users.schemas import UserSummary
from sutura.users.summaries import USER_SUMMARY
from sutura.users.visibility import VIEWER_ID, build_user_visibility

DATE_SORT_COLUMNS = (CaseLog.date, CaseLog.created_at, CaseLog.id)
LEADING_SORT_COLUMNS: dict[CaseSort, list[SortColumn]] = {
    CaseSort.DATE: [],
    CaseSort.PROCEDURE: [CaseLog.lowercase_procedure],
    CaseSort.DIAGNOSIS_CODE: [func.coalesce(CaseLog.diagnosis_code, "")],
    CaseSort.ROLE: [cast(CaseLog.role, Text).label("role_name")],
    CaseSort.OUTCOME: [func.coalesce(cast(CaseLog.outcome, Text), "")],
}

# Selects the records that build_case_response takes. The caller adds the visibility predicate.
SELECT_CASE_ROWS = (
    select(CaseLog, CaseReview, USER_SUMMARY)
    .select_from(CaseLog)
    .outerjoin(CaseReview, CaseReview.case_id == CaseLog.id)
    .outerjoin(User, and_(User.id == CaseReview.reviewer_id, build_user_visibility(VIEWER_ID)))
)
SELECT_VISIBLE_CASE_ROW = SELECT_CASE_ROWS.where(
    CaseLog.id == bindparam("case_id"), build_case_visibility(VIEWER_ID)
)


def build_case_response(
    cipher: Cipher, case_log: CaseLog, review: CaseReview | None, reviewer: UserSummary | None
) -> CaseResponse:
    response = CaseResponse.model_validate(case_log)
    response.notes = cipher.decrypt_text(case_log.encrypted_notes, case_log.id)
    if review:
        response.review = CaseReviewResponse(
            status=review.status,
            reviewer=reviewer,
            has_access=review.has_access,
            requested_at=review.requested_at,
            decided_at=review.decided_at,
        )
    return response


async def get_visible_case(
    db_session: AsyncSession, cipher: Cipher, viewer: User, case_id: UUID
) -> CaseResponse:
    result = await db_session.execute(SELECT_VISIBLE_CASE_ROW, {"case_id": case_id, "viewer_id": viewer.id})
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("case", case_id)
    require_verification(viewer)
    return build_case_response(cipher, *row)


async def list_cases(
    db_session: AsyncSession,
    cipher: Cipher,
    page_request: PageRequest,
    conditions: list[ColumnElement[bool]],
    *,
    viewer_id: UUID,
    sort: CaseSort,
    is_descending: bool,
) -> CasePage:
    page = await fetch_page(
        db_session,
        SELECT_CASE_ROWS.where(*conditions).params(viewer_id=viewer_id),
        page_request,
        sort_columns=[*LEADING_SORT_COLUMNS[sort], *DATE_SORT_COLUMNS],
        build_item=partial(build_case_response, cipher),
        is_descending=is_descending,
    )
    count_result = await db_session.execute(select(func.count()).where(*conditions))
    record_audit_event(db_session, AuditAction.CASES_LISTED, actor_id=viewer_id)
    return CasePage(items=page.items, next_cursor=page.next_cursor, total_count=count_result.scalar_one())
