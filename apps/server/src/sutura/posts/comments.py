from uuid import UUID

from sqlalchemy import and_, delete, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.errors import ErrorCode, ForbiddenError, NotFoundError
from sutura.notifications.models import NotificationKind
from sutura.notifications.service import notify_users
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.patient_identifiers.service import require_no_identifiers
from sutura.posts.models import Comment, Post
from sutura.posts.queries import get_visible_post
from sutura.posts.schemas import CommentCreateRequest, CommentResponse
from sutura.posts.visibility import build_comment_visibility, lock_visible_post
from sutura.users.models import User
from sutura.users.schemas import UserSummary
from sutura.users.summaries import USER_SUMMARY
from sutura.users.visibility import build_user_visibility


def build_comment_response(
    comment: Comment, author: UserSummary | None, *, can_delete: bool
) -> CommentResponse:
    return CommentResponse(
        id=comment.id,
        post_id=comment.post_id,
        author=author,
        text=comment.text,
        can_delete=can_delete,
        created_at=comment.created_at,
    )


async def list_comments(
    db_session: AsyncSession, page_request: PageRequest, *, post_id: UUID, viewer_id: UUID
) -> Page[CommentResponse]:
    post = await get_visible_post(db_session, post_id=post_id, viewer_id=viewer_id)

    def build_item(comment: Comment, author: UserSummary | None) -> CommentResponse:
        can_delete = comment.author_id == viewer_id or post.can_delete
        return build_comment_response(comment, author, can_delete=can_delete)

    return await fetch_page(
        db_session,
        select(Comment, USER_SUMMARY)
        .outerjoin(User, and_(User.id == Comment.author_id, build_user_visibility(viewer_id)))
        .where(Comment.post_id == post_id, ~Comment.hidden),
        page_request,
        sort_columns=[Comment.created_at, Comment.id],
        is_descending=False,
        build_item=build_item,
    )


async def create_comment(
    db_session: AsyncSession, request: CommentCreateRequest, *, post_id: UUID, author_id: UUID
) -> Comment:
    """Create the comment, or return the one that an earlier request with the same client_id created."""
    post = await lock_visible_post(db_session, post_id=post_id, viewer_id=author_id)
    require_no_identifiers({"text": request.text}, is_confirmed=request.confirm_no_identifiers)
    comment = await db_session.scalar(
        insert(Comment)
        .values(client_id=request.client_id, post_id=post_id, author_id=author_id, text=request.text)
        .on_conflict_do_nothing()
        .returning(Comment)
    )
    if comment is None:
        existing_comments = await db_session.scalars(
            select(Comment).where(Comment.author_id == author_id, Comment.client_id == request.client_id)
        )
        return existing_comments.one()

    post.comment_count = Post.comment_count + 1
    if post.author_id:
        await notify_users(
            db_session,
            [post.author_id],
            NotificationKind.POST_COMMENTED,
            actor_id=author_id,
            target_id=post_id,
        )
    return comment


async def delete_comment(db_session: AsyncSession, *, comment_id: UUID, user_id: UUID) -> None:
    """An author can delete their comment even when they can no longer see it."""
    comment = await db_session.scalar(
        select(Comment)
        .join(Post)
        .where(Comment.id == comment_id, or_(Comment.author_id == user_id, build_comment_visibility(user_id)))
    )
    if comment is None:
        raise NotFoundError("comment", comment_id)
    if comment.author_id != user_id:
        visible_post = await get_visible_post(db_session, post_id=comment.post_id, viewer_id=user_id)
        if not visible_post.can_delete:
            raise ForbiddenError(ErrorCode.FORBIDDEN, f"user {user_id} cannot delete comment {comment_id}")

    post = await db_session.get(Post, comment.post_id, with_for_update={"key_share": True})
    was_counted = await db_session.scalar(
        delete(Comment).where(Comment.id == comment_id).returning(~Comment.hidden)
    )
    if post and was_counted:
        post.comment_count = Post.comment_count - 1
