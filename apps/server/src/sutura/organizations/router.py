from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from sutura.auth.dependencies import CurrentUser, StaffUser
from sutura.context import DatabaseSession
from sutura.organizations import memberships, queries, service
from sutura.organizations.schemas import (
    OrganizationCreateRequest,
    OrganizationResponse,
    OrganizationUpdateRequest,
)
from sutura.pagination import Page, PageQuery
from sutura.posts.queries import list_target_posts
from sutura.posts.schemas import PostResponse
from sutura.search.schemas import SearchText
from sutura.search.service import search_organizations
from sutura.users.schemas import UserSummary

router = APIRouter(tags=["organizations"])
staff_router = APIRouter(prefix="/organizations", tags=["organizations"])


@router.get("/me/organizations")
async def list_own_organizations(
    page_request: PageQuery,
    current_user: CurrentUser,
    db_session: DatabaseSession,
    is_admin_only: Annotated[bool, Query(alias="isAdminOnly")] = False,
) -> Page[OrganizationResponse]:
    return await queries.list_user_organizations(
        db_session, page_request, user_id=current_user.id, is_admin_only=is_admin_only
    )


@router.get("/organizations/{organization_id}")
async def get_organization(
    organization_id: UUID, current_user: CurrentUser, db_session: DatabaseSession
) -> OrganizationResponse:
    return await queries.get_organization(db_session, organization_id, viewer_id=current_user.id)


@router.get("/organizations/{organization_id}/posts")
async def list_organization_posts(
    organization_id: UUID, page_request: PageQuery, current_user: CurrentUser, db_session: DatabaseSession
) -> Page[PostResponse]:
    await queries.get_organization(db_session, organization_id, viewer_id=current_user.id)
    return await list_target_posts(
        db_session, page_request, target_id=organization_id, viewer_id=current_user.id
    )


@router.put("/organizations/{organization_id}/membership")
async def join_organization(
    organization_id: UUID, current_user: CurrentUser, db_session: DatabaseSession
) -> OrganizationResponse:
    await memberships.join_organization(db_session, organization_id=organization_id, user_id=current_user.id)
    return await queries.get_organization(db_session, organization_id, viewer_id=current_user.id)


@router.delete("/organizations/{organization_id}/membership")
async def leave_organization(
    organization_id: UUID, current_user: CurrentUser, db_session: DatabaseSession
) -> OrganizationResponse:
    await memberships.leave_organization(db_session, organization_id=organization_id, user_id=current_user.id)
    return await queries.get_organization(db_session, organization_id, viewer_id=current_user.id)


@staff_router.get("")
async def list_organizations(
    page_request: PageQuery, current_user: StaffUser, db_session: DatabaseSession, query: SearchText = ""
) -> Page[OrganizationResponse]:
    if query:
        return await search_organizations(db_session, page_request, query=query, viewer_id=current_user.id)
    return await queries.list_organizations(db_session, page_request, viewer_id=current_user.id)


@staff_router.post("", status_code=status.HTTP_201_CREATED)
async def create_organization(
    body: OrganizationCreateRequest, current_user: StaffUser, db_session: DatabaseSession
) -> OrganizationResponse:
    organization = await service.create_organization(db_session, body, staff_id=current_user.id)
    return await queries.get_organization(db_session, organization.id, viewer_id=current_user.id)


@staff_router.patch("/{organization_id}")
async def update_organization(
    organization_id: UUID,
    body: OrganizationUpdateRequest,
    current_user: StaffUser,
    db_session: DatabaseSession,
) -> OrganizationResponse:
    await service.update_organization(
        db_session, body, organization_id=organization_id, staff_id=current_user.id
    )
    return await queries.get_organization(db_session, organization_id, viewer_id=current_user.id)


@staff_router.get("/{organization_id}/admins")
async def list_organization_admins(
    organization_id: UUID, current_user: StaffUser, db_session: DatabaseSession
) -> list[UserSummary]:
    await queries.get_organization(db_session, organization_id, viewer_id=current_user.id)
    return await service.list_admins(db_session, organization_id)


@staff_router.put("/{organization_id}/admins/{user_id}", status_code=status.HTTP_204_NO_CONTENT)
async def add_organization_admin(
    organization_id: UUID, user_id: UUID, current_user: StaffUser, db_session: DatabaseSession
) -> None:
    await service.add_admin(
        db_session, organization_id=organization_id, user_id=user_id, staff_id=current_user.id
    )


@staff_router.delete("/{organization_id}/admins/{user_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_organization_admin(
    organization_id: UUID, user_id: UUID, current_user: StaffUser, db_session: DatabaseSession
) -> None:
    await service.remove_admin(
        db_session, organization_id=organization_id, user_id=user_id, staff_id=current_user.id
    )
