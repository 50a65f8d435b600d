from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.database import has_row
from sutura.errors import ConflictError, ErrorCode
from sutura.groups.memberships import approve_unrestricted_requests
from sutura.groups.models import Group, GroupMembership, GroupRole, GroupVisibility, MembershipStatus
from sutura.groups.schemas import GroupCreateRequest, GroupUpdateRequest
from sutura.notifications.models import Notification
from sutura.posts.models import Post
from sutura.posts.service import delete_posts
from sutura.search.index import index_name, remove_indexed_name
from sutura.search.models import SearchTargetType


async def create_group(db_session: AsyncSession, request: GroupCreateRequest, *, owner_id: UUID) -> Group:
    """Create the group, or return the owner's identical one, as a retry after a lost response needs."""
    fields = {
        "name": request.name,
        "description": request.description,
        "visibility": request.visibility,
        "owner_id": owner_id,
    }
    if identical_group := await db_session.scalar(select(Group).filter_by(**fields, hidden=False).limit(1)):
        return identical_group

    group = Group(**fields, member_count=1)
    db_session.add(group)
    await db_session.flush()
    db_session.add(
        GroupMembership(
            group_id=group.id, user_id=owner_id, role=GroupRole.MANAGER, status=MembershipStatus.ACTIVE
        )
    )
    await index_name(db_session, SearchTargetType.GROUP, group.id, group.name)
    return group


async def require_no_private_posts(db_session: AsyncSession, group: Group) -> None:
    """What members wrote for a private group is never opened to everyone."""
    if group.visibility == GroupVisibility.PRIVATE and await has_row(
        db_session, Post.target_id == group.id, ~Post.hidden
    ):
        raise ConflictError(
            ErrorCode.PRIVATE_GROUP_HAS_POSTS,
            f"visibility must stay private while group {group.id} has posts",
        )


async def update_group(
    db_session: AsyncSession, group: Group, request: GroupUpdateRequest, *, manager_id: UUID
) -> None:
    if request.name and request.name != group.name:
        group.name = request.name
        await index_name(db_session, SearchTargetType.GROUP, group.id, group.name)
    if request.description is not None:
        group.description = request.description
    if request.visibility and request.visibility != group.visibility:
        await require_no_private_posts(db_session, group)
        group.visibility = request.visibility
        await approve_unrestricted_requests(db_session, group, manager_id=manager_id)


async def delete_group(db_session: AsyncSession, group: Group) -> None:
    await delete_posts(db_session, Post.target_id == group.id)
    await db_session.execute(delete(Notification).where(Notification.target_id == group.id))
    await remove_indexed_name(db_session, group.id)
    await db_session.delete(group)
