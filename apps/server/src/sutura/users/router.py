from uuid import UUID

from fastapi import APIRouter, status

from sutura.auth.dependencies import CurrentUser
from sutura.context import DatabaseSession
from sutura.pagination import Page, PageQuery
from sutura.users import follows, service
from sutura.users.schemas import CurrentUserResponse, UserProfileResponse, UserSummary, UserUpdateRequest

current_user_router = APIRouter(tags=["users"])
router = APIRouter(prefix="/users", tags=["users"])


@current_user_router.get("/me")
async def get_current_user(current_user: CurrentUser, db_session: DatabaseSession) -> CurrentUserResponse:
    return await service.build_current_user_response(db_session, current_user)


@current_user_router.patch("/me")
async def update_current_user(
    body: UserUpdateRequest, current_user: CurrentUser, db_session: DatabaseSession
) -> CurrentUserResponse:
    await service.update_user(db_session, current_user, body)
    return await service.build_current_user_response(db_session, current_user)


@router.get("/{user_id}")
async def get_user_profile(
    user_id: UUID, current_user: CurrentUser, db_session: DatabaseSession
) -> UserProfileResponse:
    return await service.get_user_profile(db_session, user_id=user_id, viewer_id=current_user.id)


@router.put("/{user_id}/follow", status_code=status.HTTP_204_NO_CONTENT)
async def follow_user(user_id: UUID, current_user: CurrentUser, db_session: DatabaseSession) -> None:
    await follows.follow_user(db_session, follower_id=current_user.id, followee_id=user_id)


@router.delete("/{user_id}/follow", status_code=status.HTTP_204_NO_CONTENT)
async def unfollow_user(user_id: UUID, current_user: CurrentUser, db_session: DatabaseSession) -> None:
    await follows.unfollow_user(db_session, follower_id=current_user.id, followee_id=user_id)


@router.get("/{user_id}/followers")
async def list_followers(
    user_id: UUID, page_request: PageQuery, current_user: CurrentUser, db_session: DatabaseSession
) -> Page[UserSummary]:
    return await follows.list_follow_users(
        db_session, page_request, "followers", user_id=user_id, viewer_id=current_user.id
    )


@router.get("/{user_id}/following")
async def list_followees(
    user_id: UUID, page_request: PageQuery, current_user: CurrentUser, db_session: DatabaseSession
) -> Page[UserSummary]:
    return await follows.list_follow_users(
        db_session, page_request, "followees", user_id=user_id, viewer_id=current_user.id
    )
