from uuid import UUID

from fastapi import APIRouter, status

from sutura.auth.dependencies import CurrentUser
from sutura.context import DatabaseSession
from sutura.pagination import Page, PageQuery
from sutura.posts import comments
from sutura.posts.schemas import CommentCreateRequest, CommentResponse
from sutura.users.schemas import UserSummary

router = APIRouter(tags=["posts"])


@router.get("/posts/{post_id}/comments")
async def list_comments(
    post_id: UUID, page_request: PageQuery, current_user: CurrentUser, db_session: DatabaseSession
) -> Page[CommentResponse]:
    return await comments.list_comments(db_session, page_request, post_id=post_id, viewer_id=current_user.id)


@router.post("/posts/{post_id}/comments", status_code=status.HTTP_201_CREATED)
async def create_comment(
    post_id: UUID, body: CommentCreateRequest, current_user: CurrentUser, db_session: DatabaseSession
) -> CommentResponse:
    comment = await comments.create_comment(db_session, body, post_id=post_id, author_id=current_user.id)
    return comments.build_comment_response(comment, UserSummary.model_validate(current_user), can_delete=True)


@router.delete("/comments/{comment_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_comment(comment_id: UUID, current_user: CurrentUser, db_session: DatabaseSession) -> None:
    await comments.delete_comment(db_session, comment_id=comment_id, user_id=current_user.id)
