"""The staff console's queue, in which each request comes with its evidence."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, or_, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sutura.auth.models import Account
from sutura.errors import NotFoundError
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.users.models import User
from sutura.users.schemas import UserSummary
from sutura.users.summaries import USER_SUMMARY
from sutura.users.visibility import SELECT_DELETED_USER_IDS
from sutura.verification.models import VerificationRequest, VerificationRequestStatus
from sutura.verification.schemas import VerificationFlag, VerificationQueueSummary, VerificationReviewResponse
from sutura.verification.search import build_indexed_match, build_substring_match

OtherRequest = aliased(VerificationRequest)
OtherUser = aliased(User)
OtherAccount = aliased(Account)

DUPLICATE_EMAILS = (
    select(func.array_agg(OtherAccount.email.distinct()))
    .select_from(OtherRequest)
    .join(OtherUser, OtherUser.id == OtherRequest.user_id)
    .join(OtherAccount, OtherAccount.id == OtherUser.auth_id)
    .where(
        OtherRequest.user_id != VerificationRequest.user_id,
        or_(
            OtherRequest.npi == VerificationRequest.npi,
            and_(
                OtherRequest.normalized_licence_number == VerificationRequest.normalized_licence_number,
                OtherRequest.country == VerificationRequest.country,
            ),
        ),
    )
    .scalar_subquery()
)

PREVIOUS_REASON = (
    select(OtherRequest.reason)
    .where(
        OtherRequest.user_id == VerificationRequest.user_id,
        OtherRequest.created_at < VerificationRequest.created_at,
    )
    .order_by(OtherRequest.created_at.desc())
    .limit(1)
    .scalar_subquery()
)

FLAG_CONDITIONS: dict[VerificationFlag, ColumnElement[bool]] = {
    VerificationFlag.DUPLICATE: DUPLICATE_EMAILS.is_not(None),
    VerificationFlag.MISMATCH: VerificationRequest.registry_match.is_(False),
    VerificationFlag.NOT_CHECKED: and_(
        VerificationRequest.npi.is_not(None), VerificationRequest.registry_match.is_(None)
    ),
    VerificationFlag.RESUBMITTED: PREVIOUS_REASON.is_not(None),
    VerificationFlag.MATCH: VerificationRequest.registry_match.is_(True),
}

FLAGS = func.array_remove(
    array([case((condition, flag.value)) for flag, condition in FLAG_CONDITIONS.items()]), None
)

IS_APPLICANT = and_(User.id == VerificationRequest.user_id, User.deletion_requested_at.is_(None))

SELECT_REVIEWS = (
    select(VerificationRequest, USER_SUMMARY, Account.email, FLAGS, DUPLICATE_EMAILS, PREVIOUS_REASON)
    .join(User, IS_APPLICANT)
    .join(User.account)
)


def build_review_response(
    request: VerificationRequest,
    applicant: UserSummary | None,
    applicant_email: str,
    flags: list[str],
    duplicate_emails: list[str] | None,
    previous_reason: str | None,
) -> VerificationReviewResponse:
    return VerificationReviewResponse(
        id=request.id,
        request=request,
        applicant=applicant,
        applicant_email=applicant_email,
        flags=flags,
        registry_status=request.registry_status,
        registry_name=request.registry_name,
        registry_specialty=request.registry_specialty,
        duplicate_emails=duplicate_emails or [],
        previous_reason=previous_reason,
    )


async def list_reviews(
    db_session: AsyncSession,
    page_request: PageRequest,
    *,
    status: VerificationRequestStatus,
    flag: VerificationFlag | None,
    search_text: str,
) -> Page[VerificationReviewResponse]:
    """List pending requests oldest first, and decided ones by their latest decision."""
    statement = SELECT_REVIEWS.where(VerificationRequest.status == status)
    if flag:
        statement = statement.where(FLAG_CONDITIONS[flag])
    is_pending = status == VerificationRequestStatus.PENDING
    if search_text:
        # The queue is short enough to scan, whereas decided requests accumulate.
        build_match = build_substring_match if is_pending else build_indexed_match
        statement = statement.where(build_match(search_text))
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[
            VerificationRequest.created_at if is_pending else VerificationRequest.reviewed_at,
            VerificationRequest.id,
        ],
        is_descending=not is_pending,
        build_item=build_review_response,
    )


async def get_review(db_session: AsyncSession, request_id: UUID) -> VerificationReviewResponse:
    row = (await db_session.execute(SELECT_REVIEWS.where(VerificationRequest.id == request_id))).first()
    if row is None:
        raise NotFoundError("verification request", request_id)
    return build_review_response(*row)


async def summarize_queue(db_session: AsyncSession) -> VerificationQueueSummary:
    result = await db_session.execute(
        select(func.count(), func.min(VerificationRequest.created_at)).where(
            VerificationRequest.status == VerificationRequestStatus.PENDING,
            VerificationRequest.user_id.not_in(SELECT_DELETED_USER_IDS),
        )
    )
    pending_count, oldest_created_at = result.one()
    return VerificationQueueSummary(pending_count=pending_count, oldest_created_at=oldest_created_at)
