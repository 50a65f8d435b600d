"""Reads groups with the viewer's membership and permissions, in one statement."""

from uuid import UUID

from sqlalchemy import and_, bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sutura.errors import NotFoundError
from sutura.groups.models import Group, GroupMembership, GroupRole, MembershipStatus
from sutura.groups.schemas import GroupMembershipResponse, GroupResponse
from sutura.groups.visibility import (
    build_approval_condition,
    build_group_content_visibility,
    select_managed_group_ids,
)
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.users.models import User
from sutura.users.visibility import VIEWER_ID, build_user_visibility

ViewerMembership = aliased(GroupMembership)
CAN_MANAGE = Group.id.in_(select_managed_group_ids(VIEWER_ID))

MANAGER_IDS = (
    select(func.array_agg(GroupMembership.user_id))
    .where(
        GroupMembership.group_id == Group.id,
        GroupMembership.status == MembershipStatus.ACTIVE,
        GroupMembership.role == GroupRole.MANAGER,
    )
    .scalar_subquery()
)
JOIN_REQUEST_COUNT = (
    select(func.count())
    .join_from(GroupMembership, User)
    .where(
        GroupMembership.group_id == Group.id,
        GroupMembership.status == MembershipStatus.REQUESTED,
        build_user_visibility(VIEWER_ID),
    )
    .scalar_subquery()
)

# Selects the arguments of build_group_response.
SELECT_GROUP_ROWS = (
    select(
        Group,
        ViewerMembership,
        MANAGER_IDS.label("manager_ids"),
        build_approval_condition(VIEWER_ID).label("requires_approval"),
        build_group_content_visibility(VIEWER_ID).label("can_view_content"),
        CAN_MANAGE.label("can_manage"),
        case((CAN_MANAGE, JOIN_REQUEST_COUNT), else_=0).label("join_request_count"),
    )
    .select_from(Group)
    .outerjoin(
        ViewerMembership, and_(ViewerMembership.group_id == Group.id, ViewerMembership.user_id == VIEWER_ID)
    )
    .where(~Group.hidden)
)
SELECT_GROUP_ROW = SELECT_GROUP_ROWS.where(Group.id == bindparam("group_id"))


def build_group_response(
    group: Group,
    membership: GroupMembership | None,
    manager_ids: list[UUID] | None,
    requires_approval: bool,
    can_view_content: bool,
    can_manage: bool,
    join_request_count: int,
) -> GroupResponse:
    return GroupResponse(
        id=group.id,
        name=group.name,
        description=group.description,
        visibility=group.visibility,
        member_count=group.member_count,
        created_at=group.created_at,
        # The owner and managers are members, so a private group does not disclose them.
        owner_id=group.owner_id if can_view_content else None,
        manager_ids=manager_ids if manager_ids and can_view_content else [],
        membership=GroupMembershipResponse.model_validate(membership) if membership else None,
        requires_approval=requires_approval,
        can_view_content=can_view_content,
        can_manage=can_manage,
        join_request_count=join_request_count,
    )


async def get_visible_group(db_session: AsyncSession, *, group_id: UUID, viewer_id: UUID) -> GroupResponse:
    result = await db_session.execute(SELECT_GROUP_ROW, {"group_id": group_id, "viewer_id": viewer_id})
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("group", group_id)
    return build_group_response(*row)


async def list_user_groups(
    db_session: AsyncSession, page_request: PageRequest, *, user_id: UUID, includes_requests: bool
) -> Page[GroupResponse]:
    statuses = list(MembershipStatus) if includes_requests else [MembershipStatus.ACTIVE]
    return await fetch_page(
        db_session,
        SELECT_GROUP_ROWS.where(ViewerMembership.status.in_(statuses)).params(viewer_id=user_id),
        page_request,
        sort_columns=[Group.name, Group.id],
        is_descending=False,
        build_item=build_group_response,
    )


async def list_suggested_groups(
    db_session: AsyncSession, page_request: PageRequest, *, viewer_id: UUID
) -> Page[GroupResponse]:
    """List the groups that the viewer can join without approval, largest first."""
    return await fetch_page(
        db_session,
        SELECT_GROUP_ROWS.where(
            ViewerMembership.user_id.is_(None), ~build_approval_condition(VIEWER_ID)
        ).params(viewer_id=viewer_id),
        page_request,
        sort_columns=[Group.member_count, Group.id],
        build_item=build_group_response,
    )
