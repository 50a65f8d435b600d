from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from sutura.auth.dependencies import CurrentUser, StaffUser, VerifiedProvider
from sutura.context import DatabaseSession
from sutura.groups import member_router, queries, service, succession
from sutura.groups.permissions import get_readable_group, lock_managed_group, lock_owned_group
from sutura.groups.schemas import (
    GroupCreateRequest,
    GroupOwnerRequest,
    GroupResponse,
    GroupSummary,
    GroupUpdateRequest,
)
from sutura.pagination import Page, PageQuery
from sutura.posts.queries import list_target_posts
from sutura.posts.schemas import PostResponse

router = APIRouter(tags=["groups"])
router.include_router(member_router.router)
staff_router = APIRouter(prefix="/groups", tags=["groups"])


@router.get("/me/groups")
async def list_own_groups(
    page_request: PageQuery,
    current_user: CurrentUser,
    db_session: DatabaseSession,
    includes_requests: Annotated[bool, Query(alias="includesRequests")] = False,
) -> Page[GroupResponse]:
    return await queries.list_user_groups(
        db_session, page_request, user_id=current_user.id, includes_requests=includes_requests
    )


@router.get("/me/suggested-groups")
async def list_suggested_groups(
    page_request: PageQuery, current_user: CurrentUser, db_session: DatabaseSession
) -> Page[GroupResponse]:
    return await queries.list_suggested_groups(db_session, page_request, viewer_id=current_user.id)


@router.post("/groups", status_code=status.HTTP_201_CREATED)
async def create_group(
    body: GroupCreateRequest, current_user: VerifiedProvider, db_session: DatabaseSession
) -> GroupResponse:
    group = await service.create_group(db_session, body, owner_id=current_user.id)
    return await queries.get_visible_group(db_session, group_id=group.id, viewer_id=current_user.id)


@router.get("/groups/{group_id}")
async def get_group(group_id: UUID, current_user: CurrentUser, db_session: DatabaseSession) -> GroupResponse:
    return await queries.get_visible_group(db_session, group_id=group_id, viewer_id=current_user.id)


@router.patch("/groups/{group_id}")
async def update_group(
    group_id: UUID, body: GroupUpdateRequest, current_user: VerifiedProvider, db_session: DatabaseSession
) -> GroupResponse:
    group = await lock_managed_group(db_session, group_id=group_id, manager_id=current_user.id)
    await service.update_group(db_session, group, body, manager_id=current_user.id)
    return await queries.get_visible_group(db_session, group_id=group_id, viewer_id=current_user.id)


@router.delete("/groups/{group_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_group(group_id: UUID, current_user: VerifiedProvider, db_session: DatabaseSession) -> None:
    group = await lock_owned_group(db_session, group_id=group_id, owner_id=current_user.id)
    await service.delete_group(db_session, group)


@router.get("/groups/{group_id}/posts")
async def list_group_posts(
    group_id: UUID, page_request: PageQuery, current_user: CurrentUser, db_session: DatabaseSession
) -> Page[PostResponse]:
    await get_readable_group(db_session, group_id=group_id, viewer_id=current_user.id)
    return await list_target_posts(db_session, page_request, target_id=group_id, viewer_id=current_user.id)


@staff_router.get("/ownerless")
async def list_ownerless_groups(page_request: PageQuery, db_session: DatabaseSession) -> Page[GroupSummary]:
    return await succession.list_ownerless_groups(db_session, page_request)


@staff_router.put("/{group_id}/owner", status_code=status.HTTP_204_NO_CONTENT)
async def assign_group_owner(
    group_id: UUID, body: GroupOwnerRequest, current_user: StaffUser, db_session: DatabaseSession
) -> None:
    await succession.assign_owner(
        db_session, group_id=group_id, user_id=body.user_id, staff_id=current_user.id
    )
