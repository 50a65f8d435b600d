from uuid import UUID

from sqlalchemy import Select, and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.groups.models import GroupMembership, MembershipStatus
from sutura.groups.permissions import get_readable_group, require_group_manager
from sutura.groups.schemas import GroupMemberResponse
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.search.matching import fetch_matches, select_matches
from sutura.search.models import SearchTargetType
from sutura.users.models import User
from sutura.users.schemas import UserSummary
from sutura.users.summaries import USER_SUMMARY
from sutura.users.visibility import VIEWER_ID, build_user_visibility


def select_member_rows(
    status: MembershipStatus, *, includes_former_members: bool = False
) -> Select[GroupMembership, UserSummary | None]:
    return (
        select(GroupMembership, USER_SUMMARY)
        .join_from(
            GroupMembership,
            User,
            and_(User.id == GroupMembership.user_id, build_user_visibility(VIEWER_ID)),
            isouter=includes_former_members,
        )
        .where(GroupMembership.group_id == bindparam("group_id"), GroupMembership.status == status)
    )


SELECT_MATCHING_MEMBERS = select_matches(
    select_member_rows(MembershipStatus.ACTIVE), SearchTargetType.USER, GroupMembership.user_id
)


def build_member_response(membership: GroupMembership, user: UserSummary | None) -> GroupMemberResponse:
    return GroupMemberResponse(
        id=membership.user_id,
        user=user,
        role=membership.role,
        created_at=membership.created_at,
    )


async def list_members(
    db_session: AsyncSession, page_request: PageRequest, *, group_id: UUID, query: str, viewer_id: UUID
) -> Page[GroupMemberResponse]:
    """List the members who match query, or without one all members, managers first."""
    group = await get_readable_group(db_session, group_id=group_id, viewer_id=viewer_id)
    parameters = {"group_id": group_id, "viewer_id": viewer_id}
    if query:
        return await fetch_matches(
            db_session,
            SELECT_MATCHING_MEMBERS,
            page_request,
            query=query,
            parameters=parameters,
            build_item=build_member_response,
        )
    return await fetch_page(
        db_session,
        # A member must not be able to avoid removal by blocking the managers.
        select_member_rows(MembershipStatus.ACTIVE, includes_former_members=group.can_manage).params(
            parameters
        ),
        page_request,
        sort_columns=[GroupMembership.role, GroupMembership.created_at, GroupMembership.user_id],
        build_item=build_member_response,
    )


async def list_join_requests(
    db_session: AsyncSession, page_request: PageRequest, *, group_id: UUID, manager_id: UUID
) -> Page[GroupMemberResponse]:
    await require_group_manager(db_session, group_id=group_id, user_id=manager_id)
    return await fetch_page(
        db_session,
        select_member_rows(MembershipStatus.REQUESTED).params(group_id=group_id, viewer_id=manager_id),
        page_request,
        sort_columns=[GroupMembership.created_at, GroupMembership.user_id],
        is_descending=False,
        build_item=build_member_response,
    )
