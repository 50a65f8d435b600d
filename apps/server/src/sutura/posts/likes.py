from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.posts.models import Like, Post
from sutura.posts.visibility import lock_visible_post


async def like_post(db_session: AsyncSession, *, post_id: UUID, user_id: UUID) -> None:
    post = await lock_visible_post(db_session, post_id=post_id, viewer_id=user_id)
    created_like = await db_session.scalar(
        insert(Like).values(post_id=post_id, user_id=user_id).on_conflict_do_nothing().returning(Like)
    )
    if created_like:
        post.like_count = Post.like_count + 1


async def unlike_post(db_session: AsyncSession, *, post_id: UUID, user_id: UUID) -> None:
    post = await lock_visible_post(db_session, post_id=post_id, viewer_id=user_id)
    deleted_like = await db_session.scalar(
        delete(Like).where(Like.post_id == post_id, Like.user_id == user_id).returning(Like)
    )
    if deleted_like:
        post.like_count = Post.like_count - 1
