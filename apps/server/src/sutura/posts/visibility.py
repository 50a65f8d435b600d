from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.database import IdExpression
from sutura.errors import NotFoundError
from sutura.groups.models import Group
from sutura.groups.visibility import build_group_content_visibility
from sutura.posts.models import Comment, Post, PostTargetType
from sutura.users.visibility import VIEWER_ID, build_verified_condition, select_blocked_user_ids


def build_visibility_within_target(viewer_id: IdExpression) -> ColumnElement[bool]:
    """The rules that remain once the viewer is known to have access to the post's target."""
    return and_(
        ~Post.hidden,
        or_(~Post.is_clinical, build_verified_condition(viewer_id)),
        or_(
            Post.target_type == PostTargetType.ORGANIZATION,
            Post.author_id.not_in(select_blocked_user_ids(viewer_id)),
        ),
    )


def build_post_visibility(viewer_id: IdExpression) -> ColumnElement[bool]:
    is_group_visible = (
        exists().where(Group.id == Post.target_id, build_group_content_visibility(viewer_id)).correlate(Post)
    )
    return and_(
        build_visibility_within_target(viewer_id),
        or_(Post.target_type != PostTargetType.GROUP, is_group_visible),
    )


def build_ownership_condition(user_id: IdExpression) -> ColumnElement[bool]:
    """News belongs to its organization, and every other post to its author."""
    return and_(Post.author_id == user_id, Post.target_type != PostTargetType.ORGANIZATION)


def build_comment_visibility(viewer_id: IdExpression) -> ColumnElement[bool]:
    """The statement must join Comment to its Post."""
    return and_(~Comment.hidden, build_post_visibility(viewer_id))


LOCK_VISIBLE_POST = (
    select(Post)
    .where(Post.id == bindparam("post_id"), build_post_visibility(VIEWER_ID))
    .with_for_update(key_share=True)
)


async def lock_visible_post(db_session: AsyncSession, *, post_id: UUID, viewer_id: UUID) -> Post:
    """Lock the post, so that it cannot be deleted while a like or comment is being changed."""
    post = await db_session.scalar(LOCK_VISIBLE_POST, {"post_id": post_id, "viewer_id": viewer_id})
    if post is None:
        raise NotFoundError("post", post_id)
    return post
