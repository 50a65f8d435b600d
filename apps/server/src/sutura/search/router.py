from typing import Annotated

from fastapi import APIRouter, Query

from sutura.auth.dependencies import CurrentUser
from sutura.context import DatabaseSession
from sutura.groups.schemas import GroupResponse
from sutura.organizations.schemas import OrganizationResponse
from sutura.pagination import Page, PageQuery
from sutura.search import service
from sutura.search.schemas import SearchText
from sutura.users.schemas import UserSummary

router = APIRouter(prefix="/search", tags=["search"])


@router.get("/users")
async def search_users(
    query: SearchText,
    page_request: PageQuery,
    current_user: CurrentUser,
    db_session: DatabaseSession,
    is_verified_only: Annotated[bool, Query(alias="isVerifiedOnly")] = False,
) -> Page[UserSummary]:
    return await service.search_users(
        db_session, page_request, query=query, is_verified_only=is_verified_only, viewer_id=current_user.id
    )


@router.get("/groups")
async def search_groups(
    query: SearchText, page_request: PageQuery, current_user: CurrentUser, db_session: DatabaseSession
) -> Page[GroupResponse]:
    return await service.search_groups(db_session, page_request, query=query, viewer_id=current_user.id)


@router.get("/organizations")
async def search_organizations(
    query: SearchText, page_request: PageQuery, current_user: CurrentUser, db_session: DatabaseSession
) -> Page[OrganizationResponse]:
    return await service.search_organizations(
        db_session, page_request, query=query, viewer_id=current_user.id
    )
