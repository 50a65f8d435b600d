"""Pages through the records whose names match a query, in the order of the token index."""

import sys
from collections.abc import Callable, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Select, Text, bindparam, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sutura.database import IdExpression
from sutura.pagination import ItemT, Page, PageRequest, build_page, decode_cursor
from sutura.search.models import SearchTargetType, SearchToken
from sutura.search.normalization import build_query_prefixes

SORT_COLUMNS = (SearchToken.token, SearchToken.target_id)
CURSOR_KEY = tuple_(
    bindparam("cursor_token", type_=Text()), bindparam("cursor_id", type_=SearchToken.target_id.type)
)
LONGEST_PREFIX = bindparam("longest_prefix", type_=Text())
OTHER_PREFIX = func.unnest(bindparam("other_prefixes", type_=ARRAY(Text()))).column_valued("prefix")

SiblingToken = aliased(SearchToken)
HAS_SIBLING = exists().where(SiblingToken.target_id == SearchToken.target_id).correlate_except(SiblingToken)

# A name with several matching tokens is listed once, at the first of them.
IS_FIRST_MATCH = ~HAS_SIBLING.where(
    SiblingToken.token >= LONGEST_PREFIX, SiblingToken.token < SearchToken.token
)
MATCHES_OTHER_PREFIXES = ~exists(OTHER_PREFIX).where(
    ~HAS_SIBLING.where(func.starts_with(SiblingToken.token, OTHER_PREFIX))
)


def get_range_end(prefix: str) -> str:
    return prefix + chr(sys.maxunicode)


def select_prefix_matches(target_type: SearchTargetType, prefix: str) -> Select[UUID]:
    return select(SearchToken.target_id).where(
        SearchToken.target_type == target_type,
        SearchToken.token >= prefix,
        SearchToken.token <= get_range_end(prefix),
    )


def select_matches(
    statement: Select[*tuple[Any, ...]], target_type: SearchTargetType, target_id: IdExpression
) -> Select[*tuple[Any, ...]]:
    """Restrict statement to one page of matches. Call it once, at module level."""
    return (
        statement.join(SearchToken, SearchToken.target_id == target_id)
        .where(
            SearchToken.target_type == target_type,
            SearchToken.token.between(LONGEST_PREFIX, bindparam("range_end")),
            tuple_(*SORT_COLUMNS) > CURSOR_KEY,
            IS_FIRST_MATCH,
            MATCHES_OTHER_PREFIXES,
        )
        .add_columns(*SORT_COLUMNS)
        .order_by(*SORT_COLUMNS)
        .limit(bindparam("row_limit", type_=Integer()))
    )


async def fetch_matches(
    db_session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page_request: PageRequest,
    *,
    query: str,
    parameters: Mapping[str, object],
    build_item: Callable[..., ItemT],
) -> Page[ItemT]:
    """Run a statement of select_matches. parameters holds the values of the caller's own bindparams."""
    prefixes = build_query_prefixes(query)
    if not prefixes:
        return Page(items=[], next_cursor=None)
    longest_prefix, *other_prefixes = prefixes
    cursor_token, cursor_id = (
        decode_cursor(page_request.cursor, SORT_COLUMNS)
        if page_request.cursor
        else (longest_prefix, UUID(int=0))
    )
    result = await db_session.execute(
        statement,
        {
            **parameters,
            "longest_prefix": longest_prefix,
            "range_end": get_range_end(longest_prefix),
            "other_prefixes": other_prefixes,
            "cursor_token": cursor_token,
            "cursor_id": cursor_id,
            "row_limit": page_request.limit + 1,
        },
    )
    return build_page(
        result.all(), limit=page_request.limit, sort_column_count=len(SORT_COLUMNS), build_item=build_item
    )
