"""What happens to groups when an account is deleted, or an owner can no longer manage."""

from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.database import has_row
from sutura.errors import ConflictError, ErrorCode
from sutura.groups.memberships import activate_membership, leave_group
from sutura.groups.models import Group, GroupMembership, GroupRole, MembershipStatus
from sutura.groups.permissions import LOCK_GROUPS, lock_group
from sutura.groups.roles import transfer_ownership
from sutura.groups.schemas import GroupSummary
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.users.appointments import IS_APPOINTABLE_USER, require_appointable_user
from sutura.users.models import User
from sutura.users.visibility import SELECT_DELETED_USER_IDS
from sutura.verification.models import VerificationRequest

# A scalar subquery reads one user per group, whereas the planner answers NOT EXISTS by reading all users.
IS_OWNERLESS = (
    select(User.id).where(User.id == Group.owner_id, IS_APPOINTABLE_USER).scalar_subquery().is_(None)
)

# Every way for an owner to stop being appointable. Each has an index, so no list has to test all groups.
SELECT_DISQUALIFIED_USER_IDS = union_all(
    SELECT_DELETED_USER_IDS,
    select(User.id).where(User.suspended_at.is_not(None)),
    select(VerificationRequest.user_id).where(VerificationRequest.is_revoked),
)
SELECT_CANDIDATE_GROUP_IDS = union_all(
    select(Group.id).where(Group.owner_id.is_(None)),
    select(Group.id).where(Group.owner_id.in_(SELECT_DISQUALIFIED_USER_IDS)),
)


async def lock_user_groups(db_session: AsyncSession, user_id: UUID) -> list[Group]:
    """Lock each group, hidden ones too, in which the user has a membership or a join request."""
    group_ids = select(GroupMembership.group_id).where(GroupMembership.user_id == user_id)
    return list(await db_session.scalars(LOCK_GROUPS.where(Group.id.in_(group_ids))))


async def find_successor_id(db_session: AsyncSession, group: Group) -> UUID | None:
    return await db_session.scalar(
        select(User.id)
        .join(GroupMembership)
        .where(
            GroupMembership.group_id == group.id,
            GroupMembership.status == MembershipStatus.ACTIVE,
            User.id != group.owner_id,
            IS_APPOINTABLE_USER,
        )
        .order_by((GroupMembership.role == GroupRole.MANAGER).desc(), GroupMembership.created_at, User.id)
        .limit(1)
    )


async def transfer_owned_groups(db_session: AsyncSession, owner_id: UUID) -> None:
    """Pass each group to its longest-standing manager, else verified member, else leave it ownerless."""
    for group in await lock_user_groups(db_session, owner_id):
        if group.owner_id != owner_id:
            continue
        if successor_id := await find_successor_id(db_session, group):
            await transfer_ownership(db_session, group, successor_id)
        else:
            group.owner_id = None


async def leave_all_groups(db_session: AsyncSession, user_id: UUID) -> None:
    """Call transfer_owned_groups first, since an owner cannot leave."""
    for group in await lock_user_groups(db_session, user_id):
        await leave_group(db_session, group, user_id)


async def list_ownerless_groups(db_session: AsyncSession, page_request: PageRequest) -> Page[GroupSummary]:
    """List the groups whose owner is deleted, suspended or no longer verified, oldest first."""
    return await fetch_page(
        db_session,
        select(Group).where(Group.id.in_(SELECT_CANDIDATE_GROUP_IDS), IS_OWNERLESS, ~Group.hidden),
        page_request,
        sort_columns=[Group.created_at, Group.id],
        is_descending=False,
        build_item=GroupSummary.model_validate,
    )


async def assign_owner(db_session: AsyncSession, *, group_id: UUID, user_id: UUID, staff_id: UUID) -> None:
    """The new owner need not be a member, since an ownerless group may have no verified one."""
    group = await lock_group(db_session, group_id)
    if not await has_row(db_session, Group.id == group_id, IS_OWNERLESS):
        raise ConflictError(ErrorCode.CONFLICT, f"group {group_id} already has an owner")
    await require_appointable_user(db_session, user_id)
    await activate_membership(db_session, group, user_id)
    await transfer_ownership(db_session, group, user_id)
    record_audit_event(db_session, AuditAction.GROUP_OWNER_ASSIGNED, actor_id=staff_id, target_id=group_id)
