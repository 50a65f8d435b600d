"""Every change to a group or its memberships first locks the group's row, and then checks permissions."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.database import has_row
from sutura.errors import ErrorCode, ForbiddenError, NotFoundError
from sutura.groups.models import Group
from sutura.groups.queries import get_visible_group
from sutura.groups.schemas import GroupResponse
from sutura.groups.visibility import select_joined_group_ids

# Locking in id order keeps two transactions that lock several groups from deadlocking.
LOCK_GROUPS = (
    select(Group).order_by(Group.id).with_for_update(key_share=True).execution_options(populate_existing=True)
)


async def get_readable_group(db_session: AsyncSession, *, group_id: UUID, viewer_id: UUID) -> GroupResponse:
    """Return the group if the viewer may see its posts and members."""
    group = await get_visible_group(db_session, group_id=group_id, viewer_id=viewer_id)
    if not group.can_view_content:
        raise NotFoundError("content of group", group_id)
    return group


async def require_group_member(db_session: AsyncSession, *, group_id: UUID, user_id: UUID) -> None:
    if not await has_row(db_session, Group.id == group_id, Group.id.in_(select_joined_group_ids(user_id))):
        raise ForbiddenError(
            ErrorCode.MEMBERSHIP_REQUIRED, f"user {user_id} is not a member of group {group_id}"
        )


async def require_group_manager(db_session: AsyncSession, *, group_id: UUID, user_id: UUID) -> None:
    group = await get_visible_group(db_session, group_id=group_id, viewer_id=user_id)
    if not group.can_manage:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"user {user_id} is not a manager of group {group_id}")


def require_group_owner(group: Group, user_id: UUID) -> None:
    if group.owner_id != user_id:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"user {user_id} is not the owner of group {group.id}")


async def lock_group(db_session: AsyncSession, group_id: UUID) -> Group:
    group = await db_session.scalar(LOCK_GROUPS.where(Group.id == group_id, ~Group.hidden))
    if group is None:
        raise NotFoundError("group", group_id)
    return group


async def lock_managed_group(db_session: AsyncSession, *, group_id: UUID, manager_id: UUID) -> Group:
    group = await lock_group(db_session, group_id)
    await require_group_manager(db_session, group_id=group_id, user_id=manager_id)
    return group


async def lock_owned_group(db_session: AsyncSession, *, group_id: UUID, owner_id: UUID) -> Group:
    group = await lock_group(db_session, group_id)
    require_group_owner(group, owner_id)
    return group
