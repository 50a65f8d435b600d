from uuid import UUID

from sqlalchemy import Uuid, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.pagination import Page, PageRequest
from sutura.search.matching import fetch_matches, select_matches
from sutura.search.models import SearchTargetType
from sutura.users.models import User, VerificationStatus
from sutura.users.schemas import UserSummary
from sutura.users.summaries import LOAD_USER_SUMMARY
from sutura.users.visibility import build_user_visibility

SELECT_MATCHING_USERS = select_matches(
    select(User)
    .where(~User.is_staff, build_user_visibility(bindparam("viewer_id", type_=Uuid())))
    .options(LOAD_USER_SUMMARY),
    SearchTargetType.USER,
    User.id,
)
SELECT_MATCHING_VERIFIED_USERS = SELECT_MATCHING_USERS.where(User.verification == VerificationStatus.VERIFIED)


async def search_users(
    db_session: AsyncSession,
    page_request: PageRequest,
    *,
    query: str,
    is_verified_only: bool,
    viewer_id: UUID,
) -> Page[UserSummary]:
    return await fetch_matches(
        db_session,
        SELECT_MATCHING_VERIFIED_USERS if is_verified_only else SELECT_MATCHING_USERS,
        page_request,
        query=query,
        parameters={"viewer_id": viewer_id},
        build_item=UserSummary.model_validate,
    )
