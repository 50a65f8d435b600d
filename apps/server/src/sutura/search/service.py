from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.groups.models import Group
from sutura.groups.queries import SELECT_GROUP_ROWS, build_group_response
from sutura.groups.schemas import GroupResponse
from sutura.organizations.models import Organization
from sutura.organizations.queries import SELECT_ORGANIZATION_ROWS, build_organization_response
from sutura.organizations.schemas import OrganizationResponse
from sutura.pagination import Page, PageRequest
from sutura.search.matching import fetch_matches, select_matches
from sutura.search.models import SearchTargetType
from sutura.users.models import User
from sutura.users.schemas import UserSummary
from sutura.users.summaries import USER_SUMMARY
from sutura.users.visibility import IS_VERIFIED_USER, VIEWER_ID, build_user_visibility

SELECT_MATCHING_USERS = select_matches(
    select(USER_SUMMARY).where(~User.is_staff, build_user_visibility(VIEWER_ID)),
    SearchTargetType.USER,
    User.id,
)
SELECT_MATCHING_VERIFIED_USERS = SELECT_MATCHING_USERS.where(IS_VERIFIED_USER)
SELECT_MATCHING_GROUPS = select_matches(SELECT_GROUP_ROWS, SearchTargetType.GROUP, Group.id)
SELECT_MATCHING_ORGANIZATIONS = select_matches(
    SELECT_ORGANIZATION_ROWS, SearchTargetType.ORGANIZATION, Organization.id
)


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
        build_item=lambda user: user,
    )


async def search_groups(
    db_session: AsyncSession, page_request: PageRequest, *, query: str, viewer_id: UUID
) -> Page[GroupResponse]:
    return await fetch_matches(
        db_session,
        SELECT_MATCHING_GROUPS,
        page_request,
        query=query,
        parameters={"viewer_id": viewer_id},
        build_item=build_group_response,
    )


async def search_organizations(
    db_session: AsyncSession, page_request: PageRequest, *, query: str, viewer_id: UUID
) -> Page[OrganizationResponse]:
    return await fetch_matches(
        db_session,
        SELECT_MATCHING_ORGANIZATIONS,
        page_request,
        query=query,
        parameters={"viewer_id": viewer_id},
        build_item=build_organization_response,
    )
