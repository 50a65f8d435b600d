from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.database import has_row
from sutura.errors import ErrorCode, InvalidInputError, NotFoundError
from sutura.live_sessions.rooms import queue_room_access_check
from sutura.moderation.schemas import BlockedUserResponse
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.users.follows import lock_users, unfollow_user
from sutura.users.models import Block, User
from sutura.users.visibility import IS_ACTIVE_USER


async def block_user(db_session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocker_id == blocked_id:
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, "user_id must differ from the current user's id")
    # follow_user takes the same locks, so no follow can be added between the block and the removals.
    await lock_users(db_session, blocker_id, blocked_id)
    # Visibility is not required: otherwise whoever blocks first could never be blocked in return.
    if not await has_row(db_session, User.id == blocked_id):
        raise NotFoundError("user", blocked_id)
    await db_session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    await unfollow_user(db_session, follower_id=blocker_id, followee_id=blocked_id)
    await unfollow_user(db_session, follower_id=blocked_id, followee_id=blocker_id)
    await queue_room_access_check(db_session, [blocker_id, blocked_id])


async def unblock_user(db_session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await db_session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    )


def build_blocked_user_response(user: User, blocked_at: datetime) -> BlockedUserResponse:
    return BlockedUserResponse(
        id=user.id, display_name=user.display_name, is_verified=user.is_verified, blocked_at=blocked_at
    )


async def list_blocked_users(
    db_session: AsyncSession, page_request: PageRequest, blocker_id: UUID
) -> Page[BlockedUserResponse]:
    return await fetch_page(
        db_session,
        select(User, Block.created_at)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == blocker_id, IS_ACTIVE_USER),
        page_request,
        sort_columns=[Block.created_at, Block.blocked_id],
        build_item=build_blocked_user_response,
    )
