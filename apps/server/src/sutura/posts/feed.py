from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import BindParameter, Integer, Subquery, bindparam, select, true, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.groups.visibility import select_joined_group_ids
from sutura.organizations.visibility import select_joined_organization_ids
from sutura.pagination import Page, PageRequest, build_page, decode_cursor
from sutura.posts.models import Post
from sutura.posts.queries import POST_SORT_COLUMNS, SELECT_POST_ROWS, build_post_response
from sutura.posts.schemas import PostResponse
from sutura.posts.visibility import build_visibility_within_target
from sutura.users.models import Follow
from sutura.users.visibility import VIEWER_ID

FIRST_PAGE_SORT_VALUES = (datetime.max.replace(tzinfo=UTC), UUID(int=0))
ROW_LIMIT = bindparam("row_limit", type_=Integer())
CURSOR_KEY = tuple_(
    bindparam("cursor_created_at", type_=Post.created_at.type), bindparam("cursor_id", type_=Post.id.type)
)

SOURCES = union_all(
    select(VIEWER_ID.label("target_id")),
    select(Follow.followee_id).where(Follow.follower_id == VIEWER_ID),
    select_joined_group_ids(VIEWER_ID),
    select_joined_organization_ids(VIEWER_ID),
).subquery("sources")


def select_newest_posts(sources: Subquery, *, limit_per_source: int | BindParameter[int]) -> Subquery:
    """Select a page of the sources' newest posts. Its cost depends on the sources, not on all posts."""
    source_posts = (
        select(Post.id, Post.created_at, Post.target_id)
        .where(
            Post.target_id == sources.c.target_id,
            tuple_(*POST_SORT_COLUMNS) < CURSOR_KEY,
            build_visibility_within_target(VIEWER_ID),
        )
        .order_by(Post.created_at.desc(), Post.id.desc())
        .limit(limit_per_source)
        .lateral()
    )
    return (
        select(source_posts)
        .select_from(sources.join(source_posts, true()))
        .order_by(source_posts.c.created_at.desc(), source_posts.c.id.desc())
        .limit(ROW_LIMIT)
        .subquery()
    )


# A page of n posts can only come from the n sources that have the newest posts.
RECENT_SOURCES = select_newest_posts(SOURCES, limit_per_source=1)
PAGE_POSTS = select_newest_posts(RECENT_SOURCES, limit_per_source=ROW_LIMIT)

SELECT_FEED_ROWS = (
    SELECT_POST_ROWS.join(PAGE_POSTS, PAGE_POSTS.c.id == Post.id)
    .add_columns(*POST_SORT_COLUMNS)
    .order_by(PAGE_POSTS.c.created_at.desc(), PAGE_POSTS.c.id.desc())
)


async def list_feed_posts(
    db_session: AsyncSession, page_request: PageRequest, *, viewer_id: UUID
) -> Page[PostResponse]:
    cursor_created_at, cursor_id = (
        decode_cursor(page_request.cursor, POST_SORT_COLUMNS)
        if page_request.cursor
        else FIRST_PAGE_SORT_VALUES
    )
    result = await db_session.execute(
        SELECT_FEED_ROWS,
        {
            "viewer_id": viewer_id,
            "cursor_created_at": cursor_created_at,
            "cursor_id": cursor_id,
            "row_limit": page_request.limit + 1,
        },
    )
    return build_page(
        result.all(),
        limit=page_request.limit,
        sort_column_count=len(POST_SORT_COLUMNS),
        build_item=build_post_response,
    )
