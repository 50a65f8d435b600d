from uuid import UUID

from fastapi import APIRouter, status

from sutura.auth.dependencies import CurrentUser
from sutura.context import DatabaseSession
from sutura.pagination import Page, PageQuery
from sutura.posts import feed, likes, queries, service
from sutura.posts.schemas import PostCreateRequest, PostResponse, PostUpdateRequest
from sutura.users.visibility import get_visible_user

router = APIRouter(tags=["posts"])


@router.get("/feed")
async def list_feed_posts(
    page_request: PageQuery, current_user: CurrentUser, db_session: DatabaseSession
) -> Page[PostResponse]:
    return await feed.list_feed_posts(db_session, page_request, viewer_id=current_user.id)


@router.get("/users/{user_id}/posts")
async def list_profile_posts(
    user_id: UUID, page_request: PageQuery, current_user: CurrentUser, db_session: DatabaseSession
) -> Page[PostResponse]:
    await get_visible_user(db_session, user_id=user_id, viewer_id=current_user.id)
    return await queries.list_target_posts(
        db_session, page_request, target_id=user_id, viewer_id=current_user.id
    )


@router.post("/posts", status_code=status.HTTP_201_CREATED)
async def create_post(
    body: PostCreateRequest, current_user: CurrentUser, db_session: DatabaseSession
) -> PostResponse:
    post = await service.create_post(db_session, current_user, body)
    return await queries.get_visible_post(db_session, post_id=post.id, viewer_id=current_user.id)


@router.get("/posts/{post_id}")
async def get_post(post_id: UUID, current_user: CurrentUser, db_session: DatabaseSession) -> PostResponse:
    return await queries.get_visible_post(db_session, post_id=post_id, viewer_id=current_user.id)


@router.patch("/posts/{post_id}")
async def update_post(
    post_id: UUID, body: PostUpdateRequest, current_user: CurrentUser, db_session: DatabaseSession
) -> PostResponse:
    await service.update_post(db_session, body, post_id=post_id, user_id=current_user.id)
    return await queries.get_visible_post(db_session, post_id=post_id, viewer_id=current_user.id)


@router.delete("/posts/{post_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_post(post_id: UUID, current_user: CurrentUser, db_session: DatabaseSession) -> None:
    await service.delete_post(db_session, post_id=post_id, user_id=current_user.id)


@router.put("/posts/{post_id}/like", status_code=status.HTTP_204_NO_CONTENT)
async def like_post(post_id: UUID, current_user: CurrentUser, db_session: DatabaseSession) -> None:
    await likes.like_post(db_session, post_id=post_id, user_id=current_user.id)


@router.delete("/posts/{post_id}/like", status_code=status.HTTP_204_NO_CONTENT)
async def unlike_post(post_id: UUID, current_user: CurrentUser, db_session: DatabaseSession) -> None:
    await likes.unlike_post(db_session, post_id=post_id, user_id=current_user.id)
