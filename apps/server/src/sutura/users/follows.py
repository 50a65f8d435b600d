from typing import Literal
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.errors import ErrorCode, InvalidInputError
from sutura.notifications.models import NotificationKind
from sutura.notifications.service import notify_users
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.users.models import Follow, User
from sutura.users.schemas import UserSummary
from sutura.users.visibility import build_user_visibility, get_visible_user


async def lock_users(db_session: AsyncSession, *user_ids: UUID) -> None:
    """Lock the rows in id order, so that two users who act on each other at once cannot deadlock."""
    await db_session.execute(
        select(User.id).where(User.id.in_(user_ids)).order_by(User.id).with_for_update(key_share=True)
    )


async def adjust_follow_counts(db_session: AsyncSession, follow: Follow, delta: int) -> None:
    await db_session.execute(
        update(User).where(User.id == follow.follower_id).values(following_count=User.following_count + delta)
    )
    await db_session.execute(
        update(User).where(User.id == follow.followee_id).values(follower_count=User.follower_count + delta)
    )


async def follow_user(db_session: AsyncSession, *, follower_id: UUID, followee_id: UUID) -> None:
    if follower_id == followee_id:
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, "user_id must differ from the current user's id")
    await lock_users(db_session, follower_id, followee_id)
    await get_visible_user(db_session, user_id=followee_id, viewer_id=follower_id)
    created_follow = await db_session.scalar(
        insert(Follow)
        .values(follower_id=follower_id, followee_id=followee_id)
        .on_conflict_do_nothing()
        .returning(Follow)
    )
    if created_follow:
        await adjust_follow_counts(db_session, created_follow, 1)
        await notify_users(
            db_session,
            [followee_id],
            NotificationKind.USER_FOLLOWED,
            actor_id=follower_id,
            target_id=follower_id,
        )


async def unfollow_user(db_session: AsyncSession, *, follower_id: UUID, followee_id: UUID) -> None:
    await lock_users(db_session, follower_id, followee_id)
    deleted_follow = await db_session.scalar(
        delete(Follow)
        .where(Follow.follower_id == follower_id, Follow.followee_id == followee_id)
        .returning(Follow)
    )
    if deleted_follow:
        await adjust_follow_counts(db_session, deleted_follow, -1)


async def list_follow_users(
    db_session: AsyncSession,
    page_request: PageRequest,
    relation: Literal["followers", "followees"],
    *,
    user_id: UUID,
    viewer_id: UUID,
) -> Page[UserSummary]:
    await get_visible_user(db_session, user_id=user_id, viewer_id=viewer_id)
    if relation == "followers":
        user_column, listed_column = Follow.followee_id, Follow.follower_id
    else:
        user_column, listed_column = Follow.follower_id, Follow.followee_id
    return await fetch_page(
        db_session,
        select(User)
        .join(Follow, listed_column == User.id)
        .where(user_column == user_id, build_user_visibility(viewer_id)),
        page_request,
        sort_columns=[Follow.created_at, listed_column],
        build_item=UserSummary.model_validate,
    )
