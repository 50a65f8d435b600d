from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select

from sutura.database import IdExpression
from sutura.groups.models import (
    Group,
    GroupMembership,
    GroupRemoval,
    GroupRole,
    GroupVisibility,
    MembershipStatus,
)
from sutura.users.visibility import build_verified_condition


def select_joined_group_ids(user_id: IdExpression) -> Select[UUID]:
    return (
        select(GroupMembership.group_id)
        .join(Group)
        .where(
            GroupMembership.user_id == user_id,
            GroupMembership.status == MembershipStatus.ACTIVE,
            ~Group.hidden,
        )
        .correlate(None)
    )


def select_managed_group_ids(user_id: IdExpression) -> Select[UUID]:
    """A manager whose verification was revoked manages nothing."""
    return select_joined_group_ids(user_id).where(
        GroupMembership.role == GroupRole.MANAGER, build_verified_condition(user_id)
    )


def build_group_content_visibility(viewer_id: IdExpression) -> ColumnElement[bool]:
    """Whether the viewer may see a group's posts, members and files."""
    return or_(
        and_(Group.visibility == GroupVisibility.PUBLIC, ~Group.hidden),
        Group.id.in_(select_joined_group_ids(viewer_id)),
    )


def build_approval_condition(user_id: IdExpression) -> ColumnElement[bool]:
    """Whether a manager must approve the user's joining."""
    return or_(
        Group.visibility == GroupVisibility.PRIVATE,
        exists().where(GroupRemoval.group_id == Group.id, GroupRemoval.user_id == user_id),
    )
