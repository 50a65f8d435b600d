"""Reads posts with everything that a card shows, in one statement."""

from typing import Any
from uuid import UUID

from sqlalchemy import and_, bindparam, case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import DictBundle

from sutura.errors import NotFoundError
from sutura.groups.models import Group
from sutura.groups.visibility import select_managed_group_ids
from sutura.media.urls import build_media_url
from sutura.organizations.models import Organization
from sutura.organizations.visibility import select_administered_organization_ids
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.posts.models import Like, Post, PostTargetType
from sutura.posts.schemas import PostResponse
from sutura.posts.visibility import build_post_visibility
from sutura.users.models import User
from sutura.users.schemas import UserSummary
from sutura.users.summaries import USER_SUMMARY
from sutura.users.visibility import VIEWER_ID, build_user_visibility

POST_SORT_COLUMNS = (Post.created_at, Post.id)
IS_NEWS = Post.target_type == PostTargetType.ORGANIZATION

# The columns that a PostResponse repeats unchanged. Post entities would add a sixth to the feed's CPU time.
POST_FIELDS: DictBundle[dict[str, Any]] = DictBundle(
    "post_fields",
    Post.id,
    Post.target_type,
    Post.target_id,
    Post.text,
    Post.media,
    Post.is_clinical,
    Post.like_count,
    Post.comment_count,
    Post.created_at,
    Post.edited_at,
)

# Selects the arguments of build_post_response. The caller adds the visibility predicate.
SELECT_POST_ROWS = (
    select(
        POST_FIELDS,
        USER_SUMMARY,
        func.coalesce(Group.name, Organization.name).label("target_name"),
        Organization.logo_key,
        exists().where(Like.post_id == Post.id, Like.user_id == VIEWER_ID).label("is_liked"),
        case(
            (IS_NEWS, Post.target_id.in_(select_administered_organization_ids(VIEWER_ID))),
            else_=Post.author_id == VIEWER_ID,
        ).label("can_edit"),
        Post.target_id.in_(select_managed_group_ids(VIEWER_ID)).label("is_group_manager"),
    )
    .select_from(Post)
    .outerjoin(User, and_(User.id == Post.author_id, ~IS_NEWS, build_user_visibility(VIEWER_ID)))
    .outerjoin(Group, Group.id == Post.target_id)
    .outerjoin(Organization, Organization.id == Post.target_id)
)
SELECT_VISIBLE_POST_ROWS = SELECT_POST_ROWS.where(build_post_visibility(VIEWER_ID))
SELECT_VISIBLE_POST_ROW = SELECT_VISIBLE_POST_ROWS.where(Post.id == bindparam("post_id"))


def build_post_response(
    post_fields: dict[str, Any],
    author: UserSummary | None,
    target_name: str | None,
    logo_key: UUID | None,
    is_liked: bool,
    can_edit: bool,
    is_group_manager: bool,
) -> PostResponse:
    return PostResponse(
        **post_fields,
        author=author,
        target_name=target_name,
        target_logo_url=build_media_url(logo_key),
        is_liked=is_liked,
        can_edit=can_edit,
        can_delete=can_edit or is_group_manager,
    )


async def get_visible_post(db_session: AsyncSession, *, post_id: UUID, viewer_id: UUID) -> PostResponse:
    result = await db_session.execute(SELECT_VISIBLE_POST_ROW, {"post_id": post_id, "viewer_id": viewer_id})
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("post", post_id)
    return build_post_response(*row)


async def list_target_posts(
    db_session: AsyncSession, page_request: PageRequest, *, target_id: UUID, viewer_id: UUID
) -> Page[PostResponse]:
    """List the posts on one profile, group or organization, newest first."""
    return await fetch_page(
        db_session,
        SELECT_VISIBLE_POST_ROWS.where(Post.target_id == target_id).params(viewer_id=viewer_id),
        page_request,
        sort_columns=POST_SORT_COLUMNS,
        build_item=build_post_response,
    )
