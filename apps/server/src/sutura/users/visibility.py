from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Uuid, and_, bindparam, exists, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.database import IdExpression
from sutura.errors import NotFoundError
from sutura.users.models import Block, User, VerificationStatus

VIEWER_ID = bindparam("viewer_id", type_=Uuid())
IS_ACTIVE_USER = and_(User.suspended_at.is_(None), User.deletion_requested_at.is_(None))
IS_VERIFIED_USER = User.verification == VerificationStatus.VERIFIED
# These users are few, since the purge removes them, so excluding them is cheaper than a join.
SELECT_DELETED_USER_IDS = select(User.id).where(User.deletion_requested_at.is_not(None))


def select_blocked_user_ids(viewer_id: IdExpression) -> CompoundSelect[UUID]:
    """Select the users whom the viewer has blocked, and those who have blocked the viewer."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == viewer_id),
        select(Block.blocker_id).where(Block.blocked_id == viewer_id),
    )


def build_verified_condition(user_id: IdExpression) -> ColumnElement[bool]:
    return exists().where(User.id == user_id, IS_VERIFIED_USER).correlate_except(User)


def build_user_visibility(viewer_id: IdExpression) -> ColumnElement[bool]:
    """In an outer join, a user who fails this predicate is null, which the apps show as "Former member"."""
    return and_(IS_ACTIVE_USER, User.id.not_in(select_blocked_user_ids(viewer_id)))


async def find_visible_user(db_session: AsyncSession, *, user_id: UUID, viewer_id: UUID) -> User | None:
    return await db_session.scalar(select(User).where(User.id == user_id, build_user_visibility(viewer_id)))


async def get_visible_user(db_session: AsyncSession, *, user_id: UUID, viewer_id: UUID) -> User:
    user = await find_visible_user(db_session, user_id=user_id, viewer_id=viewer_id)
    if user is None:
        raise NotFoundError("user", user_id)
    return user
