"""Appoints the managers and the owner of a locked group."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sutura.errors import ConflictError, ErrorCode
from sutura.groups.memberships import get_membership
from sutura.groups.models import Group, GroupMembership, GroupRole
from sutura.users.appointments import require_appointable_user


async def appoint_manager(db_session: AsyncSession, group: Group, user_id: UUID) -> GroupMembership:
    membership = await get_membership(db_session, group, user_id)
    await require_appointable_user(db_session, user_id)
    membership.role = GroupRole.MANAGER
    return membership


async def demote_manager(db_session: AsyncSession, group: Group, user_id: UUID) -> GroupMembership:
    if user_id == group.owner_id:
        raise ConflictError(ErrorCode.CONFLICT, f"user {user_id} owns group {group.id} and must manage it")
    membership = await get_membership(db_session, group, user_id)
    membership.role = GroupRole.MEMBER
    return membership


async def transfer_ownership(db_session: AsyncSession, group: Group, user_id: UUID) -> None:
    """The previous owner stays a manager."""
    await appoint_manager(db_session, group, user_id)
    group.owner_id = user_id
